// Puts messages and trees into words for one language and number format.
import { isNode, num } from '../expr/written.js';
import { toPlain } from './plain.js';
import { toSpoken } from './spoken.js';

// i18next only ever sees these marks, never a parameter, so typed text such as {{x}} or $t(key) stays text.
const SLOT = '\uE000';

/** `t` is i18next's, and `format` is {locale, decimals}. */
export function createWording(t, format) {
  const templates = new Map();

  /** A sentence's words and the names of its parameters, in turn. i18next is slow, so it is asked once for each. */
  function templateOf(key, params) {
    const names = Object.keys(params);
    const id = `${key} ${names} ${params.count}`;
    if (!templates.has(id)) {
      const slots = Object.fromEntries(names.map((name) => [name, SLOT + name + SLOT]));
      templates.set(id, t(key, { count: params.count, replace: slots }).split(SLOT));
    }
    return templates.get(id);
  }

  /** A message as a flat list of strings and written trees. */
  function parts({ key, params = {} }) {
    return templateOf(key, params)
      .flatMap((piece, i) => (i % 2 === 0 ? piece : partsOf(params[piece])))
      .filter((piece) => piece !== '');
  }

  function partsOf(content) {
    if (typeof content === 'string' || isNode(content)) return [content];
    return typeof content === 'number' ? [toPlain(num(content), format)] : parts(content);
  }

  const inWords = (render) => (content) =>
    partsOf(content)
      .map((piece) => (typeof piece === 'string' ? piece : render(piece)))
      .join('');
  const text = inWords((tree) => toPlain(tree, format));
  const spoken = inWords((tree) => toSpoken(tree, (key, params) => text({ key, params }), format));

  /** `t` takes the key of a sentence with no parameters. The others take a message, a written tree or a string. */
  return { format, t: (key) => templateOf(key, {})[0], parts: partsOf, text, spoken };
}

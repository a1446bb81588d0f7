// Reads an answer as students write it. Parts are blanked, not cut, so that error positions hold.
import { numberMarks } from '../../number/locale.js';
import { normalizeCharacters } from '../../expr/characters.js';
import { InputError, msg } from '../../expr/message.js';
import { MAX_EXPRESSION_LENGTH, parse } from '../../expr/parse.js';

/** Answers that are a statement, not a value. The screen has a button for each sign. */
export const STATEMENTS = {
  none: { sign: '∅', labelKey: 'attempt.noSolution', words: /^(\{\s*\}|ø|none|no (real )?(solution|root)s?)$/ },
  all: {
    sign: 'ℝ',
    labelKey: 'attempt.everyNumber',
    words: /^(r|all( real)?( numbers)?|infinitely many( solutions)?)$/,
  },
  noLimit: { sign: '∄', labelKey: 'attempt.noLimit', words: /^(dne|none|undefined|no limit|does not exist)$/ },
  diverges: { sign: '∄', labelKey: 'attempt.diverges', words: /^(dne|diverge(s|nt)?|does not exist)$/ },
};

const CONJUNCTIONS = / (or|and|o|y|ou|et|oder|und|или|и|veya|ve|أو|و|या|और|atau|dan|hoặc|và) |[;\n∨或和]|または/gi;

const NAME = '[a-zα-ω][_\\d₁₂]*\\s*[=≈]';
const NAMED = new RegExp(`^\\s*${NAME}`, 'i');
// The space in "x = 1 x = 2".
const NEXT_NAME = new RegExp(`([^\\s=≈])\\s(?=\\s*${NAME})`, 'gi');

const blank = (text) => ' '.repeat(text.length);

/** Without a name in front, such as "f′(x) =" or "x₁ ≈". */
const withoutName = (text) => text.replace(/^[^]*[=≈]/, blank);

export function readStatement(text, names) {
  const said = withoutName(text).trim();
  return names.find((name) => said === STATEMENTS[name].sign || STATEMENTS[name].words.test(said.toLowerCase()));
}

export const readValue = (text, options) => parse(withoutName(normalizeCharacters(text)), options);

/** Only the unknown itself may stand before a solution: "2x = 3" does not say that x is 3. */
const withoutUnknown = (item) => (NAMED.test(item) ? withoutName(item) : item);

/**
 * A list of values, such as "x = 1 or x = −2" or "{1; 2,5}", as trees. A comma between digits separates where the
 * locale has no decimal comma and nothing else separates; `otherComma` reads it the other way.
 */
export function readValues(typed, { locale, otherComma = false, ...options }) {
  if (typed.length > MAX_EXPRESSION_LENGTH)
    throw new InputError(msg('input.tooLong', { limit: MAX_EXPRESSION_LENGTH }));
  let text = normalizeCharacters(typed)
    .replace(/^\s*\w\s*[=∈]\s*(?=\{)/, blank)
    .replace(/^(\s*)\{([^{}]*)\}\s*$/, '$1 $2')
    .replace(/([a-z]_?[\d₁₂]),(?=[\d₁₂]\s*[=≈])/gi, '$1_')
    .replace(CONJUNCTIONS, (word) => ';'.padEnd(word.length))
    .replace(NEXT_NAME, '$1;')
    .replace(/,(?!\d)|([^\d]),/g, (_, before = '') => `${before};`);
  if ((numberMarks(locale).decimal === ',') === otherComma && !text.includes(';')) text = text.replace(/,/g, ';');
  let start = 0;
  return text.split(';').flatMap((item) => {
    const padded = withoutUnknown(item).padStart((start += item.length + 1) - 1);
    return item.trim() ? [parse(padded, { locale, ...options }).tree] : [];
  });
}

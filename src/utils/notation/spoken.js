// Maths in words, for screen readers. Each construct is a whole phrase in the catalog, so a language can order it its own way.
import { rowsOf } from '../expr/traverse.js';
import { toDisplay } from './display.js';

const RELATIONS = {
  '=': 'spoken.equals',
  '≈': 'spoken.approximately',
  '≠': 'spoken.notEqual',
  '<': 'spoken.less',
  '>': 'spoken.greater',
  '≤': 'spoken.atMost',
  '≥': 'spoken.atLeast',
  '→': 'spoken.tendsTo',
  '←': 'spoken.becomes',
  '↔': 'spoken.swaps',
};
const LIMITS = { both: 'spoken.limit', left: 'spoken.limitLeft', right: 'spoken.limitRight' };
const SHORT_POWERS = { 2: 'spoken.squared', 3: 'spoken.cubed' };
const WRAPPERS = {
  neg: 'spoken.negative',
  pm: 'spoken.positiveOrNegative',
  group: 'spoken.brackets',
  degrees: 'spoken.degrees',
  percent: 'spoken.percent',
  factorial: 'spoken.factorial',
  overline: 'spoken.bar',
};

const isLeaf = (node) => node.args.length === 0;
/** Short enough that a listener hears where it ends. */
const isShort = (node) =>
  isLeaf(node) || (['neg', 'mul'].includes(node.type) && node.args.length <= 2 && node.args.every(isLeaf));

/** `phrase(key, slots)` gives a catalog sentence with its slots filled, and `format` is {locale, decimals}. */
export function toSpoken(tree, phrase, format) {
  const chain = (items, keyAt, say = speak) =>
    items.slice(1).reduce((a, item, i) => phrase(keyAt(item, i + 1), { a, b: say(item) }), speak(items[0]));
  const series = (items) => chain(items, () => 'spoken.next');
  const enclosed = (node) =>
    isShort(node) || node.type === 'group' ? speak(node) : phrase('spoken.brackets', { a: speak(node) });

  function matrix(node) {
    const rows = rowsOf(node).map((cells, i) => phrase('spoken.row', { number: i + 1, cells: series(cells) }));
    return phrase(node.bars ? 'spoken.determinant' : 'spoken.matrix', {
      height: rows.length,
      width: node.columns,
      rows: rows.join(' '),
    });
  }

  function speak(node) {
    const [a, b, c] = node.args;
    const { variable } = node;
    switch (node.type) {
      case 'digits':
        return node.text;
      case 'sym':
        return node.name;
      case 'const':
        return phrase(`spoken.constant.${node.name}`);
      case 'add': {
        const keyOf = (term) => ({ neg: 'spoken.minus', pm: 'spoken.plusOrMinus' })[term.type];
        return chain(
          node.args,
          (term) => keyOf(term) ?? 'spoken.plus',
          (term) => speak(keyOf(term) ? term.args[0] : term),
        );
      }
      case 'mul': {
        const isBeside = (factor, i) =>
          !node.signs[i] && isLeaf(node.args[i - 1]) && isLeaf(factor.type === 'pow' ? factor.args[0] : factor);
        return chain(node.args, (factor, i) => (isBeside(factor, i) ? 'spoken.beside' : 'spoken.times'));
      }
      case 'div':
        return phrase(isShort(a) && isLeaf(b) ? 'spoken.over' : 'spoken.fraction', { a: speak(a), b: speak(b) });
      case 'pow':
        return phrase(SHORT_POWERS[b.text] ?? (isLeaf(b) ? 'spoken.power' : 'spoken.longPower'), {
          a: a.type === 'fn' ? enclosed(a) : speak(a),
          b: speak(b),
        });
      case 'fn':
        return phrase(`spoken.function.${node.name}`, { a: enclosed(a) });
      case 'logBase':
        return phrase('spoken.logBase', { a: enclosed(a), base: speak(b) });
      case 'relation':
        return chain(node.args, (_, i) => RELATIONS[node.ops[i - 1]]);
      case 'list':
      case 'lines':
        return series(node.args);
      case 'tuple':
        return phrase('spoken.brackets', { a: series(node.args) });
      case 'subscript':
        return phrase('spoken.subscript', { a: speak(a), b: speak(b) });
      case 'apply':
        return phrase('spoken.of', { a: speak(a), b: series(node.args.slice(1)) });
      case 'derivative':
        return phrase(node.order === 1 ? 'spoken.derivative' : 'spoken.secondDerivative', { a: speak(a), variable });
      case 'prime':
        return phrase(node.order === 1 ? 'spoken.prime' : 'spoken.doublePrime', { a: speak(a) });
      case 'differential':
        return phrase('spoken.differential', { variable });
      case 'integral':
        return b
          ? phrase('spoken.definiteIntegral', { a: speak(a), from: speak(b), to: speak(c), variable })
          : phrase('spoken.integral', { a: speak(a), variable });
      case 'evaluated':
        return phrase('spoken.evaluated', { a: speak(a), from: speak(b), to: speak(c) });
      case 'limit':
        return phrase(LIMITS[node.side], { a: speak(a), point: speak(b), variable });
      case 'sum':
        return b
          ? phrase('spoken.sumFromTo', { a: speak(a), from: speak(b), to: speak(c) })
          : phrase('spoken.sum', { a: speak(a) });
      case 'binomial':
        return phrase('spoken.choose', { a: speak(a), b: speak(b) });
      case 'matrix':
        return matrix(node);
      default:
        return phrase(WRAPPERS[node.type], { a: speak(a) });
    }
  }
  return speak(toDisplay(tree, format));
}

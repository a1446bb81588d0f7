// Settles, once for all three renderings, what a reader sees: the brackets and dots that are needed,
// the digits of each number in the locale, = or ≈, and which parts are marked.
import { numberMarks } from '../number/locale.js';
import * as Q from '../number/rational.js';
import { roundForDisplay } from '../number/rounding.js';
import { some } from '../expr/traverse.js';
import * as W from '../expr/written.js';

export const DEFAULT_DECIMALS = 4;

const SIGNED = new Set(['neg', 'pm']);
const SUMS = new Set(['add', 'neg', 'pm']);
// These run on to the right, so a factor after one would seem to belong to it.
const OPEN_ENDED = new Set(['limit', 'sum', 'derivative']);
const ATOMS = new Set([
  'digits',
  'sym',
  'const',
  'group',
  'subscript',
  'overline',
  'apply',
  'matrix',
  'binomial',
  'tuple',
]);
const ROOTS = new Set(['sqrt', 'cbrt']);

const digits = (text, inexact = false) => ({ type: 'digits', args: [], text, inexact });
const bracketIf = (needed, node) => (needed ? { ...W.group(node), marked: node.marked } : node);

export const isNamedFunction = (node) =>
  node.type === 'logBase' || (node.type === 'fn' && node.name !== 'abs' && !ROOTS.has(node.name));

/** Whether a power is written on the function's name, as in sin²x. */
export const isFunctionPower = ({ args: [base, exponent] }) =>
  base.type === 'fn' &&
  isNamedFunction(base) &&
  /^(sin|cos|tan|sec|csc|cot)/.test(base.name) &&
  exponent.type === 'digits';

function startsWithNumber(node) {
  if (node.type === 'digits' || node.type === 'div') return true;
  return ['pow', 'mul', 'degrees', 'percent', 'factorial'].includes(node.type) && startsWithNumber(node.args[0]);
}

const startsWithSign = (node) =>
  SIGNED.has(node.type) || (['mul', 'add'].includes(node.type) && startsWithSign(node.args[0]));

function roundedNode({ value, scale, decimals }, format, mark) {
  if (typeof value === 'number' && !Number.isFinite(value))
    return Number.isNaN(value) ? W.sym('?') : value > 0 ? W.INFINITY : W.neg(W.INFINITY);
  const { negative, text, exponent, exact } = roundForDisplay(
    value,
    decimals ?? format.decimals ?? DEFAULT_DECIMALS,
    scale,
  );
  const mantissa = digits(text.replace('.', mark), !exact);
  const tens = W.pow(digits('10'), exponent < 0 ? W.neg(digits(`${-exponent}`)) : digits(`${exponent}`));
  const size = exponent === 0 ? mantissa : { ...W.mul(mantissa, tens), signs: ['', '×'] };
  return negative ? W.neg(size) : size;
}

function product(node, factors) {
  const args = factors.map((factor, i) =>
    bracketIf(
      factor.type === 'add' ||
        (i > 0 && startsWithSign(factor)) ||
        (i < factors.length - 1 && OPEN_ENDED.has(factor.type)),
      factor,
    ),
  );
  const needsDot = (factor, i) =>
    i > 0 && (node.dotted || startsWithNumber(factor) || (factor.type === 'sym' && factor.name === args[i - 1].name));
  return { ...node, args, signs: args.map((factor, i) => (needsDot(factor, i) ? '·' : '')) };
}

function withBrackets(node, args) {
  const [first, ...rest] = args;
  const withFirst = (needed) => ({ ...node, args: [bracketIf(needed, first), ...rest] });
  switch (node.type) {
    case 'add': {
      const terms = args.flatMap((term) =>
        term.type === 'add' ? term.args.map((inner) => ({ ...inner, marked: inner.marked || term.marked })) : [term],
      );
      return {
        ...node,
        args: terms.map((term, i) => bracketIf(i > 0 && term.type === 'mul' && startsWithSign(term), term)),
      };
    }
    case 'mul':
      return product(node, args);
    case 'neg':
    case 'pm':
      return withFirst(first.type === 'add' || startsWithSign(first));
    case 'pow':
      return withFirst(!ATOMS.has(first.type) && first.name !== 'abs' && !isFunctionPower({ args }));
    case 'prime':
    case 'degrees':
    case 'percent':
    case 'factorial':
      return withFirst(!ATOMS.has(first.type));
    case 'integral':
    case 'limit':
    case 'sum':
      return withFirst(SUMS.has(first.type));
    case 'derivative':
      return withFirst(first.type !== 'group');
    case 'relation': {
      const isInexact = (side) => some(side, (part) => part.inexact);
      const isBareNumber = (side) => !some(side, (part) => part.type === 'sym');
      const op = (typed, i) =>
        typed === '=' && (isInexact(args[i + 1]) || (isInexact(args[i]) && isBareNumber(args[i]))) ? '≈' : typed;
      return { ...node, args, ops: node.ops.map(op) };
    }
    default:
      return { ...node, args };
  }
}

/** `format` is {locale, decimals}, and `marks` holds the paths that changedPaths gives. */
export function toDisplay(tree, format = {}, marks = []) {
  const { decimal } = numberMarks(format.locale);
  const separator = decimal === ',' ? ';' : ',';

  function unmarked(node, path) {
    if (node.type === 'num') return digits(node.text?.replace('.', decimal) ?? Q.toText(node.value));
    if (node.type === 'rounded') return roundedNode(node, format, decimal);
    const args = node.args.map((arg, i) => visit(arg, marks.length ? `${path}/${i}` : path));
    const shown = withBrackets(node, args);
    return ['list', 'lines', 'tuple', 'apply', 'matrix'].includes(node.type) ? { ...shown, separator } : shown;
  }
  const visit = (node, path) =>
    marks.includes(path) ? { ...unmarked(node, path), marked: true } : unmarked(node, path);
  return visit(tree, '');
}

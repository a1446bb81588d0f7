// Finds the solutions of each line afresh, in doubles with error bounds, and compares the two sets.
import { measure } from '../../expr/measure.js';
import { mapArgs, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as D from '../disc.js';

const MAX_DEGREE = 24;
const WIDEST_DISC = 1e-4;
const CANNOT_TELL = new Error('The line is beyond this check');
const UNIT = [D.disc(1)];

const cannotTell = () => {
  throw CANNOT_TELL;
};

function multiply(p, q) {
  if (p.length + q.length > MAX_DEGREE) cannotTell();
  return p === UNIT ? q : q === UNIT ? p : D.multiplyPolynomials(p, q);
}

const whole = (top) => ({ top, bottom: UNIT });
const product = (a, b) => ({ top: multiply(a.top, b.top), bottom: multiply(a.bottom, b.bottom) });
const sum = (a, b) => ({
  top: D.addPolynomials(multiply(a.top, b.bottom), multiply(b.top, a.bottom)),
  bottom: multiply(a.bottom, b.bottom),
});

function constant(tree, where) {
  if (tree.type === 'const' && tree.name === 'i') return D.disc(0, 1);
  const { value, error, doubtful } = measure(tree, undefined, NaN, where);
  if (!doubtful && Number.isFinite(value)) return D.disc(value, 0, error);
  if (doubtful || tree.name !== 'sqrt') cannotTell();
  const size = measure(W.sqrt(W.neg(tree.args[0])), undefined, NaN, where);
  return Number.isFinite(size.value) ? D.disc(0, size.value, size.error) : cannotTell();
}

/** A tree as {top, bottom} polynomials with nothing cancelled, and `divisors`, the polynomials that it divides by. */
function asFraction(tree, { variable, where }) {
  const divisors = [];
  function reciprocal({ top, bottom }) {
    divisors.push(top);
    return { top: bottom, bottom: top };
  }
  function power(node) {
    const exponent = measure(node.args[1], undefined, NaN, where).value;
    if (!Number.isInteger(exponent) || Math.abs(exponent) > MAX_DEGREE) return whole([constant(node, where)]);
    const base = exponent > 0 ? visit(node.args[0]) : reciprocal(visit(node.args[0]));
    return new Array(Math.abs(exponent)).fill(base).reduce(product, whole(UNIT));
  }
  function visit(node) {
    if (node.type === 'sym' && node.name === variable) return whole([D.disc(0), D.disc(1)]);
    switch (node.type) {
      case 'group':
        return visit(node.args[0]);
      case 'neg': {
        const { top, bottom } = visit(node.args[0]);
        return { top: top.map(D.negate), bottom };
      }
      case 'add':
        return node.args.map(visit).reduce(sum);
      case 'mul':
        return node.args.map(visit).reduce(product);
      case 'div':
        return product(visit(node.args[0]), reciprocal(visit(node.args[1])));
      case 'pow':
        return power(node);
      default:
        return whole([constant(node, where)]);
    }
  }
  return { ...visit(tree), divisors };
}

const withSign = (tree, sign) =>
  tree.type === 'pm' ? sign(tree.args[0]) : mapArgs(tree, (arg) => withSign(arg, sign));

/** Left minus right for each case of a line: each item of a list, and each sign of a ±. */
function casesOf(line) {
  if (line.type === 'list') return line.args.flatMap(casesOf);
  if (line.type !== 'relation' || line.args.length !== 2) cannotTell();
  const difference = W.sub(...line.args);
  const hasSigns = some(difference, (node) => node.type === 'pm');
  return hasSigns ? [W.group, W.neg].map((sign) => withSign(difference, sign)) : [difference];
}

const isRuledOut = (root, divisors) => divisors.some((divisor) => D.mayBeZero(D.valueAt(divisor, root)));

/** Discs around the solutions, or 'all'. Discs that may hold an excluded value go to `context.dropped` instead. */
function solutionsOf(line, context, ruledOut) {
  const sets = casesOf(line).map((difference) => {
    const { top, divisors } = asFraction(difference, context);
    if (!top.every(({ error }) => Number.isFinite(error))) cannotTell();
    const polynomial = [...top];
    while (polynomial.length && D.mayBeZero(polynomial[polynomial.length - 1])) polynomial.pop();
    if (polynomial.length === 0) return 'all';
    const roots = D.rootsOf(polynomial);
    if (!roots?.every(({ error }) => Number.isFinite(error))) cannotTell();
    const forbidden = [...divisors, ...ruledOut];
    const kept = roots.filter((root) => !isRuledOut(root, forbidden));
    context.dropped.push(...roots.filter((root) => !kept.includes(root)).map((root) => ({ root, forbidden })));
    return kept;
  });
  return sets.includes('all') ? 'all' : sets.flat();
}

function compare(first, second, dropped) {
  if (first === 'all' || second === 'all') return first === second;
  const missingFrom = (others, roots) => roots.filter((root) => !others.some((other) => D.overlap(root, other)));
  const unmatched = [...missingFrom(second, first), ...missingFrom(first, second)];
  // A true solution just beside an excluded value may share a wide disc with it in the other line.
  const mayBeHidden = (one) =>
    dropped.some(({ root, forbidden }) => D.overlap(one, root) && !isRuledOut(one, forbidden));
  if (unmatched.length > 0) return unmatched.every(mayBeHidden) ? undefined : false;
  return [...first, ...second].every((root) => root.error <= WIDEST_DISC * Math.max(1, D.sizeOf(root))) || undefined;
}

/**
 * The lines have the same complex solutions, apart from values that make one of the `nonZero` trees zero. A list
 * means "or". Two lines of ≠ rule out the same values. An `outcome` of 'all' or 'none' takes the place of `after`.
 */
export function sameSolutions({ before, after, outcome, nonZero = [], variable, where }) {
  const context = { variable, where, dropped: [] };
  try {
    const ruledOut = nonZero.map((tree) => asFraction(tree, context).top);
    const stated = outcome === 'none' ? [] : (outcome ?? solutionsOf(after, context, ruledOut));
    return compare(solutionsOf(before, context, ruledOut), stated, context.dropped);
  } catch (error) {
    if (error !== CANNOT_TELL) throw error;
    return undefined;
  }
}

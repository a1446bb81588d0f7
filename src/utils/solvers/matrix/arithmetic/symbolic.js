// Exact work with roots, π and the like. It gives up, as if out of budget, once it can no longer be trusted or read.
import { OUT_OF_BUDGET } from '../../../number/budget.js';
import * as C from '../../../algebra/canonical.js';
import { expand } from '../../../algebra/expand.js';
import { toWritten } from '../../../algebra/toWritten.js';

const MAX_TERMS = 8;
// Terms that cancel this closely may hide a zero, as in sin²1 + cos²1 − 1, and would spoil the decimal.
const CANCELLED = 1e-6;

const isSquareRoot = (a) => a.kind === 'pow' && C.isNum(a.args[0]) && C.equals(a.args[1], C.HALF);

function checked(a) {
  if (C.isNum(a)) return a;
  const sizes = C.termsOf(a).map((term) => Math.abs(C.toNumber(term)));
  const value = C.toNumber(a);
  if (sizes.length > MAX_TERMS || !(Math.abs(value) > CANCELLED * Math.max(...sizes))) throw OUT_OF_BUDGET;
  return a;
}

/** sin²θ + cos²θ, which every rotation matrix meets, is 1. */
function withoutSquaredSines(a) {
  const swap = (factor) =>
    factor.kind === 'pow' && C.isFn(factor.args[0], 'sin') && C.equals(factor.args[1], C.TWO)
      ? C.sub(C.ONE, C.pow(C.fn('cos', factor.args[0].args[0]), C.TWO))
      : factor;
  if (!a.key.includes('p(sin')) return a;
  const swapped = expand(C.add(...C.termsOf(a).map((term) => C.mul(...C.factorsOf(term).map(swap)))));
  return C.termsOf(swapped).length < C.termsOf(a).length ? swapped : a;
}

const mul = (a, b) => checked(expand(C.mul(a, b)));

/** Clears a sum of square roots from the denominator with its conjugates, one root at a time. */
function div(a, b) {
  if (C.equals(a, b)) return C.ONE;
  if (b.kind !== 'add' || C.isZero(a)) return mul(a, C.pow(b, C.MINUS_ONE));
  const root = b.args.flatMap(C.factorsOf).find(isSquareRoot);
  if (!root) throw OUT_OF_BUDGET;
  const conjugate = expand(C.substitute(b, root, C.neg(root)));
  return div(mul(a, conjugate), mul(b, conjugate));
}

export const symbolic = {
  exact: true,
  read({ exact }) {
    const below = C.factorsOf(exact).filter((factor) => C.equals(C.exponentOf(factor), C.MINUS_ONE));
    const denominator = C.mul(...below.map(C.baseOf));
    return div(checked(expand(C.mul(exact, denominator))), checked(expand(denominator)));
  },
  fromFraction: C.num,
  add: (a, b) => checked(withoutSquaredSines(C.add(a, b))),
  mul,
  neg: C.neg,
  div,
  sign: (a) => Math.sign(C.toNumber(a)),
  toFraction: (a) => a.value,
  toCanonical: (a) => a,
  toNumber: (a) => C.toNumber(a),
  write: toWritten,
  writeInFull: toWritten,
};

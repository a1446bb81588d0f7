// Exact work with roots, π and the like. It gives up, as if out of budget, once it can no longer be trusted or read.
import { OUT_OF_BUDGET } from '../../../number/budget.js';
import * as C from '../../../algebra/canonical.js';
import { expand } from '../../../algebra/expand.js';
import { toWritten } from '../../../algebra/toWritten.js';
import { toLong } from './decimals.js';

const MAX_TERMS = 8;
// Terms that cancel this closely may hide a zero, as in ln 6 − ln 2 − ln 3, and would spoil the decimal.
const CANCELLED = 1e-6;

const isSquareRoot = (a) => a.kind === 'pow' && C.isNum(a.args[0]) && C.equals(a.args[1], C.HALF);

function checked(a) {
  if (C.isNum(a)) return a;
  const sizes = C.termsOf(a).map((term) => Math.abs(C.toNumber(term)));
  const value = C.toNumber(a);
  if (sizes.length > MAX_TERMS || !(Math.abs(value) > CANCELLED * Math.max(...sizes))) throw OUT_OF_BUDGET;
  return a;
}

/** Uses sin²θ + cos²θ = 1, which every rotation matrix meets, where that leaves fewer terms. */
function withPythagoras(a) {
  const swapping = (from, to) => (factor) =>
    C.isFn(C.baseOf(factor), from) && C.equals(C.exponentOf(factor), C.TWO)
      ? C.sub(C.ONE, C.pow(C.fn(to, C.baseOf(factor).args[0]), C.TWO))
      : factor;
  if (!/sin|cos/.test(a.key)) return a;
  return [swapping('sin', 'cos'), swapping('cos', 'sin')]
    .map((swap) => expand(C.add(...C.termsOf(a).map((term) => C.mul(...C.factorsOf(term).map(swap))))))
    .reduce((best, form) => (C.termsOf(form).length < C.termsOf(best).length ? form : best), a);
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
  remarks: () => [],
  read({ exact }) {
    const below = C.factorsOf(exact).filter((factor) => C.equals(C.exponentOf(factor), C.MINUS_ONE));
    const denominator = C.mul(...below.map(C.baseOf));
    return div(checked(expand(C.mul(exact, denominator))), checked(expand(denominator)));
  },
  fromFraction: C.num,
  add: (a, b) => checked(withPythagoras(C.add(a, b))),
  mul,
  neg: C.neg,
  div,
  sign: (a) => Math.sign(C.toNumber(a)),
  toFraction: (a) => a.value,
  toCanonical: (a) => a,
  toNumber: (a) => C.toNumber(a),
  toLong,
  write: toWritten,
  writeInFull: toWritten,
};

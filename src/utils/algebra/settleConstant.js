// Brings out the zeros and the short forms that a canonical constant can hide, as in ln 4 − 2 ln 2.
import { factorize } from '../number/integers.js';
import * as Q from '../number/rational.js';
import * as C from './canonical.js';
import { expand } from './expand.js';
import { splitFraction, together } from './fractions.js';
import { preciseValue } from './preciseValue.js';

const primeLogarithms = (whole) =>
  C.add(...factorize(whole).map(([prime, count]) => C.mul(C.num(count), C.fn('ln', C.num(Q.of(prime))))));

function logarithmOf(a) {
  if (C.isNum(a)) return C.sub(primeLogarithms(a.value.n), primeLogarithms(a.value.d));
  if (a.kind === 'mul' && a.args.every((factor) => C.constantSign(factor) > 0))
    return C.add(...a.args.map(logarithmOf));
  return a.kind === 'pow' && C.constantSign(a.args[0]) > 0 ? C.mul(a.args[1], logarithmOf(a.args[0])) : C.fn('ln', a);
}

function splitLogarithms(a) {
  if (C.isFn(a, 'ln')) return logarithmOf(splitLogarithms(a.args[0]));
  if (C.isFn(a, 'log')) return C.div(logarithmOf(a.args[0]), logarithmOf(C.num(10)));
  if (C.equals(C.baseOf(a), C.E) && a.kind === 'pow')
    return C.mul(...C.termsOf(expand(splitLogarithms(a.args[1]))).map(C.exp));
  return C.mapArgs(a, splitLogarithms);
}

/** `a` where it is plainly not zero, 0 where that can be proved, and undefined where it is too close to tell. */
export function settleConstant(a) {
  if (C.constantSign(a) !== undefined) return a;
  const [numerator] = splitFraction(together(splitLogarithms(a)));
  if (C.isZero(expand(numerator))) return C.ZERO;
  return C.isConstant(a) && preciseValue(a) ? a : undefined;
}

export function shortestConstant(a) {
  if (C.isNum(a)) return a;
  const expanded = expand(splitLogarithms(a));
  return [expand(a), expanded, together(expanded)].reduce(
    (best, form) => (C.size(form) < C.size(best) ? form : best),
    a,
  );
}

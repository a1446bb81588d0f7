// Brings an exact constant to its shortest form.
import { factorize } from '../../number/integers.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toWritten } from '../../algebra/toWritten.js';
import { writeConstant } from '../../algebra/writeConstant.js';

const hasCall = (a) => a.kind === 'fn' || a.args.some(hasCall);

/** A root may go last in 2π√3, but after arctan 2 it would seem to be part of the input. */
export const writeValue = (value) => (hasCall(value) ? toWritten : writeConstant)(value);

const shorter = (a, b) => (C.size(b) < C.size(a) ? b : a);

function logarithmOf(a) {
  if (C.isNum(a)) {
    const logs = (whole) =>
      C.add(...factorize(whole).map(([p, count]) => C.mul(C.num(count), C.fn('ln', C.num(Q.of(p))))));
    return C.sub(logs(Q.numerator(a.value).n), logs(Q.denominator(a.value).n));
  }
  if (a.kind === 'pow' && C.constantSign(a.args[0]) > 0) return C.mul(a.args[1], logarithmOf(a.args[0]));
  const splits = a.kind === 'mul' && a.args.every((factor) => C.constantSign(factor) > 0);
  return splits ? C.add(...a.args.map(logarithmOf)) : C.fn('ln', a);
}

/** ln 12 as 2 ln 2 + ln 3, so that logarithms can be collected. */
const withPrimeLogarithms = (a) => (C.isFn(a, 'ln') ? logarithmOf(a.args[0]) : C.mapArgs(a, withPrimeLogarithms));

/** k ln a + k ln b as k ln(ab), and likewise for a difference. */
function withLogarithmsJoined(sum) {
  const isNumberLog = (term) => C.isFn(C.withoutCoefficient(term), 'ln') && C.isNum(C.withoutCoefficient(term).args[0]);
  const logs = C.termsOf(sum).filter(isNumberLog);
  const size = logs.length > 1 && Q.abs(C.coefficientOf(logs[0]));
  if (!size || !logs.every((term) => Q.equals(Q.abs(C.coefficientOf(term)), size))) return sum;
  const input = C.mul(
    ...logs.map((term) => C.pow(C.withoutCoefficient(term).args[0], C.num(Q.sign(C.coefficientOf(term))))),
  );
  return C.add(...C.termsOf(sum).filter((term) => !isNumberLog(term)), C.mul(C.num(size), C.fn('ln', input)));
}

export function shortestForm(value) {
  const expanded = expand(value);
  const best = C.size(expanded) <= 1.5 * C.size(value) ? expanded : value;
  if (!best.key.includes('ln(')) return best;
  const split = expand(withPrimeLogarithms(best));
  const hasFractionInside = /ln\(\d+\/\d+\)|ln\(p\(/.test(best.key);
  const collected = hasFractionInside && C.size(split) <= C.size(best) + 2 ? split : shorter(best, split);
  return shorter(collected, withLogarithmsJoined(collected));
}

// Common denominators. A fraction is a term's parts with its `denominator` in factored form.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { isNegated, product, quotient } from './constants.js';
import { mergeFactors, withoutFactors, writeFactors } from './factors.js';
import { splitFactors } from './terms.js';

const isBracket = (factor) => (factor.type === 'pow' ? factor.args[0] : factor).type !== 'sym';
const bracketsLast = (factors) => [...factors.filter((factor) => !isBracket(factor)), ...factors.filter(isBracket)];

/** A constant times written factors, over another such product, with the sign in front. */
export function writeFraction(write, top, upper, bottom, lower) {
  if (isNegated(bottom)) return writeFraction(write, C.neg(top), upper, C.neg(bottom), lower);
  if (isNegated(top)) return W.neg(writeFraction(write, C.neg(top), upper, bottom, lower));
  const above = write.multiple(top, ...bracketsLast(upper));
  return C.isOne(bottom) && lower.length === 0 ? above : W.div(above, write.multiple(bottom, ...bracketsLast(lower)));
}

/** The lowest common multiple of the whole numbers, times each different one of the others, such as 1.3 or √2. */
function commonMultiple(constants) {
  const sizes = constants.map((value) => (isNegated(value) ? C.neg(value) : value));
  const wholePart = (value) => (Q.isInteger(C.coefficientOf(value)) ? C.coefficientOf(value) : Q.ONE);
  const whole = sizes.map(wholePart).reduce((a, b) => Q.div(Q.mul(a, b), Q.commonFactor(a, b)), Q.ONE);
  const others = sizes.map((value) => C.div(value, C.num(wholePart(value))));
  return product(C.num(whole), ...new Map(others.map((value) => [value.key, value])).values());
}

export function commonDenominator(fractions) {
  const denominators = fractions.map(({ denominator }) => denominator);
  const factors = denominators.reduce((all, { factors: own }) => mergeFactors(all, own, Math.max), []);
  return {
    constant: commonMultiple(denominators.map(({ constant }) => constant)),
    factors: [...factors.filter(({ tree }) => !isBracket(tree)), ...factors.filter(({ tree }) => isBracket(tree))],
  };
}

/** The fraction times `common`, which is its numerator times what its own denominator lacks. */
export function overDenominator(write, { negative, above, denominator }, common) {
  const [constant, factors] = splitFactors(above, write.unknown);
  const size = product(constant, quotient(common.constant, denominator.constant));
  const lacking = C.isZero(size) ? [] : writeFactors(withoutFactors(common.factors, denominator.factors));
  return write.multiple(negative ? C.neg(size) : size, ...bracketsLast([...factors, ...lacking]));
}

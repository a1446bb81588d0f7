// Tidies the trigonometric parts of an antiderivative.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { lowestTerms } from './lowestTerms.js';
import {
  U,
  X,
  coefficients,
  hasPart,
  isRational,
  mapTerms,
  replaceParts,
  smallest,
  splitConstant,
  square,
} from './shapes.js';
import { compactTrig, familyOf, functionsOf, hasTrig, inSinesAndCosines, roleOf, trigCallsIn } from './trigForms.js';

/** A term as [coefficient, argument], if it is a constant multiple of an arctangent. */
function asArctangent(term) {
  const [coefficient, call] = term.key.includes('atan(') ? splitConstant(term) : [];
  return call && C.isFn(call, 'atan') ? [coefficient, call.args[0]] : [];
}

/** arctan(tan θ) is θ plus a constant on each branch. */
export const undoInverses = (value) =>
  mapTerms(value, (term) => {
    const [coefficient, argument] = asArctangent(term);
    return argument && C.isFn(argument, 'tan') ? C.mul(coefficient, argument.args[0]) : undefined;
  });

/** k(1 + tan²θ) and its kin as a single square. */
function asOneSquare(sum) {
  const call = sum.kind === 'add' && sum.args.length === 2 && trigCallsIn(sum)[0];
  if (!call || !C.contains(sum, square(call))) return undefined;
  const { sign } = familyOf(call);
  const { sin, cos, tan, sec } = functionsOf(familyOf(call), call.args[0]);
  const squares = {
    sin: C.mul(sign, C.sub(C.ONE, square(cos))),
    cos: C.sub(C.ONE, C.mul(sign, square(sin))),
    tan: C.mul(sign, C.sub(square(sec), C.ONE)),
    sec: C.add(C.ONE, C.mul(sign, square(tan))),
  };
  const swapped = squares[roleOf(call)] && expand(C.substitute(sum, square(call), squares[roleOf(call)]));
  return swapped && swapped.kind !== 'add' ? swapped : undefined;
}

export function useIdentities(value) {
  if (!hasTrig(value)) return value;
  return mapTerms(value, (term) => {
    if (!hasTrig(term)) return undefined;
    const squared = C.mapArgs(term, (part) => replaceParts(part, asOneSquare));
    const isNested = hasPart(squared, (part) => part.kind === 'add' && hasTrig(part)) && squared.kind !== 'fn';
    const forms = [squared, compactTrig(squared)];
    if (isNested) forms.push(compactTrig(lowestTerms(inSinesAndCosines(squared))));
    return smallest(forms);
  });
}

/**
 * arctan(k tan θ + m) drops by π wherever tan θ is undefined. It is the angle of cos θ + i(k sin θ + m cos θ),
 * which is θ plus an angle that stays within ±π/2.
 */
function withoutJumps(argument) {
  const [tangent, ...others] = trigCallsIn(argument);
  if (!tangent || others.length || tangent.name !== 'tan') return undefined;
  const inU = C.substitute(argument, tangent, U);
  const line = !C.contains(inU, X) && C.substitute(inU, U, X);
  const [shift, slope] = (line && isRational(line) && coefficients(line, 1)) || [];
  const sign = slope && C.constantSign(slope);
  if (!sign) return undefined;
  const [k, m] = [slope, shift].map((size) => C.mul(C.num(sign), size));
  const { sin, cos } = functionsOf(familyOf(tangent), C.add(C.mul(C.TWO, tangent.args[0])));
  const p = expand(C.add(C.ONE, C.neg(square(k)), square(m)));
  const q = expand(C.mul(C.TWO, k, m));
  const r = expand(C.add(square(C.add(C.ONE, k)), square(m)));
  const quotient = (a, b, c) =>
    lowestTerms(C.div(C.sub(C.mul(b, cos), C.mul(a, sin)), C.add(c, C.mul(a, cos), C.mul(b, sin))));
  const ratio = C.isZero(m) ? plainRatio(k, quotient) : quotient(p, q, r);
  return [tangent.args[0], C.fn('atan', ratio)].map((term) => C.mul(C.num(sign), term));
}

/** With m = 0, the factor 1 − k² cancels, and (1 + k)/(1 − k) is written without a root below. */
const plainRatio = (k, quotient) => {
  const size = expand(C.sub(C.ONE, square(k)));
  const r = expand(square(C.add(C.ONE, k)));
  return C.isNum(size) && !C.isZero(size) ? quotient(C.ONE, C.ZERO, expand(C.div(r, size))) : quotient(size, C.ZERO, r);
};

export const removeJumps = (value) =>
  mapTerms(value, (term) => {
    const [coefficient, argument] = asArctangent(term);
    const terms = argument && withoutJumps(argument);
    return terms && C.add(...terms.map((part) => C.mul(coefficient, part)));
  });

// Identities that bring an integrand to a single angle, or to a sum of single sines and cosines.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { splitInto } from './linearity.js';
import { rewritten, rewrittenBy } from './plans.js';
import {
  X,
  coefficients,
  firstFound,
  hasPart,
  hasX,
  inverse,
  isCounting,
  isExponential,
  isLinear,
  isPolynomial,
  isRoot,
  partsWhere,
  powerOf,
  replaceParts,
  separate,
  splitConstant,
  square,
} from './shapes.js';
import {
  CIRCULAR,
  HYPERBOLIC,
  compactTrig,
  familyOf,
  fromSineAndCosine,
  functionsOf,
  hasTrig,
  inSinesAndCosines,
  isWave,
  roleOf,
  trigCallsIn,
} from './trigForms.js';
import { identity, termsInOrder } from './worksheet.js';

const MAX_MULTIPLE = 12;
const MAX_WAVES = 10;

const isWavePower = (a) => isWave(C.baseOf(a)) && isCounting(powerOf(a)) && isLinear(C.baseOf(a).args[0]);
const wavesOf = (term) =>
  C.factorsOf(term)
    .filter(isWavePower)
    .flatMap((factor) => new Array(Math.min(powerOf(factor), MAX_WAVES + 1)).fill(C.baseOf(factor)));

/** The product of two sines or cosines of one family as a sum. */
function productAsSum(first, second) {
  const [a, b] = roleOf(second) === 'sin' ? [second, first] : [first, second];
  const family = familyOf(a);
  const upright = (angle) => (hasX(angle) && C.looksNegative(coefficients(angle, 1)[1]) ? -1 : 1);
  const [sum, gap] = [C.add, C.sub].map((combine) => {
    const angle = combine(a.args[0], b.args[0]);
    const positive = upright(angle) < 0 ? C.neg(angle) : angle;
    const [sin, cos] = ['sin', 'cos'].map((role) => C.fn(role + family.suffix, positive));
    return { sin: C.mul(C.num(upright(angle)), sin), cos };
  });
  if (roleOf(a) !== roleOf(b)) return C.div(C.add(sum.sin, gap.sin), C.TWO);
  return C.div(
    roleOf(a) === 'cos' ? C.add(sum.cos, gap.cos) : C.add(C.mul(family.sign, C.sub(gap.cos, sum.cos))),
    C.TWO,
  );
}

/** Turns a product of sines and cosines into a sum, a pair in each term at a time. Other factors go along. */
export function productToSum(goal) {
  const waves = wavesOf(goal.f);
  const [product, rest] = separate(goal.f, isWavePower);
  if (waves.length < 2 || waves.length > MAX_WAVES || hasTrig(rest)) return undefined;
  if (waves.some((wave) => familyOf(wave) !== familyOf(waves[0]))) return undefined;
  const rounds = [];
  for (let sum = product; C.termsOf(sum).some((term) => wavesOf(term).length > 1);) {
    const used = new Map();
    const lowered = C.termsOf(sum).map((term) => {
      const [a, b] = wavesOf(term);
      if (!b) return term;
      const pair = C.mul(a, b);
      used.set(pair.key, [pair, productAsSum(a, b)]);
      return expand(C.mul(C.div(term, pair), used.get(pair.key)[1]));
    });
    sum = C.add(...lowered);
    rounds.push({ used: [...used.values()], sum });
  }
  const terms = termsInOrder(rounds[rounds.length - 1].sum).map((term) => C.mul(term, rest));
  return splitInto(goal, terms, C.isOne(rest) ? 'productToSum' : 'rewrite', (sheet) => {
    for (const { used, sum } of rounds) {
      const identities = W.list(...used.map(([left, right]) => identity(sheet, left, right)));
      sheet.rewrite('integral.trig.productToSum', { identity: identities }, C.mul(rest, sum));
    }
  });
}

/** [sin nθ, cos nθ] in terms of sin θ and cos θ, by Chebyshev's recurrence. */
function multipleAngle({ sin, cos }, n) {
  const [one, x, twoX] = [[Q.ONE], [Q.ZERO, Q.ONE], [Q.ZERO, Q.TWO]];
  const nth = (before, current) => {
    for (let i = 1; i < n; i++) [before, current] = [current, P.sub(P.mul(twoX, current), before)];
    return P.toCanonical(current, cos);
  };
  return [C.mul(sin, nth([], one)), nth(one, x)];
}

/** A trigonometric call in terms of the functions of slope·x, of which its own angle is a multiple plus a constant. */
export function inAngle(call, slope) {
  const family = familyOf(call);
  const [shift, own] = coefficients(call.args[0], 1);
  const n = C.toNumber(C.div(own, slope));
  if (n === 1 && C.isZero(shift)) return call;
  const [size, cosine] = multipleAngle(functionsOf(family, C.mul(slope, X)), Math.abs(n));
  const sine = C.mul(C.num(Math.sign(n)), size);
  const [sinShift, cosShift] = ['sin', 'cos'].map((role) => C.fn(role + family.suffix, shift));
  return fromSineAndCosine(
    call,
    C.add(C.mul(sine, cosShift), C.mul(cosine, sinShift)),
    C.sub(C.mul(cosine, cosShift), C.mul(family.sign, sine, sinShift)),
  );
}

/** The largest k for which each call's angle is a small whole multiple of kx, plus a constant. */
function commonSlope(calls) {
  const slopes = calls.map((call) => coefficients(call.args[0], 1)?.[1]);
  const ratios = slopes.every(Boolean) && slopes.map((slope) => C.div(slope, C.abs(slopes[0])));
  if (!ratios || !ratios.every(C.isNum)) return undefined;
  const unit = C.num(ratios.map(({ value }) => value).reduce(Q.commonFactor, Q.ZERO));
  const isSmall = ratios.every((ratio) => Math.abs(C.toNumber(C.div(ratio, unit))) <= MAX_MULTIPLE);
  return isSmall ? C.mul(unit, C.abs(slopes[0])) : undefined;
}

export function rewrittenByIdentities(goal, pairs, rule) {
  const g = replaceParts(goal.f, (part) => pairs.find(([left]) => C.equals(left, part))?.[1]);
  return rewritten(goal, g, 'trigIdentity', (sheet) =>
    sheet.rewrite(rule, { identity: W.list(...pairs.map(([left, right]) => identity(sheet, left, right))) }, g),
  );
}

export function commonAngle(goal) {
  const calls = trigCallsIn(goal.f);
  const slope = calls.some((call) => !C.equals(call.args[0], calls[0].args[0])) && commonSlope(calls);
  if (!slope) return undefined;
  const pairs = calls.map((call) => [call, inAngle(call, slope)]).filter(([call, form]) => call !== form);
  return rewrittenByIdentities(goal, pairs, 'integral.trig.oneAngle');
}

/** k(1 ± w) as {scale: k, sign, wave: w}, where w is a sine or a cosine. */
function asOnePlusWave(sum) {
  if (sum.kind !== 'add' || sum.args.length !== 2) return undefined;
  const [constant, moving] = hasX(sum.args[0]) ? [sum.args[1], sum.args[0]] : sum.args;
  const [coefficient, wave] = splitConstant(moving);
  const sign = hasX(constant) ? NaN : C.toNumber(C.div(coefficient, constant));
  const fits = isWave(wave) && isLinear(wave.args[0]) && (familyOf(wave) === CIRCULAR || roleOf(wave) === 'cos');
  return fits && Math.abs(sign) === 1 ? { scale: constant, sign, wave } : undefined;
}

/** 1 ± cos θ and 1 ± sin θ are twice a square, which helps under a root, and for a lone power of 1 ± cos θ. */
export function halfAngleSquare(goal) {
  const [, power] = separate(goal.f, isPolynomial);
  const isLone = powerOf(power) < 0 && trigCallsIn(power).every((call) => roleOf(call) === 'cos');
  return firstFound(isLone ? [power] : partsWhere(goal.f, isRoot), ({ args: [sum] }) => {
    const { scale, sign, wave } = asOnePlusWave(sum) ?? {};
    if (!wave) return undefined;
    const family = familyOf(wave);
    const shift = roleOf(wave) === 'sin' ? C.div(C.PI, C.num(4)) : C.ZERO;
    const { sin, cos } = functionsOf(family, C.sub(C.div(wave.args[0], C.TWO), shift));
    const squared = sign > 0 ? square(cos) : C.mul(family.sign, square(sin));
    return rewrittenByIdentities(goal, [[sum, C.mul(C.TWO, scale, squared)]], 'integral.trig.identity');
  });
}

/** A denominator 1 ± sin θ or 1 ± cos θ becomes a single square when multiplied by its conjugate. */
export function trigConjugate(goal) {
  const below = C.factorsOf(goal.f).filter((factor) => C.baseOf(factor).kind === 'add' && powerOf(factor) < 0);
  const [factor] = below;
  const { scale, sign, wave } = (below.length === 1 && powerOf(factor) === -1 && asOnePlusWave(factor.args[0])) || {};
  if (!wave) return undefined;
  const family = familyOf(wave);
  const { sin, cos } = functionsOf(family, wave.args[0]);
  const conjugate = C.sub(C.ONE, C.mul(C.num(sign), wave));
  const product = roleOf(wave) === 'sin' ? square(cos) : C.mul(family.sign, square(sin));
  const top = C.mul(C.div(goal.f, factor), conjugate, inverse(scale));
  const terms = C.add(...C.termsOf(expand(C.div(top, product))).map(compactTrig));
  return rewritten(goal, terms, 'trigIdentity', (sheet) => {
    const difference = C.sub(C.ONE, square(wave));
    sheet.rewrite('integral.step.conjugate', { conjugate }, C.div(top, difference));
    sheet.rewrite('integral.trig.identity', { identity: identity(sheet, difference, product) }, C.div(top, product));
    sheet.rewrite('integral.step.divideTerms', {}, terms);
  });
}

export function sinesAndCosines(goal) {
  const g = inSinesAndCosines(goal.f);
  return C.equals(g, goal.f) ? undefined : rewrittenBy(goal, g, 'trigIdentity', 'integral.trig.definitions');
}

export const hyperbolicBesideExponential = (goal) =>
  hasPart(goal.f, isExponential) ? hyperbolicAsExponential(goal) : undefined;

export function hyperbolicAsExponential(goal) {
  const pairs = trigCallsIn(goal.f)
    .filter((call) => familyOf(call) === HYPERBOLIC)
    .map((call) => {
      const [up, down] = [C.exp(call.args[0]), C.exp(C.neg(call.args[0]))];
      return [call, fromSineAndCosine(call, C.div(C.sub(up, down), C.TWO), C.div(C.add(up, down), C.TWO))];
    });
  return pairs.length ? rewrittenByIdentities(goal, pairs, 'integral.trig.identity') : undefined;
}

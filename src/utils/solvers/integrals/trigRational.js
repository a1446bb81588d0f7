// Any function of sin x and cos x: u = sin x, cos x or tan x where a symmetry allows it, and otherwise t = tan(x/2).
import { ifDefined } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import { splitFraction } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import { inPowersOf } from './inTermsOf.js';
import { splitInto } from './linearity.js';
import { lowestTerms } from './lowestTerms.js';
import { substituted } from './plans.js';
import { U, X, firstFound, hasX, isRational, isX, partsWhere, isRoot, replaceParts, square } from './shapes.js';
import { ALL_REALS, rangeOf } from './signs.js';
import { backToX, definitionOf } from './substitution.js';
import { CIRCULAR, familyOf, fromSineAndCosine, functionsOf, roleOf, trigCallsIn } from './trigForms.js';
import { scaled } from './worksheet.js';

/** The family, where every trigonometric call belongs to it and is of plain x. */
function soleFamily(f) {
  const calls = trigCallsIn(f);
  const family = calls.length ? familyOf(calls[0]) : undefined;
  return calls.every((call) => isX(call.args[0]) && familyOf(call) === family) ? family : undefined;
}

const withWaves = (a, sine, cosine) =>
  replaceParts(a, (part) => (roleOf(part) ? fromSineAndCosine(part, sine, cosine) : undefined));

function symmetries(family) {
  const { sin, cos, tan } = functionsOf(family, X);
  const { sign } = family;
  const u2 = square(U);
  return [
    { inner: sin, sine: U, cosine: cos, other: cos, squared: C.sub(C.ONE, C.mul(sign, u2)) },
    { inner: cos, sine: sin, cosine: U, other: sin, squared: C.add(C.mul(sign, C.sub(C.ONE, u2))) },
    { inner: tan, sine: C.mul(U, cos), cosine: cos, other: cos, squared: C.div(C.ONE, C.add(C.ONE, C.mul(sign, u2))) },
  ];
}

export function bySymmetry(goal) {
  const family = soleFamily(goal.f);
  if (!family) return undefined;
  const options = symmetries(family).flatMap((way) => {
    const quotient = ifDefined(() => withWaves(C.div(goal.f, differentiate(way.inner, X)), way.sine, way.cosine));
    const inU = quotient && ifDefined(() => inPowersOf(quotient, way.other, Q.TWO, way.squared));
    return inU ? [{ ...way, integrand: lowestTerms(backToX(inU)) }] : [];
  });
  const cost = ({ integrand }) => C.size(integrand) + 5 * partsWhere(integrand, isRoot).length;
  return firstFound(
    options.sort((a, b) => cost(a) - cost(b)),
    ({ inner, other, squared, integrand }) =>
      substituted(goal, {
        inner,
        integrand,
        range: rangeOf(inner, goal.range),
        method: 'trigSymmetry',
        introduce(outer, next) {
          const facts = [
            ...definitionOf(outer, next, inner),
            W.eq(outer.show(square(other)), next.show(backToX(squared))),
          ];
          outer.note('integral.trig.symmetry', { u: next.symbol, inner, other }, W.lines(...facts));
        },
      }),
  );
}

/** [c, a, b] for c + a sin x + b cos x. */
function waveCoefficients(sum, { sin, cos }) {
  const terms = C.termsOf(expand(sum)).map((term) => C.splitConstant(term, X));
  const basis = [C.ONE, sin, cos];
  if (!terms.every(([, wave]) => basis.some((part) => C.equals(part, wave)))) return undefined;
  return basis.map((part) => C.add(...terms.filter(([, wave]) => C.equals(part, wave)).map(([size]) => size)));
}

/** (a sin x + b cos x)/(c sin x + d cos x): the numerator is a multiple of the denominator plus one of its derivative. */
export function waveQuotient(goal) {
  if (soleFamily(goal.f) !== CIRCULAR) return undefined;
  const functions = functionsOf(CIRCULAR, X);
  const quotient = lowestTerms(withWaves(goal.f, functions.sin, functions.cos));
  const [top, bottom] = splitFraction(quotient);
  const [[p, a, b] = [], [q, c, d] = []] = [top, bottom].map((side) => waveCoefficients(side, functions));
  if (!p || !q || !C.isZero(p) || !C.isZero(q) || C.isZero(c) || C.isZero(d)) return undefined;
  const norm = C.add(square(c), square(d));
  const along = C.div(C.add(C.mul(a, c), C.mul(b, d)), norm);
  const across = C.div(C.sub(C.mul(b, c), C.mul(a, d)), norm);
  const slope = differentiate(bottom, X);
  const terms = [along, C.mul(across, C.div(slope, bottom))].filter((term) => !C.isZero(term));
  return splitInto(goal, terms, 'rewrite', (sheet) => {
    if (!C.equals(quotient, goal.f)) sheet.rewrite('integral.trig.definitions', {}, quotient);
    const pieces = [
      [along, bottom],
      [across, slope],
    ].flatMap(([size, part]) => (C.isZero(size) ? [] : [scaled(size, W.group(sheet.show(part)))]));
    sheet.rewrite('integral.trig.waveQuotient', { bottom, slope }, W.div(W.add(...pieces), sheet.show(bottom)));
  });
}

export function halfAngleTangent(goal) {
  if (soleFamily(goal.f) !== CIRCULAR) return undefined;
  const below = C.add(C.ONE, square(U));
  const [sine, cosine, slope] = [C.mul(C.TWO, U), C.sub(C.ONE, square(U)), C.TWO].map((top) => C.div(top, below));
  const inU = withWaves(goal.f, sine, cosine);
  if (hasX(inU) || !isRational(backToX(inU))) return undefined;
  const inner = C.fn('tan', C.div(X, C.TWO));
  return substituted(goal, {
    inner,
    integrand: lowestTerms(backToX(C.mul(inU, slope))),
    range: ALL_REALS,
    method: 'halfAngleTangent',
    letters: ['t', 's', 'z'],
    introduce(outer, next) {
      const { sin, cos } = functionsOf(CIRCULAR, X);
      const facts = [
        W.eq(outer.show(sin), next.show(backToX(sine))),
        W.eq(outer.show(cos), next.show(backToX(cosine))),
        W.eq(outer.differential(C.ONE), next.differential(backToX(slope))),
      ];
      outer.note('integral.trig.halfTangent', { u: next.symbol, inner }, W.lines(...facts));
    },
  });
}

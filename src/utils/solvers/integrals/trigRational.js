// Any function of sin x and cos x: u = sin x, cos x or tan x where a symmetry allows it, and otherwise t = tan(x/2).
import { ifDefined } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import * as W from '../../expr/written.js';
import { slot, substituted } from './changeOfVariable.js';
import { inPowersOf } from './inTermsOf.js';
import { lowestTerms } from './lowestTerms.js';
import { U, X, backToX, firstFound, hasX, isRational, isRoot, partsWhere, replaceParts, square } from './shapes.js';
import { ALL_REALS } from './signs.js';
import { definitionOf } from './substitution.js';
import { CIRCULAR, fromSineAndCosine, functionsOf, roleOf, soleFamily } from './trigForms.js';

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
    return inU ? [{ ...way, template: backToX(inU), integrand: lowestTerms(backToX(inU)) }] : [];
  });
  const cost = ({ integrand }) => C.size(integrand) + 5 * partsWhere(integrand, isRoot).length;
  return firstFound(
    options.sort((a, b) => cost(a) - cost(b)),
    ({ inner, other, squared, template, integrand }) =>
      substituted(goal, {
        inner,
        integrand,
        raw: () => ({ template }),
        method: 'trigOdd',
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
    raw: () => ({
      template: withWaves(goal.f, slot(0), slot(1)),
      values: [sine, cosine].map(backToX),
      slope: backToX(slope),
    }),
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

// Any function of sin x and cos x: u = sin x, cos x or tan x where a symmetry allows it, and otherwise t = tan(x/2).
import { ifDefined } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import { splitFraction } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import { substituted } from './changeOfVariable.js';
import { inPowersOf } from './inTermsOf.js';
import { splitInto } from './linearity.js';
import { lowestTerms } from './lowestTerms.js';
import {
  U,
  X,
  firstFound,
  hasPart,
  hasX,
  isRational,
  isRoot,
  isX,
  partsWhere,
  replaceParts,
  separate,
  splitConstant,
  square,
} from './shapes.js';
import { ALL_REALS } from './signs.js';
import { backToX, definitionOf, substitute } from './substitution.js';
import { CIRCULAR, familyOf, fromSineAndCosine, functionsOf, roleOf, trigCallsIn } from './trigForms.js';
import { rewrittenByIdentities } from './trigIdentities.js';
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

/** [c, a, b] for c + a sin x + b cos x. */
function waveCoefficients(sum, { sin, cos }) {
  const terms = C.termsOf(expand(sum)).map((term) => splitConstant(term));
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

/** a sin x + b cos x is R cos(x − φ). It pays where φ is a standard angle and x occurs nowhere else. */
export function auxiliaryAngle(goal) {
  if (soleFamily(goal.f) !== CIRCULAR) return undefined;
  const [sum] = partsWhere(goal.f, (part) => part.kind === 'add');
  const [c, a, b] = (sum && waveCoefficients(sum, functionsOf(CIRCULAR, X))) || [];
  if (!c || C.isZero(a) || C.isZero(b) || hasX(C.substitute(goal.f, sum, U))) return undefined;
  const phase = C.fn('atan', C.div(a, b));
  const amplitude = C.div(b, C.fn('cos', phase));
  if (phase.key.includes('atan') || !(C.isZero(c) || C.isNum(amplitude))) return undefined;
  const single = C.add(c, C.mul(amplitude, C.fn('cos', C.sub(X, phase))));
  return rewrittenByIdentities(goal, [[sum, single]], 'integral.trig.identity');
}

/** u = sin x ± cos x, whose square is 1 ± 2 sin x cos x. Any a sin x + b cos x splits into the derivatives of the two. */
export function sumOfWaves(goal) {
  if (soleFamily(goal.f) !== CIRCULAR) return undefined;
  const functions = functionsOf(CIRCULAR, X);
  const { sin, cos } = functions;
  const [top, rest] = separate(goal.f, (factor) => waveCoefficients(factor, functions));
  const [c, a, b] = waveCoefficients(top, functions) ?? [];
  if (!c || !C.isZero(c) || !hasPart(rest, isRoot)) return undefined;
  const ways = [C.ONE, C.MINUS_ONE].flatMap((sign) => {
    const share = C.div(C.sub(b, C.mul(sign, a)), C.TWO);
    const product = C.mul(C.HALF, sign, C.sub(square(U), C.ONE));
    const inner = C.add(sin, C.mul(sign, cos));
    // With sin x = product/cos x, the cosine cancels wherever the two occur only as their product.
    const inU = replaceParts(rest, (part) =>
      C.equals(part, inner) ? U : part.key === sin.key ? C.div(product, cos) : undefined,
    );
    return C.isZero(share) ? [] : [{ share, inner, product, inU }];
  });
  if (ways.some(({ inU }) => hasX(inU))) return undefined;
  if (ways.length === 1) {
    const [{ share, inner, product, inU }] = ways;
    const solved = [C.mul(sin, cos), product];
    return substitute(goal, inner, C.mul(share, inU), { rule: 'integral.substitution.solved', solved });
  }
  const terms = ways.map(({ share, inner }) => C.mul(share, differentiate(inner, X), rest));
  return splitInto(goal, terms, 'trigIdentity', (sheet) => {
    const halves = W.add(...ways.map(({ share, inner }) => scaled(share, sheet.show(differentiate(inner, X)))));
    sheet.rewrite(
      'integral.trig.identity',
      { identity: W.eq(sheet.show(top), halves) },
      W.add(...terms.map(sheet.show)),
    );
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

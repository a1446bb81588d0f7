// Integrands built on a sin x + b cos x.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import { splitFraction } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import { splitInto } from './linearity.js';
import { lowestTerms } from './lowestTerms.js';
import { U, X, hasPart, hasX, isRoot, partsWhere, replaceParts, separate, splitConstant, square } from './shapes.js';
import { substitute } from './substitution.js';
import { CIRCULAR, functionsOf, inSinesAndCosines, soleFamily } from './trigForms.js';
import { rewrittenByIdentities } from './trigIdentities.js';
import { scaled } from './worksheet.js';

/** [c, a, b] for c + a sin x + b cos x. */
function waveCoefficients(sum, { sin, cos }) {
  const terms = C.termsOf(expand(sum)).map(splitConstant);
  const basis = [C.ONE, sin, cos];
  if (!terms.every(([, wave]) => basis.some((part) => C.equals(part, wave)))) return undefined;
  return basis.map((part) => C.add(...terms.filter(([, wave]) => C.equals(part, wave)).map(([size]) => size)));
}

/**
 * (a sin x + b cos x)/(c sin x + d cos x): the numerator is a multiple of the denominator plus one of its
 * derivative.
 */
export function waveQuotient(goal) {
  if (soleFamily(goal.f) !== CIRCULAR) return undefined;
  const functions = functionsOf(CIRCULAR, X);
  const quotient = lowestTerms(inSinesAndCosines(goal.f));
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

/**
 * u = sin x ± cos x, whose square is 1 ± 2 sin x cos x. Any a sin x + b cos x splits into the derivatives of the
 * two.
 */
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

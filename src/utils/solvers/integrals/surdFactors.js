// Denominators that factor only with roots in their coefficients, such as x⁴ + 1 and x³ − 2.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { splitInto } from './linearity.js';
import { fractionOf } from './partialFractions.js';
import { U, X, coefficients, polynomialOf, square } from './shapes.js';
import { substitute } from './substitution.js';
import { asNodes, compareCoefficients, generalPolynomial, nameUnknowns } from './unknowns.js';

const termCount = (p) => p.filter((coefficient) => !Q.isZero(coefficient)).length;
const isEven = (p) => p.every((coefficient, i) => i % 2 === 0 || Q.isZero(coefficient));

/** (Ax² + B)/(x⁴ + px² + q) with p² > 4q, as two pieces {below, top}. `top` lists coefficients, highest first. */
function piecesInSquare([q, , p], [B, , A = C.ZERO]) {
  const discriminant = C.sub(square(p), C.mul(C.num(4), q));
  if (C.constantSign(discriminant) <= 0) return undefined;
  return [C.ONE, C.MINUS_ONE].map((sign) => {
    const gap = C.mul(sign, C.sqrt(discriminant));
    const root = C.add(C.div(C.sub(gap, p), C.TWO));
    return { below: C.sub(square(X), root), top: [expand(C.div(C.add(C.mul(A, root), B), gap))] };
  });
}

/** The same for a quartic that is (x² + px + s)(x² + qx + s), as x⁴ + 1 and x⁴ + x³ + x² + x + 1 are. */
function piecesWithSameEnd([d, c, b, a], [n0, n1 = C.ZERO, n2 = C.ZERO, n3 = C.ZERO]) {
  const s = C.isZero(a) ? C.isZero(c) && C.constantSign(d) > 0 && C.sqrt(d) : C.div(c, a);
  const discriminant = s && C.equals(square(s), d) && C.sub(square(a), C.mul(C.num(4), C.sub(b, C.mul(C.TWO, s))));
  if (!discriminant || C.constantSign(discriminant) <= 0) return undefined;
  return [C.ONE, C.MINUS_ONE].map((sign) => {
    const gap = C.mul(sign, C.sqrt(discriminant));
    const p = C.add(C.div(C.add(a, gap), C.TWO));
    const ends = C.div(n0, s);
    const top = [C.sub(C.add(ends, C.mul(p, n3)), n2), C.sub(C.add(C.mul(s, n3), C.mul(p, ends)), n1)];
    return { below: C.add(square(X), C.mul(p, X), s), top: top.map((part) => expand(C.div(part, gap))) };
  });
}

function twoQuadratics(goal, { numerator, denominator }) {
  const lead = Q.inverse(P.leading(denominator));
  const [top, bottom] = [numerator, denominator].map((p) => P.scale(p, lead));
  const sides = [bottom, top].map(asNodes);
  const pieces = (isEven(bottom) && isEven(top) && piecesInSquare(...sides)) || piecesWithSameEnd(...sides);
  if (!pieces) return undefined;
  const terms = pieces.map(({ below, top: [first, second] }) => {
    if (!second || C.isZero(first)) return C.div(second ?? first, below);
    if (first.kind === 'add') return C.div(C.add(C.mul(first, X), second), below);
    return C.mul(first, C.div(C.add(X, expand(C.div(second, first))), below));
  });
  return splitInto(goal, terms, 'partialFractions', (sheet) => {
    const product = W.mul(...pieces.map(({ below }) => sheet.show(below)));
    sheet.note('integral.fraction.factor', {}, W.eq(sheet.show(polynomialOf(bottom)), product));
    const unknowns = nameUnknowns(
      sheet,
      pieces.flatMap((piece) => piece.top),
    );
    const { letters, options } = unknowns;
    const width = pieces[0].top.length;
    const tops = pieces.map((_, i) => generalPolynomial(sheet, letters.slice(i * width, (i + 1) * width)));
    const form = pieces.map(({ below }, i) => W.div(tops[i], sheet.show(below)));
    const rule = width === 1 ? 'integral.fraction.form' : 'integral.fraction.fullForm';
    sheet.note(rule, {}, W.eq(sheet.show(goal.f), W.add(...form)), options);
    const others = pieces.map(({ below }) => below).reverse();
    const cleared = W.add(...others.map((other, i) => W.mul(tops[i], sheet.show(other))));
    sheet.note('integral.fraction.clear', { product }, W.eq(sheet.show(polynomialOf(top)), cleared), options);
    const columns = others
      .map((other) => coefficients(other, 2))
      .flatMap((p) => (width === 1 ? [p] : [[C.ZERO, ...p], p]));
    compareCoefficients(sheet, unknowns, columns, asNodes(top));
    sheet.rewrite('integral.fraction.putIn', {}, W.add(...terms.map(sheet.show)));
  });
}

/** u = (x + shift)/scale, which takes x³ − 2 to u³ − 1, and a symmetric quartic to an even one. */
function moved(goal, { top, denominator }, shift, scale) {
  const x = C.sub(C.mul(scale, U), shift);
  const [constant, rest] = [denominator[0], polynomialOf(denominator)];
  const size = C.isOne(scale) ? C.ONE : C.num(Q.abs(constant));
  const [above, below] = [top, C.div(rest, size)].map((side) => expand(C.substitute(side, X, x)));
  const inner = C.div(C.add(X, shift), scale);
  return substitute(goal, inner, C.div(C.mul(scale, above), C.mul(size, below)), {
    rule: 'integral.substitution.solved',
    solved: [X, x],
  });
}

export function surdFactors(goal) {
  const fraction = fractionOf(goal.f);
  if (!fraction) return undefined;
  const { numerator, denominator, bottom } = fraction;
  const degree = P.degree(denominator);
  if (degree < 3 || P.degree(numerator) >= degree || Q.isZero(denominator[0])) return undefined;
  const isBiquadratic = degree === 4 && isEven(denominator);
  const split = degree === 4 && twoQuadratics(goal, fraction);
  if (split) return split;

  const isBinomial = termCount(denominator) === 2;
  if ((isBiquadratic || isBinomial) && termCount(numerator) > 1) {
    const terms = C.termsOf(polynomialOf(numerator)).map((term) => C.div(term, bottom));
    return splitInto(goal, terms, 'partialFractions');
  }
  const ratio = Q.abs(Q.div(denominator[0], P.leading(denominator)));
  if (isBinomial && !Q.isOne(ratio)) return moved(goal, fraction, C.ZERO, C.pow(C.num(ratio), C.ratio(1, degree)));
  if (degree !== 4 || Q.isZero(denominator[3])) return undefined;
  const shift = Q.div(denominator[3], Q.mul(Q.of(4), denominator[4]));
  const isSymmetric = Q.isZero(P.valueAt(P.derivative(denominator), Q.neg(shift)));
  return isSymmetric ? moved(goal, fraction, C.num(shift), C.ONE) : undefined;
}

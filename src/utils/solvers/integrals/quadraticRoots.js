// A square root of a polynomial beside a denominator: partial fractions, u = (px + q)/√Q, and Euler's substitution.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { factorPolynomial } from '../../algebra/factorPolynomial.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { substituted } from './changeOfVariable.js';
import { splitInto } from './linearity.js';
import { lowestTerms } from './lowestTerms.js';
import { decompose } from './partialFractions.js';
import { radicandsOf, removeRoot, withRoot } from './rationalizing.js';
import {
  U,
  X,
  backToX,
  firstFound,
  inverse,
  isRational,
  isSquareRoot,
  polynomialOf,
  separate,
  square,
} from './shapes.js';
import { ALL_REALS } from './signs.js';
import { definitionOf } from './substitution.js';
import { solveIdentity, timesPolynomial } from './unknowns.js';
import { termsInOrder } from './worksheet.js';

/** f as {top, bottom, radicand, kernel}, meaning (top/bottom)·kernel, where the kernel is 1/√radicand. */
function overRoot(f) {
  const [rational, root] = separate(f, isRational);
  const radicand = isSquareRoot(root) && P.fromCanonical(root.args[0], X);
  if (!radicand) return undefined;
  const kernel = C.pow(root.args[0], C.neg(C.HALF));
  const { numerator, denominator } = asRationalFunction(C.div(C.mul(rational, root), kernel), X) ?? {};
  const shared = numerator && P.gcd(numerator, denominator);
  const [top, bottom] = shared ? [numerator, denominator].map((p) => P.divide(p, shared).quotient) : [];
  return top && { top, bottom, radicand, kernel };
}

/** For u = L/√R, du = M dx/R^(3/2), with this M. */
const slopeNumerator = (L, R) => P.sub(P.mul(P.derivative(L), R), P.scale(P.mul(L, P.derivative(R)), Q.HALF));

/** The linear L for which the quadratic D is αR + βL². */
function squaresBetween(D, R) {
  const [d0, d1, d2] = D;
  const [r0, r1, r2] = R;
  const cross = (a, b, c, d) => Q.sub(Q.mul(a, b), Q.mul(c, d));
  const four = (a) => Q.mul(Q.of(4), a);
  const mixed = Q.sub(four(Q.add(Q.mul(d2, r0), Q.mul(d0, r2))), Q.mul(Q.TWO, Q.mul(d1, r1)));
  const discriminant = P.add([cross(d1, d1, four(d0), d2), mixed, cross(r1, r1, four(r0), r2)], []);
  if (P.degree(discriminant) < 2) return [];
  return factorPolynomial(discriminant)
    .factors.filter(({ factor }) => P.degree(factor) === 1)
    .map(({ factor }) => P.add(D, P.scale(R, Q.div(factor[0], factor[1]))))
    .filter((rest) => rest.length)
    .map((rest) => (P.degree(rest) === 2 ? P.primitive(P.derivative(rest)) : [Q.ONE]));
}

function quotientsFor({ bottom, radicand }) {
  if (P.degree(radicand) !== 2) return [[Q.ZERO, Q.ONE]];
  if (P.degree(bottom) > 2) return [];
  return squaresBetween(P.degree(bottom) === 1 ? P.mul(bottom, bottom) : bottom, radicand);
}

/** u = L/√R turns M dx/((αR + βL²)√R) into du/(α + βu²). */
export function quotientByRoot(goal) {
  const form = overRoot(goal.f);
  if (!form || P.degree(form.bottom) < 1) return undefined;
  const { top, bottom, radicand, kernel } = form;
  return firstFound(quotientsFor(form), (L) => {
    const M = slopeNumerator(L, radicand);
    const values = solveIdentity([P.mul(top, radicand), P.mul(top, P.mul(L, L))], P.mul(M, bottom));
    if (!values || !M.length) return undefined;
    const inner = C.mul(polynomialOf(L), kernel);
    const below = C.add(C.num(values[0]), C.mul(C.num(values[1]), square(X)));
    return substituted(goal, {
      inner,
      integrand: lowestTerms(C.div(C.ONE, below)),
      range: ALL_REALS,
      method: 'rationalizing',
      introduce(outer, next) {
        const slope = lowestTerms(differentiate(inner, X));
        const link = W.eq(next.show(below), outer.show(lowestTerms(C.substitute(below, X, inner))));
        outer.note(
          'integral.root.quotient',
          { u: next.symbol, inner },
          W.lines(...definitionOf(outer, next, inner, slope), link),
        );
      },
    });
  });
}

/** top/bottom for a quadratic bottom, as a sum over the two numerators that `quotientByRoot` can take. */
function matchedNumerators(top, form) {
  const { bottom, radicand } = form;
  const slopes = P.degree(bottom) === 2 ? quotientsFor(form).map((L) => slopeNumerator(L, radicand)) : [];
  const values = slopes.length === 2 && solveIdentity(slopes, top);
  if (!values) return undefined;
  return slopes.flatMap((slope, i) =>
    timesPolynomial(P.scale(slope, values[i]).reverse(), inverse(polynomialOf(bottom))),
  );
}

/** Splits the rational function that multiplies 1/√Q. */
export function splitBesideRoot(goal) {
  const form = overRoot(goal.f);
  if (!form || P.degree(form.radicand) !== 2 || P.degree(form.bottom) < 1) return undefined;
  const { top, bottom, kernel } = form;
  const { quotient, remainder } = P.divide(top, bottom);
  const fractions = matchedNumerators(remainder, form) ?? decompose(remainder, bottom)?.terms;
  const split = fractions && [...(quotient.length ? termsInOrder(polynomialOf(quotient)) : []), ...fractions];
  if (!split || split.length < 2) return undefined;
  const terms = split.map((piece) => C.mul(piece, kernel));
  return splitInto(goal, terms, 'partialFractions', (sheet) => {
    const fraction = lowestTerms(C.div(goal.f, kernel));
    sheet.note('integral.root.splitBeside', { kernel }, W.eq(sheet.show(fraction), W.add(...split.map(sheet.show))));
  });
}

/** u = √(a²x² + bx + c) + ax, after which the x² terms cancel and x is rational in u. */
export function eulerSubstitution(goal) {
  const [radicand, ...others] = radicandsOf(goal.f).reverse();
  const R = radicand?.index === 2 && P.fromCanonical(radicand.base, X);
  if (!R || P.degree(R) !== 2 || Q.sign(R[2]) < 0) return undefined;
  const [c, b] = R.map(C.num);
  const size = C.sqrt(C.num(R[2]));
  const root = C.sqrt(radicand.base);
  if (!C.isNum(size) || others.some(({ base }) => !C.contains(base, root))) return undefined;
  const inSum = (sign) =>
    C.contains(goal.f, C.add(root, C.mul(sign, size, X))) ||
    C.contains(goal.f, C.sub(C.mul(C.neg(sign), size, X), root));
  const a = inSum(C.MINUS_ONE) ? C.neg(size) : size;
  const value = C.div(C.sub(square(U), c), C.add(C.mul(C.TWO, a, U), b));
  const quotient = C.substitute(withRoot(goal.f, radicand, C.sub(U, C.mul(a, X))), X, value);
  if (!isRational(backToX(quotient)) && !others.length) return undefined;
  const inner = C.add(root, C.mul(a, X));
  return removeRoot(goal, { inner, core: X, value, quotient, rule: 'integral.root.euler' });
}

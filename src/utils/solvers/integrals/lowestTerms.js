// Brings the integrand that a substitution or a product leaves into the form that a person would write next.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { squareFreeParts } from '../../algebra/factorPolynomial.js';
import { factor, together } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { X, hasX, isPolynomial, isRoot, polynomialOf, powerOf, smallest } from './shapes.js';

/** A polynomial as {content, parts: [{factor, power}]}, split only at x itself and at repeated factors. */
export function repeatedFactors(p) {
  const zeros = p.findIndex((coefficient) => !Q.isZero(coefficient));
  const rest = p.slice(zeros);
  const parts = P.degree(rest) === 1 ? [{ factor: P.primitive(rest), power: 1 }] : squareFreeParts(rest);
  return { content: P.content(p), parts: zeros ? [{ factor: [Q.ZERO, Q.ONE], power: zeros }, ...parts] : parts };
}

function primitiveSum(sum) {
  const p = P.fromCanonical(sum, X);
  if (!p) {
    const simplest = smallest([sum, expand(sum)]);
    return simplest === sum ? sum : together(simplest);
  }
  if (p.length === 0) return C.ZERO;
  const { content, parts } = repeatedFactors(p);
  return C.mul(C.num(content), ...parts.map((part) => C.pow(polynomialOf(part.factor), C.num(part.power))));
}

const isWholePowerOfSum = (a) => C.baseOf(a).kind === 'add' && hasX(a) && C.isInteger(C.exponentOf(a));

function sharesFactor(product) {
  const side = (sign) =>
    C.factorsOf(product)
      .filter((part) => isWholePowerOfSum(part) && powerOf(part) * sign > 0)
      .map((part) => P.fromCanonical(C.baseOf(part), X))
      .filter(Boolean);
  const below = side(-1);
  return side(1).some((top) => below.some((bottom) => P.degree(P.gcd(top, bottom)) > 0));
}

/** Turns a bracket round where that lets it meet a root, as in (x² − 1)√(1 − x²), or spares a minus sign in front. */
function turnBrackets(product) {
  const radicands = C.factorsOf(product).filter(isRoot).map(C.baseOf);
  const turned = (a, part) => {
    const exponent = C.exponentOf(part);
    return C.mul(C.div(a, part), C.pow(C.MINUS_ONE, exponent), C.pow(C.neg(C.baseOf(part)), exponent));
  };
  return C.factorsOf(product)
    .filter(isWholePowerOfSum)
    .reduce((a, part) => {
      const base = C.baseOf(part);
      const meetsRoot = radicands.some((radicand) => C.equals(radicand, C.neg(base)));
      const sparesSign =
        C.looksNegative(a) && powerOf(part) % 2 !== 0 && base.args.length === 2 && base.args.some(C.looksNegative);
      return meetsRoot || sparesSign ? turned(a, part) : a;
    }, product);
}

function tidyRadicand(a) {
  if (!isRoot(a) || C.baseOf(a).kind === 'sym') return a;
  const [base, exponent] = a.args;
  return isPolynomial(base) ? C.pow(smallest([base, expand(base)]), exponent) : a;
}

/** One fraction in which nothing cancels. */
export function lowestTerms(a) {
  const product = C.mul(
    ...C.factorsOf(together(a)).map((part) =>
      isWholePowerOfSum(part) ? C.pow(primitiveSum(C.baseOf(part)), C.exponentOf(part)) : tidyRadicand(part),
    ),
  );
  return turnBrackets(sharesFactor(product) ? factor(product, X) : product);
}

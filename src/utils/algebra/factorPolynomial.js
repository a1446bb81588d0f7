// Splits a polynomial into linear and quadratic factors over the rationals.
// Candidates come from its roots in doubles, and exact division confirms each one.
import { spend } from '../number/budget.js';
import { exactRoot, toDouble } from '../number/integers.js';
import * as Q from '../number/rational.js';
import * as P from './polynomial.js';

const MAX_SWEEPS = 200;
// Small enough that a difference of two products of remainders is exact in doubles.
const PRIME = 33554393;

/**
 * Euclid's algorithm on p and p′ modulo a prime, where the numbers cannot grow. `p` has whole coefficients.
 * True proves that it has no repeated root, and false says nothing.
 */
function provesSquareFree(p) {
  spend(p.length * p.length);
  let dividend = p.map(({ n }) => (typeof n === 'number' ? n % PRIME : toDouble(n % BigInt(PRIME))));
  let divisor = dividend.slice(1).map((c, i) => (c * (i + 1)) % PRIME);
  while (divisor.length > 1 && P.leading(divisor) !== 0) {
    while (dividend.length >= divisor.length) {
      const shift = dividend.length - divisor.length;
      const top = dividend.pop();
      dividend = dividend.map((c, i) => (c * P.leading(divisor) - top * (divisor[i - shift] ?? 0)) % PRIME);
    }
    [dividend, divisor] = [divisor, dividend];
  }
  return P.leading(divisor) !== 0;
}

/** Yun's method: [{factor, power}], whose factors have no repeated or shared roots. */
export function squareFreeParts(p) {
  const whole = P.degree(p) > 1 && P.primitive(p);
  if (whole && provesSquareFree(whole)) return [{ factor: whole, power: 1 }];
  const parts = [];
  let repeated = P.gcd(p, P.derivative(p));
  let distinct = P.divide(p, repeated).quotient;
  for (let power = 1; P.degree(distinct) > 0; power++) {
    const higher = P.gcd(distinct, repeated);
    const factor = P.divide(distinct, higher).quotient;
    if (P.degree(factor) > 0) parts.push({ factor: P.primitive(factor), power });
    repeated = P.divide(repeated, higher).quotient;
    distinct = higher;
  }
  return parts;
}

/** All roots as [re, im], by Durand–Kerner. Meant for a polynomial without repeated roots. */
export function approximateRoots(p) {
  const coefficients = P.monic(p).map(Q.toNumber);
  const count = P.degree(p);
  const radius = Math.max(...coefficients.slice(0, -1).map((c, i) => Math.abs(c) ** (1 / (count - i)))) || 1;
  const roots = Array.from({ length: count }, (_, i) =>
    [Math.cos, Math.sin].map((f) => radius * f(0.4 + (2 * Math.PI * i) / count)),
  );
  for (let sweep = 0, moving = true; moving && sweep < MAX_SWEEPS; sweep++) {
    spend((count * count) / 2);
    moving = false;
    for (const root of roots) {
      const re = root[0];
      const im = root[1];
      let valueRe = 1;
      let valueIm = 0;
      let gapRe = 1;
      let gapIm = 0;
      for (let i = count - 1; i >= 0; i--) {
        const nextRe = valueRe * re - valueIm * im + coefficients[i];
        valueIm = valueRe * im + valueIm * re;
        valueRe = nextRe;
        if (roots[i] === root) continue;
        const nextGapRe = gapRe * (re - roots[i][0]) - gapIm * (im - roots[i][1]);
        gapIm = gapRe * (im - roots[i][1]) + gapIm * (re - roots[i][0]);
        gapRe = nextGapRe;
      }
      const norm = gapRe * gapRe + gapIm * gapIm;
      root[0] -= (valueRe * gapRe + valueIm * gapIm) / norm;
      root[1] -= (valueIm * gapRe - valueRe * gapIm) / norm;
      moving ||= Math.hypot(root[0] - re, root[1] - im) > 1e-13 * Math.hypot(re, im) + 1e-30;
    }
  }
  return roots;
}

function splitQuadratic(p) {
  const [c, b, a] = p;
  const discriminant = Q.sub(Q.mul(b, b), Q.mul(Q.of(4), Q.mul(a, c)));
  const root = Q.sign(discriminant) > 0 ? exactRoot(discriminant.n, 2) : undefined;
  if (root === undefined) return [p];
  return [Q.add, Q.sub].map((combine) => P.primitive([combine(b, Q.of(root)), Q.mul(Q.TWO, a)]));
}

/** `p` is primitive and square-free. */
function split(p) {
  if (P.degree(p) <= 2) return P.degree(p) === 2 ? splitQuadratic(p) : [p];
  const lead = Q.toNumber(P.leading(p));
  const factors = [];
  let rest = p;
  function tryFactor(monicCoefficients) {
    const scaled = monicCoefficients.map((c) => c * lead);
    if (
      P.degree(rest) <= 2 ||
      !scaled.every((c) => Number.isSafeInteger(Math.round(c)) && Math.abs(c - Math.round(c)) < 0.05)
    )
      return;
    const candidate = P.primitive(scaled.map((c) => Q.of(Math.round(c))));
    const { quotient, remainder } = P.divide(rest, candidate);
    if (remainder.length) return;
    factors.push(...split(candidate));
    rest = quotient;
  }
  const roots = approximateRoots(p);
  for (const [re] of roots) tryFactor([-re, 1]);
  roots.forEach(([re, im], i) =>
    roots.slice(0, i).forEach(([otherRe, otherIm]) => tryFactor([re * otherRe - im * otherIm, -re - otherRe, 1])),
  );
  return [...factors, ...(P.degree(rest) === 2 ? splitQuadratic(rest) : [rest])];
}

/**
 * A non-zero polynomial as {content, factors: [{factor, power}]}, each factor primitive, lowest degree first.
 * A factor above degree 2 has not been shown to be irreducible.
 */
export function factorPolynomial(p) {
  const factors = squareFreeParts(p).flatMap(({ factor, power }) =>
    split(factor).map((part) => ({ factor: part, power })),
  );
  const constantSize = ({ factor }) => Math.abs(Q.toNumber(factor[0]));
  factors.sort(
    (a, b) =>
      a.factor.length - b.factor.length || constantSize(a) - constantSize(b) || Q.compare(a.factor[0], b.factor[0]),
  );
  return { content: P.content(p), factors };
}

// Equations as a student would type them.
import * as fc from 'fast-check';

const small = fc.integer({ min: 1, max: 9 });
const signed = fc.integer({ min: -9, max: 9 });
const joined = (build, ...parts) => fc.tuple(...parts).map((values) => build(...values));

const rationals = fc.oneof(
  { weight: 6, arbitrary: small.map(String) },
  { weight: 1, arbitrary: joined((p, q) => `(${p}/${q + 1})`, small, small) },
  { weight: 1, arbitrary: joined((whole, tenths) => `${whole - 1}.${tenths}`, small, small) },
);
const constants = fc.oneof(
  { weight: 12, arbitrary: rationals },
  { weight: 1, arbitrary: fc.constantFrom('sqrt(2)', '2sqrt(3)', '(1+sqrt(2))', '(pi)') },
);
const sign = fc.constantFrom('+', '-');
const linears = fc.oneof(
  joined((s, k) => `x${s}${k}`, sign, small),
  joined((a, s, k) => `${a}x${s}${k}`, constants, sign, constants),
  joined((k, a) => `${k}-${a}x`, small, small),
  joined((q, k) => `x/${q + 1}+${k}`, small, small),
);

const polynomialTerms = fc.oneof(
  constants,
  joined((k) => `${k}x`, constants),
  joined((k) => `${k}x^2`, constants),
  joined((k, u) => `${k}(${u})`, constants, linears),
  joined((u) => `(${u})`, linears),
  joined((u, k) => `(${u})/${k}`, linears, constants),
  joined((u, v) => `(${u})(${v})`, linears, linears),
  joined((k, u) => `${k}(${u})^2`, small, linears),
  joined((k, m, u) => `${k}[x-${m}(${u})]`, small, small, linears),
);

// Few denominators, so that they are often shared and roots often land on them.
const denominators = fc.constantFrom('x', '2x', 'x-1', '1-x', 'x+1', '2x+2', 'x^2-1', 'x^2-x', '(x-1)^2', 'x^2+1');
const rationalTerms = fc.oneof(
  small.map(String),
  joined((k, d) => `${k}/(${d})`, constants, denominators),
  joined((n, d) => `(${n})/(${d})`, denominators, denominators),
  joined((k, n) => `${k}x^-${n}`, small, fc.constantFrom(1, 2)),
  joined((k, d) => `${k}/(1+1/(${d}))`, small, denominators),
  joined((k, d) => `${k}(2-1/(${d}))`, small, denominators),
  joined((k) => `(${k}/x)^2`, small),
);

const sides = (terms) =>
  fc.oneof(
    terms,
    joined((a, s, b) => `${a}${s}${b}`, terms, sign, terms),
  );
const equations = (terms) =>
  joined((left, right) => `${left}=${right}`, sides(terms), sides(terms)).filter((text) => text.includes('x'));

export const polynomialEquations = equations(polynomialTerms);
export const rationalEquations = equations(rationalTerms);

const coefficients = fc.oneof(
  signed.map(String),
  joined((s, k) => s + k, sign, constants),
);
export const coefficientInputs = fc.oneof(
  fc.record({ a: coefficients, b: coefficients, c: coefficients }),
  // (px + q)(rx + s), so that factoring often applies.
  joined((p, q, r, s) => ({ a: `${p * r}`, b: `${p * s + q * r}`, c: `${q * s}` }), signed, signed, small, signed),
);

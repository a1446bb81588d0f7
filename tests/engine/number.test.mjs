import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { spend, withinBudget } from '../../src/utils/number/budget.js';
import { cancellingFactor, gcd } from '../../src/utils/number/integers.js';
import * as Q from '../../src/utils/number/rational.js';
import { toPlain } from '../../src/utils/notation/plain.js';
import * as W from '../../src/utils/expr/written.js';
import { seeded } from './support.mjs';

test('fractions stay exact across the edge of safe doubles', () => {
  const whole = fc.oneof(fc.bigInt(-99n, 99n), fc.bigInt(-(2n ** 54n), 2n ** 54n));
  const fraction = fc.tuple(whole, whole.filter(Boolean)).map(([n, d]) => Q.of(n, d));
  const undoes = (a, b) => Q.equals(Q.sub(Q.add(a, b), b), a) && (Q.isZero(b) || Q.equals(Q.div(Q.mul(a, b), b), a));
  fc.assert(fc.property(fraction, fraction, undoes), seeded(2000));
});

test('long decimals cancel as far as Euclid would take them', () => {
  const exponent = fc.oneof(fc.bigInt(0n, 9n), fc.bigInt(0n, 120n));
  const multiple = (others) => fc.tuple(exponent, exponent, others).map(([i, j, rest]) => 2n ** i * 5n ** j * rest);
  const agrees = (n, d) => cancellingFactor(n, d) === gcd(n, d);
  fc.assert(fc.property(multiple(fc.bigInt()), multiple(fc.constantFrom(1n, 1n, 3n, 77n)), agrees), seeded(2000));
});

test('a huge power is refused before it is computed', () => {
  assert.equal(
    withinBudget(1e6, () => Q.pow(Q.of(9), 387420489)),
    undefined,
  );
});

test('an inner budget runs out alone, and is charged to the outer one', () => {
  const exhaust = () => withinBudget(60, () => spend(100));
  assert.equal(
    withinBudget(100, () => exhaust() ?? 'went on'),
    'went on',
  );
  assert.equal(
    withinBudget(100, () => exhaust() ?? exhaust() ?? 'went on'),
    undefined,
  );
});

test('rounding for display', () => {
  const shown = (value, decimals, locale) => toPlain(W.eq(W.sym('x'), W.rounded(value)), { decimals, locale });
  assert.equal(shown(Q.of(1005, 1000), 2), 'x ≈ 1.01');
  assert.equal(shown(1.005, 2), 'x ≈ 1.01');
  assert.equal(shown(Q.of(1, 4), 4), 'x = 0.25');
  assert.equal(shown(Q.of(100), 4), 'x = 100');
  assert.equal(shown(9.99996, 4), 'x ≈ 10.0000');
  assert.equal(shown(0.00797864613938, 4), 'x ≈ 0.0079786');
  assert.equal(shown(Q.of(-1, 1e9), 4), 'x = -1 × 10^(-9)');
  assert.equal(shown(-0, 4), 'x ≈ 0');
  assert.equal(shown(Math.PI, 3, 'de-DE'), 'x ≈ 3,142');
});

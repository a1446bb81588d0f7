import assert from 'node:assert/strict';
import test from 'node:test';
import * as fc from 'fast-check';
import * as Q from '../../src/utils/number/rational.js';
import { assertClose, assertSound, english, refusal, seeded, solved } from './support.mjs';

const binomial = (n, k, p) => solved('statistics/binomial', { n: `${n}`, k: `${k}`, p: `${p}` });
const normal = (x, mean = 0, sd = 1) => solved('statistics/normal', { x: `${x}`, mean: `${mean}`, sd: `${sd}` });
const shown = ({ results }) => results.map(({ math }) => english.text(math));

/** P(X = k) and P(X ≤ k) for p = percent/100, in whole numbers throughout. */
function exactBinomial(n, k, percent) {
  const [p, q] = [BigInt(percent), BigInt(100 - percent)];
  let term = q ** BigInt(n);
  let sum = term;
  for (let j = 1; j <= k; j++) sum += term = (term * BigInt(n - j + 1) * p) / (BigInt(j) * q);
  return [term, sum].map((top) => Q.toNumber({ n: top, d: 100n ** BigInt(n) }));
}

test('binomial probabilities are within 1e-12 of the exact ones, and every step is sound', () => {
  const problems = (max) =>
    fc.tuple(fc.integer({ min: 1, max }), fc.integer({ min: 1, max: 99 }), fc.integer({ min: -38, max: 38 }));
  for (const [max, runs] of [
    [12, 150],
    [300, 150],
    [10000, 25],
  ]) {
    fc.assert(
      fc.property(problems(max), ([n, percent, z]) => {
        const p = percent / 100;
        const spread = (max > 12 ? z : z / 10) * Math.sqrt(n * p * (1 - p));
        const k = Math.min(n, Math.max(0, Math.round(n * p + spread)));
        const solution = binomial(n, k, p);
        const [equal, atMost] = exactBinomial(n, k, percent);
        assertSound(solution);
        assert.ok(solution.values.atMost <= 1);
        if (equal > 1e-300) assertClose(solution.values.equal, equal);
        if (atMost > 1e-300) assertClose(solution.values.atMost, atMost);
      }),
      seeded(runs),
    );
  }
});

test('a probability is exact where that is short, and never rounds to 0', () => {
  assert.deepEqual(shown(binomial(5, 2, '1/2')), ['P(X = 2) = 5/16 = 0.3125', 'P(X ≤ 2) = 1/2 = 0.5']);
  assert.equal(shown(binomial(10000, 5000, 0.5))[0], 'P(X = 5000) ≈ 0.0079786');
  assert.equal(shown(binomial(10000, 0, 0.5))[0], 'P(X = 0) ≈ 5.0124 × 10^(-3011)');
});

test('certain outcomes and unusual values of p', () => {
  for (const [n, k, p, equal, atMost] of [
    [0, 0, 0.3, 1, 1],
    [4, 0, 0, 1, 1],
    [4, 2, 0, 0, 1],
    [4, 3, 1, 0, 0],
    [4, 4, '100%', 1, 1],
    [2, 1, '1/√2', Math.SQRT2 - 1, 0.5],
    [3, 1, '1e-100', 3e-100, 1],
    [3, 2, '0.99999999999999999999', 3e-20, 3e-20],
  ]) {
    const solution = binomial(n, k, p);
    assertSound(solution);
    assertClose(solution.values.equal, equal);
    assertClose(solution.values.atMost, atMost);
  }
});

test('inputs out of range are refused on their own field', () => {
  const fieldOf = (n, k, p) => refusal('statistics/binomial', { n, k, p }).field;
  assert.deepEqual(
    [fieldOf('10001', '1', '0.5'), fieldOf('2.5', '1', '0.5'), fieldOf('4', '5', '0.5'), fieldOf('4', '2', '101%')],
    ['n', 'n', 'k', 'p'],
  );
});

test('the normal cdf is accurate from the middle to the far tail', () => {
  for (const [z, cdf] of [
    [0, 0.5],
    [1.96, 0.9750021048517795],
    [-2.49, 0.006387154764943],
    [-2.5, 0.006209665325776],
    [-6, 9.865876450376946e-10],
    [-37, 5.725571222524e-300],
  ]) {
    assertClose(normal(z).values.cdf, cdf);
    assertSound(normal(z));
  }
  assert.equal(shown(normal(-10))[0], 'P(X ≤ -10) ≈ 7.6199 × 10^(-24)');
  assert.equal(shown(normal(-50))[0], 'P(X ≤ -50) ≈ 1.0806 × 10^(-545)');
  assert.equal(shown(normal(-1000))[0], 'P(X ≤ -1000) < 10^(-2000)');
});

test('the z-score is exact, and its steps are sound', () => {
  assert.equal(shown(normal('1000000000000000000.1', '1e18', '0.3'))[1], 'z = 1/3 ≈ 0.3333');
  for (const inputs of [
    [-3, -5, 0.5],
    [1, 2, '√2'],
    ['1/3', 0, 1],
    [7, 7, 2],
    [1, 0, 3],
    ['pi', 4, 7],
  ])
    assertSound(normal(...inputs));
});

import assert from 'node:assert/strict';
import test from 'node:test';
import * as fc from 'fast-check';
import { solutionText } from '../../src/utils/notation/solutionText.js';
import { assertClose, assertSound, english, seeded, solved } from './support.mjs';

const describe = (data) => solved('statistics/descriptive', { data });
const regress = (data) => solved('statistics/regression', { data });
const shown = ({ results }) => results.map(({ math, text }) => english.text(math ?? text));

const whole = fc.integer({ min: -20, max: 60 });
const styles = fc.constantFrom(
  (a) => [`${a}`, a],
  (a) => [`${a / 100}`, a / 100],
  (a) => [`${a}/7`, a / 7],
  (a) => [`${a}√2`, a * Math.SQRT2],
);
const meanOf = (values) => values.reduce((a, b) => a + b) / values.length;
const medianOf = (values) => (values[(values.length - 1) >> 1] + values[values.length >> 1]) / 2;
const assertNear = (got, wanted) => assert.ok(Math.abs(got - wanted) < 1e-9, `${got} is not ${wanted}`);

test('a short list gets exact results, with their decimals', () => {
  assert.deepEqual(shown(describe('7, 1, 2, 10, 2, -4')), [
    'x̄ = 3',
    'Q_2 = 2',
    '2',
    '14',
    'Q_1 = 1, Q_3 = 7',
    's = 2√(6) ≈ 4.8990',
    's^2 = 24',
    'σ = 2√(5) ≈ 4.4721',
    'σ^2 = 20',
    'n = 6',
  ]);
});

test('one value has no sample variance and no quartiles', () => {
  const solution = describe('5');
  assertSound(solution);
  const { sampleVariance, sampleSd, q1, populationSd, modes } = solution.values;
  assert.deepEqual([sampleVariance, sampleSd, q1, populationSd, modes], [null, null, null, 0, []]);
  assert.equal(shown(solution).filter((text) => text === 'n/a').length, 3);
});

test('every mode is given, however its values were typed', () => {
  assert.deepEqual(describe('3 0.5 1/2 3.0 7').values.modes, [0.5, 3]);
});

test('digits past a double’s are kept', () => {
  const { values } = describe('100000000000000000001 100000000000000000002 100000000000000000003');
  assert.deepEqual([values.sampleVariance, values.range, values.modes], [1, 2, []]);
  assertClose(describe('1e-100 1e100').values.populationSd, 5e99);
});

test('fractions with no workable common denominator give approximate results, and say so', () => {
  const { values, warnings } = describe(Array.from({ length: 2000 }, (_, i) => `1/${i + 1}`).join(' '));
  assertClose(values.mean, 8.178368103610282 / 2000);
  assert.equal(warnings.length, 1);
});

test('10,000 values are solved, with the working abridged', () => {
  const solution = describe(Array.from({ length: 10000 }, (_, i) => 10000 - i).join('\n'));
  assertSound(solution);
  assert.deepEqual([solution.values.q1, solution.values.populationVariance], [2500.5, (1e8 - 1) / 12]);
  assert.ok(solutionText(solution, english).length < 4000);
});

test('descriptive statistics agree with their definitions, and every step is sound', () => {
  fc.assert(
    fc.property(fc.array(whole, { minLength: 2, maxLength: 30, size: 'max' }), styles, (wholes, style) => {
      const solution = describe(wholes.map((a) => style(a)[0]).join(', '));
      const data = wholes.map((a) => style(a)[1]).sort((a, b) => a - b);
      const { mean, median, q1, q3, populationVariance } = solution.values;
      assertSound(solution);
      assertNear(mean, meanOf(data));
      assertNear(median, medianOf(data));
      assertNear(q1, medianOf(data.slice(0, data.length >> 1)));
      assertNear(q3, medianOf(data.slice(-(data.length >> 1))));
      assertNear(populationVariance, meanOf(data.map((x) => (x - mean) ** 2)));
    }),
    seeded(150),
  );
});

test('the line is written as a textbook would', () => {
  assert.deepEqual(shown(regress('(1,2), (2,4), (3,6)')), ['y = 2x + 0', 'm = 2', 'b = 0', 'r^2 = 1']);
  assert.equal(shown(regress('0 -3\n1 -4'))[0], 'y = -x - 3');
  assert.equal(shown(regress('1 2\n2 3\n4 4'))[0], 'y = (9/14) x + 3/2 ≈ 0.6429x + 1.5');
  assert.deepEqual(shown(regress('1 5\n2 5')), ['y = 5', 'm = 0', 'b = 5', 'n/a']);
  assert.equal(regress('1 √2\n2 2√2\n3 3√2').values.intercept, 0);
});

test('the residuals satisfy the normal equations, and every step is sound', () => {
  const points = fc
    .array(fc.tuple(whole, whole), { minLength: 2, maxLength: 20, size: 'max' })
    .filter((list) => list.some(([x]) => x !== list[0][0]));
  fc.assert(
    fc.property(points, styles, (list, style) => {
      const solution = regress(list.map((point) => point.map((a) => style(a)[0]).join('\t')).join('\n'));
      const [xs, ys] = [0, 1].map((axis) => list.map((point) => style(point[axis])[1]));
      const { slope, intercept, r2 } = solution.values;
      const residuals = ys.map((y, i) => y - slope * xs[i] - intercept);
      assertSound(solution);
      assertNear(meanOf(residuals), 0);
      assertNear(meanOf(residuals.map((e, i) => e * xs[i])), 0);
      if (r2 !== null)
        assertNear(r2, 1 - meanOf(residuals.map((e) => e * e)) / meanOf(ys.map((y) => (y - meanOf(ys)) ** 2)));
    }),
    seeded(150),
  );
});

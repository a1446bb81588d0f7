import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { qrEigenvalues } from '../../src/utils/numeric/qr.js';
import { assertNear, squares, textOf } from './matrixSupport.mjs';
import { assertClose, assertSound, english, seeded, solved } from './support.mjs';

const solve = (a) => solved('matrix/eigenvalues', { a });
const square = (size, entryAt) =>
  Array.from({ length: size }, (_, i) => Array.from({ length: size }, (_, j) => entryAt(i, j)));

function answers(a) {
  const solution = solve(a);
  assertSound(solution);
  return solution.results.map(({ math }) => english.text(math));
}

test('eigenvalues add up to the trace and multiply to the determinant', () => {
  fc.assert(
    fc.property(squares(6), (a) => {
      const { values, warnings } = solve(a);
      const { eigenvalues } = values;
      const trace = solved('matrix/transpose', { a }).values.matrix.reduce((total, row, i) => total + row[i], 0);
      const [re, im] = eigenvalues.reduce(([x, y], [u, v]) => [x * u - y * v, x * v + y * u]);
      assert.equal(eigenvalues.length, a.split('\n').length);
      assertNear(
        eigenvalues.map(([real]) => real),
        trace,
      );
      assertClose(re, solved('matrix/determinant', { a, method: 'rows' }).values.determinant, 1e-9);
      assertNear([re, im], re);
      assert.ok(warnings.every(({ key }) => key !== 'matrix.eigenvalues.unsettled'));
    }),
    seeded(120),
  );
});

test('every step passes the checker', () => {
  fc.assert(
    fc.property(squares(4), (a) => assertSound(solve(a))),
    seeded(80),
  );
});

test('rational and quadratic roots are exact', () => {
  assert.deepEqual(answers('1 -3 3\n3 -5 3\n6 -6 4'), ['λ_1 = λ_2 = -2', 'λ_3 = 4']);
  assert.deepEqual(answers('1 1\n1 0'), ['λ_1 = (1 - √(5))/2 ≈ -0.6180', 'λ_2 = (1 + √(5))/2 ≈ 1.6180']);
  assert.deepEqual(answers('1 -2\n2 1'), ['λ_1 = 1 - 2i', 'λ_2 = 1 + 2i']);
  assert.deepEqual(answers('0.7 0.2\n0.3 0.8'), ['λ_1 = 0.5', 'λ_2 = 1']);
  assert.deepEqual(answers('pi 5\n0 √2'), ['λ_1 = √(2) ≈ 1.4142', 'λ_2 = π ≈ 3.1416']);
  assert.match(answers('cos(1) -sin(1)\nsin(1) cos(1)')[1], /^λ_2 = cos\(1\) \+ sin\(1\) i/);
});

test('values that differ past what a double holds are not called equal', () => {
  assert.equal(solve('1 0\n0 1.000000000000000000001').results.length, 2);
});

test('a small root is not lost beside a large one', () => {
  assertClose(solve('1000000000 1\n1 0').values.eigenvalues[0][0], -1e-9);
});

test('a defective matrix gives one repeated value, with irrational entries too', () => {
  const jordan = (shift) =>
    textOf(
      square(6, (i, j) => `${i === j ? shift : 0}+${Number(j === i + 1) - Number(j === 0) + Number(i + j === 10)}`),
    );
  for (const [shift, wanted] of [
    [7, 7],
    ['√2', Math.SQRT2],
    ['pi', Math.PI],
  ]) {
    const { values, results } = solve(jordan(shift));
    assert.equal(results.length, 1);
    for (const [re, im] of values.eigenvalues) assertClose(Math.hypot(re - wanted, im), 0, 1e-10);
  }
});

test('irrational roots that crowd together are still told apart', () => {
  const base = square(5, (i, j) => ((i + 2) * (j + 3) * (i + j + 1)) % 7);
  const crowded = square(5, (i, j) => `${Number(i === j)}+${base[i][j]}/10^7`);
  const { values, estimate } = solve(textOf(crowded));
  assert.equal(estimate, true);
  solve(textOf(base)).values.eigenvalues.forEach(([re, im], i) => {
    assertClose(values.eigenvalues[i][0], 1 + re / 1e7, 1e-13);
    assertClose(values.eigenvalues[i][1], im / 1e7, 1e-6);
  });
});

test('QR converges on every cycle', () => {
  for (let size = 3; size <= 6; size++) {
    const { values, converged } = qrEigenvalues(square(size, (i, j) => Number(i === (j + 1) % size)));
    assert.ok(converged);
    for (const [re, im] of values) assertClose(Math.hypot(re, im) * Math.cos(size * Math.atan2(im, re)), 1);
  }
});

test('QR stops and says so where it cannot converge', () => {
  assert.equal(qrEigenvalues(square(3, () => NaN)).converged, false);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { msg } from '../../src/utils/expr/message.js';
import { replace } from '../../src/utils/expr/traverse.js';
import * as W from '../../src/utils/expr/written.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { assertNear, cells, matrices, squares, textOf } from './matrixSupport.mjs';
import { assertClose, assertSound, english, seeded, solved } from './support.mjs';

const solve = (name, a, rest) => solved(`matrix/${name}`, { a, ...rest });
const sentences = ({ steps }) => steps.map(({ rule, params }) => english.text(msg(rule, params)));
const answer = ({ results }) => english.text(results[0].math);

function sound(name, a, rest) {
  const solution = solve(name, a, rest);
  assertSound(solution);
  return solution;
}

const numbers = (a) => solve('transpose', a).values.matrix;

test('A times its inverse is I, and a matrix is singular exactly when its determinant is 0', () => {
  fc.assert(
    fc.property(squares(5), (a) => {
      const { inverse, singular = false } = sound('inverse', a).values;
      assert.equal(singular, solve('determinant', a, { method: 'rows' }).values.determinant === 0);
      assert.equal(singular, solve('rank', a).values.rank < a.split('\n').length);
      numbers(a).forEach((column, j) =>
        inverse?.forEach((row, i) => {
          const products = row.map((entry, k) => entry * column[k]);
          assertNear(products, Number(i === j));
        }),
      );
    }),
    seeded(60),
  );
});

test('cofactors and row reduction agree', () => {
  fc.assert(
    fc.property(squares(5), (a) => {
      const [first, second] = ['cofactors', 'rows'].map((method) => sound('determinant', a, { method }));
      assertClose(first.values.determinant, second.values.determinant, 1e-9);
    }),
    seeded(50),
  );
});

test('a matrix and its transpose have the same rank', () => {
  const size = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(
      fc.tuple(size, size).chain(([height, width]) => matrices(height, width, cells.small)),
      (a) => {
        const transposed = textOf(sound('transpose', a).values.matrix);
        assert.equal(sound('rank', a).values.rank, solve('rank', transposed).values.rank);
      },
    ),
    seeded(60),
  );
});

test('sums, differences and products match their definitions', () => {
  const size = fc.integer({ min: 1, max: 4 });
  const triples = fc
    .tuple(size, size, size, fc.constantFrom(...Object.values(cells)))
    .chain(([m, n, p, cell]) => fc.tuple(matrices(m, n, cell), matrices(m, n, cell), matrices(n, p, cell)));
  fc.assert(
    fc.property(triples, ([a, b, c]) => {
      const [columnsA, columnsB, columnsC] = [a, b, c].map(numbers);
      const each = (name, other, termsAt) =>
        sound(name, a, { b: other }).values.matrix.forEach((row, i) =>
          row.forEach((entry, j) => assertNear(termsAt(i, j), entry)),
        );
      each('add', b, (i, j) => [columnsA[j][i], columnsB[j][i]]);
      each('subtract', b, (i, j) => [columnsA[j][i], -columnsB[j][i]]);
      each('multiply', c, (i, j) => columnsC[j].map((entry, k) => columnsA[k][i] * entry));
    }),
    seeded(40),
  );
});

test('a singular matrix says so and shows det = 0', () => {
  const [{ math, text }] = sound('inverse', '10 20 30\n40 50 60\n70 80 90').results;
  assert.equal(english.text(math), 'det(A) = 0');
  assert.match(english.text(text), /singular/);
});

test('singular does not depend on scale', () => {
  assert.deepEqual(sound('inverse', '1e-20 0\n0 1e-20').values.inverse[0], [1e20, 0]);
  assert.equal(sound('inverse', '1e-20*pi 1e-20\n1e-20 2e-20').values.singular, undefined);
  assert.equal(sound('inverse', '1e20*ln(4) 1e20*ln(2)\n2e20 1e20').values.singular, true);
});

test('pivots are chosen as by hand, and each operation is named', () => {
  assert.match(sentences(sound('inverse', '3 4\n1 2'))[1], /The 1 in row 2 .* R_1 ↔ R_2/);
  assert.match(sentences(sound('inverse', '3 5\n2 4'))[1], /into 1 .* R_1 ← R_1 - R_2/);
  assert.match(sentences(sound('rank', '2 3\n-6 1'))[0], /R_2 ← R_2 \+ 3R_1/);
  assert.match(sentences(sound('determinant', '0 1\n2 3', { method: 'rows' }))[0], /cannot be 0.*changes the sign/);
});

test('cofactors expand along the line with most zeros', () => {
  assert.match(sentences(sound('determinant', '1 0 3\n4 5 6\n7 0 9'))[0], /down column 2.*− \+ −/);
});

test('irrational entries stay exact where they can, and are an estimate where not', () => {
  assert.equal(answer(sound('inverse', '√2 1\n1 √2')), 'A^(-1) = [[√(2), -1], [-1, √(2)]]');
  assert.equal(answer(sound('determinant', 'cos(20°) -sin(20°)\nsin(20°) cos(20°)')), 'det(A) = 1');
  assert.equal(answer(sound('determinant', 'pi 1\n1 2')), 'det(A) = 2π - 1 ≈ 5.2832');
  const hiddenZero = sound('rank', '1/(1+√2) 1\n√2-1 1');
  assert.deepEqual([hiddenZero.values.rank, hiddenZero.estimate], [1, false]);
  const logs = sound('rank', 'ln(6) 1\nln(2)+ln(3) 1');
  assert.deepEqual([logs.values.rank, logs.estimate], [1, true]);
});

test('long fractions are shown rounded, with a remark, while the answer stays exact', () => {
  const a = '1.234 5.678 9.123\n4.567 8.912 3.456\n7.891 2.345 6.789';
  const inverse = sound('inverse', a);
  assert.deepEqual([inverse.estimate, inverse.warnings[0].key], [false, 'matrix.shownRounded']);
  assert.equal(answer(sound('determinant', a, { method: 'rows' })), answer(solve('determinant', a)));
});

test('a corrupted step fails its check', () => {
  const solutions = [
    solve('inverse', '2 1 0\n1 -1 3\n0 2 -5'),
    solve('determinant', '0 2 1\n3 1 3\n4 -3 8', { method: 'rows' }),
    solve('determinant', '2 -3 1\n2 7 -1\n1 4 5'),
    solve('multiply', '1 2\n3 4', { b: '5 6\n7 8' }),
    solve('eigenvalues', '1 2\n-3 4'),
  ];
  const lastLeaf = (tree) => (tree.args.length ? lastLeaf(tree.args[tree.args.length - 1]) : tree);
  for (const step of allSteps(solutions.flatMap(({ steps }) => steps)).filter(({ claim }) => claim !== 'definition')) {
    const leaf = lastLeaf(step.after);
    const after = replace(step.after, leaf, W.add(leaf, W.num(1)));
    assert.equal(checkStep({ ...step, after }), false, english.text(after));
  }
});

test('a row operation must be the one named, and must be reversible', () => {
  const [step] = solve('rank', '1 2\n3 4').steps;
  const [first, second] = [1, 2].map((row) => W.subscript(W.sym('R'), W.num(row)));
  assert.equal(checkStep({ ...step, params: { operation: W.relation(second, '←', W.sub(second, first)) } }), false);
  const copied = W.matrix([1, 2].map(() => [W.num(1), W.num(2)]));
  assert.equal(checkStep({ ...step, after: copied, params: { operation: W.relation(second, '←', first) } }), false);
});

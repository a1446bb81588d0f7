import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { framesOf, heatmapModel } from '../../src/utils/plot/heatmap.js';
import { squares } from './matrixSupport.mjs';
import { english, seeded, solved } from './support.mjs';

function modelAt(name, inputs, revealed, picked) {
  const { viz, steps } = solved(`matrix/${name}`, inputs);
  return heatmapModel(viz, framesOf(viz, steps, revealed).pop(), picked);
}
const having = (panel, mark) => panel.rows.flat().flatMap((cell) => (cell[mark] ? [cell.place.join('')] : []));

test('the scale is centred on zero', () => {
  assert.deepEqual(
    modelAt('rank', { a: '-8 0 2' }, 0).main.rows[0].map(({ level }) => level),
    [-1, 0, 0.25],
  );
});

test('a row operation marks its pivot, its row, and the entry that a chosen one used', () => {
  const { main } = modelAt('rank', { a: '1 2\n3 4' }, 1, [1, 1]);
  assert.deepEqual(
    ['pivot', 'marked', 'source'].map((mark) => having(main, mark)),
    [['00'], ['10', '11'], ['01']],
  );
});

test('a minor fades the row and column that it covers', () => {
  assert.deepEqual(having(modelAt('determinant', { a: '1 2 3\n4 5 6\n7 8 8' }, 2).main, 'faded'), [
    '01',
    '02',
    '10',
    '20',
  ]);
});

test('a product shows no entry before its step', () => {
  const filled = (revealed) => having(modelAt('multiply', { a: '1 2\n3 4', b: '5 6\n7 8' }, revealed).main, 'tree');
  assert.deepEqual([0, 1, 3].map(filled), [[], [], ['00', '01']]);
});

test('an entry of a transpose points at its mirror image', () => {
  assert.deepEqual(having(modelAt('transpose', { a: '1 2 3\n4 5 6' }, 3, [2, 0]).operands[0], 'source'), ['02']);
});

test('every frame of every calculator has finite colours and a summary', () => {
  const names = ['add', 'subtract', 'multiply', 'transpose', 'determinant', 'inverse', 'rank', 'eigenvalues'];
  fc.assert(
    fc.property(squares(4), fc.constantFrom(...names), fc.constantFrom('cofactors', 'rows'), (a, name, method) => {
      const { viz, steps } = solved(`matrix/${name}`, { a, b: a, method });
      for (const frame of framesOf(viz, steps, steps.length)) {
        const { main, summary } = heatmapModel(viz, frame, [0, 0]);
        assert.ok(main.rows.flat().every(({ level }) => Math.abs(level) <= 1));
        assert.ok(summary.length > 0 && [main.title, ...summary].every(english.spoken));
      }
    }),
    seeded(120),
  );
});

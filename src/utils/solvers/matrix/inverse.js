// Gauss-Jordan elimination on [A | I].
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, heatmapOf } from './frames.js';
import { clearBelow, preparePivot } from './pivots.js';
import { rowWork } from './rowOperations.js';
import { begin, matrixResults, numbersOf } from './working.js';
import { A, IDENTITY, det, matrixOf } from './writing.js';

const INVERSE = W.pow(A, W.num(-1));
const beside = (left, right) => W.matrix([[left, right]], { split: 1 });

/** Reduces column by column, and returns the first column that has no pivot, if any. */
function reduce(arithmetic, work) {
  for (let k = 0; k < work.rows.length; k++) {
    const place = [k, k];
    if (!preparePivot(arithmetic, work, place, { scales: true })) return k;
    work.normalize(place);
    clearBelow(work, place);
    for (let target = 0; target < k; target++) work.clear(place, target);
  }
  return undefined;
}

function singular(derivation, rows, column) {
  const left = matrixOf(
    rows.map((row) => row.slice(0, rows.length)),
    { bars: true },
  );
  const stuck = rows.slice(column).map((_, i) => [column + i, column]);
  const verdict = W.eq(det(A), W.num(0));
  derivation
    .note('matrix.inverse.stuck', { column: column + 1 }, W.eq(left, W.num(0)), {
      claim: 'sameMatrix',
      frame: frameOf(verdict, rows, { split: rows.length, changed: stuck }),
    })
    .note('matrix.inverse.none', {}, verdict, { claim: 'definition' });
  return { results: [{ math: verdict, text: msg('matrix.inverse.singular') }], values: { singular: true } };
}

function inverted(arithmetic, derivation, rows, a, identity) {
  const inverse = rows.map((row) => row.slice(a.length));
  const check = derivation.aside();
  check.note('matrix.inverse.check', {}, W.eq(W.mul(matrixOf(a), matrixOf(inverse)), matrixOf(identity)), {
    claim: 'sameMatrix',
  });
  derivation.note('matrix.inverse.read', {}, W.eq(INVERSE, matrixOf(inverse)), {
    claim: 'definition',
    substeps: check.steps,
    frame: frameOf(INVERSE, inverse),
  });
  return { results: matrixResults(arithmetic, INVERSE, inverse), values: { inverse: numbersOf(arithmetic, inverse) } };
}

export function solveInverse(arithmetic, a) {
  const shape = { split: a.length };
  const identity = a.map((row, i) =>
    row.map((_, j) => ({ ...arithmetic[i === j ? 'one' : 'zero'], tree: W.num(Number(i === j)) })),
  );
  const augmented = a.map((row, i) => [...row, ...identity[i]]);
  const derivation = begin(arithmetic, [a], (matrix) => W.eq(A, matrix));
  derivation.step('matrix.inverse.augment', { size: a.length }, matrixOf(augmented, shape), {
    claim: 'definition',
    changed: identity.flat().map(({ tree }) => tree),
    frame: frameOf(beside(A, IDENTITY), augmented, shape),
  });
  const work = rowWork(arithmetic, derivation, augmented, shape);
  const stuckAt = reduce(arithmetic, work);
  return {
    ...(stuckAt === undefined
      ? inverted(arithmetic, derivation, work.rows, a, identity)
      : singular(derivation, work.rows, stuckAt)),
    method: {
      text: msg('matrix.inverse.method'),
      formula: W.relation(beside(A, IDENTITY), '→', beside(IDENTITY, INVERSE)),
    },
    steps: derivation.steps,
    viz: heatmapOf(frameOf(A, a)),
  };
}

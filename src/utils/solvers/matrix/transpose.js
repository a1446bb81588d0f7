import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, linkedHeatmapOf } from './frames.js';
import { begin, matrixResults, numbersOf } from './working.js';
import { A, columnOf, entryName, indexed, indices, matrixOf, sizeOf } from './writing.js';

const transposed = (tree) => W.pow(tree, W.sym('T'));
const TRANSPOSE = transposed(A);

export function solveTranspose(arithmetic, a) {
  const derivation = begin(arithmetic, [a], (matrix) => W.eq(TRANSPOSE, transposed(matrix)));
  const result = a[0].map((_, i) =>
    columnOf(a, i).map((cell, j) => ({ ...cell, origin: W.eq(entryName('a', j, i), cell.tree) })),
  );
  a.forEach((row, j) =>
    derivation.note(
      'matrix.transpose.row',
      { row: j + 1 },
      W.eq(transposed(matrixOf([row])), matrixOf(row.map((cell) => [cell]))),
      {
        claim: 'sameMatrix',
        frame: frameOf(
          TRANSPOSE,
          result.map((cells) => cells.map((cell, column) => (column <= j ? cell : undefined))),
          { changed: row.map((_, i) => [i, j]), focus: [0, j] },
        ),
      },
    ),
  );
  derivation.step(
    'matrix.transpose.assemble',
    { from: sizeOf(a), to: sizeOf(result) },
    W.eq(TRANSPOSE, matrixOf(result)),
    {
      changed: [],
      frame: frameOf(TRANSPOSE, result),
    },
  );
  return {
    method: {
      text: msg('matrix.transpose.method'),
      formula: W.eq(W.subscript(W.group(TRANSPOSE), indices('ij')), indexed('a', 'ji')),
    },
    steps: derivation.steps,
    results: matrixResults(arithmetic, TRANSPOSE, result),
    values: { matrix: numbersOf(arithmetic, result) },
    viz: linkedHeatmapOf(TRANSPOSE, result, 'transposed', [a]),
  };
}

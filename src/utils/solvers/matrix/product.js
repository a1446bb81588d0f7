import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, linkedHeatmapOf, placesInRow } from './frames.js';
import { begin, matrixResults, numbersOf } from './working.js';
import { A, B, columnOf, entryName, indexed, matrixOf, productOf, sizeOf, sumOf } from './writing.js';

const PRODUCT = W.mul(A, B);
// Past this the pattern is plain, so later rows fold their entries away.
const MOST_ENTRY_STEPS = 9;

function rowTimesColumn(arithmetic, row, column, name) {
  const products = row.map((cell, k) => arithmetic.mul(cell, column[k]));
  const total = products.reduce(arithmetic.add);
  const pairs = W.add(...row.map((cell, k) => productOf([cell.tree, column[k].tree])));
  const terms = products.length > 1 ? [sumOf(products.map(({ tree }) => tree))] : [];
  return { ...total, origin: W.eq(name, pairs, ...terms, total.tree) };
}

export function solveProduct(arithmetic, a, b) {
  const derivation = begin(arithmetic, [a, b], (left, right) => W.eq(PRODUCT, W.mul(left, right)));
  const result = a.map((row, i) =>
    b[0].map((_, j) => rowTimesColumn(arithmetic, row, columnOf(b, j), entryName('c', i, j))),
  );
  const width = result[0].length;
  const filledTo = (row, column, changed) =>
    frameOf(
      PRODUCT,
      result.map((cells, i) => cells.map((cell, j) => (i * width + j <= row * width + column ? cell : undefined))),
      { changed, focus: [row, column] },
    );

  derivation.note('matrix.multiply.size', { a: sizeOf(a), b: sizeOf(b), inner: b.length, size: sizeOf(result) });
  result.forEach((row, i) => {
    const folds = i > 0 && width > 1 && result.length * width > MOST_ENTRY_STEPS;
    const work = folds ? derivation.aside() : derivation;
    row.forEach(({ origin }, j) =>
      work.note('matrix.multiply.entry', { row: i + 1, column: j + 1 }, origin, {
        claim: 'sameMatrix',
        frame: filledTo(i, j, [[i, j]]),
      }),
    );
    if (!folds) return;
    derivation.note(
      'matrix.multiply.row',
      { row: i + 1 },
      W.eq(W.mul(matrixOf([a[i]]), matrixOf(b)), matrixOf([row])),
      {
        claim: 'sameMatrix',
        substeps: work.steps,
        frame: filledTo(i, width - 1, placesInRow(result, i)),
      },
    );
  });
  derivation.step('matrix.assemble', {}, W.eq(PRODUCT, matrixOf(result)), {
    changed: [],
    frame: frameOf(PRODUCT, result),
  });

  const general = W.sum(W.mul(indexed('a', 'ik'), indexed('b', 'kj')), W.eq(W.sym('k'), W.num(1)), W.num(b.length));
  return {
    method: { text: msg('matrix.multiply.method'), formula: W.eq(indexed('c', 'ij'), general) },
    steps: derivation.steps,
    results: matrixResults(arithmetic, PRODUCT, result),
    values: { matrix: numbersOf(arithmetic, result) },
    viz: linkedHeatmapOf(PRODUCT, result, 'product', [a, b]),
  };
}

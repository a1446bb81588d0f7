import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { expandByCofactors } from './cofactors.js';
import { frameOf, heatmapOf } from './frames.js';
import { clearBelow, preparePivot } from './pivots.js';
import { rowWork } from './rowOperations.js';
import { begin, numberResult } from './working.js';
import { A, det, indexed, productOf } from './writing.js';

const [a, b, c, d, i, j] = [...'abcdij'].map(W.sym);
const pivot = (index) => W.subscript(W.sym('p'), index);
const TWO_BY_TWO = {
  text: msg('matrix.determinant.methodTwoByTwo'),
  formula: W.eq(
    W.matrix(
      [
        [a, b],
        [c, d],
      ],
      { bars: true },
    ),
    W.sub(W.mul(a, d), W.mul(b, c)),
  ),
};
const COFACTORS = {
  text: msg('matrix.determinant.methodCofactors'),
  formula: W.eq(det(A), W.sum(W.mul(W.pow(W.num(-1), W.add(i, j)), indexed('a', 'ij'), indexed('M', 'ij')))),
};
const ROW_REDUCTION = {
  text: msg('matrix.determinant.methodRows'),
  formula: W.eq(det(A), W.plusMinus(W.times(pivot(W.num(1)), pivot(W.num(2)), W.ELLIPSIS, pivot(W.sym('n'))))),
};

function byCofactors(arithmetic, derivation, rows) {
  const [value] = expandByCofactors(arithmetic, derivation, rows, { framed: true });
  return { value, method: rows.length === 2 ? TWO_BY_TWO : COFACTORS };
}

function byRowReduction(arithmetic, derivation, rows) {
  const work = rowWork(arithmetic, derivation, rows, { bars: true });
  for (let k = 0; k < rows.length - 1; k++) if (preparePivot(arithmetic, work, [k, k])) clearBelow(work, [k, k]);

  const diagonal = work.rows.map((row, k) => row[k]);
  const product = productOf(diagonal.map(({ tree }) => tree));
  const size = diagonal.reduce(arithmetic.mul);
  const value = work.negated ? arithmetic.neg(size) : size;
  derivation
    .step('matrix.determinant.triangular', {}, work.negated ? W.neg(product) : product, {
      frame: frameOf(det(A), work.rows, { changed: diagonal.map((_, k) => [k, k]) }),
    })
    .step('matrix.determinant.multiply', {}, value.tree, { frame: frameOf(W.eq(det(A), value.tree), work.rows) });
  return { value, method: ROW_REDUCTION };
}

/** `technique` is 'cofactors' or 'rows'. */
export function solveDeterminant(arithmetic, rows, technique) {
  const derivation = begin(arithmetic, [rows], (matrix) => matrix, { bars: true });
  const reduces = technique === 'rows' && rows.length > 1;
  const { value, method } = (reduces ? byRowReduction : byCofactors)(arithmetic, derivation, rows);
  const result = numberResult(arithmetic, det(A), value);
  return {
    method,
    steps: derivation.steps,
    results: [arithmetic.isZero(value) ? { ...result, text: msg('matrix.inverse.singular') } : result],
    values: { determinant: arithmetic.toNumber(value) },
    viz: heatmapOf(frameOf(A, rows)),
  };
}

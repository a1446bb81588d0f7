// The three row operations, each written as one step with its arithmetic folded under it.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, placesInRow } from './frames.js';
import { matrixOf, multipleOf, operand, productOf, rowName, isUnit } from './writing.js';

/**
 * Works on `start` as the line of `derivation`. `shape` is W.matrix's options; with `bars` the line is a
 * determinant, so it takes a minus sign at each swap.
 */
export function rowWork(arithmetic, derivation, start, shape = {}) {
  const { plain } = arithmetic;
  let rows = start;
  let negated = false;

  function record(rule, params, newRows, { pivot, targets, source }) {
    const previous = rows;
    rows = newRows;
    const matrix = matrixOf(rows, shape);
    const worked = source === undefined ? [] : rows[targets[0]].filter((cell, j) => cell !== previous[targets[0]][j]);
    const sums = derivation.aside();
    if (worked.length) {
      const lines = W.lines(...worked.map(({ origin }) => origin));
      sums.note('matrix.rows.arithmetic', { row: targets[0] + 1 }, lines, { claim: 'sameMatrix' });
    }
    derivation.step(rule, params, negated ? W.neg(matrix) : matrix, {
      claim: 'rowOperation',
      changed: targets.flatMap((row) => rows[row].map(({ tree }) => tree)),
      substeps: sums.steps,
      frame: frameOf(params.operation, rows, {
        split: shape.split,
        source,
        pivot,
        changed: targets.flatMap((row) => placesInRow(rows, row)),
      }),
    });
  }

  const withRow = (target, change) => rows.map((row, i) => (i === target ? row.map(change) : row));

  /** R ← R − factor·S */
  function subtract(rule, params, target, source, factor, pivot) {
    const adds = plain.sign(factor.value) < 0;
    const size = (adds ? arithmetic.neg(factor) : factor).tree;
    const join = adds ? W.add : W.sub;
    const opposite = plain.neg(factor.value);
    const operation = W.relation(rowName(target), '←', join(rowName(target), multipleOf(size, rowName(source))));
    const newRows = withRow(target, (cell, j) => {
      const other = rows[source][j];
      if (arithmetic.isZero(other)) return cell;
      const { value, tree } = arithmetic.cell(plain.add(cell.value, plain.mul(opposite, other.value)));
      const taken = isUnit(size) ? operand(other.tree) : productOf([size, other.tree]);
      return { value, tree, origin: W.eq(join(cell.tree, taken), tree), operation };
    });
    record(rule, { ...params, operation }, newRows, { pivot, targets: [target], source });
  }

  return {
    get rows() {
      return rows;
    },
    get negated() {
      return negated;
    },
    subtract,

    swap(rule, params, [row, column], other) {
      negated = Boolean(shape.bars) && !negated;
      const operation = W.relation(rowName(row), '↔', rowName(other));
      const newRows = rows.map((cells, i) => (i === row ? rows[other] : i === other ? rows[row] : cells));
      const marks = { pivot: [row, column], targets: [row, other] };
      if (shape.bars)
        record('matrix.determinant.swap', { reason: msg(rule, { ...params, operation }), operation }, newRows, marks);
      else record(rule, { ...params, operation }, newRows, marks);
    },

    /** Makes the pivot 1. */
    normalize([row, column]) {
      const pivot = rows[row][column];
      if (isUnit(pivot.tree)) return;
      const factor = arithmetic.div(arithmetic.one, pivot);
      const operation = W.relation(rowName(row), '←', multipleOf(factor.tree, rowName(row)));
      const newRows = withRow(row, (cell, j) => {
        if (arithmetic.isZero(cell)) return cell;
        const { value, tree } = j === column ? { ...arithmetic.one, tree: W.num(1) } : arithmetic.mul(factor, cell);
        return { value, tree, origin: W.eq(productOf([factor.tree, cell.tree]), tree), operation };
      });
      const params = { row: row + 1, pivot: pivot.tree, operation };
      record('matrix.rows.scale', params, newRows, { pivot: [row, column], targets: [row], source: row });
    },

    /** Makes the entry of row `target` in the pivot's column 0. */
    clear([row, column], target) {
      const [entry, pivot] = [rows[target][column], rows[row][column]];
      if (arithmetic.isZero(entry)) return;
      const params = { entry: entry.tree, pivot: pivot.tree, row: target + 1, pivotRow: row + 1 };
      if (isUnit(pivot.tree)) return subtract('matrix.rows.clear', params, target, row, entry, [row, column]);
      const factor = arithmetic.div(entry, pivot);
      subtract('matrix.rows.clearByRatio', { ...params, factor: factor.tree }, target, row, factor, [row, column]);
    },
  };
}

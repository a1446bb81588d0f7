// Cofactor expansion, for a determinant of numbers or of polynomials in λ.
import { spend } from '../../number/budget.js';
import { mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { frameOf } from './frames.js';
import { A, columnOf, det, entryName, isUnit, matrixOf, operand, productOf } from './writing.js';

const determinantOf = (rows) => matrixOf(rows, { bars: true });
const crossOut = (rows, [row, column]) =>
  rows.filter((_, i) => i !== row).map((cells) => cells.filter((_, j) => j !== column));
const hasLambda = (tree) => mentions(tree, 'λ');

/** Numbers first and no factor of 1 where λ is about: 3(2 − λ). */
function multiplied(trees) {
  if (!trees.some(hasLambda)) return productOf(trees);
  const numbers = trees.filter((tree) => !hasLambda(tree) && !isUnit(tree));
  const factors = [...numbers, ...trees.filter(hasLambda)];
  return factors.length === 1 ? factors[0] : W.mul(...factors.map(operand));
}

const signedSum = (terms, trees) =>
  W.add(...terms.map(({ negative }, i) => (negative ? W.neg(trees[i]) : i > 0 ? operand(trees[i]) : trees[i])));

const solvedFrame = (frame, value) => ({ frame: frame({ title: W.eq(det(A), value.tree) }) });

function isTriangular(ring, rows) {
  const isClear = (side) => rows.every((row, i) => row.every((cell, j) => side * (i - j) <= 0 || ring.isZero(cell)));
  return isClear(1) || isClear(-1);
}

/** The row or column with the most zeros, as the places of its other entries. */
function easiestLine(ring, rows) {
  const lines = [true, false].flatMap((isRow) =>
    rows.map((row, index) => ({
      isRow,
      index,
      places: (isRow ? row : columnOf(rows, index)).flatMap((cell, k) =>
        ring.isZero(cell) ? [] : [isRow ? [index, k] : [k, index]],
      ),
    })),
  );
  return lines.reduce((best, line) => (line.places.length < best.places.length ? line : best));
}

/**
 * Works out the determinant of `rows`, which is the line of `derivation`, in `ring`: {add, mul, neg, zero, one, isZero}.
 * Returns cells whose product it is. There is just one, unless `keepFactors` lets a product stand as it appears.
 */
export function expandByCofactors(ring, derivation, start, { keepFactors = false, framed = false } = {}) {
  const known = new Map();
  const treesOf = (cells) => cells.map(({ tree }) => tree);

  function diagonal(work, rows, keep, frame) {
    const factors = rows.map((row, i) => row[i]);
    work.step('matrix.determinant.triangular', {}, multiplied(treesOf(factors)), {
      frame: frame({ changed: rows.map((_, i) => [i, i]) }),
    });
    if (keep) return factors;
    const value = factors.reduce(ring.mul);
    work.step('matrix.determinant.multiply', {}, value.tree, solvedFrame(frame, value));
    return [value];
  }

  function total(work, terms, frame) {
    const products = terms.map(({ factors }) => factors.reduce(ring.mul));
    const value = products.map((cell, i) => (terms[i].negative ? ring.neg(cell) : cell)).reduce(ring.add);
    work.step('matrix.determinant.multiply', {}, signedSum(terms, treesOf(products)));
    work.step(
      hasLambda(value.tree) ? 'matrix.determinant.collect' : 'matrix.determinant.total',
      {},
      value.tree,
      solvedFrame(frame, value),
    );
    return [value];
  }

  const termsTree = (terms) =>
    signedSum(
      terms,
      terms.map(({ factors }) => multiplied(treesOf(factors))),
    );

  function twoByTwo(work, [[a, b], [c, d]], frame) {
    const terms = [{ factors: [a, d] }, { factors: [b, c], negative: true }];
    work.step('matrix.determinant.twoByTwo', {}, termsTree(terms), {
      frame: frame({ changed: [0, 1].map((i) => [i, i]) }),
    });
    return total(work, terms, frame);
  }

  /** One step for a minor, with its own expansion folded under it. */
  function minorOf(work, rows, [row, column], { keep, id, frame }) {
    const minor = crossOut(rows, [row, column]);
    const name = entryName('M', row, column);
    const isRepeat = minor.length > 2 && known.has(id);
    const inner = work.aside(determinantOf(minor));
    const factors = isRepeat ? known.get(id) : expand(inner, minor, { keep, id });
    known.set(id, factors);
    const value = isRepeat ? factors[0].tree : inner.line;
    const isShort = minor.length === 2 && !hasLambda(value) && inner.steps.length > 1;
    const sides = [name, determinantOf(minor), ...(isShort ? [inner.steps[0].after] : []), value];
    const params = { row: row + 1, column: column + 1, entry: rows[row][column].tree };
    work.note(isRepeat ? 'matrix.determinant.minorAgain' : 'matrix.determinant.minor', params, W.eq(...sides), {
      claim: 'sameMatrix',
      substeps: isShort ? [] : inner.steps,
      frame: frame({ title: W.eq(name, value), pivot: [row, column], covered: true }),
    });
    return factors;
  }

  /** `id` lists the rows and the columns of the whole matrix that `rows` still has, so a minor is worked out once. */
  function expand(work, rows, { keep, id, frame = () => undefined }) {
    spend(rows.length ** 2);
    if (rows.length === 1) {
      work.step('matrix.determinant.oneByOne', {}, rows[0][0].tree);
      return rows[0];
    }
    const { isRow, index, places } = easiestLine(ring, rows);
    if (places.length === 0) {
      work.step('matrix.determinant.zeroLine', {}, ring.zero.tree);
      return [ring.zero];
    }
    if (isTriangular(ring, rows)) return diagonal(work, rows, keep, frame);
    if (rows.length === 2) return twoByTwo(work, rows, frame);

    const terms = places.map(([row, column]) => ({ entry: rows[row][column], negative: (row + column) % 2 === 1 }));
    const withMinors = terms.map(({ entry }, i) =>
      W.mul(operand(entry.tree), determinantOf(crossOut(rows, places[i]))),
    );
    const signs = rows.map((_, k) => ((index + k) % 2 ? '−' : '+')).join(' ');
    const rule = isRow ? 'matrix.determinant.alongRow' : 'matrix.determinant.downColumn';
    const plainRule = places.length === rows.length ? 'matrix.determinant.alongFirstRow' : rule;
    work.step(plainRule, { n: index + 1, signs }, signedSum(terms, withMinors), {
      changed: [],
      frame: frame({ changed: places }),
    });

    const staysProduct = keep && terms.length === 1;
    const [rowIds, columnIds] = id.split(' ');
    const without = (ids, k) => ids.slice(0, k) + ids.slice(k + 1);
    const worked = terms.map(({ entry, negative }, i) => {
      const [row, column] = places[i];
      const minorId = `${without(rowIds, row)} ${without(columnIds, column)}`;
      return {
        negative,
        factors: [entry, ...minorOf(work, rows, places[i], { keep: staysProduct, id: minorId, frame })],
      };
    });
    work.step('matrix.determinant.substitute', {}, termsTree(worked));
    if (!staysProduct) return total(work, worked, frame);
    return worked[0].negative ? [ring.neg(ring.one), ...worked[0].factors] : worked[0].factors;
  }

  const ids = start.map((_, i) => i).join('');
  const frame = ({ title = A, ...marks }) => (framed ? frameOf(title, start, marks) : undefined);
  return expand(derivation, start, { keep: keepFactors, id: `${ids} ${ids}`, frame });
}

import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { withArithmetic } from '../solvers/matrix/arithmetic/index.js';
import { solveDeterminant } from '../solvers/matrix/determinant.js';
import { CHARACTERISTIC_EQUATION, solveEigenvalues } from '../solvers/matrix/eigenvalues/index.js';
import { solveDifference, solveSum } from '../solvers/matrix/entrywise.js';
import { solveInverse } from '../solvers/matrix/inverse.js';
import { solveProduct } from '../solvers/matrix/product.js';
import { solveRank } from '../solvers/matrix/rank.js';
import { solveTranspose } from '../solvers/matrix/transpose.js';
import { A, sizeOf } from '../solvers/matrix/writing.js';
import { choiceField } from './fields.js';
import { matrixField } from './matrixField.js';

// Long decimals in a 6×6 matrix need very big integers.
const BUDGET = 800000;

const fieldA = matrixField('a', { labelKey: 'matrix.input.a' });
const fieldB = matrixField('b', { labelKey: 'matrix.input.b' });
const squareA = matrixField('a', { labelKey: 'matrix.input.a', square: true });
const methodField = choiceField('method', {
  labelKey: 'solution.method',
  options: [
    { value: 'cofactors', labelKey: 'matrix.determinant.cofactors' },
    { value: 'rows', labelKey: 'matrix.determinant.rows' },
  ],
});

const sizeFault = (field, key, params) => ({ field, reason: msg(key, params) });
const sizes = ({ a, b }) => ({ a: sizeOf(a.rows), b: sizeOf(b.rows) });

const needsSquare = ({ a: { rows } }) =>
  rows.length === rows[0].length ? undefined : sizeFault('a', 'matrix.input.notSquare', { size: sizeOf(rows) });
const needsSameSize = (values) =>
  sizes(values).a === sizes(values).b ? undefined : sizeFault('b', 'matrix.input.differentSizes', sizes(values));
const needsMatchingInnerSize = ({ a, b }) =>
  a.rows[0].length === b.rows.length
    ? undefined
    : sizeFault('b', 'matrix.input.innerSizes', { ...sizes({ a, b }), columns: a.rows[0].length });

const ofOne =
  (solver) =>
  ({ a, method }) =>
    withArithmetic([a], (arithmetic, rows) => solver(arithmetic, rows, method));
const ofTwo =
  (solver) =>
  ({ a, b }) =>
    withArithmetic([a, b], solver);

export const matrixCalculators = [
  {
    key: 'matrix/determinant',
    titleKey: 'matrix.determinant.title',
    fields: [squareA, methodField],
    validate: needsSquare,
    problem: ({ a }) => ({ ...a.tree, bars: true }),
    solve: ofOne(solveDeterminant),
    examples: [
      { a: '3 8\n4 6' },
      { a: '2 -3 1\n2 0 -1\n1 4 5' },
      { a: '0 2 1 3\n1 0 -2 2\n3 -1 0 1\n-1 1 2 0', method: 'rows' },
    ],
  },
  {
    key: 'matrix/inverse',
    titleKey: 'matrix.inverse.title',
    fields: [squareA],
    validate: needsSquare,
    problem: ({ a }) => W.pow(a.tree, W.num(-1)),
    solve: ofOne(solveInverse),
    examples: [{ a: '4 7\n2 6' }, { a: '2 1 0\n1 -1 3\n0 2 -5' }, { a: '2 -3\n-4 6' }],
  },
  {
    key: 'matrix/eigenvalues',
    titleKey: 'matrix.eigenvalues.title',
    fields: [squareA],
    validate: needsSquare,
    problem: ({ a }) => W.list(W.eq(A, a.tree), CHARACTERISTIC_EQUATION),
    solve: ofOne(solveEigenvalues),
    examples: [{ a: '4 1\n2 3' }, { a: '1 -2\n2 1' }, { a: '1 -3 3\n3 -5 3\n6 -6 4' }],
  },
  {
    key: 'matrix/rank',
    titleKey: 'matrix.rank.title',
    fields: [fieldA],
    problem: ({ a }) => W.apply(W.sym('rank'), a.tree),
    solve: ofOne(solveRank),
    examples: [{ a: '1 2 1\n-2 -3 1\n3 5 0' }, { a: '2 4 1 3\n-1 -2 1 0\n0 0 2 2' }],
  },
  {
    key: 'matrix/add',
    titleKey: 'matrix.add.title',
    fields: [fieldA, fieldB],
    validate: needsSameSize,
    problem: ({ a, b }) => W.add(a.tree, b.tree),
    solve: ofTwo(solveSum),
    examples: [
      { a: '3 8\n4 6', b: '4 0\n1 -9' },
      { a: '1/2 2 0\n-1 3/4 5', b: '1/3 -2 7\n6 1/2 -1' },
    ],
  },
  {
    key: 'matrix/subtract',
    titleKey: 'matrix.subtract.title',
    fields: [fieldA, fieldB],
    validate: needsSameSize,
    problem: ({ a, b }) => W.sub(a.tree, b.tree),
    solve: ofTwo(solveDifference),
    examples: [{ a: '3 8\n4 6', b: '4 0\n1 -9' }],
  },
  {
    key: 'matrix/multiply',
    titleKey: 'matrix.multiply.title',
    fields: [fieldA, fieldB],
    validate: needsMatchingInnerSize,
    problem: ({ a, b }) => W.mul(a.tree, b.tree),
    solve: ofTwo(solveProduct),
    examples: [
      { a: '2 -1\n0 3', b: '1 4\n5 -2' },
      { a: '1 0 -2\n3 4 1', b: '2 1\n-1 3\n0 5' },
    ],
  },
  {
    key: 'matrix/transpose',
    titleKey: 'matrix.transpose.title',
    fields: [fieldA],
    problem: ({ a }) => W.pow(a.tree, W.sym('T')),
    solve: ofOne(solveTranspose),
    examples: [{ a: '6 4 -2\n1 -9 8' }],
  },
].map((calculator) => ({ ...calculator, budget: BUDGET }));

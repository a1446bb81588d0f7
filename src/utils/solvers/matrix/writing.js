// The names and small trees that the matrix methods share.
import { some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

export const A = W.sym('A');
export const B = W.sym('B');
export const IDENTITY = W.sym('I');
export const LAMBDA = W.sym('λ');

export const det = (tree) => W.apply(W.sym('det'), tree);
export const indices = (letters) => W.mul(...[...letters].map(W.sym));
export const indexed = (letter, index) => W.subscript(W.sym(letter), indices(index));
/** c₁₂, from places that count from 0. */
export const entryName = (letter, row, column) => W.subscript(W.sym(letter), W.num(10 * (row + 1) + column + 1));
export const rowName = (row) => W.subscript(W.sym('R'), W.num(row + 1));

export const treesOf = (rows) => rows.map((row) => row.map(({ tree }) => tree));
export const matrixOf = (rows, options) => W.matrix(treesOf(rows), options);
export const columnOf = (rows, column) => rows.map((row) => row[column]);
export const sizeOf = (rows) => `${rows.length}×${rows[0].length}`;

export const isUnit = (tree) => tree.type === 'num' && tree.value.n === 1 && tree.value.d === 1;
export const unsigned = (tree) => (tree.type === 'neg' ? tree.args[0] : tree);
/** Already in digits, so a decimal beside it would add nothing. */
export const isDecimal = (tree) => ['num', 'rounded'].includes(unsigned(tree).type);
export const isRounded = (tree) => some(tree, ({ type }) => type === 'rounded');
/** Keeps a sign or a sum together as one operand. */
export const operand = (tree) => (tree.type === 'neg' || tree.type === 'add' ? W.group(tree) : tree);
export const sumOf = (trees) => W.add(...trees.map((tree, i) => (i > 0 ? operand(tree) : tree)));
export const productOf = (trees) => W.times(...trees.map(operand));

/** 3R₁, and R₁ for 1R₁. */
export const multipleOf = (factor, name) =>
  factor.type === 'neg' ? W.neg(multipleOf(factor.args[0], name)) : isUnit(factor) ? name : W.mul(factor, name);

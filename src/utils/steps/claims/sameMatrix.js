import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { measure } from '../../expr/measure.js';
import { collect, rowsOf, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { sameValues } from '../compare.js';

const UNKNOWN = 'λ';
const POINTS = [0.3719, -2.4337, 11.527];

const isTransposed = (tree) => tree.type === 'pow' && tree.args[1].name === 'T';
const columnOf = (rows, j) => rows.map((row) => row[j]);

function hasName(tree) {
  if (isTransposed(tree)) return hasName(tree.args[0]);
  return tree.type === 'sym' ? tree.name !== UNKNOWN : tree.type === 'subscript' || tree.args.some(hasName);
}

function determinant([top, ...below]) {
  if (below.length === 0) return top[0];
  const terms = top.map((entry, j) => W.mul(entry, determinant(below.map((row) => row.filter((_, k) => k !== j)))));
  return W.add(...terms.map((term, j) => (j % 2 ? W.neg(term) : term)));
}

const product = (a, b) =>
  a.map((row) => b[0].map((_, j) => W.add(...columnOf(b, j).map((entry, k) => W.mul(row[k], entry)))));

/** A tree as rows of plain expressions, straight from the definitions. A number is one row of one. */
function entriesOf(tree) {
  if (tree.type === 'matrix') return tree.bars ? [[determinant(rowsOf(tree))]] : rowsOf(tree);
  if (!some(tree, (node) => node.type === 'matrix')) return [[tree]];
  if (isTransposed(tree)) {
    const rows = entriesOf(tree.args[0]);
    return rows[0].map((_, j) => columnOf(rows, j));
  }
  const parts = tree.args.map(entriesOf);
  if (tree.type === 'mul') return parts.reduce(product);
  return parts[0].map((row, i) => row.map((_, j) => ({ ...tree, args: parts.map((part) => part[i][j]) })));
}

export const allHold = (verdicts) =>
  verdicts.includes(false) ? false : (verdicts.length > 0 && verdicts.every(Boolean)) || undefined;

/** Exact where it can be, since a determinant's terms may cancel past what doubles can tell. Decimals agree to their rounding. */
export function sameEntry(a, b) {
  const gap = W.sub(a, b);
  if (some(gap, (node) => node.type === 'rounded' && typeof node.value === 'number')) {
    const measures = POINTS.map((x) => measure(gap, UNKNOWN, x));
    return allHold(measures.map(({ value, error, doubtful }) => (doubtful ? undefined : Math.abs(value) <= error)));
  }
  const exact = expand(toCanonical(gap));
  return C.isNum(exact) ? C.isZero(exact) : sameValues(a, b, UNKNOWN);
}

function sameEntries(first, second) {
  const [a, b] = [first, second].map(entriesOf);
  if (a.length !== b.length || a[0].length !== b[0].length) return false;
  return allHold(a.flatMap((row, i) => row.map((entry, j) => sameEntry(entry, b[i][j]))));
}

const sidesOf = (line) => (line.type === 'relation' ? line.args : [line]).filter((side) => !hasName(side));

/** The two lines, and the sides of each = in the new one, have the same value. Names such as det(A) are passed over. */
export function sameMatrix({ before, after }) {
  const chains = before
    ? [[...sidesOf(before).slice(-1), ...sidesOf(after)]]
    : collect(after, (node) => node.type === 'relation').map(sidesOf);
  return allHold(chains.flatMap((sides) => sides.slice(1).map((side, i) => sameEntries(sides[i], side))));
}

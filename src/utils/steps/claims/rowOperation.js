import { collect, rewrite, rowsOf } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { allHold, sameEntry, sameMatrix } from './sameMatrix.js';

const rowNumber = (node) => node.args[1].value.n - 1;
const withRows = (tree, entryOf) =>
  rewrite(tree, (node) => (node.type === 'subscript' ? entryOf(rowNumber(node)) : undefined));

/** The rows after R₁ ↔ R₂ or R₂ ← R₂ − 3R₁, or undefined if the operation wipes out the row and so cannot be undone. */
function applied({ ops, args: [left, right] }, rows) {
  const target = rowNumber(left);
  if (ops[0] === '↔') {
    const other = rowNumber(right);
    return rows.map((row, i) => (i === target ? rows[other] : i === other ? rows[target] : row));
  }
  const ownShare = withRows(right, (i) => W.num(i === target ? 1 : 0));
  if (sameEntry(ownShare, W.num(0))) return undefined;
  return rows.map((row, i) => (i === target ? row.map((_, j) => withRows(right, (k) => rows[k][j])) : row));
}

/** The operation, as the step's sentence names it, takes one matrix to the other. A determinant also keeps its value. */
export function rowOperation({ before, after, params }) {
  const [from, to] = [before, after].map((line) => collect(line, (node) => node.type === 'matrix')[0]);
  const wanted = applied(params.operation, rowsOf(from));
  if (!wanted || from.columns !== to.columns || from.args.length !== to.args.length) return false;
  const entries = wanted.flat().map((entry, i) => entry === to.args[i] || sameEntry(entry, to.args[i]));
  return allHold(from.bars ? [...entries, sameMatrix({ before, after })] : entries);
}

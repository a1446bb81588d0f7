// Sums and working tables, written in full for a short list and abridged for a long one.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import { sumOf, valueAt } from '../../numeric/column.js';
import { abridged, noteChain, withDecimal, withoutNoise, writeNumber } from './writing.js';

const FULL_TABLE = 15;

export const squared = (tree) => W.pow(tree, W.num(2));
export const deviationOf = (symbol) => W.group(W.sub(symbol, W.overline(symbol)));

export const workingTable = (head, count, row) => ({
  head,
  rows: abridged(
    count,
    FULL_TABLE,
    row,
    head.map(() => W.ELLIPSIS),
  ),
});

/** Notes `name = a + b + … = total`, where `term(i)` and `total` are written trees. */
export function noteSum(work, rule, params, { names, count, term, total }) {
  const terms = abridged(count, FULL_TABLE, term).map((tree, i) =>
    i > 0 && tree.type === 'neg' ? W.group(tree) : tree,
  );
  noteChain(work, rule, params, names, [W.add(...terms), total], count > FULL_TABLE ? { claim: 'definition' } : {});
}

/** The sum and the mean of a column, whose values are at most `size`, and the steps to them. */
export function meanOf(column, symbol, size) {
  const count = column.wholes.length;
  const write = (value) => writeNumber(value, column.notation);
  const sum = sumOf(column);
  const shownSum = withoutNoise(sum, size * count, column.notation);
  const mean = Q.div(shownSum, Q.of(count));
  const name = W.overline(symbol);
  const forms = withDecimal(write(mean), mean);
  return {
    sum,
    mean,
    result: W.eq(name, ...forms),
    deviationAt: (i) => withoutNoise(Q.sub(valueAt(column, i), mean), size, column.notation),
    noteTotal: (work) =>
      noteSum(
        work,
        'statistics.sum',
        { symbol },
        { names: [W.sum(symbol)], count, term: (i) => write(valueAt(column, i)), total: write(shownSum) },
      ),
    noteMean(work, substeps) {
      const sides = [W.div(write(shownSum), W.num(count)), ...forms];
      noteChain(work, 'statistics.mean', { symbol, sum: write(shownSum), n: count }, [name], sides, { substeps });
    },
  };
}

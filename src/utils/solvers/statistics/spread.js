// Variance and standard deviation, for a population and for a sample.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import { sumOfDeviationProducts, valueAt } from '../../numeric/column.js';
import { deviationOf, noteSum, squared, workingTable } from './sums.js';
import { noteChain, squareRootForms, withDecimal, writeNumber } from './writing.js';

const X = W.sym('x');
export const SUM_OF_SQUARES = W.sum(squared(deviationOf(X)));

function noteVariance(work, { rule, symbol, squares, divisor, writtenDivisor, n, notation }) {
  const variance = Q.div(squares, Q.of(divisor));
  const written = writeNumber(variance, notation);
  const forms = withDecimal(written, variance);
  noteChain(work, rule, { n }, [squared(symbol)], [W.div(writeNumber(squares, notation), writtenDivisor), ...forms]);

  const rootForms = squareRootForms(variance, notation);
  noteChain(
    work,
    'statistics.spread.root',
    { variance: squared(symbol), symbol },
    [symbol],
    [W.sqrt(written), ...rootForms],
  );
  return {
    variance: { value: Q.toNumber(variance), result: W.eq(squared(symbol), ...forms) },
    sd: { value: Math.sqrt(Q.toNumber(variance)), result: W.eq(symbol, ...rootForms) },
  };
}

/** Returns {population, sample}, each {variance, sd}. One value has no `sample`. */
export function noteSpread(work, column, { sum, mean, deviationAt }) {
  const { notation, wholes } = column;
  const n = wholes.length;
  const write = (value) => writeNumber(value, notation);
  const squareAt = (i) => write(Q.pow(deviationAt(i), 2));
  const squares = sumOfDeviationProducts(column, sum, column, sum);

  const head = [X, deviationOf(X).args[0], squared(deviationOf(X))];
  const table = workingTable(head, n, (i) => [write(valueAt(column, i)), write(deviationAt(i)), squareAt(i)]);
  work.note('statistics.spread.deviations', { mean: write(mean) }, undefined, { table });
  noteSum(
    work,
    'statistics.spread.squares',
    {},
    { names: [SUM_OF_SQUARES], count: n, term: squareAt, total: write(squares) },
  );

  const shared = { squares, n, notation };
  const population = noteVariance(work, {
    ...shared,
    rule: 'statistics.spread.population',
    symbol: W.sym('σ'),
    divisor: n,
    writtenDivisor: W.num(n),
  });
  if (n === 1) {
    work.note('statistics.spread.oneValue');
    return { population };
  }
  const sample = noteVariance(work, {
    ...shared,
    rule: 'statistics.spread.sample',
    symbol: W.sym('s'),
    divisor: n - 1,
    writtenDivisor: W.sub(W.num(n), W.num(1)),
  });
  return { population, sample };
}

import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { sorted, toDoubles, valueAt } from '../../numeric/column.js';
import { derive } from '../../steps/derivation.js';
import { FULL_LIST, noteMedian, noteModes, noteQuartiles, noteRange } from './position.js';
import { SUM_OF_SQUARES, noteSpread } from './spread.js';
import { meanOf, squared } from './sums.js';
import { abridged, writeNumber } from './writing.js';

const [X, N] = [W.sym('x'), W.sym('n')];

const METHOD = {
  text: msg('statistics.descriptive.method'),
  formula: W.lines(
    W.eq(W.overline(X), W.div(W.sum(X), N)),
    W.eq(squared(W.sym('σ')), W.div(SUM_OF_SQUARES, N)),
    W.eq(squared(W.sym('s')), W.div(SUM_OF_SQUARES, W.sub(N, W.num(1)))),
  ),
};

export const writtenList = (column) =>
  W.list(...abridged(column.wholes.length, FULL_LIST, (i) => writeNumber(valueAt(column, i), column.notation)));

export const approximationWarnings = ({ notation }) =>
  notation === 'approximate' ? [msg('statistics.approximate')] : [];

/** The last decimal place that the data were typed to, if they were typed as decimals. */
const resolutionOf = ({ notation, denominator }) =>
  ['whole', 'decimal'].includes(notation) ? Number(`1e-${String(denominator).length - 1}`) : undefined;

function row(name, math, absentKey = 'statistics.label.notApplicable') {
  const label = msg(`statistics.label.${name}`);
  return math ? { label, math } : { label, text: msg(absentKey) };
}

export function describe(data) {
  const column = sorted(data);
  const doubles = toDoubles(column);
  const n = doubles.length;
  const work = derive();

  const wasSorted = data.wholes.every((whole, i) => whole === column.wholes[i]);
  if (n > 1)
    work.note(wasSorted ? 'statistics.alreadySorted' : 'statistics.sort', { n }, writtenList(column), {
      claim: 'definition',
    });
  const centre = meanOf(column, X, Math.max(-doubles[0], doubles[n - 1]));
  if (n > 1) centre.noteTotal(work);
  centre.noteMean(work);
  const median = noteMedian(work, column);
  const [lower, upper] = n > 1 ? noteQuartiles(work, column) : [];
  const modes = noteModes(work, column);
  const range = noteRange(work, column);
  const { population, sample } = noteSpread(work, column, centre);

  const values = {
    n,
    mean: Q.toNumber(centre.mean),
    median: Q.toNumber(median.value),
    modes: modes.indexes.map((index) => doubles[index]),
    range: Q.toNumber(range.value),
    sampleVariance: sample?.variance.value ?? null,
    populationVariance: population.variance.value,
    sampleSd: sample?.sd.value ?? null,
    populationSd: population.sd.value,
    q1: lower ? Q.toNumber(lower.value) : null,
    q3: upper ? Q.toNumber(upper.value) : null,
  };
  return {
    method: METHOD,
    steps: work.steps,
    results: [
      row('mean', centre.result),
      row('median', median.result),
      row('mode', modes.list, 'statistics.label.noMode'),
      row('range', range.result),
      row('quartiles', lower && W.list(lower.result, upper.result)),
      row('sampleSd', sample?.sd.result),
      row('sampleVariance', sample?.variance.result),
      row('populationSd', population.sd.result),
      row('populationVariance', population.variance.result),
      row('count', W.eq(N, W.num(n))),
    ],
    values,
    warnings: approximationWarnings(column),
    viz: { kind: 'histogram', sorted: doubles, resolution: resolutionOf(column), ...values },
  };
}

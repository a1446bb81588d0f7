// The least-squares line y = mx + b, and how well it fits.
import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { sumOfDeviationProducts, toDoubles, valueAt } from '../../numeric/column.js';
import { derive } from '../../steps/derivation.js';
import { approximationWarnings } from './descriptive.js';
import { deviationOf, meanOf, noteSum, squared, workingTable } from './sums.js';
import { abridged, isRounded, noteChain, withDecimal, withoutNoise, writeNumber } from './writing.js';

const FULL_PAIRS = 12;
const [X, Y, M, B] = ['x', 'y', 'm', 'b'].map(W.sym);
const R_SQUARED = squared(W.sym('r'));
const [DX, DY] = [X, Y].map(deviationOf);
const sumName = (a, b) => W.subscript(W.sym('S'), W.sym(a.name + b.name));
const [SXX, SXY, SYY] = [sumName(X, X), sumName(X, Y), sumName(Y, Y)];
const SLOPE = W.div(SXY, SXX);
const INTERCEPT = W.sub(W.overline(Y), W.mul(M, W.overline(X)));
const GENERAL_LINE = W.eq(Y, W.add(W.mul(M, X), B));

const METHOD = {
  text: msg('statistics.regression.method'),
  formula: W.lines(GENERAL_LINE, W.eq(M, W.div(W.sum(W.mul(DX, DY)), W.sum(squared(DX)))), W.eq(B, INTERCEPT)),
};

export function writtenPairs(columns) {
  const pair = (i) => W.tuple(...columns.map((column) => writeNumber(valueAt(column, i), column.notation)));
  return W.list(...abridged(columns[0].wholes.length, FULL_PAIRS, pair));
}

function noteMean(work, column, symbol, doubles) {
  const size = doubles.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  const centre = meanOf(column, symbol, size);
  const adding = work.aside();
  centre.noteTotal(adding);
  centre.noteMean(work, adding.steps);
  return centre;
}

/** Notes the two working tables and their sums, and returns the sums {xx, xy, yy}. */
function noteDeviations(work, [xs, ys], [x, y], write) {
  const count = xs.wholes.length;
  const xx = sumOfDeviationProducts(xs, x.sum, xs, x.sum);
  const yy = sumOfDeviationProducts(ys, y.sum, ys, y.sum);
  const size = Math.sqrt(Q.toNumber(xx)) * Math.sqrt(Q.toNumber(yy));
  const xy = withoutNoise(sumOfDeviationProducts(xs, x.sum, ys, y.sum), size, xs.notation);

  work.note('statistics.regression.deviations', { x: write(x.mean), y: write(y.mean) }, undefined, {
    table: workingTable([X, Y, DX.args[0], DY.args[0]], count, (i) =>
      [valueAt(xs, i), valueAt(ys, i), x.deviationAt(i), y.deviationAt(i)].map(write),
    ),
  });
  const products = [
    { names: [SXX, W.sum(squared(DX))], factors: [x, x], total: xx },
    { names: [SXY, W.sum(W.mul(DX, DY))], factors: [x, y], total: xy },
    { names: [SYY, W.sum(squared(DY))], factors: [y, y], total: yy },
  ].map(({ names, factors: [a, b], total }) => ({
    names,
    count,
    term: (i) => write(Q.mul(a.deviationAt(i), b.deviationAt(i))),
    total: write(total),
  }));
  const head = products.map(({ names }) => names[1].args[0]);
  work.note('statistics.regression.products', {}, undefined, {
    table: workingTable(head, count, (i) => products.map(({ term }) => term(i))),
  });
  const adding = work.aside();
  products.forEach((sum, i) => noteSum(adding, 'statistics.regression.column', { column: head[i] }, sum));
  const totals = W.lines(...products.map(({ names, total }) => W.eq(...names, total)));
  work.note('statistics.regression.totals', { xx: SXX, xy: SXY, yy: SYY }, totals, {
    claim: 'definition',
    substeps: adding.steps,
  });
  return { xx, xy, yy };
}

/** mx + b. The + 0 stays, so that both m and b can be read from the line. */
function lineOf(slope, intercept, write) {
  const signed = (value, tree) => (Q.sign(value) < 0 ? W.neg(tree) : tree);
  const constant = signed(intercept, write(Q.abs(intercept)));
  if (Q.isZero(slope)) return constant;
  return W.add(signed(slope, Q.isOne(Q.abs(slope)) ? X : W.mul(write(Q.abs(slope)), X)), constant);
}

function noteLine(work, { xx, xy }, [meanX, meanY], notation) {
  const slope = Q.div(xy, xx);
  const rise = Q.mul(slope, meanX);
  const intercept = withoutNoise(Q.sub(meanY, rise), 10 * Math.abs(Q.toNumber(rise)), notation);
  const write = (value) => writeNumber(value, notation);
  const hasFraction = [slope, intercept].some((value) => write(Q.abs(value)).type === 'div');
  const writeAlike = (value) => writeNumber(value, hasFraction ? 'fraction' : notation);
  const [m, b] = [slope, intercept].map((value) => withDecimal(writeAlike(value), value));

  noteChain(work, 'statistics.regression.slope', {}, [M, SLOPE], [W.div(write(xy), write(xx)), ...m]);
  const filled = W.sub(write(meanY), Q.isOne(slope) ? write(meanX) : W.times(m[0], write(meanX)));
  const point = W.tuple(write(meanX), write(meanY));
  noteChain(work, 'statistics.regression.intercept', { point }, [B, INTERCEPT], [filled, ...b]);

  const asDecimal = (value) => (write(value).type === 'div' ? W.rounded(value) : write(value));
  const writers = hasFraction && !isRounded(m[0]) && !isRounded(b[0]) ? [writeAlike, asDecimal] : [asDecimal];
  const forms = writers.map((writer) => lineOf(slope, intercept, writer));
  noteChain(work, 'statistics.regression.line', { line: GENERAL_LINE }, [Y], forms);
  const results = [
    { label: msg('statistics.label.line'), math: W.eq(Y, ...forms) },
    { label: msg('statistics.label.slope'), math: W.eq(M, ...m) },
    { label: msg('statistics.label.intercept'), math: W.eq(B, ...b) },
  ];
  return { slope, intercept, line: W.eq(Y, forms[forms.length - 1]), results };
}

function noteFit(work, { xx, xy, yy }, write) {
  if (Q.isZero(yy)) {
    work.note('statistics.regression.flat', { yy: SYY, r2: R_SQUARED });
    return undefined;
  }
  const value = Q.div(Q.mul(xy, xy), Q.mul(xx, yy));
  const forms = withDecimal(write(value), value);
  const formula = W.div(squared(SXY), W.times(SXX, SYY));
  const filled = W.div(squared(write(xy)), W.times(write(xx), write(yy)));
  work.note('statistics.regression.fit', { r2: R_SQUARED }, W.eq(R_SQUARED, formula, filled, ...forms));
  return { value, result: W.eq(R_SQUARED, ...forms) };
}

export function regress(columns) {
  const { notation } = columns[0];
  const write = (value) => writeNumber(value, notation);
  const [xs, ys] = columns.map(toDoubles);
  const work = derive();

  const x = noteMean(work, columns[0], X, xs);
  const y = noteMean(work, columns[1], Y, ys);
  const sums = noteDeviations(work, columns, [x, y], write);

  const { slope, intercept, line, results } = noteLine(work, sums, [x.mean, y.mean], notation);
  const fit = noteFit(work, sums, write);

  const values = { slope: Q.toNumber(slope), intercept: Q.toNumber(intercept), r2: fit ? Q.toNumber(fit.value) : null };
  return {
    method: METHOD,
    steps: work.steps,
    results: [
      ...results,
      {
        label: msg('statistics.label.fit'),
        ...(fit ? { math: fit.result } : { text: msg('statistics.label.notApplicable') }),
      },
    ],
    values,
    warnings: approximationWarnings(columns[0]),
    viz: { kind: 'scatter', xs, ys, line, slope: values.slope, centre: [x.mean, y.mean].map(Q.toNumber) },
  };
}

// The model behind the histogram and its box plot, for the drawing and for the summary.
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { binValues, binWidths, countBelow } from './histogramBins.js';
import { tickText } from './ticks.js';

const FENCE = 1.5;
// Outliers that stretch the axis this many times over would squeeze the other values into a bar or two.
const FAR_STRETCH = 6;
const LISTED_OUTLIERS = 5;
const HEADROOM = 1.18;

/** The sorted values from index `first` up to `end` lie within [from, to], allowing for a double's noise. */
function within(sorted, from, to) {
  const noise = 4 * Number.EPSILON * Math.max(Math.abs(from), Math.abs(to));
  return { first: countBelow(sorted, from - noise), end: countBelow(sorted, to + noise, true) };
}

function boxPlot({ sorted, median, q1, q3 }) {
  const reach = FENCE * (q3 - q1);
  const { first, end } = within(sorted, q1 - reach, q3 + reach);
  const outliers = [...sorted.slice(0, first), ...sorted.slice(end)];
  return { low: Math.min(q1, sorted[first]), q1, median, q3, high: Math.max(q3, sorted[end - 1]), outliers };
}

/** What does not change as the student explores. One value has no `box` and no `band` of ±1 standard deviation. */
export function describeData(viz) {
  const { sorted, n, mean, sampleSd } = viz;
  if (n === 1) return { ...viz, canZoom: false };
  const box = boxPlot(viz);
  const { first, end } = within(sorted, mean - sampleSd, mean + sampleSd);
  const canZoom = box.high > box.low && sorted[n - 1] - sorted[0] > FAR_STRETCH * (box.high - box.low);
  return { ...viz, box, band: { from: mean - sampleSd, to: mean + sampleSd, count: end - first }, canZoom };
}

/** The stretch of the axis to bin, {low, high}, with its `widths` and the `initial` one. `zoomed` leaves outliers out. */
export function binChoices({ sorted, n, box, resolution }, zoomed) {
  const { low, high } = zoomed ? box : { low: sorted[0], high: sorted[n - 1] };
  return { low, high, ...binWidths({ low, high, count: n, iqr: box ? box.q3 - box.q1 : 0, resolution }) };
}

/** The view's sides depend on the width alone, so that the bars slide along a still axis as their start moves. */
export function histogramModel({ sorted, n }, choices, width, startPosition) {
  const { bars, position } = binValues(sorted, choices, width, startPosition);
  const tallest = bars.reduce((best, bar) => (bar.height > best.height ? bar : best));
  const [start, end] = [bars[0].from, bars[bars.length - 1].to];
  const room = 1.05 * width.size;
  return {
    bars,
    position,
    tallest,
    width: width.size,
    start,
    leftOut: n - (countBelow(sorted, end) - countBelow(sorted, start)),
    view: { xMin: choices.low - room, xMax: choices.high + room, yMin: 0, yMax: HEADROOM * tallest.height },
  };
}

/** The index of the bar at x, or of the nearest one. */
export function barAt(bars, x) {
  const index = bars.findIndex(({ to }) => x < to);
  return index < 0 ? bars.length - 1 : index;
}

/** A share that is not none or all is never rounded to 0 or 100. */
function percentText(count, n, locale) {
  const scale = Math.min(count, n - count) < n / 1000 ? 100 : 10;
  return tickText(Math.round((100 * scale * count) / n) / scale, locale);
}

/** A bar's {from, to, frequency, n, percent} as parameters of a message. */
export const barFacts = ({ from, to, height }, n, locale) => ({
  from: tickText(from, locale),
  to: tickText(to, locale),
  frequency: height,
  n,
  percent: percentText(height, n, locale),
});

export function barsSummary({ n }, { tallest, width, start, leftOut }, selected, locale) {
  const layout = { width: tickText(width, locale), start: tickText(start, locale) };
  return [
    msg('statistics.histogram.bars', { ...layout, highest: tallest.height }),
    msg('statistics.histogram.bar', barFacts(selected, n, locale)),
    leftOut > 0 && msg('statistics.histogram.leftOut', { leftOut }),
  ];
}

function outlierSummary(outliers) {
  if (outliers.length === 0) return msg('statistics.histogram.noOutliers');
  const shown = outliers.slice(0, LISTED_OUTLIERS).map((value) => W.rounded(value));
  const list = W.list(...shown, ...(outliers.length > shown.length ? [W.ELLIPSIS] : []));
  return msg('statistics.histogram.outliers', { total: outliers.length, list });
}

/** These give results away, so they wait for the answer. */
export function statisticsSummary({ n, mean, median, box, band }, locale) {
  const centre = msg('statistics.histogram.centre', { mean: W.rounded(mean), median: W.rounded(median) });
  if (!box) return [centre];
  const [low, q1, q3, high] = [box.low, box.q1, box.q3, box.high].map((value) => W.rounded(value));
  return [
    centre,
    msg('statistics.histogram.band', {
      from: W.rounded(band.from),
      to: W.rounded(band.to),
      percent: percentText(band.count, n, locale),
    }),
    msg('statistics.histogram.box', { low, q1, q3, high }),
    outlierSummary(box.outliers),
  ];
}

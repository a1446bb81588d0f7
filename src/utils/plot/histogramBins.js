// Round bins for sorted values. A bin holds its left edge but not its right one.
import { roundStep } from './ticks.js';

// In tenths, so that every edge is a whole number of some power of ten and a value on an edge compares exactly.
const LEADS = [10, 15, 20, 25, 30, 40, 50, 60, 80];
const MOST_BARS = 50;
const MOST_DEFAULT_BARS = 24;
const START_POSITIONS = 25;

const decimal = (whole, exponent) => Number(`${whole}e${exponent}`);

/** How many of the sorted values are less than `bound`, or with `inclusive` no greater. */
export function countBelow(sorted, bound, inclusive) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < bound || (inclusive && sorted[middle] === bound)) low = middle + 1;
    else high = middle;
  }
  return low;
}

const isMultiple = (value, unit) => Math.abs(value / unit - Math.round(value / unit)) < 1e-9 && value >= unit / 2;

/** A width {size, exponent}, with the `stride` between the starts on offer and how many `starts` there are. */
function widthOf(lead, exponent, resolution) {
  const stride =
    [1, 5, 10].find(
      (units) =>
        lead % units === 0 &&
        lead / units <= START_POSITIONS &&
        (!resolution || isMultiple(2 * decimal(units, exponent), resolution)),
    ) ?? 5;
  return { size: decimal(lead, exponent), exponent, stride, starts: lead / stride };
}

/**
 * The widths on offer for values from `low` to `high`, narrowest first, and the index of the one to begin with.
 * Widths are multiples of the data's `resolution`, such as 1 for whole numbers, or bars would differ by chance.
 */
export function binWidths({ low, high, count, iqr, resolution }) {
  const size = Math.max(Math.abs(low), Math.abs(high));
  const span = Math.max(high - low || resolution || size || 1, size * 1e-10);
  const widths = [];
  for (let exponent = Math.floor(Math.log10(span / MOST_BARS)) - 1; ; exponent++) {
    for (const lead of LEADS) {
      const width = decimal(lead, exponent);
      if (width >= span / MOST_BARS && (!resolution || isMultiple(width, resolution)))
        widths.push(widthOf(lead, exponent, resolution));
      if (width >= span && widths.length >= 3) return { widths, initial: initialWidth(widths, span, count, iqr) };
    }
  }
}

/** Near the narrower of Sturges' and Freedman and Diaconis' widths, and 1, 2 or 5 times a power of ten. */
function initialWidth(widths, span, count, iqr) {
  const sturges = span / (Math.log2(count) + 1);
  const ideal = Math.min(sturges, (2 * iqr) / Math.cbrt(count) || sturges);
  const wanted = roundStep(Math.max(0.7 * ideal, span / MOST_DEFAULT_BARS));
  return Math.max(
    0,
    widths.findIndex(({ size }) => size >= wanted),
  );
}

/**
 * Returns {bars, position}: bars {from, to, height} that cover `low` to `high`. `position` counts the starts on offer
 * from the left, the last being at or just below `low`. By default it is the one that is a multiple of the width.
 */
export function binValues(sorted, { low, high }, { exponent, stride, starts }, wanted) {
  const edge = (strides) => decimal(strides * stride, exponent);
  let last = Math.floor(low / edge(1)) + 1;
  while (edge(last) > low) last--;
  const position = wanted ?? starts - 1 - (((last % starts) + starts) % starts);

  const bars = [];
  for (let strides = last - (starts - 1) + position; edge(strides) <= high; strides += starts) {
    const [from, to] = [edge(strides), edge(strides + starts)];
    bars.push({ from, to, height: countBelow(sorted, to) - countBelow(sorted, from) });
  }
  return { bars, position };
}

// The statistics that are read from the sorted list: median, quartiles, modes and range.
import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { repeats, valueAt } from '../../numeric/column.js';
import { abridged, chain, withDecimal, writeNumber } from './writing.js';

export const FULL_LIST = 24;
const MOST_FREQUENT_ROWS = 6;

const quartile = (number) => W.subscript(W.sym('Q'), W.num(number));

const writtenAt = (column, index) => writeNumber(valueAt(column, index), column.notation);

/** The median of the `count` values from index `from`, with the line that shows its place among them. */
function middleOf(column, from, count, name) {
  const [low, high] = [from + Math.floor((count - 1) / 2), from + Math.floor(count / 2)];
  const value = Q.mul(Q.add(valueAt(column, low), valueAt(column, high)), Q.HALF);
  const forms = withDecimal(writeNumber(value, column.notation), value);

  const [first, last] = count <= FULL_LIST ? [from, from + count - 1] : [low - 2, high + 2];
  const shown = Array.from({ length: last - first + 1 }, (_, i) => writtenAt(column, first + i));
  const middle = shown.slice(low - first, high - first + 1);
  const context = W.list(...(count <= FULL_LIST ? shown : [W.ELLIPSIS, ...shown, W.ELLIPSIS]));
  const result = W.eq(name, ...forms);
  if (low === high)
    return { value, result, isOdd: true, line: count > 1 ? W.lines(context, result) : result, changed: middle };

  const [a, b] = [writtenAt(column, low), writtenAt(column, high)];
  const average = W.div(W.add(a, b.type === 'neg' ? W.group(b) : b), W.num(2));
  return { value, result, isOdd: false, line: W.lines(context, chain(name, average, ...forms)), changed: middle };
}

function noteMiddle(work, rule, params, { line, changed, isOdd }) {
  work.note(rule, params, line, { changed, claim: isOdd ? 'definition' : 'statement' });
}

export function noteMedian(work, column) {
  const n = column.wholes.length;
  const median = middleOf(column, 0, n, quartile(2));
  const place = Math.ceil(n / 2);
  const rule = median.isOdd ? 'statistics.median.odd' : 'statistics.median.even';
  noteMiddle(work, rule, { n, place, next: place + 1 }, median);
  return median;
}

/** The medians of the halves, with the middle value left out. */
export function noteQuartiles(work, column) {
  const n = column.wholes.length;
  const half = Math.floor(n / 2);
  const lower = middleOf(column, 0, half, quartile(1));
  const upper = middleOf(column, n - half, half, quartile(3));
  const rule = n % 2 ? 'statistics.quartile.lowerOdd' : 'statistics.quartile.lowerEven';
  noteMiddle(work, rule, { half, name: quartile(1) }, lower);
  noteMiddle(work, 'statistics.quartile.upper', { half, name: quartile(3) }, upper);
  return [lower, upper];
}

/** Returns the indexes of the modes in the column, and their list to show. */
export function noteModes(work, column) {
  const runs = repeats(column);
  if (runs.length === 0) {
    work.note('statistics.mode.none');
    return { indexes: [] };
  }
  const times = runs.reduce((most, { count }) => Math.max(most, count), 0);
  const modes = runs.filter(({ count }) => count === times);
  const others = runs.filter(({ count }) => count < times).sort((a, b) => b.count - a.count || a.index - b.index);
  const rows = [...modes, ...others]
    .slice(0, MOST_FREQUENT_ROWS)
    .map(({ index, count }) => [writtenAt(column, index), W.num(count)]);
  if (runs.length > rows.length) rows.push([W.ELLIPSIS, W.ELLIPSIS]);

  const list = W.list(...abridged(modes.length, 4 * FULL_LIST, (i) => writtenAt(column, modes[i].index)));
  work.note(
    modes.length > 1 ? 'statistics.mode.several' : 'statistics.mode.one',
    { times, modes: modes.length },
    list,
    {
      claim: 'definition',
      table: runs.length > 1 ? { head: [W.sym('x'), msg('statistics.label.frequency')], rows } : undefined,
    },
  );
  return { indexes: modes.map(({ index }) => index), list };
}

export function noteRange(work, column) {
  const last = column.wholes.length - 1;
  const value = Q.sub(valueAt(column, last), valueAt(column, 0));
  const [min, max] = [writtenAt(column, 0), writtenAt(column, last)];
  const forms = withDecimal(writeNumber(value, column.notation), value);
  work.note('statistics.range', { min, max }, W.eq(W.sub(max, min), ...forms));
  return { value, result: forms.length > 1 ? W.eq(...forms) : forms[0] };
}

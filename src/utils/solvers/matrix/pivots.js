// Chooses pivots as a person would: a 1 if there is one, and otherwise whatever keeps fractions away.
import * as Q from '../../number/rational.js';
import { columnOf } from './writing.js';

const isWhole = (value) => value !== undefined && value.d === 1;

/** Lower is easier to work with. In decimals the largest entry is the safest. */
function awkwardness(arithmetic, cell, column) {
  if (!arithmetic.exact) return -Math.abs(arithmetic.toNumber(cell));
  const value = arithmetic.toFraction(cell);
  if (!value) return cell.tree.type === 'add' ? 4 : 3;
  if (Q.isOne(Q.abs(value))) return Q.isOne(value) ? 0 : 1;
  const divides = (other) => isWhole(other) && other.n % value.n === 0;
  return isWhole(value) && column.map(arithmetic.toFraction).every(divides) ? 2 : 3;
}

/** A row below, and the whole multiple of it, whose subtraction turns the pivot into 1 or −1. */
function routeToOne(arithmetic, [pivot, ...below]) {
  const value = arithmetic.toFraction(pivot);
  const routes = [1, -1].flatMap((goal) =>
    below.map(arithmetic.toFraction).flatMap((other, i) => {
      const factor = isWhole(value) && isWhole(other) ? (value.n - goal) / other.n : NaN;
      return Number.isInteger(factor) && Math.abs(factor) <= 3 ? [{ offset: i + 1, factor, goal }] : [];
    }),
  );
  return routes[0];
}

/** Brings a good pivot to `place` from the rows at and below it. False if they have only zeros in that column. */
export function preparePivot(arithmetic, work, place, { scales = false } = {}) {
  const [row, column] = place;
  const entries = columnOf(work.rows.slice(row), column);
  const ratings = entries.map((cell) => (arithmetic.isZero(cell) ? Infinity : awkwardness(arithmetic, cell, entries)));
  const easiest = Math.min(...ratings);
  if (easiest === Infinity) return false;

  // Without a row to scale, a pivot that divides its column is as good as a 1.
  const isGoodEnough = arithmetic.exact && !scales && ratings[0] <= 2;
  const offset = isGoodEnough ? 0 : ratings.indexOf(easiest);
  if (offset > 0) {
    const rule = ratings[0] === Infinity ? 'matrix.rows.swapZero' : 'matrix.rows.swapBetter';
    work.swap(rule, { pivot: entries[offset].tree, row: row + offset + 1 }, place, row + offset);
  }
  const route = easiest === 3 && routeToOne(arithmetic, columnOf(work.rows.slice(row), column));
  if (route) {
    const params = { pivot: entries[offset].tree, goal: arithmetic.of(Q.of(route.goal)).tree };
    work.subtract('matrix.rows.makeOne', params, row, row + route.offset, arithmetic.of(Q.of(route.factor)), place);
  }
  return true;
}

export function clearBelow(work, place) {
  for (let target = place[0] + 1; target < work.rows.length; target++) work.clear(place, target);
}

// Zeros of a continuous function, from its values at given points.
import { spend } from '../number/budget.js';
import { SHORT_LIST, shortSort } from '../number/shortSort.js';

const MAX_STEPS = 800;
const LOOP_COST = 0.25;
// Rounding blurs a repeated root over a short stretch. A longer one is underflow, or a curve that hugs the axis.
const WIDEST_BLUR = 0.1;

export const samePoint = (a, b) => Math.abs(a - b) <= 1e-11 * Math.max(Math.abs(a), Math.abs(b));

const byValue = (a, b) => a - b;

/** Sorted, without repeats. A typed array sorts a long list without calling back, which is much faster on Hermes. */
export function ascending(points) {
  const sorted = points.length > SHORT_LIST ? new Float64Array(points).sort() : shortSort(points.slice(), byValue);
  const result = [];
  for (let i = 0; i < sorted.length; i++) if (i === 0 || sorted[i] !== sorted[i - 1]) result.push(sorted[i] + 0);
  return result;
}

/** The zero of f between two points where its signs differ. Secant steps (the Illinois rule) hasten the bisection. */
function bisect(f, from, to, cost) {
  let low = from;
  let high = to;
  let atLow = f(low);
  let atHigh = f(high);
  let lastMoved = 0;
  for (let i = 1; i <= MAX_STEPS; i++) {
    spend(cost + LOOP_COST);
    // Kept off the ends, so that once the secant has found the zero the next step closes the bracket.
    const least = Number.EPSILON * Math.max(Math.abs(low), Math.abs(high));
    const secant = Math.min(high - least, Math.max(low + least, low - (atLow * (high - low)) / (atHigh - atLow)));
    const middle = low < 0 && high > 0 ? 0 : i % 4 && secant > low && secant < high ? secant : (low + high) / 2;
    const value = f(middle);
    if (!value || high - low <= 2 * Number.EPSILON * Math.abs(middle)) return middle;
    if (value > 0 === atLow > 0) {
      if (lastMoved < 0) atHigh /= 2;
      low = middle;
      atLow = value;
      lastMoved = -1;
    } else {
      if (lastMoved > 0) atLow /= 2;
      high = middle;
      atHigh = value;
      lastMoved = 1;
    }
  }
  return low;
}

/** 8 rather than 8.000000000000002, where that is no worse a zero. */
function tidied(x, isZero) {
  const short = Number(x.toPrecision(8));
  return samePoint(short, x) && isZero(short) ? short : x;
}

/**
 * `curve` is {f, isZero, cost}: `isZero(x)` says that f(x) is lost in rounding, and `cost` is the work of one value.
 * `turns` are the zeros of f′, where f may touch the axis, and between which it crosses at most once.
 * Returns {zeros, flat}, without zeros at the two outer points. `flat` says that f is 0 throughout.
 */
export function signChanges({ f, isZero, cost }, grid, turns) {
  const xs = [];
  const signs = [];
  spend((cost + LOOP_COST) * (grid.length + turns.length));
  const points = turns.length ? ascending(grid.concat(turns)) : grid;
  for (let i = 0; i < points.length; i++) {
    const value = f(points[i]);
    if (Number.isNaN(value)) continue;
    xs.push(points[i]);
    signs.push(Math.sign(value));
  }

  const isTurn = new Set(turns);
  const isZeroAt = (i) => i >= 0 && i < xs.length && (signs[i] === 0 || isZero(xs[i]));
  const zeros = [];
  for (let i = 0; i < xs.length; i++) {
    const crosses = i + 1 < xs.length && signs[i] * signs[i + 1] < 0;
    if (!crosses && signs[i] !== 0 && !isTurn.has(xs[i])) continue;
    let first = isZeroAt(i) ? i : crosses && isZeroAt(i + 1) ? i + 1 : -1;
    if (first < 0) {
      if (!crosses) continue;
      zeros.push(tidied(bisect(f, xs[i], xs[i + 1], cost), isZero));
      continue;
    }
    for (i = first; isZeroAt(i + 1);) i++;
    while (isZeroAt(first - 1)) first--;
    if (first === 0 && i === xs.length - 1) return { zeros, flat: i > 0 };
    if (first === 0 || i === xs.length - 1) continue;

    const run = xs.slice(first, i + 1);
    const middle = run[run.length >> 1];
    if (signs[first - 1] !== signs[i + 1] || xs[i] - xs[first] <= WIDEST_BLUR * Math.max(1, Math.abs(middle)))
      zeros.push(run.includes(0) ? 0 : (run.find((x) => isTurn.has(x)) ?? middle));
  }
  return { zeros, flat: false };
}

// Zeros of a continuous function, from its values at given points.
import { spend } from '../number/budget.js';

const MAX_HALVINGS = 400;
// Rounding blurs a repeated root over a short stretch. A longer one is underflow, or a curve that hugs the axis.
const WIDEST_BLUR = 0.1;

export const samePoint = (a, b) => Math.abs(a - b) <= 1e-11 * Math.max(Math.abs(a), Math.abs(b));
export const ascending = (points) => [...new Set(points)].sort((a, b) => a - b);

/** The zero of f between two points where its signs differ. */
function bisect(f, from, to) {
  const startsPositive = f(from) > 0;
  let low = from;
  let high = to;
  for (let i = 0; i < MAX_HALVINGS; i++) {
    const middle = low < 0 && high > 0 ? 0 : (low + high) / 2;
    const value = f(middle);
    if (!value || middle === low || middle === high) return middle;
    if (value > 0 === startsPositive) low = middle;
    else high = middle;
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
  spend(cost * (grid.length + turns.length));
  for (const x of turns.length ? ascending([...grid, ...turns]) : grid) {
    const value = f(x);
    if (Number.isNaN(value)) continue;
    xs.push(x);
    signs.push(Math.sign(value));
  }

  const isTurn = new Set(turns);
  const isZeroAt = (i) => i >= 0 && i < xs.length && (signs[i] === 0 || isZero(xs[i]));
  const zeros = [];
  for (let i = 0; i < xs.length; i++) {
    const crosses = signs[i] * signs[i + 1] < 0;
    if (!crosses && signs[i] !== 0 && !isTurn.has(xs[i])) continue;
    let first = isZeroAt(i) ? i : crosses && isZeroAt(i + 1) ? i + 1 : -1;
    if (first < 0) {
      if (!crosses) continue;
      spend(cost * 50);
      zeros.push(tidied(bisect(f, xs[i], xs[i + 1]), isZero));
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

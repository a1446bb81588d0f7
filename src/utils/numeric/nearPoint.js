// Values of a written tree beside a point. `where` is {variable, point, direction}, as for withExpansion.
import { isInfinitePoint } from '../algebra/series/expansion.js';
import { evaluateConstant } from '../expr/compile.js';
import { measure } from '../expr/measure.js';

// Nearest first, and unlike any number that a problem would single out.
const GAPS = [1.3719e-40, 1.3719e-12, 1.3719e-8, 1.3719e-5, 0.0013719, 0.013719, 0.073719, 0.31719];
const EXTRAPOLATION_SAMPLES = 12;
const SETTLED = 1e-8;

/** The x at a distance `gap` from a point, or at 1/gap towards a point at infinity. */
function xBeside({ point, direction }, gap) {
  if (isInfinitePoint(point)) return -direction / gap;
  const centre = evaluateConstant(point);
  return gap > 1e-13 * Math.abs(centre) ? centre + direction * gap : undefined;
}

/** The first answer that `ask(x)` gives, trying the nearest x first. */
export function askNearest(where, ask) {
  for (const gap of GAPS) {
    const x = xBeside(where, gap);
    const answer = x === undefined ? undefined : ask(x);
    if (answer !== undefined) return answer;
  }
  return undefined;
}

/** 1 or −1 at the nearest x where rounding does not hide it. */
export const signNear = (tree, where) =>
  askNearest(where, (x) => {
    const { value, error, doubtful } = measure(tree, where.variable, x);
    return !doubtful && Math.abs(value) > 16 * error ? Math.sign(value) : undefined;
  });

/** Whether the tree is plainly without a value at some x beside the point. */
export const hasGapNear = (tree, where) =>
  askNearest(where, (x) => {
    const { value, doubtful } = measure(tree, where.variable, x);
    return (!doubtful && Number.isNaN(value)) || undefined;
  });

/** Where the values on one side settle, by Richardson extrapolation; undefined if they do not. */
export function extrapolate(tree, where) {
  const samples = [];
  let row = [];
  let calmRows = 0;
  for (let k = 0; k < EXTRAPOLATION_SAMPLES && calmRows < 2; k++) {
    const { value, error, doubtful } = measure(tree, where.variable, xBeside(where, 0.13719 / 2 ** k) ?? NaN);
    if (doubtful || !(error < SETTLED * Math.max(1, Math.abs(value)))) return undefined;
    const next = [value];
    row.forEach((earlier, j) => next.push(next[j] + (next[j] - earlier) / (2 ** (j + 1) - 1)));
    calmRows = Math.abs(next[k] - row[k - 1]) < SETTLED * Math.max(1, Math.abs(next[k])) ? calmRows + 1 : 0;
    samples.push(value);
    row = next;
  }
  if (calmRows < 2) return undefined;
  const estimate = row[row.length - 1];
  const allowed = Math.abs(samples[0] - estimate) + SETTLED * Math.max(1, Math.abs(estimate));
  const staysClose = askNearest(where, (x) => {
    const { value, error, doubtful } = measure(tree, where.variable, x);
    return !doubtful && error < allowed ? Math.abs(value - estimate) <= 2 * allowed : undefined;
  });
  if (!staysClose) return undefined;
  return Math.abs(estimate) < SETTLED ? 0 : estimate;
}

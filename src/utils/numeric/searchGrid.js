// Where to look for sign changes. The points follow the expression, so the zeros found do not depend on the view.
import { spend } from '../number/budget.js';
import { compile } from '../expr/compile.js';
import { collect, mentions } from '../expr/traverse.js';
import { ascending } from './signChanges.js';

const WAVE = /^(sin|cos|tan|sec|csc|cot)$/;
const EVEN_CELLS = 96;
const LARGEST_PHASE_STEP = 1;
// Homework happens near the origin, however wide the view.
const NEAR_ORIGIN = [0, ...Array.from({ length: 60 }, (_, i) => 0.0013 * 1.6 ** i).flatMap((x) => [x, -x])];
const APPROACH = [0.3, 0.1, 1e-2, 1e-4, 1e-8, 1e-12, 1e-100];

/** The angles inside the tree's trigonometric functions, as functions of the variable. */
export const phasesOf = (tree, variable) =>
  collect(tree, (node) => node.type === 'fn' && WAVE.test(node.name) && mentions(node, variable)).map((node) =>
    compile(node.args[0], variable),
  );

/** The points that are worth trying anywhere from `from` to `to`. */
export function baseGrid(from, to) {
  const points = NEAR_ORIGIN.filter((x) => x > from && x < to);
  points.push(from, to);
  for (let i = 1; i < EVEN_CELLS; i++) points.push(from + ((to - from) * i) / EVEN_CELLS);
  return ascending(points);
}

/** The points strictly between two singular points, closing in on each. Either may be infinite, for none. */
export function gridBetween(base, left, right) {
  const reach = Math.min(right - left, base[base.length - 1] - base[0]);
  const closingIn = (end, direction) =>
    APPROACH.map((share) => end + direction * share * reach).filter(
      (x) => Math.abs(x - end) > 1e-14 * Math.abs(end) && x > base[0] && x < base[base.length - 1],
    );
  spend(base.length / 8);
  const inside = base.filter((x) => x > left && x < right);
  return ascending([...inside, ...closingIn(left, 1), ...closingIn(right, -1)]);
}

/** Halves cells until no wave can hide in one. Returns undefined if that takes more than `limit` points. */
export function followWaves(grid, phases, limit) {
  const sliver = 1e-7 * (grid[grid.length - 1] - grid[0]);
  let points = grid;
  for (const phase of phases) {
    spend(points.length / 2);
    const angles = points.map(phase);
    const turning = angles.reduce((sum, angle, i) => sum + (Math.abs(angle - angles[i - 1]) || 0), 0);
    // An angle still on the move right beside a singular point, as in sin(ln x), never stops.
    const isEndless = (i) =>
      points[i] - points[i - 1] < sliver && Math.abs(angles[i] - angles[i - 1]) > LARGEST_PHASE_STEP;
    if (turning > limit * LARGEST_PHASE_STEP || isEndless(1) || isEndless(points.length - 1)) return undefined;

    const finer = points.slice(0, 1);
    const fill = (a, atA, b, atB) => {
      if (finer.length > limit) return;
      const middle = (a + b) / 2;
      if (Math.abs(atB - atA) > LARGEST_PHASE_STEP && middle > a && middle < b) {
        spend();
        const atMiddle = phase(middle);
        fill(a, atA, middle, atMiddle);
        fill(middle, atMiddle, b, atB);
      } else finer.push(b);
    };
    for (let i = 1; i < points.length; i++) fill(points[i - 1], angles[i - 1], points[i], angles[i]);
    points = finer;
  }
  return points.length > limit ? undefined : points;
}

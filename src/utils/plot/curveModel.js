import { withinBudget } from '../number/budget.js';
import { singularPoints } from '../numeric/singularPoints.js';
import { valueNear } from '../numeric/valueNear.js';
import { sampleCurve } from './sampleCurve.js';
import { isInView } from './viewport.js';

const BREAKS_BUDGET = 1500;
const MOST_BREAKS = 120;
const MOST_HOLES = 12;

/** Where a written tree's curve must not be joined. Undefined if they are too many to find. */
export function breaksOf(tree, variable, from, to) {
  const breaks = withinBudget(BREAKS_BUDGET, () => singularPoints(tree, variable, from, to));
  return breaks?.length <= MOST_BREAKS ? breaks : undefined;
}

/**
 * The {lines, holes} of f on a frame, from `from` to `to`. With the `tree` and `variable` that f was compiled from,
 * lines break at its singular points, and `holes` are the points [x, y] that the curve reaches but does not include.
 */
export function curveModel({ f, tree, variable, from = -Infinity, to = Infinity }, frame) {
  const range = { from: Math.max(from, frame.view.xMin), to: Math.min(to, frame.view.xMax) };
  if (!(range.from < range.to)) return { lines: [], holes: [] };
  const breaks = tree && breaksOf(tree, variable, range.from, range.to);
  const { lines, ends } = sampleCurve(f, frame, { ...range, breaks });
  const seen = ends.filter(
    ([x, y], i) =>
      isInView(frame.view, x, y) && !(x === ends[i - 1]?.[0] && Math.abs(y - ends[i - 1][1]) * frame.yScale < 2),
  );
  const holes = seen.length > MOST_HOLES ? [] : seen.filter(([x]) => Number.isNaN(valueNear(tree, variable, x)));
  return { lines, holes };
}

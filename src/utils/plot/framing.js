// Chooses a view that shows what matters about some functions.
import { withinBudget } from '../number/budget.js';
import { compile } from '../expr/compile.js';
import { slopeOf } from '../expr/slope.js';
import { plugIn } from '../expr/traverse.js';
import { sym } from '../expr/written.js';
import { floatCoefficients } from '../numeric/polynomialTurns.js';
import { findRoots } from '../numeric/roots.js';
import { breaksOf } from './curveModel.js';
import { moveView, viewAround } from './viewport.js';

const SEARCH_BUDGET = 3000;
const NEAREST_LANDMARKS = 5;
const SAMPLES = 60;
const TALLEST = 1e300;

/** The roots, turning points and singular points nearest to `centre`. */
function landmarks(tree, variable, centre) {
  for (const reach of floatCoefficients(tree, variable) ? [1e6] : [12, 1000]) {
    const range = [centre - reach, centre + reach];
    const zeros = (of) => withinBudget(SEARCH_BUDGET, () => findRoots(of, variable, ...range)) ?? [];
    const found = new Set([
      ...zeros(tree),
      ...zeros(slopeOf(tree, variable)),
      ...(breaksOf(tree, variable, ...range) ?? []),
    ]);
    if (found.size > 0)
      return [...found].sort((a, b) => Math.abs(a - centre) - Math.abs(b - centre)).slice(0, NEAREST_LANDMARKS);
  }
  return [];
}

/** The heights that the curve spends most of the range at, so that a pole or a steep tail cannot flatten the rest. */
function usualHeights(f, from, to) {
  const heights = Array.from({ length: SAMPLES }, (_, i) => f(from + ((to - from) * (i + 0.5)) / SAMPLES))
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const share = (part) => heights[Math.round(part * (heights.length - 1))];
  const reach = 1.5 * (share(0.75) - share(0.25));
  return [Math.max(share(0), share(0.25) - reach), Math.min(share(1), share(0.75) + reach)];
}

/**
 * A view of written trees in `variable`, with the x-axis in it. It holds every x in `xs` and every y in `ys`, and the
 * curves' heights at `xs`. Unless `xMin` and `xMax` fix its width, it also takes in the landmarks nearest to `xs`.
 */
export function frameFunctions(trees, variable, { xs = [], ys = [], xMin, xMax } = {}) {
  const wanted = xs.filter(Number.isFinite);
  const centre = wanted.length ? (Math.min(...wanted) + Math.max(...wanted)) / 2 : 0;
  let across = { xMin, xMax };
  if (xMin === undefined) {
    const marks = [...wanted, ...trees.flatMap((tree) => landmarks(tree, variable, centre))];
    const [low, high] = marks.length ? [Math.min(...marks), Math.max(...marks)] : [0, 0];
    const room = high > low ? 0.3 * (high - low) : Math.max(3, Math.abs(low) / 4);
    across = { xMin: low - room, xMax: high + room };
  }
  const heights = trees.flatMap((tree) => {
    const f = compile(tree, variable);
    const usual = usualHeights(f, across.xMin, across.xMax);
    // At a pole, rounding gives a huge height rather than none.
    const isSettled = (x) => Math.abs(f(x)) < 1e12 * Math.max(1, Math.abs(usual[0]), Math.abs(usual[1]));
    return [...usual, ...wanted.filter(isSettled).map(f)];
  });
  return { ...viewAround([], [0, ...ys, ...heights.filter((y) => Math.abs(y) < TALLEST)]), ...across };
}

/** A view of curves [{tree, variable}] within the limits of zooming. */
export function frameCurves(curves) {
  const trees = curves.map(({ tree, variable }) => plugIn(tree, variable, sym('x')));
  return moveView(frameFunctions(trees, 'x'), {});
}

// The points of interest on graphs: roots, y-intercepts and intersections.
import * as Q from '../../number/rational.js';
import { withinBudget } from '../../number/budget.js';
import { msg } from '../../expr/message.js';
import { plugIn } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { searchRoots } from '../../numeric/roots.js';
import { valueNear } from '../../numeric/valueNear.js';

const SEARCH_BUDGET = 8000;
// More than this on one curve would hide it.
const MOST_MARKED = 24;

/** A whole number is written as one, so that it follows = rather than ≈. */
const coordinate = (value) => W.rounded(Number.isSafeInteger(value) ? Q.of(value) : value);

export function rootsBetween({ expression: { tree, variable }, xMin, xMax }) {
  const { roots, complete } = searchRoots(tree, variable, xMin.approx, xMax.approx);
  if (!complete) return { status: 'unsolved', results: [{ text: msg('graph.tooMany') }] };
  const math = roots.length > 0 && W.list(...roots.map((root) => W.eq(W.sym(variable), coordinate(root))));
  return {
    method: { text: msg('graph.features.method') },
    results: [math ? { math } : { text: msg('graph.features.none') }],
    values: { roots },
  };
}

/**
 * `curves` is [{id, tree, variable}]. Returns {points, crowded}, where a point is {kind, x, y, curves, at} with `at`
 * its written coordinates, in order of x. `crowded` says that some were left out, being too many.
 */
export function pointsOfInterest(curves, { xMin, xMax, yMin, yMax }) {
  const points = [];
  let crowded = false;

  function mark(kind, x, y, ...on) {
    if (y >= yMin && y <= yMax) points.push({ kind, x, y, curves: on, at: W.tuple(coordinate(x), coordinate(y)) });
  }
  function zerosOf(tree, variable) {
    const found = withinBudget(SEARCH_BUDGET, () => searchRoots(tree, variable, xMin, xMax));
    const fits = found?.complete && found.roots.length <= MOST_MARKED;
    crowded ||= !fits;
    return fits ? found.roots : [];
  }

  curves.forEach((curve, i) => {
    const { tree, variable } = curve;
    if (yMin <= 0 && yMax >= 0) zerosOf(tree, variable).forEach((x) => mark('root', x, 0, curve));
    if (xMin <= 0 && xMax >= 0) mark('intercept', 0, valueNear(tree, variable, 0), curve);
    for (const other of curves.slice(0, i)) {
      const gap = W.sub(tree, plugIn(other.tree, other.variable, W.sym(variable)));
      zerosOf(gap, variable).forEach((x) => mark('intersection', x, valueNear(tree, variable, x), other, curve));
    }
  });
  return { points: points.sort((a, b) => a.x - b.x || a.y - b.y), crowded };
}

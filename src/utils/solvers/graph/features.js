// The points of interest on graphs: roots, y-intercepts and intersections.
import { withinBudget } from '../../number/budget.js';
import { msg } from '../../expr/message.js';
import { plugIn } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { searchRoots } from '../../numeric/roots.js';
import { valueNear } from '../../numeric/valueNear.js';
import { coordinate } from './decimals.js';

const SEARCH_BUDGET = 8000;
// More than this on one curve would hide it.
const MOST_MARKED = 24;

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
 * `curves` is [{tree, variable}]. Returns {points, crowded}, where a point is {key, kind, x, y, curves, pair} with `pair`
 * its written coordinates, in order of x. `crowded` holds the trees whose zeros were too many to mark.
 */
export function pointsOfInterest(curves, { xMin, xMax, yMin, yMax }) {
  const points = [];
  const crowded = [];

  function mark(kind, x, y, ...on) {
    if (!(y >= yMin && y <= yMax)) return;
    const key = [kind, x.toPrecision(8), ...on.map((curve) => curves.indexOf(curve))].join();
    points.push({ key, kind, x, y, curves: on, pair: W.tuple(coordinate(x), coordinate(y)) });
  }
  function zerosOf(tree, variable) {
    const found = withinBudget(SEARCH_BUDGET, () => searchRoots(tree, variable, xMin, xMax));
    const fits = found?.complete && found.roots.length <= MOST_MARKED;
    if (!fits) crowded.push(tree);
    return fits ? found.roots : [];
  }

  curves.forEach((curve, i) => {
    const { tree, variable } = curve;
    if (yMin <= 0 && yMax >= 0) zerosOf(tree, variable).forEach((x) => mark('root', x, 0, curve));
    if (xMin <= 0 && xMax >= 0) mark('intercept', 0, valueNear(tree, variable, 0), curve);
    for (const other of curves.slice(0, i)) {
      if (crowded.includes(tree) || crowded.includes(other.tree)) continue;
      const gap = W.sub(tree, plugIn(other.tree, other.variable, W.sym(variable)));
      zerosOf(gap, variable).forEach((x) => mark('intersection', x, valueNear(tree, variable, x), other, curve));
    }
  });
  return { points: points.sort((a, b) => a.x - b.x || a.y - b.y), crowded };
}

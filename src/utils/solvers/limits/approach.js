import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { signNear } from '../../numeric/nearPoint.js';
import { seriesLimit } from '../../numeric/seriesLimit.js';
import { directionsOf } from '../../steps/claims/sameLimit.js';
import { derive } from '../../steps/derivation.js';
import { outcomeTree } from './outcome.js';

/** How the variable moves: towards `point` {tree, exact, approx}, from `side`. */
export function createApproach(variable, point, side) {
  const isInfinite = !Number.isFinite(point.approx);
  const limit = (tree) => W.limit(tree, variable, point.tree, isInfinite ? 'both' : side);
  const near = limit(W.sym(variable));
  const places = directionsOf(near).map((direction) => ({ variable, point: point.tree, direction }));

  function agreed(ask) {
    const [first, second = first] = places.map(ask);
    return first === second ? first : undefined;
  }

  return {
    variable,
    x: C.sym(variable),
    point,
    side: near.side,
    isInfinite,
    places,
    limit,
    spareLetter: W.sym(variable === 'u' ? 'v' : 'u'),
    /** x < a or x > a. */
    sideTree: (direction) => W.relation(W.sym(variable), direction < 0 ? '<' : '>', point.tree),
    // The goals in progress and the tendencies found so far.
    open: [],
    tendencies: new Map(),
    from: (oneSide) => createApproach(variable, point, oneSide),
    derive: (tree) => derive(limit(tree), { claim: 'sameLimit', variable, near }),
    /** The sign that `tree` keeps on every side, if it keeps one. */
    signOf: (tree) => agreed((place) => signNear(tree, place)),
    /** A quick look ahead, to choose a technique by. */
    peek: (tree) => seriesLimit(tree, places[0]),
    /** "lim tree = value". Where the sign depends on the side, it is the size that grows. */
    equation: (tree, outcome) => W.eq(limit(outcome.kind === 'huge' ? W.abs(tree) : tree), outcomeTree(outcome)),
  };
}

/** Options for a side calculation about limits, which the check of plain statements cannot follow. */
export const ABOUT_LIMITS = { claim: 'sameLimit' };
/** Options for a line that only names the limit to work on next. */
export const HEADING = { claim: 'definition' };

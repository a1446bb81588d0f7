// Cuts a range of integration into pieces on which the integrand is smooth.
import { measure } from '../expr/measure.js';
import { valueNear } from './valueNear.js';
import { zeroSearch } from './zeroSearch.js';

const MAX_CUTS = 24;
const WINDOW = 60;
// Off centre, since the middle of a range is often a special point.
const INSIDE_SHARE = 0.48163;

/** A point between two others, either of which may be infinite. */
export function pointBetween(from, to) {
  if (Number.isFinite(to - from)) return from + INSIDE_SHARE * (to - from);
  if (Number.isFinite(from)) return from + INSIDE_SHARE * (1 + Math.abs(from));
  return Number.isFinite(to) ? to - INSIDE_SHARE * (1 + Math.abs(to)) : INSIDE_SHARE;
}

function cutsOf(tree, variable, from, to) {
  const search = zeroSearch(variable, from, to);
  const points = search.singular(tree);
  if (search.isComplete() && points.length <= MAX_CUTS) return { points, complete: true };
  // Endless corners or poles: those in one stretch stand for the rest.
  const start = Number.isFinite(from) ? from : Math.min(0, to - WINDOW);
  const near = Number.isFinite(to - from) ? points : zeroSearch(variable, start, start + WINDOW).singular(tree);
  return { points: near.slice(0, MAX_CUTS), complete: false };
}

/**
 * Returns {pieces, complete, gap}. A piece is {from, to}, each {x, open}: an end is open where it is infinite or the
 * integrand has no value there. `complete` is false if there were too many cuts to make them all, and `gap` is a
 * piece along which the integrand has no value at all.
 */
export function integralPieces(tree, variable, from, to) {
  const { points, complete } = cutsOf(tree, variable, from, to);
  const isOpen = (x) => !Number.isFinite(x) || (points.includes(x) && !Number.isFinite(valueNear(tree, variable, x)));
  const ends = [from, ...points.filter((x) => x > from && x < to), to].map((x) => ({ x, open: isOpen(x) }));
  const pieces = ends.slice(1).map((end, i) => ({ from: ends[i], to: end }));
  const isMissing = ({ value, doubtful }) => Number.isNaN(value) && !doubtful;
  const isGap = (piece) => isMissing(measure(tree, variable, pointBetween(piece.from.x, piece.to.x)));
  return { pieces, complete, gap: pieces.find(isGap) };
}

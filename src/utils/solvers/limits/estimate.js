// The last resort: where the values settle, if they do so on each side by itself.
import { extrapolate } from '../../numeric/nearPoint.js';
import { limitsAgree, seriesLimit } from '../../numeric/seriesLimit.js';
import { some } from '../../expr/traverse.js';
import { isPeriodic } from './oscillation.js';

const TOLERANCE = 1e-6;

const isClose = (a, b) => Math.abs(a - b) <= TOLERANCE * Math.max(1, Math.abs(a));

function fromValues(tree, approach) {
  // A table steps over the poles and peaks of a wave that never ends.
  const isEndless = (node) =>
    isPeriodic(node) && approach.places.some((place) => !Number.isFinite(seriesLimit(node.args[0], place)));
  if (some(tree, isEndless)) return undefined;
  const sides = approach.places.map((place) => {
    const approx = extrapolate(tree, place);
    const isSound = approx !== undefined && isClose(approx, seriesLimit(tree, place) ?? approx);
    return isSound ? { kind: 'finite', approx } : undefined;
  });
  if (!sides.every(Boolean)) return undefined;
  const [left, right = left] = sides;
  return isClose(left.approx, right.approx) ? left : { kind: 'none', why: 'sides', left, right };
}

/**
 * An outcome with no `exact`, or undefined. It may not contradict what exact working came to, since no table
 * sees that 3.141592653589793 is not π.
 */
export function estimateLimit(tree, approach, worked) {
  const outcome = fromValues(tree, approach);
  if (!outcome || !worked) return outcome;
  const agrees = outcome.kind === worked.kind && limitsAgree(outcome.approx, worked.approx, TOLERANCE);
  return agrees ? outcome : undefined;
}

import { compile } from '../expr/compile.js';
import { slopeOf } from '../expr/slope.js';
import { valueNear } from './valueNear.js';

const DISTANCES = [2 ** -16, 2 ** -24, 2 ** -32];

/** Where the slopes on one side of x are heading, by Aitken's extrapolation, and how far they have still to go. */
function slopeFromSide(slope, x, direction) {
  const [far, middle, near] = DISTANCES.map((h) => slope(x + direction * h * Math.max(1, Math.abs(x))));
  const [first, second] = [middle - far, near - middle];
  const noise = 1e-7 * Math.abs(far);
  if (Math.abs(second) <= noise) return { limit: near, doubt: noise };
  if (Math.abs(second) >= Math.abs(first)) return { limit: Infinity };
  const rest = (second * second) / (first - second);
  return { limit: near + rest, doubt: noise + Math.abs(rest) };
}

/**
 * The slope at a point where the tree has a value, as {slope, estimate}, or else {fault}: 'corner', 'vertical' or
 * 'edge'. Where the rules of differentiation give no value, as for x|x| at 0, the two sides decide.
 */
export function slopeNear(tree, variable, x) {
  const derivative = slopeOf(tree, variable);
  const slope = valueNear(derivative, variable, x);
  const f = compile(tree, variable);
  const nudge = 1e-11 * Math.abs(x) || 1e-100;
  if (Number.isNaN(f(x - nudge)) || Number.isNaN(f(x + nudge))) return { fault: 'edge' };
  if (!Number.isNaN(slope)) return { slope, estimate: false };

  const [left, right] = [-1, 1].map((direction) => slopeFromSide(compile(derivative, variable), x, direction));
  if (!Number.isFinite(left.limit + right.limit)) return { fault: 'vertical' };
  if (Math.abs(left.limit - right.limit) > left.doubt + right.doubt) return { fault: 'corner' };
  return { slope: Number(((left.limit + right.limit) / 2).toFixed(6)) + 0, estimate: true };
}

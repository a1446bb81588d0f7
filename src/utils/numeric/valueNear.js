// A double only stands for a point such as √2 or π/2, so whatever vanishes there within rounding counts as exactly 0.
import { spend } from '../number/budget.js';
import { FUNCTIONS } from '../expr/functions.js';
import { lower } from '../expr/lower.js';
import { measure } from '../expr/measure.js';
import { mapArgs } from '../expr/traverse.js';
import * as W from '../expr/written.js';

const MEASURE_COST = 6;
const ZERO = W.num(0);
const NO_VALUE = W.div(ZERO, ZERO);
const POINT = W.sym('□');
// Passing through a product gives the point a few roundings of error.
const ROUNDED_POINT = W.mul(POINT, W.num(1));

function measureNear(tree, variable, x) {
  spend(MEASURE_COST);
  const where = {};
  where[variable] = ROUNDED_POINT;
  return measure(tree, POINT.name, x, where);
}

const isNoise = ({ value, error }) => Number.isFinite(error) && Math.abs(value) <= 4 * error;

/** Whether the tree's value at x cannot be told from 0. */
export const vanishes = (tree, variable, x) => isNoise(measureNear(tree, variable, x));

/** The value at the point that x stands for: 0 for √(2 − x²) at √2, and NaN for tan x at π/2. */
export function valueNear(tree, variable, x) {
  const valueOf = (node) => measureNear(node, variable, x).value;
  const isZero = (node) => vanishes(node, variable, x);

  function call(node) {
    const [u] = node.args;
    const reached = FUNCTIONS[node.name].critical?.(u).find(isZero);
    if (!reached) return node;
    const isPeriodicPole = reached !== u && reached.type === 'fn';
    return isPeriodicPole ? NO_VALUE : W.fn(node.name, W.num(Math.round(valueOf(u))));
  }

  function settle(written) {
    const node = mapArgs(lower(written) ?? written, settle);
    if (node.type !== 'fn' && node.type !== 'add') return node;
    const settled = node.type === 'fn' ? call(node) : node;
    // Settling its parts drops their rounding errors, within which the whole may have vanished.
    const vanished = settled !== written && isZero(written) && !Number.isNaN(valueOf(settled));
    return vanished || isZero(settled) ? ZERO : settled;
  }

  return valueOf(settle(tree));
}

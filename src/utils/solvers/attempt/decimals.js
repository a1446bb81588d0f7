// A decimal in a student's answer counts as rounded if it has enough digits to mean something.
import * as Q from '../../number/rational.js';
import { collect, replace } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

export const FEWEST_DIGITS = 3;

const significantDigits = (text) => text.replace('.', '').replace(/^0+/, '').length;

/** For each rounded decimal in `tree`, the tree with that one raised by half a unit in its last place. */
function nudged(tree, fewestDigits = FEWEST_DIGITS) {
  return collect(tree, (node) => node.text && significantDigits(node.text) >= fewestDigits).map((node) =>
    replace(tree, node, W.num(Q.add(node.value, Q.fromDecimal('5', node.text.indexOf('.') - node.text.length)))),
  );
}

/** How far the rounded decimals in `tree` could move `valueOf(tree)`. */
function leeway(tree, valueOf, fewestDigits) {
  const value = valueOf(tree);
  return nudged(tree, fewestDigits).reduce((total, other) => total + (Math.abs(valueOf(other) - value) || 0), 0);
}

/** Whether `valueOf(tree)` is `wanted`, to the digits given. `noise` is the error in `wanted` itself. */
export const isRightToItsDigits = (tree, valueOf, wanted, noise, fewestDigits) =>
  Math.abs(valueOf(tree) - wanted) <= noise + leeway(tree, valueOf, fewestDigits);

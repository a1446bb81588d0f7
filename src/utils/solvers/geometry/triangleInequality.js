import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';

const SIGNS = { '-1': '<', 0: '=', 1: '>' };

/** The sign of a − b for two exact values, or undefined where they are too close to tell. */
export const compareExact = (a, b) => C.constantSign(C.sub(a, b));

/** `left < right`, `left = right` or `left > right`, for an order of −1, 0 or 1. */
export const comparison = (left, order, right) => W.relation(left, SIGNS[order], right);

/**
 * Holds the two shorter of the sides {a, b, c} against the longest. Returns {names, order, math}: the names from
 * longest to shortest, and an order that is 1 for a triangle, or undefined where that cannot be told.
 */
export function triangleInequality(sides) {
  const names = ['a', 'b', 'c'].sort((p, q) => compareExact(sides[q].exact, sides[p].exact) ?? 0);
  const [longest, middle, shortest] = names.map((name) => sides[name]);
  const order = compareExact(C.add(shortest.exact, middle.exact), longest.exact);
  return { names, order, math: comparison(W.add(shortest.tree, middle.tree), order, longest.tree) };
}

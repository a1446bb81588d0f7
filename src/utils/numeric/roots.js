import { samePoint } from './signChanges.js';
import { valueNear } from './valueNear.js';
import { zeroSearch } from './zeroSearch.js';

/**
 * Returns {roots, complete}: the points from `from` to `to` where a written tree is defined and zero, ascending.
 * `complete` is false where there are too many to list, as for sin(1/x), or the tree is 0 along a whole stretch.
 */
export function searchRoots(tree, variable, from, to) {
  const search = zeroSearch(variable, from, to);
  const singular = search.singular(tree);
  const roots = search
    .candidates(tree)
    .map((x) => singular.find((point) => samePoint(point, x)) ?? x)
    .filter((x) => valueNear(tree, variable, x) === 0);
  return { roots, complete: search.isComplete() };
}

export const findRoots = (tree, variable, from, to) => searchRoots(tree, variable, from, to).roots;

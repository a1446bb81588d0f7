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
  let next = 0;
  // A root that is also a singular point is judged there, since that point was found from the simpler expression.
  function judgedAt(x) {
    while (singular[next] < x && !samePoint(singular[next], x)) next++;
    return samePoint(singular[next], x) ? singular[next] : x;
  }
  const roots = search
    .candidates(tree)
    .map(judgedAt)
    .filter((x) => valueNear(tree, variable, x) === 0);
  return { roots, complete: search.isComplete() };
}

export const findRoots = (tree, variable, from, to) => searchRoots(tree, variable, from, to).roots;

import { zeroSearch } from './zeroSearch.js';

/**
 * The poles, holes, corners and domain edges of a written tree from `from` to `to`, ends included, ascending.
 * Between them the tree is smooth or else undefined throughout. `valueNear` tells which of them have a value.
 * An infinite end is searched as far as 10⁹, and of thousands of points only some are given.
 */
export const singularPoints = (tree, variable, from, to) => zeroSearch(variable, from, to).singular(tree);

// Small rewritings that clear the way for another technique.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, mapArgs, mentions, rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { noteSign } from './laws.js';

import { hasValue } from './outcome.js';
import { below, factorsOf, negated, productOf } from './product.js';

const countOf = (tree, name) => collect(tree, (node) => node.name === name).length;

export const barsIn = (tree, variable) => collect(tree, (node) => node.name === 'abs' && mentions(node, variable));

export function dropBars(goal) {
  const { tree, approach } = goal;
  const bars = barsIn(tree, approach.variable).pop();
  const inside = bars?.args[0];
  const sign = bars && typeof approach.peek(W.div(bars, inside)) === 'number' && approach.signOf(inside);
  if (!sign) return undefined;
  const d = approach.derive(tree);
  noteSign(d, inside, sign, approach);
  const plain = sign > 0 ? inside : negated(inside);
  const next = rewrite(tree, (node) => (sameTree(node, bars) ? plain : undefined));
  d.step('limit.bars', { bars, plain }, approach.limit(next));
  return goal.carryOn(d);
}

/** 1/(1/x) is x, but only once it is written so can 0 be put in. */
export function unstack(goal) {
  const { tree, approach, found } = goal;
  const hasFraction = (node) => below(factorsOf(node)).some(({ base }) => mentions(base, approach.variable));
  function flattened(node) {
    const inner = mapArgs(node, flattened);
    const [first, second] = inner.args;
    const divisor = inner.type === 'div' ? second : inner.type === 'pow' && second.type === 'neg' && first;
    return divisor && hasFraction(divisor) ? productOf(factorsOf(inner)) : inner;
  }
  const next = hasValue(found) ? flattened(tree) : tree;
  if (sameTree(next, tree)) return undefined;
  return goal.carryOn(approach.derive(tree).step('limit.oneFraction', {}, approach.limit(next)));
}

/** Like terms and powers that collect, and functions that undo each other. */
export function collectTerms(goal) {
  const { tree, approach } = goal;
  const value = toCanonical(tree);
  const isSimpler = (next) =>
    [approach.variable, 'ln'].some((name) => countOf(next, name) < countOf(tree, name)) ||
    countOf(next, 'abs') > countOf(tree, 'abs');
  const collected = toWritten(value);
  if (isSimpler(collected))
    return goal.carryOn(approach.derive(tree).step('limit.collect', {}, approach.limit(collected)));
  const expanded = tree.type === 'add' && C.size(value) < 30 && toWritten(expand(value));
  return expanded && isSimpler(expanded)
    ? goal.carryOn(approach.derive(tree).step('limit.expand', {}, approach.limit(expanded)))
    : undefined;
}

// Reads the written terms of an equation. `x` is the written unknown.
import * as Q from '../../number/rational.js';
import { mapArgs, mentions, some, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import * as P from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { product } from './constants.js';
import { sumOf } from './writer.js';

export const termsOf = (tree) => (ungroup(tree).type === 'add' ? ungroup(tree).args : [ungroup(tree)]);
export const termsOfLine = (line) => line.args.flatMap(termsOf);
export const mapTerms = (line, change) => W.eq(...line.args.map((side) => sumOf(termsOf(side).flatMap(change))));
export const coefficientsIn = (tree, x) => P.coefficientsOf(toCanonical(tree), C.sym(x.name));
export const valueOf = (factors) => product(...factors.map(toCanonical));
export const dividesBy = (tree, x) => some(tree, (node) => node.type === 'div' && mentions(node.args[1], x.name));

/** The exponent of a power, or NaN if it is not a whole number. */
export function exponentOf({ args: [, exponent] }) {
  const value = toCanonical(exponent);
  return C.isInteger(value) ? Q.toNumber(value.value) : NaN;
}

/** A term as {negative, above, below}: its sign, and its factors above and below the bar. */
export function partsOf(term) {
  const parts = { negative: false, above: [], below: [] };
  function visit(tree, here, opposite) {
    const node = ungroup(tree);
    if (node.type === 'neg') parts.negative = !parts.negative;
    if (node.type === 'div') {
      visit(node.args[0], here, opposite);
      visit(node.args[1], opposite, here);
    } else if (node.type === 'neg' || node.type === 'mul') node.args.forEach((arg) => visit(arg, here, opposite));
    else here.push(node);
  }
  visit(term, parts.above, parts.below);
  return parts;
}

/** Factors as [the value of those without the unknown, the others]. */
export const splitFactors = (factors, x) => [
  valueOf(factors.filter((factor) => !mentions(factor, x.name))),
  factors.filter((factor) => mentions(factor, x.name)),
];

/** The first node that passes `test`, children before their parent. */
export function innermost(tree, test) {
  for (const arg of tree.args) {
    const found = innermost(arg, test);
    if (found) return found;
  }
  return test(tree) ? tree : undefined;
}

const isOne = (tree) => ungroup(tree).type === 'num' && Q.isOne(ungroup(tree).value);

/** Joins a sum within a sum and a product within a product, and leaves out the 1 of 1x, x/1 and x¹. */
export function flatten(tree) {
  const node = mapArgs(tree, flatten);
  const { type, args } = node;
  if (type === 'div' || type === 'pow') return isOne(args[1]) ? args[0] : node;
  const isSpare = (arg) => type === 'mul' && isOne(arg);
  if ((type !== 'add' && type !== 'mul') || !args.some((arg) => arg.type === type || isSpare(arg))) return node;
  const parts = args.flatMap((arg) => (arg.type === type ? arg.args : isSpare(arg) ? [] : [arg]));
  return parts.length > 1 ? { ...node, args: parts } : (parts[0] ?? args[0]);
}

/** Makes one step of what `aside` did: its only step as it is, or all of them folded under `rule`. */
export function fold(work, rule, aside) {
  const { steps, line } = aside;
  if (steps.length === 1) work.step(steps[0].rule, steps[0].params, line, steps[0]);
  else work.step(rule, {}, line, { substeps: steps });
}

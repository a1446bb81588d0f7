// Small rewritings that clear the way for another technique.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, mentions, rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { noteSign } from './laws.js';
import { isInfinite } from './outcome.js';
import { factorsOf, negated, productOf, termsOf } from './product.js';

const IN_SINES = { tan: ['sin', 'cos'], cot: ['cos', 'sin'], sec: [undefined, 'cos'], csc: [undefined, 'sin'] };

const countOf = (tree, type) => collect(tree, (node) => node.type === type).length;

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

/** Like terms and powers that collect, and functions that undo each other. */
export function collectTerms(goal) {
  const { tree, approach } = goal;
  const value = toCanonical(tree);
  const isSimpler = (next) =>
    countOf(next, 'sym') < countOf(tree, 'sym') ||
    barsIn(next, approach.variable).length > barsIn(tree, approach.variable).length ||
    collect(next, (node) => node.name === 'ln').length < collect(tree, (node) => node.name === 'ln').length;
  const collected = toWritten(value);
  if (isSimpler(collected))
    return goal.carryOn(approach.derive(tree).step('limit.collect', {}, approach.limit(collected)));
  const expanded = tree.type === 'add' && C.size(value) < 30 && toWritten(expand(value));
  return expanded && isSimpler(expanded)
    ? goal.carryOn(approach.derive(tree).step('limit.expand', {}, approach.limit(expanded)))
    : undefined;
}

/** A tangent or its kin at a pole hides a quotient. */
export function toSines(goal) {
  const { tree, approach } = goal;
  const poles = termsOf(tree)
    .flatMap((term) => factorsOf(term))
    .map(({ base }) => base)
    .filter((base) => IN_SINES[base.name] && isInfinite(goal.tendencyOf(base)));
  if (poles.length === 0) return undefined;
  const quotient = ({ name, args }) => W.div(...IN_SINES[name].map((part) => (part ? W.fn(part, args[0]) : W.num(1))));
  const inSines = (term) =>
    productOf(factorsOf(rewrite(term, (node) => (poles.includes(node) ? quotient(node) : undefined))));
  const next = W.add(...termsOf(tree).map(inSines));
  const identities = W.list(...poles.map((pole) => W.eq(pole, quotient(pole))));
  return goal.carryOn(approach.derive(tree).step('limit.toSines', { identities }, approach.limit(next)));
}

/** ln a − ln b is ln(a/b), which turns ∞ − ∞ into a quotient. */
export function joinLogarithms(goal) {
  const { tree, approach } = goal;
  for (const { base } of factorsOf(tree)) {
    const terms = termsOf(base).map(toCanonical);
    const isLogarithm = (term) => C.isFn(C.withoutCoefficient(term), 'ln');
    if (terms.length < 2 || !terms.every(isLogarithm) || terms.every(C.looksNegative)) continue;
    if (!terms.some(C.looksNegative)) continue;
    const inside = terms.flatMap((term) => {
      const power = C.pow(C.withoutCoefficient(term).args[0], C.num(C.coefficientOf(term)));
      return factorsOf(toWritten(power));
    });
    const next = rewrite(tree, (node) => (node === base ? W.fn('ln', productOf(inside)) : undefined));
    return goal.carryOn(approach.derive(tree).step('limit.joinLogarithms', {}, approach.limit(next)));
  }
  return undefined;
}

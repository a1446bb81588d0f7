// Factors the denominators, cancels, and multiplies through by the lowest common denominator.
import { mentions, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { commonDenominator, overDenominator, writeFraction } from './denominators.js';
import { asWritten, factorCoefficients, factorProduct, mergeFactors, withoutFactors, writeFactors } from './factors.js';
import { coefficientsIn, dividesBy, mapTerms, partsOf, splitFactors, termsOfLine } from './terms.js';
import { ZERO, hasDecimals } from './writer.js';

/** The term as {factored, cancelled} trees, and the factors that its numerator and denominator have `shared`. */
function factorTerm(write, term, split) {
  const x = write.unknown;
  const { negative, above, below } = partsOf(term);
  const [top, bottom] = [above, below].map((factors) => factorProduct(factors, x, split));
  const shared = mergeFactors(top.factors, bottom.factors, Math.min);
  const over = (constant, upper, lower) =>
    writeFraction(write, negative ? C.neg(constant) : constant, upper, bottom.constant, writeFactors(lower));
  if (shared.length === 0) {
    const isUnchanged = sameTree(W.mul(...below), write.multiple(bottom.constant, ...writeFactors(bottom.factors)));
    const factored = isUnchanged ? term : over(...splitFactors(above, x), bottom.factors);
    return { factored, cancelled: factored, shared };
  }
  const [upper, lower] = [top, bottom].map(({ factors }) => withoutFactors(factors, shared));
  return {
    factored: over(top.constant, writeFactors(top.factors), bottom.factors),
    cancelled: over(top.constant, writeFactors(upper), lower),
    shared,
  };
}

export function factorAndCancel(work, write) {
  const x = write.unknown;
  const terms = termsOfLine(work.line).filter((term) => dividesBy(term, x));
  const denominators = terms.map((term) => W.mul(...partsOf(term).below));
  const monic = denominators.some(hasDecimals);
  const split = (tree) => factorCoefficients(write, coefficientsIn(tree, x), monic);
  const outcomes = new Map(terms.map((term) => [term, factorTerm(write, term, split)]));
  const shared = [...outcomes.values()].reduce((all, outcome) => mergeFactors(all, outcome.shared, Math.max), []);
  if (shared.length === 0 && denominators.every((tree) => sameTree(tree, denominators[0]))) return;

  const [factored, cancelled] = ['factored', 'cancelled'].map((stage) =>
    mapTerms(work.line, (term) => outcomes.get(term)?.[stage] ?? term),
  );
  work.step('equations.fractions.factor', {}, factored);
  if (shared.length) work.step('equations.fractions.cancel', { factors: W.list(...writeFactors(shared)) }, cancelled);
}

/** Does nothing unless a term with the unknown has a denominator. */
export function clearFractions(work, write) {
  const x = write.unknown;
  const terms = termsOfLine(work.line);
  if (!terms.some((term) => mentions(term, x.name) && partsOf(term).below.length > 0)) return;
  const fractions = new Map(
    terms.map((term) => {
      const parts = partsOf(term);
      return [term, { ...parts, denominator: factorProduct(parts.below, x, asWritten(x)) }];
    }),
  );
  const common = commonDenominator([...fractions.values()]);
  const multiplier = write.multiple(common.constant, ...writeFactors(common.factors));
  function spelledOut(term) {
    if (sameTree(term, ZERO)) return term;
    return term.type === 'neg' ? W.neg(W.times(multiplier, term.args[0])) : W.times(multiplier, term);
  }
  const after = mapTerms(work.line, (term) => overDenominator(write, fractions.get(term), common));
  if (C.isOne(common.constant) && common.factors.length === 0) {
    work.step('equations.workOut', {}, after);
    return;
  }
  const { steps } = work
    .aside()
    .step('equations.spellOut', {}, mapTerms(work.line, spelledOut), {
      changed: [multiplier],
    })
    .step('equations.fractions.cancelEach', {}, after, { changed: [] });
  work.step('equations.fractions.clear', { multiplier }, after, { substeps: steps, changed: [] });
}

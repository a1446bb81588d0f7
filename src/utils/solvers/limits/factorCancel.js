// Factor and cancel: polynomials that are zero at the point above and below the bar share a factor.
import { withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { factorPolynomial } from '../../algebra/factorPolynomial.js';
import * as P from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';
import { isProductForm } from './form.js';
import { isZero } from './outcome.js';
import { cancel, factorsOf, productOf, replaceFactors } from './product.js';

// Beyond this the factors fill several lines, and L'Hôpital's rule reads better.
const MAX_DEGREE = 6;
const EXPANSION_BUDGET = 600;

function factored(polynomial, x) {
  const { content, factors } = factorPolynomial(polynomial);
  const parts = factors.map(({ factor, power }) => ({ base: descending(factor, x), power }));
  return productOf([...factorsOf(W.num(content)), ...parts]);
}

const descending = (polynomial, x) => toWritten(P.toCanonical(polynomial, x));

/** Adds the step that cancels what `factors` share, if they share anything with the variable in it. */
function cancelStep(d, factors, approach) {
  const { factors: left, merged } = cancel(factors);
  const common = merged.find((base) => !C.isConstant(base));
  if (merged.length === 0) return false;
  const vanishes = common && !approach.isInfinite && C.isZero(C.substitute(common, approach.x, approach.point.exact));
  const params = {
    factor: toWritten(common ?? merged[0]),
    variable: W.sym(approach.variable),
    point: approach.point.tree,
  };
  const crossesBar = factors.some(({ power }) => power < 0);
  d.step(vanishes && crossesBar ? 'limit.cancelZero' : 'limit.cancel', params, approach.limit(productOf(left)));
  return true;
}

export function factorAndCancel(goal) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) && found.kind !== 'sides') return undefined;
  const d = approach.derive(tree);
  let factors = factorsOf(tree);
  const polynomials = new Map();
  for (const { base } of approach.isInfinite ? [] : factors) {
    const polynomial =
      isZero(goal.tendencyOf(base)) &&
      withinBudget(EXPANSION_BUDGET, () => P.fromCanonical(toCanonical(base), approach.x));
    if (polynomial && polynomial.length > 0 && P.degree(polynomial) <= MAX_DEGREE) polynomials.set(base, polynomial);
  }
  const vanishesOn = (side) => factors.some(({ base, power }) => power * side > 0 && polynomials.has(base));
  if (vanishesOn(1) && vanishesOn(-1)) {
    const rewritten = (change) => replaceFactors(factors, ({ base }) => polynomials.has(base) && change(base));
    const hasBrackets = (base) => toCanonical(base).key !== P.toCanonical(polynomials.get(base), approach.x).key;
    if ([...polynomials.keys()].some(hasBrackets))
      d.step(
        'limit.expand',
        {},
        approach.limit(productOf(rewritten((base) => descending(polynomials.get(base), approach.x)))),
      );
    const split = rewritten((base) => factored(polynomials.get(base), approach.x));
    const isFactored = cancel(factors).merged.length > 0 && split.length === factors.length;
    if (!isFactored) {
      factors = split;
      d.step(
        'limit.factor',
        { value: W.eq(W.sym(approach.variable), approach.point.tree) },
        approach.limit(productOf(factors)),
      );
    }
  }
  return cancelStep(d, factors, approach) ? goal.carryOn(d, 'factor') : undefined;
}

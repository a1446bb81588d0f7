// Short series: each factor gives way to the first term of its expansion that does not cancel.

import * as C from '../../algebra/canonical.js';
import { EXACT, UNDECIDED } from '../../algebra/series/coefficients.js';
import { withExpansion } from '../../algebra/series/expansion.js';
import { shortestConstant } from '../../algebra/settleConstant.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS } from './approach.js';
import { isProductForm } from './form.js';
import { finite, infinite, outcomeTree } from './outcome.js';
import { cancel, factorsOf, productOf, replaceFactors, termsOf } from './product.js';

function termWriter(approach, { direction }, M) {
  const gap = approach.isInfinite ? undefined : C.mul(C.num(direction), C.sub(approach.x, approach.point.exact));
  function raised(scale, power) {
    if (scale === M.X) return gap ? C.pow(gap, C.neg(power)) : C.pow(C.mul(C.num(-direction), approach.x), power);
    if (scale.logarithmOf) return C.pow(C.fn('ln', raised(scale.logarithmOf, C.ONE)), power);
    return C.exp(C.mul(power, monomial(scale.logarithm)));
  }
  const monomial = (m) => C.mul(...m.map(({ scale, power }) => raised(scale, power)));
  return ({ c, m }) => toWritten(C.mul(shortestConstant(c), monomial(m)));
}

/** {lead, pieces}: the leading term of `base`, and the expansion of each of its terms as far as that. */
function expandAt(base, approach, place) {
  return withExpansion(EXACT, place, ({ expand, M }) => {
    const [lead] = expand(base).terms;
    if (!lead) throw UNDECIDED;
    const write = termWriter(approach, place, M);
    const pieces = termsOf(base).flatMap((signed) => {
      const term = signed.type === 'neg' ? signed.args[0] : signed;
      const { terms, error } = expand(term);
      const shown = terms.filter(({ m }, i) => i === 0 || M.compare(m, lead.m) >= 0);
      const isWhole = !error && shown.length === terms.length;
      return isWhole || shown.length === 0 ? [] : [W.eq(term, W.add(...shown.map(write), W.ELLIPSIS))];
    });
    return { lead: write(lead), pieces };
  });
}

export function shortSeries(goal) {
  const { tree, approach } = goal;
  const d = approach.derive(tree);
  const factors = factorsOf(tree);
  const leads = new Map();
  for (const { base } of factors.filter((factor) => mentions(factor.base, approach.variable))) {
    const [first, second = first] = approach.places.map((place) => expandAt(base, approach, place) ?? {});
    if (!first.lead || !second.lead || !C.equals(toCanonical(first.lead), toCanonical(second.lead))) return undefined;
    const { lead, pieces } = first;
    if (C.equals(toCanonical(lead), toCanonical(base))) continue;
    leads.set(base, lead);
    const isSum = base.type === 'add' && pieces.length > 0;
    if (isSum) d.note('limit.series.expand', { part: base }, W.lines(...pieces), ABOUT_LIMITS);
    const line = W.eq(base, W.add(lead, W.ELLIPSIS));
    d.note('limit.series.lead', { part: base }, line, ABOUT_LIMITS);
  }
  if (leads.size === 0) return undefined;
  const replaced = replaceFactors(factors, ({ base }) => leads.get(base));
  const isPlain = cancel(replaced).merged.length > 0;
  d.step('limit.series.replace', {}, approach.limit(productOf(isPlain ? replaced : cancel(replaced).factors)));
  return goal.carryOn(d, 'series');
}

/** A product of bare exponentials, powers and logarithms, where the fastest of them decides. */
export function ratesOfGrowth(goal) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) || approach.places.length > 1) return undefined;
  const bare = (expand) =>
    factorsOf(tree)
      .map(({ base }) => expand(base))
      .every(({ terms, error }) => terms.length === 1 && !error);
  const outcome = withExpansion(EXACT, approach.places[0], ({ expand, M }) => {
    if (!bare(expand)) return undefined;
    const [{ c, m }] = expand(tree).terms;
    return M.trend(m) > 0 ? infinite(EXACT.sign(c)) : finite(M.trend(m) < 0 ? C.ZERO : c);
  });
  if (!outcome) return undefined;
  const key = outcome.approx && Number.isFinite(outcome.approx) ? 'limit.collect' : 'limit.growth';
  return { outcome, steps: approach.derive(tree).step(key, {}, outcomeTree(outcome)).steps, method: 'series' };
}

// L'Hôpital's rule, with the form checked before each use.
import { withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import { together } from '../../algebra/fractions.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { countNodes, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS } from './approach.js';
import { formSteps, isProductForm, isQuotientForm } from './form.js';
import { isInfinite, isNonZero, isZero, outcomeTree } from './outcome.js';
import { wavesIn } from './oscillation.js';
import { above, below, cancel, factorsOf, inverted, productOf, replaceFactors } from './product.js';

const MAX_USES = 4;
const MAX_NODES = 55;
const BUDGET = 15000;
const EXPANSION_BUDGET = 600;
// These turn algebraic when differentiated, so they belong on top.
const SIMPLER_WHEN_DIFFERENTIATED = /^(ln|log|a(sin|cos|tan|cot|sec|csc)h?)$/;

const shorter = (a, b) => (C.size(b) < C.size(a) ? b : a);
const hasFraction = (tree) => some(tree, (node) => node.type === 'div' && node.args[1].type !== 'num');

/** Factors with a limit that is not 0 would only lengthen the derivatives. */
function settleFactors(goal) {
  const { tree, approach } = goal;
  const factors = factorsOf(tree);
  const settled = factors
    .map(({ base }) => goal.tendencyOf(base))
    .filter((goes) => isNonZero(goes) && !goes.isConstant);
  if (settled.length === 0) return undefined;
  const valueOf = ({ base }) => settled.filter(({ node }) => node === base).map(outcomeTree)[0];
  const next = productOf(cancel(replaceFactors(factors, valueOf)).factors);
  const d = approach.derive(tree);
  const reasons = d.aside();
  for (const goes of settled)
    reasons.note('limit.law.parts', {}, approach.equation(goes.node, goes), {
      ...ABOUT_LIMITS,
      substeps: goes.worked?.steps,
    });
  const parts = W.list(...settled.map((goes) => W.relation(goes.node, '→', outcomeTree(goes))));
  return goal.carryOn(d.step('limit.settleFactors', { parts }, approach.limit(next), { substeps: reasons.steps }));
}

/** For 0·∞, the two ways to write a quotient, the more promising first. */
function quotients(goal) {
  const isNumber = ({ base }) => goal.tendencyOf(base).isConstant;
  const numbers = factorsOf(goal.tree).filter(isNumber);
  const factors = factorsOf(goal.tree).filter((factor) => !isNumber(factor));
  const grows = ({ base, power }) => (power > 0 ? isInfinite : isZero)(goal.tendencyOf(base));
  const [growing, shrinking] = [factors.filter(grows), factors.filter((factor) => !grows(factor))];
  const suitsTop = (row) => {
    const tree = productOf(row);
    if (some(tree, (node) => SIMPLER_WHEN_DIFFERENTIATED.test(node.name))) return 2;
    return row.some(({ base }) => base.type === 'pow' && base.args[0].name === 'e' && !hasFraction(base))
      ? -1
      : -below(row).length / 4;
  };
  const choices = [
    [shrinking, growing],
    [growing, shrinking],
  ].sort((a, b) => suitsTop(b[0]) - suitsTop(a[0]));
  return choices.map(([top, bottom]) => [
    productOf([...numbers, ...top]),
    toWritten(toCanonical(productOf(inverted(bottom)))),
  ]);
}

function differentiateBoth(goal, d, top, bottom) {
  const { approach } = goal;
  const slopes = [top, bottom].map((part) => {
    const slope = differentiate(toCanonical(part), approach.x);
    return shorter(slope, withinBudget(EXPANSION_BUDGET, () => expand(slope)) ?? slope);
  });
  if (C.isZero(slopes[1])) return undefined;
  const [topSlope, bottomSlope] = slopes.map(toWritten);
  const raw = C.isOne(slopes[1]) ? topSlope : W.div(topSlope, bottomSlope);
  if (countNodes(raw) > MAX_NODES) return undefined;
  const working = d.aside();
  working.note('limit.lhopital.slope', { part: top }, W.eq(W.prime(top, approach.variable), topSlope));
  working.note('limit.lhopital.slope', { part: bottom }, W.eq(W.prime(bottom, approach.variable), bottomSlope));
  d.step('limit.lhopital.apply', { top, bottom }, approach.limit(raw), { substeps: working.steps });
  if ((hasFraction(topSlope) || hasFraction(bottomSlope)) && goal.lawsFor(raw).kind !== 'finite')
    d.step('limit.oneFraction', {}, approach.limit(toWritten(together(C.div(...slopes)))));
  const solved = goal.carryOn(d, 'lhopital', 'lhopital', { uses: goal.uses + 1 });
  // The rule says nothing where the new quotient has no limit, unless it has one from each side.
  return solved && (solved.outcome.kind !== 'none' || solved.outcome.why === 'sides') ? solved : undefined;
}

function applyRule(goal) {
  const { tree, approach, found } = goal;
  if (isQuotientForm(found)) {
    const d = approach.derive(tree);
    if (!goal.isFirst) d.steps.push(...formSteps(goal));
    const factors = factorsOf(tree);
    return differentiateBoth(goal, d, productOf(above(factors)), productOf(below(factors)));
  }
  for (const [top, bottom] of quotients(goal)) {
    const form = isZero(goal.tendencyOf(top)) ? W.num(0) : W.INFINITY;
    const d = approach
      .derive(tree)
      .step('limit.lhopital.quotient', { form: W.div(form, form) }, approach.limit(W.div(top, bottom)));
    const solved = differentiateBoth(goal, d, top, bottom);
    if (solved) return solved;
  }
  return undefined;
}

export function lHopital(goal) {
  if (!isProductForm(goal.found) || goal.uses >= MAX_USES) return undefined;
  // With an endless wave the bottom's derivative may keep returning to 0, where the rule does not hold.
  return withinBudget(BUDGET, () => settleFactors(goal) ?? (wavesIn(goal).length ? undefined : applyRule(goal)));
}

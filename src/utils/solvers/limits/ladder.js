// The techniques in the order a student meets them. The first that reaches an answer wins, unless it is long.
// A technique takes a goal and gives {outcome, steps, method}, or undefined.
import { ifDefined, spend, withinBudget } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as P from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { sameTree } from '../../expr/traverse.js';
import { combineFractions } from './combine.js';
import { conjugate } from './conjugate.js';
import { decisiveDominantTerm, dominantTerm } from './dominant.js';
import { factorAndCancel } from './factorCancel.js';
import { formSteps } from './form.js';
import {
  differenceToProduct,
  joinLogarithms,
  pythagoras,
  sharedExponent,
  splitLogarithm,
  toDefinitions,
  underOneRoot,
} from './identities.js';
import { byLaws } from './laws.js';
import { lHopital } from './lhopital.js';
import { takeLogarithm } from './logarithm.js';
import { oscillation } from './oscillation.js';
import { SIDES, UNKNOWN, hasValue, infinite } from './outcome.js';
import { collectTerms, dropBars, unstack } from './rewrite.js';
import { ratesOfGrowth, shortSeries } from './series.js';
import { differingSides, eachSide } from './sides.js';
import { squeeze } from './squeeze.js';
import { standardLimits, standardLimitsFirst } from './standard.js';
import { opposite, tendency } from './tendency.js';

const MAX_DEPTH = 16;
const TECHNIQUE_BUDGET = 40000;
// Past this many steps, the techniques further down are tried for a shorter way.
const COMFORTABLE_LENGTH = 10;
const SHORTER_WAY_BUDGET = 4000;
// Series are met last at school, so they must save this many steps to be chosen.
const SERIES_HANDICAP = 7;

const nearAPoint = (technique) => (goal) => (goal.approach.isInfinite ? undefined : technique(goal));
const farOut = (technique) => (goal) => (goal.approach.isInfinite ? technique(goal) : undefined);

// Where one of these applies, nothing further down could do better.
const FIRST = [
  unstack,
  byLaws,
  factorAndCancel,
  differingSides,
  dropBars,
  collectTerms,
  squeeze,
  sharedExponent,
  takeLogarithm,
];
const ALGEBRA = [
  joinLogarithms,
  conjugate,
  decisiveDominantTerm,
  toDefinitions,
  standardLimits,
  nearAPoint(combineFractions),
];
const WITH_LHOPITAL = [...ALGEBRA, underOneRoot, standardLimitsFirst, lHopital, dominantTerm, farOut(combineFractions)];
const LAST_RESORTS = [pythagoras, differenceToProduct, oscillation, ratesOfGrowth, shortSeries, splitLogarithm];
// How far a goal may reach. A technique that only pays off if the rest is easy passes on a shorter ladder.
const LADDERS = {
  algebra: [...FIRST, ...ALGEBRA, farOut(combineFractions)],
  lhopital: [...FIRST, ...WITH_LHOPITAL],
  all: [...FIRST, ...WITH_LHOPITAL, ...LAST_RESORTS],
};

/** A polynomial at infinity follows its leading term, which needs no working when it is only a part. */
function polynomialEnd(node, approach) {
  const polynomial = approach.isInfinite && node.type === 'add' && P.fromCanonical(toCanonical(node), approach.x);
  if (!polynomial || P.degree(polynomial) < 1) return undefined;
  const sign = Q.sign(P.leading(polynomial)) * Math.sign(approach.point.approx) ** P.degree(polynomial);
  return { ...infinite(sign), law: 'leading', node, parts: [] };
}

function workedPart(node, approach) {
  const worked = solveLimit(node, { approach, isFirst: true });
  if (worked && hasValue(worked.outcome)) return { ...worked.outcome, worked, node, parts: [] };
  return { ...(worked?.outcome.why === 'sides' ? SIDES : UNKNOWN), node, parts: [] };
}

const lawsFor = (node, approach) => tendency(node, approach, (part) => tendencyOf(part, approach));

function tendencyOf(node, approach) {
  if (node.type === 'neg') return opposite(node, tendencyOf(node.args[0], approach));
  if (!approach.tendencies.has(node)) {
    const found = polynomialEnd(node, approach) ?? lawsFor(node, approach);
    approach.tendencies.set(node, found.kind === 'form' ? workedPart(node, approach) : found);
  }
  return approach.tendencies.get(node);
}

function createGoal(tree, context) {
  const { approach, reach, uses } = context;
  const solve = (next, changes) => solveLimit(next, { approach, reach, uses, ...changes });
  return {
    ...context,
    tree,
    found: lawsFor(tree, approach),
    lawsFor: (node) => lawsFor(node, approach),
    tendencyOf: (node) => tendencyOf(node, approach),
    solve,
    /** Solves the last line of `d`, and puts its steps first. Without a `method`, the rest names it. */
    carryOn(d, method, shorterReach = reach, changes = {}) {
      const rest = solve(d.line.args[0], { reach: reach === 'algebra' ? reach : shorterReach, ...changes });
      return rest && { outcome: rest.outcome, steps: [...d.steps, ...rest.steps], method: method ?? rest.method };
    },
  };
}

const lengthOf = ({ steps }) =>
  steps.length +
  (steps.some(({ rule }) => rule === 'limit.series.replace' || rule === 'limit.growth') ? SERIES_HANDICAP : 0);

function climb(goal) {
  let best;
  for (const technique of LADDERS[goal.reach]) {
    const solved = withinBudget(best ? SHORTER_WAY_BUDGET : TECHNIQUE_BUDGET, () => ifDefined(() => technique(goal)));
    if (solved && (!best || lengthOf(solved) < lengthOf(best) - 1)) best = solved;
    if (best && (FIRST.includes(technique) || goal.uses > 0 || lengthOf(best) <= COMFORTABLE_LENGTH)) break;
  }
  return best ?? (goal.reach === 'all' ? eachSide(goal) : undefined);
}

/** `isFirst` marks a limit that the reader has not met yet, and `uses` counts L'Hôpital's rule. */
export function solveLimit(tree, { approach, reach = 'all', uses = 0, isFirst = false }) {
  spend(20);
  if (approach.open.length >= MAX_DEPTH || approach.open.some((other) => sameTree(other, tree))) return undefined;
  approach.open.push(tree);
  try {
    const goal = ifDefined(() => createGoal(tree, { approach, reach, uses, isFirst }));
    const solved = goal && climb(goal);
    return solved && isFirst ? { ...solved, steps: [...formSteps(goal), ...solved.steps] } : solved;
  } finally {
    approach.open.pop();
  }
}

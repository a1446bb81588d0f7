// Definite integrals: exactly where an antiderivative is known, with quadrature as the check and the fallback.
import { ifDefined, withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { measure } from '../../expr/measure.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { integralPieces } from '../../numeric/integralPieces.js';
import { boundsBlur, integrateLayout, roundingArea } from '../../numeric/quadrature.js';
import { exactAndDecimal } from '../../steps/result.js';
import { writeDivergence, writeEstimate } from './estimate.js';
import { evaluateParts } from './evaluateParts.js';
import { writeTheorem } from './fundamentalTheorem.js';
import { methodOf } from './methods.js';
import { openEndOf, deriveIntegral } from './setUp.js';
import { writeValue } from './exactValue.js';
import { partsOf } from './parts.js';

const EXACT_BUDGET = 250000;
const LONGEST_USEFUL_VALUE = 90;
const CHECK_TOLERANCE = 1e-8;
const SHOWN_TOLERANCE = 1e-5;
// Quadrature's error estimate is generous, but rounding really does lose about what it says.
const ROUNDING_TOLERANCE = 1e-6;

const undecided = (key, params) => ({ reason: msg(key, params) });

/** The decimal of an exact value, or undefined if quadrature contradicts it. */
function confirmedDecimal(exact, numeric, { tree, variable, lower, upper }) {
  const value = C.toNumber(exact);
  if (!numeric) return Number.isNaN(value) ? undefined : value;
  // A function that is 0 throughout, such as sin²x + cos²x − 1, leaves only rounding to compare with.
  if (C.isZero(exact) && numeric.size < 1e-14 * (upper.approx - lower.approx)) return 0;
  if (numeric.diverges) return undefined;
  const excess = Math.abs(value - numeric.value) - (1e-5 + boundsBlur(lower.approx, upper.approx)) * numeric.size;
  return excess <= 0 || excess <= 16 * roundingArea(tree, variable, lower.approx, upper.approx) ? value : undefined;
}

/** Whether quadrature alone knows the digits that would be shown. An estimate of 0 is held against the whole area. */
function isSure({ value, size, error }, { tree, variable, lower, upper }) {
  const rounding = roundingArea(tree, variable, lower.approx, upper.approx);
  const scale = Math.abs(value) || size;
  const doubt = error + rounding + boundsBlur(lower.approx, upper.approx) * size;
  return doubt <= SHOWN_TOLERANCE * scale && rounding <= ROUNDING_TOLERANCE * scale;
}

function isOddAboutZero({ tree, variable, lower, upper }) {
  if (lower.approx !== -upper.approx || (lower.exact && !C.isZero(C.add(lower.exact, upper.exact)))) return false;
  const [f, x] = [toCanonical(tree), C.sym(variable)];
  return ifDefined(() => C.isZero(C.add(f, C.substitute(f, x, C.neg(x)))));
}

/** Whether a bound lies outside the domain by too little for the search to part it from the edge. */
const startsOutside = ({ tree, variable, lower, upper }) =>
  [lower.approx, upper.approx].some((x, i) => {
    const inside = x + (i ? -1 : 1) * 1e-14 * Math.abs(x);
    if (!(inside > lower.approx && inside < upper.approx)) return false;
    const { value, doubtful } = measure(tree, variable, inside);
    return Number.isNaN(value) && !doubtful;
  });

/** For rising bounds: {method, exact?, approx?, diverges?, estimate?}, or {reason} where there is no result. */
function work(derivation, problem) {
  const { tree, variable, lower, upper } = problem;
  const layout = integralPieces(tree, variable, lower.approx, upper.approx);
  if (layout.gap)
    return undecided('definite.noValues', { from: W.rounded(layout.gap.from.x), to: W.rounded(layout.gap.to.x) });
  if (startsOutside(problem)) return undecided('definite.undecided');
  const parts = partsOf(problem, layout);
  const isImproper = parts.some(openEndOf);
  const found = ifDefined(() => withinBudget(EXACT_BUDGET, () => evaluateParts(parts, variable)));
  const worked = layout.complete || found?.divergent ? found : undefined;
  const numeric = integrateLayout(tree, variable, layout, worked ? CHECK_TOLERANCE : undefined);
  const converges = numeric && !numeric.diverges;

  if (worked && !(converges && worked.value && C.size(worked.value) > LONGEST_USEFUL_VALUE)) {
    const approx = worked.value && confirmedDecimal(worked.value, numeric, problem);
    if (worked.divergent ? converges : approx === undefined) return undecided('definite.undecided');
    writeTheorem(derivation, problem, worked);
    return { method: isImproper ? 'improper' : 'theorem', exact: worked.value, approx, diverges: !worked.value };
  }
  if (converges && numeric.value === 0 && !isImproper && isOddAboutZero(problem)) {
    derivation.step('definite.odd', { x: W.sym(variable), minus: W.neg(W.sym(variable)) }, W.num(0));
    return { method: 'symmetry', exact: C.ZERO, approx: 0 };
  }
  if (converges) {
    if (!isSure(numeric, problem)) return undecided('definite.undecided');
    writeEstimate(derivation, problem, parts, numeric);
    return { method: 'simpson', approx: numeric.value, estimate: true };
  }
  const divergence = writeDivergence(derivation, problem, parts, numeric);
  return divergence
    ? { method: 'comparison', diverges: true, estimate: divergence === 'estimated' }
    : undecided('definite.undecided');
}

const writtenValue = ({ exact, approx }) => (exact ? writeValue(exact) : W.rounded(approx));

function workReversed(derivation, problem) {
  const { tree, variable, lower, upper } = problem;
  const rising = W.integral(tree, variable, upper.tree, lower.tree);
  const inner = deriveIntegral(rising, variable);
  const outcome = work(inner, { ...problem, lower: upper, upper: lower });
  if (outcome.reason) return outcome;
  derivation.step('definite.swap', {}, W.neg(rising)).steps.push(...inner.steps);
  if (outcome.diverges) return outcome;
  const negated = { ...outcome, exact: outcome.exact && C.neg(outcome.exact), approx: 0 - outcome.approx };
  derivation.step('definite.restoreSign', {}, writtenValue(negated));
  return negated;
}

function workInOrder(derivation, problem) {
  const { lower, upper } = problem;
  if (lower.approx !== upper.approx) return (lower.approx < upper.approx ? work : workReversed)(derivation, problem);
  if (!C.isZero(C.sub(lower.exact, upper.exact))) return undecided('definite.undecided');
  derivation.step('definite.noWidth', {}, W.num(0));
  return { method: 'theorem', exact: C.ZERO, approx: 0 };
}

function resultOf(integral, { exact, approx, diverges, estimate }, written) {
  if (diverges) return { text: msg(estimate ? 'definite.seemsToDiverge' : 'definite.diverges') };
  if (!exact) return { math: W.relation(integral, '≈', W.rounded(approx)) };
  if (!Number.isFinite(approx) || (approx === 0 && !C.isNum(exact))) return { math: W.eq(integral, written) };
  return {
    math: C.isNum(exact) ? exactAndDecimal(integral, exact, written) : W.eq(integral, written, W.rounded(approx)),
  };
}

/** `problem` is {tree, variable, lower, upper}, with each bound as numberField reads it. */
export function solveDefinite(problem) {
  const { tree, variable, lower, upper } = problem;
  const integral = W.integral(tree, variable, lower.tree, upper.tree);
  const derivation = deriveIntegral(integral, variable);
  const outcome = workInOrder(derivation, problem);
  const { reason, exact, approx, diverges, estimate = false } = outcome;
  if (reason) return { status: 'unsolved', results: [{ text: reason }] };
  const written = exact && writeValue(exact);
  return {
    method: methodOf(outcome.method, variable),
    steps: derivation.steps,
    results: [resultOf(integral, outcome, written)],
    values: diverges ? { diverges } : { value: approx },
    exact: written,
    estimate,
    viz:
      Math.abs(approx) === Infinity
        ? undefined
        : { kind: 'area', tree, variable, lower, upper, value: approx, diverges, estimate },
  };
}

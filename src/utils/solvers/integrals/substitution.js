// u = g(x): divide by g′ and see whether x is gone.
import { ifDefined } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { together } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import { substituted } from './changeOfVariable.js';
import { coreOf, withCore, withPolynomial } from './inTermsOf.js';
import {
  U,
  X,
  backToX,
  firstFound,
  hasX,
  inverse,
  isAlgebraic,
  isExponential,
  isLinear,
  isPolynomial,
  isPowerOfX,
  isRoot,
  isSumPower,
  isX,
  partsWhere,
  powerOf,
  separate,
  splitConstant,
} from './shapes.js';
import { table } from './table.js';
import { hasTrig, inSinesAndCosines } from './trigForms.js';

const MAX_TRIES = 2;
const LOWEST_POWER_WORTH_KEEPING = 3;

const hasFactor = (f, part) => C.factorsOf(f).some((factor) => C.equals(factor, part));

/** An equation between the two letters. The side in u comes first where it may have the smaller domain. */
const linked = (inner, inX, inU) => (isPolynomial(inner) ? W.eq(inX, inU) : W.eq(inU, inX));

/** u = …, du = … dx, and that again with `moved`, a factor of the slope, on the side of du. */
export function definitionOf(outer, next, inner, slope = differentiate(inner, X), moved = splitConstant(slope)[0]) {
  const facts = [W.eq(next.symbol, outer.show(inner)), W.eq(next.differential(C.ONE), outer.differential(slope))];
  if (C.isOne(moved)) return facts;
  const inU = next.differential(inverse(C.substitute(moved, inner, X)));
  return [...facts, linked(inner, outer.differential(C.div(slope, moved)), inU)];
}

/** The plan for u = inner, given the new integrand in U. `solved` is [a function of x, what it is in U], if needed. */
export function substitute(goal, inner, integrand, { rule, method = 'substitution', solved, slope, back } = {}) {
  return substituted(goal, {
    inner,
    integrand: backToX(integrand),
    back,
    method: isLinear(inner) && !solved ? undefined : method,
    introduce(outer, next) {
      const needsDx = isExponential(inner) && isLinear(inner.args[1]) && !hasFactor(goal.f, inner);
      const facts = definitionOf(outer, next, inner, slope, needsDx ? differentiate(inner, X) : undefined);
      if (solved) facts.push(linked(inner, outer.show(solved[0]), next.show(backToX(solved[1]))));
      const plain = isLinear(inner) ? 'integral.substitution.linear' : 'integral.substitution.inner';
      outer.note(
        needsDx ? 'integral.substitution.power' : (rule ?? plain),
        { u: next.symbol, inner },
        W.lines(...facts),
      );
    },
  });
}

function candidatesIn(f) {
  const isCandidate = (a) => a.kind === 'fn' || (a.kind === 'pow' && !C.isInteger(a.args[1]));
  const found = [];
  function offer(g) {
    if (hasX(g) && !isX(g) && !C.isFn(g, 'abs') && !found.some((known) => C.equals(known, g))) found.push(g);
  }
  partsWhere(f, (a) => a.kind === 'fn' || a.kind === 'pow').forEach((part) => {
    part.args.forEach(offer);
    if (isCandidate(part) && part !== f) offer(part);
  });
  if (f.kind === 'mul') f.args.filter((factor) => factor.kind === 'add').forEach(offer);
  return found;
}

/** Cancels factors that are equal but written differently: cot x and cos x/sin x, or 2x + 2 and x + 1. */
function cancelled(a) {
  const [written, rest] = separate(a, hasX);
  if (C.contains(written, U)) return a;
  const moving = written.kind === 'mul' ? inSinesAndCosines(written) : written;
  if (!hasX(moving)) return C.mul(rest, moving);
  if (!C.factorsOf(moving).some((factor) => C.baseOf(factor).kind === 'add')) return a;
  const aligned = C.factorsOf(together(moving)).map((factor) => {
    const [base, exponent] = [C.baseOf(factor), C.exponentOf(factor)];
    const isTurned = base.kind === 'add' && C.isInteger(exponent) && C.looksNegative(base.args[0]);
    return isTurned ? C.mul(C.pow(C.MINUS_ONE, exponent), C.pow(C.neg(base), exponent)) : factor;
  });
  return C.mul(rest, ...aligned);
}

/** {g, slope, quotient, integrand?}: the integrand in U is there only if g′ is a factor and x occurs in g alone. */
function divideBySlope(f, g) {
  const slope = differentiate(g, X);
  if (C.isZero(slope)) return undefined;
  const quotient = C.div(C.substitute(f, g, U), C.substitute(slope, g, U));
  const integrand = hasX(quotient) ? cancelled(quotient) : quotient;
  return { g, slope, quotient: integrand, integrand: hasX(integrand) ? undefined : integrand };
}

/** Kept on the goal, since several techniques ask. */
const trialsOf = (goal) =>
  (goal.trials ??= candidatesIn(goal.f)
    .map((g) => ifDefined(() => divideBySlope(goal.f, g)))
    .filter(Boolean));

/** The trial once g = shift + scale·core has been solved for its core. */
function solvedForCore({ g, slope, quotient }) {
  const { shift, scale, core } = coreOf(g) ?? {};
  const value = core && (C.looksNegative(scale) ? C.div(C.sub(shift, U), C.neg(scale)) : C.div(C.sub(U, shift), scale));
  const integrand = core ? ifDefined(() => withCore(quotient, core, value)) : withPolynomial(quotient, g, U);
  return integrand && { g, slope, integrand, solved: core && [core, value] };
}

/** Brackets under a root, a bar or a high power are what a substitution is meant to remove. */
const difficulty = (a) =>
  (a.kind === 'pow' && a.args[0].kind === 'add' ? 5 : 1) + a.args.reduce((sum, arg) => sum + difficulty(arg), 0);

function easiestFirst(goal, options) {
  // Of u = tan x and u = sec x, which both suit tan x sec²x, books take the first.
  const cost = ({ g, integrand }) =>
    difficulty(C.splitConstant(integrand, U)[1]) + (/^(sec|csc)/.test(g.key) ? 0.5 : 0);
  const ranked = options.length > 1 ? [...options].sort((a, b) => cost(a) - cost(b)) : options;
  return firstFound(ranked.slice(0, MAX_TRIES), ({ g, integrand, slope, solved }) =>
    substitute(goal, g, integrand, { slope, solved, rule: solved && 'integral.substitution.solved' }),
  );
}

const isTermwise = (integrand) =>
  C.factorsOf(backToX(integrand)).every(
    (factor) => !hasX(factor) || isPowerOfX(factor) || (isSumPower(factor) && isAlgebraic(factor)),
  );

/** The derivative of an inner function is a factor. Powers of sin 2x are left to the trigonometric techniques. */
export function innerDerivative(goal) {
  const all = trialsOf(goal);
  const isStandard = ({ integrand }) => table({ f: splitConstant(backToX(integrand))[1] });
  const exact = all.filter((trial) => trial.integrand && (!hasTrig(goal.f) || !isLinear(trial.g) || isStandard(trial)));
  if (!exact.length) return undefined;
  const isWider = ({ g, integrand }) => !integrand && exact.some((trial) => C.equals(trial.g, coreOf(g)?.core ?? g));
  const wider = all.filter(isWider).map(solvedForCore).filter(Boolean);
  return easiestFirst(goal, [...exact, ...wider.filter(({ integrand }) => isTermwise(integrand))]);
}

export const linearInner = (goal) =>
  easiestFirst(
    goal,
    trialsOf(goal).filter(({ g, integrand }) => integrand && isLinear(g)),
  );

/** x⁴(1 − x)²⁰ and x³√(4 − x²): with u for the awkward bracket, the rest multiplies out. */
export function awkwardBracket(goal) {
  const brackets = C.factorsOf(goal.f).filter((factor) => C.baseOf(factor).kind === 'add');
  const weight = (factor) => (isSumPower(factor) ? powerOf(factor) : Infinity);
  const worst = brackets.reduce((a, b) => (weight(b) > weight(a) ? b : a), brackets[0]);
  if (!worst || weight(worst) < LOWEST_POWER_WORTH_KEEPING || powerOf(worst) === -1) return undefined;
  const trial = trialsOf(goal).find(({ g }) => C.equals(g, C.baseOf(worst)));
  const solved = trial && solvedForCore(trial);
  if (!solved || !isTermwise(solved.integrand)) return undefined;
  const isLonger = (factor) => isSumPower(factor) && powerOf(factor) >= weight(worst);
  return C.factorsOf(backToX(solved.integrand)).some(isLonger) ? undefined : easiestFirst(goal, [solved]);
}

/** Any inner function, where the x that is left can be written in terms of it. */
export function anyInner(goal) {
  const isWorthTrying = ({ g, integrand }) => !integrand && !isRoot(g) && !isLinear(g) && !isPowerOfX(g);
  const options = trialsOf(goal).filter(isWorthTrying).map(solvedForCore).filter(Boolean);
  return easiestFirst(
    goal,
    options.filter(({ integrand }) => difficulty(integrand) < difficulty(goal.f)),
  );
}

/** x²/(πx + 1) and x ln²(x + 1): u for the one linear function that stands inside something. */
export function shiftedVariable(goal) {
  const [trial, ...others] = trialsOf(goal).filter(({ g }) => isLinear(g) && !hasFactor(goal.f, g));
  if (others.length) return undefined;
  const solved = trial && solvedForCore(trial);
  return solved && easiestFirst(goal, [solved]);
}

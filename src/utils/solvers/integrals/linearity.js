// Constant factors, sums, and products that multiply out into sums.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import {
  leadingMethod,
  pendingIntegral,
  rewrittenBy,
  solvePart,
  solveParts,
  timesParts,
  timesTerms,
  valueOf,
  writeParts,
} from './plans.js';
import { hasX, isExponential, isPowerOfX, isSumPower, powerOf, splitConstant } from './shapes.js';
import { termsInOrder } from './worksheet.js';

const MAX_TERMS = 60;

function linearCombination(goal, parts, method, rule, params) {
  const plans = parts.map(({ plan }) => plan);
  return {
    f: goal.f,
    value: C.add(...parts.map(valueOf)),
    method: leadingMethod(method, plans),
    usesParts: plans.some((plan) => plan.usesParts),
    write(sheet) {
      const integrals = timesParts(sheet.factor, parts);
      sheet.setLine(
        rule,
        params,
        integrals.map((part) => pendingIntegral(sheet, part)),
      );
      return writeParts(sheet, [], integrals);
    },
  };
}

export function constantFactor(goal) {
  const [coefficient, rest] = splitConstant(goal.f);
  const split = rest.kind === 'add' && splitInto(goal, timesTerms(coefficient, termsInOrder(rest)), 'terms');
  if (split) return split;
  const part = solvePart(goal, goal.f);
  return part && linearCombination(goal, [part], undefined, 'integral.step.constant', { factor: part.coefficient });
}

/** ∫f as the sum of the integrals of `terms`, in their order, after the steps of `explain`. */
export function splitInto(goal, terms, method, explain) {
  const parts = solveParts(goal, terms);
  if (!parts) return undefined;
  const plan =
    parts.length === 1 && C.isOne(parts[0].coefficient)
      ? { ...parts[0].plan, f: goal.f, method, sentence: undefined }
      : linearCombination(goal, parts, method, parts.length > 1 ? 'integral.step.split' : 'integral.step.constant', {
          factor: parts[0].coefficient,
        });
  return {
    ...plan,
    write(sheet) {
      explain?.(sheet);
      return plan.write(sheet);
    },
  };
}

export const sumRule = (goal) => (goal.f.kind === 'add' ? splitInto(goal, termsInOrder(goal.f), 'terms') : undefined);

const bracketsOf = (f) => C.factorsOf(f).filter(isSumPower);

/** A bound on the number of terms, so that (x² + x + 1)⁹⁰⁰ is refused at once. */
const isShortEnough = (f) =>
  bracketsOf(f).reduce((count, part) => count + (C.baseOf(part).args.length - 1) * powerOf(part), 1) <= MAX_TERMS;

function multiplyOut(goal, expanded) {
  const isQuotient = C.factorsOf(goal.f).some((factor) => powerOf(factor) < 0);
  const rule = isQuotient ? 'integral.step.divideTerms' : 'integral.step.expand';
  return rewrittenBy(goal, expanded, 'rewrite', rule);
}

/** Multiplies out brackets, up to the power `highest`, that leave only powers of x and exponentials. */
export const expandToPowers = (highest) => (goal) => {
  const isPlain = (factor) => !hasX(factor) || isPowerOfX(factor) || isExponential(factor);
  const isPlainSum = (factor) =>
    isSumPower(factor) &&
    powerOf(factor) <= highest &&
    C.baseOf(factor).args.every((term) => C.factorsOf(term).every((part) => isPlain(part) || isPlainSum(part)));
  const { f } = goal;
  if (f.kind === 'add' || !bracketsOf(f).length || !isShortEnough(f)) return undefined;
  if (!C.factorsOf(f).every((factor) => isPlain(factor) || isPlainSum(factor))) return undefined;
  const expanded = expand(f);
  const isSingleKind = (term) => {
    const factors = C.factorsOf(splitConstant(term)[1]);
    return factors.length === 1 || factors.every(isExponential);
  };
  return C.termsOf(expanded).every(isSingleKind) ? multiplyOut(goal, expanded) : undefined;
};

export function expandBrackets(goal) {
  const { f } = goal;
  return f.kind !== 'add' && bracketsOf(f).length && isShortEnough(f) ? multiplyOut(goal, expand(f)) : undefined;
}

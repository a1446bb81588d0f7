// What a technique returns. A plan is {f, value, method, usesParts, write}: the search needs only the value, and
// `write(sheet)` runs for the winner alone. It finds ∫f as the sheet's piece, and returns the terms it leaves there.
// A routine plan also has a `sentence` that does it in one step, and `hasWorking` if its steps should fold under that.
import * as C from '../../algebra/canonical.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { splitConstant } from './shapes.js';
import { scaled, termsInOrder } from './worksheet.js';

const BASIC_METHODS = ['table', 'terms', 'rewrite'];
const MOST_SEPARATE_STEPS = 3;

export const timesTerms = (coefficient, terms) =>
  C.isOne(coefficient) ? terms : terms.map((term) => C.mul(coefficient, term));

export const isBasic = (method) => BASIC_METHODS.includes(method);

/** The method that names a solution: its own, unless that only prepares for one that says more. */
export function leadingMethod(method, plans) {
  if (method && !isBasic(method)) return method;
  return plans.find((plan) => !isBasic(plan.method))?.method ?? method ?? plans[0].method;
}

/** One step from a known rule, whose sentence gets {fact}: ∫f dx = value. */
export function byRule(f, value, rule, paramsFor) {
  const sentence = (sheet) => msg(rule, { fact: W.eq(sheet.integral(f), sheet.show(value)), ...paramsFor?.(sheet) });
  return {
    f,
    value,
    method: 'table',
    rule,
    sentence,
    write: (sheet) => sheet.finish(rule, sentence(sheet).params, timesTerms(sheet.factor, termsInOrder(value))),
  };
}

/** ∫g stands for ∫f once `explain(sheet)` has rewritten it. */
export function rewritten(goal, g, method, explain) {
  const plan = goal.solve(g);
  return (
    plan && {
      f: goal.f,
      value: plan.value,
      method: leadingMethod(method, [plan]),
      usesParts: plan.usesParts,
      write(sheet) {
        explain(sheet);
        return plan.write(sheet);
      },
    }
  );
}

/** The same, in one step. */
export const rewrittenBy = (goal, g, method, rule, params) =>
  rewritten(goal, g, method, (sheet) => sheet.rewrite(rule, params, g));

/** ∫term as {coefficient, plan}, with its constant factor outside. */
export function solvePart(goal, term, range) {
  const [coefficient, rest] = splitConstant(term);
  const plan = goal.solve(rest, range);
  return plan && { coefficient, plan };
}

export function solveParts(goal, terms) {
  const parts = [];
  for (const term of terms) {
    const part = solvePart(goal, term);
    if (!part) return undefined;
    parts.push(part);
  }
  return parts;
}

export const valueOf = ({ coefficient, plan }) => C.add(...timesTerms(coefficient, C.termsOf(plan.value)));

export const pendingIntegral = (sheet, { coefficient, plan }) => scaled(coefficient, sheet.integral(plan.f));

export const timesParts = (factor, parts) =>
  parts.map(({ coefficient, plan }) => ({ coefficient: C.mul(factor, coefficient), plan }));

/** Solves a part on a worksheet of its own: {side, terms}. */
export function workAside(sheet, part) {
  const side = sheet.aside(pendingIntegral(sheet, part)).changed({ factor: part.coefficient });
  const terms = part.plan.write(side);
  return { side, terms };
}

/** One step for each part, in which it takes its integral's place. */
function writeEach(sheet, known, parts, waiting = []) {
  const terms = [...known];
  const line = [...known.map(sheet.show), ...[...parts, ...waiting].map((part) => pendingIntegral(sheet, part))];
  for (const part of parts) {
    const { sentence, hasWorking, value, f } = part.plan;
    const own = !sentence || hasWorking ? workAside(sheet, part) : undefined;
    const found = own?.terms ?? timesTerms(part.coefficient, termsInOrder(value));
    const { key, params } = sentence?.(sheet) ?? msg('integral.step.onItsOwn', { integral: sheet.integral(f) });
    const written = found.map(sheet.show);
    line.splice(terms.length, 1, ...written);
    terms.push(...found);
    sheet.setLine(key, params, line, { substeps: own?.side.derivation.steps, changed: written });
  }
  return terms;
}

/**
 * Carries on from a line of `known` terms and integrals, all of which already include the sheet's factor.
 * Routine parts take one step each. A last part that is the only hard one continues on the main line.
 */
export function writeParts(sheet, known, parts) {
  const last = parts[parts.length - 1];
  const routine = parts.filter(({ plan }) => plan.sentence);
  const isAlone = parts.length === 1 && !known.length && !sheet.done.length;
  if (isAlone || (routine.length === parts.length - 1 && !last.plan.sentence)) {
    const terms = writeEach(sheet, known, parts.slice(0, -1), [last]);
    const rest = sheet.changed({ done: [...sheet.done, ...terms.map(sheet.show)], factor: last.coefficient });
    return [...terms, ...last.plan.write(rest)];
  }
  if (parts.length <= MOST_SEPARATE_STEPS || parts.some(({ plan }) => plan.method !== 'table'))
    return writeEach(sheet, known, parts);
  const side = sheet.changed({}, sheet.derivation.aside());
  const terms = writeEach(side, known, parts);
  return sheet.finish('integral.step.eachTerm', {}, terms, { substeps: side.derivation.steps });
}

/** ∫f is the `known` terms plus the parts. `explain(sheet, written terms)` gives the steps that lead there. */
export function reduced(goal, { known, parts, method, explain }) {
  return {
    f: goal.f,
    value: C.add(...known, ...parts.map(valueOf)),
    method,
    usesParts: method !== 'undetermined' || parts.some(({ plan }) => plan.usesParts),
    write(sheet) {
      const lineOf = (terms, integrals) => [
        ...terms.map(sheet.show),
        ...integrals.map((part) => pendingIntegral(sheet, part)),
      ];
      explain(sheet, lineOf(known, parts));
      const [terms, integrals] = [timesTerms(sheet.factor, known), timesParts(sheet.factor, parts)];
      if (!C.isOne(sheet.factor))
        sheet.setLine('integral.step.multiplyThrough', { factor: sheet.factor }, lineOf(terms, integrals));
      return writeParts(sheet, terms, integrals);
    },
  };
}

// What a technique returns. A plan is {f, value, method, usesParts, write}: the search needs only the value, and
// `write(sheet)` runs for the winner alone. It finds ∫f as the sheet's piece, and returns the terms it leaves there.
import * as C from '../../algebra/canonical.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { X, hasX } from './shapes.js';
import { scaled, termsInOrder } from './worksheet.js';

const BASIC_METHODS = ['table', 'terms', 'rewrite'];

/** A product as a list of terms, with a constant in front of a sum multiplied in. */
export function timesTerms(coefficient, terms) {
  return terms.map((term) => C.mul(coefficient, term));
}

/** The method that names a solution: its own, unless that only prepares for one that says more. */
export function leadingMethod(method, plans) {
  if (method && !BASIC_METHODS.includes(method)) return method;
  const later = plans.find((plan) => !BASIC_METHODS.includes(plan.method));
  return later?.method ?? method ?? plans[0].method;
}

/** One step from a known rule, whose sentence gets {fact}: ∫f dx = value. */
export function byRule(f, value, rule, paramsFor) {
  const sentence = (sheet) => msg(rule, { ...paramsFor?.(sheet), fact: W.eq(sheet.integral(f), sheet.show(value)) });
  return {
    f,
    value,
    method: 'table',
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
  const [coefficient, rest] = C.splitConstant(term, X);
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

function writeEach(sheet, known, parts) {
  const terms = [...known];
  const line = [...known.map(sheet.show), ...parts.map((part) => pendingIntegral(sheet, part))];
  let finished = known.length;
  for (const part of parts) {
    const { sentence, value, f } = part.plan;
    const own = sentence ? { terms: timesTerms(part.coefficient, termsInOrder(value)) } : workAside(sheet, part);
    const { key, params } = sentence?.(sheet) ?? msg('integral.step.onItsOwn', { integral: sheet.integral(f) });
    const written = own.terms.map(sheet.show);
    line.splice(finished, 1, ...written);
    finished += written.length;
    terms.push(...own.terms);
    sheet.setLine(key, params, line, { substeps: own.side?.derivation.steps, changed: written });
  }
  return terms;
}

/** Carries on from a line of `known` terms and integrals, all of which already include the sheet's factor. */
export function writeParts(sheet, known, parts) {
  if (parts.length === 1) {
    const [{ coefficient, plan }] = parts;
    return [
      ...known,
      ...plan.write(sheet.changed({ done: [...sheet.done, ...known.map(sheet.show)], factor: coefficient })),
    ];
  }
  if (parts.length < 3 || !parts.every(({ plan }) => plan.sentence)) return writeEach(sheet, known, parts);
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
    usesParts: method === 'parts' || parts.some(({ plan }) => plan.usesParts),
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

const sumOfTerms = (a) => {
  const [coefficient, rest] = C.splitConstant(a, X);
  return rest.kind === 'add' && hasX(a) ? timesTerms(coefficient, termsInOrder(rest)) : [a];
};

/**
 * ∫f dx is ∫integrand du, where u is `inner`, a function of x with values in `range`.
 * `introduce(outer, inner)` gets a worksheet for each letter. `back` takes a term in u to one in x, and
 * `writeBack(outer, inner, terms)` takes the place of the plain last step.
 */
export function substituted(goal, { inner, integrand, range, method, introduce, back, writeBack, letters }) {
  const part = solvePart(goal, integrand, range);
  if (!part) return undefined;
  const { plan } = part;
  const inX = (terms) =>
    terms.flatMap((term) => {
      const restored = back ? back(term) : C.substitute(term, X, inner);
      return back ? sumOfTerms(restored) : [restored];
    });
  return {
    f: goal.f,
    value: C.add(...inX(C.termsOf(valueOf(part)))),
    method: leadingMethod(method, [plan]) === 'table' ? 'substitution' : leadingMethod(method, [plan]),
    usesParts: plan.usesParts,
    write(sheet) {
      // Integration by parts needs u for itself.
      const letter = sheet.freeLetter(letters ?? [...(plan.usesParts ? [] : ['u']), 'w', 't', 's', 'z', 'y', 'r']);
      const factor = C.mul(sheet.factor, part.coefficient);
      const where = { ...sheet.where, [letter]: sheet.show(inner) };
      const next = sheet.changed({ letter, taken: [...sheet.taken, letter], where, factor });
      sheet.derivation.define(letter, where[letter]);
      introduce(sheet, next);
      next.setLine('integral.substitution.rewrite', { u: next.symbol }, [scaled(factor, next.integral(plan.f))]);
      const terms = plan.write(next);
      if (writeBack) return writeBack(sheet, next, terms, inX);
      return sheet.finish('integral.substitution.back', { u: next.symbol, inner }, inX(terms));
    },
  };
}

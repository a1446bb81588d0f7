// The plan that every kind of substitution shares: name the new letter, integrate in it, and change back.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import { msg } from '../../expr/message.js';
import { plugIn } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { lowestTerms } from './lowestTerms.js';
import { isBasic, leadingMethod, solvePart, valueOf } from './plans.js';
import {
  X,
  hasPart,
  hasX,
  isLinear,
  isPolynomial,
  isPowerOfX,
  isRational,
  isRoot,
  polynomialOf,
  splitConstant,
} from './shapes.js';
import { rangeOf } from './signs.js';
import { hasTrig } from './trigForms.js';
import { looksAlike, scaled } from './worksheet.js';

const LETTERS = ['u', 'w', 't', 's', 'z', 'y', 'r'];

const SELF_EVIDENT = ['integral.table.reversed', 'integral.table.power', 'integral.table.asPower'];

const isFractionTerm = (term) => isRational(term) && !isPolynomial(term) && !isPowerOfX(splitConstant(term)[1]);

/** Partial fractions in u would each hold the root or the tangent that u stands for, so they are added up first. */
function withOneFraction(terms, inner) {
  const fractions = hasPart(inner, isRoot) || hasTrig(inner) ? terms.filter(isFractionTerm) : [];
  if (fractions.length < 2) return terms;
  const { numerator, denominator } = asRationalFunction(C.add(...fractions), X) ?? {};
  if (!numerator) return terms;
  const sum = lowestTerms(C.div(polynomialOf(numerator), polynomialOf(denominator)));
  return [...terms.filter((term) => !fractions.includes(term)), sum];
}

/** Stands for a part of the integrand that is to be replaced as it is, with nothing simplified. */
export const slot = (i) => C.sym(`□${i}`);

/** The new integrand before anything cancels: `template` with `values` in its slots, times the `slope` of dx. */
function uncancelled(sheet, { template, values = [], slope = C.ONE }) {
  const filled = values.reduce((tree, value, i) => plugIn(tree, slot(i).name, sheet.show(value)), sheet.show(template));
  if (C.isOne(slope)) return filled;
  return C.isOne(template) ? sheet.show(slope) : W.times(filled, sheet.show(slope));
}

function writeNewIntegral(outer, next, integrand, plan, raw) {
  const params = { u: next.symbol };
  const line = [scaled(next.factor, next.integral(plan.f))];
  const first = raw && uncancelled(next, raw());
  if (!first || looksAlike(first, next.show(integrand)))
    return next.setLine('integral.substitution.rewrite', params, line);
  next.changed({ factor: outer.factor }).rewrite('integral.substitution.rewrite', params, first);
  return next.setLine('integral.step.cancel', {}, line);
}

/** One sentence for a substitution that leads straight to a standard integral. */
const summary = (f, value, inner) => (sheet) => {
  const fact = W.eq(sheet.integral(f), sheet.show(value));
  const slope = differentiate(inner, X);
  const isScaled = !hasX(slope) && !C.isOne(slope);
  return isScaled
    ? msg('integral.table.linear', { inner, slope, fact })
    : msg('integral.substitution.summary', { inner, fact });
};

/**
 * ∫f dx is ∫integrand du, where u is `inner`, a function of x with values in `range`.
 * `introduce(outer, next)` gets a worksheet for each letter. `raw()` describes the integrand before cancelling.
 * `back` takes a term in u to terms in x, and `writeBack(outer, next, terms, inX)` takes the place of the plain
 * last step.
 */
export function substituted(goal, { inner, integrand, range, method, introduce, raw, back, writeBack, letters }) {
  const part = solvePart(goal, integrand, range ?? rangeOf(inner, goal.range));
  if (!part) return undefined;
  const { plan } = part;
  const inX = (terms) => (back ? terms.flatMap(back) : terms.map((term) => C.substitute(term, X, inner)));
  const value = C.add(...inX(withOneFraction(C.termsOf(valueOf(part)), inner)));
  const isRoutine = plan.method === 'table' && plan.sentence && (method ?? 'substitution') === 'substitution';
  const leading = leadingMethod(method, [plan]);
  return {
    f: goal.f,
    value,
    method: isBasic(leading) ? 'substitution' : leading,
    usesParts: plan.usesParts,
    sentence: isRoutine ? summary(goal.f, value, inner) : undefined,
    hasWorking: !isLinear(inner) || !SELF_EVIDENT.includes(plan.rule),
    write(sheet) {
      // Integration by parts needs u for itself.
      const letter = sheet.freeLetter(letters ?? LETTERS.slice(plan.usesParts || sheet.inParts ? 1 : 0));
      const factor = C.mul(sheet.factor, part.coefficient);
      const where = Object.assign({}, sheet.where);
      where[letter] = sheet.show(inner);
      const next = sheet.changed({ letter, taken: [...sheet.taken, letter], where, factor });
      sheet.derivation.define(letter, where[letter]);
      introduce(sheet, next);
      writeNewIntegral(sheet, next, integrand, plan, raw);
      const found = plan.write(next);
      const terms = withOneFraction(found, inner);
      if (terms !== found) next.finish('integral.tidy.factor', {}, terms);
      if (writeBack) return writeBack(sheet, next, terms, inX);
      return sheet.finish('integral.substitution.back', { u: next.symbol, inner }, inX(terms));
    },
  };
}

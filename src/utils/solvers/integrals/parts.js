// Integration by parts, with u chosen by LIATE.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { lowestTerms } from './lowestTerms.js';
import { reduced, solvePart, solveParts, timesTerms, valueOf, workAside } from './plans.js';
import {
  X,
  firstFound,
  hasPart,
  hasX,
  isAlgebraic,
  isCounting,
  isExponential,
  isLinear,
  isLogOrInverse,
  isPolynomial,
  powerOf,
  separate,
  smallest,
  splitConstant,
} from './shapes.js';
import { tidied } from './tidy.js';
import { isWave } from './trigForms.js';

const LOWEST_TABULAR_DEGREE = 3;
const HIGHEST_DEGREE = 30;
const MOST_CANCELLING_TERMS = 6;

/** {u, dv, v, part}, where `part` is the plan that finds v. */
export function chooseParts(goal, u, dv) {
  const part = solvePart(goal, dv);
  return part && { u, dv, part, v: part.plan.sentence ? valueOf(part) : tidied(valueOf(part), goal) };
}

function stepsToV(sheet, { part, v }) {
  if (!part || part.plan.method === 'table') return undefined;
  const { side, terms } = workAside(sheet.changed({ inParts: true }), part);
  if (!C.equals(C.add(...terms), v)) side.finish('integral.tidy.collect', {}, [v]);
  return side.derivation.steps;
}

/** Names u and dv, and finds du and v. Returns the formula in those letters. */
export function writeChoice(sheet, choice, rule) {
  const [first, second] = sheet.taken.includes('u') || sheet.taken.includes('v') ? ['p', 'q'] : ['u', 'v'];
  const [u, v, du, dv] = [W.sym(first), W.sym(second), W.differential(first), W.differential(second)];
  const shownV = sheet.show(choice.v);
  // v may have values where dv has none, and is not meant there.
  const onlyWithDv = W.add(shownV, W.mul(W.num(0), sheet.show(choice.dv)));
  const where = { ...sheet.where, [first]: sheet.show(choice.u), [second]: onlyWithDv };
  const chosen = W.list(W.eq(u, where[first]), W.eq(dv, sheet.differential(choice.dv)));
  sheet.note(rule, { factor: choice.u, u }, chosen, { where });
  const found = W.list(W.eq(du, sheet.differential(slopeOf(choice))), W.eq(v, shownV));
  sheet.note('integral.parts.pieces', { u, dv }, found, { where, substeps: stepsToV(sheet, choice) });
  return W.eq(W.integral(u, second), W.sub(W.mul(u, v), W.integral(v, first)));
}

function simplestSlope(u) {
  const slope = differentiate(u, X);
  return isPolynomial(slope) ? slope : smallest([slope, lowestTerms(slope)]);
}

/** u′, kept on the choice, since the search and the steps both ask for it. */
const slopeOf = (choice) => (choice.slope ??= simplestSlope(choice.u));

function remainderOf(choice) {
  const product = C.mul(choice.v, slopeOf(choice));
  return isAlgebraic(product) && !isPolynomial(product) ? lowestTerms(product) : product;
}

function byParts(goal, choice, rule, remainder = choice && remainderOf(choice)) {
  const part = choice && solvePart(goal, C.mul(C.MINUS_ONE, remainder));
  return (
    part &&
    reduced(goal, {
      known: [C.mul(choice.u, choice.v)],
      parts: [part],
      method: 'parts',
      explain: (sheet, line) => sheet.move('integral.parts.apply', { formula: writeChoice(sheet, choice, rule) }, line),
    })
  );
}

/** A logarithm or an inverse function becomes algebraic when differentiated. */
export function logOrInverseParts(goal) {
  const isCandidate = (factor) => {
    const terms = C.termsOf(C.baseOf(factor)).filter(hasX);
    return isCounting(powerOf(factor)) && terms.length === 1 && isLogOrInverse(splitConstant(terms[0])[1]);
  };
  return firstFound(C.factorsOf(goal.f).filter(isCandidate), (u) =>
    byParts(goal, chooseParts(goal, u, C.div(goal.f, u)), 'integral.parts.simpler'),
  );
}

function tabular(goal, u, dv) {
  const rows = [{ u, v: dv }];
  while (!C.isZero(rows[rows.length - 1].u)) {
    const last = rows[rows.length - 1];
    const part = solvePart(goal, last.v);
    if (!part) return undefined;
    rows.push({ u: differentiate(last.u, X), v: valueOf(part) });
  }
  const sign = (i) => C.num((-1) ** i);
  const terms = rows.slice(1).map(({ v }, i) => C.mul(sign(i), rows[i].u, v));
  return {
    f: goal.f,
    value: C.add(...terms),
    method: 'parts',
    write(sheet) {
      const head = [W.sym('u'), W.differential('v')];
      const cells = rows.map((row) => [sheet.show(row.u), sheet.show(row.v)]);
      sheet.note('integral.parts.tabular', { u, dv }, undefined, { table: { head, rows: cells } });
      return sheet.finish('integral.parts.diagonals', {}, timesTerms(sheet.factor, terms));
    },
  };
}

export const repeatsItself = (a) => (isWave(a) && isLinear(a.args[0])) || (isExponential(a) && isLinear(a.args[1]));

/** A polynomial loses a degree when differentiated. */
export function polynomialParts(goal) {
  const [u, dv] = separate(goal.f, isPolynomial);
  if (!hasX(u) || isAlgebraic(dv) || hasPart(dv, isLogOrInverse)) return undefined;
  const degree = (P.coefficientsOf(u, X)?.length ?? Infinity) - 1;
  if (degree > HIGHEST_DEGREE) return undefined;
  if (degree >= LOWEST_TABULAR_DEGREE && repeatsItself(dv)) return tabular(goal, u, dv);
  return byParts(goal, chooseParts(goal, u, dv), 'integral.parts.simpler');
}

/** A squared denominator g² suggests dv = g′/g² dx, as for x eˣ/(x + 1)². Worth it if g then cancels. */
export function denominatorParts(goal) {
  const isRepeated = (factor) => C.baseOf(factor).kind === 'add' && powerOf(factor) < -1;
  if (isAlgebraic(goal.f)) return undefined;
  return firstFound(C.factorsOf(goal.f).filter(isRepeated), (factor) => {
    const dv = C.mul(factor, lowestTerms(differentiate(factor.args[0], X)));
    const choice = chooseParts(goal, C.div(goal.f, dv), dv);
    const remainder = choice && lowestTerms(C.mul(choice.v, differentiate(choice.u, X)));
    const isSimpler = remainder && C.size(remainder) < C.size(goal.f);
    return isSimpler ? byParts(goal, choice, 'integral.parts.choose', remainder) : undefined;
  });
}

/** A sum whose terms cannot be integrated apart, because parts on one leaves an integral that cancels another. */
export function cancellingParts(goal) {
  const terms = C.termsOf(goal.f);
  if (terms.length > MOST_CANCELLING_TERMS || isAlgebraic(goal.f)) return undefined;
  const options = terms.flatMap((term) => {
    const factors = C.factorsOf(term).filter(hasX);
    const choices = factors.length === 1 ? [term] : factors.flatMap((factor) => [factor, C.div(term, factor)]);
    return choices.filter((u) => !isPolynomial(u)).map((u) => ({ term, u }));
  });
  return firstFound(options, ({ term, u }) => {
    const dv = C.div(term, u);
    const choice = isStandard(dv) && chooseParts(goal, u, dv);
    const taken = choice && expand(C.mul(choice.v, differentiate(u, X)));
    if (!choice || !C.termsOf(taken).every((part) => terms.some((other) => C.equals(other, part)))) return undefined;
    const left = C.sub(C.sub(goal.f, term), taken);
    const parts = solveParts(goal, C.isZero(left) ? [] : [left]);
    const known = C.mul(u, choice.v);
    function explain(sheet, line) {
      const [cancelled, rest] = [sheet.integral(taken), line.slice(1)];
      sheet.move('integral.step.split', {}, [sheet.integral(term), cancelled, ...rest]);
      const formula = writeChoice(sheet, choice, 'integral.parts.choose');
      sheet.move('integral.parts.apply', { formula }, [line[0], W.neg(cancelled), cancelled, ...rest]);
      sheet.move('integral.parts.cancel', {}, line);
    }
    return parts && reduced(goal, { known: [known], parts, method: 'parts', explain });
  });
}

/** Whether `dv` is short enough to be worth a search of its own. */
const isStandard = (dv) => C.factorsOf(dv).filter(hasX).length <= 2 && !hasPart(dv, isLogOrInverse);

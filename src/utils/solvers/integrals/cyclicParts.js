// Integration by parts that brings the integral back, which is then solved for like an unknown.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { together } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import { chooseParts, repeatsItself, writeChoice } from './parts.js';
import { reduced, solveParts } from './plans.js';
import { X, isExponential, separate, splitConstant } from './shapes.js';
import { scaled } from './worksheet.js';

/**
 * After the `stages` of parts, each {u, dv, v}, −∫remainder is left, and f is one of its terms.
 * `identity(sheet)` is what it takes to see that, if anything.
 */
export function returning(goal, { stages, remainder, identity }) {
  const { f } = goal;
  const isReturn = (term) => C.equals(splitConstant(term)[1], f);
  const left = C.termsOf(C.neg(remainder));
  const [share] = splitConstant(left.find(isReturn) ?? C.ONE);
  const multiple = C.sub(C.ONE, share);
  if (!C.constantSign(multiple)) return undefined;
  const others = left.filter((term) => !isReturn(term));
  const parts = solveParts(
    goal,
    others.map((term) => C.div(term, multiple)),
  );
  const products = stages.map(({ u, v }, i) => C.mul(C.num((-1) ** i), u, v));
  const integralOf = (sheet, term) => {
    const [coefficient, rest] = splitConstant(term);
    return scaled(coefficient, sheet.integral(rest));
  };

  function explain(sheet, line) {
    const known = products.map(sheet.show);
    stages.forEach((stage, i) => {
      const formula = writeChoice(sheet, stage, i ? 'integral.parts.choose' : 'integral.parts.returns');
      const rest = C.mul(C.num((-1) ** (i + 1)), stage.v, differentiate(stage.u, X));
      sheet.move('integral.parts.apply', { formula }, [...known.slice(0, i + 1), integralOf(sheet, rest)]);
    });
    const integrals = (terms) => terms.map((term) => integralOf(sheet, term));
    if (identity) sheet.move('integral.trig.identity', { identity: identity(sheet) }, [...known, ...integrals(left)]);
    const whole = sheet.integral(f);
    const gathered = W.eq(scaled(multiple, whole), W.add(...known, ...integrals(others)));
    sheet.note('integral.parts.gather', { integral: whole }, gathered);
    sheet.move('integral.parts.solve', { multiple }, line);
  }
  const known = products.map((product) => C.div(product, together(multiple)));
  return parts && reduced(goal, { known, parts, method: 'cyclic', explain });
}

/** eᵃˣ sin bx and its kin. */
export function cyclicParts(goal) {
  const factors = C.factorsOf(goal.f);
  if (factors.length !== 2 || !factors.every(repeatsItself)) return undefined;
  const [dv, u] = factors.some(isExponential) ? separate(goal.f, isExponential) : factors;
  const first = chooseParts(goal, u, dv);
  const second = first && chooseParts(goal, differentiate(u, X), first.v);
  if (!second) return undefined;
  return returning(goal, { stages: [first, second], remainder: C.neg(C.mul(second.v, differentiate(second.u, X))) });
}

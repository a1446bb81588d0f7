import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { toStandardForm } from './balance.js';
import { discriminantOf, product, quotient, signOf, square } from './constants.js';
import { finishPlusMinus, fractionWith } from './plusMinus.js';
import { simplifyRadical } from './radical.js';
import { realRoot } from './roots.js';
import { ZERO, squared, sumOf } from './writer.js';

const [TWO, FOUR] = [W.num(2), W.num(4)];

/** The letters a, b, c and D, or capitals and Δ where the unknown has taken one. */
export function lettersBeside(unknown) {
  const [a, b, c, D] = [...(/^[abcD]$/.test(unknown.name) ? 'ABCΔ' : 'abcD')].map(W.sym);
  return { a, b, c, D };
}

const generalQuadratic = (x, { a, b, c }) => W.eq(W.add(W.mul(a, squared(x)), W.mul(b, x), c), ZERO);
const generalDiscriminant = ({ a, b, c }, times = W.mul) => W.sub(squared(b), times(FOUR, a, c));
const formulaWith = ({ a, b }, radicand, times) => W.div(W.add(W.neg(b), W.plusMinus(W.sqrt(radicand))), times(TWO, a));

function noteDiscriminant(work, write, coefficients, letters) {
  const [c, b, a] = coefficients.map(write.number);
  const discriminant = discriminantOf(coefficients);
  const parts = [square(coefficients[1]), product(C.num(-4), coefficients[2], coefficients[0])];
  const general = generalDiscriminant(letters);
  const filledIn = generalDiscriminant({ a, b, c }, W.times);
  const value = write.number(discriminant);
  const aside = work.aside();
  const inParts = sumOf(parts.map(write.number));
  if (!parts.some(C.isZero)) aside.note('equations.workOut', {}, W.eq(filledIn, inParts));
  work.define(letters.a.name, a).define(letters.b.name, b).define(letters.c.name, c);
  work
    .note(
      'equations.formula.read',
      { form: generalQuadratic(write.unknown, letters) },
      W.list(W.eq(letters.a, a), W.eq(letters.b, b), W.eq(letters.c, c)),
    )
    .define(letters.D.name, general)
    .note('equations.formula.discriminant', { formula: W.eq(letters.D, general) }, W.eq(letters.D, filledIn, value), {
      substeps: aside.steps,
    });
  return discriminant;
}

function solve(work, write, sides) {
  const x = write.unknown;
  const coefficients = toStandardForm(work, write, sides);
  const letters = lettersBeside(x);
  const discriminant = noteDiscriminant(work, write, coefficients, letters);
  const sign = signOf(discriminant);
  const [, b, a] = coefficients;
  const radicand = write.number(discriminant);
  const form = { centre: C.neg(b), divisor: product(C.TWO, a) };
  const lineWith = (root) => W.eq(x, fractionWith(write, form, W.plusMinus(root)));

  const after = lineWith(W.sqrt(radicand));
  const filledIn = formulaWith({ a: write.number(a), b: write.number(b) }, radicand, W.times);
  const { steps } = work
    .aside()
    .step('equations.formula.substitute', letters, W.eq(x, filledIn), { changed: [] })
    .step('equations.workOut', {}, after);
  const rule = ['equations.formula.negative', 'equations.formula.zero', 'equations.formula.positive'][sign + 1];
  const test = W.relation(letters.D, '<=>'[sign + 1], ZERO);
  work.step(rule, { test }, after, { substeps: steps, changed: [] });

  if (sign !== 0) {
    return finishPlusMinus(work, write, { ...form, radical: simplifyRadical(work, write, discriminant, lineWith) });
  }
  const root = realRoot(write, quotient(form.centre, form.divisor));
  const fraction = C.isOne(form.divisor) ? root.tree : W.div(write.number(form.centre), write.number(form.divisor));
  work.step('equations.root.zero', {}, W.eq(x, fraction)).step('equations.workOut', {}, W.eq(x, root.tree));
  return { roots: [root] };
}

export const formula = {
  name: 'formula',
  applies: () => true,
  explain(x) {
    const letters = lettersBeside(x);
    return {
      text: msg('equations.method.formula', { form: generalQuadratic(x, letters) }),
      formula: W.eq(x, formulaWith(letters, generalDiscriminant(letters), W.mul)),
    };
  },
  solve,
};

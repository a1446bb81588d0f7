// Doing the same to both sides. `sides` is {left, right}, each a list of coefficients with the constant first.
// Every function adds its steps to `work`, writes with `write`, and returns the new sides.
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { isNegated, quotient, signOf } from './constants.js';
import { termsOfLine } from './terms.js';
import { sumOf } from './writer.js';

export const coefficientAt = (coefficients, degree) => coefficients[degree] ?? C.ZERO;
const mapSides = ({ left, right }, change) => ({ left: change(left), right: change(right) });

/** The coefficients of left − right, with no leading zeros. */
export function differenceOf({ left, right }) {
  const longer = left.length > right.length ? left : right;
  const difference = longer.map((_, degree) => C.sub(coefficientAt(left, degree), coefficientAt(right, degree)));
  while (difference.length && signOf(difference[difference.length - 1]) === 0) difference.pop();
  return difference;
}

/** Moves the line, a sum of simple terms on each side, to its usual form. */
export function collectTerms(work, write, sides) {
  const after = write.equation(sides);
  const isShorter = termsOfLine(after).length < termsOfLine(work.line).length;
  if (isShorter) work.step('equations.collect', {}, after);
  else work.step('equations.tidy', {}, after, { changed: [] });
}

/** The sentence and its parameters for taking `value` times a power of the unknown from both sides. */
export function removal(write, value, degree) {
  const adds = isNegated(value);
  const term = write.term(adds ? C.neg(value) : value, degree);
  const rules = degree === 0 ? ['addNumber', 'subtractNumber'] : ['addUnknown', 'subtractUnknown'];
  return {
    rule: `equations.balance.${rules[adds ? 0 : 1]}`,
    params: { term, x: write.unknown },
    change: adds ? term : W.neg(term),
  };
}

function removeTerm(work, write, sides, value, degree) {
  if (C.isZero(value)) return sides;
  const result = mapSides(sides, (side) =>
    Array.from({ length: Math.max(side.length, degree + 1) }, (_, i) =>
      i === degree ? C.sub(coefficientAt(side, i), value) : coefficientAt(side, i),
    ),
  );
  const { rule, params, change } = removal(write, value, degree);
  const after = write.equation(result);
  const spelledOut = W.eq(...[sides.left, sides.right].map((side) => sumOf([write.polynomial(side), change])));
  const { steps } = work.aside().step('equations.spellOut', {}, spelledOut).step('equations.collect', {}, after);
  work.step(rule, params, after, { substeps: steps });
  return result;
}

function degreeOf(side) {
  let degree = side.length - 1;
  while (degree >= 0 && C.isZero(side[degree])) degree--;
  return degree;
}

/** Puts the side with the higher power on the left. */
function faceLeft(work, write, sides) {
  if (degreeOf(sides.right) <= Math.max(0, degreeOf(sides.left))) return sides;
  const swapped = { left: sides.right, right: sides.left };
  work.step('equations.balance.swap', { term: write.term(C.ONE, degreeOf(sides.right)) }, write.equation(swapped), {
    changed: [],
  });
  return swapped;
}

export function gatherUnknowns(work, write, start) {
  const sides = faceLeft(work, write, start);
  return sides.right.reduceRight(
    (current, value, degree) => (degree > 0 ? removeTerm(work, write, current, value, degree) : current),
    sides,
  );
}

export const moveConstantRight = (work, write, sides) =>
  removeTerm(work, write, sides, coefficientAt(sides.left, 0), 0);

/** Everything on the left and 0 on the right. Returns the coefficients. */
export function toStandardForm(work, write, start) {
  const sides = faceLeft(work, write, start);
  const coefficients = differenceOf(sides);
  const moved = write.terms(sides.right.map(C.neg));
  if (moved.length === 0) return coefficients;
  const after = write.equation({ left: coefficients, right: [] });
  const { steps } = work
    .aside()
    .step('equations.spellOut', {}, W.eq(sumOf([...write.terms(sides.left), ...moved]), after.args[1]))
    .step('equations.collect', {}, after);
  work.step('equations.balance.standardForm', { right: write.polynomial(sides.right) }, after, {
    substeps: steps.length > 1 ? steps : undefined,
  });
  return coefficients;
}

export function divideSides(work, write, sides, rule, divisor) {
  if (C.isOne(divisor)) return sides;
  const result = mapSides(sides, (side) => side.map((value) => quotient(value, divisor)));
  const after = write.equation(result);
  const below = write.number(divisor);
  const { steps } = work
    .aside()
    .step('equations.spellOut', {}, W.eq(...work.line.args.map((side) => W.div(side, below))))
    .step('equations.workOut', {}, after);
  const term = write.term(C.ONE, degreeOf(sides.left));
  work.step(rule, { divisor: below, term }, after, { substeps: steps });
  return result;
}

// The last steps from x = (centre ± radical)/divisor to the two roots.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { contentOf, hasIrrationalDenominator, isWhole, product, quotient, signOf } from './constants.js';
import { sizeOf, writeRadical } from './radical.js';
import { realRoot, rootsLine } from './roots.js';
import { sumOf } from './writer.js';

const SIGNS = [(tree) => (tree.type === 'add' ? W.group(tree) : tree), W.neg];

/** (centre + offset)/divisor, where the offset is a written tree that carries its sign. */
export function fractionWith(write, { centre, divisor }, offset) {
  const over = (top) => (C.isOne(divisor) ? top : W.div(top, write.number(divisor)));
  if (!C.isZero(centre)) return over(sumOf([write.number(centre), offset]));
  return ['pm', 'neg'].includes(offset.type) ? { ...offset, args: [over(offset.args[0])] } : over(offset);
}

export const writeForm = (write, form, sign = W.plusMinus) =>
  fractionWith(write, form, sign(writeRadical(write, form.radical)));

/** Multiplies above and below by `factor`. The ± takes up its sign. */
const scaled = ({ centre, radical, divisor }, factor) => ({
  centre: product(centre, factor),
  radical: { ...radical, outside: product(radical.outside, factor, C.num(signOf(factor))) },
  divisor: product(divisor, factor),
});

/** The form in lowest terms. Decimals stay decimals. */
function lowestTerms(write, form) {
  const { centre, radical, divisor } = form;
  if (C.isNum(radical.inside) && !C.isInteger(radical.inside)) return form;
  const parts = [centre, radical.outside].map((part) => quotient(part, divisor));
  if (parts.some(hasIrrationalDenominator)) {
    return scaled(form, C.num(Q.inverse(contentOf([centre, radical.outside, divisor]))));
  }
  const areDecimals = C.isOne(radical.inside) && parts.every((part) => write.number(C.abs(part)).type === 'num');
  const below = areDecimals ? C.ONE : C.num(Q.denominator(contentOf(parts)));
  const outside = product(parts[1], below);
  return { centre: product(parts[0], below), radical: { ...radical, outside }, divisor: below };
}

function reduce(work, write, start) {
  const show = (rule, params, form) => work.step(rule, params, W.eq(write.unknown, writeForm(write, form)));
  const form = signOf(start.divisor) < 0 ? scaled(start, C.MINUS_ONE) : start;
  show('equations.fraction.changeSigns', {}, form);
  if (C.isOne(form.divisor)) return form;
  const reduced = lowestTerms(write, form);
  const shrink = quotient(form.divisor, reduced.divisor);
  const isDecimal = C.isOne(reduced.divisor) && write.number(shrink).type === 'num';
  if (isDecimal || isWhole(shrink)) show('equations.fraction.cancel', { factor: write.number(shrink) }, reduced);
  else show('equations.fraction.extend', { factor: write.number(quotient(C.ONE, shrink)) }, reduced);
  return reduced;
}

/** Whether centre + radical can be added up, as 3 + 1 can and 3 + √2 cannot. */
function combines({ centre, radical }) {
  if (radical.imaginary || C.isZero(centre)) return false;
  const size = sizeOf(radical);
  const count = (value) => C.termsOf(value).length;
  return count(C.add(centre, size)) < count(centre) + count(size);
}

function splitCases(work, write, form) {
  const x = write.unknown;
  const tops = [C.add, C.sub].map((combine) => combine(form.centre, sizeOf(form.radical)));
  const roots = tops.map((top) => realRoot(write, quotient(top, form.divisor)));
  const cases = (trees) => W.list(...trees.map((tree) => W.eq(x, tree)));
  work.step('equations.twoCases', {}, cases(SIGNS.map((sign) => writeForm(write, form, sign))));
  const aside = work.aside();
  if (!C.isOne(form.divisor)) {
    const fractions = tops.map((top) => W.div(write.number(top), write.number(form.divisor)));
    aside.step('equations.collect', {}, cases(fractions));
    aside.step('equations.workOut', {}, rootsLine(x, roots));
  }
  work.step('equations.workOut', {}, rootsLine(x, roots), {
    substeps: aside.steps.length > 1 ? aside.steps : undefined,
  });
  return { roots };
}

/** The current line is x = `form`. Returns {roots}, and their ± form as `pair` where they keep one. */
export function finishPlusMinus(work, write, start) {
  if (combines(start)) return splitCases(work, write, start);
  const form = reduce(work, write, start);
  const centre = quotient(form.centre, form.divisor);
  const size = quotient(sizeOf(form.radical), form.divisor);
  const roots = [size, C.neg(size)].map((offset, i) => ({
    ...(form.radical.imaginary ? { re: centre, im: offset } : { re: C.add(centre, offset), im: C.ZERO }),
    tree: writeForm(write, form, SIGNS[i]),
  }));
  return { roots, pair: writeForm(write, form) };
}

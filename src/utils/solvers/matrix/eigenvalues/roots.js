// A root of the characteristic polynomial is {re, im, tree, decimal?}, with `cell` if it came from a linear factor.
import * as W from '../../../expr/written.js';
import { writeRounded } from '../arithmetic/fractions.js';
import { isDecimal, multipleOf } from '../writing.js';

const signed = (value) => writeRounded(Math.abs(value), value < 0);

/** re + im·i in decimals. */
export function decimalRoot([re, im]) {
  const parts = [...(re === 0 ? [] : [signed(re)]), ...(im === 0 ? [] : [multipleOf(signed(im), W.I)])];
  return { re, im, tree: parts.length ? W.add(...parts) : W.num(0) };
}

export function linearRoot(arithmetic, { value: [constant, slope] }) {
  const { plain } = arithmetic;
  const cell = arithmetic.cell(plain.div(plain.neg(constant), slope));
  const re = arithmetic.toNumber(cell);
  const decimal = isDecimal(cell.tree) ? undefined : W.rounded(arithmetic.toFraction(cell) ?? re);
  return { re, im: 0, tree: cell.tree, cell, decimal };
}

import * as Q from '../../../number/rational.js';
import * as C from '../../../algebra/canonical.js';
import { msg } from '../../../expr/message.js';
import * as W from '../../../expr/written.js';

// In a problem typed in decimals, a fraction longer than this says less than its rounded value.
const LONGEST_DENOMINATOR = 9999;

function terminates({ d }) {
  let rest = d;
  while (rest % 2 === 0) rest /= 2;
  while (rest % 5 === 0) rest /= 5;
  return rest === 1;
}

function writeDecimal(value) {
  if (value.d === 1) return W.num(value);
  if (terminates(value)) return W.exactDecimal(value);
  return value.d <= LONGEST_DENOMINATOR ? W.num(value) : undefined;
}

/** A sign stays outside the rounded number, so that it gets its brackets like any other. */
export const writeRounded = (size, negative) => (negative ? W.neg(W.rounded(size)) : W.rounded(size));

/** Exact fractions. One that is too long to read is shown rounded, while the work goes on with all of it. */
export function fractions(inDecimals) {
  const writeShort = inDecimals ? writeDecimal : W.num;
  let hasRounded = false;
  function writeLong(value) {
    hasRounded = true;
    return writeRounded(Q.abs(value), Q.sign(value) < 0);
  }
  return {
    exact: true,
    remarks: () => (hasRounded ? [msg('matrix.shownRounded')] : []),
    read: ({ exact }) => exact.value,
    fromFraction: (value) => value,
    add: Q.add,
    mul: Q.mul,
    neg: Q.neg,
    div: Q.div,
    sign: Q.sign,
    toFraction: (value) => value,
    toCanonical: C.num,
    toNumber: Q.toNumber,
    write: (value) => (Q.isSmall(value) && writeShort(value)) || writeLong(value),
    writeInFull: inDecimals ? W.exactDecimal : W.num,
  };
}

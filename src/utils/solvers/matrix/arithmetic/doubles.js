// Doubles that carry a bound on their rounding error, as {value, error}. A sum that is lost in its own error is 0,
// so the threshold follows the scale of the numbers that made it.
import * as Q from '../../../number/rational.js';
import * as C from '../../../algebra/canonical.js';
import { measure } from '../../../expr/measure.js';
import { msg } from '../../../expr/message.js';
import * as W from '../../../expr/written.js';
import { writeRounded } from './fractions.js';

const { abs } = Math;
const MARGIN = 4;

function settle(value, inherited) {
  const error = inherited + Number.EPSILON * abs(value);
  return abs(value) <= MARGIN * error ? { value: 0, error: 0 } : { value, error };
}

function write({ value, error }) {
  const whole = Math.round(value);
  return abs(value - whole) <= error && error < 1e-12 ? W.num(whole) : writeRounded(abs(value), value < 0);
}

export const doubles = {
  exact: false,
  remarks: () => [msg('matrix.inDecimals')],
  read: ({ tree, exact, approx }) => settle(approx, C.isNum(exact) ? 0 : measure(tree).error || 0),
  fromFraction: (fraction) => settle(Q.toNumber(fraction), 0),
  add: (a, b) => settle(a.value + b.value, a.error + b.error),
  mul: (a, b) => settle(a.value * b.value, a.error * abs(b.value) + b.error * abs(a.value)),
  neg: ({ value, error }) => ({ value: 0 - value, error }),
  div: (a, b) => settle(a.value / b.value, (a.error + abs(a.value / b.value) * b.error) / abs(b.value)),
  sign: ({ value }) => Math.sign(value),
  toFraction: () => undefined,
  toNumber: ({ value }) => value,
  write,
  writeInFull: write,
};

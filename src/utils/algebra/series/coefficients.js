// The two kinds of number that a series can be computed in: doubles to check a limit, canonical constants to show one.
import { UNDEFINED } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import { CONSTANT_VALUES, FUNCTIONS, realPower } from '../../expr/functions.js';
import * as C from '../canonical.js';
import { settleConstant } from '../settleConstant.js';

/** Thrown where the terms kept, or the numbers, are not precise enough to go on. */
export const UNDECIDED = new Error('The series cannot tell');

const CANCELLATION = 1e-11;
// Beyond this, the rounding of an angle shows in its sine.
const LARGEST_ANGLE = 1e6;

function inRange(value) {
  if (Number.isNaN(value)) throw UNDEFINED;
  if (value === 0 || Math.abs(value) === Infinity) throw UNDECIDED;
  return value;
}

const sum = (a, b) => (Math.abs(a + b) <= CANCELLATION * Math.abs(a) ? 0 : inRange(a + b));

export const DOUBLES = {
  ratio: (n, d = 1) => n / d,
  fraction: (value) => (Q.isZero(value) ? 0 : inRange(Q.toNumber(value))),
  constant: (name) => CONSTANT_VALUES[name],
  approx: (a) => a,
  sign: Math.sign,
  add: sum,
  mul: (a, b) => a && b && inRange(a * b),
  pow: (a, b) => inRange(realPower(a, b)),
  call(name, a) {
    if ((name === 'sin' || name === 'cos') && Math.abs(a) > LARGEST_ANGLE) throw UNDECIDED;
    const value = FUNCTIONS[name].value(a);
    // sin π and ln 1 must come out as 0, but sin 10⁻²⁰ must not.
    return Math.abs(value) < CANCELLATION * Math.min(1, Math.abs(a)) ? 0 : value;
  },
};

function settled(a) {
  const value = settleConstant(a);
  if (!value) throw UNDECIDED;
  return value;
}

export const EXACT = {
  ratio: C.ratio,
  fraction: C.num,
  constant: C.constant,
  approx: C.toNumber,
  sign: (a) => C.constantSign(a) ?? Math.sign(C.toNumber(a)),
  add: (a, b) => (C.isNum(a) && C.isNum(b) ? C.num(Q.add(a.value, b.value)) : settled(C.add(a, b))),
  mul: (a, b) => (C.isNum(a) && C.isNum(b) ? C.num(Q.mul(a.value, b.value)) : C.mul(a, b)),
  pow: C.pow,
  call: (name, a) => settled(C.fn(name, a)),
};

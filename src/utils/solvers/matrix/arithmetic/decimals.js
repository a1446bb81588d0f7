// Long numbers, shown as decimals, for entries that cannot stay exact. A sum whose digits all cancel is 0,
// so the threshold follows the scale of the numbers that made it.
import { OUT_OF_BUDGET } from '../../../number/budget.js';
import * as L from '../../../number/precise.js';
import { longValue } from '../../../algebra/preciseValue.js';
import { msg } from '../../../expr/message.js';
import * as W from '../../../expr/written.js';
import { writeRounded } from './fractions.js';

const BITS = 192;

const settle = (a) => (L.mayBeZero(a) ? L.ZERO : a);

/** A canonical constant as a long number. */
export function toLong(exact, bits = BITS) {
  try {
    return settle(longValue(exact, bits));
  } catch (error) {
    throw error === L.LOST ? OUT_OF_BUDGET : error;
  }
}

function toNumber(a) {
  const value = L.toNumber(a);
  if (a.m !== 0n && (value === 0 || !Number.isFinite(value))) throw OUT_OF_BUDGET;
  return value;
}

function write(a) {
  const value = toNumber(a);
  const whole = Math.round(value);
  const isClose = Math.abs(value - whole) <= 1e-12 && Number.isSafeInteger(whole);
  const isWhole = isClose && L.mayBeZero(L.add(a, L.fromFraction({ n: -whole, d: 1 }, L.bitsOf(a) + 1)));
  return isWhole ? W.num(whole) : writeRounded(Math.abs(value), value < 0);
}

/** Each row's elimination may cancel as many bits as lie between the largest of the `entries` and the smallest. */
export function decimals(entries) {
  const sizes = entries.filter(({ approx }) => approx !== 0).map(({ approx }) => Math.log2(Math.abs(approx)));
  const bits = BITS + Math.ceil(Math.sqrt(entries.length) * (Math.max(0, ...sizes) - Math.min(0, ...sizes)));
  return {
    exact: false,
    remarks: () => [msg('matrix.inDecimals')],
    read: ({ exact }) => toLong(exact, bits),
    fromFraction: (fraction) => L.fromFraction(fraction, bits),
    add: (a, b) => settle(L.add(a, b)),
    mul: (a, b) => settle(L.mul(a, b)),
    neg: L.neg,
    div: (a, b) => settle(L.div(a, b)),
    sign: ({ m }) => (m > 0n ? 1 : m < 0n ? -1 : 0),
    toFraction: () => undefined,
    toNumber,
    toLong: (a) => a,
    write,
    writeInFull: write,
  };
}

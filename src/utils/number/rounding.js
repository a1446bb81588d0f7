// Rounding for display. It works on decimal digits, so 1.005 rounds up as it does on paper.
import * as Q from './rational.js';

const SMALLEST_PLAIN_EXPONENT = -6;
const LARGEST_PLAIN_EXPONENT = 14;

function significantDigits(value) {
  if (typeof value !== 'number') return Q.leadingDigits(value, 30);
  // Fifteen digits leave out a double's noise, as in 0.1 + 0.2.
  const [mantissa, exponent] = Math.abs(value).toExponential(14).split('e');
  return { digits: mantissa.replace('.', ''), exponent: Number(exponent), complete: true };
}

function increment(digits) {
  const nines = /9*$/.exec(digits)[0].length;
  const head = digits.slice(0, digits.length - nines);
  return head.slice(0, -1) + (Number(head.slice(-1)) + 1) + '0'.repeat(nines);
}

function placePoint(digits, wholeDigits) {
  if (wholeDigits <= 0) return `0.${'0'.repeat(-wholeDigits)}${digits}`;
  return `${digits.slice(0, wholeDigits).padEnd(wholeDigits, '0')}.${digits.slice(wholeDigits)}`;
}

/**
 * Rounds a finite double or a fraction, times 10^scale, half up.
 * Returns {negative, text, exponent, exact}: `exponent` is 0 unless the form is scientific,
 * and `exact` says that `text` is the very value, which is never claimed for a double.
 */
export function roundForDisplay(value, decimals, scale = 0) {
  const isDouble = typeof value === 'number';
  const sign = isDouble ? Math.sign(value) : Q.sign(value);
  if (sign === 0) return { negative: false, text: '0', exponent: 0, exact: !isDouble };

  const { digits, exponent: unscaled, complete } = significantDigits(value);
  let exponent = unscaled + scale;
  const scientific = exponent < SMALLEST_PLAIN_EXPONENT || exponent > LARGEST_PLAIN_EXPONENT;
  const count = scientific || exponent < -2 ? decimals + 1 : exponent + 1 + decimals;
  const nothingDropped = complete && /^0*$/.test(digits.slice(count));
  let kept = digits.slice(0, count);
  if (digits[count] >= '5') {
    const raised = increment(kept);
    if (raised.length > kept.length) exponent++;
    kept = scientific ? raised.slice(0, count) : raised;
  }
  const text = placePoint(kept, scientific ? 1 : exponent + 1);
  return {
    negative: sign < 0,
    text: text.replace(nothingDropped ? /\.?0*$/ : /\.$/, ''),
    exponent: scientific ? exponent : 0,
    exact: nothingDropped && !isDouble,
  };
}

/** The decimal of a fraction that is not whole, where doubles can hold its digits, as they can for most. */
function shortDecimal({ n, d }, maxDigits) {
  for (let places = 1, scale = 10; Number.isSafeInteger(scale); places++, scale *= 10) {
    if (scale % d !== 0) continue;
    const whole = Math.abs(n) * (scale / d);
    const digits = String(whole);
    return Number.isSafeInteger(whole) && digits.length <= maxDigits
      ? placePoint(digits, digits.length - places)
      : undefined;
  }
  return undefined;
}

/** All the digits of a fraction's size if it ends within `maxDigits` significant ones, such as "0.125" for 1/8. */
export function terminatingDecimal(value, maxDigits = 20) {
  if (Q.isInteger(value)) return Q.toText(Q.abs(value));
  const short = Q.isSmall(value) && shortDecimal(value, maxDigits);
  if (short) return short;
  const { digits, exponent, complete } = Q.leadingDigits(value, maxDigits);
  return complete ? placePoint(digits, exponent + 1).replace(/\.?0*$/, '') : undefined;
}

// Exact fractions {n, d} in lowest terms with d > 0. Both parts are safe doubles, or both are BigInts.
import { OUT_OF_BUDGET, UNDEFINED, spend } from './budget.js';
import { bitLength, cancellingFactor, fitsDouble, gcd, toDouble } from './integers.js';

const MAX_BITS = 8192;
const safe = Number.isSafeInteger;

const fraction = (n, d) => ({ n, d });
// V8 lays out a field by the first values it holds. After doubles alone it would box each part of every fraction.
fraction(0n, 1n);

function fromBig(n, d) {
  if (d === 0n) throw UNDEFINED;
  const bits = bitLength(n) + bitLength(d);
  if (bits > 2 * MAX_BITS) throw OUT_OF_BUDGET;
  spend(2 + bits / 16 + (bits * bits) / 16384);
  const divisor = d < 0n ? -cancellingFactor(n, -d) : cancellingFactor(n, d);
  const top = divisor === 1n ? n : n / divisor;
  const bottom = divisor === 1n ? d : d / divisor;
  return fitsDouble(top) && fitsDouble(bottom) ? fraction(toDouble(top), toDouble(bottom)) : fraction(top, bottom);
}

/** The fraction n/d of two whole numbers, each a safe double or a BigInt. */
export function of(n, d = 1) {
  if (typeof n !== 'number' || typeof d !== 'number') return fromBig(BigInt(n), BigInt(d));
  if (d === 0) throw UNDEFINED;
  // This also turns −0 into 0.
  if (n === 0) return fraction(0, 1);
  if (d === 1) return fraction(n, 1);
  const divisor = d < 0 ? -gcd(n, d) : gcd(n, d);
  return fraction(n / divisor, d / divisor);
}

export const ZERO = of(0);
export const ONE = of(1);
export const TWO = of(2);
export const MINUS_ONE = of(-1);
export const HALF = of(1, 2);

export const isSmall = (a) => typeof a.n === 'number';
export const isZero = (a) => a.n === 0;
export const isOne = (a) => a.n === 1 && a.d === 1;
export const isInteger = (a) => a.d === 1 || a.d === 1n;
export const sign = (a) => (a.n > 0 ? 1 : a.n < 0 ? -1 : 0);
export const equals = (a, b) => a.n === b.n && a.d === b.d;
export const neg = (a) => (a.n === 0 ? a : fraction(-a.n, a.d));
export const abs = (a) => (a.n < 0 ? neg(a) : a);
export const numerator = (a) => of(a.n);
export const denominator = (a) => of(a.d);
export const toText = (a) => (isInteger(a) ? `${a.n}` : `${a.n}/${a.d}`);

const isEvenWhole = (whole) => (typeof whole === 'number' ? whole % 2 === 0 : whole % 2n === 0n);
export const hasEvenNumerator = (a) => isEvenWhole(a.n);
export const hasEvenDenominator = (a) => isEvenWhole(a.d);

export function add(a, b) {
  if (a.n === 0) return b;
  if (b.n === 0) return a;
  if (isSmall(a) && isSmall(b)) {
    if (a.d === b.d && safe(a.n + b.n)) return of(a.n + b.n, a.d);
    const shared = gcd(a.d, b.d);
    const left = a.n * (b.d / shared);
    const right = b.n * (a.d / shared);
    const d = a.d * (b.d / shared);
    if (safe(left) && safe(right) && safe(left + right) && safe(d)) return of(left + right, d);
  }
  const common = gcd(BigInt(a.d), BigInt(b.d));
  const aScale = BigInt(b.d) / common;
  const bScale = BigInt(a.d) / common;
  return fromBig(BigInt(a.n) * aScale + BigInt(b.n) * bScale, BigInt(a.d) * aScale);
}

export function mul(a, b) {
  if (a.n === 0 || isOne(b)) return a;
  if (b.n === 0 || isOne(a)) return b;
  if (isSmall(a) && isSmall(b)) {
    const n = a.n * b.n;
    const d = a.d * b.d;
    if (safe(n) && safe(d)) return of(n, d);
  }
  return fromBig(BigInt(a.n) * BigInt(b.n), BigInt(a.d) * BigInt(b.d));
}

export function inverse(a) {
  if (a.n === 0) throw UNDEFINED;
  return a.n < 0 ? fraction(-a.d, -a.n) : fraction(a.d, a.n);
}

export const sub = (a, b) => add(a, neg(b));
export const div = (a, b) => mul(a, inverse(b));
export const compare = (a, b) => (a.d === 1 && b.d === 1 ? Math.sign(a.n - b.n) : sign(sub(a, b)));

/** `exponent` is a whole double. The size is checked before the power is computed. */
export function pow(a, exponent) {
  if (exponent < 0) return pow(inverse(a), -exponent);
  if (exponent === 1 && isSmall(a)) return a;
  if (a.d === 1 && Math.abs(a.n) <= 1) return exponent === 0 ? ONE : exponent % 2 === 0 ? abs(a) : a;
  if (Math.max(bitLength(a.n), bitLength(a.d)) * exponent > MAX_BITS) throw OUT_OF_BUDGET;
  if (exponent <= 1) return exponent === 0 ? ONE : a;
  const half = pow(a, Math.floor(exponent / 2));
  return exponent % 2 === 0 ? mul(half, half) : mul(mul(half, half), a);
}

export function floor(a) {
  const rest = a.n % a.d;
  const towardsZero = of((a.n - rest) / a.d);
  return rest < 0 ? sub(towardsZero, ONE) : towardsZero;
}

/** The remainder in [0, modulus). */
export const mod = (a, modulus) => sub(a, mul(floor(div(a, modulus)), modulus));

/** The largest fraction of which both are whole multiples. */
export function commonFactor(a, b) {
  if (a.d === 1 && b.d === 1) return of(gcd(a.n, b.n));
  const whole = (p, q) => of(typeof p === 'number' && typeof q === 'number' ? gcd(p, q) : gcd(BigInt(p), BigInt(q)));
  return div(mul(whole(a.n, b.n), whole(a.d, b.d)), mul(denominator(a), denominator(b)));
}

/** The first `count` significant digits, cut and not rounded, with the power of ten of the first. Not for zero. */
export function leadingDigits(a, count) {
  const n = BigInt(a.n < 0 ? -a.n : a.n);
  const d = BigInt(a.d);
  const shift = count + String(d).length - String(n).length;
  const [top, bottom] = shift >= 0 ? [n * 10n ** BigInt(shift), d] : [n, d * 10n ** BigInt(-shift)];
  const digits = String(top / bottom);
  return { digits, exponent: digits.length - 1 - shift, complete: top % bottom === 0n };
}

export function toNumber(a) {
  if (isSmall(a)) return a.n / a.d;
  const { digits, exponent } = leadingDigits(a, 22);
  return sign(a) * Number(`0.${digits}e${exponent + 1}`);
}

/** Reads unsigned digits with an optional point, such as "12.50", times 10^exponent. */
export function fromDecimal(text, exponent = 0) {
  const point = text.indexOf('.');
  const digits = point < 0 ? text : text.slice(0, point) + text.slice(point + 1);
  const shift = exponent - (point < 0 ? 0 : text.length - point - 1);
  const whole = digits.length <= 15 ? Number(digits) : BigInt(digits);
  if (shift <= 0 && shift >= -15) return of(whole, shift === 0 ? 1 : Number(`1e${-shift}`));
  return mul(of(whole), pow(of(10), shift));
}

/** The shortest decimal that reads back as this finite double. */
export function fromNumber(value) {
  const [digits, exponent] = Math.abs(value).toExponential().split('e');
  const size = fromDecimal(digits, Number(exponent));
  return value < 0 ? neg(size) : size;
}

// Long binary numbers {m, e}, worth m·2^e, for the rare values that doubles spoil. A number keeps only the bits
// that are known, give or take the last few, so a short `m` shows that its digits have cancelled.
import { toDouble } from './integers.js';
import * as Q from './rational.js';

/** Thrown where too few bits are left to go on. */
export const LOST = new Error('The digits have cancelled');

const GUARD = 32;
const DOUBTFUL_BITS = 24;
// Nothing smaller than 2^−1100 shows in a double.
const RANGE = 1100;

const shifted = (m, by) => (by >= 0 ? m << BigInt(by) : m >> BigInt(-by));

export function bitsOf({ m }) {
  const hex = (m < 0n ? -m : m).toString(16);
  return 4 * hex.length + 28 - Math.clz32(parseInt(hex[0], 16));
}

const sizeOf = (a) => bitsOf(a) + a.e;
const inUnits = (a, e) => (a.m === 0n || e > sizeOf(a) ? 0n : shifted(a.m, a.e - e));

function cut(a, bits) {
  const e = sizeOf(a) - bits;
  return { m: inUnits(a, e), e };
}

export const ZERO = { m: 0n, e: -Number.MAX_SAFE_INTEGER };
const isExactlyZero = (a) => a.e === ZERO.e;
export const mayBeZero = (a) => bitsOf(a) <= DOUBTFUL_BITS;
export const neg = ({ m, e }) => ({ m: -m, e });
export const abs = (a) => (a.m < 0n ? neg(a) : a);

export function add(a, b) {
  const e = Math.max(a.e, b.e);
  return { m: inUnits(a, e) + inUnits(b, e), e };
}

export function mul(a, b) {
  if (isExactlyZero(a) || isExactlyZero(b)) return ZERO;
  const e = a.e + b.e + Math.max(bitsOf(a), bitsOf(b));
  return { m: shifted(a.m * b.m, a.e + b.e - e), e };
}

export function div(a, b) {
  if (mayBeZero(b)) throw LOST;
  if (isExactlyZero(a)) return ZERO;
  const extra = bitsOf(b) - Math.max(0, bitsOf(a) - bitsOf(b));
  return { m: shifted(a.m, extra) / b.m, e: a.e - b.e - extra };
}

export const fromFraction = ({ n, d }, bits) =>
  n === 0 ? ZERO : div(cut({ m: BigInt(n), e: 0 }, bits), cut({ m: BigInt(d), e: 0 }, bits));

export const toFraction = ({ m, e }) =>
  m === 0n ? Q.ZERO : Q.of(shifted(m, Math.max(0, e)), shifted(1n, Math.max(0, -e)));

export function toNumber(a) {
  const e = sizeOf(a) - 64;
  const half = Math.trunc(e / 2);
  return a.m === 0n ? 0 : toDouble(inUnits(a, e)) * 2 ** half * 2 ** (e - half);
}

// The functions below work on whole numbers of units, with `one` units to 1.

const unitsOf = (value, one) => (BigInt(Math.round(value * 2 ** 40)) * one) >> 40n;

/** The Taylor terms of e^x added up by their place modulo 4, which gives cos and sin too. */
function taylorSums(x, one) {
  const sums = [0n, 0n, 0n, 0n];
  const scale = BigInt(bitsOf({ m: one }) - 1);
  for (let k = 0, term = one; term !== 0n; term = ((term * x) >> scale) / BigInt(++k)) sums[k % 4] += term;
  return sums;
}

const expOf = (x, one) => taylorSums(x, one).reduce((total, sum) => total + sum);

function pointAt(angle, one) {
  const [a, b, c, d] = taylorSums(angle, one);
  return [a - c, b - d];
}

/** Improves a guess with a correction that triples its right bits. */
function refine(guess, one, correction) {
  let y = unitsOf(guess, one);
  for (let right = 36; right < bitsOf({ m: one }); right *= 3) y += correction(y);
  return y;
}

const lnOf = (x, one) =>
  refine(Math.log(toDouble((x << 50n) / one) / 2 ** 50), one, (y) => {
    const power = expOf(y, one);
    return (2n * (x - power) * one) / (x + power);
  });

const angleOf = (x, y, guess, one) =>
  refine(guess, one, (angle) => {
    const [cos, sin] = pointAt(angle, one);
    return ((y * cos - x * sin) * one) / (x * cos + y * sin);
  });

const piOf = (one) => angleOf(-one, 0n, Math.PI, one);

/** Runs `work(one, units)` to `places` binary places, with `spare` more for what it will lose. */
function toPlaces(places, spare, work) {
  if (places < DOUBTFUL_BITS) throw LOST;
  const scale = places + spare + GUARD;
  const result = work(shifted(1n, scale), (a) => inUnits(a, -scale));
  return { m: shifted(result, places - scale), e: -places };
}

export const pi = (bits) => toPlaces(bits, 0, piOf);

export function exp(a, bits) {
  const doublings = Math.round(toNumber(a) / Math.LN2);
  if (!Number.isSafeInteger(2 * doublings)) throw LOST;
  const { m, e } = toPlaces(Math.min(-a.e, bits), 53, (one, units) =>
    expOf(units(a) - (doublings === 0 ? 0n : BigInt(doublings) * lnOf(2n * one, one)), one),
  );
  return { m, e: e + doublings };
}

export function ln(a) {
  if (a.m < 0n || mayBeZero(a)) throw LOST;
  const doublings = sizeOf(a);
  return toPlaces(
    bitsOf(a),
    53,
    (one, units) => lnOf(units({ m: a.m, e: a.e - doublings }), one) + BigInt(doublings) * lnOf(2n * one, one),
  );
}

/** The cosine (0) or the sine (1). */
export const coordinate = (a, index, bits) =>
  toPlaces(Math.min(-a.e, bits + RANGE), Math.max(0, sizeOf(a)), (one, units) => {
    const angle = sizeOf(a) > 2 ? units(a) % (2n * piOf(one)) : units(a);
    return pointAt(angle, one)[index];
  });

/** The angle of the point (x, y). */
export function angle(x, y, bits) {
  const size = Math.max(sizeOf(x), sizeOf(y));
  const [p, q] = [x, y].map(({ m, e }) => ({ m, e: e - size }));
  return toPlaces(Math.min(-p.e, -q.e, bits + RANGE), 0, (one, units) =>
    angleOf(units(p), units(q), Math.atan2(toNumber(q), toNumber(p)), one),
  );
}

/** For a base that is not negative. */
export const pow = (base, exponent, bits) => exp(mul(exponent, ln(base)), bits);

export function sqrt(a) {
  const half = Math.ceil(sizeOf(a) / 2);
  if (mayBeZero(a)) return { m: 0n, e: half };
  if (a.m < 0n) throw LOST;
  const reduced = { m: a.m, e: a.e - 2 * half };
  const { m, e } = toPlaces(bitsOf(a), 0, (one, units) => {
    const square = units(reduced) * one;
    return refine(Math.sqrt(toNumber(reduced)), one, (y) => (2n * y * (square - y * y)) / (3n * y * y + square));
  });
  return { m, e: e + half };
}

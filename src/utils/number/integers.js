// Whole numbers: doubles while they are safe, BigInt beyond, which is over ten times slower on Hermes.
import { spend } from './budget.js';

const MAX_SAFE = BigInt(Number.MAX_SAFE_INTEGER);
const BITS_PER_SHIFT = 48;
const FEW_FIVES = 5n ** 8n;
const LARGEST_TRIAL_DIVISOR = 2000;

export const fitsDouble = (big) => big <= MAX_SAFE && big >= -MAX_SAFE;

/** Hermes 0.12 gets Number(bigint) wrong for large values. */
export const toDouble = (whole) => (typeof whole === 'number' ? whole : Number(String(whole)));

export const compact = (big) => (fitsDouble(big) ? toDouble(big) : big);

/** A BigInt counts four bits for each character in hexadecimal. Shifting is far quicker than printing it on Hermes. */
export function bitLength(whole) {
  if (typeof whole === 'number') return Math.log2(Math.abs(whole) + 1);
  let bits = whole < 0n ? 4 : 0;
  let rest = whole < 0n ? -whole : whole;
  for (; rest > MAX_SAFE; bits += BITS_PER_SHIFT) rest >>= BigInt(BITS_PER_SHIFT);
  return bits + 4 * rest.toString(16).length;
}

/** Takes two doubles or two BigInts. */
export function gcd(a, b) {
  while (b) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a < 0 ? -a : a;
}

const twosIn = (big) => big & -big;

/** Whether a positive BigInt has no prime factors but 2 and 5, like the denominator of a decimal. */
function dividesPowerOfTen(big) {
  const twos = twosIn(big);
  const mostFives = Math.ceil((bitLength(big) - bitLength(twos) + 4) / Math.log2(5));
  return (twos * 5n ** BigInt(mostFives)) % big === 0n;
}

/** The gcd of a BigInt and a positive one. A decimal can only cancel 2s and 5s, which spares Euclid's long divisions. */
export function cancellingFactor(n, d) {
  const fives = !fitsDouble(d) && dividesPowerOfTen(d) ? gcd(n, FEW_FIVES) : FEW_FIVES;
  return fives === FEW_FIVES ? gcd(n, d) : twosIn(n | d) * (fives === 1n ? fives : gcd(d, fives));
}

export const lcm = (a, b) => (a / gcd(a, b)) * b;

/** The whole `index`-th root of a non-negative whole number, or undefined if it has none. */
export function exactRoot(whole, index) {
  if (typeof whole === 'number') {
    const root = Math.round(whole ** (1 / index));
    let power = 1;
    for (let i = 0; i < Math.min(index, 64); i++) power *= root;
    return power === whole ? root : undefined;
  }
  const bits = bitLength(whole);
  if (index > bits) return undefined;
  const k = BigInt(index);
  let root = 1n << BigInt(Math.ceil(bits / index));
  for (;;) {
    spend(bits / 16);
    const next = ((k - 1n) * root + whole / root ** (k - 1n)) / k;
    if (next >= root) return root ** k === whole ? compact(root) : undefined;
    root = next;
  }
}

/** [base, multiplicity] pairs of a positive whole number. Trial division is bounded, so the last base may be composite. */
export function factorize(whole) {
  const factors = [];
  let rest = whole;
  for (let p = 2; p <= LARGEST_TRIAL_DIVISOR && p * p <= rest; p += p === 2 ? 1 : 2) {
    spend(typeof rest === 'number' ? 0.1 : 1);
    let count = 0;
    while (typeof rest === 'number' ? rest % p === 0 : rest % BigInt(p) === 0n) {
      rest = typeof rest === 'number' ? rest / p : compact(rest / BigInt(p));
      count++;
    }
    if (count) factors.push([p, count]);
  }
  if (rest === 1) return factors;
  for (const index of rest > LARGEST_TRIAL_DIVISOR ? [6, 4, 3, 2] : []) {
    const root = exactRoot(rest, index);
    if (root !== undefined) return [...factors, [root, index]];
  }
  return [...factors, [rest, 1]];
}

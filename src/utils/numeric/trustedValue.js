// Values to show beside a limit, where cancellation can leave a double with nothing but noise.
import { measure } from '../expr/measure.js';
import { rounded } from '../expr/written.js';

const DECIMALS = 5;
const MOST_DIGITS = 9;
const SCIENTIFIC_FROM = 1e15;

const decimalsFor = (size) =>
  size >= SCIENTIFIC_FROM ? 3 : Math.min(DECIMALS, Math.max(0, MOST_DIGITS - 1 - Math.floor(Math.log10(size))));

/** The value at the written `input`: NaN where there is none, and undefined where a digit shown could be wrong. */
export function trustedValue(tree, variable, input) {
  const { value, error, doubtful } = measure(tree, undefined, NaN, { [variable]: input });
  const size = Math.abs(value);
  if (doubtful) return undefined;
  if (size <= error && error < 1e-14) return 0;
  const lastDigit =
    10 ** -decimalsFor(size) * (size < 0.01 || size >= SCIENTIFIC_FROM ? 10 ** Math.floor(Math.log10(size)) : 1);
  return Number.isNaN(value) || error <= lastDigit ? value : undefined;
}

export const writeTrusted = (value) => rounded(value, { decimals: decimalsFor(Math.abs(value)) });

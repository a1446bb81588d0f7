// Compares two written expressions by their values. Every answer is true, false or undefined for "cannot tell".
import * as Q from '../number/rational.js';
import { shortSort } from '../number/shortSort.js';
import { measure } from '../expr/measure.js';

// Fixed, so that a verdict never depends on luck, and unlike any number that a problem would single out.
const USUAL_POINTS = [0.3719, -0.6173, 0.8537, -1.3291, 1.4783, -2.4337, 2.3689, -4.1947, 3.8611, 5.5273];
const NEAR_OFFSETS = [-0.0371, 0.0371, -0.2137, 0.2137, -0.6113, 0.6113];
const eitherSide = (x) => [x, -x];
const WIDE_POINTS = Array.from({ length: 120 }, (_, i) => 0.00113 * 1.17 ** i).flatMap(eitherSide);
const ENOUGH_POINTS = 3;
const MAX_LANDMARKS = 4;

/** Compares two results of `measure`: −1, 0 or 1, or undefined if rounding could hide a difference that matters. */
export function compareMeasures(a, b) {
  if (a.doubtful || b.doubtful) return undefined;
  const error = a.error + b.error;
  const gap = a.value - b.value;
  if (Math.abs(gap) > 16 * error) return Math.sign(gap);
  return error <= 1e-7 * Math.max(1, Math.abs(a.value)) && !Number.isNaN(gap) ? 0 : undefined;
}

const isLarge = (value) => value > 4;
const largestFirst = (a, b) => b - a;

function numbersIn(tree, found = []) {
  const value = tree.type === 'num' ? Q.toNumber(tree.value) : 0;
  if (value > 0 && !found.includes(value)) found.push(value);
  for (let i = 0; i < tree.args.length; i++) numbersIn(tree.args[i], found);
  return found;
}

/**
 * Asks `verdictAt(x)` at points across the domain of `tree`, wherever that lies: the usual points, points past
 * its large numbers (|x − 100| turns at 100), and a wide search if those are too few. One false decides.
 */
export function holdsAcrossDomain(tree, verdictAt) {
  const numbers = numbersIn(tree);
  const landmarks = shortSort(numbers.filter(isLarge), largestFirst).slice(0, MAX_LANDMARKS);
  let agreed = 0;
  const passes = (x) => {
    const verdict = verdictAt(x);
    if (verdict) agreed++;
    return verdict !== false;
  };
  const passesEitherSide = (x) => passes(x) && passes(-x);
  if (!USUAL_POINTS.every(passes) || !landmarks.every((value) => passesEitherSide(value * 1.0731))) return false;
  if (agreed >= ENOUGH_POINTS) return true;
  const near = numbers.flatMap((value) => NEAR_OFFSETS.flatMap((offset) => eitherSide(value + offset)));
  if (![...near, ...WIDE_POINTS].every((x) => agreed >= 4 * ENOUGH_POINTS || passes(x))) return false;
  return agreed >= ENOUGH_POINTS ? true : undefined;
}

/** Whether `candidate` has the value of `reference` at one point; undefined where `reference` has none. */
export function agreesAt(reference, candidate, variable, x, where) {
  const wanted = measure(reference, variable, x, where);
  if (Number.isNaN(wanted.value) || wanted.doubtful) return undefined;
  const got = measure(candidate, variable, x, where);
  if (Number.isNaN(got.value)) return got.doubtful ? undefined : false;
  const order = compareMeasures(wanted, got);
  return order === undefined ? undefined : order === 0;
}

/** Whether `candidate` is defined and equal to `reference` wherever that is defined. */
export const sameValues = (reference, candidate, variable, where) =>
  holdsAcrossDomain(reference, (x) => agreesAt(reference, candidate, variable, x, where));

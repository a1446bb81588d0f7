// Bounds on an expression that holds an oscillating sine or cosine, by interval arithmetic in doubles.
import { FUNCTIONS, realPower } from '../../expr/functions.js';
import { UNKNOWN } from './outcome.js';

const MONOTONIC = new Set(['ln', 'log', 'sqrt', 'cbrt', 'asin', 'acos', 'atan', 'acot', 'sinh', 'tanh', 'asinh']);
// A part that only tends to a value is not yet at it.
const SLACK = 1e-6;

export const between = (...values) =>
  values.every(Number.isFinite) ? { kind: 'bounded', low: Math.min(...values), high: Math.max(...values) } : UNKNOWN;

export const isBounded = ({ kind }) => kind === 'bounded';
export const avoidsZero = ({ low, high }) => low > SLACK || high < -SLACK;

function endsOf(outcome) {
  if (isBounded(outcome)) return [outcome.low, outcome.high];
  const slack = outcome.isConstant ? 0 : SLACK;
  return [outcome.approx - slack, outcome.approx + slack];
}

export const boundedSum = (terms) =>
  between(...terms.map(endsOf).reduce(([low, high], [from, to]) => [low + from, high + to]));

export function boundedPower(base, exponent) {
  const [ends, powers] = [endsOf(base), endsOf(exponent)];
  if (ends[0] <= 0 && !exponent.isConstant) return UNKNOWN;
  const points = ends[0] <= 0 && ends[1] >= 0 ? [0, ...ends] : ends;
  return between(...points.flatMap((point) => powers.map((power) => realPower(point, power))));
}

/** `factors` is [{outcome, power}]. */
export const boundedProduct = (factors) =>
  factors
    .map(({ outcome, power }) => boundedPower(outcome, { approx: power, isConstant: true }))
    .reduce((a, b) => between(...endsOf(a).flatMap((end) => endsOf(b).map((other) => end * other))));

export function boundedCall(name, { low, high }) {
  const { value } = FUNCTIONS[name];
  if (name === 'abs' || name === 'cosh')
    return between(value(low), value(high), value(Math.min(Math.max(0, low), high)));
  return MONOTONIC.has(name) ? between(value(low), value(high)) : UNKNOWN;
}

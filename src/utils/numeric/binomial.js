// The binomial distribution in log space, in Loader's saddle-point form: differences of log-gammas lose five digits.
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';

const HALF_LOG_TWO_PI = 0.5 * Math.log(2 * Math.PI);
const STIRLING_SERIES = [1 / 12, -1 / 360, 1 / 1260, -1 / 1680, 1 / 1188, -691 / 360360];
const SERIES_FROM = 16;

/** ln n! less Stirling's approximation to it. */
function stirlingError(n) {
  if (n >= SERIES_FROM) return STIRLING_SERIES.reduceRight((sum, term) => term + sum / (n * n), 0) / n;
  let factorial = 1;
  for (let i = 2; i <= n; i++) factorial *= i;
  return Math.log(factorial / n ** n / Math.sqrt(n)) + n - HALF_LOG_TWO_PI;
}

/** x ln(x/m) + m − x, where `gap` is x − m without rounding error. */
function deviance(x, m, gap) {
  const ratio = gap / (x + m);
  if (Math.abs(ratio) >= 0.5) return x * Math.log(x / m) - gap;
  let series = 0;
  for (let odd = 61; odd >= 3; odd -= 2) series = (series + 1 / odd) * ratio * ratio;
  return gap * ratio + 2 * x * ratio * series;
}

/** ln p for a fraction, accurate near 1 as well. */
export function logOf(p) {
  const value = Q.toNumber(p);
  return value > 0.5 ? Math.log1p(-Q.toNumber(Q.sub(Q.ONE, p))) : Math.log(value);
}

/** ln P(X = k), for a fraction p strictly between 0 and 1. */
export function logProbability(n, k, p) {
  if (k === n) return n * logOf(p);
  if (k === 0) return n * logOf(Q.sub(Q.ONE, p));
  const mean = Q.mul(Q.of(n), p);
  const gap = Q.toNumber(Q.sub(Q.of(k), mean));
  const corrections = stirlingError(n) - stirlingError(k) - stirlingError(n - k);
  const spread = HALF_LOG_TWO_PI + 0.5 * Math.log((k * (n - k)) / n);
  const failures = Q.toNumber(Q.sub(Q.of(n), mean));
  return corrections - spread - (deviance(k, Q.toNumber(mean), gap) + deviance(n - k, failures, -gap));
}

export const logChoose = (n, k) => logProbability(n, k, Q.HALF) + n * Math.LN2;

/** ln P(X ≤ k) for k below the mean, where each term is smaller than the one after it. */
function logLowerTail(n, k, p) {
  const odds = Q.toNumber(Q.div(Q.sub(Q.ONE, p), p));
  let sum = 1;
  for (let j = k, term = 1; j > 0 && term > 1e-18 * sum; j--) {
    spend();
    term *= (j * odds) / (n - j + 1);
    sum += term;
  }
  return logProbability(n, k, p) + Math.log(sum);
}

/** ln P(X ≤ k) and ln P(X > k) for k < n. Only the tail away from the mean is summed, so neither passes 1. */
export function logTails(n, k, p) {
  const other = (log) => Math.log1p(-Math.exp(log));
  if (k + 1 <= (n + 1) * Q.toNumber(p)) {
    const atMost = logLowerTail(n, k, p);
    return { atMost, above: other(atMost) };
  }
  const above = logLowerTail(n, n - k - 1, Q.sub(Q.ONE, p));
  return { atMost: other(above), above };
}

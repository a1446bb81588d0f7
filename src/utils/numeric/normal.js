// The standard normal distribution, with a small relative error in the tails too.
const SERIES_BELOW = 2.5;
const TERMS = 100;

const logDensity = (z) => -0.5 * (z * z + Math.log(2 * Math.PI));

/** ln P(Z > z) for z ≥ 0: a Taylor series near the middle, and Laplace's continued fraction beyond. */
function logUpperTail(z) {
  let value = 0;
  if (z < SERIES_BELOW) {
    for (let i = TERMS; i >= 1; i--) value = ((1 + value) * z * z) / (2 * i + 1);
    return Math.log(0.5 - Math.exp(logDensity(z)) * z * (1 + value));
  }
  for (let i = TERMS; i >= 1; i--) value = i / (z + value);
  return logDensity(z) - Math.log(z + value);
}

/** ln P(Z ≤ z) */
export const logNormalCdf = (z) => (z <= 0 ? logUpperTail(-z) : Math.log1p(-Math.exp(logUpperTail(z))));

// Orders of growth as X → ∞. A scale is X, ln X, ln ln X and so on, or e to the power of a growing monomial.
// A monomial is a list of {scale, power}, fastest scale first, and the empty list is 1.

/** `K` is one of the number kinds in coefficients.js. */
export function createMonomials(K) {
  const ONE = K.ratio(1);
  const MINUS_ONE = K.ratio(-1);
  const X = { rank: 0, logarithm: undefined, logarithmOf: undefined };
  const scales = [X];
  const alone = (scale, power = ONE) => [{ scale, power }];

  function insert(scale, place) {
    scales.splice(place, 0, scale);
    scales.forEach((each, rank) => (each.rank = rank));
    return scale;
  }

  /** Positive where `a` outgrows `b`. */
  function compare(a, b) {
    for (let i = 0; i < a.length || i < b.length; i++) {
      const lead = (a[i]?.scale.rank ?? -1) - (b[i]?.scale.rank ?? -1);
      if (lead !== 0) return lead > 0 ? K.sign(a[i].power) : -K.sign(b[i].power);
      const order = a[i].power === b[i].power ? 0 : K.sign(K.add(a[i].power, K.mul(MINUS_ONE, b[i].power)));
      if (order !== 0) return order;
    }
    return 0;
  }

  function times(a, b) {
    if (a.length === 0 || b.length === 0) return a.length ? a : b;
    const product = [];
    for (let i = 0, j = 0; i < a.length || j < b.length;) {
      const lead = (a[i]?.scale.rank ?? -1) - (b[j]?.scale.rank ?? -1);
      if (lead !== 0) product.push(lead > 0 ? a[i++] : b[j++]);
      else {
        const { scale } = a[i];
        const power = K.add(a[i++].power, b[j++].power);
        if (K.sign(power) !== 0) product.push({ scale, power });
      }
    }
    return product;
  }

  /** e^(power·m) for a growing monomial m. */
  function exponential(m, power) {
    const place = scales.findIndex(({ logarithm }) => logarithm && compare(logarithm, m) >= 0);
    if (place >= 0 && compare(scales[place].logarithm, m) === 0) return alone(scales[place], power);
    return alone(insert({ rank: 0, logarithm: m, logarithmOf: undefined }, place < 0 ? scales.length : place), power);
  }

  return {
    X,
    alone,
    compare,
    times,
    exponential,
    raise: (m, exponent) => m.map(({ scale, power }) => ({ scale, power: K.mul(power, exponent) })),
    /** 1 where the monomial grows, −1 where it shrinks and 0 where it is 1. */
    trend: (m) => (m.length ? K.sign(m[0].power) : 0),
    logarithm: (scale) => (scale.logarithm ??= alone(insert({ rank: 0, logarithm: undefined, logarithmOf: scale }, 0))),
  };
}

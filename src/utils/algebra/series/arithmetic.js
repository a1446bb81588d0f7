// A series is {terms, error}: terms {c, m} with the fastest-growing monomial m first,
// and the monomial that bounds whatever was left out, if anything was.
import { UNDEFINED, spend } from '../../number/budget.js';
import { UNDECIDED } from './coefficients.js';

const ZERO = { terms: [], error: undefined };

/** Keeps at most `length` terms, in the numbers `K` and the monomials `M`. */
export function createArithmetic(K, M, length) {
  const single = (c, m = []) => (K.sign(c) === 0 ? ZERO : { terms: [{ c, m }], error: undefined });
  const ONE = single(K.ratio(1));
  const sizeOf = ({ terms, error }) => terms[0]?.m ?? error;
  const larger = (a, b) => (a && b ? (M.compare(a, b) > 0 ? a : b) : (a ?? b));

  function add(a, b) {
    spend(1 + (a.terms.length + b.terms.length) / 2);
    const error = larger(a.error, b.error);
    const terms = [];
    for (let i = 0, j = 0; i < a.terms.length || j < b.terms.length;) {
      const order = j === b.terms.length ? 1 : i === a.terms.length ? -1 : M.compare(a.terms[i].m, b.terms[j].m);
      let term = order < 0 ? b.terms[j++] : a.terms[i++];
      if (error && M.compare(term.m, error) <= 0) break;
      if (order === 0) term = { c: K.add(term.c, b.terms[j++].c), m: term.m };
      if (K.sign(term.c) === 0) continue;
      if (terms.length === length) return { terms, error: term.m };
      terms.push(term);
    }
    return { terms, error };
  }

  const scaled = ({ terms, error }, c, m = []) =>
    K.sign(c) === 0
      ? ZERO
      : {
          terms: terms.map((term) => ({ c: K.mul(term.c, c), m: M.times(term.m, m) })),
          error: error && M.times(error, m),
        };

  function mul(a, b) {
    if (!sizeOf(a) || !sizeOf(b)) return ZERO;
    let product = { terms: [], error: a.error && M.times(a.error, sizeOf(b)) };
    for (const { c, m } of a.terms) product = add(product, scaled(b, c, m));
    return product;
  }

  /** Σ coefficient(k)·smallᵏ for a series that shrinks to 0. The coefficients are asked for in order. */
  function taylor(small, coefficient) {
    let total = single(coefficient(0));
    let power = small;
    for (let k = 1; sizeOf(power); k++) {
      const isNegligible = total.error && M.compare(sizeOf(power), total.error) <= 0;
      if (k > length || isNegligible) return add(total, { terms: [], error: sizeOf(power) });
      total = add(total, scaled(power, coefficient(k)));
      power = mul(power, small);
    }
    return total;
  }

  function leading(a) {
    if (a.terms.length === 0) throw a.error ? UNDECIDED : UNDEFINED;
    return a.terms[0];
  }

  /** ε, where a is its leading term times 1 + ε. */
  function relativeRest(a) {
    const { c, m } = leading(a);
    const inverse = K.ratio(-1);
    return scaled({ terms: a.terms.slice(1), error: a.error }, K.pow(c, inverse), M.raise(m, inverse));
  }

  /** The terms that grow, the constant, and the series that shrinks. */
  function split({ terms, error }) {
    if (error && M.trend(error) >= 0) throw UNDECIDED;
    return {
      growing: terms.filter(({ m }) => M.trend(m) > 0),
      constant: terms.find(({ m }) => m.length === 0)?.c ?? K.ratio(0),
      small: { terms: terms.filter(({ m }) => M.trend(m) < 0), error },
    };
  }

  function power(a, exponent) {
    const size = K.approx(exponent);
    if (size === 2 || size === 3) return mul(a, size === 2 ? a : mul(a, a));
    if (size > 0 && a.terms.length === 0) return { terms: [], error: a.error && M.raise(a.error, exponent) };
    const { c, m } = leading(a);
    if (size === 0) return ONE;
    let binomial = K.ratio(1);
    const next = (k) =>
      k ? (binomial = K.mul(binomial, K.mul(K.add(exponent, K.ratio(1 - k)), K.ratio(1, k)))) : binomial;
    return scaled(taylor(relativeRest(a), next), K.pow(c, exponent), M.raise(m, exponent));
  }

  /** The series whose kth coefficient is cycle[k mod 4]/k!, as for eˣ, sin and cos. */
  function cyclic(small, cycle) {
    let factorial = 1;
    return taylor(small, (k) => K.mul(cycle[k % cycle.length], K.ratio(1, (factorial *= k || 1))));
  }

  function exp(a) {
    const [first] = a.terms;
    if (a.error && M.trend(a.error) >= 0 && first && K.sign(first.c) < 0)
      return { terms: [], error: M.exponential(first.m, K.mul(first.c, K.ratio(1, 2))) };
    const { growing, constant, small } = split(a);
    const growth = growing.map(({ c, m }) => M.exponential(m, c)).reduce(M.times, []);
    return scaled(cyclic(small, [K.ratio(1)]), K.pow(K.constant('e'), constant), growth);
  }

  function ln(a) {
    const { c, m } = leading(a);
    if (K.sign(c) < 0) throw UNDEFINED;
    const rest = taylor(relativeRest(a), (k) => (k ? K.ratio(k % 2 ? 1 : -1, k) : K.call('ln', c)));
    return m.reduce((total, part) => add(total, single(part.power, M.logarithm(part.scale))), rest);
  }

  const neg = (a) => scaled(a, K.ratio(-1));
  const div = (a, b) => mul(a, power(b, K.ratio(-1)));
  return { ONE, single, add, neg, mul, div, scaled, power, exp, ln, taylor, cyclic, leading, split };
}

// Expands a written tree beside a point, in powers of X and its logarithms and exponentials,
// where X is ±x for a point at infinity and ±1/(x − a) for a point a.
import { UNDEFINED } from '../../number/budget.js';
import { FUNCTIONS } from '../../expr/functions.js';
import { lower } from '../../expr/lower.js';
import { mentions, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { createArithmetic } from './arithmetic.js';
import { UNDECIDED } from './coefficients.js';
import { createMonomials } from './monomials.js';

const LENGTHS = [2, 5, 12];

const [ONE, TWO] = [W.num(1), W.num(2)];
const over = (name) => (u) => W.div(ONE, W.fn(name, u));
const quotient = (top, bottom) => (u) => W.div(W.fn(top, u), W.fn(bottom, u));
const halfOf = (combine) => (u) => W.div(combine(W.pow(W.E, u), W.pow(W.E, W.neg(u))), TWO);

/** Functions in terms of sin, cos, atan, ln and powers. */
export const IDENTITIES = {
  tan: quotient('sin', 'cos'),
  cot: quotient('cos', 'sin'),
  sec: over('cos'),
  csc: over('sin'),
  asin: (u) => W.mul(TWO, W.fn('atan', W.div(u, W.add(ONE, W.sqrt(W.sub(ONE, W.pow(u, TWO))))))),
  acos: (u) => W.sub(W.div(W.PI, TWO), W.fn('asin', u)),
  asec: (u) => W.fn('acos', W.div(ONE, u)),
  sinh: halfOf(W.sub),
  cosh: halfOf(W.add),
  tanh: quotient('sinh', 'cosh'),
  coth: quotient('cosh', 'sinh'),
  sech: over('cosh'),
  csch: over('sinh'),
  asinh: (u) => W.fn('ln', W.add(u, W.sqrt(W.add(W.pow(u, TWO), ONE)))),
  acosh: (u) => W.fn('ln', W.add(u, W.sqrt(W.sub(W.pow(u, TWO), ONE)))),
  atanh: (u) => W.div(W.fn('ln', W.div(W.add(ONE, u), W.sub(ONE, u))), TWO),
  log: (u) => W.logBase(u, W.num(10)),
};

export const isInfinitePoint = (point) => some(point, (node) => node.name === 'inf');

function createExpansion(K, length, { variable, point, direction, angleFor }) {
  const M = createMonomials(K);
  const S = createArithmetic(K, M, length);
  const known = new Map();
  const grows = ({ terms }) => terms.length > 0 && M.trend(terms[0].m) > 0;

  function wave(name, u) {
    const { growing, constant, small } = S.split(u);
    if (growing.length > 0 && !angleFor) throw UNDECIDED;
    const angle = growing.reduce((total, term) => K.add(total, angleFor(term, M)), constant);
    const [sine, cosine] = [K.call('sin', angle), K.call('cos', angle)];
    const [minusSine, minusCosine] = [sine, cosine].map((value) => K.mul(K.ratio(-1), value));
    return S.cyclic(
      small,
      name === 'sin' ? [sine, cosine, minusSine, minusCosine] : [cosine, minusSine, minusCosine, sine],
    );
  }

  function arctangent(u) {
    if (grows(u)) {
      const rightAngle = K.mul(K.constant('pi'), K.ratio(K.sign(u.terms[0].c), 2));
      return S.add(S.single(rightAngle), S.neg(arctangent(S.div(S.ONE, u))));
    }
    const { constant, small } = S.split(u);
    const turn = S.div(small, S.add(S.ONE, S.scaled(u, constant)));
    return S.taylor(turn, (k) => (k ? K.ratio([0, 1, 0, -1][k % 4], k) : K.call('atan', constant)));
  }

  function call({ name, args: [input] }) {
    const u = expand(input);
    if (name === 'sin' || name === 'cos') return wave(name, u);
    if (name === 'atan') return arctangent(u);
    if (name === 'ln') return S.ln(u);
    if (name === 'abs') return u.terms.length && K.sign(u.terms[0].c) < 0 ? S.neg(u) : u;
    const series = expand((IDENTITIES[name] ?? FUNCTIONS[name].definition)(input));
    return name === 'asin' ? S.add(S.single(K.call(name, S.split(u).constant)), S.split(series).small) : series;
  }

  function power(base, exponent) {
    const v = expand(exponent);
    if (base.name === 'e') return S.exp(v);
    const u = expand(base);
    if (!mentions(exponent, variable)) return S.power(u, S.split(v).constant);
    const isZero = u.terms.length === 0 && !u.error;
    return isZero && K.sign(S.leading(v).c) > 0 ? u : S.exp(S.mul(v, S.ln(u)));
  }

  function compute(node) {
    const [a, b] = node.args;
    switch (node.type) {
      case 'num':
        return S.single(K.fraction(node.value));
      case 'const':
        if (node.name !== 'pi' && node.name !== 'e') throw UNDEFINED;
        return S.single(K.constant(node.name));
      case 'sym':
        if (node.name !== variable) throw UNDECIDED;
        return isInfinitePoint(point)
          ? S.single(K.ratio(-direction), M.alone(M.X))
          : S.add(expand(point), S.single(K.ratio(direction), M.alone(M.X, K.ratio(-1))));
      case 'neg':
        return S.neg(expand(a));
      case 'add':
        return node.args.map(expand).reduce(S.add);
      case 'mul':
        return node.args.map(expand).reduce(S.mul);
      case 'div':
        return S.div(expand(a), expand(b));
      case 'pow':
        return power(a, b);
      case 'fn':
        return call(node);
      default: {
        const lowered = lower(node);
        if (!lowered) throw UNDECIDED;
        return expand(lowered);
      }
    }
  }

  function expand(node) {
    if (!known.has(node)) known.set(node, compute(node));
    return known.get(node);
  }
  return { expand, M, S };
}

/**
 * Calls `read({expand, M, S})` with ever longer series until it does not throw UNDECIDED; undefined if it always does.
 * `where` is {variable, point, direction}: −1 comes from the left, as towards +∞, and 1 from the right.
 * With `angleFor(term, M)`, a growing term inside a sine counts as that fixed angle.
 * Throws UNDEFINED where the tree has no values on that side.
 */
export function withExpansion(K, where, read) {
  for (const length of LENGTHS) {
    try {
      return read(createExpansion(K, length, where));
    } catch (error) {
      if (error !== UNDECIDED) throw error;
    }
  }
  return undefined;
}

// From the canonical tree to the shape a textbook prints: fractions, roots, and terms in their usual order.
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import { FUNCTIONS } from '../expr/functions.js';
import * as W from '../expr/written.js';
import * as C from './canonical.js';

// sin x cos x, but sec x tan x and csc x cot x.
const FUNCTION_ORDER = ['sin', 'cos', 'sec', 'csc', 'sinh', 'cosh', 'sech', 'csch', ...Object.keys(FUNCTIONS)];
const ROOT_NAMES = { '1/2': 'sqrt', '1/3': 'cbrt' };

const isSurd = (a) => a.kind === 'pow' && C.isNum(a.args[0]) && C.isNum(a.args[1]);
const isBelowBar = (a) =>
  a.kind === 'pow' && C.looksNegative(a.args[1]) && (C.isNum(a.args[1]) || !C.equals(a.args[0], C.E));

/** 2√3 π x² (x + 1) eˣ √(x − 1) sin x i */
function factorRank(a) {
  const base = C.baseOf(a);
  if (C.equals(a, C.I)) return 100;
  if (isSurd(a)) return 0;
  if (C.isConstant(a)) return base.kind === 'fn' ? 9 : 1;
  if (base.name === 'abs') return 3.5;
  if (!C.isNum(C.exponentOf(a))) return 4;
  if (base.kind === 'fn') return 10 + FUNCTION_ORDER.indexOf(base.name);
  if (base.kind === 'sym') return 2;
  return C.isInteger(C.exponentOf(a)) ? 3 : 5;
}

function degreeOf(a) {
  if (a.kind === 'sym') return 1;
  if (a.kind === 'add') return Math.max(...a.args.map(degreeOf));
  if (a.kind === 'mul') return a.args.reduce((degree, factor) => degree + degreeOf(factor), 0);
  if (a.kind === 'pow') return C.isNum(a.args[1]) ? degreeOf(a.args[0]) * C.toNumber(a.args[1]) : 0;
  return 0;
}

function functionDegree(term) {
  const calls = C.factorsOf(term).filter((factor) => C.baseOf(factor).kind === 'fn');
  return calls.reduce((degree, factor) => degree + (C.toNumber(C.exponentOf(factor)) || 0), 0);
}

/** Highest power first and the constant last, but 3 + √2, 1 + 2i, and 1 − x² sooner than −x² + 1. */
export function orderTerms(sum) {
  if (C.isConstant(sum)) {
    const rank = (term) => (C.contains(term, C.I) ? 2 : C.looksNegative(term) && !sum.key.includes('#i') ? 1 : 0);
    return [...sum.args].sort((a, b) => rank(a) - rank(b) || (a.key < b.key ? -1 : 1));
  }
  const isPolynomialPart = (term) => C.isConstant(term) && sum.args.some((other) => degreeOf(other) < 0);
  const ranked = sum.args.map((term, place) => ({
    term,
    place,
    last: C.isConstant(term) && !isPolynomialPart(term) ? 1 : 0,
    degree: degreeOf(term),
    calls: functionDegree(term),
  }));
  const terms = ranked
    .sort((a, b) => a.last - b.last || b.degree - a.degree || b.calls - a.calls || a.place - b.place)
    .map(({ term }) => term);
  return terms.length === 2 && C.looksNegative(terms[0]) && !C.looksNegative(terms[1]) ? [terms[1], terms[0]] : terms;
}

function power(base, exponent) {
  if (C.isOne(exponent)) return base;
  const root = base.name !== 'e' && ROOT_NAMES[exponent.key];
  return root ? W.fn(root, base) : W.pow(base, toWritten(exponent));
}

/** Roots of the same index share one sign: √2·√3 is √6, and 2^(2/3) is ∛4. */
function mergedSurds(surds) {
  const radicands = new Map();
  for (const { args } of surds) {
    const { n, d } = args[1].value;
    const isShort = d <= 6;
    const key = isShort ? `1/${d}` : args[1].key;
    const { radicand = Q.ONE } = radicands.get(key) ?? {};
    radicands.set(key, {
      exponent: isShort ? C.ratio(1, d) : args[1],
      radicand: Q.mul(radicand, Q.pow(args[0].value, isShort ? n : 1)),
    });
  }
  return [...radicands.values()].map(({ radicand, exponent }) => power(W.num(radicand), exponent));
}

function product(whole, factors) {
  const others = factors
    .filter((factor) => !isSurd(factor))
    .sort((a, b) => factorRank(a) - factorRank(b) || (a.key < b.key ? -1 : 1));
  const parts = [...mergedSurds(factors.filter(isSurd)), ...others.map(toWrittenFactor)];
  return W.mul(...(Q.isOne(whole) && parts.length ? parts : [W.num(whole), ...parts]));
}

function toWrittenFactor(factor) {
  if (factor.kind !== 'pow') return toWritten(factor);
  const [base, exponent] = factor.args;
  return power(toWritten(base), isBelowBar(factor) ? C.neg(exponent) : exponent);
}

function term(a) {
  const coefficient = C.coefficientOf(a);
  const factors = C.factorsOf(a).filter((factor) => !C.isNum(factor));
  const below = factors.filter(isBelowBar);
  const top = product(
    Q.abs(Q.numerator(coefficient)),
    factors.filter((factor) => !isBelowBar(factor)),
  );
  const size = below.length || !Q.isInteger(coefficient) ? W.div(top, product(Q.denominator(coefficient), below)) : top;
  return Q.sign(coefficient) < 0 ? W.neg(size) : size;
}

export function toWritten(a) {
  spend();
  switch (a.kind) {
    case 'num':
      return W.num(a.value);
    case 'sym':
      return W.sym(a.name);
    case 'const':
      return W.constant(a.name);
    case 'fn':
      return W.fn(a.name, toWritten(a.args[0]));
    case 'add':
      return W.add(...orderTerms(a).map(toWritten));
    default:
      return term(a);
  }
}

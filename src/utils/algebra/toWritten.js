// From the canonical tree to the shape a textbook prints: fractions, roots, and terms in their usual order.
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import { shortSort } from '../number/shortSort.js';
import { FUNCTIONS } from '../expr/functions.js';
import * as W from '../expr/written.js';
import * as C from './canonical.js';

// sin x cos x, but sec x tan x and csc x cot x.
const FUNCTION_ORDER = ['sin', 'cos', 'sec', 'csc', 'sinh', 'cosh', 'sech', 'csch', ...Object.keys(FUNCTIONS)];
const ROOT_NAMES = new Map([
  ['1/2', 'sqrt'],
  ['1/3', 'cbrt'],
]);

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

const byKey = (a, b) => (a.key < b.key ? -1 : 1);
const byFactorRank = (a, b) => factorRank(a) - factorRank(b) || byKey(a, b);
const byTermRank = (a, b) => a.last - b.last || b.degree - a.degree || b.calls - a.calls || a.place - b.place;

function degreeOf(a) {
  if (C.isConstant(a)) return 0;
  if (a.kind === 'sym') return 1;
  if (a.kind === 'add') return Math.max(...a.args.map(degreeOf));
  if (a.kind === 'mul') return a.args.reduce((degree, factor) => degree + degreeOf(factor), 0);
  if (a.kind === 'pow') return C.isNum(a.args[1]) ? degreeOf(a.args[0]) * C.toNumber(a.args[1]) : 0;
  return 0;
}

function functionDegree(a) {
  if (a.kind === 'mul') return a.args.reduce((degree, factor) => degree + functionDegree(factor), 0);
  return C.baseOf(a).kind === 'fn' ? C.toNumber(C.exponentOf(a)) || 0 : 0;
}

/** Highest power first and the constant last, but 3 + √2, 1 + 2i, and 1 − x² sooner than −x² + 1. */
export function orderTerms(sum) {
  if (C.isConstant(sum)) {
    const rank = (term) => (C.contains(term, C.I) ? 2 : C.looksNegative(term) && !sum.key.includes('#i') ? 1 : 0);
    return shortSort(sum.args.slice(), (a, b) => rank(a) - rank(b) || byKey(a, b));
  }
  const isPolynomialPart = (term) => C.isConstant(term) && sum.args.some((other) => degreeOf(other) < 0);
  const ranked = sum.args.map((term, place) => ({
    term,
    place,
    last: C.isConstant(term) && !isPolynomialPart(term) ? 1 : 0,
    degree: degreeOf(term),
    calls: functionDegree(term),
  }));
  const terms = shortSort(ranked, byTermRank).map(({ term }) => term);
  return terms.length === 2 && C.looksNegative(terms[0]) && !C.looksNegative(terms[1]) ? [terms[1], terms[0]] : terms;
}

function power(base, exponent) {
  if (C.isOne(exponent)) return base;
  const root = base.name !== 'e' && ROOT_NAMES.get(exponent.key);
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

/** `whole` is a positive whole double or BigInt. */
function product(whole, factors) {
  const parts = whole === 1 || whole === 1n ? [] : [W.literal(Q.of(whole))];
  shortSort(factors, byFactorRank);
  let surds = 0;
  while (surds < factors.length && isSurd(factors[surds])) surds++;
  if (surds) parts.push(...mergedSurds(factors.slice(0, surds)));
  for (let i = surds; i < factors.length; i++) parts.push(toWrittenFactor(factors[i]));
  return parts.length === 1 ? parts[0] : parts.length ? W.mul(...parts) : W.num(1);
}

function toWrittenFactor(factor) {
  if (factor.kind !== 'pow') return toWritten(factor);
  const exponent = factor.args[1];
  return power(toWritten(factor.args[0]), isBelowBar(factor) ? C.neg(exponent) : exponent);
}

function term(a) {
  const { n, d } = C.coefficientOf(a);
  const factors = C.factorsOf(a);
  const above = [];
  const below = [];
  for (let i = C.isNum(factors[0]) ? 1 : 0; i < factors.length; i++)
    (isBelowBar(factors[i]) ? below : above).push(factors[i]);
  const top = product(n < 0 ? -n : n, above);
  const size = below.length || d > 1 ? W.div(top, product(d, below)) : top;
  return n < 0 ? W.neg(size) : size;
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

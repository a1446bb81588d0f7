import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { divideSides, toStandardForm } from './balance.js';
import { contentOf, discriminantOf, isNegated, product, quotient, signedContentOf } from './constants.js';
import { solveLinear } from './linear.js';
import { rootsLine } from './roots.js';
import { ZERO, squared, sumOf } from './writer.js';

const isZero = (tree) => W.eq(tree, ZERO);
const commonFactor = (...values) => C.num(contentOf(values));

/** Whole coefficients that share no factor, the first of them positive. */
function toLowestTerms(work, write, coefficients) {
  const content = signedContentOf(coefficients);
  if (Q.isInteger(content) && !Q.equals(content, Q.MINUS_ONE)) {
    return divideSides(work, write, { left: coefficients, right: [] }, 'equations.factoring.divide', C.num(content))
      .left;
  }
  const factor = C.num(Q.inverse(content));
  const scaled = coefficients.map((value) => product(value, factor));
  work.step('equations.factoring.whole', { factor: write.number(factor) }, isZero(write.polynomial(scaled)));
  return scaled;
}

/** Splits the middle term into two numbers with product ac, and groups in pairs unless a is 1. */
function byTwoNumbers(work, write, [c, b, a], root) {
  const [m, n] = [C.add, C.sub].map((combine) => product(C.HALF, combine(b, root)));
  const [first, second, sum, wanted] = [m, n, b, product(a, c)].map(write.number);
  const found = W.list(W.eq(W.times(first, second), wanted), W.eq(W.add(first, second), sum));
  const lead = commonFactor(a, m);
  const shared = [quotient(m, lead), quotient(a, lead)];
  const rest = [quotient(n, shared[1]), lead];
  const bracket = write.polynomial(shared);
  const factored = isZero(W.mul(bracket, write.polynomial(rest)));
  if (C.isOne(a)) {
    work
      .note('equations.factoring.findPair', { product: wanted, sum }, found)
      .step('equations.factoring.brackets', { first, second }, factored);
    return [shared, rest];
  }
  const [squareTerm, constant] = [write.term(a, 2), write.number(c)];
  const split = sumOf([squareTerm, write.term(m, 1), write.term(n, 1), constant]);
  const grouped = W.add(write.multiple(lead, write.unknown, bracket), write.multiple(rest[0], W.group(bracket)));
  work
    .note('equations.factoring.findSplit', { product: W.eq(W.times(write.number(a), constant), wanted), sum }, found)
    .step('equations.factoring.split', { term: write.term(b, 1) }, isZero(split))
    .step('equations.factoring.group', {}, isZero(grouped))
    .step('equations.factoring.common', { factor: bracket }, factored);
  return [shared, rest];
}

/** Moves the line to a product, and returns its distinct linear factors. */
function factorise(work, write, coefficients) {
  const [c, b, a] = coefficients;
  const show = (rule, params, factors) => {
    const trees = factors.map(write.polynomial);
    work.step(rule, params, isZero(trees.length === 1 ? squared(trees[0]) : W.mul(...trees)));
    return factors;
  };
  if (C.isZero(c)) {
    const x = [C.ZERO, C.ONE];
    return show('equations.factoring.common', { factor: write.unknown }, [x, [b, a]]);
  }
  const root = C.sqrt(discriminantOf(coefficients));
  if (!C.isZero(b) && !C.isZero(root)) return byTwoNumbers(work, write, coefficients, root);
  const [p, q] = [C.sqrt(a), C.sqrt(C.abs(c))];
  const params = { first: write.term(p, 1), second: write.number(q) };
  const [minus, plus] = [C.neg(q), q].map((constant) => [constant, p]);
  if (C.isZero(b)) return show('equations.factoring.difference', params, [minus, plus]);
  return show('equations.factoring.perfectSquare', params, [isNegated(b) ? minus : plus]);
}

/** The current line is a product of these linear factors, equal to 0. */
export function solveFactors(work, write, factors) {
  const equations = factors.map((factor) => isZero(write.polynomial(factor)));
  const rule = factors.length === 1 ? 'equations.squareRoots.zero' : 'equations.factoring.zeroProduct';
  work.step(rule, {}, W.list(...equations), { changed: [] });
  if (factors.length === 1) return solveLinear(work, write, { left: factors[0], right: [] });

  const asides = equations.map((equation) => work.aside(equation));
  const roots = factors.flatMap((left, i) => solveLinear(asides[i], write, { left, right: [] }).roots);
  const distinct = C.equals(roots[0].re, roots[1].re) ? [roots[0]] : roots;
  work.step('equations.factoring.solveEach', { x: write.unknown }, rootsLine(write.unknown, distinct), {
    substeps: asides.flatMap(({ steps }) => steps.map((step) => ({ ...step, substeps: undefined }))),
  });
  return { roots: distinct };
}

export const factoring = {
  name: 'factoring',
  applies(coefficients) {
    if (C.isZero(coefficients[0])) return !C.isZero(coefficients[1]);
    if (!coefficients.every(C.isNum)) return false;
    const discriminant = discriminantOf(coefficients);
    return !C.looksNegative(discriminant) && C.isNum(C.sqrt(discriminant));
  },
  explain(x) {
    const [p, q] = (/^[pq]$/.test(x.name) ? ['m', 'n'] : ['p', 'q']).map(W.sym);
    return {
      text: msg('equations.method.factoring'),
      formula: W.eq(W.add(squared(x), W.mul(W.add(p, q), x), W.mul(p, q)), W.mul(W.add(x, p), W.add(x, q))),
    };
  },
  solve(work, write, sides) {
    const coefficients = toLowestTerms(work, write, toStandardForm(work, write, sides));
    return solveFactors(work, write, factorise(work, write, coefficients));
  },
};

// The values that would mean dividing by zero: stated at the start, and held against the roots at the end.
import { UNDEFINED } from '../../number/budget.js';
import { collect, mentions, sameTree, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { splitFraction, together } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { discriminantOf, exactSquareRoot, product, quotient, signOf } from './constants.js';
import { factorCoefficients, mergeFactors, writeFactors } from './factors.js';
import { rootsLine } from './roots.js';
import { exponentOf } from './terms.js';
import { ZERO } from './writer.js';

const differs = (left, right) => W.relation(left, '≠', right);

/** Every denominator that holds the unknown, and every such base of a power that is not positive. */
export function divisorsIn(equation, x) {
  return collect(equation, (node) => (node.type === 'div' || node.type === 'pow') && mentions(node, x.name))
    .filter((node) => node.type === 'div' || exponentOf(node) <= 0)
    .map((node) => ungroup(node.args[node.type === 'div' ? 1 : 0]))
    .filter((tree, i, all) => mentions(tree, x.name) && all.findIndex((other) => sameTree(other, tree)) === i);
}

function realZerosOf(coefficients) {
  if (coefficients.length === 2) return [quotient(C.neg(coefficients[0]), coefficients[1])];
  const discriminant = coefficients.length === 3 && discriminantOf(coefficients);
  if (!discriminant || signOf(discriminant) <= 0) return [];
  const [, b, a] = coefficients;
  const root = exactSquareRoot(discriminant) ?? C.sqrt(discriminant);
  return [root, C.neg(root)].map((offset) => quotient(C.sub(offset, b), product(C.TWO, a)));
}

function conditionsOf(write, factors) {
  const conditions = factors.flatMap(({ coefficients, tree }) => {
    const zeros = realZerosOf(coefficients);
    return zeros.length ? zeros.map((zero) => differs(write.unknown, write.number(zero))) : [differs(tree, ZERO)];
  });
  return W.list(...conditions.filter((item, i) => conditions.findIndex((other) => sameTree(other, item)) === i));
}

/** Returns the `factors` that must not be zero, the `conditions` as written, and the real excluded `values` as doubles. */
export function noteExclusions(work, write, divisors) {
  const x = write.unknown;
  const aside = work.aside();
  const claim = (trees) => ({
    claim: 'sameSolutions',
    before: W.list(...trees.map((tree) => differs(tree, ZERO))),
    nonZero: [],
    changed: [],
  });
  let factors = [];
  for (const divisor of divisors) {
    const [top, bottom] = splitFraction(together(toCanonical(divisor)));
    const coefficients = P.coefficientsOf(top, C.sym(x.name));
    if (coefficients.length === 0) throw UNDEFINED;
    const own = factorCoefficients(write, coefficients);

    factors = mergeFactors(factors, own.factors, Math.max);
    if (own.factors.length === 0 || divisor.type === 'sym') continue;
    const factored = write.multiple(own.constant, ...writeFactors(own.factors));
    const showsFactors = own.factors.length > 1 && C.isOne(bottom) && divisor.type === 'add';
    const denominator = showsFactors ? W.eq(divisor, factored) : divisor;
    aside.note('equations.exclude.one', { denominator }, conditionsOf(write, own.factors), {
      ...claim([divisor]),
      nonZero: divisorsIn(divisor, x),
    });
  }
  if (factors.length === 0) return undefined;
  const conditions = conditionsOf(write, factors);
  const isObvious = divisors.every((divisor) => factors.some(({ tree }) => sameTree(tree, divisor)));
  work.note('equations.exclude.all', { x }, conditions, {
    ...claim(divisors),
    substeps: isObvious ? [] : aside.steps,
  });
  const values = factors.flatMap(({ coefficients }) => realZerosOf(coefficients).map((zero) => C.toNumber(zero)));
  return { factors, conditions, values };
}

function vanishesAt(coefficients, { re, im }) {
  const point = C.add(re, product(im, C.I));
  const value = coefficients.reduceRight((total, coefficient) => C.add(product(total, point), coefficient));
  const real = C.substitute(value, C.I, C.ZERO);
  return signOf(real) === 0 && signOf(C.substitute(value, C.I, C.ONE)) === 0;
}

/** Drops the roots that are excluded, and says so either way. `equation` is the problem as it was typed. */
export function checkRoots(work, x, equation, answer, { factors, conditions }) {
  const isExcluded = (root) => factors.some(({ coefficients }) => vanishesAt(coefficients, root));
  const rejected = answer.roots.filter(isExcluded);
  const roots = answer.roots.filter((root) => !rejected.includes(root));
  const claim = { claim: 'sameSolutions', before: equation, nonZero: [], changed: [] };
  if (rejected.length === 0) {
    work.note('equations.exclude.kept', { conditions }, work.line, claim);
    return answer;
  }
  const params = { rejected: rootsLine(x, rejected) };
  if (roots.length > 0) {
    work.step('equations.exclude.oneLeft', params, rootsLine(x, roots), claim);
    return { roots };
  }
  work.note('equations.exclude.noneLeft', params, undefined, { ...claim, outcome: 'none' });
  return { roots, outcome: 'none' };
}

/**
 * Where clearing fractions has left a polynomial above degree 2, the excluded factors that it still has.
 * Returns them as `removed`, and the coefficients of the `rest`.
 */
export function splitOffExcluded(write, coefficients, { factors }) {
  const own = factorCoefficients(write, coefficients).factors;
  const removed = mergeFactors(own, factors, (mine, excluded) => (excluded ? mine : 0));
  if (removed.length === 0 || !coefficients.every(C.isNum)) return undefined;
  const values = (polynomial) => polynomial.map(({ value }) => value);
  const divisor = removed.map((factor) => P.pow(values(factor.coefficients), factor.power)).reduce(P.mul);
  return { removed, rest: P.divide(values(coefficients), divisor).quotient.map(C.num) };
}

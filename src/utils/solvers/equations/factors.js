// A product in factored form: {constant, factors}, each factor a polynomial {key, coefficients, tree, power}.
import { mentions, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { factorPolynomial } from '../../algebra/factorPolynomial.js';
import * as P from '../../algebra/polynomial.js';
import { product, signedContentOf } from './constants.js';
import { coefficientsIn, exponentOf, partsOf, valueOf } from './terms.js';

const factorOf = (coefficients, tree, power) => ({
  key: coefficients.map(({ key }) => key).join(),
  coefficients,
  tree,
  power,
});

const powerIn = (factors, key) => factors.find((factor) => factor.key === key)?.power ?? 0;

/** The factors of both lists, each to the power that `combine` makes of its two powers. */
export function mergeFactors(first, second, combine) {
  return [...first, ...second.filter(({ key }) => !powerIn(first, key))]
    .map((factor) => ({ ...factor, power: combine(powerIn(first, factor.key), powerIn(second, factor.key)) }))
    .filter(({ power }) => power > 0);
}

export const withoutFactors = (factors, removed) => mergeFactors(factors, removed, (a, b) => a - b);

export const writeFactors = (factors) =>
  factors.map(({ tree, power }) => (power === 1 ? tree : W.pow(tree, W.num(power))));

const rationalParts = (coefficients) =>
  factorPolynomial(coefficients.map(({ value }) => value)).factors.map(({ factor, power }) => ({
    part: factor.map(C.num),
    power,
  }));

const divided = (coefficients, divisor) => coefficients.map((value) => product(value, C.div(C.ONE, divisor)));

/** A polynomial in factored form. With `monic`, x − 0.5 is not turned into 2x − 1. */
export function factorCoefficients(write, coefficients, monic) {
  if (coefficients.length < 2) return { constant: coefficients[0] ?? C.ZERO, factors: [] };
  let constant = C.num(signedContentOf(coefficients));
  const primitive = divided(coefficients, constant);
  const canSplit = primitive.length > 2 && primitive.every(C.isNum);
  const factors = (canSplit ? rationalParts(primitive) : [{ part: primitive, power: 1 }]).map(({ part, power }) => {
    const lead = monic && C.isNum(P.leading(part)) ? P.leading(part) : C.ONE;
    const scaled = divided(part, lead);
    constant = C.mul(constant, C.pow(lead, C.num(power)));
    return factorOf(scaled, write.polynomial(scaled), power);
  });
  return { constant, factors };
}

/** Written factors in factored form. `split(tree)` factors each polynomial among them. */
export function factorProduct(trees, x, split) {
  const one = (tree) => {
    if (!mentions(tree, x.name)) return { constant: valueOf([tree]), factors: [] };
    if (tree.type !== 'pow') return split(tree);
    const exponent = exponentOf(tree);
    const { negative, above, below } = partsOf(tree.args[0]);
    const base = negative || below.length ? split(ungroup(tree.args[0])) : factorProduct(above, x, split);
    return {
      constant: product(C.pow(base.constant, C.num(exponent))),
      factors: base.factors.map((factor) => ({ ...factor, power: factor.power * exponent })),
    };
  };
  return trees.map(one).reduce(
    (a, b) => ({
      constant: product(a.constant, b.constant),
      factors: mergeFactors(a.factors, b.factors, (m, n) => m + n),
    }),
    { constant: C.ONE, factors: [] },
  );
}

/** A `split` that leaves each polynomial as the student wrote it. */
export const asWritten = (x) => (tree) => ({ constant: C.ONE, factors: [factorOf(coefficientsIn(tree, x), tree, 1)] });

// Polynomials in λ as cells, whose value is an array of coefficients in one of the arithmetics, constant term first.
import { spend } from '../../../number/budget.js';
import * as W from '../../../expr/written.js';
import { LAMBDA, multipleOf } from '../writing.js';

export function polynomialsOver(arithmetic) {
  const { plain } = arithmetic;
  const nought = arithmetic.zero.value;

  function write(coefficients) {
    const terms = coefficients.flatMap((coefficient, power) => {
      if (plain.sign(coefficient) === 0) return [];
      const tree = plain.write(coefficient);
      return [power === 0 ? tree : multipleOf(tree, power === 1 ? LAMBDA : W.pow(LAMBDA, W.num(power)))];
    });
    // 3 − λ, as it stands on the diagonal.
    const keepsOrder = coefficients.length === 2 && plain.sign(coefficients[1]) < 0;
    return terms.length ? W.add(...(keepsOrder ? terms : terms.reverse())) : W.num(0);
  }

  function cell(coefficients) {
    const value = [...coefficients];
    while (value.length && plain.sign(value[value.length - 1]) === 0) value.pop();
    return { value, tree: write(value) };
  }

  function mul({ value: p }, { value: q }) {
    spend(p.length * q.length);
    const product = new Array(p.length + q.length).fill(nought);
    p.forEach((a, i) => q.forEach((b, j) => (product[i + j] = plain.add(product[i + j], plain.mul(a, b)))));
    return cell(product);
  }

  return {
    cell,
    mul,
    zero: cell([]),
    one: cell([arithmetic.one.value]),
    add: ({ value: p }, { value: q }) =>
      cell((p.length > q.length ? p : q).map((_, i) => plain.add(p[i] ?? nought, q[i] ?? nought))),
    neg: ({ value }) => cell(value.map(plain.neg)),
    isZero: ({ value }) => value.length === 0,
    ofFractions: (fractions) => cell(fractions.map(plain.fromFraction)),
    /** The coefficients as fractions, or undefined if one is irrational. */
    toFractions({ value }) {
      const fractions = value.map(plain.toFraction);
      return fractions.every(Boolean) ? fractions : undefined;
    },
  };
}

import * as C from '../../algebra/canonical.js';
import { coefficientsOf } from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { collect, rewrite } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

const TOLERANCE = 1e-7;

/** Each value as {re, im, size}. `size` is what its rounding is relative to: for 5 − √24, its terms. */
function valuesOf(tree) {
  const withSign = (sign) => rewrite(tree, (node) => (node.type === 'pm' ? sign(node.args[0]) : undefined));
  const [plus, minus] = [withSign(W.group), withSign(W.neg)];
  return (plus === tree ? [tree] : [plus, minus]).map((value) => {
    const parts = coefficientsOf(toCanonical(value), C.I);
    const [re = 0, im = 0] = parts.map((part) => C.toNumber(part));
    return { re, im, size: parts.flatMap(C.termsOf).reduce((total, term) => total + Math.abs(C.toNumber(term)), 0) };
  });
}

/** The coefficients of (λ − r₁)(λ − r₂)…, constant first. */
function multipliedOut(roots) {
  const none = { re: 0, im: 0, size: 0 };
  return roots.reduce(
    (product, root) =>
      [none, ...product].map((lower, k) => {
        const { re, im, size } = product[k] ?? none;
        return {
          re: lower.re - (re * root.re - im * root.im),
          im: lower.im - (re * root.im + im * root.re),
          size: lower.size + size * root.size,
        };
      }),
    [{ re: 1, im: 0, size: 1 }],
  );
}

/** The values that end the relations of the line, complex ones too, are the roots of the step's `polynomial`, repeats included. */
export function allRoots({ after, polynomial, variable }) {
  const wanted = coefficientsOf(toCanonical(polynomial), C.sym(variable)).map((part) => C.toNumber(part));
  const relations = collect(after, (node) => node.type === 'relation');
  const got = multipliedOut(relations.flatMap(({ args }) => valuesOf(args[args.length - 1])));
  const lead = wanted[wanted.length - 1];
  return (
    got.length === wanted.length &&
    got.every(({ re, im, size }, k) => Math.hypot(re - wanted[k] / lead, im) <= TOLERANCE * (size || TOLERANCE))
  );
}

// A root is {re, im, tree}: its canonical parts, and the form that the working left it in.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { decimalOf } from '../../steps/result.js';

export const realRoot = (write, value) => ({ re: value, im: C.ZERO, tree: write.number(value) });
const isReal = (root) => C.isZero(root.im);
export const rootsLine = (unknown, roots) => W.list(...roots.map(({ tree }) => W.eq(unknown, tree)));

export const realValues = (roots) => roots.filter(isReal).map(({ approx }) => approx[0]);

/**
 * Gives each root of an answer `approx`, its [re, im] in doubles.
 * −b ± √D cancels for the smaller root, so that one comes from the product of the roots, c/a.
 */
export function withDoubles(answer, [c, , a]) {
  const plain = answer.roots.map(({ re, im }) => [C.toNumber(re), C.toNumber(im)]);
  const larger = Math.abs(plain[1]?.[0]) > Math.abs(plain[0]?.[0]) ? 1 : 0;
  const roots = answer.roots.map((root, i) => {
    const mayCancel = i !== larger && isReal(root) && !C.isNum(root.re);
    return { ...root, approx: mayCancel ? [C.toNumber(c) / C.toNumber(a) / plain[larger][0], 0] : plain[i] };
  });
  return { ...answer, roots, repeated: a !== undefined && roots.length === 1 };
}

export const isPlainNumber = (tree) => (tree.type === 'neg' ? isPlainNumber(tree.args[0]) : tree.type === 'num');

/** `name = exact`, then the decimal unless the exact form is one already. */
export const withDecimal = (name, tree, decimal) => W.eq(name, tree, ...(isPlainNumber(tree) ? [] : [decimal]));

function complexRow(unknown, { re, im }, pair) {
  const imaginary = W.plusMinus(C.isOne(im) ? W.I : W.mul(decimalOf(im), W.I));
  const decimal = C.isZero(re) ? imaginary : W.add(decimalOf(re), imaginary);
  const isPlain = C.isInteger(re) && C.isInteger(im);
  return { math: W.eq(unknown, pair, ...(isPlain ? [] : [decimal])), text: msg('equations.result.complex') };
}

/** The result rows. `pair` is the ± form of two roots. */
export function rootRows(unknown, { roots, pair, repeated }) {
  if (!isReal(roots[0])) return [complexRow(unknown, roots[0], pair)];
  return roots.map(({ re, tree, approx }, i) => ({
    math: withDecimal(
      roots.length > 1 ? W.subscript(unknown, W.num(i + 1)) : unknown,
      tree,
      C.isNum(re) ? decimalOf(re) : W.rounded(approx[0]),
    ),
    text: repeated ? msg('equations.result.repeated') : undefined,
  }));
}

// The roots of each factor of the characteristic polynomial, as {re, im, tree, decimal?}.
import * as Q from '../../../number/rational.js';
import * as C from '../../../algebra/canonical.js';
import { expand } from '../../../algebra/expand.js';
import { toWritten } from '../../../algebra/toWritten.js';
import { sameTree } from '../../../expr/traverse.js';
import * as W from '../../../expr/written.js';
import { writeRounded } from '../arithmetic/fractions.js';
import { LAMBDA, isDecimal, isRounded, multipleOf, operand, productOf } from '../writing.js';

const isNought = (tree) => tree.type === 'num' && Q.isZero(tree.value);
const signed = (value) => writeRounded(Math.abs(value), value < 0);

/** re + im·i in decimals. */
export function decimalRoot([re, im]) {
  const parts = [...(re === 0 ? [] : [signed(re)]), ...(im === 0 ? [] : [multipleOf(signed(im), W.I)])];
  return { re, im, tree: parts.length ? W.add(...parts) : W.num(0) };
}

export function linearRoot(arithmetic, { value: [constant, slope] }) {
  const { plain } = arithmetic;
  const cell = arithmetic.cell(plain.div(plain.neg(constant), slope));
  const re = arithmetic.toNumber(cell);
  return {
    re,
    im: 0,
    tree: cell.tree,
    cell,
    decimal: isDecimal(cell.tree) ? undefined : W.rounded(arithmetic.toFraction(cell) ?? re),
  };
}

/** Solves λ² + bλ + c = 0 by the formula, with its steps. */
export function quadraticRoots(arithmetic, derivation, quadratic) {
  const [c, b] = quadratic.value.map(arithmetic.cell);
  const [two, four] = [2, 4].map((whole) => arithmetic.of(Q.of(whole)));
  const discriminant = arithmetic.sub(arithmetic.mul(b, b), arithmetic.mul(four, c));
  const sign = arithmetic.plain.sign(discriminant.value);
  const worked = W.sub(W.pow(operand(b.tree), W.num(2)), productOf([four.tree, c.tree]));
  const rule = sign < 0 ? 'matrix.eigenvalues.complexPair' : 'matrix.eigenvalues.realPair';
  derivation.note(rule, { equation: W.eq(quadratic.tree, W.num(0)) }, W.eq(W.sym('D'), worked, discriminant.tree), {
    claim: 'sameMatrix',
  });

  const middle = arithmetic.div(arithmetic.neg(b), two);
  const size = sign < 0 ? arithmetic.neg(discriminant) : discriminant;
  const exactHalf = expand(C.mul(C.HALF, C.sqrt(arithmetic.plain.toCanonical(size.value))));
  const half = Math.sqrt(arithmetic.toNumber(size)) / 2;
  const isLong = isRounded(size.tree);
  const halfTree = isLong
    ? W.rounded(half)
    : C.isNum(exactHalf)
      ? arithmetic.of(exactHalf.value).tree
      : toWritten(exactHalf);
  const offset = sign < 0 ? multipleOf(halfTree, W.I) : halfTree;
  const around = (centre, tree) => (isNought(centre) ? tree : W.add(centre, tree));

  const root = sign < 0 ? W.mul(W.sqrt(size.tree), W.I) : W.sqrt(size.tree);
  const formula = W.div(around(arithmetic.neg(b).tree, W.plusMinus(root)), two.tree);
  const claim = { claim: 'allRoots', polynomial: quadratic.tree };
  derivation.note('matrix.eigenvalues.formula', {}, W.eq(LAMBDA, formula), claim);
  if (!sameTree(halfTree, W.div(W.sqrt(size.tree), two.tree)) || !arithmetic.isZero(b)) {
    const params = { root: W.eq(W.div(W.sqrt(size.tree), two.tree), halfTree) };
    const isSimpler = !sameTree(...params.root.args);
    const line = W.eq(LAMBDA, around(middle.tree, W.plusMinus(offset)));
    derivation.note(isSimpler ? 'matrix.eigenvalues.simplifyRoot' : 'matrix.eigenvalues.halve', params, line, claim);
  }

  // The root nearer 0 comes from the product c, since middle ± half would cancel.
  const centre = arithmetic.toNumber(middle);
  const far = centre + (centre < 0 ? -half : half);
  const reals = [far, arithmetic.toNumber(c) / far || 0].sort((x, y) => x - y);
  return [false, true].map((isPlus) => {
    const decimal = decimalRoot(sign < 0 ? [centre, isPlus ? half : -half] : [reals[Number(isPlus)], 0]);
    if (isLong) return decimal;
    const real = C.add(arithmetic.plain.toCanonical(middle.value), isPlus ? exactHalf : C.neg(exactHalf));
    const merges = sign >= 0 && real.kind !== 'add';
    const tree = merges ? toWritten(real) : around(middle.tree, isPlus ? offset : W.neg(offset));
    const needsDecimal = !(merges ? [tree] : [middle.tree, halfTree]).every(isDecimal);
    return { ...decimal, tree, decimal: needsDecimal ? decimal.tree : undefined };
  });
}

// Solves a factor λ² + bλ + c = 0 by the quadratic formula.
import * as Q from '../../../number/rational.js';
import * as C from '../../../algebra/canonical.js';
import { expand } from '../../../algebra/expand.js';
import { toWritten } from '../../../algebra/toWritten.js';
import { sameTree } from '../../../expr/traverse.js';
import * as W from '../../../expr/written.js';
import { LAMBDA, isDecimal, isRounded, multipleOf, operand, productOf } from '../writing.js';
import { decimalRoot } from './roots.js';

const TWO = W.num(2);
const SIGNS = [W.neg, (tree) => tree];

const around = (centre, tree) => (centre.type === 'num' && Q.isZero(centre.value) ? tree : W.add(centre, tree));
/** i√3, so that the i cannot seem to be under the root. */
const timesI = (tree) => (tree.name === 'sqrt' ? W.mul(W.I, tree) : multipleOf(tree, W.I));

/** The real root nearer 0 comes from the product of the two, since centre ± half would cancel. */
function decimalsOf(centre, half, product, isComplex) {
  if (isComplex) return [-half, half].map((im) => decimalRoot([centre, im]));
  const far = centre + (centre < 0 ? -half : half);
  return [far, product / far || 0].sort((x, y) => x - y).map((re) => decimalRoot([re, 0]));
}

function noteDiscriminant(arithmetic, derivation, quadratic, [c, b]) {
  const four = arithmetic.of(Q.of(4));
  const discriminant = arithmetic.sub(arithmetic.mul(b, b), arithmetic.mul(four, c));
  const isComplex = arithmetic.plain.sign(discriminant.value) < 0;
  const worked = W.sub(W.pow(operand(b.tree), TWO), productOf([four.tree, W.num(1), c.tree]));
  derivation.note(
    isComplex ? 'matrix.eigenvalues.complexPair' : 'matrix.eigenvalues.realPair',
    { equation: W.eq(quadratic.tree, W.num(0)) },
    W.eq(W.sym('D'), worked, discriminant.tree),
    { claim: 'sameMatrix' },
  );
  return { isComplex, size: isComplex ? arithmetic.neg(discriminant) : discriminant };
}

export function quadraticRoots(arithmetic, derivation, quadratic) {
  const { toCanonical } = arithmetic.plain;
  const [c, b] = quadratic.value.map(arithmetic.cell);
  const { isComplex, size } = noteDiscriminant(arithmetic, derivation, quadratic, [c, b]);
  const middle = arithmetic.div(b, arithmetic.of(Q.of(-2)));
  const halfGap = Math.sqrt(arithmetic.toNumber(size)) / 2;
  const decimals = decimalsOf(arithmetic.toNumber(middle), halfGap, arithmetic.toNumber(c), isComplex);
  const noteRoots = (rule, params, tree) =>
    derivation.note(rule, params, W.eq(LAMBDA, tree), { claim: 'allRoots', polynomial: quadratic.tree });
  const withDecimals = (trees, areDecimals) =>
    trees.map((tree, i) => ({ ...decimals[i], tree, decimal: areDecimals ? undefined : decimals[i].tree }));

  const imaginary = isComplex ? timesI : (tree) => tree;
  const formula = (sign) => W.div(around(arithmetic.neg(b).tree, sign(imaginary(W.sqrt(size.tree)))), TWO);
  noteRoots('matrix.eigenvalues.formula', {}, formula(W.plusMinus));
  if (isRounded(size.tree)) return decimals;

  const half = expand(C.mul(C.HALF, C.sqrt(toCanonical(size.value))));
  const halfTree = C.isNum(half) ? arithmetic.of(half.value).tree : toWritten(half);
  const halved = [W.div(W.sqrt(size.tree), TWO), halfTree];
  if (sameTree(...halved)) return withDecimals(SIGNS.map(formula));

  const simplified = (sign) => around(middle.tree, sign(imaginary(halfTree)));
  noteRoots('matrix.eigenvalues.simplifyRoot', { root: W.eq(...halved) }, simplified(W.plusMinus));
  const reals = [C.sub, C.add].map((combine) => combine(toCanonical(middle.value), half));
  if (isComplex || reals[0].kind === 'add')
    return withDecimals(SIGNS.map(simplified), [middle.tree, halfTree].every(isDecimal));
  return withDecimals(reals.map(toWritten), reals.every(C.isInteger));
}

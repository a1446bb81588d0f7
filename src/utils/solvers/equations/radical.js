// Simplifies the square root in a line. A radical is {outside, inside, imaginary}, meaning outside·√inside, times i.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { contentOf, exactSquareRoot, product, signOf } from './constants.js';

export const sizeOf = ({ outside, inside }) => product(outside, C.sqrt(inside));

/** 3i, i√2 and 2i√3/5 */
function timesI(tree) {
  if (tree.type === 'div') return W.div(timesI(tree.args[0]), tree.args[1]);
  if (tree.type === 'num' && Q.isOne(tree.value)) return W.I;
  const factors = tree.type === 'mul' ? tree.args : [tree];
  const isRoot = (factor) => factor.name === 'sqrt';
  return W.mul(...factors.filter((factor) => !isRoot(factor)), W.I, ...factors.filter(isRoot));
}

export function writeRadical(write, radical) {
  const { outside, inside, imaginary } = radical;
  const size = C.isInteger(inside)
    ? write.number(sizeOf(radical))
    : write.multiple(outside, W.sqrt(write.number(inside)));
  return imaginary ? timesI(size) : size;
}

/** √(p/q) as √(pm)/√(qm), with m chosen to make the denominator a square. */
function splitRootOfFraction(show, { value }) {
  const [top, bottom] = [Q.numerator(value), Q.denominator(value)];
  const factor = Q.div(bottom, Q.pow(C.coefficientOf(C.sqrt(C.num(bottom))), 2));
  const [above, below] = [top, bottom].map((part) => C.num(Q.mul(part, factor)));
  const root = C.sqrt(below);
  const extended = W.div(W.num(above.value), W.num(below.value));
  const fraction = Q.isOne(factor) ? extended : W.eq(W.num(value), extended);
  show('equations.root.fraction', { fraction }, W.div(W.sqrt(extended.args[0]), W.num(root.value)));
  return { outside: C.div(C.ONE, root), inside: above };
}

/** The current line is `lineWith(√radicand)`, for a radicand that is not zero. Returns the simplified radical. */
export function simplifyRadical(work, write, radicand, lineWith) {
  const imaginary = signOf(radicand) < 0;
  const size = imaginary ? C.neg(radicand) : radicand;
  const sizeTree = write.number(size);
  const show = (rule, params, root) => work.step(rule, params, lineWith(imaginary ? timesI(root) : root));
  const done = (rule, params, outside, inside) => {
    show(rule, params, writeRadical(write, { outside, inside }));
    return { outside, inside, imaginary };
  };
  const unit = W.eq(W.sqrt(W.num(-1)), W.I);
  if (imaginary && C.isOne(size)) return done('equations.root.imaginary', { unit }, C.ONE, C.ONE);
  show('equations.root.imaginary', { unit }, W.sqrt(sizeTree));

  const exact = exactSquareRoot(size);
  if (exact) return done('equations.root.exact', { square: sizeTree, root: write.number(exact) }, exact, C.ONE);
  const isDecimal = sizeTree.type === 'num' && !C.isInteger(size);
  if (isDecimal) return { outside: C.ONE, inside: size, imaginary };

  const { outside, inside } =
    sizeTree.type === 'div' && C.isNum(size) ? splitRootOfFraction(show, size) : { outside: C.ONE, inside: size };
  const root = C.num(C.coefficientOf(C.sqrt(C.num(Q.numerator(contentOf([inside]))))));
  if (C.isOne(root)) return done('equations.workOut', {}, outside, inside);
  const factor = product(root, root);
  const rest = product(inside, C.div(C.ONE, factor));
  const split = W.eq(write.number(inside), W.times(write.number(factor), write.number(rest)));
  return done('equations.root.squareFactor', { split, factor: write.number(factor) }, product(outside, root), rest);
}

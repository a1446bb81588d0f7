import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { coefficientAt, divideSides, gatherUnknowns, moveConstantRight } from './balance.js';
import { product, square } from './constants.js';
import { lettersBeside } from './formula.js';
import { takeSquareRoots } from './squareRoots.js';
import { squared, sumOf } from './writer.js';

function solve(work, write, start) {
  const moved = moveConstantRight(work, write, gatherUnknowns(work, write, start));
  const { left, right } = divideSides(work, write, moved, 'equations.completing.divide', moved.left[2]);
  const half = product(left[1], C.HALF);
  const added = square(half);
  const total = C.add(coefficientAt(right, 0), added);
  const [coefficient, halfTree, addedTree] = [left[1], half, added].map(write.number);
  const base = [half, C.ONE];
  const completed = squared(write.polynomial(base));
  const [leftTree, rightTree] = [left, right].map((side) => sumOf([...write.terms(side), addedTree]));

  const params = { x: write.unknown, coefficient, half: halfTree, square: W.eq(squared(halfTree), addedTree) };
  work
    .step('equations.completing.add', params, W.eq(leftTree, rightTree))
    .step('equations.completing.square', { base: completed.args[0] }, W.eq(completed, rightTree))
    .step('equations.collect', {}, W.eq(completed, write.number(total)));
  return takeSquareRoots(work, write, base, total);
}

export const completingSquare = {
  name: 'completingSquare',
  applies: ([, b]) => !C.isZero(b),
  explain(x) {
    const { b } = lettersBeside(x);
    const half = W.div(b, W.num(2));
    return {
      text: msg('equations.method.completingSquare', { x }),
      formula: W.eq(W.add(squared(x), W.mul(b, x), squared(half)), squared(W.add(x, half))),
    };
  },
  solve,
};

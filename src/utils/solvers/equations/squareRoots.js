import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { coefficientAt, collectTerms, divideSides, gatherUnknowns, moveConstantRight, removal } from './balance.js';
import { solveLinear } from './linear.js';
import { finishPlusMinus, writeForm } from './plusMinus.js';
import { simplifyRadical } from './radical.js';
import { ZERO, createWriter, squared } from './writer.js';

/** The current line is (base)² = value, where `base` holds the coefficients of a linear expression. */
export function takeSquareRoots(work, write, base, value) {
  const left = write.polynomial(base);
  if (C.isZero(value)) {
    work.step('equations.squareRoots.zero', {}, W.eq(left, ZERO));
    return solveLinear(work, write, { left: base, right: [] });
  }
  const lineWith = (root) => W.eq(left, W.plusMinus(root));
  work.step('equations.squareRoots.take', {}, lineWith(W.sqrt(write.number(value))));
  const radical = simplifyRadical(work, write, value, lineWith);

  const [constant, slope] = base;
  const form = { centre: C.neg(constant), radical, divisor: slope };
  const { rule, params } = removal(write, constant, 0);
  const moved = W.eq(write.term(slope, 1), writeForm(write, { ...form, divisor: C.ONE }));
  const x = write.unknown;
  work
    .step(rule, params, moved)
    .step('equations.balance.divide', { divisor: write.number(slope), term: x }, W.eq(x, writeForm(write, form)));
  return finishPlusMinus(work, write, form);
}

/** `base` is given where the sides are polynomials in a bracket and not in the unknown itself. */
function solve(work, write, start, base = [C.ZERO, C.ONE]) {
  const inBase = createWriter(write.polynomial(base), write.decimals);
  collectTerms(work, inBase, start);
  const sides = moveConstantRight(work, inBase, gatherUnknowns(work, inBase, start));
  const { right } = divideSides(work, inBase, sides, 'equations.balance.divide', sides.left[2]);
  return takeSquareRoots(work, write, base, coefficientAt(right, 0));
}

export const squareRoots = {
  name: 'squareRoots',
  applies: ([, b]) => C.isZero(b),
  explain(x) {
    const [u, k] = (/^[uk]$/.test(x.name) ? ['v', 'm'] : ['u', 'k']).map(W.sym);
    return {
      text: msg('equations.method.squareRoots', { x }),
      formula: W.relation(W.eq(squared(u), k), '→', W.eq(u, W.plusMinus(W.sqrt(k)))),
    };
  },
  solve,
};

import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { coefficientAt, differenceOf, divideSides, gatherUnknowns, moveConstantRight } from './balance.js';
import { quotient, rationaliserOf } from './constants.js';
import { realRoot } from './roots.js';

function withoutUnknown(work, write, sides) {
  const isIdentity = differenceOf(sides).length === 0;
  const outcome = isIdentity ? 'all' : 'none';
  const rule = isIdentity ? 'equations.linear.identity' : 'equations.linear.contradiction';
  work.note(rule, { line: work.line, x: write.unknown }, undefined, {
    claim: 'sameSolutions',
    before: work.line,
    outcome,
  });
  return { outcome, roots: [] };
}

function divideOut(work, write, sides) {
  const slope = sides.left[1];
  const constant = coefficientAt(sides.right, 0);
  const partner = !C.isZero(constant) && rationaliserOf(slope);
  const root = realRoot(write, quotient(constant, slope));
  if (!partner) divideSides(work, write, sides, 'equations.balance.divide', slope);
  else {
    const divisor = write.number(slope);
    const x = write.unknown;
    work
      .step('equations.balance.divide', { divisor, term: x }, W.eq(x, W.div(write.number(constant), divisor)))
      .step('equations.fraction.extend', { factor: write.number(partner) }, W.eq(x, root.tree));
  }
  return root;
}

/** Solves sides whose difference has degree 1 at most. Returns {roots}, with an `outcome` of all or none if it has no root. */
export function solveLinear(work, write, start) {
  const sides = gatherUnknowns(work, write, start);
  if (differenceOf(sides).length < 2) return withoutUnknown(work, write, sides);
  return { roots: [divideOut(work, write, moveConstantRight(work, write, sides))] };
}

export const noteAlreadySolved = (work, equation) =>
  work.note('equations.linear.solved', { x: work.line.args[0] }, work.line, {
    claim: 'sameSolutions',
    before: equation,
  });

export const linear = {
  explain(x) {
    const [a, b] = (/^[ab]$/.test(x.name) ? ['m', 'n'] : ['a', 'b']).map(W.sym);
    return {
      text: msg('equations.method.linear', { x }),
      formula: W.relation(W.eq(W.mul(a, x), b), '→', W.eq(x, W.div(b, a))),
    };
  },
  solve: solveLinear,
};

// Factors the characteristic polynomial the way it is done by hand, one factor a step.
import * as Q from '../../../number/rational.js';
import { factorPolynomial } from '../../../algebra/factorPolynomial.js';
import * as P from '../../../algebra/polynomial.js';
import { plugIn } from '../../../expr/traverse.js';
import * as W from '../../../expr/written.js';
import { LAMBDA, isUnit, operand, productOf, sumOf } from '../writing.js';

const rootOf = (linear) => Q.neg(linear[0]);

/** −λ(λ − 2)², from parts {cell, power}. */
function productTree(parts) {
  const factors = parts.map(({ cell, power }) => (power === 1 ? cell.tree : W.pow(cell.tree, W.num(power))));
  const isMinusOne = (tree) => tree.type === 'neg' && isUnit(tree.args[0]);
  const others = factors.filter((tree) => !isMinusOne(tree) && !isUnit(tree));
  const product = others.length === 1 ? others[0] : W.mul(...others.map(operand));
  return factors.filter(isMinusOne).length % 2 ? W.neg(product) : product;
}

/** The value at the root, then synthetic division. */
function divisionSteps(work, write, polynomial, tree, root) {
  const sums = [];
  const quotient = P.divide(polynomial, [Q.neg(root), Q.ONE]).quotient;
  for (let i = quotient.length - 1; i >= 0; i--) {
    const carried = productOf([write(quotient[i]), write(root)]);
    sums.push(W.eq(sumOf([carried, write(polynomial[i])]), write(quotient[i - 1] ?? Q.ZERO)));
  }
  const options = { claim: 'sameMatrix' };
  return work
    .note(
      'matrix.eigenvalues.tryRoot',
      { root: write(root) },
      W.eq(plugIn(tree, 'λ', W.group(write(root))), W.num(0)),
      options,
    )
    .note('matrix.eigenvalues.synthetic', { root: write(root) }, W.lines(...sums), options).steps;
}

/** Takes cells whose product is the line of `derivation`, and returns parts {cell, power} that split no further. */
export function factorCharacteristic(arithmetic, ring, derivation, cells) {
  const write = (fraction) => arithmetic.of(fraction).tree;
  const part = (fractions, power = 1) => ({ cell: ring.ofFractions(fractions), power });
  const done = [];
  const waiting = cells.map((cell) => ({ cell, power: 1 }));

  function split(polynomial) {
    let rest = polynomial;
    function takeOut(rule, params, factors, options) {
      for (const { factor, power } of factors) {
        rest = P.divide(rest, P.pow(factor, power)).quotient;
        const taken = part(factor, power);
        const same =
          factor.length > 1 && done.find(({ fractions }) => fractions && P.sub(fractions, factor).length === 0);
        if (same) same.power += power;
        else done.push({ ...taken, fractions: factor });
      }
      derivation.step(rule, params, productTree([...done, part(rest), ...waiting]), options);
    }
    const once = (factor) => [{ factor, power: 1 }];

    if (!Q.isOne(P.leading(rest)))
      takeOut('matrix.eigenvalues.takeOut', { factor: write(P.leading(rest)) }, once([P.leading(rest)]));
    const zeros = rest.findIndex((coefficient) => !Q.isZero(coefficient));
    if (zeros > 0) {
      const factor = zeros === 1 ? LAMBDA : W.pow(LAMBDA, W.num(zeros));
      takeOut('matrix.eigenvalues.takeOut', { factor }, [{ factor: [Q.ZERO, Q.ONE], power: zeros }]);
    }

    const factors = P.degree(rest) > 1 ? factorPolynomial(rest).factors : [];
    const monics = factors.map(({ factor, power }) => ({ factor: P.monic(factor), power }));
    const linears = monics.flatMap(({ factor, power }) => (factor.length === 2 ? new Array(power).fill(factor) : []));
    while (linears.length && P.degree(rest) > 2) {
      const linear = linears.shift();
      const { tree } = ring.ofFractions(rest);
      const rule = rest.every(Q.isInteger) ? 'matrix.eigenvalues.wholeRoot' : 'matrix.eigenvalues.fractionRoot';
      const params = { constant: write(rest[0]), root: write(rootOf(linear)), factor: ring.ofFractions(linear).tree };
      takeOut(rule, params, once(linear), {
        substeps: divisionSteps(derivation.aside(), write, rest, tree, rootOf(linear)),
      });
    }
    if (linears.length === 2) {
      const [first, second] = linears.map((linear) => write(linear[0]));
      const params = { first, second, sum: write(rest[1]), product: write(rest[0]) };
      takeOut('matrix.eigenvalues.pair', params, linears.flatMap(once));
    }
    const higher = monics.filter(({ factor }) => factor.length > 2);
    if (higher.length > 1 || higher[0]?.power > 1)
      takeOut('matrix.eigenvalues.split', { polynomial: ring.ofFractions(rest).tree }, higher);
    if (P.degree(rest) > 0) done.push(part(rest));
  }

  while (waiting.length) {
    const next = waiting.shift();
    const fractions = next.cell.value.length > 2 && ring.toFractions(next.cell);
    if (fractions) split(fractions);
    else done.push(next);
  }
  return done.filter(({ cell }) => cell.value.length > 1);
}

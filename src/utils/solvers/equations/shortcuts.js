// Shapes of a quadratic that a method can use as they are, without multiplying out.
import { mentions, sameTree, ungroup } from '../../expr/traverse.js';
import * as C from '../../algebra/canonical.js';
import { product } from './constants.js';
import { solveFactors } from './factoring.js';
import { squareRoots } from './squareRoots.js';
import { coefficientsIn, exponentOf, partsOf, splitFactors, termsOf, valueOf } from './terms.js';
import { ZERO } from './writer.js';

const isSquare = (factor) => factor.type === 'pow' && exponentOf(factor) === 2;
const baseOf = (factor) => (isSquare(factor) ? ungroup(factor.args[0]) : factor);

/** 3(x − 4)² + 1 = 16: the unknown is only in the square of one linear bracket. */
function squaredBracket(line, x) {
  const sides = [0, 1].map(() => [C.ZERO, C.ZERO, C.ZERO]);
  let bracket;
  for (const [i, side] of line.args.entries()) {
    for (const term of termsOf(side)) {
      const { negative, above, below } = partsOf(term);
      const [size, factors] = splitFactors(above, x);
      if (factors.length > 1 || !factors.every(isSquare)) return undefined;
      bracket ??= factors[0] && baseOf(factors[0]);
      if (!factors.every((factor) => sameTree(baseOf(factor), bracket))) return undefined;
      const value = product(size, C.div(negative ? C.MINUS_ONE : C.ONE, valueOf(below)));
      sides[i][2 * factors.length] = C.add(sides[i][2 * factors.length], value);
    }
  }
  const base = coefficientsIn(bracket, x);
  if (base.length !== 2 || C.isZero(base[0])) return undefined;
  return (work, write) => squareRoots.solve(work, write, { left: sides[0], right: sides[1] }, base);
}

/** (x − 1)(2x + 3) = 0 */
function zeroProduct(line, x) {
  const side = line.args.find((tree) => mentions(tree, x.name));
  if (!line.args.some((tree) => sameTree(tree, ZERO))) return undefined;
  const [, trees] = splitFactors(partsOf(side).above, x);
  const factors = trees.map((tree) => coefficientsIn(baseOf(tree), x));
  return factors.every((factor) => factor.length === 2)
    ? (work, write) => solveFactors(work, write, factors)
    : undefined;
}

/** For the line of a quadratic with its fractions cleared: by method, a function that solves it from there. */
export const shortcutsFor = (line, x) => ({ squareRoots: squaredBracket(line, x), factoring: zeroProduct(line, x) });

// How a matrix solution opens and closes.
import * as Q from '../../number/rational.js';
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { isDecimal, isRounded, matrixOf, unsigned } from './writing.js';

const isNumeral = (tree) => unsigned(tree).type === 'num';
// Nobody needs a step from 0.50 to 0.5.
const isRewritten = ({ typed, tree }) => !sameTree(typed, tree) && !(isNumeral(typed) && isNumeral(tree));

/** A derivation from `lineOf(...matrices)`, which first simplifies any entry such as 2/4 or √8. */
export function begin(arithmetic, matrices, lineOf, options) {
  const tidy = lineOf(...matrices.map((rows) => matrixOf(rows, options)));
  const typed = matrices.map((rows) =>
    W.matrix(
      rows.map((row) => row.map((cell) => cell.typed)),
      options,
    ),
  );
  const start = matrices.some((rows) => rows.some((row) => row.some(isRewritten))) ? lineOf(...typed) : tidy;
  const derivation = derive(start, { claim: 'sameMatrix', variable: 'λ' });
  return derivation.step(arithmetic.exact ? 'matrix.simplify' : 'matrix.toDecimals', {}, tidy);
}

const decimalOf = (arithmetic, cell) => W.rounded(arithmetic.toFraction(cell) ?? arithmetic.toNumber(cell));

/** name = exact ≈ decimal */
export function numberResult(arithmetic, name, cell) {
  const exact = arithmetic.plain.writeInFull(cell.value);
  const fraction = arithmetic.toFraction(cell);
  const isShort = isDecimal(exact) && (!fraction || Q.isSmall(fraction));
  return { math: isShort ? W.eq(name, exact) : W.eq(name, exact, decimalOf(arithmetic, cell)) };
}

/** The matrix, and below it the same in decimals where it holds fractions or roots. */
export function matrixResults(arithmetic, name, rows) {
  const exact = matrixOf(rows);
  if (exact.args.every(isDecimal)) return [{ math: W.eq(name, exact) }];
  const decimals = W.matrix(rows.map((row) => row.map((cell) => decimalOf(arithmetic, cell))));
  return (isRounded(exact) ? [decimals] : [exact, decimals]).map((matrix) => ({ math: W.eq(name, matrix) }));
}

export const numbersOf = (arithmetic, rows) => rows.map((row) => row.map(arithmetic.toNumber));

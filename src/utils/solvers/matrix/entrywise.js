// A + B and A − B.
import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, linkedHeatmapOf } from './frames.js';
import { begin, matrixResults, numbersOf } from './working.js';
import { A, B, entryName, indexed, matrixOf, sizeOf, sumOf, unsigned } from './writing.js';

const ADDITION = { name: 'add', join: (a, b) => sumOf([a, b]), method: 'matrix.add.method', pair: 'matrix.add.pair' };
const SUBTRACTION = { name: 'sub', join: W.sub, method: 'matrix.subtract.method', pair: 'matrix.subtract.pair' };

/** Both fractions over their lowest common denominator, where they need it. */
function overCommonDenominator(arithmetic, cells) {
  const [a, b] = cells.map(arithmetic.toFraction);
  if (
    !a ||
    !b ||
    a.d === b.d ||
    cells.some(arithmetic.isZero) ||
    !cells.some(({ tree }) => unsigned(tree).type === 'div')
  )
    return undefined;
  const denominator = Q.denominator(Q.commonFactor(a, b));
  const parts = [a, b].map((value) => {
    const size = W.div(W.num(Q.mul(Q.abs(value), denominator)), W.num(denominator));
    return Q.sign(value) < 0 ? W.neg(size) : size;
  });
  return { denominator: W.num(denominator), parts };
}

function solveEntrywise({ name, join, method, pair }, arithmetic, a, b) {
  const title = join(A, B);
  const derivation = begin(arithmetic, [a, b], (left, right) => W.eq(title, join(left, right)));
  const sums = a.map((row, i) => row.map((cell, j) => join(cell.tree, b[i][j].tree)));
  const fractionWork = derivation.aside();
  const result = a.map((row, i) =>
    row.map((cell, j) => {
      const total = arithmetic[name](cell, b[i][j]);
      const common = overCommonDenominator(arithmetic, [cell, b[i][j]]);
      const origin = W.eq(entryName('c', i, j), sums[i][j], ...(common ? [join(...common.parts)] : []), total.tree);
      if (common) fractionWork.note('matrix.commonDenominator', { denominator: common.denominator }, origin);
      return { ...total, origin };
    }),
  );
  derivation
    .step(pair, { size: sizeOf(a) }, W.eq(title, W.matrix(sums)), { changed: [] })
    .step('matrix.eachEntry', {}, W.eq(title, matrixOf(result)), {
      changed: [],
      substeps: fractionWork.steps,
      frame: frameOf(title, result),
    });
  return {
    method: { text: msg(method), formula: W.eq(indexed('c', 'ij'), join(indexed('a', 'ij'), indexed('b', 'ij'))) },
    steps: derivation.steps,
    results: matrixResults(arithmetic, title, result),
    values: { matrix: numbersOf(arithmetic, result) },
    viz: linkedHeatmapOf(title, result, 'same', [a, b]),
  };
}

export const solveSum = (arithmetic, a, b) => solveEntrywise(ADDITION, arithmetic, a, b);
export const solveDifference = (arithmetic, a, b) => solveEntrywise(SUBTRACTION, arithmetic, a, b);

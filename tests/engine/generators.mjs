import * as fc from 'fast-check';
import * as W from '../../src/utils/expr/written.js';
import * as Q from '../../src/utils/number/rational.js';

const FUNCTION_NAMES = ['sin', 'cos', 'tan', 'sec', 'atan', 'asin', 'sinh', 'ln', 'log', 'sqrt', 'cbrt', 'abs'];

/** Written expressions in x, of the size and kind found in exercises. */
export const { expression: expressions } = fc.letrec((tie) => {
  const inner = tie('expression');
  const pair = (build) => fc.tuple(inner, inner).map(([a, b]) => build(a, b));
  const leaf = fc.oneof(
    { weight: 5, arbitrary: fc.constant(W.sym('x')) },
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 9 }).map((n) => W.num(n)) },
    { weight: 1, arbitrary: fc.constantFrom(W.PI, W.E, W.exactDecimal(Q.of(5, 2))) },
  );
  const exponent = fc
    .constantFrom(Q.of(2), Q.of(3), Q.of(-1), Q.of(-2), Q.of(1, 2), Q.of(2, 3), Q.of(-3, 2))
    .map(W.num);
  return {
    expression: fc.oneof(
      { maxDepth: 3 },
      leaf,
      pair(W.add),
      pair(W.sub),
      pair(W.mul),
      pair(W.div),
      inner.map(W.neg),
      inner.map((a) => W.pow(W.E, a)),
      fc.tuple(inner, exponent).map(([base, power]) => W.pow(base, power)),
      fc.tuple(fc.constantFrom(...FUNCTION_NAMES), inner).map(([name, a]) => W.fn(name, a)),
    ),
  };
});

// The indefinite integral as a calculator's solution.
import * as C from '../../algebra/canonical.js';
import { compile } from '../../expr/compile.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { toPlain } from '../../notation/plain.js';
import { gapWarnings } from './gaps.js';
import { findAntiderivative } from './index.js';
import { methodOf } from './methods.js';

const INTERVALS = [
  [0, 1],
  [1, 2],
  [2, 3],
  [-1, 0],
  [-3, -2],
  [10, 11],
];
const SAMPLES = [0, 0.21, 0.5, 0.77, 1];

/** Offers the first interval on which the integrand seems to have values, for the student to change. */
function notFound(tree, variable) {
  const f = compile(tree, variable);
  const [lower, upper] =
    INTERVALS.find(([start]) => SAMPLES.every((step) => Number.isFinite(f(start + step)))) ?? INTERVALS[0];
  return {
    status: 'unsolved',
    results: [{ text: msg('integral.notFound') }],
    offer: {
      label: msg('integral.offerDefinite'),
      calculator: 'calculus/definite',
      inputs: { expression: toPlain(tree), lower: String(lower), upper: String(upper) },
    },
  };
}

export function solveIntegral({ tree, variable }) {
  const found = findAntiderivative(tree, variable);
  if (!found) return notFound(tree, variable);
  const { antiderivative, canonical, steps, method } = found;
  const constant = W.sym(variable === 'C' ? 'K' : 'C');
  const terms = antiderivative.type === 'add' ? antiderivative.args : [antiderivative];
  const answer = C.isZero(canonical) ? constant : W.add(...terms, constant);
  const last = derive(antiderivative, { claim: 'antiderivative', variable, where: { [constant.name]: W.num(0) } });
  last.step('integral.step.addConstant', { constant }, answer);
  return {
    method: methodOf(method),
    steps: [...steps, ...last.steps],
    results: [{ math: answer }],
    answer,
    warnings: gapWarnings(tree, found, variable),
    viz: { kind: 'tangent', tree: antiderivative, variable, order: 1, derivative: tree, antiderivative: true },
  };
}

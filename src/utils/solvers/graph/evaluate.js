// The value, the slope and the tangent at a point.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { msg } from '../../expr/message.js';
import { countNodes, plugIn, sameTree, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { exactAndDecimal } from '../../steps/result.js';
import { decimal, decimalLine, heightLetter, intercepted } from './decimals.js';
import { slopeAt, valueAt } from './pointValues.js';

const LARGEST_SHOWN_EXACTLY = 12;
const F = W.sym('f');

const hasDecimals = (tree) => some(tree, (node) => node.type === 'num' && !Q.isInteger(node.value));
const isShort = (tree) =>
  countNodes(tree) <= LARGEST_SHOWN_EXACTLY && !some(tree, (node) => node.type === 'num' && node.value.n > 1e6);

function interceptOf(value, slope, point) {
  const exact = value.exact && slope.exact && C.sub(value.exact, C.mul(slope.exact, point.exact));
  return { exact, approx: exact ? C.toNumber(exact) : intercepted(point.approx, value.approx, slope.approx) };
}

/** `name` is the letter that the function goes by. */
export function evaluateAt({ expression, x: point, name = F }) {
  const { tree, variable } = expression;
  const x = W.sym(variable);
  const at = W.eq(x, point.tree);
  const typedInDecimals = hasDecimals(point.tree) || hasDecimals(tree);
  const isNeat = ({ exact }) => exact && !typedInDecimals && isShort(toWritten(exact));
  const stated = (label, value) => (isNeat(value) ? exactAndDecimal(label, value.exact) : W.eq(label, decimal(value)));
  const working = derive(tree, { variable });
  const substitute = (key, formula, { args: [label, ...answers] }) => {
    const filled = plugIn(formula, variable, point.tree);
    const sides = sameTree(filled, answers[0]) ? answers : [filled, ...answers];
    working.note(key, { at }, W.eq(label, ...sides), sides.length > 1 ? {} : { claim: 'definition' });
  };
  const solution = (results, values, rest) => ({
    method: { text: msg('graph.evaluate.method') },
    steps: working.steps,
    results,
    values,
    ...rest,
  });
  const stopped = (fault, results, f) =>
    solution(
      [...results, { text: msg(`graph.fault.${fault}`, { at }) }],
      { f, slope: null },
      {
        status: fault === 'imprecise' ? 'unsolved' : 'ok',
      },
    );

  const value = valueAt(expression, point);
  if (value.fault) return stopped(value.fault, [], null);
  const valueRow = { math: stated(W.apply(name, point.tree), value) };
  substitute('graph.evaluate.value', tree, valueRow.math);

  const slope = slopeAt(expression, point);
  if (slope.fault) return stopped(slope.fault, [valueRow], value.approx);
  const slopeName = W.prime(name, variable);
  const slopeRow = { math: stated(W.apply(slopeName, point.tree), slope) };
  if (slope.derivative) {
    const derivative = toWritten(slope.derivative);
    working.note('graph.evaluate.differentiate', {}, W.eq(W.derivative(tree, variable), derivative));
    substitute('graph.evaluate.slope', derivative, slopeRow.math);
  }

  const intercept = interceptOf(value, slope, point);
  const line =
    isNeat(slope) && isNeat(intercept)
      ? toWritten(C.add(C.mul(slope.exact, C.sym(variable)), intercept.exact))
      : decimalLine(slope, intercept, variable);
  const shown = (quantity) => (isNeat(quantity) ? toWritten(quantity.exact) : decimal(quantity));
  const rise = W.mul(shown(slope), W.sub(x, point.tree));
  const pointSlope = value.approx === 0 ? rise : W.add(rise, shown(value));
  const dependent = heightLetter(variable);
  const tangent = W.eq(dependent, line);
  // The point-slope form would only add 0·x, 1·x or + 0 to these.
  const isPlain = [0, 1, -1].includes(slope.approx) || point.approx === 0;
  working.note(
    'graph.evaluate.tangent',
    { point: W.tuple(point.tree, shown(value)), slope: shown(slope) },
    isPlain ? tangent : W.eq(dependent, pointSlope, line),
    isPlain ? { claim: 'definition' } : {},
  );
  return solution(
    [valueRow, slopeRow, { label: msg('graph.tangent'), math: tangent }],
    { f: value.approx, slope: slope.approx },
    { estimate: Boolean(slope.estimate) },
  );
}

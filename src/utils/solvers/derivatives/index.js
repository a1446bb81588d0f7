import { ifDefined } from '../../number/budget.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { compile } from '../../expr/compile.js';
import { msg } from '../../expr/message.js';
import { derivativeMeant } from '../../expr/slope.js';
import { collect, mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { agreesAt, holdsAcrossDomain } from '../../steps/compare.js';
import { allSteps, derive } from '../../steps/derivation.js';
import { applyRules } from './applyRules.js';
import { formsOf } from './forms.js';
import { formulasFor } from './formulas.js';
import { simplify } from './simplify.js';

// The method that the first telling rule stands for.
const METHODS = {
  'derivative.sum': 'sum',
  'derivative.power': 'power',
  'derivative.powerMultiple': 'power',
  'derivative.product': 'product',
  'derivative.quotient': 'quotient',
  'derivative.chain': 'chain',
  'derivative.logarithmic': 'logarithmic',
};

function methodOf(steps, variable, order) {
  const name = METHODS[allSteps(steps).find(({ rule }) => METHODS[rule])?.rule];
  const text = msg(`derivative.method.${name ?? 'table'}`);
  return {
    text: order === 1 ? text : msg('derivative.method.second', { first: text }),
    formula: formulasFor(variable)[name],
  };
}

function differentiateOnce(tree, context) {
  const derivation = derive(W.derivative(tree, context.variable), { variable: context.variable });
  applyRules(derivation, derivation.line, context);
  simplify(derivation, context.forms);
  return derivation;
}

/** Compares the answer with a mechanical derivative wherever the function has a value. */
function isConfirmed(problem, answer) {
  const [tree] = problem.args;
  const { variable } = problem;
  const f = compile(tree, variable);
  const slope = derivativeMeant(problem, variable);
  const verdictAt = (x) => (Number.isNaN(f(x)) ? undefined : agreesAt(slope, answer, variable, x));
  // A narrow domain, such as that of arcsin 5000x, only shows at a finer scale.
  return holdsAcrossDomain(tree, verdictAt) ?? holdsAcrossDomain(tree, (x) => verdictAt(x * 1e-6));
}

/** The formula says nothing where the inside of |…| is 0, unless that lies outside the domain anyway. */
function cornerWarnings(tree, variable) {
  const isCall = (name) => (node) => node.type === 'fn' && node.name === name;
  const isInLogarithm = (size) => collect(tree, isCall('ln')).some(({ args }) => args[0] === size);
  const size = collect(tree, isCall('abs')).find((node) => mentions(node, variable) && !isInLogarithm(node));
  return size ? [msg('derivative.corner', { where: W.eq(size.args[0], W.num(0)) })] : [];
}

export function solveDerivative(tree, variable, order) {
  const problem = W.derivative(tree, variable, order);
  const context = { variable, forms: formsOf(tree, variable) };
  // A part with no value, such as 1/0, must not vanish as a constant.
  if (!ifDefined(() => toCanonical(tree)))
    return { status: 'unsolved', results: [{ text: msg('solution.undefined') }] };

  const first = differentiateOnce(tree, context);
  const last = order === 1 ? first : differentiateOnce(first.line, context);
  const answer = last.line;
  if (!isConfirmed(problem, answer)) return { status: 'unsolved', results: [{ text: msg('derivative.unconfirmed') }] };

  const again = () => derive(problem, { variable }).step('derivative.again', {}, W.derivative(first.line, variable));
  const steps = order === 1 ? first.steps : [...first.steps, ...again().steps, ...last.steps];
  const named = (n, slope) => W.eq(W.apply(W.prime(formulasFor(variable).name, variable, n), W.sym(variable)), slope);
  return {
    method: methodOf(first.steps, variable, order),
    steps,
    results: [
      { math: named(order, answer) },
      ...(order === 1 ? [] : [{ label: msg('derivative.first'), math: named(1, first.line) }]),
    ],
    answer,
    warnings: cornerWarnings(tree, variable),
    viz: { kind: 'tangent', tree, variable, order, derivative: first.line, answer },
  };
}

// A power with the variable in its exponent is written as e to a power, and the exponent's limit decides.
import * as C from '../../algebra/canonical.js';

import { mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { HEADING } from './approach.js';
import { isProductForm } from './form.js';
import { finite, hasValue, infinite, isFiniteLimit, outcomeTree } from './outcome.js';
import { factorsOf, productOf } from './product.js';

const POWER_FORMS = new Set(['1^∞', '0^0', '∞^0', 'power']);

function logarithmOf({ base: { args }, power }) {
  const logarithm = args[0].name === 'e' ? [] : [{ base: W.fn('ln', args[0]), power: 1 }];
  return productOf([...factorsOf(W.num(power)), ...factorsOf(args[1]), ...logarithm]);
}

export function takeLogarithm(goal) {
  const { tree, approach, found } = goal;
  const factors = factorsOf(tree);
  const isPower = ({ base }) => base.type === 'pow' && mentions(base.args[1], approach.variable);
  if (!(POWER_FORMS.has(found.form) || isProductForm(found)) || !factors.every(isPower)) return undefined;
  const exponent = W.add(...factors.map(logarithmOf));
  const inner = goal.solve(exponent, { isFirst: true });
  if (!inner || !hasValue(inner.outcome)) return undefined;

  const d = approach.derive(tree);
  d.step('limit.logarithm.rewrite', {}, approach.limit(W.pow(W.E, exponent)));
  d.note('limit.law.partFirst', {}, approach.limit(exponent), HEADING);
  d.steps.push(...inner.steps);
  const value = outcomeTree(inner.outcome);
  const outcome = isFiniteLimit(inner.outcome)
    ? finite(C.exp(inner.outcome.exact))
    : inner.outcome.kind === 'inf'
      ? infinite(1)
      : finite(C.ZERO);
  if (!hasValue(outcome)) return undefined;
  if (isFiniteLimit(inner.outcome)) {
    d.step('limit.logarithm.undo', { value }, C.isOne(inner.outcome.exact) ? W.E : W.pow(W.E, value));
    d.step('limit.workOut', {}, outcomeTree(outcome));
  } else d.step('limit.law.exponential', { base: W.E, exponent: value }, outcomeTree(outcome));
  return { outcome, steps: d.steps, method: 'logarithm' };
}

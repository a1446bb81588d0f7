// The squeeze theorem, for a bounded factor times one that tends to 0.
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS } from './approach.js';
import { isBounded } from './bounds.js';
import { isProductForm } from './form.js';
import { noteBounds } from './laws.js';
import { finite, isZero } from './outcome.js';
import { factorsOf, negated, productOf } from './product.js';

export function squeeze(goal) {
  const { tree, approach, found } = goal;
  if (found.form !== 'squeeze' && !isProductForm(found)) return undefined;
  const factors = factorsOf(tree);
  const waves = factors.filter(({ base }) => isBounded(goal.tendencyOf(base)));
  if (waves.length === 0) return undefined;
  const wave = goal.tendencyOf(productOf(waves));
  const rest = factors.filter((factor) => !waves.includes(factor));
  const small = productOf(rest);
  const shrinking = isBounded(wave) && goal.solve(small);
  if (!shrinking || !isZero(shrinking.outcome)) return undefined;

  const most = factorsOf(W.num(Math.ceil(Math.max(-wave.low, wave.high))));
  const sign = approach.signOf(small);
  const size = sign ? factorsOf(sign > 0 ? small : negated(small)) : factorsOf(W.abs(small));
  const upper = productOf([...most, ...size]);
  const lower = negated(upper);
  const zero = finite(C.ZERO);
  const d = approach.derive(tree);
  noteBounds(d, wave);
  d.note('limit.squeeze.trap', { size: productOf(size) }, W.relation(lower, '≤', tree, '≤', upper), ABOUT_LIMITS);
  const bounds = W.lines(approach.equation(lower, zero), approach.equation(upper, zero));
  d.note('limit.squeeze.bounds', { part: small }, bounds, { ...ABOUT_LIMITS, substeps: shrinking.steps });
  d.step('limit.squeeze.conclude', {}, W.num(0));
  return { outcome: zero, steps: d.steps, method: 'squeeze' };
}

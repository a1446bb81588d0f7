// No limit: an angle that grows without bound keeps coming back to two phases that give different values.
import { ifDefined } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, mentions, rewrite, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS } from './approach.js';
import { hasValue, isInfinite, outcomeTree, sameOutcome } from './outcome.js';

const PERIODIC = new Set(['sin', 'cos', 'tan', 'cot', 'sec', 'csc']);
const PHASES_IN_TWELFTHS = [0, 6, 12, 18, 3, 9, 4, 2];

/** 0ˣ has no value for a negative x, so such points may not be on the graph at all. */
const isPowerOfZero = ({ type, args }) => type === 'pow' && args[0].value?.n === 0;

export const isPeriodic = (node) => PERIODIC.has(node.name);

/** The periodic functions in a goal whose angle grows without bound. */
export const wavesIn = ({ tree, tendencyOf }) =>
  collect(tree, (node) => isPeriodic(node) && isInfinite(tendencyOf(node.args[0])));

export function oscillation(goal) {
  const { tree, approach } = goal;
  const waves = wavesIn(goal);
  if (waves.length === 0) return undefined;
  const angles = waves.map(({ args }) => toCanonical(args[0]));
  const moving = angles.map((angle) => C.add(...C.termsOf(angle).filter((term) => !C.isConstant(term))));
  const ratios = moving.map((part) => C.div(part, moving[0]));
  if (!ratios.every(C.isNum)) return undefined;
  const unit = C.num(ratios.map(({ value }) => value).reduce(Q.commonFactor));
  const angle = toWritten(C.mul(moving[0], unit));

  function along(twelfths) {
    const phase = C.mul(C.ratio(twelfths, 12), C.PI);
    const frozen = rewrite(tree, (node) => {
      const i = waves.indexOf(node);
      if (i < 0) return undefined;
      return W.fn(node.name, toWritten(C.add(C.sub(angles[i], moving[i]), C.mul(C.div(ratios[i], unit), phase))));
    });
    const value = ifDefined(() => toWritten(toCanonical(frozen)));
    const solved = value && !some(value, isPowerOfZero) && goal.solve(value);
    return solved && hasValue(solved.outcome) ? { phase, frozen, value, ...solved } : undefined;
  }

  let first;
  for (const twelfths of PHASES_IN_TWELFTHS) {
    const path = along(twelfths);
    first ??= path;
    if (!path || sameOutcome(first.outcome, path.outcome)) continue;
    const d = approach.derive(tree);
    for (const { phase, frozen, value, outcome, steps } of [first, path]) {
      const turns = W.mul(W.num(2), W.PI, W.sym(approach.variable === 'n' ? 'k' : 'n'));
      const where = W.eq(angle, C.isZero(phase) ? turns : W.add(toWritten(phase), turns));
      if (mentions(value, approach.variable))
        d.note('limit.oscillation.along', { where, value }, approach.equation(value, outcome), {
          ...ABOUT_LIMITS,
          substeps: steps,
        });
      else d.note('limit.oscillation.along', { where, value }, W.eq(frozen, value));
    }
    d.note('limit.oscillation.conclude', { first: outcomeTree(first.outcome), second: outcomeTree(path.outcome) });
    return { outcome: { kind: 'none', why: 'oscillates' }, steps: d.steps, method: 'oscillation' };
  }
  return undefined;
}

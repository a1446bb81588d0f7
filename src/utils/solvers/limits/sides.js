// A two-sided limit as its two one-sided limits.
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS, HEADING } from './approach.js';
import { hasValue, outcomeTree, sameOutcome } from './outcome.js';
import { barsIn } from './rewrite.js';

export function eachSide(goal) {
  const { tree, approach } = goal;
  if (approach.places.length < 2) return undefined;
  const d = approach.derive(tree);
  const sides = {};
  let method;
  for (const side of ['left', 'right']) {
    const oneSided = approach.from(side);
    const solved = goal.solve(tree, { approach: oneSided, isFirst: !goal.found.form });
    if (!solved) return undefined;
    d.note(`limit.sides.${side}`, { point: approach.point.tree }, oneSided.limit(tree), HEADING);
    d.steps.push(...solved.steps);
    sides[side] = solved.outcome;
    method = solved.method === 'sign' ? 'sign' : 'sides';
    if (!hasValue(solved.outcome)) return { outcome: solved.outcome, steps: d.steps, method: solved.method };
  }
  const { left, right } = sides;
  if (sameOutcome(left, right))
    return { outcome: left, steps: d.step('limit.sides.agree', {}, outcomeTree(left)).steps, method };
  const line = W.relation(approach.from('left').limit(tree), '≠', approach.from('right').limit(tree));
  d.note('limit.sides.differ', { left: outcomeTree(left), right: outcomeTree(right) }, line, ABOUT_LIMITS);
  return { outcome: { kind: 'none', why: 'sides', left, right }, steps: d.steps, method };
}

/** Where it is plain from the start that the sides behave differently. */
export function differingSides(goal) {
  const { tree, approach, found } = goal;
  const turns = () => barsIn(tree, approach.variable).some(({ args }) => !approach.signOf(args[0]));
  return found.kind === 'huge' || found.kind === 'sides' || (found.form && turns()) ? eachSide(goal) : undefined;
}

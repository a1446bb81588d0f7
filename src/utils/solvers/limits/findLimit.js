import { withinBudget } from '../../number/budget.js';
import { lower } from '../../expr/lower.js';
import { mapArgs } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { hasGapNear } from '../../numeric/nearPoint.js';
import { NO_VALUES, OSCILLATES, limitsAgree, seriesLimit } from '../../numeric/seriesLimit.js';
import { HEADING, createApproach } from './approach.js';
import { solveLimit } from './ladder.js';
import { hasValue } from './outcome.js';

const BUDGET = 120000;

/** One spelling for each thing, so that the techniques need to know only that one. */
function plain(tree) {
  const node = mapArgs(tree, plain);
  if (node.name === 'exp') return W.pow(W.E, node.args[0]);
  return (node.type !== 'logBase' && lower(node)) || node;
}

/** Whether series in doubles, worked from the problem as it was typed, come to the same on each side. */
function isConfirmed(outcome, values) {
  if (hasValue(outcome)) return values.every((value) => limitsAgree(value, outcome.approx));
  if (outcome.why === 'oscillates') return values.includes(OSCILLATES);
  return [outcome.left, outcome.right].every(({ approx }, i) => limitsAgree(values[i], approx));
}

/** The approach cut down to the sides on which the expression has values; undefined if it has none. */
export function withinDomain(tree, approach, values = approach.places.map((place) => seriesLimit(tree, place))) {
  const isEmpty = approach.places.map((place, i) => values[i] === NO_VALUES && hasGapNear(tree, place));
  if (isEmpty.every(Boolean)) return undefined;
  return isEmpty.includes(true) ? approach.from(isEmpty[0] ? 'right' : 'left') : approach;
}

/**
 * A limit worked with steps and cross-checked, as {kind, exact?, approx?, steps, method, side}; undefined if none
 * is found. `kind` is 'finite', 'inf', '-inf' or 'none', the last with `why` and, where the sides differ, `left` and
 * `right`. `side` is narrower than the one asked for where the expression has values on one side only.
 */
export function findLimit(tree, variable, point, side) {
  const worked = workLimit(tree, variable, point, side);
  return worked?.unconfirmed ? undefined : worked;
}

/** As findLimit, but gives {unconfirmed: outcome} where the steps come to something that the check does not. */
export function workLimit(tree, variable, point, side = 'both') {
  const asked = createApproach(variable, point, side);
  const values = asked.places.map((place) => seriesLimit(tree, place));
  const approach = withinDomain(tree, asked, values);
  const d = asked.derive(tree);
  if (!approach) {
    d.note('limit.domain.none', { point: point.tree });
    return { kind: 'none', why: 'noValues', steps: d.steps, method: 'domain', side };
  }
  if (approach !== asked)
    d.note(
      'limit.domain.oneSide',
      { side: approach.sideTree(approach.places[0].direction) },
      approach.limit(tree),
      HEADING,
    );
  const solved = withinBudget(BUDGET, () => solveLimit(plain(tree), { approach, isFirst: true }));
  const inDomain = approach === asked ? values : values.filter((value) => value !== NO_VALUES);
  if (!solved) return undefined;
  if (!isConfirmed(solved.outcome, inDomain)) return { unconfirmed: solved.outcome };
  return { ...solved.outcome, steps: [...d.steps, ...solved.steps], method: solved.method, side: approach.side };
}

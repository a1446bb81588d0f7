// The limit calculator's solution: the worked steps, the table of values, and whether the limit exists.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { exactAndDecimal } from '../../steps/result.js';
import { createApproach } from './approach.js';
import { estimateLimit } from './estimate.js';
import { withinDomain, workLimit } from './findLimit.js';
import { methodOf } from './methods.js';
import { hasValue, isFiniteLimit, outcomeTree } from './outcome.js';
import { valueTable } from './table.js';

const valueTree = (outcome) =>
  isFiniteLimit(outcome) && !outcome.exact ? W.rounded(outcome.approx) : outcomeTree(outcome);

const equation = (limit, outcome) =>
  outcome.exact ? exactAndDecimal(limit, outcome.exact) : W.eq(limit, valueTree(outcome));

function resultRows(tree, outcome, approach) {
  if (hasValue(outcome)) {
    const where = approach.isInfinite ? 'far' : approach.side === 'both' ? 'both' : 'one';
    const key = isFiniteLimit(outcome) ? `limit.exists.${where}` : 'limit.unbounded';
    return [{ math: equation(approach.limit(tree), outcome), text: msg(key) }];
  }
  const sides = outcome.why === 'sides' ? ['left', 'right'] : [];
  return [
    { text: msg(`limit.none.${outcome.why}`) },
    ...sides.map((side) => ({ math: equation(approach.from(side).limit(tree), outcome[side]) })),
  ];
}

/** Says so where the table's last row is still far from the limit, so that the two do not seem to disagree. */
function tableKey(outcome, approach, nearest) {
  const lags = ({ direction }) =>
    isFiniteLimit(outcome)
      ? Math.abs(nearest[direction] - outcome.approx) > 0.05 * Math.max(1, Math.abs(outcome.approx))
      : !(nearest[direction] * Math.sign(outcome.approx) > 20);
  const misleads = outcome && (hasValue(outcome) ? approach.places.some(lags) : outcome.why === 'oscillates');
  return misleads ? 'limit.table.slow' : 'limit.table.near';
}

function picture(tree, outcome, approach) {
  const shown = (each) => (each && hasValue(each) ? { approx: each.approx, tree: valueTree(each) } : undefined);
  const ends = approach.places.map(({ direction }) => ({
    direction,
    limit: shown(outcome?.[direction < 0 ? 'left' : 'right'] ?? outcome),
  }));
  const { variable, point } = approach;
  return {
    kind: 'limit',
    tree,
    variable,
    point,
    ends,
    why: outcome?.why,
  };
}

export function limitSolution(tree, variable, point, side) {
  const asked = createApproach(variable, point, side);
  const worked = workLimit(tree, variable, point, side);
  const found = worked?.unconfirmed ? undefined : worked;
  const approach = found ? asked.from(found.side) : (withinDomain(tree, asked) ?? asked);
  const outcome = found ?? estimateLimit(tree, approach, worked?.unconfirmed);

  const d = approach.derive(tree);
  const values = valueTable(tree, approach);
  const params = { variable: W.sym(variable), point: point.tree };
  if (values) d.note(tableKey(outcome, approach, values.nearest), params, undefined, { table: values.table });
  else d.note('limit.table.none');
  if (outcome && !found) d.note('limit.table.estimate');

  const common = {
    method: methodOf(found?.method ?? 'table'),
    steps: [...(found?.steps ?? []), ...d.steps],
    viz: outcome?.why === 'noValues' ? undefined : picture(tree, outcome, approach),
  };
  if (!outcome) return { ...common, status: 'unsolved', results: [{ text: msg('limit.undecided') }] };
  return {
    ...common,
    results: resultRows(tree, outcome, approach),
    warnings: approach.side === asked.side ? [] : [msg('limit.domain.convention')],
    values: { limit: isFiniteLimit(outcome) ? outcome.approx : outcome.kind },
    exact: outcome.exact && outcomeTree(outcome),
    estimate: !found,
  };
}

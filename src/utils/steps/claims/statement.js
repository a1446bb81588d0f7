import { toNumber } from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { measure } from '../../expr/measure.js';
import { collect, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { compareMeasures, sameValues } from '../compare.js';
import { antiderivative } from './antiderivative.js';

const ORDERS = { '<': [-1], '>': [1], '≤': [-1, 0], '≥': [0, 1], '≠': [-1, 1] };
const APPROXIMATE_TOLERANCE = 1e-6;

const hasIndefiniteIntegral = (tree) => some(tree, (node) => node.type === 'integral' && node.args.length === 1);

/** Sides that doubles cannot part, as in 10⁹⁹ + 1 > 10⁹⁹. */
function holdsExactly(left, op, right) {
  const gap = W.sub(left, right);
  if (some(gap, (node) => node.type === 'rounded' || node.type === 'sym')) return undefined;
  return ORDERS[op].includes(Math.sign(toNumber(toCanonical(gap))));
}

function holds(left, op, right, { variable, where }) {
  if (op === '=') {
    if (hasIndefiniteIntegral(left) || hasIndefiniteIntegral(right))
      return antiderivative({ before: left, after: right, variable, where });
    return sameValues(left, right, variable, where);
  }
  const [a, b] = [left, right].map((side) => measure(side, undefined, NaN, where));
  const order = compareMeasures(a, b);
  if (order === undefined) return undefined;
  if (op === '≈') return order === 0 || Math.abs(a.value - b.value) <= APPROXIMATE_TOLERANCE * Math.abs(a.value);
  const isExcluded = order === 0 && ORDERS[op]?.includes(0) === false;
  return isExcluded && a.error + b.error > 0 ? holdsExactly(left, op, right) : ORDERS[op]?.includes(order);
}

/** Every link of every relation in the line holds, as in D = (−6)² − 4·1·2 = 28 > 0. Links to an undefined name such as D are passed over. */
export function statement(step) {
  const relations = collect(step.after, (node) => node.type === 'relation');
  const verdicts = relations.flatMap(({ args, ops }) => ops.map((op, i) => holds(args[i], op, args[i + 1], step)));
  return verdicts.includes(false) ? false : verdicts.includes(true) || undefined;
}

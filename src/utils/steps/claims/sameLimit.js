// Checks lines that hold limits by series in doubles, which follow none of the solver's techniques.
import { isInfinitePoint } from '../../algebra/series/expansion.js';
import { evaluateConstant } from '../../expr/compile.js';
import { measure } from '../../expr/measure.js';
import { collect, rewrite, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { askNearest } from '../../numeric/nearPoint.js';
import { limitsAgree, seriesLimit } from '../../numeric/seriesLimit.js';
import { compareMeasures, sameValues } from '../compare.js';

const ORDERS = { '<': [-1], '>': [1], '≤': [-1, 0], '≥': [0, 1] };

const isLimit = (node) => node.type === 'limit';
const overflows = (node) => node.type === 'num' && evaluateConstant(node) === Infinity;
const all = (verdicts) => (verdicts.includes(false) ? false : verdicts.every(Boolean) || undefined);

/** The sides that a limit node is taken from: −1 for the left and 1 for the right. */
export function directionsOf({ args: [, point], side }) {
  if (isInfinitePoint(point)) return [-Math.sign(evaluateConstant(point))];
  return { left: [-1], right: [1] }[side] ?? [-1, 1];
}

const placesOf = (limit) =>
  directionsOf(limit).map((direction) => ({ variable: limit.variable, point: limit.args[1], direction }));

/** A line's value with its two-sided limits taken from the left (`turn` 0) or from the right (1). */
function valueOf(line, turn) {
  if (isLimit(line)) {
    const places = placesOf(line);
    return seriesLimit(line.args[0], places[turn] ?? places[0]);
  }
  const numbers = withLimitsWorked(line, turn);
  if (some(numbers, overflows)) return undefined;
  const value = evaluateConstant(numbers);
  if (!Number.isFinite(value)) return Number.isNaN(value) ? undefined : value;
  return Math.abs(value) <= 16 * measure(numbers).error ? 0 : value;
}

const withLimitsWorked = (line, turn) =>
  rewrite(line, (node) => (isLimit(node) ? W.rounded(Number(valueOf(node, turn))) : undefined));

function noiseIn(line, turn) {
  const numbers = withLimitsWorked(line, turn);
  return Number.isFinite(evaluateConstant(numbers)) ? 16 * measure(numbers).error || 0 : 0;
}

function sameValue(a, b) {
  const isTwoSided = [a, b].some((line) => some(line, (node) => isLimit(node) && directionsOf(node).length === 2));
  return all(
    (isTwoSided ? [0, 1] : [0]).map((turn) => {
      const [first, second] = [valueOf(a, turn), valueOf(b, turn)];
      if (first === undefined || second === undefined) return undefined;
      return (
        limitsAgree(first, second) ||
        (Math.abs(first - second) <= noiseIn(a, turn) + noiseIn(b, turn) ? undefined : false)
      );
    }),
  );
}

/** f = a + b + …: what is left out is small beside b. */
function expansionHolds(f, { args }, near) {
  const terms = args.slice(0, -1);
  const leftOut = W.div(W.sub(f, W.add(...terms)), terms[terms.length - 1]);
  return sameValue({ ...near, args: [leftOut, near.args[1]] }, W.num(0));
}

const inequalityHolds = (a, op, b, near) =>
  all(
    placesOf(near).map((place) =>
      askNearest(place, (x) => {
        const order = compareMeasures(measure(a, near.variable, x), measure(b, near.variable, x));
        return order ? ORDERS[op].includes(order) : undefined;
      }),
    ),
  );

function linkHolds(a, op, b, { variable, near }) {
  if (ORDERS[op]) return inequalityHolds(a, op, b, near);
  if (b.args.includes(W.ELLIPSIS)) return expansionHolds(a, b, near);
  if (!some(a, isLimit) && !some(b, isLimit)) return sameValues(a, b, variable);
  const same = sameValue(a, b);
  return op === '≠' && same !== undefined ? !same : same;
}

/**
 * The two lines have the same value from each side. In a side calculation every link holds,
 * and inequalities and expansions hold beside the point of the limit node `near`.
 */
export function sameLimit(step) {
  if (step.before) return sameValue(step.before, step.after);
  const relations = collect(step.after, (node) => node.type === 'relation');
  const verdicts = relations.flatMap(({ args, ops }) => ops.map((op, i) => linkHolds(args[i], op, args[i + 1], step)));
  return verdicts.length ? all(verdicts) : undefined;
}

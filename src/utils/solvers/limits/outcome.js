// Where an expression goes. The kinds of a finished limit are 'finite', 'inf', '-inf' and 'none'.
// On the way there are also 'huge' (without bound, its sign depending on the side), 'bounded' (between `low` and
// `high`), 'form' (indeterminate, such as 0/0), 'sides' (to be taken a side at a time) and 'unknown'.
import * as C from '../../algebra/canonical.js';
import { settleConstant, shortestConstant } from '../../algebra/settleConstant.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';

export const UNKNOWN = { kind: 'unknown' };
export const SIDES = { kind: 'sides' };

export function finite(value) {
  const settled = value && settleConstant(value);
  if (!settled) return UNKNOWN;
  const exact = shortestConstant(settled);
  return { kind: 'finite', exact, approx: C.toNumber(exact) };
}

export const infinite = (sign) => ({ kind: sign > 0 ? 'inf' : sign < 0 ? '-inf' : 'huge', approx: sign * Infinity });

export const isFiniteLimit = ({ kind }) => kind === 'finite';
export const isInfinite = ({ kind }) => kind === 'inf' || kind === '-inf' || kind === 'huge';
export const isZero = (outcome) => isFiniteLimit(outcome) && C.isZero(outcome.exact);
export const isNonZero = (outcome) => isFiniteLimit(outcome) && !C.isZero(outcome.exact);
/** A number or a signed infinity. */
export const hasValue = ({ kind }) => kind === 'finite' || kind === 'inf' || kind === '-inf';

export const sameOutcome = (a, b) =>
  a.kind === b.kind && (!isFiniteLimit(a) || isZero(finite(C.sub(a.exact, b.exact))));

export function outcomeTree({ kind, exact }) {
  if (kind === 'finite') return toWritten(exact);
  return kind === '-inf' ? W.neg(W.INFINITY) : W.INFINITY;
}

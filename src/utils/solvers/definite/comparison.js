// The limit comparison test, against 1/xᵖ at infinity and 1/|x − c|ᵖ at a point c.
import { ifDefined, withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';
import { findLimit } from '../limits/index.js';
import { openEndOf } from './setUp.js';
import { writeValue } from './exactValue.js';

const COMPARISON_BUDGET = 5000;

function compareWithPower(part, variable, power) {
  const end = openEndOf(part);
  const x = C.sym(variable);
  const isLower = end === part.from;
  if (!end.exact && Number.isFinite(end.approx)) return undefined;
  const offset = end.exact ? C.sub(x, end.exact) : x;
  const distance = isLower === Boolean(end.exact) ? offset : C.neg(offset);
  const side = end.exact ? (isLower ? 'right' : 'left') : 'both';
  const search = () => {
    const ratio = toWritten(C.mul(toCanonical(part.integrand), C.pow(distance, power)));
    const limit = findLimit(ratio, variable, end, side);
    if (!limit || limit.kind === 'none' || (limit.kind === 'finite' && !limit.exact)) return undefined;
    const value = limit.exact ? writeValue(limit.exact) : limit.kind === 'inf' ? W.INFINITY : W.neg(W.INFINITY);
    return {
      limit,
      params: { other: toWritten(C.pow(distance, C.neg(power))), end: end.tree },
      math: W.eq(W.limit(ratio, variable, end.tree, side), value),
    };
  };
  return ifDefined(() => withinBudget(COMPARISON_BUDGET, search));
}

const asNote = (key, { params, math, limit }) => [key, params, math, { claim: 'sameLimit', substeps: limit.steps }];

/** The arguments of a note that shows an improper part to diverge, or undefined. */
export function divergenceNote(part, variable) {
  const test = compareWithPower(part, variable, C.ONE);
  return test && !(test.limit.exact && C.isZero(test.limit.exact))
    ? asNote('definite.comparison.diverges', test)
    : undefined;
}

/** Likewise for convergence. `decay` is the profile's power, which suggests the closest comparison. */
export function convergenceNote(part, variable, decay) {
  const direction = Number.isFinite(openEndOf(part).approx) ? -1 : 1;
  const sixths = Math.round(-6 * decay);
  const isPowerLaw = sixths > 0 && sixths < 60 && Math.abs(sixths + 6 * decay) < 1e-3 && (direction > 0 || sixths < 6);
  const gap = isPowerLaw
    ? C.ratio(direction * sixths, 6)
    : direction > 0
      ? decay < -1.2
        ? C.ONE
        : C.ratio(1, 4)
      : C.ratio(-1, decay < -0.6 ? 2 : 4);
  const test = compareWithPower(part, variable, C.add(C.ONE, gap));
  return test?.limit.exact && asNote('definite.comparison.converges', test);
}

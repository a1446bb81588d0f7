// f and f′ at one point, each as {approx, exact?}.
import { ifDefined, withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { measure } from '../../expr/measure.js';
import { plugIn } from '../../expr/traverse.js';
import { slopeNear } from '../../numeric/slopeNear.js';
import { valueNear } from '../../numeric/valueNear.js';

const EXACT_BUDGET = 20000;
const LOST = { fault: 'imprecise' };

/** {exact} for what `work` gives, {} if that is too big to keep exact, or undefined if it has no value. */
const exactly = (work) => ifDefined(() => ({ exact: withinBudget(EXACT_BUDGET, work) }));

const agree = (a, b) => Math.abs(a - b) <= 1e-7 * Math.max(Math.abs(a), Math.abs(b));

/** Gives {fault} where f has no value there ('undefined') or doubles cannot hold it ('imprecise'). */
export function valueAt({ tree, variable }, point) {
  const filled = plugIn(tree, variable, point.tree);
  const found = exactly(() => toCanonical(filled));
  if (!found) return { fault: 'undefined' };
  const { exact } = found;
  if (exact && C.isNum(exact)) return Number.isFinite(C.toNumber(exact)) ? { exact, approx: C.toNumber(exact) } : LOST;

  const approx = valueNear(tree, variable, point.approx);
  const { value, error, doubtful } = measure(filled, variable, NaN);
  if (!Number.isFinite(approx)) return doubtful ? LOST : { fault: 'undefined' };
  const isAccurate = Math.abs(value - approx) + error <= (1e-7 * Math.abs(approx) || (doubtful ? -1 : 1e-12));
  // On the edge of a domain, rounding may step outside it, so there the exact value vouches for the double.
  const isOnEdge = Number.isNaN(value) && exact && approx !== 0 && agree(C.toNumber(exact), approx);
  return isAccurate || isOnEdge ? { exact: approx === 0 ? undefined : exact, approx } : LOST;
}

/** At a point where f has a value. `derivative` comes with an exact slope; `fault` says why there is none. */
export function slopeAt({ tree, variable }, point) {
  const { slope, estimate, fault } = slopeNear(tree, variable, point.approx);
  if (fault) return { fault };
  if (!Number.isFinite(slope)) return LOST;
  const x = C.sym(variable);
  const derivative = exactly(() => differentiate(toCanonical(tree), x))?.exact;
  const exact = derivative && exactly(() => C.substitute(derivative, x, point.exact))?.exact;
  return exact && agree(C.toNumber(exact), slope)
    ? { derivative, exact, approx: C.toNumber(exact) }
    : { approx: slope, estimate };
}

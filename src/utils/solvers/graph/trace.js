import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { slopeNear } from '../../numeric/slopeNear.js';
import { valueNear } from '../../numeric/valueNear.js';
import { coordinate, decimalLine, heightLetter, intercepted } from './decimals.js';

const quantity = (approx) => ({ approx, exact: Number.isSafeInteger(approx) ? C.num(approx) : undefined });

/**
 * A point on a curve and its tangent, in doubles only, to follow a finger: {x, y, pair, slope, tangent}.
 * `pair` and `tangent` are written trees. What does not exist at x is left out.
 */
export function traceAt({ tree, variable }, x) {
  const y = valueNear(tree, variable, x);
  if (!Number.isFinite(y)) return { x };
  const point = { x, y, pair: W.tuple(coordinate(x), coordinate(y)) };
  const { slope } = slopeNear(tree, variable, x);
  if (!Number.isFinite(slope)) return point;
  const line = decimalLine(quantity(slope), quantity(intercepted(x, y, slope)), variable);
  return { ...point, slope, tangent: W.eq(heightLetter(variable), line) };
}

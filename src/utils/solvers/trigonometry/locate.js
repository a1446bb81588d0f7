// Finds where an angle ends on the unit circle. It is measured from the nearest axis in exact arithmetic,
// so cos 90.0000001° and sin 10²² keep all their digits and a pole is a pole.
import { OUT_OF_BUDGET } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { approximate, exactly } from '../geometry/quantity.js';
import { isPiMultiple } from './angle.js';

// Enough for the largest number that a field takes.
const PI_DIGITS =
  '3.14159265358979323846264338327950288419716939937510582097494459230781640628620899862803482534211706798214808651328230664709384460955';
const PI_ERROR = 1e-130;
const DOUBLE_ERROR = 4 * Number.EPSILON;
const QUARTER_TURN = Math.PI / 2;
const FOUR = Q.of(4);
const QUICK_TOLERANCE = 1e-12;
const TOLERANCE = 1e-9;

const total = (terms, measure) => terms.reduce((sum, term) => sum + measure(term), 0);
const sizeOf = (term) => Math.abs(C.toNumber(term));

function nearestWhole(quarters) {
  const axis = Q.floor(Q.add(quarters, Q.HALF));
  return { axis, offset: Q.toNumber(Q.sub(quarters, axis)) * QUARTER_TURN };
}

/** The angle as `axis` quarter turns, a whole fraction, and `offset` radians more. */
function nearestAxis(angle) {
  if (isPiMultiple(angle)) return nearestWhole(Q.mul(C.coefficientOf(angle), Q.TWO));
  const terms = C.termsOf(expand(angle));
  const approx = total(terms, C.toNumber);
  const axis = Math.round(approx / QUARTER_TURN);
  const offset = approx - axis * QUARTER_TURN;
  if (DOUBLE_ERROR * total(terms, sizeOf) < QUICK_TOLERANCE * Math.abs(offset)) return { axis: Q.of(axis), offset };

  const pi = Q.fromDecimal(PI_DIGITS);
  const halfTurns = (term) =>
    isPiMultiple(term) ? C.coefficientOf(term) : Q.div(C.isNum(term) ? term.value : Q.fromNumber(C.toNumber(term)), pi);
  const errorOf = (term) => (isPiMultiple(term) ? 0 : sizeOf(term) * (C.isNum(term) ? PI_ERROR : DOUBLE_ERROR));
  const found = nearestWhole(Q.mul(terms.map(halfTurns).reduce(Q.add), Q.TWO));
  if (total(terms, errorOf) > TOLERANCE * Math.abs(found.offset)) throw OUT_OF_BUDGET;
  return found;
}

/**
 * For a canonical angle in radians. `turns` whole turns come off to leave `coterminal`, in [0, 2π), which is in or
 * starts the `quadrant` numbered from 0. All but `turns` are doubles.
 */
export function locate(angle) {
  const { axis, offset } = nearestAxis(angle);
  const start = offset < 0 ? Q.sub(axis, Q.ONE) : axis;
  const quadrant = Q.mod(start, FOUR).n;
  const quarters = offset < 0 ? quadrant + 1 : quadrant;
  const [along, across] = [Math.cos(offset), Math.sin(offset)];
  const [cos, sin] = [
    [along, across],
    [0 - across, along],
    [-along, 0 - across],
    [across, -along],
  ][quarters % 4];
  return {
    turns: Q.floor(Q.div(start, FOUR)),
    quadrant,
    onAxis: offset === 0,
    coterminal: quarters * QUARTER_TURN + offset,
    reference: quarters % 2 === 0 ? Math.abs(offset) : QUARTER_TURN - Math.abs(offset),
    cos,
    sin,
  };
}

/** −1, 0 or 1 as a positive angle is less than, equal to or more than 1 to 3 quarter turns. */
export function compareWithQuarters(angle, quarters) {
  const { turns, quadrant, onAxis } = locate(angle);
  if (!Q.isZero(turns)) return 1;
  return onAxis && quadrant === quarters ? 0 : quadrant < quarters ? -1 : 1;
}

/** Whether the angle is a multiple of 15°, where the functions have exact values. */
export const isSpecial = (exact) => isPiMultiple(exact) && Q.isInteger(Q.mul(C.coefficientOf(exact), Q.of(12)));

/** The quantity of `name`, sin or cos, of an angle quantity. */
export function circularValue(name, { exact, approx }) {
  if (!exact) return approximate(Math[name](approx));
  return isSpecial(exact) ? exactly(C.fn(name, exact)) : approximate(locate(exact)[name]);
}

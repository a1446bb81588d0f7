// What there is to read off the unit circle at one angle. A reading is
// {degrees, angle, inOtherUnit, quadrant, onAxis, reference, values}: `angle`, `inOtherUnit` and `reference` are written
// trees, and `values` maps each function to {approx, exact?, decimal?}, or to undefined at a pole.
import { ifDefined } from '../number/budget.js';
import * as Q from '../number/rational.js';
import * as C from '../algebra/canonical.js';
import { writeConstant } from '../algebra/writeConstant.js';
import { FUNCTIONS } from '../expr/functions.js';
import * as W from '../expr/written.js';

export const CIRCULAR_FUNCTIONS = ['sin', 'cos', 'tan', 'csc', 'sec', 'cot'];
export const SPECIAL_STEP = 15;
export const FURTHEST_DEGREES = 1080;
export const RADIAN = 180 / Math.PI;

const byFunction = (valueOf) => Object.fromEntries(CIRCULAR_FUNCTIONS.map((name) => [name, valueOf(name)]));
const signed = (value, write) => (value < 0 ? W.neg(write(-value)) : write(value));

const inexact = (approx) => ({ approx, decimal: W.rounded(approx) });

export const withinOneTurn = (degrees) => degrees - 360 * Math.floor(degrees / 360);

function piFraction(degrees) {
  const { n, d } = Q.of(degrees, 180);
  if (n === 0) return W.num(0);
  const top = n === 1 ? W.PI : W.mul(W.num(n), W.PI);
  return d === 1 ? top : W.div(top, W.num(d));
}

/** Exact for whole degrees, and rounded otherwise. */
function writeAngle(degrees, unit, isWhole, rounding) {
  return signed(degrees, (size) => {
    if (unit === 'deg') return W.degrees(isWhole ? W.num(size) : W.rounded(size, rounding));
    return isWhole ? piFraction(size) : W.rounded(size / RADIAN, rounding);
  });
}

const converted = (degrees, unit, isWhole) =>
  writeAngle(degrees, unit === 'deg' ? 'rad' : 'deg', isWhole, { decimals: 2 });

function exactValue(exact) {
  const approx = C.toNumber(exact);
  const decimal = C.isNum(exact) ? W.exactDecimal(exact.value) : W.rounded(approx);
  return { approx, exact: writeConstant(exact), decimal: C.isInteger(exact) ? undefined : decimal };
}

let firstQuadrant;

/** The values from 0° to 90° in special steps, with either sign. Worked out once, before any drag needs them. */
function specialValues() {
  firstQuadrant ??= Array.from({ length: 90 / SPECIAL_STEP + 1 }, (_, i) =>
    byFunction((name) => {
      const size = ifDefined(() => C.fn(name, C.mul(C.ratio(i * SPECIAL_STEP, 180), C.PI)));
      return size && { positive: exactValue(size), negative: exactValue(C.neg(size)) };
    }),
  );
  return firstQuadrant;
}

/** At whole `degrees`, or among radians at a special angle or a whole number of hundredths. */
export function readingAt(degrees, unit) {
  const turned = withinOneTurn(degrees);
  const reference = Math.min(turned % 180, 180 - (turned % 180));
  const special = specialValues()[reference / SPECIAL_STEP];
  const isWhole = Number.isInteger(degrees);
  const hundredths = (size) => W.literal(Q.of(size, 100), String(size / 100));
  return {
    degrees,
    angle: isWhole ? writeAngle(degrees, unit, true) : signed(Math.round((100 * degrees) / RADIAN), hundredths),
    inOtherUnit: converted(degrees, unit, isWhole),
    quadrant: Math.floor(turned / 90),
    onAxis: turned % 90 === 0,
    reference: writeAngle(reference, unit, isWhole),
    values: byFunction((name) => {
      const approx = FUNCTIONS[name].value(turned / RADIAN);
      return special ? special[name]?.[approx < 0 ? 'negative' : 'positive'] : inexact(approx);
    }),
  };
}

/**
 * At the solved angle, from the solver's own values, which are right even where a double would land on a pole.
 * An angle of too many turns to draw gives way to its coterminal angle.
 */
export function solvedReading({ unit, angle, coterminal, reference, place, isSpecial, values }) {
  specialValues();
  const turned = place.coterminal * RADIAN;
  const whole = turned + 360 * Q.toNumber(place.turns);
  const isReduced = Math.abs(whole) > FURTHEST_DEGREES + 1e-9;
  const degrees = Number((isReduced ? turned : whole).toPrecision(13));
  if (isSpecial) return { ...readingAt(Math.round(degrees), unit), isReduced };
  return {
    degrees,
    isReduced,
    angle: isReduced ? coterminal : angle,
    inOtherUnit: converted(degrees, unit, false),
    quadrant: place.quadrant,
    onAxis: false,
    reference,
    values: byFunction((name) => inexact(values[name])),
  };
}

// The unit circle and its wave: where the point may go, what is drawn there, and the summary.
import { msg } from '../expr/message.js';
import { some } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { toPlain } from '../notation/plain.js';
import { FURTHEST_DEGREES, RADIAN, SPECIAL_STEP, withinOneTurn } from './circleReading.js';
import { arcPoints } from './paths.js';
import { tickText } from './ticks.js';
import { clamp } from './viewport.js';

export const THETA = W.sym('θ');
const ALPHA = W.sym('α');
const RAD = W.sym('rad');
const ORIGIN = [0, 0];
const QUADRANT_NAMES = ['I', 'II', 'III', 'IV'];
const FINE_STEPS = { deg: 1, rad: 0.01 * RADIAN };
const SPIRAL = { radius: 0.17, growthPerTurn: 0.07, arrow: 0.06 };
const WEDGE_RADIUS = 0.45;
// Past the edge of the widest view.
const LONGEST_SEGMENT = 4;
const LABEL_DECIMALS = 3;
const LONGEST_READOUT = 11;
// More would not fit a value's cell.
const MOST_DECIMALS = 4;

export const CIRCLE_VIEW = { xMin: -1.42, xMax: 1.42, yMin: -1.42, yMax: 1.42 };
export const CIRCLE = arcPoints(ORIGIN, 1, 0, 2 * Math.PI);

const polar = (radius, radians) => [radius * Math.cos(radians), radius * Math.sin(radians)];
export const SPECIAL_POINTS = Array.from({ length: 360 / SPECIAL_STEP }, (_, i) =>
  polar(1, (i * SPECIAL_STEP) / RADIAN),
);

/** The nearest angle that the point may rest on. Special angles stay within reach among hundredths of a radian. */
export function restingAngle(degrees, { unit, snaps }) {
  const nearest = (step) => Math.round(degrees / step) * step + 0;
  const isNearSpecial = Math.abs(degrees - nearest(SPECIAL_STEP)) < FINE_STEPS[unit] / 2;
  return clamp(nearest(snaps || isNearSpecial ? SPECIAL_STEP : FINE_STEPS[unit]), -FURTHEST_DEGREES, FURTHEST_DEGREES);
}

/** The next resting angle in a direction of 1 or −1. */
export function nextAngle(degrees, direction, options) {
  const nearest = restingAngle(degrees, options);
  if (direction * (nearest - degrees) > 1e-9) return nearest;
  return restingAngle(nearest + direction * (options.snaps ? SPECIAL_STEP : FINE_STEPS[options.unit]), options);
}

/** The angle towards a point, reached from `degrees` the short way round, so that turns add up. */
export const angleTowards = ({ x, y }, degrees) =>
  degrees + withinOneTurn(Math.atan2(y, x) * RADIAN - degrees + 180) - 180;

/** The text to solve for a reading. */
export const angleInput = ({ angle }, format) => toPlain(angle, format).replace('°', '');

/** An arc for the angle that widens as it goes, so that further turns do not hide the first, and its arrowhead. */
function spiral(degrees) {
  const radiusAt = (turned) => SPIRAL.radius + (SPIRAL.growthPerTurn * Math.abs(turned)) / 360;
  const count = Math.max(1, Math.ceil(Math.abs(degrees) / 8));
  const pointAt = (turned, outwards = 0) => polar(radiusAt(turned) + outwards, turned / RADIAN);
  const points = Array.from({ length: count + 1 }, (_, i) => pointAt((degrees * i) / count));
  const arrowTurn = (SPIRAL.arrow / radiusAt(degrees)) * RADIAN;
  const tail = degrees - Math.sign(degrees) * arrowTurn;
  const barbs = [1, -1].map((side) => pointAt(tail, (side * SPIRAL.arrow) / 2));
  return {
    points: Math.abs(degrees) > arrowTurn ? [...points, barbs[0], points[count], barbs[1]] : points,
    outerRadius: radiusAt(degrees),
  };
}

/** The segment whose signed length is the function, the guides that cut it off, and the side to label it on. */
function construction(name, { values }, [x, y]) {
  if (name === 'sin')
    return {
      segment: [
        [x, 0],
        [x, y],
      ],
      side: [x < 0 ? -1 : 1, 0],
      guides: [],
    };
  if (name === 'cos') return { segment: [ORIGIN, [x, 0]], side: [0, y < 0 ? -1 : 1], guides: [] };

  // tan and sec end on the line x = 1, and cot and csc on its mirror image y = 1.
  const isUpright = name === 'tan' || name === 'sec';
  const onTangent = (along) => (isUpright ? [1, along] : [along, 1]);
  const tangentLine = [-LONGEST_SEGMENT, LONGEST_SEGMENT].map(onTangent);
  const along = values[isUpright ? 'tan' : 'cot']?.approx;
  if (along === undefined) return { guides: [tangentLine, [-1, 1].map((way) => [2 * way * x, 2 * way * y])] };
  const end = onTangent(clamp(along, -LONGEST_SEGMENT, LONGEST_SEGMENT));
  const ray = [ORIGIN, onTangent(along).map((part) => part / Math.max(1, Math.abs(along) / LONGEST_SEGMENT))];
  const guides = [tangentLine, ray];
  if (name === 'tan' || name === 'cot')
    return { segment: [onTangent(0), end], side: isUpright ? 'right' : 'above', guides };
  return { segment: ray, side: [-Math.abs(y) || -0.01, -Math.sign(x * y || 1) * Math.abs(x)], guides };
}

function labelAlong([[x0, y0], [x1, y1]]) {
  const share = Math.min(0.6, 0.75 / Math.hypot(x1 - x0, y1 - y0));
  return { x: x0 + share * (x1 - x0), y: y0 + share * (y1 - y0) };
}

const labelAt = (radius, radians, content) => {
  const [x, y] = polar(radius, radians);
  return { x, y, content, side: 'centre' };
};

const shortValue = ({ exact, approx }) => exact ?? W.rounded(approx, { decimals: LABEL_DECIMALS });
const coordinatesOf = ({ values }) => W.tuple(shortValue(values.cos), shortValue(values.sin));

/** What is drawn on the circle for the function `name`. `shows` is {values, reference}: which may be given away. */
export function circleDrawing(reading, name, shows) {
  const { degrees, quadrant, onAxis, values } = reading;
  const point = [values.cos.approx, values.sin.approx];
  const [x, y] = point;
  const turned = withinOneTurn(degrees) / RADIAN;
  const axis = Math.PI * Math.round(turned / Math.PI);
  const hasWedge = shows.reference && !onAxis && (quadrant > 0 || degrees < 0 || degrees > 90);
  const opening = Math.abs(turned - axis);
  const arc = spiral(degrees);
  const { segment, side, guides } = construction(name, reading, point);
  const thetaDirection = Math.abs(degrees) < 90 ? degrees / 2 : Math.sign(degrees) * 45;

  return {
    point,
    triangle: [ORIGIN, [x, 0], point],
    arc: arc.points,
    wedge: hasWedge ? [ORIGIN, ...arcPoints(ORIGIN, WEDGE_RADIUS, axis, turned)] : undefined,
    segment,
    guides,
    labels: {
      point: shows.values && { x, y, content: coordinatesOf(reading), side: [x, y < 0 ? 1 : -1], gap: 9 },
      angle: Math.abs(degrees) >= 20 && labelAt(arc.outerRadius + 0.11, thetaDirection / RADIAN, THETA),
      reference:
        hasWedge && opening > 0.25 && labelAt(WEDGE_RADIUS + (opening > 0.7 ? -0.1 : 0.1), (axis + turned) / 2, ALPHA),
      segment: segment && { ...labelAlong(segment), content: W.fn(name, THETA), side },
    },
  };
}

/** The wave shows a turn either side of its centre, which moves only when the angle would leave it. */
export const waveCentre = (degrees, centre = 0) =>
  Math.abs(degrees - centre) <= 360 ? centre : 360 * Math.trunc(degrees / 360);

/** The graph of `name` over angles in the `unit`; `perDegree` converts to it. */
export function waveOf(name, centre, unit) {
  const perDegree = unit === 'deg' ? 1 : 1 / RADIAN;
  const height = name === 'sin' || name === 'cos' ? 1.45 : 5.4;
  const [from, to] = [centre - 360, centre + 360];
  const poleOffset = { tan: 90, sec: 90, csc: 0, cot: 0 }[name];
  const poles = poleOffset === undefined ? [] : [0, 1, 2, 3, 4].map((i) => from + poleOffset + 180 * i);
  return {
    from,
    to,
    perDegree,
    view: { xMin: (from - 45) * perDegree, xMax: (to + 45) * perDegree, yMin: -height, yMax: height },
    tree: W.fn(name, unit === 'deg' ? W.degrees(W.sym('x')) : W.sym('x')),
    poles: poles.filter((pole) => pole <= to).map((pole) => pole * perDegree),
  };
}

/** `name θ = exact ≈ decimal` */
export const valueStatement = (name, { exact, decimal }) =>
  W.eq(W.fn(name, THETA), ...[exact, decimal].filter(Boolean));

/** A value's decimal as plain text, which is quicker to show during a drag than typeset maths. */
export function decimalText({ approx, decimal }, format) {
  if (!decimal) return undefined;
  if (Math.abs(Math.log10(Math.abs(approx))) > 3.5)
    return `≈ ${tickText(Number(approx.toPrecision(2)), format.locale)}`;
  const digits = toPlain(decimal, { ...format, decimals: Math.min(format.decimals, MOST_DECIMALS) });
  return `${decimal.type === 'rounded' ? '≈' : '='} ${digits.replace('-', '−')}`;
}

const coordinate = (letter, { exact, decimal }) => W.eq(W.sym(letter), exact ?? decimal);

/** The angle in both units. A radian measure with no π in it would otherwise not show that it is one. */
export function angleReadout({ angle, inOtherUnit }) {
  const named = (tree) =>
    some(tree, (node) => node.type === 'degrees' || node.name === 'pi') ? tree : W.mul(tree, RAD);
  return W.eq(THETA, ...(toPlain(angle).length > LONGEST_READOUT ? [] : [named(angle)]), named(inOtherUnit));
}

export function circleSummary(reading, name, shows, solvedAngle) {
  const { angle, isReduced, quadrant, onAxis, reference, values } = reading;
  const params = { angle, quadrant: QUADRANT_NAMES[quadrant], reference: W.eq(ALPHA, reference) };
  const placeKey = onAxis ? 'trigonometry.circle.onAxis' : 'trigonometry.circle.inQuadrant';
  const call = W.fn(name, THETA);
  return [
    isReduced && msg('trigonometry.circle.reduced', { angle: solvedAngle }),
    shows.reference && msg(placeKey, params),
    shows.values
      ? msg('trigonometry.circle.point', { point: W.list(coordinate('x', values.cos), coordinate('y', values.sin)) })
      : msg('trigonometry.circle.hidden', { angle }),
    shows.values && !values[name]
      ? msg('trigonometry.circle.pole', { call })
      : msg(`trigonometry.circle.segment.${name}`, { value: shows.values ? valueStatement(name, values[name]) : call }),
  ];
}

// What the picture of a definite integral shows, and where its bounds can be dragged to.
import { withinBudget } from '../number/budget.js';
import * as Q from '../number/rational.js';
import * as C from '../algebra/canonical.js';
import { toWritten } from '../algebra/toWritten.js';
import { some } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { integralPieces } from '../numeric/integralPieces.js';
import { landmarksOf } from '../numeric/startingPanels.js';
import { frameFunctions } from './framing.js';
import { roundStep, snapTo } from './ticks.js';
import { viewAround } from './viewport.js';

const SEARCH_BUDGET = 8000;
const MARGIN = 0.3;
const MOST_STOPS = 110;
const SAMPLES = 160;
const REACHES = [2, 4, 6, 10, 20, 50, 100, 1000, 1e4, 1e6];
const USUAL_REACH = 10;
const UNEVEN_SHARES = [0.03, 0.13, 0.29, 0.41, 0.53, 0.67, 0.83, 1];

const heightsBetween = (f, from, to) =>
  Array.from({ length: SAMPLES + 1 }, (_, i) => f(from + ((to - from) * i) / SAMPLES)).filter(Number.isFinite);

/** The greatest height from `near` to `far` away from `start`, on one side. Several samples see through waves. */
const tallest = (f, start, side, near, far) =>
  Math.max(...UNEVEN_SHARES.map((share) => Math.abs(f(start + side * (near + share * (far - near)))) || 0));

/** How far to show a range that runs to infinity: until the curve has died down, if it does. */
function reachFrom(f, start, side) {
  const hasFaded = (reach) => tallest(f, start, side, reach, 2 * reach) < 0.08 * tallest(f, start, side, 0, reach);
  const scale = Math.max(1, Math.abs(start) / 4);
  return scale * (REACHES.find((reach) => hasFaded(reach * scale)) ?? USUAL_REACH);
}

function horizontalRange(f, from, to, landmarks) {
  const inside = landmarks.filter((x) => x > from && x < to);
  const anchors = [from, to, ...inside].filter(Number.isFinite);
  const [first, last] = anchors.length ? [Math.min(...anchors), Math.max(...anchors)] : [0, 0];
  const low = Number.isFinite(from) ? from : first - reachFrom(f, first, -1);
  const high = Number.isFinite(to) ? to : last + reachFrom(f, last, 1);
  const room = (Number.isFinite(to - from) ? MARGIN : MARGIN / 2) * (high - low) || Math.max(2, Math.abs(low) / 4);
  return { xMin: low - (Number.isFinite(from) ? room : 0), xMax: high + (Number.isFinite(to) ? room : 0) };
}

/** Round numbers across the view, or multiples of π where the bounds are. */
function roundStops({ xMin, xMax }, inPi) {
  const unit = inPi ? Math.PI / 24 : 1;
  const size = (xMax - xMin) / unit / MOST_STOPS;
  const step = inPi ? 2 ** Math.ceil(Math.log2(size)) : roundStep(size);
  const first = Math.ceil(xMin / unit / step);
  const count = Math.min(MOST_STOPS, Math.floor(xMax / unit / step) - first);
  return Array.from({ length: count + 1 }, (_, i) => {
    const multiple = snapTo((first + i) * step, step);
    const exact = Q.fromNumber(multiple);
    return {
      x: multiple * unit,
      tree: inPi ? toWritten(C.mul(C.num(exact), C.ratio(1, 24), C.PI)) : W.exactDecimal(exact),
    };
  });
}

/**
 * Returns {view, inPi, stops, holes, poles}. A stop is {x, tree}, ascending, and includes both bounds, infinite or not.
 * `holes` are the points in view where the function has no value, and `poles` those where it also grows without bound.
 */
export function areaView({ tree, variable, lower, upper }, f) {
  const [from, to] = [Math.min(lower.approx, upper.approx), Math.max(lower.approx, upper.approx)];
  const landmarks = landmarksOf(tree, variable);
  const across = horizontalRange(f, from, to, landmarks);
  const { xMin, xMax } = across;
  const width = xMax - xMin;

  const { pieces = [] } = withinBudget(SEARCH_BUDGET, () => integralPieces(tree, variable, xMin, xMax)) ?? {};
  const holes = pieces
    .slice(1)
    .filter((piece) => piece.from.open)
    .map((piece) => piece.from.x);
  const heightNear = (x, side, share) => tallest(f, x, side, share * width, 2 * share * width);
  const grows = (x, side) => heightNear(x, side, 1e-6) > 1.5 * heightNear(x, side, 1e-3);
  const poles = holes.filter((x) => grows(x, -1) || grows(x, 1));

  const tolerance = 1e-9 * width;
  const [start, end] = [Math.max(from, xMin), Math.min(to, xMax)];
  const peaks = landmarks.filter((x) => x > start && x < end).map((x) => f(x));
  const isUnbounded = poles.some((x) => x >= from - tolerance && x <= to + tolerance);
  const heights =
    isUnbounded || start === end
      ? frameFunctions([tree], variable, start === end ? across : { xMin: start, xMax: end })
      : viewAround([], [0, ...peaks, ...heightsBetween(f, start, end)], 0.22);

  const inPi = [lower, upper].some((bound) => some(bound.tree, (node) => node.name === 'pi'));
  const bounds = [lower, ...(from === to ? [] : [upper])].map((bound) => ({ x: bound.approx, tree: bound.tree }));
  const isFree = ({ x }) => bounds.every((bound) => Math.abs(bound.x - x) > width / MOST_STOPS / 4);
  const hasValueBeside = ({ x }) => !Number.isNaN(f(x - tolerance)) || !Number.isNaN(f(x + tolerance));
  const isShort = ({ x }) => x > xMin + width / 40 && x < xMax - width / 40;
  const stops = [
    ...bounds,
    ...roundStops(across, inPi).filter((stop) => isFree(stop) && isShort(stop) && hasValueBeside(stop)),
  ]
    .sort((a, b) => a.x - b.x)
    .filter((stop, i, all) => stop.x !== all[i - 1]?.x);
  return { view: { ...heights, ...across }, inPi, stops, poles, holes };
}

// A curve near the point of a limit, and the stops at which a point on each side closes in.
import * as Q from '../number/rational.js';
import { compile } from '../expr/compile.js';
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { inputBeside, trustedValue, writeTrusted } from '../numeric/trustedValue.js';
import { valueNear } from '../numeric/valueNear.js';
import { frameFunctions } from './framing.js';

const GAPS = [
  1.8, 1.6, 1.4, 1.2, 1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.15, 0.1, 0.05, 0.02, 0.01, 0.001, 0.0001,
];
const DISTANCES = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 18, 30, 50, 70, 90, 200, 500, 900];
const REACH = 2;
const FAR_REACHES = [20, 100, 1000];
const [FIRST_GAP, FIRST_DISTANCE] = [GAPS.indexOf(1), DISTANCES.indexOf(10)];

const isFar = ({ point }) => !Number.isFinite(point.approx);

function stopAt(viz, size) {
  const { tree, variable, point, ends } = viz;
  const points = ends.map(({ direction }) => {
    const input = inputBeside(point, direction, Q.of(Math.round(size * 1e4), 1e4));
    const x = isFar(viz) ? -direction * size : point.approx + direction * size;
    return { direction, input, x, y: trustedValue(tree, variable, input) };
  });
  return { points, reach: isFar(viz) ? FAR_REACHES.find((reach) => size < reach) : REACH };
}

/** What the answer adds to the picture: {marks, lines, conclusion}. */
function featuresOf(viz) {
  const { tree, variable, point, ends, why } = viz;
  const limits = ends.map(({ limit }) => limit).filter(Boolean);
  const finite = limits.filter(({ approx }, i) => Number.isFinite(approx) && approx !== limits[i - 1]?.approx);
  const height = W.sym(variable === 'y' ? 'z' : 'y');
  const unsettled = why === 'oscillates' ? msg('limit.none.oscillates') : limits.length > 0 && msg('limit.unbounded');
  if (isFar(viz)) {
    const lines = finite.map((limit) => ({ level: limit.approx, content: W.eq(height, limit.tree) }));
    return {
      marks: [],
      lines,
      conclusion: lines.length ? msg('limit.picture.horizontal', { line: lines[0].content }) : unsettled,
    };
  }

  const value = valueNear(tree, variable, point.approx);
  const marks = finite.map((limit) => ({
    x: point.approx,
    y: limit.approx,
    hollow: !(Math.abs(value - limit.approx) <= 1e-9 * Math.max(1, Math.abs(value))),
    content: W.tuple(point.tree, limit.tree),
  }));
  const where = W.eq(W.sym(variable), point.tree);
  if (limits.some(({ approx }) => !Number.isFinite(approx)))
    return { marks, lines: [{ content: where }], conclusion: msg('limit.picture.vertical', { line: where }) };
  if (marks.length === 2)
    return {
      marks,
      lines: [],
      conclusion: msg('limit.picture.jump', { where, left: finite[0].tree, right: finite[1].tree }),
    };
  const key = marks[0]?.hollow ? 'limit.picture.hole' : 'limit.picture.reaches';
  return { marks, lines: [], conclusion: marks.length ? msg(key, { point: marks[0].content }) : unsettled };
}

/** `stops` leaves out the distances at which rounding would spoil a value. */
export function limitModel(viz) {
  const stops = (isFar(viz) ? DISTANCES : GAPS)
    .map((size) => stopAt(viz, size))
    .filter(({ points }) => points.every(({ y }) => Number.isFinite(y)));
  const start = Math.max(0, Math.min(isFar(viz) ? FIRST_DISTANCE : FIRST_GAP, stops.length - 2));
  const approach = W.relation(W.sym(viz.variable), '→', viz.point.tree);
  return { curves: [compile(viz.tree, viz.variable)], approach, stops, start, ...featuresOf(viz) };
}

/** Towards infinity the view widens with the `reach` of the stop. */
export function limitView(viz, reach = isFar(viz) ? FAR_REACHES[0] : REACH) {
  const { tree, variable, point, ends } = viz;
  const span = isFar(viz)
    ? [-0.1, 1].map((share) => share * reach * Math.sign(point.approx))
    : [point.approx - reach, point.approx + reach];
  const limits = ends.map(({ limit }) => limit?.approx ?? NaN);
  const view = frameFunctions([tree], variable, {
    xMin: Math.min(...span),
    xMax: Math.max(...span),
    xs: isFar(viz) ? [0.1, 0.5, 0.9].map((share) => share * span[1]) : [],
    ys: limits.filter(Number.isFinite),
  });
  // A pole needs room to be seen running off.
  const room = (end) => (!isFar(viz) && limits.includes(end) ? 0.4 * (view.yMax - view.yMin) : 0);
  return { ...view, yMin: view.yMin - room(-Infinity), yMax: view.yMax + room(Infinity) };
}

/** The index of the stop with a point nearest to x. */
export function nearestStop(stops, x) {
  const distances = stops.map(({ points }) => Math.min(...points.map((point) => Math.abs(point.x - x))));
  return distances.indexOf(Math.min(...distances));
}

export function describeStop({ point, variable }, { points }) {
  const values = points.map(({ input, y }) =>
    W.eq(W.apply(W.sym(variable === 'f' ? 'g' : 'f'), input), writeTrusted(y)),
  );
  return msg('limit.picture.values', { point: point.tree, values: W.list(...values) });
}

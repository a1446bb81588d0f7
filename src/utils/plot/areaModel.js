// The model behind the picture of a definite integral. Bounds move between stops, and the area between each pair of
// neighbours is found once, so a drag only adds numbers.
import { withinBudget } from '../number/budget.js';
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { compileToEdges, integrateNumerically } from '../numeric/quadrature.js';
import { areaView } from './areaView.js';

const CELL_BUDGET = 6000;
const TOLERANCE = 1e-8;
const TRUSTED_DIGITS = 9;
const MOST_POLES_NAMED = 4;
// Where in its strip each rule takes the height; a trapezoid has two.
const SAMPLE_PLACES = { left: [0], right: [1], midpoint: [0.5], trapezoid: [0, 1] };

export const SUM_RULES = Object.keys(SAMPLE_PLACES);
export const MOST_STRIPS = 60;

/** {signed, total} between two stops, each NaN where it is not known, with `diverges` where that is why. */
function measureCell(tree, variable, from, to) {
  const integrate = (f) => withinBudget(CELL_BUDGET, () => integrateNumerically(f, variable, from, to, TOLERANCE));
  const signed = integrate(tree);
  if (!signed || signed.diverges) return { signed: NaN, total: NaN, diverges: signed?.diverges };
  const keepsSign = Math.abs(signed.value) >= (1 - 1e-6) * signed.size;
  return { signed: signed.value, total: keepsSign ? Math.abs(signed.value) : (integrate(W.abs(tree))?.value ?? NaN) };
}

/** `viz` is {tree, variable, lower, upper, value, diverges, estimate}. `start` holds the stops of the solved bounds. */
export function createAreaModel(viz) {
  const { tree, variable, lower, upper } = viz;
  const f = compileToEdges(tree, variable);
  const layout = areaView(viz, f);
  const { stops, holes, view } = layout;
  const start = [lower, upper].map(({ approx }) => stops.findIndex(({ x }) => x === approx));
  const cells = [];
  const cellAt = (i) => (cells[i] ??= measureCell(tree, variable, stops[i].x, stops[i + 1].x));
  const isHole = (x) => holes.some((hole) => Math.abs(hole - x) < 1e-9 * (view.xMax - view.xMin));

  /** {value, total, above, below, diverges} from one stop to another. `value` changes sign when they run downwards. */
  function areaBetween([a, b]) {
    let [signed, total, diverges] = [0, 0, false];
    for (let i = Math.min(a, b); i < Math.max(a, b) && !diverges; i++) {
      const cell = cellAt(i);
      signed += cell.signed;
      total += cell.total;
      diverges = Boolean(cell.diverges);
    }
    const withoutNoise = (area) =>
      Math.abs(area) <= 10 * TOLERANCE * total ? 0 : Number(area.toPrecision(TRUSTED_DIGITS));
    const parts = {
      total: withoutNoise(total),
      above: withoutNoise((total + signed) / 2),
      below: withoutNoise((total - signed) / 2),
    };
    if (a === start[0] && b === start[1])
      return { ...parts, value: viz.value ?? NaN, diverges: viz.diverges, isSolved: !viz.estimate };
    return { ...parts, value: withoutNoise(a > b ? -signed : signed), diverges };
  }

  /** {bars, value} for a rule on `count` strips. The value is NaN on an endless range, or where a height is missing. */
  function sumBetween([a, b], rule, count) {
    const from = stops[Math.min(a, b)].x;
    const width = (stops[Math.max(a, b)].x - from) / count;
    if (!Number.isFinite(width)) return { bars: [], value: NaN };
    const bars = Array.from({ length: count }, (_, i) => {
      const [height, endHeight = height] = SAMPLE_PLACES[rule]
        .map((place) => from + (i + place) * width)
        .map((x) => (isHole(x) ? NaN : f(x)));
      return { from: from + i * width, to: from + (i + 1) * width, height, endHeight };
    });
    const total = (weigh) =>
      bars.reduce((sum, { height, endHeight }) => sum + (width * weigh(height + endHeight)) / 2, 0);
    const value = total((height) => (a > b ? -height : height));
    return { bars, value: Math.abs(value) < 1e-12 * total(Math.abs) ? 0 : value };
  }

  /** An infinite bound sits at the edge of the view. */
  const placeOf = (stop) => Math.min(view.xMax, Math.max(view.xMin, stops[stop].x));
  const nearestStop = (x) =>
    stops.reduce((best, _, i) => (Math.abs(placeOf(i) - x) < Math.abs(placeOf(best) - x) ? i : best), 0);

  return { ...layout, f, start, areaBetween, sumBetween, placeOf, nearestStop };
}

function areaSentences({ value, above, below, diverges, isSolved }) {
  if (diverges) return [msg(isSolved ? 'definite.diverges' : 'definite.seemsToDiverge')];
  if (Number.isNaN(value)) return [msg('definite.undecided')];
  const parts = { above: W.rounded(above), below: W.rounded(below), value: W.rounded(value) };
  return [msg(Number.isNaN(above) ? 'definite.area.valueOnly' : 'definite.area.parts', parts)];
}

function sumSentence({ rule, count, value }, area) {
  if (!Number.isFinite(value)) return msg('definite.area.noSum');
  const params = { rule: msg(`definite.area.rule.${rule}`), n: W.eq(W.sym('n'), W.num(count)), sum: W.rounded(value) };
  if (Number.isNaN(area.value)) return undefined;
  const error = value - area.value;
  const isNoise = Math.abs(error) <= 10 * TOLERANCE * area.total;
  return msg('definite.area.sum', { ...params, error: W.rounded(isNoise ? 0 : error) });
}

/** The picture in words. Without an `area`, nothing in it gives the answer away. */
export function areaSummary({ stops, poles }, variable, bounds, area, sum) {
  const [lower, upper] = bounds.map((stop) => stops[stop]);
  const [from, to] = [Math.min(lower.x, upper.x), Math.max(lower.x, upper.x)];
  const slack = 1e-12 * Math.max(...[from, to].filter(Number.isFinite).map(Math.abs), 0);
  const inside = poles.filter((x) => x >= from - slack && x <= to + slack).slice(0, MOST_POLES_NAMED);
  const points = inside.map((x) =>
    W.eq(W.sym(variable), stops.find((stop) => Math.abs(stop.x - x) <= slack)?.tree ?? W.rounded(x)),
  );
  return [
    msg('definite.area.range', { lower: lower.tree, upper: upper.tree }),
    !Number.isFinite(to - from) && msg('definite.area.endless'),
    inside.length > 0 && msg('definite.area.poles', { points: W.list(...points) }),
    lower.x > upper.x && msg('definite.area.reversed'),
    ...(area ? areaSentences(area) : [msg('definite.area.hidden')]),
    area && sum && sumSentence(sum, area),
  ];
}

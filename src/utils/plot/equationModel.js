// The line y = ax + b or the parabola y = ax² + bx + c. Coefficients are doubles, highest power first.
import * as Q from '../number/rational.js';
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { isInView, viewAround } from './viewport.js';

const [X, Y, ZERO] = [W.sym('x'), W.sym('y'), W.num(0)];
const NOISE = 1e-12;
const DIGIT_NOISE = 2e-14;
const LONGEST_EXACT = 1e7;
// The y-axis is kept in sight if it is no further than this many times the width of what matters.
const FURTHEST_AXIS = 6;

/** A double as its very digits where those are few, and otherwise rounded to what a view `width` across can show. */
export function shortNumber(value, width = Math.abs(value)) {
  if (value === 0) return ZERO;
  const size = Math.abs(value);
  const text = String(Number(size.toPrecision(6)));
  if (Math.abs(text - size) > DIGIT_NOISE * size || size > LONGEST_EXACT || text.includes('e')) {
    return W.rounded(value, { decimals: Math.min(10, Math.max(2, Math.ceil(Math.log10(size / width)) + 2)) });
  }
  const digits = W.literal(Q.fromNumber(Number(text)), text);
  return value < 0 ? W.neg(digits) : digits;
}

function discriminantOf(a, b, c) {
  const value = b * b - 4 * a * c;
  return Math.abs(value) <= NOISE * b * b ? 0 : Number(value.toPrecision(13));
}

function rootsOf(a, b, c, discriminant) {
  if (a === 0) return b === 0 ? [] : [-c / b];
  if (discriminant <= 0) return discriminant < 0 ? [] : [-b / (2 * a)];
  const q = -(b + (b < 0 ? -1 : 1) * Math.sqrt(discriminant)) / 2;
  return [q / a, c / q];
}

/** `solved` is the solver's {discriminant, roots} for these very coefficients, which no rounding has touched. */
export function equationModel(coefficients, solved) {
  const [a, b, c] = coefficients.length === 3 ? coefficients : [0, ...coefficients];
  const discriminant = a === 0 ? undefined : (solved?.discriminant ?? discriminantOf(a, b, c));
  return {
    coefficients,
    f: (x) => (a * x + b) * x + c,
    opening: a,
    discriminant,
    roots: [...(solved?.roots ?? rootsOf(a, b, c, discriminant))].sort((p, q) => p - q),
    vertex: a === 0 ? undefined : [-b / (2 * a), -discriminant / (4 * a)],
    intercept: c,
    isAxis: a === 0 && b === 0 && c === 0,
  };
}

/** A view of the roots and the vertex, with room for the curve to be moved off the x-axis. */
export function frameEquation({ f, opening, discriminant, roots, vertex, intercept }) {
  if (!vertex) {
    const reach = roots[0] || 2;
    return viewAround(
      [0, reach, ...(roots[0] ? [] : [-reach])],
      [0, intercept, f(reach), intercept ? 0 : -f(reach)],
      0.6,
    );
  }
  const [h, k] = vertex;
  const spread = Math.sqrt(Math.abs(discriminant)) / Math.abs(2 * opening) || Math.abs(h) / 2 || 1;
  const showsAxis = Math.abs(h) <= FURTHEST_AXIS * spread;
  const half = Math.max(2 * spread, showsAxis ? 1.3 * Math.abs(h) : 0, 1e-9 * Math.abs(h));
  const rise = opening * (0.8 * half) ** 2;
  const heights = [0, k, k + rise, k - 0.2 * rise, -0.2 * rise];
  return { ...viewAround([], heights, 0.08), xMin: h - half, xMax: h + half };
}

/** The view of the solved problem for as long as that still shows the roots and the vertex of `model`. */
export function viewFor(model, solvedView) {
  const points = [...model.roots.map((x) => [x, 0]), model.vertex ?? [0, model.intercept]];
  return points.every(([x, y]) => isInView(solvedView, x, y)) ? solvedView : frameEquation(model);
}

export const powerOfX = (degree) => (degree === 1 ? X : W.pow(X, W.num(degree)));

export function curveLine({ coefficients }) {
  const terms = coefficients.flatMap((value, i) => {
    const degree = coefficients.length - 1 - i;
    const power = degree === 0 ? [] : [powerOfX(degree)];
    const size = W.mul(...(Math.abs(value) === 1 && degree > 0 ? [] : [shortNumber(Math.abs(value))]), ...power);
    return value === 0 ? [] : [value < 0 ? W.neg(size) : size];
  });
  return W.eq(Y, terms.length ? W.add(...terms) : ZERO);
}

/** D = b² − 4ac = 1 > 0 */
export function discriminantLine({ discriminant }) {
  const [a, b, c, D] = [...'abcD'].map(W.sym);
  const general = W.sub(W.pow(b, W.num(2)), W.mul(W.num(4), a, c));
  const sign = discriminant === 0 ? [] : [discriminant > 0 ? '>' : '<', ZERO];
  return W.relation(D, '=', general, '=', shortNumber(discriminant), ...sign);
}

/** The points worth naming, as {x, y, content, side}, and the picture in words. */
export function describeEquation(model, view) {
  const { opening, roots, vertex, intercept } = model;
  const across = (x) => shortNumber(x, view.xMax - view.xMin);
  const up = (y) => shortNumber(y, view.yMax - view.yMin);
  const outside = opening < 0 ? 'above' : 'below';
  const rootLabels = roots.map((x, i) => ({
    x,
    y: 0,
    content: W.eq(X, across(x)),
    side: roots.length === 2 ? outside + ['Left', 'Right'][i] : outside,
  }));
  const point = vertex && W.tuple(across(vertex[0]), up(vertex[1]));
  const axis = vertex && W.eq(X, across(vertex[0]));
  const crossing = W.eq(Y, up(intercept));
  const axisEnd = opening < 0 ? view.yMin : view.yMax;
  const labels = [
    ...rootLabels,
    vertex && vertex[1] !== 0 && { x: vertex[0], y: vertex[1], content: point, side: outside },
    intercept !== 0 &&
      vertex?.[0] !== 0 && { x: 0, y: intercept, content: W.tuple(ZERO, up(intercept)), side: 'right' },
    vertex && vertex[0] !== 0 && { x: vertex[0], y: axisEnd, content: axis, side: 'right', isGuide: true },
  ].filter(Boolean);

  const where = { roots: W.list(...rootLabels.map(({ content }) => content)), intercept: crossing };
  const crossings = model.isAxis
    ? msg('equations.result.all', { x: X })
    : msg(roots.length ? 'equations.graph.meets' : 'equations.graph.misses', where);
  const shape = vertex && msg(opening > 0 ? 'equations.graph.upwards' : 'equations.graph.downwards', { point, axis });
  return { labels, summary: [crossings, shape] };
}

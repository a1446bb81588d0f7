// The numerical value of a definite integral, proper or not.
import { compile } from '../expr/compile.js';
import { measure } from '../expr/measure.js';
import { countNodes } from '../expr/traverse.js';
import { pointAt } from './endProfile.js';
import { integralPieces } from './integralPieces.js';
import { integrateToEnd } from './openEnd.js';
import { phasesOf } from './searchGrid.js';
import { adaptiveSimpson } from './simpson.js';
import { UNEVEN_SHARES, landmarksOf, startingEdges } from './startingPanels.js';
import { valueNear } from './valueNear.js';

const MAX_VALUES = 160000;
const MAX_NODE_VISITS = 3000000;
const WORST_ERROR = 1e-6;

/** A function that keeps its value at an edge of the domain, where rounding would put √(2 − x²) just outside. */
export function compileToEdges(tree, variable) {
  const f = compile(tree, variable);
  let rescues = 200;
  return (x) => {
    const value = f(x);
    return Number.isNaN(value) && rescues-- > 0 ? valueNear(tree, variable, x) : value;
  };
}

/** The share of an integral that is unsure because its bounds, close beside their size, lose digits as doubles. */
export const boundsBlur = (from, to) => Math.abs((1e-14 * to) / (to - from)) || 0;

/** The sliver gained or lost where a bound is rounded to a double, which matters just short of a pole. */
function sliverAt(tree, variable, bound) {
  const { value, doubtful } = measure(tree, variable, bound);
  return doubtful || !Number.isFinite(bound) ? 0 : Math.abs(value * bound) * Number.EPSILON || 0;
}

/** The area that rounding may add: at the bounds, and in an integrand such as (1 − cos x)/x² close to 0. */
export function roundingArea(tree, variable, from, to) {
  const slivers = sliverAt(tree, variable, from) + sliverAt(tree, variable, to);
  if (!Number.isFinite(to - from)) return slivers;
  const errors = UNEVEN_SHARES.map((share) => measure(tree, variable, from + share * (to - from)).error);
  return slivers + Math.min(...errors.map((error) => (Number.isFinite(error) ? error : 0))) * Math.abs(to - from);
}

/** The stretch next to an open end that is closed in on. Out to infinity it starts past every landmark. */
function approachTo({ from, to }, side, landmarks) {
  const [point, other] = side > 0 ? [to.x, from.x] : [from.x, to.x];
  if (Number.isFinite(point)) {
    const nearest = Math.min(...landmarks.map((x) => side * (point - x)).filter((gap) => gap > 1e-9 * Math.abs(point)));
    const half = Number.isFinite(other) ? Math.abs(point - other) / 2 : Math.max(1, Math.abs(point)) / 2;
    return { point, side, origin: point, reach: Math.min(half, nearest / 2) };
  }
  const furthest = Math.max(0, ...[other, ...landmarks].filter(Number.isFinite).map((x) => side * x));
  return { point, side, origin: 0, reach: Math.max(1, 2 * furthest) };
}

function partsOf(piece, integrand, work) {
  const [lower, upper] = [piece.from, piece.to].map(
    ({ open }, i) => open && approachTo(piece, i ? 1 : -1, integrand.landmarks),
  );

  const [from, to] = [lower ? pointAt(lower, 0) : piece.from.x, upper ? pointAt(upper, 0) : piece.to.x];
  const closed = () => {
    const edges = startingEdges(from, to, integrand);
    return edges && adaptiveSimpson(integrand.f, edges, work);
  };
  const open = (end) => () => {
    const part = integrateToEnd(integrand, end, work);
    return part && { ...part, end, start: pointAt(end, 0) };
  };
  return [...[lower, upper].filter(Boolean).map(open), ...(from < to ? [closed] : [])];
}

/**
 * Integrates over the `layout` that integralPieces gives. Returns {value, size, error, strips, ends}, or
 * {diverges: true, ends}, or undefined if it cannot tell. `size` is about ∫|f|, and `ends` holds {end, start,
 * trail} for the open ends; for a divergent integral, only the one to blame.
 */
export function integrateLayout(tree, variable, { pieces, complete, gap }, tolerance = 1e-10) {
  if (gap) return undefined;
  const f = compileToEdges(tree, variable);
  const integrand = { tree, variable, f, landmarks: landmarksOf(tree, variable), phases: phasesOf(tree, variable) };
  const nodes = countNodes(tree);
  const work = { tolerance, left: Math.min(MAX_VALUES, MAX_NODE_VISITS / nodes), cost: nodes / 32 };

  const parts = [];
  for (const integrate of [].concat(...pieces.map((piece) => partsOf(piece, integrand, work)))) {
    const part = integrate();
    if (part?.diverges) return { diverges: true, ends: [part] };
    parts.push(part);
  }
  const hasUnseenPoles = !complete && pieces.slice(1).some(({ from }) => from.open);
  if (hasUnseenPoles || parts.includes(undefined)) return undefined;
  const [value, size, error, strips] = ['value', 'size', 'error', 'strips'].map((name) =>
    parts.reduce((total, part) => total + part[name], 0),
  );
  if (!(error <= WORST_ERROR * size)) return undefined;
  // What is left when equal areas cancel is only noise.
  const isNoise = Math.abs(value) <= Math.max(error, 1e-13 * size);
  return { value: isNoise ? 0 : value, size, error, strips, ends: parts.filter(({ end }) => end) };
}

/** As integrateLayout, between two bounds in either order. */
export function integrateNumerically(tree, variable, from, to, tolerance) {
  if (from === to) return { value: 0, size: 0, error: 0, strips: 0, ends: [] };
  const layout = integralPieces(tree, variable, Math.min(from, to), Math.max(from, to));
  const result = integrateLayout(tree, variable, layout, tolerance);
  return from < to || !result?.value ? result : { ...result, value: -result.value };
}

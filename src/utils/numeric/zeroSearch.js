// Zeros and singular points are found together: a tree is singular at the zeros of its divisors, radicands and the
// like, and is continuous, so open to bisection, between its singular points.
import { spend } from '../number/budget.js';
import { compile, evaluateConstant } from '../expr/compile.js';
import { FUNCTIONS } from '../expr/functions.js';
import { lower } from '../expr/lower.js';
import { slopeOf } from '../expr/slope.js';
import { countNodes, mentions, sameTree } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { floatCoefficients, polynomialTurns } from './polynomialTurns.js';
import { baseGrid, followWaves, gridBetween, phasesOf } from './searchGrid.js';
import { ascending, samePoint, signChanges } from './signChanges.js';
import { vanishes } from './valueNear.js';

const FURTHEST = 1e9;
const MAX_POINTS = 12000;
const MAX_WAVE_ZEROS = 2000;
const LARGEST_TO_DIFFERENTIATE = 150;
const ZERO_WITH_ARGUMENT = new Set(['sqrt', 'cbrt', 'abs', 'asin', 'atan', 'sinh', 'tanh', 'asinh', 'atanh']);
const NEVER_ZERO = new Set(['exp', 'sec', 'csc', 'acsc', 'acot', 'cosh', 'sech', 'csch', 'coth']);
const FIRST_ZERO = { sin: 0, cos: 0.5 };
const NUMERATOR = { tan: 'sin', cot: 'cos' };

const distinct = (points) => ascending(points).filter((x, i, all) => i === 0 || !samePoint(x, all[i - 1]));

/** The distinct points that `find` gives for any of the trees, with the `others`. Most trees give none. */
function pointsOf(trees, find, others = []) {
  let points = others;
  for (let i = 0; i < trees.length; i++) {
    const found = find(trees[i]);
    if (found.length) points = points.concat(found);
  }
  return points === others ? others : distinct(points);
}

function criticalParts({ type, name, args }) {
  if (type === 'div') return [args[1]];
  if (type === 'fn') return FUNCTIONS[name].critical?.(args[0]) ?? [];
  if (type !== 'pow') return [];
  const exponent = evaluateConstant(args[1]);
  return Number.isInteger(exponent) && exponent > 0 ? [] : [args[0]];
}

/** The parts that hold all of a node's zeros, where its form shows them. */
function vanishingParts({ type, name, args }) {
  if (type === 'mul' || type === 'neg') return args;
  if (type === 'div' || type === 'pow' || ZERO_WITH_ARGUMENT.has(name)) return [args[0]];
  if (NEVER_ZERO.has(name)) return [];
  return type === 'fn' && NUMERATOR[name] ? [W.fn(NUMERATOR[name], args[0])] : undefined;
}

function remembered(find) {
  const known = new Map();
  return function recall(node) {
    const lowered = lower(node);
    if (lowered) return recall(lowered);
    if (!known.has(node)) known.set(node, find(node));
    return known.get(node);
  };
}

/**
 * A search from `from` to `to`. `singular(tree)` and `candidates(tree)` give ascending points; a candidate is a zero
 * unless the tree is undefined there. `isComplete()` turns false once there were too many to list.
 */
export function zeroSearch(variable, from, to) {
  const start = from === -Infinity ? Math.min(-FURTHEST, 2 * to) : from;
  const end = to === Infinity ? Math.max(FURTHEST, 2 * from) : to;
  // The search runs a little past each end, so that a zero on the end is like any other.
  const margin = (x) => 1e-3 * (Math.abs(x) || Math.min(1, end - start) || 1);
  const low = start - margin(start);
  const high = end + margin(end);
  // One divisor or radicand often stands in several terms.
  const searched = [];
  let base;
  let pointsLeft = MAX_POINTS;
  let complete = true;

  const curveOf = (tree) => ({
    f: compile(tree, variable),
    isZero: (x) => vanishes(tree, variable, x),
    cost: countNodes(tree) / 16,
  });

  function zerosAlong(curve, grid, turns) {
    const { zeros, flat } = signChanges(curve, grid, turns);
    if (flat) complete = false;
    return zeros;
  }

  function polynomialZeros(tree, p) {
    if (p.length === 2 && p[1] !== 0) return [-p[0] / p[1] + 0];
    const reach = 2 * Math.max(1, -low, high);
    const grid = [-reach, 0, reach];
    return zerosAlong(curveOf(tree), grid, polynomialTurns(p, grid));
  }

  /** sin(ax + b) and cos(ax + b), whose zeros are evenly spaced. Of too many, those nearest the origin. */
  function waveZeros({ type, name, args }) {
    const [b, a, ...higher] = (type === 'fn' && name in FIRST_ZERO && floatCoefficients(args[0], variable)) || [];
    if (!a || higher.length > 0) return undefined;
    const turnsAt = (x) => (a * x + b) / Math.PI - FIRST_ZERO[name];
    const [least, most] = [turnsAt(low), turnsAt(high)].sort((p, q) => p - q);
    const count = Math.min(Math.floor(most) - Math.ceil(least) + 1, MAX_WAVE_ZEROS);
    if (!(count < MAX_WAVE_ZEROS)) complete = false;
    const first = Math.max(
      Math.ceil(least),
      Math.min(Math.floor(most) - count + 1, Math.round(turnsAt(0) - count / 2)),
    );
    spend(2 * count || 0);
    return Array.from({ length: count }, (_, i) => ((first + i + FIRST_ZERO[name]) * Math.PI - b) / a);
  }

  /** The zeros of the polynomials inside a tree, where a peak may be too narrow for the grid. */
  function centres(tree) {
    if (!mentions(tree, variable) || tree.type === 'sym') return [];
    return floatCoefficients(tree, variable) ? candidates(tree) : pointsOf(tree.args, centres);
  }

  function scannedZeros(tree) {
    const slopes = [];
    for (let last = tree; slopes.length < 2 && countNodes(last) < LARGEST_TO_DIFFERENTIATE;) {
      last = slopeOf(last, variable);
      slopes.unshift(curveOf(last));
    }
    const curve = curveOf(tree);
    const phases = phasesOf(tree, variable);
    const breaks = singular(tree);
    const zeros = [...breaks];
    base ??= baseGrid(low, high);
    const peaks = centres(tree).filter((x) => !breaks.some((other) => samePoint(x, other)));
    const points = peaks.length ? distinct([...base, ...peaks]) : base;
    for (let i = 0; i <= breaks.length; i++) {
      const coarse = gridBetween(points, breaks[i - 1] ?? -Infinity, breaks[i] ?? Infinity);
      const fine = followWaves(coarse, phases, pointsLeft);
      pointsLeft -= (fine ?? coarse).length;
      if (!fine) pointsLeft /= 2;
      if (!fine) complete = false;
      if (pointsLeft < 1) break;
      const grid = fine ?? coarse;
      const turns = slopes.reduce((hints, slope) => signChanges(slope, grid, hints).zeros, []);
      zeros.push(...zerosAlong(curve, grid, turns));
    }
    return zeros;
  }

  const inRange = (points) => distinct(points.filter((x) => x > low && x < high));

  const candidates = remembered((tree) => {
    if (!mentions(tree, variable)) {
      if (evaluateConstant(tree) === 0) complete = false;
      return [];
    }
    const parts = vanishingParts(tree);
    if (parts) return pointsOf(parts, candidates);
    const twin = searched.find((earlier) => sameTree(earlier.tree, tree));
    if (twin) return twin.zeros;
    const p = floatCoefficients(tree, variable);
    const zeros = inRange(p ? polynomialZeros(tree, p) : (waveZeros(tree) ?? scannedZeros(tree)));
    searched.push({ tree, zeros });
    return zeros;
  });

  const singular = remembered((tree) => {
    if (tree.args.length === 0 || !mentions(tree, variable)) return [];
    const inner = pointsOf(tree.args, singular);
    return pointsOf(criticalParts(tree), candidates, inner);
  });

  /** Drops the points past the ends, and moves those within rounding of an end onto it. */
  const clip = (points) =>
    points.map((x) => [start, end].find((edge) => samePoint(x, edge)) ?? x).filter((x) => x >= start && x <= end);

  return {
    singular: (tree) => clip(singular(tree)),
    candidates: (tree) => clip(candidates(tree)),
    isComplete: () => complete,
  };
}

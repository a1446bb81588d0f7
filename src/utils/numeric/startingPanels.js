// Where quadrature first looks. The expression shows where a narrow peak or a fast wave could hide between samples.
import { mentions } from '../expr/traverse.js';
import { floatCoefficients, polynomialTurns } from './polynomialTurns.js';
import { followWaves } from './searchGrid.js';
import { ascending } from './signChanges.js';

// Uneven, so that no period of the integrand fits them.
const UNEVEN_SHARES = [0.1913, 0.4377, 0.7129];
const MAX_PANELS = 12000;
const OUTER_TYPES = ['add', 'mul', 'neg', 'group'];
const FAR = 1e12;
const NARROWEST_PEAK = 1e-6;

/** The zeros and turns of each polynomial inside the tree, such as 0.6 in 1/cosh(8000(x − 0.6)). */
export function landmarksOf(tree, variable) {
  const found = [];
  function search(node, isNested) {
    if (!mentions(node, variable)) return;
    const p = floatCoefficients(node, variable);
    if (!p) node.args.forEach((arg) => search(arg, isNested || !OUTER_TYPES.includes(node.type)));
    if (!p || !isNested) return;
    // The turns of its antiderivative are its zeros.
    if (p.length === 2) found.push(-p[0] / p[1]);
    else for (const q of [p, [0, ...p.map((c, i) => c / (i + 1))]]) found.push(...polynomialTurns(q, [-FAR, 0, FAR]));
  }
  search(tree, false);
  return ascending(found.filter(Number.isFinite));
}

/** `guide` is {landmarks, phases}. Returns undefined where there are too many waves to follow. */
export function startingEdges(from, to, { landmarks, phases }) {
  const width = to - from;
  const points = UNEVEN_SHARES.map((share) => from + share * width);
  for (const x of landmarks.filter((point) => point >= from && point <= to)) {
    points.push(x);
    for (let gap = width / 11; gap > NARROWEST_PEAK * Math.min(1, width); gap /= 11) points.push(x - gap, x + gap);
  }
  const edges = ascending([from, to, ...points.filter((x) => x > from && x < to)]);
  return phases.length ? followWaves(edges, phases, MAX_PANELS) : edges;
}

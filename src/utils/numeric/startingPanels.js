// Where quadrature first looks. The expression shows where a narrow peak or a fast wave could hide between samples.
import * as Q from '../number/rational.js';
import { mentions, some } from '../expr/traverse.js';
import { floatCoefficients, polynomialTurns } from './polynomialTurns.js';
import { followWaves } from './searchGrid.js';
import { ascending } from './signChanges.js';
import { zeroSearch } from './zeroSearch.js';

// Uneven, so that no period of the integrand fits them.
export const UNEVEN_SHARES = [0.1913, 0.4377, 0.7129];
const MAX_PANELS = 12000;
const OUTER_TYPES = ['add', 'mul', 'neg', 'group'];
const FAR = 1e12;
const NARROWEST_PEAK = 1e-6;
const SEARCHED_REACH = 100;
const MAX_SEARCHED_ZEROS = 40;

/** Without a number far from 1, such as 8000 or 10⁻⁶, no peak is narrow. */
const isSharpening = ({ type, value, args }) =>
  type === 'pow'
    ? args[0].value?.n === 10
    : type === 'num' && !Q.isZero(value) && Math.abs(Math.log10(Q.toNumber(value))) >= 2;

/** The zeros and turns of each polynomial inside the tree, such as 0.6 in 1/cosh(8000(x − 0.6)), and other parts' zeros. */
export function landmarksOf(tree, variable) {
  const found = [];
  const others = some(tree, isSharpening) && zeroSearch(variable, -SEARCHED_REACH, SEARCHED_REACH);
  function search(node, isNested) {
    if (!mentions(node, variable)) return;
    const p = floatCoefficients(node, variable);
    if (!p) node.args.forEach((arg) => search(arg, isNested || !OUTER_TYPES.includes(node.type)));
    if (!p && isNested && others && (node.type === 'add' || node.type === 'fn')) {
      const nearest = others.candidates(node).sort((a, b) => Math.abs(a) - Math.abs(b));
      found.push(...nearest.slice(0, MAX_SEARCHED_ZEROS));
    }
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

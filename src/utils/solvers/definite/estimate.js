// Explains a value that only Simpson's rule could find, and divergence where there is no antiderivative.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { compileToEdges, integrateNumerically } from '../../numeric/quadrature.js';
import { simpsonSum } from '../../numeric/simpson.js';
import { convergenceNote, divergenceNote } from './comparison.js';
import { movingLetter } from './evaluateParts.js';
import { integralOf } from './parts.js';
import { improperStep, openEndOf, split } from './setUp.js';

const STRIP_COUNTS = [2, 4, 8, 16, 32];
const MAX_ROWS = 6;
const MAX_ENDS_SHOWN = 4;
const TABLE_DECIMALS = 6;
const TABLE_TOLERANCE = 1e-8;

const inTable = (value) => W.rounded(value, { decimals: TABLE_DECIMALS });
const isAt =
  (part) =>
  ({ end }) =>
    end.point === openEndOf(part)?.x && end.side === (part.to.open ? 1 : -1);

function showFirstParabola(derivation, { tree, variable, lower, upper }) {
  const f = compileToEdges(tree, variable);
  const [a, b] = [lower.approx, upper.approx];
  const [left, middle, right] = [a, (a + b) / 2, b].map((x) => W.rounded(f(x)));
  const formula = W.mul(W.div(W.rounded(b - a), W.num(6)), W.add(left, W.mul(W.num(4), middle), right));
  const sums = STRIP_COUNTS.map((count) => simpsonSum(f, a, b, count));
  if (!sums.every(Number.isFinite)) return;
  const table = {
    head: [msg('definite.strips'), msg('definite.estimate')],
    rows: STRIP_COUNTS.map((count, i) => [W.num(count), inTable(sums[i])]),
  };
  const points = W.list(lower.tree, W.rounded((a + b) / 2), upper.tree);
  derivation
    .note('definite.simpson.parabola', { points }, W.relation(formula, '≈', W.rounded(sums[0])))
    .note('definite.simpson.halve', {}, undefined, { table });
}

/** A table of the part's area as its moving bound goes on, ending with the limit if there is one. */
function showTrail(derivation, key, { trail, start, value }, part, variable) {
  const end = openEndOf(part);
  const letter = W.sym(movingLetter(variable));
  const before = part.to.open ? [part.from.approx, start] : [start, part.to.approx];
  const earlier = integrateNumerically(part.integrand, variable, ...before, TABLE_TOLERANCE);
  const stride = Math.ceil(trail.length / MAX_ROWS);
  const shown = trail.filter((_, i) => (trail.length - 1 - i) % stride === 0);
  const row = (bound, area) => [bound, inTable(earlier.value + area)];
  const table = shown.length > 0 &&
    earlier &&
    !earlier.diverges && {
      head: [letter, improperStep(part, variable)[2].args[0]],
      rows: [
        ...shown.map((stop) => row(inTable(stop.x), stop.value)),
        ...(value === undefined ? [] : [row(end.tree, value)]),
      ],
    };
  derivation.note(key, { t: letter, end: end.tree }, undefined, table ? { table } : {});
}

function showAsLimit(derivation, part, variable) {
  const [key, params, line] = improperStep(part, variable);
  derivation.note(key, params, W.eq(integralOf(part, variable), line), { claim: 'sameIntegral' });
}

export function writeEstimate(derivation, problem, parts, { value, error, strips, ends }) {
  const { variable } = problem;
  const whole = derivation.line;
  const improper = parts.filter(openEndOf).slice(0, MAX_ENDS_SHOWN);
  derivation.note('definite.noExactValue');
  if (improper.length === 0) showFirstParabola(derivation, problem);
  else split(derivation, parts, problem);
  for (const part of improper) {
    const end = ends.find(isAt(part));
    showAsLimit(derivation, part, variable);
    const comparison = convergenceNote(part, variable, end.power);
    if (comparison) derivation.note(...comparison);
    showTrail(derivation, 'definite.trail.settles', end, part, variable);
  }
  const exponent = Math.ceil(Math.log10(Math.max(10 * error, 1e-12 * Math.abs(value), 1e-300)));
  const params = { n: strips, error: W.pow(W.num(10), W.num(exponent)) };
  derivation.note('definite.simpson.result', params, W.relation(whole, '≈', W.rounded(value)), {
    claim: 'sameIntegral',
  });
}

/** Returns 'proved' or 'estimated', or undefined with no steps written if no part could be shown to diverge. */
export function writeDivergence(derivation, problem, parts, numeric) {
  const { variable } = problem;
  const suspects = parts.filter((part) => (numeric ? isAt(part)(numeric.ends[0]) : openEndOf(part)));
  for (const part of suspects.slice(0, MAX_ENDS_SHOWN)) {
    const comparison = divergenceNote(part, variable);
    if (!comparison && !numeric) continue;
    split(derivation, parts, problem);
    showAsLimit(derivation, part, variable);
    if (comparison) derivation.note(...comparison);
    else showTrail(derivation, 'definite.trail.unsettled', numeric.ends[0], part, variable);
    if (parts.length > 1) derivation.note('definite.partDiverges');
    return comparison ? 'proved' : 'estimated';
  }
  return undefined;
}

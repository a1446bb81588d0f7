// Checks lines that hold definite integrals by quadrature, which knows nothing of antiderivatives.
import { ifDefined } from '../../number/budget.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { evaluateConstant } from '../../expr/compile.js';
import { measure } from '../../expr/measure.js';
import { collect, plugIn, replace, rewrite, sameHead, sameTree, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { boundsBlur, integrateNumerically, roundingArea } from '../../numeric/quadrature.js';
import { directionsOf, sameLimit } from './sameLimit.js';

const TOLERANCE = 1e-7;
const DIVERGES = Symbol('diverges');

const isLimit = (node) => node.type === 'limit';
const isIntegral = (node) => node.type === 'integral';

/** The limit of an integral with a moving bound is, by definition, the improper integral. */
const asImproper = (line) =>
  rewrite(line, (node) =>
    isLimit(node) && isIntegral(node.args[0]) ? plugIn(node.args[0], node.variable, node.args[1]) : undefined,
  );

/**
 * {line, size, blur} with a number for each integral, or DIVERGES, or undefined if quadrature cannot tell.
 * `blur` is how far rounding, of close bounds or in the integrand, may move it.
 */
function withIntegralsWorked(line) {
  let [worked, size, blur] = [line, 0, 0];
  for (const integral of collect(line, isIntegral)) {
    const [f, ...bounds] = integral.args;
    const [from, to] = bounds.map(evaluateConstant);
    const result = integrateNumerically(f, integral.variable, from, to);
    if (!result || result.diverges) return result && DIVERGES;
    worked = replace(worked, integral, W.rounded(result.value));
    size += result.size;
    blur += result.size * boundsBlur(from, to) + 16 * roundingArea(f, integral.variable, from, to) || 0;
  }
  return { line: worked, size, blur };
}

/** At an edge of a domain, as in √(2 − (√2)²), only exact arithmetic can tell that there is a value. */
function measureExactly(line) {
  const measured = measure(line);
  const exact = measured.doubtful && ifDefined(() => toCanonical(line));
  return exact ? measure(toWritten(exact)) : measured;
}

/** Whether the limits in a line take it to ∞ or −∞. */
function isEndless(line) {
  if (!some(line, isLimit)) return false;
  const [up, down] = [W.INFINITY, W.neg(W.INFINITY)].map((after) => sameLimit({ before: line, after }));
  return up || down;
}

function sameValue(first, second) {
  const lines = [first, second].map(asImproper);
  if (sameTree(...lines)) return true;
  const [a, b] = lines.map(withIntegralsWorked);
  if (!a || !b) return undefined;
  if (a === DIVERGES || b === DIVERGES) return a === b || isEndless((a === DIVERGES ? b : a).line);
  if (some(a.line, isLimit) || some(b.line, isLimit)) return sameLimit({ before: a.line, after: b.line });
  const [p, q] = [a, b].map(({ line }) => measureExactly(line));
  if (p.doubtful || q.doubtful) return undefined;
  const excess = Math.abs(p.value - q.value) - TOLERANCE * (a.size + b.size) - 16 * (p.error + q.error);
  return excess <= 0 || (excess <= a.blur + b.blur ? undefined : false);
}

/** Lines with the same one limit are compared on the way to it, which also works where it does not exist. */
function sameOnTheWay(lines, limits) {
  const [limit] = limits;
  const point = evaluateConstant(limit.args[1]);
  const [direction] = directionsOf(limit);
  const bounds = lines.flatMap((line) => collect(line, (node) => isIntegral(node) || node.type === 'evaluated'));
  const fixed = bounds.flatMap(({ args }) => args.slice(1).map(evaluateConstant)).find(Number.isFinite) ?? 0;
  const verdicts = [0.61, 0.23].map((share) => {
    const t = Number.isFinite(point) ? point + direction * share * Math.abs(fixed - point) : fixed - direction / share;
    const at = (line, i) => replace(line, limits[i], plugIn(limits[i].args[0], limit.variable, W.rounded(t)));
    return sameValue(...lines.map(at));
  });
  return verdicts.includes(false) ? false : verdicts.every(Boolean) || undefined;
}

function sameLines(...lines) {
  const [first, second] = lines.map((line) => collect(line, isLimit));
  const isSameLimit =
    first.length === 1 &&
    second.length === 1 &&
    sameHead(first[0], second[0]) &&
    sameTree(first[0].args[1], second[0].args[1]);
  return isSameLimit ? sameOnTheWay(lines, [first[0], second[0]]) : sameValue(...lines);
}

/** The two lines, or the two sides of a side calculation, have the same value or both diverge. */
export const sameIntegral = ({ before, after }) => sameLines(...(before ? [before, after] : after.args));

// Judges the value of a limit or of a definite integral against the solver's.
import * as C from '../../algebra/canonical.js';
import { settleConstant } from '../../algebra/settleConstant.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { compile, evaluateConstant } from '../../expr/compile.js';
import { measure } from '../../expr/measure.js';
import { some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { FEWEST_DIGITS, isRightToItsDigits } from './decimals.js';
import { CORRECT, cannotTell, incorrect } from './verdict.js';

const INFINITIES = { inf: Infinity, '-inf': -Infinity };
const SIGN_SAMPLES = 400;

/** A number such as 10⁴⁰⁰, which doubles would take for ∞. */
const overflows = (tree) => !Number.isFinite(evaluateConstant(tree)) && !some(tree, (node) => node.name === 'inf');

/** Two exact values are subtracted, so that no difference is lost in rounding. */
function judgeExactly(tree, exact) {
  const [given, wanted] = [tree, exact].map(toCanonical);
  const gap = C.sub(given, wanted);
  if (settleConstant(gap) === C.ZERO) return CORRECT;
  const excess = C.toNumber(gap);
  if (excess === 0) return C.toNumber(wanted) === 0 ? cannotTell() : CORRECT;
  if (Number.isNaN(excess)) return cannotTell();
  if (C.toNumber(C.add(given, wanted)) === 0) return incorrect('attempt.wrongSign');
  return incorrect(excess > 0 ? 'attempt.tooLarge' : 'attempt.tooSmall');
}

function judgeNumber(tree, wanted, { exact, estimate }) {
  if (exact && !some(tree, (node) => node.text)) return judgeExactly(tree, exact);
  if (!Number.isFinite(wanted)) return cannotTell();
  const noise = estimate ? 1e-6 * Math.abs(wanted) || 1e-9 : 1e-12 * Math.abs(wanted) + 16 * measure(tree).error;
  const isRight = (value, fewestDigits) => isRightToItsDigits(tree, evaluateConstant, value, noise, fewestDigits);
  if (isRight(wanted)) return CORRECT;
  if (isRight(wanted, 1)) return incorrect('attempt.fewDigits', { digits: FEWEST_DIGITS });
  if (isRight(-wanted)) return incorrect('attempt.wrongSign');
  return incorrect(evaluateConstant(tree) > wanted ? 'attempt.tooLarge' : 'attempt.tooSmall');
}

/** The function's value close to the point, on the side asked for, which the student can work out too. */
function nearby({ expression: { tree, variable }, point, side }) {
  const offsets = side === 'both' ? [0.001, -0.001] : [side === 'left' ? -0.001 : 0.001];
  const xs = Number.isFinite(point.approx)
    ? offsets.map((offset) => point.approx + offset)
    : [Math.sign(point.approx) * 1000];
  const probes = xs.map((x) => [x, measure(tree, variable, x).value]).filter(([, y]) => Number.isFinite(y));
  return probes.length
    ? W.list(...probes.map(([x, y]) => W.eq(W.apply(W.sym('f'), W.rounded(x, { decimals: 3 })), W.rounded(y))))
    : undefined;
}

function judgeLimitValue({ statement, tree }, solution) {
  const { limit } = solution.values;
  const wanted = INFINITIES[limit] ?? limit;
  if (statement)
    return wanted === 'none'
      ? CORRECT
      : Number.isFinite(wanted)
        ? incorrect('attempt.limitExists')
        : cannotTell('attempt.sayWhichInfinity');
  if (wanted === 'none') return incorrect('attempt.notSettling');
  const got = evaluateConstant(tree);
  if (Number.isFinite(got) && Number.isFinite(wanted)) return judgeNumber(tree, wanted, solution);
  if (overflows(tree)) return cannotTell();
  return got === wanted ? CORRECT : incorrect(got > wanted ? 'attempt.tooLarge' : 'attempt.tooSmall');
}

export function judgeLimit(attempt, values, solution) {
  if (solution.status !== 'ok') return cannotTell();
  const judged = judgeLimitValue(attempt, solution);
  return judged.verdict === 'incorrect' ? { ...judged, evidence: nearby(values) } : judged;
}

/** The infinity that a divergent integral runs to, where its integrand keeps one sign. */
function direction({ expression: { tree, variable }, lower, upper }) {
  const f = compile(tree, variable);
  const [from, to] = [lower.approx, upper.approx].map(Math.atan);
  const signs = new Set(
    Array.from({ length: SIGN_SAMPLES }, (_, i) =>
      Math.sign(f(Math.tan(from + ((to - from) * (i + 0.5)) / SIGN_SAMPLES))),
    ).filter(Boolean),
  );
  return signs.size === 1 ? [...signs][0] * Math.sign(to - from) * Infinity : undefined;
}

export function judgeDefinite({ statement, tree }, values, solution) {
  const { value, diverges } = solution.values;
  if (solution.status !== 'ok' || (tree && overflows(tree))) return cannotTell();
  const got = statement ? Infinity : evaluateConstant(tree);
  if (!diverges) return Number.isFinite(got) ? judgeNumber(tree, value, solution) : incorrect('attempt.converges');
  if (statement) return CORRECT;
  if (Number.isFinite(got)) return incorrect('attempt.improper');
  const wanted = direction(values);
  return wanted === undefined
    ? cannotTell('attempt.sayDiverges')
    : wanted === got
      ? CORRECT
      : incorrect('attempt.wrongSign');
}

// Judges a derivative or an antiderivative against the problem itself, so it needs no solution.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { measure } from '../../expr/measure.js';
import { mentions, plugIn } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ascending } from '../../numeric/signChanges.js';
import { zeroSearch } from '../../numeric/zeroSearch.js';
import { agreesAt, holdsAcrossDomain } from '../../steps/compare.js';
import { isRightToItsDigits } from './decimals.js';
import { CORRECT, cannotTell, incorrect } from './verdict.js';

// Tried first for a counterexample, since the student can check them by hand.
const EASY_POINTS = [1, 2, -1, 0.5, -2, 3];
// Two, since x³/C is right for one value of C.
const CONSTANTS = [W.num(3), W.num(7)];
const MAX_CORNERS = 24;

/** A point between each two corners or edges of the domain, and past the outermost, however close they lie. */
function betweenCorners(tree, variable) {
  const all = zeroSearch(variable, -Infinity, Infinity).singular(tree);
  const corners = ascending(all.sort((a, b) => Math.abs(a) - Math.abs(b)).slice(0, MAX_CORNERS));
  const beside = (x, next, way) => x + 0.3719 * (next === undefined ? way * (1 + Math.abs(x)) : next - x);
  return corners.flatMap((x, i) => [beside(x, corners[i - 1], -1), beside(x, corners[i + 1], 1)]);
}

/** Compares `view(attempt)` with `reference` across the latter's domain. Returns {holds, x}, where x is a counterexample. */
function compare(reference, attempt, view, variable) {
  let counterexample;
  function verdictAt(x) {
    const verdict = agreesAt(reference, view(attempt), variable, x);
    if (verdict !== false) return verdict;
    const wanted = measure(reference, variable, x);
    if (isRightToItsDigits(attempt, (tree) => measure(view(tree), variable, x).value, wanted.value, 16 * wanted.error))
      return true;
    counterexample = x;
    return false;
  }
  const problem = reference.type === 'derivative' ? reference.args[0] : reference;
  const usually = holdsAcrossDomain(W.add(reference, attempt), verdictAt);
  const failsOnAPiece = () => betweenCorners(W.add(problem, attempt), variable).some((x) => verdictAt(x) === false);
  const holds = usually === false || failsOnAPiece() ? false : usually;
  // An easy point alone proves nothing: a right answer may have a removable gap just there.
  const isDefined = (x) => !Number.isNaN(measure(view(attempt), variable, x).value);
  const easy = holds === false ? EASY_POINTS.find((x) => isDefined(x) && verdictAt(x) === false) : undefined;
  return { holds, x: easy ?? counterexample };
}

function judge(reference, attempt, view, variable, explain) {
  const { holds, x } = compare(reference, attempt, view, variable);
  if (holds !== false) return holds ? CORRECT : cannotTell();
  const point = W.eq(W.sym(variable), Number.isInteger(x) ? W.num(x) : W.rounded(x));
  const [got, wanted] = [view(attempt), reference].map((tree) => measure(tree, variable, x).value);
  return Number.isNaN(got)
    ? incorrect('attempt.undefinedAt', { point })
    : explain({ point, got: W.rounded(got), wanted: W.rounded(wanted) });
}

export const judgeDerivative = (attempt, { tree, variable }, order) =>
  judge(
    W.derivative(tree, variable, order),
    attempt,
    (answer) => answer,
    variable,
    (params) => incorrect('attempt.wrongDerivative', params),
  );

export function judgeAntiderivative(typed, { tree, variable }) {
  const hasConstant = variable !== 'c' && mentions(typed, 'c');
  const attempts = hasConstant ? CONSTANTS.map((value) => plugIn(typed, 'c', value)) : [typed];
  function explain(params) {
    const derivative = toWritten(differentiate(toCanonical(typed), C.sym(variable)));
    return incorrect('attempt.wrongAntiderivative', { ...params, derivative });
  }
  const view = (answer) => W.derivative(answer, variable);
  const verdicts = attempts.map((attempt) => judge(tree, attempt, view, variable, explain));
  return verdicts.find((verdict) => verdict !== CORRECT) ?? CORRECT;
}

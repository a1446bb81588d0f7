// Judges the solutions that a student gives for an equation.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { evaluateConstant } from '../../expr/compile.js';
import { measure } from '../../expr/measure.js';
import { collect, mapArgs, plugIn, replace, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { compareMeasures } from '../../steps/compare.js';
import { FEWEST_DIGITS, isRightToItsDigits } from './decimals.js';
import { CORRECT, cannotTell, incorrect } from './verdict.js';

function alternatives(tree) {
  const [sign] = collect(tree, (node) => node.type === 'pm');
  return sign
    ? [sign.args[0], W.neg(sign.args[0])].flatMap((choice) => alternatives(replace(tree, sign, choice)))
    : [tree];
}

/** √(−7) becomes √7·i. */
function withImaginaryRoots(tree) {
  const inner = mapArgs(tree, withImaginaryRoots);
  return inner.name === 'sqrt' && evaluateConstant(inner.args[0]) < 0
    ? W.mul(W.sqrt(W.neg(inner.args[0])), W.I)
    : inner;
}

/** The real part (0) or the imaginary part (1). */
function part(tree, index) {
  const terms = C.termsOf(expand(toCanonical(tree))).filter((term) => C.contains(term, C.I) === (index === 1));
  return C.toNumber(index === 1 ? C.add(...terms.map((term) => C.div(term, C.I))) : C.add(...terms));
}

function isRoot(tree, root, fewestDigits) {
  const noise = 1e-11 * Math.hypot(...root) + 16 * (measure(tree).error || 0);
  return root.every((wanted, index) =>
    isRightToItsDigits(tree, (other) => part(other, index), wanted, noise, fewestDigits),
  );
}

/** Puts a real value into the equation, to show the student where it fails. */
function bySubstitution(tree, equation, variable) {
  const value = W.eq(W.sym(variable), tree);
  const sides = equation.args.map((side) => measure(plugIn(side, variable, tree)));
  if (sides.some((side) => Number.isNaN(side.value) && !side.doubtful)) return incorrect('attempt.excluded', { value });
  const [left, right] = sides.map((side) => W.rounded(side.value));
  return compareMeasures(...sides) ? incorrect('attempt.sidesDiffer', { value, left, right }) : undefined;
}

function judgeStatement(statement, { roots = [], solutions }) {
  if (statement === solutions) return CORRECT;
  if (statement === 'all') return incorrect('attempt.notEveryNumber');
  return roots.length > 0 && roots.every(([, imaginary]) => imaginary !== 0)
    ? cannotTell('attempt.complexToo')
    : incorrect('attempt.hasSolution');
}

export function judgeRoots({ statement, trees = [] }, { status, problem, values }) {
  const [{ name: variable } = { name: 'x' }] = collect(problem, (node) => node.type === 'sym');
  const given = trees.flatMap(alternatives).map(withImaginaryRoots);
  const exact = given.filter((tree) => !some(tree, (node) => node.text));
  const failure = () => exact.map((tree) => bySubstitution(tree, problem, variable)).find(Boolean);
  if (status !== 'ok') return failure() ?? cannotTell();
  if (statement) return judgeStatement(statement, values);
  if (values.solutions === 'all') return incorrect('attempt.missingRoot');
  if (given.some((tree) => Number.isNaN(part(tree, 0) + part(tree, 1)))) return cannotTell();

  const { roots = [] } = values;
  const stray = given.find((tree) => !roots.some((root) => isRoot(tree, root)));
  if (stray && roots.some((root) => isRoot(stray, root, 1)))
    return incorrect('attempt.fewDigits', { digits: FEWEST_DIGITS });
  if (stray)
    return (
      bySubstitution(stray, problem, variable) ?? incorrect('attempt.notARoot', { value: W.eq(W.sym(variable), stray) })
    );
  const complete = given.length >= roots.length && roots.every((root) => given.some((tree) => isRoot(tree, root)));
  return complete ? (failure() ?? CORRECT) : incorrect('attempt.missingRoot');
}

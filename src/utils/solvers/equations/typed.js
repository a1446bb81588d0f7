// An equation as a textbook prints it. `equation` is {tree, variable, sides}, with the sides as they were typed.
import { ifDefined, withinBudget } from '../../number/budget.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { collectTerms, toStandardForm } from './balance.js';
import { multiplyFactors, multiplyOut } from './brackets.js';
import { clearFractions } from './clearFractions.js';
import { conclude, ifDecided, unsolved } from './conclude.js';
import { checkRoots } from './exclusions.js';
import { writeFactors } from './factors.js';
import { noteAlreadySolved } from './linear.js';
import { methodFor } from './methods.js';
import { reduceEquation, sidesOf } from './reduction.js';
import { realValues, withDoubles } from './roots.js';
import { ZERO } from './writer.js';

const PREVIEW_BUDGET = 50000;

// The method picker asks about each method, and then Solve needs the same reduction.
const reductions = new WeakMap();

function reductionOf(equation) {
  if (!reductions.has(equation)) reductions.set(equation, reduceEquation(equation));
  return reductions.get(equation);
}

export function methodSuits(method, equation) {
  const suits = () => {
    const { coefficients, shortcuts } = reductionOf(equation);
    return coefficients?.length === 3 && (Boolean(shortcuts[method.name]) || method.applies(coefficients));
  };
  return Boolean(ifDecided(() => ifDefined(() => withinBudget(PREVIEW_BUDGET, suits))));
}

/** Multiplies out and collects, and returns the sides. */
function toPolynomials(work, write, division) {
  multiplyOut(work, write);
  // Fractions inside a bracket only come to light now.
  clearFractions(work, write);
  multiplyFactors(work, write);
  const sides = sidesOf(work.line, write.unknown);
  collectTerms(work, write, sides);
  if (!division) return sides;

  toStandardForm(work, write, sides);
  const factors = writeFactors(division.removed);
  const factor = W.mul(...factors);
  const rest = write.polynomial(division.rest);
  const factored = division.rest.length > 1 ? W.mul(...factors, rest) : write.multiple(division.rest[0], ...factors);
  work
    .step('equations.fractions.factor', {}, W.eq(factored, ZERO))
    .step('equations.exclude.divide', { factor }, W.eq(rest, ZERO));
  return { left: division.rest, right: [] };
}

function explainClearing() {
  const [top, bottom, other] = [...'PQR'].map(W.sym);
  const cleared = W.list(W.eq(top, W.mul(other, bottom)), W.relation(bottom, '≠', ZERO));
  return { text: msg('equations.method.rational'), formula: W.relation(W.eq(W.div(top, bottom), other), '→', cleared) };
}

function solve(equation, methodName) {
  const { refusal, write, work: reduced, exclusions, division, coefficients, shortcuts } = reductionOf(equation);
  if (refusal) return unsolved(refusal);
  const x = write.unknown;
  const work = reduced.aside();
  const method = methodFor(coefficients, methodName);
  const found =
    shortcuts[method.name]?.(work, write) ?? method.solve(work, write, toPolynomials(work, write, division));
  const candidates = withDoubles(found, coefficients);
  const answer = exclusions && !found.outcome ? checkRoots(work, x, equation.tree, candidates, exclusions) : candidates;
  if (reduced.steps.length + work.steps.length === 0) noteAlreadySolved(work, equation.tree);

  const solution = conclude(equation.tree, x, { ...answer, conditions: exclusions?.conditions });
  return {
    ...solution,
    method: exclusions ? explainClearing() : method.explain(x),
    steps: [...reduced.steps, ...work.steps],
    viz: {
      kind: 'bothSides',
      sides: equation.tree.args,
      variable: x.name,
      roots: realValues(answer.roots),
      complexRoots: answer.roots.map(({ approx }) => approx).filter(([, im]) => im !== 0),
      excluded: exclusions?.values ?? [],
      everywhere: answer.outcome === 'all' ? solution.results[0].text : undefined,
    },
  };
}

export function solveTyped(equation, methodName) {
  const solution = ifDecided(() => solve(equation, methodName)) ?? unsolved('equations.undecided');
  if (solution.status !== 'unsolved') return solution;
  return { ...solution, offer: { label: msg('equations.unsupported.plot'), plot: equation.sides } };
}

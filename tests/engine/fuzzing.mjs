// Runs seeded random inputs through every parser, solver and renderer. `npm run fuzz` does a long run.
import assert from 'node:assert/strict';
import { fuzzRequest } from '../../scripts/lib/fuzzInputs.mjs';
import { createRandom } from '../../scripts/lib/problems.mjs';
import { toNumber } from '../../src/utils/algebra/canonical.js';
import { toCanonical } from '../../src/utils/algebra/toCanonical.js';
import { judgeAttempt, readAttempt } from '../../src/utils/calculators/answerChecks.js';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs, solve } from '../../src/utils/calculators/run.js';
import { msg } from '../../src/utils/expr/message.js';
import { sameTree, some } from '../../src/utils/expr/traverse.js';
import { isNode } from '../../src/utils/expr/written.js';
import { solutionText } from '../../src/utils/notation/solutionText.js';
import { typeset } from '../../src/utils/notation/typeset/index.js';
import { withinBudget } from '../../src/utils/number/budget.js';
import { changedPaths } from '../../src/utils/steps/changed.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { english } from './support.mjs';

const CHECKING_BUDGET = 300000;

const numbersIn = (value) =>
  value instanceof Object ? Object.values(value).flatMap(numbersIn) : typeof value === 'number' ? [value] : [];

function show(content, marks) {
  english.spoken(content);
  if (isNode(content))
    assert.ok(Number.isFinite(typeset(content, { marks, maxWidth: 12000 }).width), 'A line cannot be typeset');
}

/** Whether the answer is exact, truly too large for a double, and shown with no decimal that overflowed. */
function isPastDoubles({ exact, estimate, results, values }) {
  if (!exact || estimate) return false;
  const size = toNumber(toCanonical(exact));
  const showsOverflow = (node) => node.type === 'rounded' && numbersIn([node.value]).some((n) => !Number.isFinite(n));
  return (
    Math.abs(size) === Infinity &&
    numbersIn(values).every((value) => value === size) &&
    results.every(({ math }) => !some(math, showsOverflow) && some(math, (node) => sameTree(node, exact)))
  );
}

function examine(solution) {
  assert.ok(solution.results.length > 0, 'No result');
  assert.ok(numbersIn(solution.values).every(Number.isFinite) || isPastDoubles(solution), 'A value is not finite');
  assert.doesNotMatch(solutionText(solution, english), /NaN|Infinity|\[object|[=≈] \?/, 'The text shows a non-number');
  for (const content of [solution.problem, solution.method?.text, ...solution.results.map(({ math }) => math)])
    if (content) show(content);
  for (const step of allSteps(solution.steps)) {
    english.spoken(msg(step.rule, step.params));
    if (step.after) show(step.after, changedPaths(step));
    assert.notEqual(
      withinBudget(CHECKING_BUDGET, () => checkStep(step)),
      false,
      `A ${step.rule} step fails its check`,
    );
  }
}

/** Returns the outcome's name and the engine's time, or throws. */
export function tryRequest({ calculator: key, inputs, locale }) {
  const calculator = findCalculator(key);
  const start = performance.now();
  const { values, errors, valid } = readInputs(calculator, inputs, locale);
  const solution = valid && solve(calculator, values);
  const ms = performance.now() - start;
  for (const [name, { reason, position = 0 }] of Object.entries(errors)) {
    english.spoken(reason);
    assert.ok(position >= 0 && position <= (inputs[name] ?? '').length, 'An error points outside the text');
  }
  if (solution) examine(solution);
  if (solution && inputs.attempt) {
    const { attempt, error } = readAttempt(calculator, values, inputs.attempt, locale);
    if (attempt) show(attempt.shown);
    english.spoken((error ?? judgeAttempt(calculator, values, attempt)).reason ?? '');
  }
  return { status: solution.status ?? 'invalid', ms };
}

/** Returns {counts, faults, slowest}. Input `i` depends only on `i`, so a fault can be run again alone. */
export function fuzz(first, count) {
  const counts = { ok: 0, unsolved: 0, invalid: 0 };
  const faults = [];
  let slowest = { ms: 0 };
  for (let seed = first; seed < first + count; seed++) {
    const request = fuzzRequest(createRandom(Math.imul(seed, 2654435761)));
    try {
      const { status, ms } = tryRequest(request);
      counts[status]++;
      if (ms > slowest.ms) slowest = { ms, ...request };
    } catch (error) {
      faults.push({
        seed,
        ...request,
        fault: error.message.split('\n')[0],
        at: error.stack
          .split('\n')
          .find((line) => line.includes('/src/'))
          ?.replace(/.*\/src\//, ''),
      });
    }
  }
  return { counts, faults, slowest };
}

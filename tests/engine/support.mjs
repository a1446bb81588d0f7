import assert from 'node:assert/strict';
import { toCanonical } from '../../src/utils/algebra/toCanonical.js';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs, solve } from '../../src/utils/calculators/run.js';
import { msg } from '../../src/utils/expr/message.js';
import { parse } from '../../src/utils/expr/parse.js';
import { i18n } from '../../src/utils/i18n/index.js';
import { solutionText } from '../../src/utils/notation/solutionText.js';
import { createWording } from '../../src/utils/notation/wording.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';

/** Options for fast-check, fixed so that a failure can be run again. */
export const seeded = (numRuns) => ({ seed: 20270106, numRuns });

function strictT(key, options) {
  assert.ok(i18n.exists(key, options), `The catalog has no ${key}`);
  const sentence = i18n.t(key, options);
  assert.doesNotMatch(sentence, /\{\{/, `A parameter of ${key} is missing`);
  return sentence;
}

/** English wording that fails on a missing key or parameter. */
export const english = createWording(strictT, { locale: 'en-US' });

export const written = (text, options) => parse(text, options).tree;
export const canonical = (text, options) => toCanonical(written(text, options));

/** Solves as the screen does, and fails if the inputs are refused. */
export function solved(key, inputs, locale = 'en-US') {
  const calculator = findCalculator(key);
  const { values, errors, valid } = readInputs(calculator, inputs, locale);
  assert.ok(valid, `Refused ${JSON.stringify(inputs)}: ${Object.values(errors).map(({ reason }) => reason.key)}`);
  return solve(calculator, values);
}

/** The first error of inputs that must be refused, as {field, key, message, position}. */
export function refusal(key, inputs, locale = 'en-US') {
  const { errors, valid } = readInputs(findCalculator(key), inputs, locale);
  assert.ok(!valid, `Accepted ${JSON.stringify(inputs)}`);
  const [[field, { reason, position }]] = Object.entries(errors);
  return { field, key: reason.key, message: english.text(reason), position };
}

/** Every step and sub-step passes the checker, and the whole solution can be put into words. */
export function assertSound(solution) {
  const text = solutionText(solution, english);
  if (solution.method) english.spoken(solution.method.text);
  for (const step of allSteps(solution.steps)) {
    const sentence = english.text(msg(step.rule, step.params));
    assert.equal(checkStep(step), true, `"${sentence}" (${step.claim}) in\n${text}`);
    if (step.after) english.spoken(step.after);
  }
}

export function assertClose(got, wanted, tolerance = 1e-12) {
  assert.ok(
    Math.abs(got - wanted) <= tolerance * (Math.abs(wanted) || 1),
    `${got} is not within ${tolerance} of ${wanted}`,
  );
}

// A solve with no wording and no packages, so that Node and Hermes can run the very same code.
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs, solve } from '../../src/utils/calculators/run.js';
import { toPlain } from '../../src/utils/notation/plain.js';
import { typeset } from '../../src/utils/notation/typeset/index.js';
import { allSteps } from '../../src/utils/steps/derivation.js';

/** Reads the inputs, solves, checks the answer and builds every step. */
export function solveRequest({ calculator: key, inputs, locale = 'en-US' }) {
  const calculator = findCalculator(key);
  const { values, errors, valid } = readInputs(calculator, inputs, locale);
  return valid ? solve(calculator, values) : { status: 'invalid', errors };
}

/** What must be the same on every JavaScript engine. */
export function outcome(request) {
  const { status, errors = {}, values = {}, results = [], steps = [] } = solveRequest(request);
  const shown = results.flatMap(({ math }) => math ?? []);
  return {
    status,
    errors: Object.values(errors).map(({ reason, position }) => `${reason.key} ${position}`),
    rules: allSteps(steps).map(({ rule }) => rule),
    results: shown.map((math) => toPlain(math)),
    widths: shown.map((math) => typeset(math).width),
    values,
  };
}

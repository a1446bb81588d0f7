// Reads a calculator's inputs and solves them, each within its work budget.
import { OUT_OF_BUDGET, ifDefined, withinBudget } from '../number/budget.js';
import { IGNORED, normalizeCharacters } from '../expr/characters.js';
import { InputError, msg } from '../expr/message.js';

const READ_BUDGET = 2000000;
const SOLVE_BUDGET = 400000;
const BLANK = new RegExp(`^[\\s${IGNORED}]*$`);

export const isBlank = (text = '') => BLANK.test(normalizeCharacters(text));

function guarded(read, onError) {
  try {
    const outcome = ifDefined(() => withinBudget(READ_BUDGET, () => ({ value: read() })) ?? OUT_OF_BUDGET);
    if (outcome && outcome !== OUT_OF_BUDGET) return outcome.value;
    throw new InputError(msg(outcome ? 'solution.tooBig' : 'input.undefinedValue'));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    onError({ reason: error.reason, position: error.position, length: error.length });
    return undefined;
  }
}

/**
 * Returns {values, errors, valid}. `errors` maps a field's name to {reason, position?, length?, blank?}.
 * An optional field left blank has no value. The calculator's `validate` then checks the fields against each other.
 */
export function readInputs({ fields, validate }, inputs, locale) {
  const values = {};
  const errors = {};
  for (const { name, kind, optional, read } of fields) {
    const text = inputs[name] ?? '';
    if (kind === 'choice' || !isBlank(text))
      values[name] = guarded(
        () => read(text, { locale, values }),
        (error) => (errors[name] = error),
      );
    else if (!optional) errors[name] = { reason: msg('input.empty'), blank: true };
  }
  const isValid = () => Object.keys(errors).length === 0;
  if (validate && isValid()) {
    const fault = guarded(
      () => validate(values),
      (error) => (errors[fields[0].name] = error),
    );
    if (fault) errors[fault.field] = fault;
  }
  return { values, errors, valid: isValid() };
}

const unsolved = (key) => ({ status: 'unsolved', results: [{ text: msg(key) }] });

/** Solves valid `values`. docs/architecture.md describes the solution. */
export function solve(calculator, values) {
  const solution =
    ifDefined(
      () =>
        withinBudget(calculator.budget ?? SOLVE_BUDGET, () => calculator.solve(values)) ?? unsolved('solution.tooBig'),
    ) ?? unsolved('solution.undefined');
  const problem = calculator.problem(values);
  return Object.assign(
    { status: 'ok', problem, steps: [], results: [], warnings: [], values: {}, estimate: false },
    solution,
  );
}

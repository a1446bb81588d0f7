import { useEffect, useMemo, useState } from 'react';
import { useLatest, useWording } from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { saveSession } from '../redux/sessions.js';
import { readInputs, solve } from '../utils/calculators/run.js';

const WARM_UP_AFTER_MS = 500;

/** The inputs that are this calculator's, with a choice that the settings make filled in. */
function ownInputs({ fields }, inputs, settings) {
  const entries = fields.map(({ name, setting }) => [name, inputs[name] ?? settings[setting]]);
  return Object.fromEntries(entries.filter(([, text]) => typeof text === 'string'));
}

function solvedIfValid(calculator, inputs, locale) {
  const { values, valid } = readInputs(calculator, inputs, locale);
  return valid ? { values, solution: solve(calculator, values) } : undefined;
}

/** A solver's first run is several times slower than later ones, so it is spent on an example while the form is read. */
function useWarmSolver(calculator) {
  useEffect(() => {
    const timer = setTimeout(solvedIfValid, WARM_UP_AFTER_MS, calculator, calculator.examples[0], 'en');
    return () => clearTimeout(timer);
  }, [calculator]);
}

/**
 * One calculator's form and solution. `draft` is {inputs, locale?, reopened?}, kept by the screen so that it survives
 * a change of calculator; `locale` is set where the inputs were written in another language's notation.
 * The functions returned never change, so typing redraws neither the other fields nor the solution.
 */
export function useCalculator(calculator, draft, setDraft) {
  const settings = useSlice('settings');
  const dispatch = useDispatch();
  const wording = useWording();
  const locale = draft.locale ?? wording.format.locale;
  const inputs = useMemo(() => ownInputs(calculator, draft.inputs, settings), [calculator, draft.inputs, settings]);
  const reading = useMemo(() => readInputs(calculator, inputs, locale), [calculator, inputs, locale]);
  const [solved, setSolved] = useState(() =>
    draft.reopened ? { ...solvedIfValid(calculator, inputs, locale), inputs, count: 0 } : { count: 0 },
  );
  useWarmSolver(calculator);

  function show(problemInputs, problemLocale, outcome) {
    if (!outcome) return;
    setSolved({ ...outcome, inputs: problemInputs, locale: problemLocale, count: solved.count + 1 });
    const math = outcome.solution.results[0]?.math;
    dispatch(
      saveSession({
        calculatorKey: calculator.key,
        inputs: problemInputs,
        locale: problemLocale,
        resultSummary: math ? wording.text(math) : '',
      }),
    );
  }

  function solveWith(base, changes, notation) {
    const next = { ...base, ...changes };
    setDraft({ inputs: next, locale: notation });
    show(next, notation, solvedIfValid(calculator, next, notation));
  }

  const outdated =
    Boolean(solved.solution) && calculator.fields.some(({ name }) => solved.inputs[name] !== inputs[name]);
  return {
    inputs,
    reading,
    solved,
    outdated,
    solveVariant: useLatest((changes) => solveWith(solved.inputs, changes, solved.locale ?? locale)),
    submit: useLatest(() =>
      show(inputs, locale, { values: reading.values, solution: solve(calculator, reading.values) }),
    ),
    change: useLatest(({ name, kind }, text) => {
      if (kind !== 'choice') setDraft({ inputs: { ...draft.inputs, [name]: text } });
      else if (solved.solution && !outdated) solveWith(inputs, { [name]: text }, locale);
      else setDraft({ inputs: { ...draft.inputs, [name]: text }, locale: draft.locale });
    }),
  };
}

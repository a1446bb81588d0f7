import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWording } from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { saveSession } from '../redux/sessions.js';
import { readInputs, solve } from '../utils/calculators/run.js';

/** The inputs that are this calculator's, with a choice that the settings make filled in. */
function ownInputs({ fields }, inputs, settings) {
  const entries = fields.map(({ name, setting }) => [name, inputs[name] ?? settings[setting]]);
  return Object.fromEntries(entries.filter(([, text]) => typeof text === 'string'));
}

function solvedIfValid(calculator, inputs, locale) {
  const { values, valid } = readInputs(calculator, inputs, locale);
  return valid ? { values, solution: solve(calculator, values) } : undefined;
}

/**
 * One calculator's form and solution. `draft` is {inputs, locale?, reopened?}, kept by the screen so that it survives
 * a change of calculator; `locale` is set where the inputs were written in another language's notation.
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

  // Stable, so that typing does not redraw the solution below.
  const latest = useRef(undefined);
  useEffect(() => {
    latest.current = (changes) => solveWith(solved.inputs, changes, solved.locale ?? locale);
  });
  const solveVariant = useCallback((changes) => latest.current(changes), []);

  const outdated =
    Boolean(solved.solution) && calculator.fields.some(({ name }) => solved.inputs[name] !== inputs[name]);
  return {
    inputs,
    reading,
    solved,
    outdated,
    solveVariant,
    submit: () => show(inputs, locale, { values: reading.values, solution: solve(calculator, reading.values) }),
    change({ name, kind }, text) {
      if (kind !== 'choice') setDraft({ inputs: { ...draft.inputs, [name]: text } });
      else if (solved.solution && !outdated) solveWith(inputs, { [name]: text }, locale);
      else setDraft({ inputs: { ...draft.inputs, [name]: text }, locale: draft.locale });
    },
  };
}

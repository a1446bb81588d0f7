import { useDeferredValue, useMemo } from 'react';
import { findCalculator } from '../../utils/calculators/registry.js';
import { readInputs, solve } from '../../utils/calculators/run.js';
import { compile } from '../../utils/expr/compile.js';
import * as W from '../../utils/expr/written.js';
import { withEqualHeight } from '../../utils/plot/viewport.js';
import { pointsOfInterest } from '../../utils/solvers/graph/features.js';
import { describeGraph } from '../../utils/solvers/graph/summary.js';
import { useWording } from '../ui/index.js';

const LETTERS = 'fghpqr';
const calculator = findCalculator('graph/evaluate');
export const [EXPRESSION_FIELD, X_FIELD] = calculator.fields;

function readField(field, text, locale) {
  const { values, errors } = readInputs({ fields: [field] }, { [field.name]: text }, locale);
  const error = errors[field.name];
  return { value: values[field.name], error: error?.blank ? undefined : error };
}

/** Each function is read by itself, so one bad expression leaves the others drawn. */
function readRow(entry, locale) {
  const { value, error } = readField(EXPRESSION_FIELD, entry.expression, locale);
  const row = { ...entry, name: W.sym(LETTERS[entry.slot]), error };
  if (!value) return row;
  const definition = W.eq(W.apply(row.name, W.sym(value.variable)), value.tree);
  return { ...row, ...value, f: compile(value.tree, value.variable), definition };
}

/** All that the Graph tab shows, worked out from its stored state and the plot's `size`. */
export function useGraph({ functions, xMin, xMax, yMin, yMax, equalUnits, evalX, evalSlot }, size) {
  const { locale } = useWording().format;
  const rows = useMemo(() => functions.map((entry) => readRow(entry, locale)), [functions, locale]);
  const curves = useMemo(() => rows.filter(({ tree, visible }) => tree && visible), [rows]);
  const view = useMemo(() => {
    const stored = { xMin, xMax, yMin, yMax };
    return equalUnits ? withEqualHeight(stored, size.width, size.height) : stored;
  }, [xMin, xMax, yMin, yMax, equalUnits, size]);

  // The search is the slow part, so typing and drawing go first.
  const searched = useDeferredValue(useMemo(() => ({ curves, view }), [curves, view]));
  const { points, summary } = useMemo(() => {
    const found = pointsOfInterest(searched.curves, searched.view);
    return { points: found.points, summary: describeGraph(searched.curves, found, searched.view) };
  }, [searched]);

  const traced = curves.find(({ slot }) => slot === evalSlot) ?? curves[0];
  const evaluation = useMemo(() => {
    const { value: x, error } = readField(X_FIELD, evalX, locale);
    const solution = x && traced && solve(calculator, { expression: traced, x, name: traced.name });
    return { text: evalX, curve: traced, x: x?.approx, error, solution };
  }, [evalX, traced, locale]);

  return { rows, curves, view, points, summary, evaluation };
}

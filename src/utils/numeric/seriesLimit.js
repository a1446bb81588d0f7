// A one-sided limit as a double, read from the leading term of a series in doubles.
// Unlike a table of values it is not misled by cancellation, overflow or slow growth.
import { ifDefined, withinBudget } from '../number/budget.js';
import { DOUBLES, UNDECIDED } from '../algebra/series/coefficients.js';
import { withExpansion } from '../algebra/series/expansion.js';

export const OSCILLATES = 'oscillates';
export const NO_VALUES = 'noValues';

const BUDGET = 40000;
// An angle that grows without bound passes each of these again and again.
const PHASES = [0.7, 2.3, 4.1, 5.6, 0, Math.PI / 2, Math.PI, 1.5 * Math.PI];

/** Whether two limits, each a double or one of the words above, are the same. */
export const limitsAgree = (a, b, tolerance = 1e-9) =>
  a === b ||
  (Number.isFinite(a) && Number.isFinite(b) && Math.abs(a - b) <= tolerance * Math.max(Math.abs(a), Math.abs(b)));

function limitOf({ terms: [first], error }, M) {
  if (!first && error && M.trend(error) >= 0) throw UNDECIDED;
  if (!first || M.trend(first.m) < 0) return 0;
  return M.trend(first.m) > 0 ? first.c * Infinity : first.c;
}

function alongPhase(tree, where, phase) {
  let angles = [];
  function angleFor(term, M) {
    let place = angles.findIndex(({ m }) => M.compare(m, term.m) === 0);
    if (place < 0) place = angles.push(term) - 1;
    return (phase * (1 + place * Math.SQRT2) * term.c) / angles[place].c;
  }
  function read({ expand, M }) {
    angles = [];
    return limitOf(expand(tree), M);
  }
  const found = ifDefined(() => ({ value: withExpansion(DOUBLES, { ...where, angleFor }, read) }));
  return { value: found ? found.value : NO_VALUES, isPeriodic: angles.length > 0 };
}

/** `where` is as for withExpansion. Gives a double, OSCILLATES, NO_VALUES, or undefined where it cannot tell. */
export const seriesLimit = (tree, where) =>
  withinBudget(BUDGET, () => {
    const first = alongPhase(tree, where, PHASES[0]);
    if (!first.isPeriodic) return first.value;
    const values = [first.value, ...PHASES.slice(1).map((phase) => alongPhase(tree, where, phase).value)];
    const numbers = values.filter((value) => typeof value === 'number');
    if (numbers.some((value) => !limitsAgree(value, numbers[0]))) return OSCILLATES;
    return values.every((value) => limitsAgree(value, values[0])) ? values[0] : undefined;
  });

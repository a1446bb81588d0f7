// Work is counted, not timed, so that a problem gets the same answer on a slow phone as on a fast one.

/** Thrown when the work runs out. One shared object, since capturing a stack is slow on Hermes. */
export const OUT_OF_BUDGET = new Error('The work budget ran out');

/** Thrown for a value that does not exist over the reals, such as 1/0 or ln(−1). */
export const UNDEFINED = new Error('The value is undefined');

let remaining = Infinity;

/** Charges work. A unit is about one tree node built or one turn of a loop. */
export function spend(units = 1) {
  remaining -= units;
  if (remaining < 0) throw OUT_OF_BUDGET;
}

/**
 * Runs `work` on at most `units` of the current budget, and returns undefined if it needs more
 * or meets a number past the size cap. If the enclosing budget is the one that ran out, that still throws.
 */
export function withinBudget(units, work) {
  const reserve = Math.max(0, remaining - units);
  remaining = Math.min(remaining, units);
  try {
    return work();
  } catch (error) {
    if (error !== OUT_OF_BUDGET || (reserve === 0 && remaining < 0)) throw error;
    return undefined;
  } finally {
    remaining = reserve + Math.max(0, remaining);
  }
}

/** Returns what `work` computes, or undefined if that has no real value. */
export function ifDefined(work) {
  try {
    return work();
  } catch (error) {
    if (error !== UNDEFINED) throw error;
    return undefined;
  }
}

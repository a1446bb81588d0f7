// From a finished derivation to a solution, which is shown only if the checker finds no fault with its answer.
import { msg } from '../../expr/message.js';
import { sameSolutions } from '../../steps/claims/sameSolutions.js';
import { UNDECIDED } from './constants.js';
import { rootRows, rootsLine } from './roots.js';

export const unsolved = (key) => ({ status: 'unsolved', results: [{ text: msg(key) }] });

/** What `work` returns, or undefined if it meets a constant whose sign cannot be told. */
export function ifDecided(work) {
  try {
    return work();
  } catch (error) {
    if (error !== UNDECIDED) throw error;
    return undefined;
  }
}

function outcomeRow(x, { outcome, conditions }) {
  if (outcome === 'none') return { text: msg('equations.result.none') };
  return { text: conditions ? msg('equations.result.allBut', { x, conditions }) : msg('equations.result.all', { x }) };
}

/** `answer` is {roots} with their doubles, or has an `outcome` of all or none. */
export function conclude(equation, x, answer) {
  const { outcome, roots } = answer;
  const after = outcome ? undefined : rootsLine(x, roots);
  if (sameSolutions({ before: equation, after, outcome, variable: x.name }) === false) throw UNDECIDED;
  return {
    results: outcome ? [outcomeRow(x, answer)] : rootRows(x, answer),
    values: outcome ? { solutions: outcome } : { roots: roots.map(({ approx }) => approx) },
    roots: roots.map(({ tree }) => tree),
  };
}

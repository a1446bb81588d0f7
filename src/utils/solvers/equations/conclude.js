// From a finished derivation to a solution, which is shown only if the checker finds no fault with its answer.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { sameSolutions } from '../../steps/claims/sameSolutions.js';
import { UNDECIDED } from './constants.js';
import { rootRows, rootsLine } from './roots.js';

export const unsolved = (key) => ({ status: 'unsolved', results: [{ text: msg(key) }] });

/** What `work` returns, or `fallback` if it meets a constant whose sign cannot be told. */
export function ifDecided(work, fallback) {
  try {
    return work();
  } catch (error) {
    if (error !== UNDECIDED) throw error;
    return fallback;
  }
}

function outcomeRow(x, { outcome, exclusions }) {
  if (outcome === 'none') return { text: msg('equations.result.none') };
  return { text: exclusions ? msg('equations.result.allBut', { x, exclusions }) : msg('equations.result.all', { x }) };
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

export function explainLinear(x) {
  const [a, b] = (/^[ab]$/.test(x.name) ? ['m', 'n'] : ['a', 'b']).map(W.sym);
  return {
    text: msg('equations.method.linear', { x }),
    formula: W.relation(W.eq(W.add(W.mul(a, x), b), W.num(0)), '→', W.eq(x, W.neg(W.div(b, a)))),
  };
}

// Takes a typed equation as far as a polynomial one, which shows its degree and so the methods that apply.
import { mentions, rewrite, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { derive } from '../../steps/derivation.js';
import { differenceOf } from './balance.js';
import { workOutNumbers } from './brackets.js';
import { clearFractions, factorAndCancel } from './clearFractions.js';
import { divisorsIn, noteExclusions, splitOffExcluded } from './exclusions.js';
import { shortcutsFor } from './shortcuts.js';
import { toSingleFractions } from './singleFractions.js';
import { coefficientsIn, exponentOf, flatten } from './terms.js';
import { createWriter, hasDecimals } from './writer.js';

const MAX_WRITTEN_DEGREE = 12;

/** The highest power that multiplying out could reach, or NaN unless the unknown is only added, multiplied and divided. */
function writtenDegree(tree, x) {
  if (!mentions(tree, x.name)) return 0;
  const node = ungroup(tree);
  if (node.type === 'sym') return 1;
  const degrees = node.args.map((arg) => writtenDegree(arg, x));
  if (node.type === 'pow') return degrees[1] === 0 ? degrees[0] * Math.max(1, Math.abs(exponentOf(node))) : NaN;
  if (node.type === 'mul' || node.type === 'div') return degrees.reduce((a, b) => a + b);
  return ['relation', 'add', 'neg'].includes(node.type) ? Math.max(...degrees) : NaN;
}

export const sidesOf = (line, x) => ({ left: coefficientsIn(line.args[0], x), right: coefficientsIn(line.args[1], x) });

/** Returns the steps so far and what is known of the equation, or the key of a sentence as `refusal`. */
export function reduceEquation({ tree, variable }) {
  const x = W.sym(variable);
  const degree = writtenDegree(tree, x);
  if (Number.isNaN(degree)) return { refusal: 'equations.unsupported.kind' };
  if (degree > MAX_WRITTEN_DEGREE) return { refusal: 'equations.unsupported.degree' };

  const write = createWriter(x, hasDecimals(tree));
  // 0.50 and 0.5 are one number, which is not worth a step.
  const start = flatten(rewrite(tree, (node) => (node.type === 'num' ? write.number(C.num(node.value)) : undefined)));
  const divisors = divisorsIn(start, x);
  const work = derive(start, { claim: 'sameSolutions', variable, nonZero: divisors });
  const exclusions = noteExclusions(work, write, divisors);
  workOutNumbers(work, write);
  toSingleFractions(work, write);
  factorAndCancel(work, write);
  clearFractions(work, write);

  const difference = differenceOf(sidesOf(work.line, x));
  const division = difference.length > 3 && exclusions ? splitOffExcluded(write, difference, exclusions) : undefined;
  const coefficients = division?.rest ?? difference;
  if (coefficients.length > 3) return { refusal: 'equations.unsupported.degree' };
  const shortcuts = difference.length === 3 ? shortcutsFor(work.line, x) : {};
  return { write, work, exclusions, division, coefficients, shortcuts };
}

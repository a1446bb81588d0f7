// Every matrix method works on cells {value, tree} through one of three arithmetics, the most exact that copes.
import { withinBudget } from '../../../number/budget.js';
import * as Q from '../../../number/rational.js';
import * as C from '../../../algebra/canonical.js';
import { some } from '../../../expr/traverse.js';
import { decimals } from './decimals.js';
import { fractions } from './fractions.js';
import { symbolic } from './symbolic.js';

const SYMBOLIC_BUDGET = 40000;

/** Lifts an arithmetic on values to one on cells. `plain` is for work whose parts are never shown. */
function onCells(plain) {
  const cell = (value) => ({ value, tree: plain.write(value) });
  const of = (fraction) => cell(plain.fromFraction(fraction));
  return {
    plain,
    exact: plain.exact,
    cell,
    of,
    zero: of(Q.ZERO),
    one: of(Q.ONE),
    add: (a, b) => cell(plain.add(a.value, b.value)),
    sub: (a, b) => cell(plain.add(a.value, plain.neg(b.value))),
    mul: (a, b) => cell(plain.mul(a.value, b.value)),
    div: (a, b) => cell(plain.div(a.value, b.value)),
    neg: (a) => cell(plain.neg(a.value)),
    isZero: (a) => plain.sign(a.value) === 0,
    toFraction: (a) => plain.toFraction(a.value),
    toNumber: (a) => plain.toNumber(a.value),
  };
}

function typedInDecimals(entries) {
  const has = (test) => entries.some(({ tree }) => some(tree, test));
  return (
    has((node) => node.text || (node.type === 'pow' && node.args[0].value?.n === 10)) &&
    !has(({ type }) => type === 'div')
  );
}

/** Gives `solve(arithmetic, ...matrices)` the matrices as rows of cells, and marks its solution if that is only numerical. */
export function withArithmetic(matrices, solve) {
  const solveIn = (plain) => {
    const arithmetic = onCells(plain);
    const toCell = (entry) => Object.assign(arithmetic.cell(plain.read(entry)), { typed: entry.tree });
    const solution = solve(arithmetic, ...matrices.map(({ rows }) => rows.map((row) => row.map(toCell))));
    const { estimate = false, warnings = [] } = solution;
    return { ...solution, estimate: estimate || !plain.exact, warnings: [...warnings, ...plain.remarks()] };
  };
  const entries = [].concat(...matrices.flatMap(({ rows }) => rows));
  if (entries.every(({ exact }) => C.isNum(exact))) return solveIn(fractions(typedInDecimals(entries)));
  return withinBudget(SYMBOLIC_BUDGET, () => solveIn(symbolic)) ?? solveIn(decimals(entries));
}

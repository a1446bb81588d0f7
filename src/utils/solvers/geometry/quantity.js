// A quantity is {exact?, approx, tree, decimal?}: its canonical value where known, a double, how it is written,
// and the decimal to show after that where it adds something.
import { OUT_OF_BUDGET } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { writeConstant } from '../../algebra/writeConstant.js';
import { rewrite, sameTree, some, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { decimalOf } from '../../steps/result.js';

const MAX_WRITTEN_SIZE = 22;
const LONG_NUMBER = /\d{14}/;
const THREE = Q.of(3);

const isPlainNumber = (tree) =>
  tree.type === 'neg' ? isPlainNumber(tree.args[0]) : tree.type === 'num' || tree.type === 'rounded';

/** Whether an exact form is short enough to be of use to a reader. */
export const isReadable = (exact) => C.size(exact) <= MAX_WRITTEN_SIZE && !LONG_NUMBER.test(exact.key);

/** A problem typed in decimals is worked in decimals. */
export const usesDecimals = (inputs) =>
  inputs.some(({ tree }) => some(tree, (node) => node.type === 'num' && !Q.isInteger(node.value)));

const hasRoot = (a) => (a.kind === 'pow' && !C.isInteger(a.args[1])) || a.args.some(hasRoot);

/** 25π/4 as 6.25π, and 125π/6 as 62.5π/3. */
function termInDecimals(term) {
  if (term.type !== 'div' || term.args[1].type !== 'num') return undefined;
  const factors = term.args[0].type === 'mul' ? term.args[0].args : [term.args[0]];
  const [whole, ...rest] = factors[0].type === 'num' ? factors : [W.num(1), ...factors];
  const coefficient = Q.div(whole.value, term.args[1].value);
  const [once, thrice] = [coefficient, Q.mul(coefficient, THREE)].map(W.exactDecimal);
  if (once.type === 'num') return W.mul(once, ...rest);
  return rest.length > 0 && thrice.text ? W.div(W.mul(thrice, ...rest), W.num(THREE)) : undefined;
}

export const approximate = (approx) => ({ approx, tree: W.rounded(approx) });

export function exactly(exact, inDecimals = false) {
  const approx = C.toNumber(exact);
  if (!Number.isFinite(approx) || (approx === 0 && !C.isZero(exact))) throw OUT_OF_BUDGET;
  if (!isReadable(exact) || (inDecimals && hasRoot(exact))) return { exact, approx, tree: decimalOf(exact) };
  const tree = inDecimals ? rewrite(writeConstant(exact), termInDecimals) : writeConstant(exact);
  return { exact, approx, tree, decimal: isPlainNumber(tree) ? undefined : decimalOf(exact) };
}

/** A field's value, written as it was typed. */
export const asTyped = (value) => ({ ...value, tree: ungroup(value.tree) });

/** `… = exact ≈ decimal`, without saying the last of `sides` twice. */
export const equalTo = (sides, { tree, decimal }) =>
  W.eq(...[...sides, !sameTree(sides[sides.length - 1], tree) && tree, decimal].filter(Boolean));

/** `a = 3, b = 4` for the named quantities. */
export const listed = (quantities, names = Object.keys(quantities)) =>
  W.list(...names.map((name) => W.eq(W.sym(name), quantities[name].tree)));

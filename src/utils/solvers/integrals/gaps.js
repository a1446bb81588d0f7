// A formula such as tan x + sec x or −|sin x|·cot x has no value at some points where its integrand has one.
import { withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { compile } from '../../expr/compile.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { singularPoints } from '../../numeric/singularPoints.js';
import { valueNear } from '../../numeric/valueNear.js';

const POLES = { tan: 'cos', sec: 'cos', cot: 'sin', csc: 'sin', coth: 'sinh', csch: 'sinh' };
const REACH = 7;
const BUDGET = 16000;
const NEARBY = 1e-5;

/** The parts whose zeros leave `a` without a value. */
function polesOf(a) {
  if (C.isConstant(a)) return [];
  const [first, second] = a.args;
  const isBelow = a.kind === 'pow' && C.looksNegative(second) && !C.isConstant(first);
  const own = isBelow ? [first] : a.kind === 'fn' && POLES[a.name] ? [C.fn(POLES[a.name], first)] : [];
  return [...own, ...a.args.flatMap(polesOf)];
}

/** Warns of the gap nearest to 0, or of the nearest one at which the formula also jumps. */
export function gapWarnings(integrand, { antiderivative, canonical }, variable) {
  const expected = polesOf(toCanonical(integrand));
  if (polesOf(canonical).every((pole) => expected.some((other) => C.equals(other, pole)))) return [];
  const [f, F] = [integrand, antiderivative].map((tree) => compile(tree, variable));
  const hasValue = (tree, x) => Number.isFinite(valueNear(tree, variable, x));
  const isGap = (x) => hasValue(integrand, x) && !hasValue(antiderivative, x);
  const jumpsAt = (x) => Math.abs(F(x + NEARBY) - F(x - NEARBY)) > 100 * NEARBY * (1 + Math.abs(f(x + NEARBY)));
  const gaps = withinBudget(BUDGET, () => singularPoints(antiderivative, variable, -REACH, REACH).filter(isGap)) ?? [];
  if (!gaps.length) return [];
  const jumps = gaps.filter(jumpsAt);
  const nearest = (jumps.length ? jumps : gaps).reduce((a, b) => (Math.abs(b) < Math.abs(a) + NEARBY ? b : a));
  const isWhole = Math.abs(nearest - Math.round(nearest)) < NEARBY ** 2;
  const point = W.eq(W.sym(variable), isWhole ? W.num(Math.round(nearest)) : W.rounded(nearest));
  return [msg(jumps.length ? 'integral.jumps' : 'integral.gap', { point })];
}

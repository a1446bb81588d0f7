// A formula such as −|sin x|·cot x has no value at some points where the integrand has one, and may jump there.
import { withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { compile } from '../../expr/compile.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { singularPoints } from '../../numeric/singularPoints.js';
import { valueNear } from '../../numeric/valueNear.js';

const REACH = 13;
const BUDGET = 8000;
const NEARBY = 1e-5;

/** The keys of the parts whose zeros leave `a` without a value. */
function polesOf(a, found = new Set()) {
  if (C.isConstant(a)) return found;
  const [first] = a.args;
  if (a.kind === 'pow' && C.looksNegative(a.args[1]) && !C.isConstant(first)) found.add(first.key);
  if (a.kind === 'fn' && POLES[a.name]) found.add(C.fn(POLES[a.name], first).key);
  a.args.forEach((arg) => polesOf(arg, found));
  return found;
}

const POLES = { tan: 'cos', sec: 'cos', cot: 'sin', csc: 'sin', coth: 'sinh', csch: 'sinh' };

/** A warning if the antiderivative jumps at a point where the integrand is continuous. */
export function gapWarnings(integrand, { antiderivative, canonical }, variable) {
  const canJump = /atan\(|asec\(|abs\(/.test(canonical.key.replace(/ln\(abs\(/g, ''));
  const poles = canJump ? [...polesOf(canonical)] : [];
  if (!poles.length) return [];
  const [f, F] = [integrand, antiderivative].map((tree) => compile(tree, variable));
  const jumpsAt = (x) =>
    Math.abs(F(x + NEARBY) - F(x - NEARBY)) > 100 * NEARBY * (1 + Math.abs(f(x + NEARBY)) + Math.abs(f(x - NEARBY))) &&
    Number.isFinite(valueNear(integrand, variable, x));
  const points =
    withinBudget(BUDGET, () => singularPoints(antiderivative, variable, -REACH, REACH).filter(jumpsAt)) ?? [];
  if (!points.length) return [];
  const nearest = points.reduce((a, b) => (Math.abs(b) <= Math.abs(a) ? b : a));
  return [msg('integral.jumps', { point: W.eq(W.sym(variable), W.rounded(Math.abs(nearest) < 1e-9 ? 0 : nearest)) })];
}

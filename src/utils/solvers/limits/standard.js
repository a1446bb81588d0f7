// Standard limits such as sin u / u: each such factor is paired with the power of u that it behaves like.
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';
import { isProductForm } from './form.js';
import { finite, isZero, outcomeTree } from './outcome.js';
import { above, below, cancel, factorsOf, productOf } from './product.js';

const LIKE_THEIR_INPUT = new Set(['sin', 'tan', 'asin', 'atan', 'sinh', 'tanh', 'asinh', 'atanh']);

/** {u, shape, order, value}, where `a` is shape(u) and shape(u)/u^order tends to `value` as u → 0. */
function match(a) {
  if (a.kind === 'fn' && LIKE_THEIR_INPUT.has(a.name))
    return { u: a.args[0], shape: (u) => C.fn(a.name, u), order: 1, value: C.ONE };
  if (C.isFn(a, 'ln') || C.isFn(a, 'log')) {
    const value = a.name === 'ln' ? C.ONE : C.div(C.ONE, C.fn('ln', C.num(10)));
    return { u: C.sub(a.args[0], C.ONE), shape: (u) => C.fn(a.name, C.add(C.ONE, u)), order: 1, value };
  }
  const [sign, other] = a.args;
  if (a.kind !== 'add' || a.args.length !== 2 || !C.isOne(C.abs(sign))) return undefined;
  const part = C.div(C.neg(other), sign);
  const oneMinus = (inner) => C.add(C.mul(sign, C.sub(C.ONE, inner)));
  if (C.isFn(part, 'cos'))
    return { u: part.args[0], shape: (u) => oneMinus(C.fn('cos', u)), order: 2, value: C.div(sign, C.TWO) };
  if (part.kind !== 'pow' || !(C.constantSign(part.args[0]) > 0)) return undefined;
  const [base, u] = part.args;
  return { u, shape: (input) => oneMinus(C.pow(base, input)), order: 1, value: C.neg(C.mul(sign, C.fn('ln', base))) };
}

function pairsIn(goal, factors) {
  return factors.flatMap((factor) => {
    const pattern = isZero(goal.tendencyOf(factor.base)) && match(toCanonical(factor.base));
    const u = pattern && toWritten(pattern.u);
    if (!pattern || !isZero(goal.tendencyOf(u))) return [];
    const like = toWritten(C.pow(pattern.u, C.num(pattern.order)));
    const ratio = factor.power > 0 ? W.div(factor.base, like) : W.div(like, factor.base);
    const size = Math.abs(factor.power);
    return [{ ...pattern, u, factor, like, ratio: size === 1 ? ratio : W.pow(ratio, W.num(size)) }];
  });
}

function quote({ u, shape, order, value }, variable) {
  const name = variable === 'u' ? 'v' : 'u';
  const letter = C.sym(name);
  const quotient = W.div(toWritten(shape(letter)), toWritten(C.pow(letter, C.num(order))));
  return { formula: W.eq(W.limit(quotient, name, W.num(0)), toWritten(value)), input: W.eq(W.sym(name), u) };
}

function applyStandard(goal, reach) {
  const { tree, approach, found } = goal;
  const factors = isProductForm(found) ? factorsOf(tree) : [];
  const pairs = pairsIn(goal, factors);
  if (pairs.length === 0) return undefined;
  const others = factors.filter((factor) => !pairs.some((pair) => pair.factor === factor));
  let rest = cancel([...pairs.flatMap(({ like, factor }) => factorsOf(like, factor.power)), ...others]).factors;
  const lineWith = (ratios) =>
    approach.limit(
      W.times(...ratios.map(({ ratio }) => ratio), ...(rest.length || !ratios.length ? [productOf(rest)] : [])),
    );

  const d = approach.derive(tree);
  if (pairs.length > 1 || rest.length > 0)
    d.step('limit.pair', { parts: W.list(...pairs.map(({ like }) => like)) }, lineWith(pairs));
  let outcome;
  pairs.forEach((pair, i) => {
    rest = cancel([...factorsOf(toWritten(pair.value), pair.factor.power), ...rest]).factors;
    const value = i === pairs.length - 1 && toCanonical(productOf(rest));
    if (value && C.isConstant(value) && rest.every(({ base }) => C.isConstant(toCanonical(base))))
      outcome = finite(value);
    d.step(
      'limit.standard',
      quote(pair, approach.variable),
      outcome ? outcomeTree(outcome) : lineWith(pairs.slice(i + 1)),
    );
  });
  return outcome ? { outcome, steps: d.steps, method: 'standard' } : goal.carryOn(d, 'standard', reach);
}

/** Where standard limits and algebra are enough. */
export const standardLimits = (goal) => applyStandard(goal, 'algebra');

/** Before L'Hôpital's rule, where that would otherwise need the product or chain rule again and again. */
export function standardLimitsFirst(goal) {
  const factors = factorsOf(goal.tree).filter(({ base }) => !goal.tendencyOf(base).isConstant);
  const weight = (row) => row.reduce((total, { power }) => total + power, 0);
  return Math.max(weight(above(factors)), weight(below(factors))) > 1 ? applyStandard(goal) : undefined;
}

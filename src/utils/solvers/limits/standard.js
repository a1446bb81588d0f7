// Standard limits such as sin u / u: each such factor is paired with the power of u that it behaves like.
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { mentions } from '../../expr/traverse.js';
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

function quote({ u, shape, order, value }, approach) {
  const letter = u.type === 'sym' ? u : approach.spareLetter;
  const input = toCanonical(letter);
  const quotient = W.div(toWritten(shape(input)), toWritten(C.pow(input, C.num(order))));
  const formula = W.eq(W.limit(quotient, letter.name, W.num(0)), toWritten(value));
  return letter === u ? ['limit.standard', { formula }] : ['limit.standardWith', { formula, input: W.eq(letter, u) }];
}

function applyStandard(goal, reach) {
  const { tree, approach, found } = goal;
  const factors = isProductForm(found) ? factorsOf(tree) : [];
  const pairs = pairsIn(goal, factors);
  if (pairs.length === 0) return undefined;
  const others = factors.filter((factor) => !pairs.some((pair) => pair.factor === factor));
  const balance = [...pairs.flatMap(({ like, factor }) => factorsOf(like, factor.power)), ...others];
  const { factors: reduced, merged } = cancel(balance);
  const lineWith = (ratios, rest) =>
    approach.limit(
      W.times(...ratios.map(({ ratio }) => ratio), ...(rest.length || !ratios.length ? [productOf(rest)] : [])),
    );

  const d = approach.derive(tree);
  if (pairs.length > 1 || reduced.length > 0) {
    // A bare x only changes places, but anything more needs its cancelling shown.
    const showsCancelling = merged.length > 0 && pairs.some(({ u }) => u.type !== 'sym');
    const parts = W.list(...pairs.map(({ like }) => like));
    d.step('limit.pair', { parts }, lineWith(pairs, showsCancelling ? balance : reduced));
    if (showsCancelling) d.step('limit.cancel', { factor: toWritten(merged[0]) }, lineWith(pairs, reduced));
  }
  let rest = reduced;
  let outcome;
  pairs.forEach((pair, i) => {
    rest = cancel([...factorsOf(toWritten(pair.value), pair.factor.power), ...rest]).factors;
    if (i === pairs.length - 1 && !mentions(productOf(rest), approach.variable))
      outcome = finite(toCanonical(productOf(rest)));
    d.step(...quote(pair, approach), outcome?.exact ? outcomeTree(outcome) : lineWith(pairs.slice(i + 1), rest));
  });
  return outcome?.exact ? { outcome, steps: d.steps, method: 'standard' } : goal.carryOn(d, 'standard', reach);
}

/** Where standard limits and algebra are enough. */
export const standardLimits = (goal) => applyStandard(goal, 'algebra');

/** Before L'Hôpital's rule, where that would otherwise need the product or chain rule again and again. */
export function standardLimitsFirst(goal) {
  const factors = factorsOf(goal.tree).filter(({ base }) => !goal.tendencyOf(base).isConstant);
  const weight = (row) => row.reduce((total, { power }) => total + power, 0);
  return Math.max(weight(above(factors)), weight(below(factors))) > 1 ? applyStandard(goal) : undefined;
}

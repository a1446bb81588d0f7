// Identities that turn an indeterminate form into one that another technique can take.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { IDENTITIES } from '../../algebra/series/expansion.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, countNodes, mentions, replace, rewrite } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { isProductForm } from './form.js';
import { wavesIn } from './oscillation.js';
import { isInfinite, isNonZero } from './outcome.js';
import { cancel, factorsOf, productOf, termsOf } from './product.js';
import { eachSide } from './sides.js';

const DEFINED_BY_OTHERS = new Set(['tan', 'cot', 'sec', 'csc', 'sinh', 'cosh']);
const [A, B, N, TWO] = [W.sym('a'), W.sym('b'), W.sym('n'), W.num(2)];
const ln = (tree) => W.fn('ln', tree);
const squared = (name, angle) => W.pow(W.fn(name, angle), TWO);

const QUOTIENT_LOGARITHM = W.eq(W.sub(ln(A), ln(B)), ln(W.div(A, B)));
const PRODUCT_LOGARITHM = W.eq(ln(W.mul(A, B)), W.add(ln(A), ln(B)));
const SHARED_EXPONENT = [W.mul, W.div].map((join) => W.eq(join(W.pow(A, N), W.pow(B, N)), W.pow(join(A, B), N)));
const PYTHAGORAS = W.eq(W.add(squared('sin', A), squared('cos', A)), W.num(1));

const applied = (goal, identity, next) =>
  goal.carryOn(goal.approach.derive(goal.tree).step('limit.identity', { identity }, goal.approach.limit(next)));

/** A tangent at a pole hides a quotient, and a growing sinh an exponential. */
export function toDefinitions(goal) {
  const calls = termsOf(goal.tree)
    .flatMap((term) => factorsOf(term))
    .map(({ base }) => base)
    .filter((base) => DEFINED_BY_OTHERS.has(base.name) && isInfinite(goal.tendencyOf(base)));
  if (calls.length === 0) return undefined;
  const definition = ({ name, args }) => IDENTITIES[name](args[0]);
  const rewritten = (term) =>
    productOf(factorsOf(rewrite(term, (node) => (calls.includes(node) ? definition(node) : undefined))));
  const identities = W.list(...calls.map((call) => W.eq(call, definition(call))));
  return applied(goal, identities, W.add(...termsOf(goal.tree).map(rewritten)));
}

export function joinLogarithms(goal) {
  for (const { base } of factorsOf(goal.tree)) {
    const terms = base.type === 'add' ? termsOf(base).map(toCanonical) : [];
    const isLogarithm = (term) => C.isFn(C.withoutCoefficient(term), 'ln');
    if (!terms.every(isLogarithm) || terms.every(C.looksNegative) || !terms.some(C.looksNegative)) continue;
    const inside = terms.flatMap((term) =>
      factorsOf(toWritten(C.pow(C.withoutCoefficient(term).args[0], C.num(C.coefficientOf(term))))),
    );
    return applied(goal, QUOTIENT_LOGARITHM, replace(goal.tree, base, ln(productOf(inside))));
  }
  return undefined;
}

/** The logarithm of a growing sum is that of its largest term, and a little more. */
export function splitLogarithm(goal) {
  const { tree, approach } = goal;
  for (const call of collect(tree, (node) => node.name === 'ln' && node.args[0].type === 'add')) {
    const [sum] = call.args;
    const largest =
      goal.tendencyOf(sum).kind === 'inf' && termsOf(sum).find((term) => approach.peek(W.div(term, sum)) === 1);
    if (!largest) continue;
    const bracket = W.add(...termsOf(sum).map((term) => toWritten(toCanonical(W.div(term, largest)))));
    return applied(goal, PRODUCT_LOGARITHM, replace(tree, call, W.add(ln(largest), ln(bracket))));
  }
  return undefined;
}

export function sharedExponent(goal) {
  const { tree, approach, found } = goal;
  const factors = isProductForm(found) ? factorsOf(tree) : [];
  const powers = factors.filter(({ base }) => base.type === 'pow' && mentions(base.args[1], approach.variable));
  const exponents = powers.map(({ base }) => toCanonical(base.args[1]));
  const ratios = exponents.map((exponent) => C.div(exponent, exponents[0]));
  if (powers.length < 2 || !ratios.every(C.isInteger)) return undefined;
  const bases = powers.flatMap(({ base, power }, i) => factorsOf(base.args[0], power * C.toNumber(ratios[i])));
  const joined = { base: W.pow(productOf(cancel(bases).factors), toWritten(exponents[0])), power: 1 };
  const identity = SHARED_EXPONENT[bases.some(({ power }) => power < 0) ? 1 : 0];
  return applied(goal, identity, productOf([...factors.filter((factor) => !powers.includes(factor)), joined]));
}

/** L'Hôpital's rule goes round in circles on a root that tends to 0 or ∞, so the rest joins it under the sign. */
export function underOneRoot(goal) {
  const { tree, approach, found } = goal;
  const factors = isProductForm(found) ? factorsOf(tree) : [];
  const isOpenRoot = ({ base }) =>
    base.name === 'sqrt' && base.args[0].type !== 'sym' && !isNonZero(goal.tendencyOf(base));
  if (!factors.some(isOpenRoot)) return undefined;
  const sign = approach.signOf(tree);
  if (!sign) return eachSide(goal);
  const squares = factors.flatMap(({ base, power }) =>
    base.name === 'sqrt' ? factorsOf(base.args[0], power) : factorsOf(base, 2 * power),
  );
  const signed = (root) => (sign > 0 ? root : W.neg(root));
  const rule = W.eq(A, signed(W.sqrt(W.pow(A, TWO))));
  const identity = W.list(rule, W.relation(A, sign > 0 ? '>' : '<', W.num(0)));
  return applied(goal, identity, signed(W.sqrt(productOf(cancel(squares).factors))));
}

export function pythagoras(goal) {
  const isSquaredCosine = (node) => node.type === 'pow' && node.args[0].name === 'cos' && node.args[1].value?.n === 2;
  const [square] = collect(goal.tree, isSquaredCosine);
  if (!square) return undefined;
  const inSines = replace(goal.tree, square, W.sub(W.num(1), squared('sin', square.args[0].args[0])));
  const next = toWritten(expand(toCanonical(inSines)));
  return countNodes(next) < countNodes(goal.tree) - countNodes(square) ? applied(goal, PYTHAGORAS, next) : undefined;
}

function asProduct(name, a, b) {
  const [mean, half] = [W.div(W.add(a, b), TWO), W.div(W.sub(a, b), TWO)];
  const size = W.mul(TWO, W.fn(name === 'sin' ? 'cos' : 'sin', mean), W.fn('sin', half));
  return name === 'sin' ? size : W.neg(size);
}

/** Two waves whose angles draw together. */
export function differenceToProduct(goal) {
  const [first, second, ...others] = termsOf(goal.tree);
  const waves = second?.type === 'neg' && others.length === 0 ? wavesIn(goal) : [];
  const { name } = first;
  if (!waves.includes(first) || !waves.includes(second.args[0]) || second.args[0].name !== name) return undefined;
  if (name !== 'sin' && name !== 'cos') return undefined;
  const angles = [first, second.args[0]].map(({ args }) => args[0]);
  if (goal.approach.peek(W.sub(...angles)) !== 0) return undefined;
  return applied(goal, W.eq(W.sub(W.fn(name, A), W.fn(name, B)), asProduct(name, A, B)), asProduct(name, ...angles));
}

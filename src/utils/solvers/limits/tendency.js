// The limit laws: where an expression goes, from where its parts go. A tendency is an outcome with its `node`, its
// `parts`, and the `law` that applied where plain substitution did not. laws.js puts it into steps.
import { ifDefined, spend } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { FUNCTIONS, realPower } from '../../expr/functions.js';
import { lower } from '../../expr/lower.js';
import { mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { avoidsZero, between, boundedCall, boundedPower, boundedProduct, boundedSum, isBounded } from './bounds.js';
import { SIDES, UNKNOWN, finite, infinite, isFiniteLimit, isInfinite, isZero } from './outcome.js';
import { factorsOf } from './product.js';

const form = (name) => ({ kind: 'form', form: name });
const by = (law, outcome) => ({ ...outcome, law });
const ZERO = finite(C.ZERO);
const ROOTS = new Set(['sqrt', 'cbrt', 'abs']);

function ofSum(terms) {
  const unbounded = terms.filter(isInfinite);
  if (unbounded.length === 0)
    return terms.some(isBounded) ? boundedSum(terms) : finite(C.add(...terms.map(({ exact }) => exact)));
  const sign = Math.sign(unbounded[0].approx);
  if (unbounded.length > 1 && unbounded.some(({ approx }) => Math.sign(approx) !== sign)) return form('∞−∞');
  return by('sum', infinite(sign));
}

function ofProduct(factors, approach) {
  const has = (test, direction) => factors.some(({ outcome, power }) => power * direction > 0 && test(outcome));
  const [zeroAbove, zeroBelow, hugeAbove, hugeBelow] = [isZero, isInfinite].flatMap((test) => [
    has(test, 1),
    has(test, -1),
  ]);
  const [shrinks, grows] = [zeroAbove || hugeBelow, zeroBelow || hugeAbove];
  const mayVanish = (outcome) => isBounded(outcome) && !avoidsZero(outcome);
  if (has(mayVanish, -1)) return UNKNOWN;
  if (shrinks && grows) return form(!hugeAbove && !hugeBelow ? '0/0' : !zeroAbove && !zeroBelow ? '∞/∞' : '0·∞');
  if (grows) {
    if (has(mayVanish, 1)) return UNKNOWN;
    const signOf = ({ base, outcome, power }) => {
      if (outcome.kind === 'huge') return NaN;
      if (power % 2 === 0) return 1;
      return isZero(outcome) ? approach.signOf(base) : Math.sign(outcome.low ?? outcome.approx);
    };
    return by(zeroBelow ? 'overZero' : 'product', infinite(factors.reduce((sign, factor) => sign * signOf(factor), 1)));
  }
  if (factors.some(({ outcome }) => isBounded(outcome))) return shrinks ? form('squeeze') : boundedProduct(factors);
  if (hugeBelow) return by('overInfinite', ZERO);
  return finite(C.mul(...factors.map(({ outcome, power }) => C.pow(outcome.exact, C.num(power)))));
}

function ofPower(node, base, exponent, approach) {
  if (isBounded(base) || isBounded(exponent))
    return isBounded(base) && !exponent.isConstant ? form('power') : boundedPower(base, exponent);
  const isOne = isFiniteLimit(base) && C.isOne(base.exact);
  if (isOne && isInfinite(exponent)) return base.isConstant ? by('graph', base) : form('1^∞');
  if (isZero(exponent) && (isZero(base) || isInfinite(base))) return form(isZero(base) ? '0^0' : '∞^0');
  if (exponent.kind === 'huge') return SIDES;
  if (isZero(base) && isFiniteLimit(exponent) && exponent.approx > 0) return ZERO;
  if (isFiniteLimit(base) && isFiniteLimit(exponent) && !isZero(base))
    return finite(ifDefined(() => C.pow(base.exact, exponent.exact)));
  const size = base.kind === 'huge' ? Infinity : Math.abs(base.approx);
  if (size === 1) return UNKNOWN;
  const law = isInfinite(exponent) ? 'exponential' : 'power';
  if (size > 1 !== exponent.approx > 0) return by(law, ZERO);
  const isOdd = exponent.isConstant && realPower(-1, exponent.approx) < 0;
  return by(law, infinite(isOdd ? approach.signOf(node) : 1));
}

function atInfinity(name, end) {
  const value = FUNCTIONS[name].value(end);
  if (Number.isNaN(value)) return UNKNOWN;
  if (!Number.isFinite(value)) return infinite(Math.sign(value));
  return finite(Number.isInteger(value) ? C.num(value) : C.mul(C.ratio(Math.round((2 * value) / Math.PI), 2), C.PI));
}

function ofCall(node, input, approach) {
  const { name } = node;
  if (isFiniteLimit(input)) {
    const value = ifDefined(() => toCanonical(W.fn(name, toWritten(input.exact))));
    if (value) return finite(value);
    return by('graph', infinite(name === 'ln' || name === 'log' ? -1 : approach.signOf(node)));
  }
  if (name === 'sin' || name === 'cos') return between(-1, 1);
  if (isBounded(input)) return boundedCall(name, input);
  if (input.kind === 'huge' && FUNCTIONS[name].parity !== 'even') return SIDES;
  return by(ROOTS.has(name) ? 'power' : 'graph', atInfinity(name, input.kind === 'huge' ? Infinity : input.approx));
}

function apply(node, approach, ofPart) {
  if (node.type === 'sym')
    return approach.isInfinite ? infinite(Math.sign(approach.point.approx)) : finite(approach.point.exact);
  if (node.type === 'logBase') {
    const lowered = apply(lower(node), approach, ofPart);
    return lowered.parts.some(({ law }) => law) && !lowered.form ? { ...by('graph', lowered), parts: [] } : lowered;
  }
  const factors = node.type === 'add' ? [] : factorsOf(node);
  const isProduct = factors.length > 1 || (factors.length === 1 && factors[0].base !== node);
  const parts = (isProduct ? factors.map(({ base }) => base) : node.args).map(ofPart);
  if (parts.some(({ kind }) => kind === 'sides')) return { ...SIDES, parts };
  if (parts.some(({ kind }) => kind === 'unknown')) return { ...UNKNOWN, parts };
  if (isProduct) {
    const withOutcomes = factors.map((factor, i) => ({ ...factor, outcome: parts[i] }));
    return { ...(ifDefined(() => ofProduct(withOutcomes, approach)) ?? UNKNOWN), parts };
  }
  if (node.type === 'add') return { ...ofSum(parts), parts };
  return {
    ...(node.type === 'pow' ? ofPower(node, parts[0], parts[1], approach) : ofCall(node, parts[0], approach)),
    parts,
  };
}

/** The tendency of `node`, which is minus the part with the tendency `inner`. */
export function opposite(node, inner) {
  const shared = { node, parts: [inner], isConstant: inner.isConstant };
  if (isFiniteLimit(inner)) return { ...finite(C.neg(inner.exact)), ...shared };
  if (isBounded(inner)) return { ...between(-inner.low, -inner.high), ...shared };
  return {
    ...(isInfinite(inner) ? by('product', infinite(-Math.sign(inner.approx))) : { kind: inner.kind }),
    ...shared,
  };
}

/** `ofPart(node)` gives a part's tendency with any indeterminate form in it worked out. */
export function tendency(node, approach, ofPart) {
  spend(2);
  if (!mentions(node, approach.variable)) return { ...finite(toCanonical(node)), node, parts: [], isConstant: true };
  return { parts: [], ...apply(node, approach, ofPart), node, isConstant: false };
}

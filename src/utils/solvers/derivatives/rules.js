// Picks the rule for the outermost operation of a written expression.
// A rule is {key, params, result}, where `result` holds a ′ node for each derivative still to be found.
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { FUNCTIONS } from '../../expr/functions.js';
import { lower } from '../../expr/lower.js';
import { mentions, sameTree, some, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { formulasFor } from './formulas.js';

const ONE = W.num(1);
const ROOT_INDEX = { sqrt: 2, cbrt: 3 };

const primed = (f, x) => W.prime(W.group(ungroup(f)), x);
const isVariable = (f) => ungroup(f).type === 'sym';
const isPlainPower = (f, x) => f.type === 'pow' && isVariable(f.args[0]) && !mentions(f.args[1], x);
const scaled = (factor, f) => (factor ? W.mul(factor, f) : f);
const signed = (negative, f) => (negative ? W.neg(f) : f);

/** ±factor · rest, where `factor` is constant and undefined if there is none. */
function splitMultiple(tree, x) {
  const f = ungroup(tree);
  const { args } = f;
  if (f.type === 'neg') {
    const { negative, factor, rest } = splitMultiple(args[0], x);
    return { negative: !negative, factor, rest };
  }
  if (f.type === 'div' && !mentions(args[1], x)) {
    const { negative, factor, rest } = splitMultiple(args[0], x);
    return { negative, factor: W.div(factor ?? ONE, args[1]), rest };
  }
  const constants = f.type === 'mul' ? f.args.filter((part) => !mentions(part, x)) : [];
  if (constants.length === 0) return { negative: false, factor: undefined, rest: f };
  const rest = ungroup(W.mul(...f.args.filter((part) => !constants.includes(part))));
  return { negative: false, factor: ungroup(W.mul(...constants)), rest };
}

/** Whether a student would differentiate this in their head: sums and multiples of xⁿ, eˣ, sin x and the like. */
export function isRoutine(tree, x) {
  if (!mentions(tree, x)) return true;
  const { rest } = splitMultiple(tree, x);
  if (rest.type === 'add') return rest.args.every((term) => isRoutine(term, x));
  if (rest.type === 'pow') return isPlainPower(rest, x) || (isVariable(rest.args[1]) && !mentions(rest.args[0], x));
  return rest.type === 'sym' || (rest.type === 'fn' && isVariable(rest.args[0]));
}

function powerSlope(base, exponent) {
  const lowered = C.add(toCanonical(exponent), C.MINUS_ONE);
  if (C.isZero(lowered)) return ONE;
  const isDecimal = some(exponent, (node) => node.text) && C.isNum(lowered);
  const written = isDecimal ? W.exactDecimal(lowered.value) : toWritten(lowered);
  return W.mul(exponent, C.isOne(lowered) ? base : W.pow(base, written));
}

function powerRule({ args: [base, exponent] }) {
  return { key: 'derivative.power', params: { n: exponent }, result: powerSlope(ungroup(base), exponent) };
}

function multipleRule({ negative, factor, rest }, f, x) {
  const c = signed(negative, factor ?? ONE);
  if (rest.type === 'sym') return { key: 'derivative.linear', params: { f, c }, result: c };
  if (isPlainPower(rest, x)) {
    const { params, result } = powerRule(rest);
    const slope = result === ONE ? c : signed(negative, scaled(factor, result));
    return { key: 'derivative.powerMultiple', params: { n: params.n, c }, result: slope };
  }
  return { key: 'derivative.multiple', params: { c }, result: signed(negative, scaled(factor, primed(rest, x))) };
}

/** 3/x², x√x and ∛x are single powers, which need no product or quotient rule. */
function asSinglePower(f, x) {
  const isBracketPower = f.type === 'pow' && f.args[1].type === 'num';
  const isNotPower = (node) => node.type === 'add' || (node.type === 'fn' && !ROOT_INDEX[node.name]);
  if (isBracketPower || some(f, (node) => isNotPower(node) && mentions(node, x))) return undefined;
  const [coefficient, power] = C.splitConstant(toCanonical(f), C.sym(x));
  if (C.baseOf(power).kind !== 'sym' || !C.isConstant(C.exponentOf(power))) return undefined;
  const negative = C.looksNegative(coefficient);
  const size = negative ? C.neg(coefficient) : coefficient;
  const written = power.kind === 'sym' ? W.sym(x) : W.pow(W.sym(x), toWritten(power.args[1]));
  const single = signed(negative, scaled(!C.isOne(size) && toWritten(size), written));
  return { key: 'derivative.asPower', params: { f }, result: primed(single, x) };
}

function reciprocalRule(f, x) {
  const [top, below] = f.args.map(ungroup);
  const index = below.type === 'fn' && ROOT_INDEX[below.name];
  const power = index
    ? W.pow(below.args[0], W.neg(W.div(ONE, W.num(index))))
    : below.type === 'pow'
      ? W.pow(below.args[0], below.args[1].type === 'neg' ? below.args[1].args[0] : W.neg(below.args[1]))
      : W.pow(below, W.num(-1));
  return { key: 'derivative.asPower', params: { f }, result: primed(scaled(!sameTree(top, ONE) && top, power), x) };
}

function pairRule(name, first, second, x) {
  const { u, v, [name]: formula } = formulasFor(x);
  const [a, b] = [W.mul(primed(first, x), second), W.mul(first, primed(second, x))];
  return {
    key: name === 'product' ? 'derivative.product' : 'derivative.quotient',
    params: { u: W.eq(u, ungroup(first)), v: W.eq(v, ungroup(second)), formula },
    result: name === 'product' ? W.add(a, b) : W.div(W.sub(a, b), W.pow(second, W.num(2))),
  };
}

/** A table entry where the input is the bare variable, and the chain rule around any other. */
function outerRule(outer, outerSlope, inner, x) {
  if (isVariable(inner)) {
    const result = outerSlope(W.sym(x));
    return { key: 'derivative.table', params: { f: outer(W.sym(x)), slope: result }, result };
  }
  const { u } = formulasFor(x);
  return {
    key: 'derivative.chain',
    params: { outer: outer(u), slope: outerSlope(u), inner: W.eq(u, ungroup(inner)), factor: W.prime(u, x) },
    result: W.mul(outerSlope(ungroup(inner)), primed(inner, x)),
    foldsInner: true,
  };
}

function exponentRule(f, x) {
  const [base, exponent] = f.args;
  if (!mentions(exponent, x)) {
    const [outer, slope] = [(u) => W.pow(u, exponent), (u) => powerSlope(u, exponent)];
    return outerRule(outer, slope, base, x);
  }
  if (mentions(base, x)) {
    // With an exponent such as x − x + 2 the base may be negative, and then has no logarithm.
    const plain = toCanonical(exponent);
    if (C.isConstant(plain)) return rewriteRule(f, x, W.pow(base, toWritten(plain)));
    const logarithm = W.mul(exponent, W.fn('ln', ungroup(base)));
    return { key: 'derivative.logarithmic', params: { f }, result: W.mul(f, primed(logarithm, x)), logarithm };
  }
  const outer = (u) => W.pow(base, u);
  if (sameTree(base, W.E)) return outerRule(outer, outer, exponent, x);
  return outerRule(outer, (u) => W.mul(outer(u), W.fn('ln', ungroup(base))), exponent, x);
}

function rewriteRule(f, x, same = lower(f)) {
  return { key: 'derivative.rewrite', params: { f, same }, result: primed(same, x) };
}

function logarithmRule(f, x) {
  const [input, base] = f.args;
  if (mentions(base, x)) {
    return rewriteRule(f, x);
  }
  const slope = (u) => W.div(ONE, W.mul(u, W.fn('ln', base)));
  return outerRule((u) => W.logBase(u, base), slope, input, x);
}

function functionRule({ name, args: [input] }, x) {
  const isLogOfSize = name === 'ln' && input.type === 'fn' && input.name === 'abs';
  const outer = (u) => W.fn(name, isLogOfSize ? W.abs(u) : u);
  return outerRule(outer, FUNCTIONS[name].derivative, isLogOfSize ? input.args[0] : input, x);
}

export function ruleFor(tree, x) {
  const f = ungroup(tree);
  if (!mentions(f, x)) return { key: 'derivative.constant', params: { f }, result: W.num(0) };
  if (f.type === 'sym') return { key: 'derivative.linear', params: { f, c: ONE }, result: ONE };
  if (f.type === 'add') {
    const terms = f.args.map((term) => (term.type === 'neg' ? W.neg(primed(term.args[0], x)) : primed(term, x)));
    return { key: 'derivative.sum', params: {}, result: W.add(...terms) };
  }
  if (f.type === 'degrees') return rewriteRule(f, x);
  if (isPlainPower(f, x)) return powerRule(f);

  const multiple = splitMultiple(f, x);
  // In 3x² sin x the 3 simply belongs to the first factor.
  const staysWithFactor = f.type === 'mul' && f.args.filter((factor) => mentions(factor, x)).length > 1;
  if (multiple.rest !== f && !staysWithFactor) return multipleRule(multiple, f, x);
  const singlePower = asSinglePower(f, x);
  if (singlePower) return singlePower;

  switch (f.type) {
    case 'mul': {
      const split = f.args.findIndex((factor) => mentions(factor, x)) + 1;
      return pairRule('product', W.mul(...f.args.slice(0, split)), W.mul(...f.args.slice(split)), x);
    }
    case 'div':
      return mentions(f.args[0], x) ? pairRule('quotient', f.args[0], f.args[1], x) : reciprocalRule(f, x);
    case 'pow':
      return exponentRule(f, x);
    case 'logBase':
      return logarithmRule(f, x);
    default:
      return functionRule(f, x);
  }
}

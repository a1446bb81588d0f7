// A mechanical derivative of a written tree, to evaluate and never to show.
// It shares no rules with the solvers, so it can check them.
import { FUNCTIONS } from './functions.js';
import { lower } from './lower.js';
import { add, div, fn, mul, neg, num, pow, sub, sym } from './written.js';

const ZERO = num(0);
const ONE = num(1);
const UNKNOWN = sym('?');

const scaled = (factor, slope) => (slope === ONE ? factor : mul(factor, slope));
const plus = (a, b) => (a === ZERO ? b : b === ZERO ? a : add(a, b));

/** uⁿ⁻¹, with the subtraction done where n is a whole number from 2. */
function lowerPower(base, exponent) {
  if (exponent.type !== 'num' || exponent.value.d !== 1 || exponent.value.n < 2) return pow(base, sub(exponent, ONE));
  return exponent.value.n === 2 ? base : pow(base, num(exponent.value.n - 1));
}

/** The slope of a sum, or by the product rule that of a product. */
function slopeByParts({ type, args }, variable, where) {
  const terms = [];
  for (let i = 0; i < args.length; i++) {
    const slope = slopeOf(args[i], variable, where);
    if (slope !== ZERO) terms.push(type === 'add' ? slope : scaled(mul(...args.filter((_, j) => j !== i)), slope));
  }
  return terms.length ? add(...terms) : ZERO;
}

/** `where` maps other letters to trees in `variable`, as after a substitution. Any other letter is a constant. */
export function slopeOf(tree, variable, where = {}) {
  const { type, args } = tree;
  switch (type) {
    case 'num':
    case 'rounded':
    case 'const':
      return ZERO;
    case 'sym':
      return tree.name === variable ? ONE : where[tree.name] ? slopeOf(where[tree.name], variable, where) : ZERO;
    case 'add':
    case 'mul':
      return slopeByParts(tree, variable, where);
    case 'neg':
    case 'fn': {
      const inner = slopeOf(args[0], variable, where);
      if (inner === ZERO) return ZERO;
      return type === 'neg' ? neg(inner) : scaled(FUNCTIONS[tree.name].derivative(args[0]), inner);
    }
    case 'div': {
      const ofBottom = slopeOf(args[1], variable, where);
      const top = plus(slopeOf(args[0], variable, where), ofBottom === ZERO ? ZERO : scaled(neg(tree), ofBottom));
      return top === ZERO ? ZERO : div(top, args[1]);
    }
    case 'pow': {
      const ofBase = slopeOf(args[0], variable, where);
      const ofExponent = slopeOf(args[1], variable, where);
      return plus(
        ofBase === ZERO ? ZERO : scaled(mul(args[1], lowerPower(args[0], args[1])), ofBase),
        ofExponent === ZERO ? ZERO : scaled(mul(tree, fn('ln', args[0])), ofExponent),
      );
    }
    case 'derivative':
    case 'prime':
      return slopeOf(derivativeMeant(tree, variable, where), variable, where);
    case 'integral': {
      const ofVariable = args.length === 1 ? slopeOf(sym(tree.variable), variable, where) : ZERO;
      return ofVariable === ZERO ? ZERO : scaled(args[0], ofVariable);
    }
    default: {
      const lowered = lower(tree);
      return lowered ? slopeOf(lowered, variable, where) : UNKNOWN;
    }
  }
}

/** What a d/dx or ′ node stands for. With respect to a letter in `where`, that letter is the free one. */
export function derivativeMeant({ args, order, variable: respectTo }, variable, where) {
  let result = args[0];
  for (let i = 0; i < order; i++) result = slopeOf(result, respectTo ?? variable, where);
  return result;
}

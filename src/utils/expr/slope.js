// A mechanical derivative of a written tree, to evaluate and never to show.
// It shares no rules with the solvers, so it can check them.
import { FUNCTIONS } from './functions.js';
import { lower } from './lower.js';
import { add, div, fn, mul, neg, num, pow, sub, sym } from './written.js';

const ZERO = num(0);
const ONE = num(1);
const UNKNOWN = sym('?');

const scaled = (factor, slope) => (slope === ZERO ? ZERO : slope === ONE ? factor : mul(factor, slope));

function total(terms) {
  const kept = terms.filter((term) => term !== ZERO);
  return kept.length ? add(...kept) : ZERO;
}

/** `where` maps other letters to trees in `variable`, as after a substitution. Any other letter is a constant. */
export function slopeOf(tree, variable, where = {}) {
  const slope = (node) => {
    const lowered = lower(node);
    if (lowered) return slope(lowered);
    const [a, b] = node.args;
    switch (node.type) {
      case 'num':
      case 'rounded':
      case 'const':
        return ZERO;
      case 'sym':
        return node.name === variable ? ONE : where[node.name] ? slope(where[node.name]) : ZERO;
      case 'neg': {
        const inner = slope(a);
        return inner === ZERO ? ZERO : neg(inner);
      }
      case 'add':
        return total(node.args.map(slope));
      case 'mul':
        return total(node.args.map((factor, i) => scaled(mul(...node.args.filter((_, j) => j !== i)), slope(factor))));
      case 'div': {
        const top = total([slope(a), scaled(neg(node), slope(b))]);
        return top === ZERO ? ZERO : div(top, b);
      }
      case 'pow':
        return total([scaled(mul(b, pow(a, sub(b, ONE))), slope(a)), scaled(mul(node, fn('ln', a)), slope(b))]);
      case 'fn':
        return scaled(FUNCTIONS[node.name].derivative(a), slope(a));
      case 'derivative':
      case 'prime':
        return slope(derivativeMeant(node, variable, where));
      case 'integral':
        return b ? ZERO : scaled(a, slope(sym(node.variable)));
      default:
        return UNKNOWN;
    }
  };
  return slope(tree);
}

/** What a d/dx or ′ node stands for. With respect to a letter in `where`, that letter is the free one. */
export function derivativeMeant({ args, order, variable: respectTo }, variable, where) {
  let result = args[0];
  for (let i = 0; i < order; i++) result = slopeOf(result, respectTo ?? variable, where);
  return result;
}

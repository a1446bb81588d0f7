// Turns a written tree into a fast function of one variable, for plots and quadrature.
import * as Q from '../number/rational.js';
import { CONSTANT_VALUES, FUNCTIONS, realPower } from './functions.js';
import { lower } from './lower.js';
import { mentions } from './traverse.js';

export const roundedValue = ({ value, scale }) => (typeof value === 'number' ? value : Q.toNumber(value)) * 10 ** scale;

const always = (value) => () => value;
const plus = (f, g) => (x) => f(x) + g(x);
const product = (f, g) => (x) => f(x) * g(x);

function closure(tree, variable) {
  const lowered = lower(tree);
  if (lowered) return compile(lowered, variable);
  const parts = tree.args.map((arg) => compile(arg, variable));
  const [f, g] = parts;
  switch (tree.type) {
    case 'num':
      return always(Q.toNumber(tree.value));
    case 'rounded':
      return always(roundedValue(tree));
    case 'const':
      return always(CONSTANT_VALUES[tree.name] ?? NaN);
    case 'sym':
      return tree.name === variable ? (x) => x : always(NaN);
    case 'neg':
      return (x) => -f(x);
    case 'add':
      return parts.reduce(plus);
    case 'mul':
      return parts.reduce(product);
    case 'div':
      return (x) => f(x) / (g(x) || NaN);
    case 'pow':
      return (x) => realPower(f(x), g(x));
    case 'fn': {
      const { value } = FUNCTIONS[tree.name];
      return (x) => value(f(x));
    }
    default:
      return always(NaN);
  }
}

/** The function gives NaN wherever the expression as written is undefined, so x/x keeps its hole. */
export function compile(tree, variable) {
  const f = closure(tree, variable);
  return tree.args.length === 0 || mentions(tree, variable) ? f : always(f(NaN));
}

export const evaluateConstant = (tree) => closure(tree, undefined)(NaN);

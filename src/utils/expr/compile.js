// Turns a written tree into a fast function of one variable, for plots and quadrature.
import * as Q from '../number/rational.js';
import { CONSTANT_VALUES, FUNCTIONS, realPower } from './functions.js';
import { lower } from './lower.js';

export const roundedValue = ({ value, scale }) => (typeof value === 'number' ? value : Q.toNumber(value)) * 10 ** scale;

// A part without the variable is worked out at once, so a compiled part is a double or a function.
const asFunction = (part) => (typeof part === 'number' ? () => part : part);
const identity = (x) => x;

const OPERATIONS = {
  add: (f, g) => (x) => f(x) + g(x),
  mul: (f, g) => (x) => f(x) * g(x),
  div: (f, g) => (x) => f(x) / (g(x) || NaN),
  pow: (f, g) => (x) => realPower(f(x), g(x)),
};
const negative = (value) => -value;
const applied = (outer, f) => (typeof f === 'number' ? outer(f) : (x) => outer(f(x)));

function combined(operation, args, variable) {
  let left = compilePart(args[0], variable);
  for (let i = 1; i < args.length; i++) {
    const right = compilePart(args[i], variable);
    const f = operation(asFunction(left), asFunction(right));
    left = typeof left === 'number' && typeof right === 'number' ? f(NaN) : f;
  }
  return left;
}

function compilePart(tree, variable) {
  const { type, args } = tree;
  switch (type) {
    case 'num':
      return Q.toNumber(tree.value);
    case 'sym':
      return tree.name === variable ? identity : NaN;
    case 'add':
    case 'mul':
    case 'div':
    case 'pow':
      return combined(OPERATIONS[type], args, variable);
    case 'neg':
      return applied(negative, compilePart(args[0], variable));
    case 'fn':
      return applied(FUNCTIONS[tree.name].value, compilePart(args[0], variable));
    case 'const':
      return CONSTANT_VALUES[tree.name] ?? NaN;
    case 'rounded':
      return roundedValue(tree);
    default: {
      const lowered = lower(tree);
      return lowered ? compilePart(lowered, variable) : NaN;
    }
  }
}

/** The function gives NaN wherever the expression as written is undefined, so x/x keeps its hole. */
export const compile = (tree, variable) => asFunction(compilePart(tree, variable));

export const evaluateConstant = (tree) => compilePart(tree, undefined);

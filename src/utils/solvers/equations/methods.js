// A method for quadratics is {name, applies(coefficients), explain(unknown), solve(work, write, sides)}.
import { completingSquare } from './completingSquare.js';
import { factoring } from './factoring.js';
import { formula } from './formula.js';
import { linear } from './linear.js';
import { squareRoots } from './squareRoots.js';

/** The first is the default. */
export const METHODS = [formula, factoring, completingSquare, squareRoots];

export const methodFor = (coefficients, name) =>
  coefficients.length < 3 ? linear : (METHODS.find((method) => method.name === name) ?? formula);

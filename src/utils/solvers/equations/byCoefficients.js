// ax + b = 0 and ax² + bx + c = 0. `fields` are the values as read, with the constant first.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { derive } from '../../steps/derivation.js';
import { decimalOf } from '../../steps/result.js';
import { differenceOf } from './balance.js';
import { conclude, ifDecided, unsolved } from './conclude.js';
import { discriminantOf, product, quotient } from './constants.js';
import { lettersBeside } from './formula.js';
import { noteAlreadySolved } from './linear.js';
import { methodFor } from './methods.js';
import { isPlainNumber, realValues, withDecimal, withDoubles } from './roots.js';
import { ZERO, createWriter, hasDecimals, sumOf } from './writer.js';

const [X, H, K] = ['x', 'h', 'k'].map(W.sym);
const LETTERS = lettersBeside(X);

const coefficientsOf = (fields) => fields.map(({ exact }) => expand(exact));
const writerFor = (fields) =>
  createWriter(
    X,
    fields.some(({ tree }) => hasDecimals(tree)),
  );

/** A leading 0 stays in sight, since a step is about it. */
export function equationOf(fields) {
  const write = writerFor(fields);
  const coefficients = coefficientsOf(fields);
  const degree = fields.length - 1;
  const lead = write.term(coefficients[degree], degree);
  return W.eq(sumOf([lead, ...write.terms(coefficients.slice(0, degree))]), ZERO);
}

export function methodApplies(method, fields) {
  const coefficients = coefficientsOf(fields);
  return !C.isZero(coefficients[2]) && method.applies(coefficients);
}

function noteVertex(work, write, coefficients) {
  const [c, b, a] = coefficients;
  const h = quotient(C.neg(b), product(C.TWO, a));
  const point = [h, C.add(c, product(C.HALF, b, h))];
  const exact = point.map(write.number);
  const decimal = point.map(decimalOf);
  const isPlain = exact.every(isPlainNumber);
  // Someone who typed −4.9 has no use for 2147/98.
  const [across, height] = write.decimals && !isPlain ? decimal : exact;
  const axis = (letters, times) => W.div(W.neg(letters.b), times(W.num(2), letters.a));
  const filledIn = axis({ a: write.number(a), b: write.number(b) }, W.times);
  const atVertex = createWriter(H, write.decimals).polynomial(coefficients);
  const working = W.lines(W.eq(H, filledIn, across), W.eq(K, atVertex, height));
  work
    .define(H.name, exact[0])
    .note('equations.vertex', { axis: W.eq(X, axis(LETTERS, W.mul)), point: W.tuple(H, K) }, working);
  if (isPlain) return W.tuple(...exact);
  return W.eq(W.tuple(...(write.decimals ? [H, K] : exact)), W.tuple(...decimal));
}

function parabolaRows(work, write, coefficients) {
  const discriminant = discriminantOf(coefficients);
  const math = withDecimal(LETTERS.D, write.number(discriminant), decimalOf(discriminant));
  return [
    { label: msg('equations.result.discriminant'), math },
    { label: msg('equations.result.vertex'), math: noteVertex(work, write, coefficients) },
  ];
}

function solve(fields, methodName) {
  const write = writerFor(fields);
  const equation = equationOf(fields);
  const work = derive(equation, { claim: 'sameSolutions' });
  const coefficients = differenceOf({ left: coefficientsOf(fields), right: [] });
  const sides = { left: coefficients, right: [] };
  const isQuadratic = coefficients.length === 3;
  work.step('equations.zeroCoefficient', { term: write.term(C.ONE, fields.length - 1) }, write.equation(sides));

  const method = methodFor(coefficients, methodName);
  const answer = withDoubles(method.solve(work, write, sides), coefficients);
  const solution = conclude(equation, X, answer);
  if (work.steps.length === 0) noteAlreadySolved(work, equation);
  const more = isQuadratic ? parabolaRows(work, write, coefficients) : [];
  return {
    ...solution,
    method: method.explain(X),
    steps: work.steps,
    results: [...solution.results, ...more],
    warnings: fields.length === 3 && !isQuadratic ? [msg('equations.result.solvedAsLinear')] : [],
    viz: {
      kind: 'quadratic',
      curve: W.eq(W.sym('y'), write.polynomial(coefficients)),
      coefficients: fields.map(({ approx }) => approx).reverse(),
      discriminant: isQuadratic ? C.toNumber(discriminantOf(coefficients)) : undefined,
      roots: realValues(answer.roots),
    },
  };
}

export const solveByCoefficients = (fields, methodName) =>
  ifDecided(() => solve(fields, methodName)) ?? unsolved('equations.undecided');

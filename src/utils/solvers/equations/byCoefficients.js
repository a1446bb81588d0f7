// ax + b = 0 and ax² + bx + c = 0. `fields` are the values as read, with the constant first.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { derive } from '../../steps/derivation.js';
import { decimalOf } from '../../steps/result.js';
import { differenceOf } from './balance.js';
import { conclude, explainLinear, ifDecided, unsolved } from './conclude.js';
import { discriminantOf, product, quotient } from './constants.js';
import { generalDiscriminant, lettersBeside } from './formula.js';
import { solveLinear } from './linear.js';
import { methodNamed } from './methods.js';
import { isReal, withDecimal, withDoubles } from './roots.js';
import { ZERO, createWriter, hasDecimals, sumOf } from './writer.js';

const X = W.sym('x');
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
  const k = C.add(c, product(C.HALF, b, h));
  const [across, height] = [h, k].map(write.number);
  const axis = (letters, times) => W.div(W.neg(letters.b), times(W.num(2), letters.a));
  const atVertex = createWriter(W.group(across), write.decimals).polynomial(coefficients);
  const filledIn = axis({ a: write.number(a), b: write.number(b) }, W.times);
  work.note(
    'equations.vertex',
    { axis: W.eq(X, axis(LETTERS, W.mul)) },
    W.lines(W.eq(W.sym('h'), filledIn, across), W.eq(W.sym('k'), atVertex, height)),
  );
  return { point: [h, k], tree: W.tuple(across, height) };
}

function parabolaRows(write, coefficients, vertex) {
  const discriminant = discriminantOf(coefficients);
  const isPlain = vertex.point.every((value) => write.number(C.abs(value)).type === 'num');
  return [
    {
      label: msg('equations.result.discriminant'),
      math: withDecimal(generalDiscriminant(LETTERS), write.number(discriminant), decimalOf(discriminant)),
    },
    {
      label: msg('equations.result.vertex'),
      math: isPlain ? vertex.tree : W.eq(vertex.tree, W.tuple(...vertex.point.map(decimalOf))),
    },
  ];
}

function solve(fields, methodName) {
  const write = writerFor(fields);
  const equation = equationOf(fields);
  const work = derive(equation, { claim: 'sameSolutions' });
  const coefficients = differenceOf({ left: coefficientsOf(fields), right: [] });
  const sides = { left: coefficients, right: [] };
  const isQuadratic = coefficients.length === 3;
  const zeroRule = fields.length === 3 ? 'equations.notQuadratic' : 'equations.linear.zeroSlope';
  work.step(zeroRule, { term: write.term(C.ONE, fields.length - 1) }, write.equation(sides));

  const method = isQuadratic ? methodNamed(methodName) : { explain: explainLinear, solve: solveLinear };
  const answer = method.solve(work, write, sides);
  const roots = withDoubles(answer.roots, coefficients);
  const solution = conclude(equation, X, { ...answer, roots, repeated: isQuadratic && roots.length === 1 });
  const vertex = isQuadratic ? noteVertex(work, write, coefficients) : undefined;
  return {
    ...solution,
    method: method.explain(X),
    steps: work.steps,
    results: [...solution.results, ...(vertex ? parabolaRows(write, coefficients, vertex) : [])],
    warnings: fields.length === 3 && !isQuadratic ? [msg('equations.result.solvedAsLinear')] : [],
    viz: {
      kind: 'quadratic',
      coefficients: fields.map(({ approx }) => approx).reverse(),
      discriminant: isQuadratic ? C.toNumber(discriminantOf(coefficients)) : undefined,
      roots: roots.filter(isReal).map(({ approx }) => approx[0]),
    },
  };
}

export const solveByCoefficients = (fields, methodName) =>
  ifDecided(() => solve(fields, methodName), unsolved('equations.undecided'));

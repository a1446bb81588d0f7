import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { evaluateConstant } from '../../src/utils/expr/compile.js';
import { msg } from '../../src/utils/expr/message.js';
import { collect, plugIn, rewrite, rowsOf, some, ungroup } from '../../src/utils/expr/traverse.js';
import * as W from '../../src/utils/expr/written.js';
import { CATEGORIES, FORMULAS } from '../../src/utils/formulas/index.js';
import { typeset } from '../../src/utils/notation/typeset/index.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { assertClose, english, written } from './support.mjs';

const equationsOf = (tree) =>
  tree.type === 'relation' ? (tree.ops[0] === '=' ? [tree] : []) : tree.args.flatMap(equationsOf);
const factorial = (n) => (n > 1 ? n * factorial(n - 1) : 1);
const SAMPLE_NUMBERS = { n: 5, k: 2, m: 3, a: 7, b: 3, c: 4, d: 9, p: 2, q: 5, r: 1, y: 6, z: 8, α: 1, β: 3, θ: 2 };

/** Writes out sums, factorials and f(u) for a sample f, and gives each parameter a value. */
function instantiate(tree, numbers) {
  const again = (node, more) => instantiate(node, { ...numbers, ...more });
  const value = (node) => evaluateConstant(again(node));
  return rewrite(tree, (node) => {
    const [a, b, c] = node.args;
    if (node.type === 'sym' && node.name in numbers) return W.num(numbers[node.name]);
    if (node.type === 'factorial') return W.num(factorial(value(a)));
    if (node.type === 'binomial')
      return W.num(
        value(b) === 0 ? 1 : (value(W.binomial(W.sub(a, W.num(1)), W.sub(b, W.num(1)))) * value(a)) / value(b),
      );
    if (node.type === 'sum') return W.add(...Array.from({ length: value(c) + 1 }, (_, k) => again(a, { k })));
    if (node.type === 'apply') return W.fn(a.type === 'prime' ? 'cos' : 'sin', b);
    return undefined;
  });
}

const multiply = (p, q) => p.map((row) => q[0].map((_, j) => row.reduce((sum, cell, k) => sum + cell * q[k][j], 0)));
const determinant = ([top, ...rest]) =>
  top
    ? top.reduce((sum, cell, j) => sum + (-1) ** j * cell * determinant(rest.map((row) => row.toSpliced(j, 1))), 0)
    : 1;
const SAMPLE_MATRICES = {
  A: [
    [2, 7],
    [1, 5],
  ],
  B: [
    [3, -1],
    [4, 6],
  ],
};

/** A number or a matrix of numbers. */
function matrixValue(tree) {
  const node = ungroup(tree);
  if (node.type === 'sym' && SAMPLE_MATRICES[node.name]) return SAMPLE_MATRICES[node.name];
  if (node.type === 'apply') return determinant(matrixValue(node.args[1]));
  if (node.type === 'matrix')
    return (node.bars ? determinant : (rows) => rows)(rowsOf(node).map((row) => row.map(matrixValue)));
  if (node.type === 'mul')
    return node.args
      .map(matrixValue)
      .reduce((p, q) =>
        Array.isArray(p) ? multiply(p, q) : Array.isArray(q) ? q.map((row) => row.map((cell) => p * cell)) : p * q,
      );
  if (node.type !== 'pow') return evaluateConstant(instantiate(node, { ...SAMPLE_NUMBERS, x: 11 }));
  const [[a, b], [c, d]] = matrixValue(node.args[0]);
  if (node.args[1].name === 'T')
    return [
      [a, c],
      [b, d],
    ];
  // Solved column by column with Cramer's rule.
  const solveFor = (e, f) =>
    [
      determinant([
        [e, b],
        [f, d],
      ]),
      determinant([
        [a, e],
        [c, f],
      ]),
    ].map(
      (top) =>
        top /
        determinant([
          [a, b],
          [c, d],
        ]),
    );
  return [0, 1].map((row) => [solveFor(1, 0)[row], solveFor(0, 1)[row]]);
}

function assertHolds(equation, { id, category }) {
  const [left, right] = equation.args;
  if (category === 'matrix') {
    const wanted = [matrixValue(left)].flat(2);
    return [matrixValue(right)].flat(2).forEach((cell, i) => assertClose(cell, wanted[i]));
  }
  if (left.type === 'limit') {
    const near = written(left.args[1] === W.INFINITY ? '1e7' : '1e-7');
    return assertClose(evaluateConstant(plugIn(left.args[0], 'x', near)), evaluateConstant(right), 1e-6);
  }
  const where = { u: written('x^2+1'), v: written('e^x+x') };
  for (const sign of [(a) => a, W.neg]) {
    const signed = rewrite(equation, (node) => (node.type === 'pm' ? sign(node.args[0]) : undefined));
    for (const side of signed.args.slice(1)) {
      const after = instantiate(W.eq(signed.args[0], side), SAMPLE_NUMBERS);
      assert.equal(checkStep({ claim: 'statement', after, variable: 'x', where }), true, id);
    }
  }
  return undefined;
}

test('the library covers six categories, and every card can be shown', () => {
  assert.ok(new Set(FORMULAS.map(({ id }) => id)).size === FORMULAS.length && FORMULAS.length >= 120);
  assert.equal(CATEGORIES.length, 6);
  for (const { nameKey, build, variables, calculatorKey } of FORMULAS) {
    for (const key of [nameKey, ...variables.map(({ meaningKey }) => meaningKey)]) english.text(msg(key));
    assert.ok(typeset(build()).width > 0 && english.spoken(build()));
    assert.ok(!calculatorKey || findCalculator(calculatorKey), calculatorKey);
  }
});

test('every identity, derivative and integral holds numerically', () => {
  const identities = FORMULAS.filter(({ identity }) => identity);
  for (const formula of identities) equationsOf(formula.build()).forEach((equation) => assertHolds(equation, formula));
  const isRule = (node) => node.type === 'derivative' || (node.type === 'integral' && node.args.length === 1);
  assert.deepEqual(
    FORMULAS.filter(({ identity, build }) => !identity && some(build(), isRule)),
    [],
  );
  assert.ok(identities.every(({ build }) => collect(build(), (node) => node.type === 'relation').length > 0));
});

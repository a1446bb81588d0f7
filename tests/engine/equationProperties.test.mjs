import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rewrite } from '../../src/utils/expr/traverse.js';
import * as W from '../../src/utils/expr/written.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { coefficientInputs, polynomialEquations, rationalEquations } from './equationGenerators.mjs';
import { assertClose, assertSound, english, seeded, solved } from './support.mjs';

const METHODS = ['formula', 'factoring', 'completingSquare', 'squareRoots'];
const methods = fc.constantFrom(...METHODS);
const typed = (equation, method) => solved('equations/typed', { equation, method });

function assertWellWritten(solution) {
  assertSound(solution);
  for (const { after } of allSteps(solution.steps).filter((step) => step.after)) {
    assert.doesNotMatch(english.text(after), /(^|[^\d./^])1 ?[x(]|[-+] -|\^1\b/);
  }
}

test('every step of a polynomial equation passes the checker', () => {
  const property = (equation, method) => {
    const solution = typed(equation, method);
    assert.equal(solution.status, 'ok');
    assertWellWritten(solution);
  };
  fc.assert(fc.property(polynomialEquations, methods, property), seeded(120));
});

test('every step of a rational equation passes the checker, unless its degree is too high', () => {
  const property = (equation, method) => {
    const solution = typed(equation, method);
    if (solution.status !== 'ok') assert.equal(solution.results[0].text.key, 'equations.unsupported.degree');
    fc.pre(solution.status === 'ok');
    assertWellWritten(solution);
  };
  fc.assert(fc.property(rationalEquations, methods, property), seeded(80));
});

test('all methods reach the same roots by sound steps', () => {
  const sorted = ({ values }) => [...(values.roots ?? [])].sort((p, q) => p[0] - q[0] || p[1] - q[1]).flat();
  const property = (inputs) => {
    const solutions = METHODS.map((method) => solved('equations/quadratic', { ...inputs, method }));
    const wanted = sorted(solutions[0]);
    for (const solution of solutions) {
      assertWellWritten(solution);
      assert.equal(sorted(solution).length, wanted.length);
      sorted(solution).forEach((part, i) => assertClose(part, wanted[i]));
    }
  };
  fc.assert(fc.property(coefficientInputs, property), seeded(40));
});

test('a corrupted step fails the checker', () => {
  const x = W.sym('x');
  const corruptions = fc.constantFrom(
    (line) => rewrite(line, (node) => (node.name === 'x' ? W.add(x, W.div(W.num(1), W.num(97))) : undefined)),
    (line) =>
      rewrite(line, (node) =>
        node.type === 'relation' ? W.eq(node.args[0], W.add(node.args[1], W.num(101))) : undefined,
      ),
  );
  const property = (equation, method, corrupt) => {
    const { roots, steps } = typed(equation, method);
    // With no root to move, a corrupted line can be just as unsolvable.
    fc.pre(roots?.length > 0);
    for (const step of allSteps(steps).filter(({ claim }) => claim === 'sameSolutions')) {
      const after = corrupt(step.after);
      if (after !== step.after) assert.equal(checkStep({ ...step, after }), false, english.text(after));
    }
  };
  fc.assert(fc.property(fc.oneof(polynomialEquations, rationalEquations), methods, corruptions, property), seeded(100));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { msg } from '../../src/utils/expr/message.js';
import { FUNCTIONS } from '../../src/utils/expr/functions.js';
import { toAscii } from '../../src/utils/notation/plain.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { expressions } from './generators.mjs';
import { assertSound, english, seeded, solved } from './support.mjs';

const derivativeOf = (expression, order = '1') => solved('calculus/derivative', { expression, order });
const sentences = ({ steps }) => steps.map(({ rule, params }) => english.text(msg(rule, params)));

for (const [expression, order, answer] of [
  ['x^3 - 3x^2 + 2x - 5', '1', '3x^2 - 6x + 2'],
  ['x^2 sin 3x', '1', '2x sin(3x) + 3x^2 cos(3x)'],
  ['(x + 1)(x - 2)', '1', '2x - 1'],
  ['3/x^2', '1', '-6/x^3'],
  ['(2x + 1)^5 (x - 1)^4', '1', '6(3x - 1)(x - 1)^3 (2x + 1)^4'],
  ['x/sqrt(x^2 + 1)', '1', '1/(x^2 + 1)^(3/2)'],
  ['ln(x + sqrt(x^2 + 1))', '1', '1/sqrt(x^2 + 1)'],
  ['asin(x/3)', '1', '1/sqrt(9 - x^2)'],
  ['atan((1 + x)/(1 - x))', '1', '1/(x^2 + 1)'],
  ['cos x/(1 - sin x)', '1', '1/(1 - sin(x))'],
  ['ln|cos x|', '1', '-tan(x)'],
  ['sin x cos x', '1', 'cos(2x)'],
  ['x|x|', '1', '2 abs(x)'],
  ['x^x', '1', 'x^x (ln(x) + 1)'],
  ['100e^(0.05t)', '1', '5e^(0.05t)'],
  ['(x^2 - 1)/(x - 1)', '1', '1'],
  ['(x - 1)/(x + 1)', '2', '-4/(x + 1)^3'],
  ['e^x sin x', '2', '2e^x cos(x)'],
]) {
  test(`derivative ${order} of ${expression} is ${answer}`, () => {
    const solution = derivativeOf(expression, order);
    assert.equal(toAscii(solution.answer), answer);
    assert.equal(solution.steps.at(-1).after, solution.answer);
    assertSound(solution);
  });
}

test('every function is differentiated, bare and by the chain rule', () => {
  for (const name of [...Object.keys(FUNCTIONS), 'log_3']) {
    for (const input of ['x', 'x^2/4 + x']) {
      const solution = derivativeOf(`${name}(${input})`, '2');
      assert.equal(solution.status, 'ok', name);
      assertSound(solution);
    }
  }
});

test('rules name their parts', () => {
  const [product, , chain] = sentences(derivativeOf('x^2 sin 3x'));
  assert.match(product, /u = x\^2 and v = sin\(3x\)/);
  assert.match(chain, /u = 3x and the outer is sin\(u\)/);
  assert.match(sentences(derivativeOf('u^2 sin u'))[0], /p = u\^2 and q = sin\(u\)/);
});

test('the notation typed is kept', () => {
  assert.equal(english.text(derivativeOf('x log_2(x)').answer), 'log_2(x) + 1/ln(2)');
  assert.equal(english.text(derivativeOf('2.5x^3').answer), '7.5x^2');
});

test('a corner is pointed out, but not the edge of a domain', () => {
  assert.match(english.text(derivativeOf('|x - 2|').warnings[0]), /x - 2 = 0/);
  assert.deepEqual(derivativeOf('ln|x|').warnings, []);
});

test('a function with no values, or too big a problem, gets no answer', () => {
  for (const expression of ['1/0 + x', 'sqrt(-1 - x^2)', '9^9^9^9x', `${'x^'.repeat(60)}x`]) {
    const { status, answer } = derivativeOf(expression, '2');
    assert.deepEqual([status, answer], ['unsolved', undefined], expression);
  }
});

test('no step on a random expression is false', () => {
  let answered = 0;
  const property = fc.property(expressions, fc.constantFrom('1', '2'), (tree, order) => {
    const { status, steps } = derivativeOf(toAscii(tree), order);
    if (status === 'ok') answered++;
    return allSteps(steps).every((step) => checkStep(step) !== false);
  });
  fc.assert(property, seeded(150));
  assert.ok(answered > 135, `Only ${answered} were answered`);
});

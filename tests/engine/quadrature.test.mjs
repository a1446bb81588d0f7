import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluateConstant } from '../../src/utils/expr/compile.js';
import { integrateNumerically } from '../../src/utils/numeric/quadrature.js';
import { assertClose, written } from './support.mjs';

const number = (text) => evaluateConstant(written(text, { infinity: true }));
const integrate = (expression, from, to) => integrateNumerically(written(expression), 'x', number(from), number(to));

const CONVERGENT = {
  'a period that fits the range': [
    ['sin^2 x', '0', '8pi', '4pi'],
    ['sin 1000x', '0', '1', '(1 - cos 1000)/1000'],
  ],
  'a narrow peak': [
    ['e^(-(x - 1000)^2)', '0', 'inf', 'sqrt(pi)'],
    ['e^(-x^2 + 20x - 100)', '-100000', '100000', 'sqrt(pi)'],
    ['x e^(-1000000x^2)', '0', '50', '1/2000000'],
    ['x^1000000', '0', '1', '1/1000001'],
  ],
  'a singular end': [
    ['x^(-0.99)', '0', '1', '100'],
    ['ln(sin x)', '0', 'pi', '-pi ln 2'],
    ['sqrt(tan x)', '0', 'pi/2', 'pi/sqrt(2)'],
    ['sqrt(2 - x^2)', '-sqrt(2)', 'sqrt(2)', 'pi'],
    ['1/(sqrt(x)(x + 1/100000000))', '0', '1', '20000 atan(10000)'],
  ],
  'a singular point or a jump inside': [
    ['1/cbrt(x - 1)', '0', '9', '9/2'],
    ['x/|x|', '-1', '3', '2'],
  ],
  'an infinite range': [
    ['x^3/(e^x - 1)', '0', 'inf', 'pi^4/15'],
    ['e^(-x/1000000)', '0', 'inf', '1000000'],
    ['1/x^2', 'inf', '1', '-1'],
  ],
  'endless waves': [
    ['sin(x)/x', '0', 'inf', 'pi/2'],
    ['sin^2(x)/x^2', '0', 'inf', 'pi/2'],
    ['|sin x| e^(-x)', '0', 'inf', 'coth(pi/2)/2'],
  ],
};

for (const [feature, cases] of Object.entries(CONVERGENT)) {
  test(`quadrature copes with ${feature}`, () => {
    for (const [expression, from, to, value] of cases)
      assertClose(integrate(expression, from, to).value, number(value), 1e-8);
  });
}

test('there are no principal values, and no averages of endless waves', () => {
  for (const bounds of [
    ['1/x', '-1', '2'],
    ['x/(1 + x^2)', '-inf', 'inf'],
    ['tan x', '0', '1000'],
    ['x^(-0.9999)', '1', 'inf'],
    ['sin x', '0', 'inf'],
    ['(2 + sin x)/x', '1', 'inf'],
  ]) {
    assert.equal(integrate(...bounds).diverges, true, bounds.join());
  }
});

test('cancellation near an end is not taken for divergence', () => {
  assert.ok(integrate('(e^x - 1 - x)/x^2', '0', '1').value > 0.59);
});

test('it does not guess where doubles cannot decide', () => {
  assert.equal(integrate('1/(x ln x)', '2', 'inf'), undefined);
  assert.equal(integrate('1/(x ln(x)^2)', '2', 'inf'), undefined);
  assert.equal(integrate('sin(x)/x^0.01', '0', 'inf'), undefined);
  assert.equal(integrate('ln x', '-1', '1'), undefined);
});

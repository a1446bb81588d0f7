import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readConstant } from '../../src/utils/calculators/fields.js';
import * as W from '../../src/utils/expr/written.js';
import { extrapolate } from '../../src/utils/numeric/nearPoint.js';
import { NO_VALUES, OSCILLATES, seriesLimit } from '../../src/utils/numeric/seriesLimit.js';
import { findLimit } from '../../src/utils/solvers/limits/index.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { assertClose, assertSound, english, refusal, seeded, solved, written } from './support.mjs';

const limit = (expression, point, side = 'both') => solved('calculus/limit', { expression, point, side });
const tableOf = ({ steps }) => steps.find(({ table }) => table).table.rows;
const beside = (point, direction) => ({
  variable: 'x',
  point: readConstant(point, { infinity: true }).tree,
  direction,
});

// [expression, point, side, the exact answer as printed or the kind of non-answer], by the method that should be taught.
const BY_METHOD = {
  substitute: [
    ['(x^2 + 1)/(x - 3)', '-1', 'both', '-1/2'],
    ['log_2(4x)', '2', 'both', '3'],
    ['ln(2)/(3/x)', '0', 'right', '0'],
  ],
  laws: [
    ['5 - 2/x^2', 'inf', 'both', '5'],
    ['atan(1/x)', '0', 'right', 'π/2'],
    ['x + cos x', '-inf', 'both', '-inf'],
    ['0.5^x', '-inf', 'both', 'inf'],
  ],
  sign: [
    ['(x + 1)/(x^2 - 9)', '3', 'left', '-inf'],
    ['3/(x - 2)^2', '2', 'both', 'inf'],
    ['1/x^3', '0', 'both', 'none'],
  ],
  factor: [
    ['(x^3 - 8)/(x^2 - 4)', '2', 'both', '3'],
    ['((2 + h)^3 - 8)/h', '0', 'both', '12'],
    ['(x - 1)/(x^2 - 2x + 1)', '1', 'both', 'none'],
  ],
  combine: [
    ['1/(x - 2) - 4/(x^2 - 4)', '2', 'both', '1/4'],
    ['(1/(3 + x) - 1/3)/x', '0', 'both', '-1/9'],
  ],
  conjugate: [
    ['(sqrt(6 - x) - 2)/(sqrt(3 - x) - 1)', '2', 'both', '1/2'],
    ['x + sqrt(x^2 + 2x)', '-inf', 'both', '-1'],
    ['(x - 8)/(cbrt(x) - 2)', '8', 'both', '12'],
  ],
  dominant: [
    ['sqrt(9x^6 - x)/(x^3 + 1)', '-inf', 'both', '-3'],
    ['(3e^x + 2)/(5e^x - 1)', 'inf', 'both', '3/5'],
    ['(x + sin x)/(x + cos x)', 'inf', 'both', '1'],
  ],
  standard: [
    ['tan(4x)/sin(7x)', '0', 'both', '4/7'],
    ['(5^x - 1)/x', '0', 'both', 'ln(5)'],
    ['sin(3u)/u', '0', 'both', '3'],
  ],
  squeeze: [
    ['x^2 cos(1/x)', '0', 'both', '0'],
    ['sin(sqrt(x + 1)) - sin(sqrt(x))', 'inf', 'both', '0'],
  ],
  logarithm: [
    ['(1 + 2x)^(1/x)', '0', 'both', 'e^2'],
    ['sin(x)^x', '0', 'right', '1'],
    ['(2^x + 3^x)^(1/x)', 'inf', 'both', '3'],
  ],
  lhopital: [
    ['(e^x - 1 - x)/x^2', '0', 'both', '1/2'],
    ['sqrt(x) ln x', '0', 'right', '0'],
    ['(x^100 - 1)/(x^50 - 1)', '1', 'both', '2'],
    ['((x + 1)^200 - 1)/x', '0', 'both', '200'],
  ],
  series: [
    ['(sin(tan x) - tan(sin x))/x^7', '0', 'both', '-1/30'],
    ['x^100/1.001^x', 'inf', 'both', '0'],
  ],
  sides: [
    ['|x - 1|/(x^2 - 1)', '1', 'both', 'none'],
    ['1/(1 + e^(1/x))', '0', 'both', 'none'],
  ],
  oscillation: [
    ['sin(1/x)', '0', 'both', 'none'],
    ['x(1 + sin x)', 'inf', 'both', 'none'],
  ],
  domain: [['sqrt(x - 1)', '0', 'both', 'none']],
};

for (const [method, cases] of Object.entries(BY_METHOD)) {
  test(`limits by ${method} are right and every step holds`, () => {
    for (const [expression, point, side, wanted] of cases) {
      const solution = limit(expression, point, side);
      assert.equal(solution.exact ? english.text(solution.exact) : solution.values.limit, wanted, expression);
      assert.equal(solution.method.text.key, `limit.method.${method}`, expression);
      assert.equal(solution.estimate, false);
      assertSound(solution);
    }
  });
}

test('families of limits hold for any coefficients', () => {
  const whole = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(whole, whole, whole, (a, b, c) => {
      for (const [expression, point, wanted] of [
        [`(x^2 + (${b - a})x - ${a * b})/(${c}x - ${a * c})`, `${a}`, (a + b) / c],
        [`sqrt(${a * a}x^2 + ${b}x + ${c}) - ${a}x`, 'inf', b / (2 * a)],
        [`(1 - cos(${a}x))/(${b}x sin(${c}x))`, '0', (a * a) / (2 * b * c)],
        [`((x + ${a})/(x - ${b}))^(x/${c})`, 'inf', Math.exp((a + b) / c)],
      ]) {
        const solution = limit(expression, point);
        assertClose(solution.values.limit, wanted);
        assertSound(solution);
      }
    }),
    seeded(15),
  );
});

test('the result says why a limit does not exist, and gives each side', () => {
  const rows = limit('|x|/x', '0').results.map(({ text, math }) => english.text(text ?? math));
  assert.match(rows[0], /does not exist: the left-hand and right-hand limits differ/);
  assert.match(rows[1], /0−.* = -1$/);
  assert.match(rows[2], /0\+.* = 1$/);
});

test('an expression with values on one side only gets that limit and a warning', () => {
  const solution = limit('x ln x', '0');
  assert.equal(solution.values.limit, 0);
  assert.equal(solution.warnings[0].key, 'limit.domain.convention');
  assert.equal(english.text(tableOf(solution)[0][1]), 'undefined');
});

test('the table has both sides even for a one-sided limit', () => {
  const last = tableOf(limit('(x^2 - 4)/(x - 2)', '2', 'left')).pop();
  assert.deepEqual(last.map(english.text), ['1.9999', '3.99990', '2.0001', '4.00010']);
});

test('the table shows no value that rounding or overflow has spoilt', () => {
  const cancelling = tableOf(limit('(cos x - 1 + x^2/2)/x^4', '0'));
  assert.ok(cancelling.length >= 3);
  for (const row of cancelling) assertClose(row[3].value, 1 / 24, 0.01);
  for (const [, { value }] of tableOf(limit('ln(1 + e^x)/x', 'inf'))) assertClose(value, 1, 0.001);
});

test('what no method decides is an estimate, or is left undecided', () => {
  assert.equal(limit('0^x', '0', 'right').estimate, true);
  for (const [expression, point] of [
    ['tan(x)/x', 'inf'],
    ['sin x', '10^50'],
  ])
    assert.equal(limit(expression, point).results[0].text.key, 'limit.undecided');
});

test('extrapolation answers only where the values settle', () => {
  assertClose(extrapolate(written('(1 - cos x)/x^2'), beside('0', 1)), 0.5, 1e-7);
  for (const expression of ['cos(1/x)', '1/x', '1/ln x'])
    assert.equal(extrapolate(written(expression), beside('0', 1)), undefined);
});

test('series are not misled by slow growth, oscillation or a missing domain', () => {
  assert.equal(seriesLimit(written('ln(ln x)'), beside('inf', -1)), Infinity);
  assert.equal(seriesLimit(written('x^0.001/ln x'), beside('inf', -1)), Infinity);
  assert.equal(seriesLimit(written('cos(1/x)'), beside('0', 1)), OSCILLATES);
  assert.equal(seriesLimit(written('sqrt(x)'), beside('0', -1)), NO_VALUES);
});

test('the checker refuses a corrupted step', () => {
  const atZero = (text, side) => W.limit(written(text), 'x', W.num(0), side);
  const verdict = (before, after) => checkStep({ claim: 'sameLimit', variable: 'x', near: atZero('x'), before, after });
  assert.equal(verdict(atZero('sin(2x)/x'), W.num(2)), true);
  assert.equal(verdict(atZero('sin(2x)/x'), atZero('cos(2x)')), false);
  assert.equal(verdict(atZero('|x|/x'), W.num(1)), false);
  assert.equal(verdict(atZero('1/x', 'left'), W.INFINITY), false);
  assert.equal(verdict(undefined, W.relation(written('x^2'), '<', W.num(0))), false);
  assert.equal(verdict(undefined, W.eq(written('sin x'), W.add(written('x'), written('x^3/6'), W.ELLIPSIS))), false);
});

test('findLimit gives the exact value and steps with no table', () => {
  const found = findLimit(written('1 - t e^(-t)'), 't', readConstant('inf', { infinity: true }), 'both');
  assert.deepEqual([found.kind, found.exact.key], ['finite', '1']);
  assert.ok(found.steps.length > 0 && found.steps.every(({ table }) => !table));
});

test('a point with a letter in it is refused', () => {
  assert.equal(refusal('calculus/limit', { expression: 'x', point: '2x' }).field, 'point');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areaSummary, createAreaModel } from '../../src/utils/plot/areaModel.js';
import { assertClose, english, solved } from './support.mjs';

const modelOf = (expression, lower, upper) =>
  createAreaModel(solved('calculus/definite', { expression, lower, upper }).viz);
const between = (model, ...xs) => model.areaBetween(xs.map(model.nearestStop));
const inWords = (model, ...rest) =>
  areaSummary(model, 'x', model.start, ...rest)
    .filter(Boolean)
    .map(english.text)
    .join(' ');

test('areas above and below the axis are told apart, whichever way the bounds run', () => {
  const model = modelOf('x^2 - 2x', '0', '3');
  const { value, above, below, total } = model.areaBetween(model.start);
  assert.equal(value, 0);
  [above, below, total / 2].forEach((area) => assertClose(area, 4 / 3, 1e-7));
  assertClose(between(model, 0, 2).value, -4 / 3, 1e-7);
  assertClose(between(model, 2, 0).value, 4 / 3, 1e-7);
});

test('each rule gives its textbook sum', () => {
  const model = modelOf('x^2', '0', '2');
  const sums = ['left', 'right', 'midpoint', 'trapezoid'].map((rule) => model.sumBetween(model.start, rule, 4).value);
  assert.deepEqual(sums, [1.75, 3.75, 2.625, 2.75]);
});

test('a sum has no value on an endless range, or with a height at a pole', () => {
  const endless = modelOf('e^(-x)', '0', 'inf');
  const steep = modelOf('sqrt(tan x)', '0', 'pi/2');
  assert.ok(Number.isNaN(endless.sumBetween(endless.start, 'left', 4).value));
  assert.ok(Number.isNaN(steep.sumBetween(steep.start, 'right', 4).value));
  assert.ok(steep.sumBetween(steep.start, 'midpoint', 4).value > 0);
});

test('an infinite bound can be pulled in, and a bound pulled over a pole diverges', () => {
  const model = modelOf('1/x^2', '1', 'inf');
  assertClose(between(model, 1, 4).value, 0.75, 1e-7);
  assertClose(between(model, 2, model.view.xMax).value, 0.5, 1e-7);
  assert.equal(between(modelOf('1/x^2', '0.2', '2'), -0.2, 1).diverges, true);
});

test('bounds stay in the domain, and move in multiples of π where they began as one', () => {
  assert.ok(modelOf('sqrt(4 - x^2)', '-2', '2').stops.every(({ x }) => Math.abs(x) <= 2));
  const model = modelOf('sin x', '0', 'pi');
  assert.equal(english.text(model.stops[model.nearestStop(1.05)].tree), 'π/3');
});

test('the summary names a pole, and keeps the value back until it is shown', () => {
  const model = modelOf('7/sqrt(x)', '0', '1');
  assert.match(inWords(model), /infinity at x = 0/);
  assert.doesNotMatch(inWords(model), /14/);
  assert.match(inWords(model, model.areaBetween(model.start)), /about 14\./);
});

test('only a point where the graph grows without bound counts as a pole', () => {
  const polesOf = (expression) => modelOf(expression, '0', '1').poles;
  assert.deepEqual(['ln x', 'sin(1/x)', 'sin(x)/x'].map(polesOf), [[0], [], []]);
});

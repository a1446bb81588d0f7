import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeStop, limitModel, limitView } from '../../src/utils/plot/limitModel.js';
import { describeReading, readAt, tangentModel } from '../../src/utils/plot/tangentModel.js';
import { assertClose, english, solved } from './support.mjs';

const limitViz = (expression, point) => solved('calculus/limit', { expression, point }).viz;
const tangentOf = (key, inputs) => tangentModel(solved(`calculus/${key}`, inputs).viz);
const readingOf = (model, x) => describeReading(model, readAt(model, x)).map(english.text).join(' ');

test('the limit picture names a hole, a point, a jump or an asymptote', () => {
  for (const [expression, point, wanted] of [
    ['(x^2 - 4)/(x - 2)', '2', /heads for \(2, 4\) but has a hole/],
    ['x^2', '3', /point \(3, 9\) without a break/],
    ['|x|/x', '0', /jumps at x = 0: it heads for -1 from the left and 1 from the right/],
    ['tan x', 'pi/2', /vertical asymptote x = π\/2/],
    ['atan x', '-inf', /horizontal asymptote y = -π\/2/],
    ['sin(1/x)', '0', /oscillating/],
  ])
    assert.match(english.text(limitModel(limitViz(expression, point)).conclusion), wanted);
});

test('the points close in from both sides, and stop before rounding spoils them', () => {
  const viz = limitViz('(cos x - 1 + x^2/2)/x^4', '0');
  const last = limitModel(viz).stops.pop();
  for (const { y } of last.points) assertClose(y, 1 / 24, 1e-3);
  assert.match(english.text(describeStop(viz, last)), /f\(-0\.0\d+\) ≈ 0\.0416\d, f\(0\.0\d+\) ≈ 0\.0416\d/);
});

test('towards infinity the view widens to hold the point and keeps the limit in sight', () => {
  const viz = limitViz('(3x + 1)/(x + 5)', 'inf');
  for (const { points, reach } of limitModel(viz).stops) {
    const { xMax, yMin, yMax } = limitView(viz, reach);
    assert.ok(points[0].x < xMax && yMin < 3 && yMax > 3);
  }
});

test('the tangent has the slope of the derivative, for both orders', () => {
  const model = tangentOf('derivative', { expression: 'x^3 - 3x', order: '2' });
  assert.deepEqual(readAt(model, 2).heights, [2, 9, 12]);
  assert.match(readingOf(model, 2), /f'\(2\) = 9.*f''\(2\) = 12/);
});

test('there is no tangent at a corner, a pole or outside the domain', () => {
  assert.match(readingOf(tangentOf('derivative', { expression: '|x|' }), 0), /^The curve has a corner/);
  assert.match(readingOf(tangentOf('derivative', { expression: '1/x' }), 0), /no value/);
  assert.ok(Number.isNaN(tangentOf('derivative', { expression: 'ln x' }).levels[1].f(-1)));
});

test('for an integral, the antiderivative is the curve to keep hidden', () => {
  const { levels } = tangentOf('integral', { expression: 'cos x' });
  assert.deepEqual(
    levels.map(({ name, isAnswer }) => [english.text(name), isAnswer]),
    [
      ['F(x)', true],
      ['f(x)', false],
    ],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sym } from '../../src/utils/expr/written.js';
import { resultLine } from '../../src/utils/notation/solutionText.js';
import { pointsOfInterest } from '../../src/utils/solvers/graph/features.js';
import { describeGraph } from '../../src/utils/solvers/graph/summary.js';
import { traceAt } from '../../src/utils/solvers/graph/trace.js';
import { assertClose, assertSound, english, refusal, solved, written } from './support.mjs';

const VIEW = { xMin: -10, xMax: 10, yMin: -10, yMax: 10 };
const evaluated = (expression, x) => solved('graph/evaluate', { expression, x });
const lines = ({ results }) => results.map((row) => resultLine(row, english.text));
const curvesOf = (...texts) => texts.map((text, i) => ({ name: sym('fgh'[i]), tree: written(text), variable: 'x' }));

function summaryOf(...texts) {
  const curves = curvesOf(...texts);
  return describeGraph(curves, pointsOfInterest(curves, VIEW), VIEW).map(english.text);
}

test('gives the value, the slope and the tangent', () => {
  assert.deepEqual(lines(evaluated('x^2', '3')), ['f(3) = 9', "f'(3) = 6", 'Tangent: y = 6x - 9']);
  assert.equal(lines(evaluated('x^2', '-0.5'))[2], 'Tangent: y = -x - 0.25');
  assert.equal(lines(evaluated('e^x', '0.5'))[2], 'Tangent: y ≈ 1.6487x + 0.8244');
  assert.equal(lines(evaluated('cos t', '0'))[2], 'Tangent: y = 1');
});

test('its steps are sound, and the slope agrees with a difference quotient', () => {
  for (const expression of [
    'x^3 - 2x',
    'x e^(-x)',
    'sqrt(x^2 + 1)',
    'x^(2/3)',
    'ln|x|',
    'tan(x)/x',
    '2^x',
    '|x - 1|',
    '7',
  ]) {
    for (const x of [-8, -0.3, 2]) {
      const solution = evaluated(expression, `${x}`);
      const [before, after] = [x - 1e-5, x + 1e-5].map((near) => evaluated(expression, `${near}`).values.f);
      assertClose(solution.values.slope, (after - before) / 2e-5, 1e-6);
      assertSound(solution);
    }
  }
});

test('says why there is no value or no slope', () => {
  const cases = [
    ['x/x', '0', null, /no value/],
    ['sec x', '5pi/2', null, /no value/],
    ['1/(x^2 - 2)', '√2', null, /no value/],
    ['sqrt(x)', '-1', null, /no value/],
    ['|x^2 - 4|', '2', 0, /corner/],
    ['cbrt(x - 1)', '1', 0, /vertical/],
    ['sqrt(2 - x^2)', '√2', 0, /ends/],
  ];
  for (const [expression, x, f, why] of cases) {
    const solution = evaluated(expression, x);
    assert.deepEqual(solution.values, { f, slope: null }, expression);
    assert.match(lines(solution).pop(), why);
  }
});

test('gives up rather than show what doubles have lost', () => {
  for (const [expression, x] of [
    ['e^x', '1000'],
    ['e^(-x)', '1000'],
    ['(1 - cos x)/x^2', '1e-9'],
    ['sin x', '1e22'],
  ])
    assert.equal(evaluated(expression, x).status, 'unsolved', expression);
});

test('lists roots in a range, unless they are too many', () => {
  const roots = (expression) => solved('graph/features', { expression, xMin: '-2', xMax: '2' });
  assert.deepEqual(lines(roots('x^3 - 2x')), ['x ≈ -1.4142, x = 0, x ≈ 1.4142']);
  assert.equal(roots('sin(1/x)').status, 'unsolved');
  assert.equal(refusal('graph/features', { expression: 'x', xMin: '1', xMax: '1' }).field, 'xMax');
});

test('describes roots, intercepts and intersections, touching ones too', () => {
  assert.deepEqual(summaryOf('x^2 + 1', '2x'), [
    'The view shows -10 ≤ x ≤ 10 and -10 ≤ y ≤ 10.',
    'f does not meet the x-axis in this view.',
    'f meets the y-axis at (0, 1).',
    'g meets the x-axis at (0, 0).',
    'g meets the y-axis at (0, 0).',
    'f and g meet at (1, 2).',
  ]);
});

test('curves do not meet at a hole, and too many roots are never called none', () => {
  assert.doesNotMatch(summaryOf('(x^2 - 1)/(x - 1)', '2').join(), /and g meet/);
  assert.match(summaryOf('sin(1/x)').slice(1).join(), /^There are too many/);
});

test('follows a drag in doubles', () => {
  const [parabola, corner, pole] = curvesOf('x^2', '|x|', '1/x');
  assert.equal(english.text(traceAt(parabola, 3).tangent), 'y = 6x - 9');
  assert.equal(traceAt(corner, 0).tangent, undefined);
  assert.deepEqual(traceAt(pole, 0), { x: 0 });
});

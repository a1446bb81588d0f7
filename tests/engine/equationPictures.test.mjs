import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { bothSidesModel, describeMeeting, probe, rangeOf, stagesOf } from '../../src/utils/plot/bothSidesModel.js';
import { settingsOf, slide, sliderRanges } from '../../src/utils/plot/coefficientSliders.js';
import { describeEquation, equationModel, frameEquation, viewFor } from '../../src/utils/plot/equationModel.js';
import { isInView } from '../../src/utils/plot/viewport.js';
import { coefficientInputs } from './equationGenerators.mjs';
import { assertClose, english, seeded, solved } from './support.mjs';

const inWords = (model) =>
  describeEquation(model, frameEquation(model)).summary.filter(Boolean).map(english.text).join(' ');

test('a parabola is described by its roots, intercept, vertex and axis', () => {
  assert.equal(
    inWords(equationModel([-1, 2, 1])),
    'It meets the x-axis at x ≈ -0.41, x ≈ 2.41 and the y-axis at y = 1. ' +
      'It opens downwards from its vertex (1, 2), and its axis of symmetry is x = 1.',
  );
  assert.match(inWords(equationModel([1, 0, 1])), /no x-intercepts/);
  assert.match(inWords(equationModel([0, 0, 0])), /any number/);
  assert.deepEqual(equationModel([1, -1.4, 0.49]).roots, [0.7]);
});

test('the view holds the roots and the vertex, and the float model agrees with the solver', () => {
  const property = (inputs) => {
    const { viz } = solved('equations/quadratic', inputs);
    const model = equationModel(viz.coefficients, viz);
    const view = frameEquation(model);
    for (const point of [...model.roots.map((x) => [x, 0]), model.vertex ?? [0, model.intercept]]) {
      assert.ok(isInView(view, ...point));
    }
    const { roots } = equationModel(viz.coefficients);
    assert.equal(roots.length, model.roots.length);
    roots.forEach((x, i) => assertClose(x, model.roots[i], 1e-9));
  };
  fc.assert(fc.property(coefficientInputs, property), seeded(200));
});

test('sliding c passes through the very point where the roots merge', () => {
  const { step, max } = sliderRanges([1, -3, 2])[2];
  const counts = [2.2, 2.3, 2.4].map((position) => {
    const settings = slide(settingsOf([1, -3, 2]), 2, position, step);
    return equationModel(settings.map(({ value }) => value)).roots.length;
  });
  assert.deepEqual(counts, [2, 1, 0]);
  assert.ok(max > 2.4);
});

test('the view changes only when the curve has left it', () => {
  const view = frameEquation(equationModel([1, -3, 2]));
  assert.equal(viewFor(equationModel([1, -3, 2.5]), view), view);
  assert.ok(isInView(viewFor(equationModel([1, 5, 2]), view), -2.5, -4.25));
});

test('both sides meet at the solutions after every step', () => {
  const { viz, steps } = solved('equations/typed', { equation: '3/(x - 2) + 1 = 10/x' });
  const stages = stagesOf(viz, steps);
  assert.ok(stages.length > 3);
  for (const stage of stages) {
    const model = bothSidesModel(viz, stage, rangeOf(viz));
    assert.equal(english.text(describeMeeting(model)), 'They meet at x = 4, x = 5.');
    for (const { x, y } of model.points) {
      assert.ok(isInView(model.view, x, y));
      assertClose(model.functions[0](x), y);
    }
    assert.match(english.text(probe(model, 2).summary), /no value at x = 2/);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { evaluateConstant } from '../../src/utils/expr/compile.js';
import { CIRCULAR_FUNCTIONS, readingAt, solvedReading } from '../../src/utils/plot/circleReading.js';
import { shapeModel } from '../../src/utils/plot/shapeModel.js';
import { triangleModel } from '../../src/utils/plot/triangleModel.js';
import {
  angleInput,
  angleTowards,
  circleDrawing,
  circleSummary,
  nextAngle,
  restingAngle,
  waveCentre,
} from '../../src/utils/plot/unitCircleModel.js';
import { assertClose, english, seeded, solved } from './support.mjs';

const ALL = { values: true, reference: true };
const units = fc.constantFrom('deg', 'rad');
const angles = fc.double({ min: -1080, max: 1080, noNaN: true });
const distance = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);
const circleOf = (angle, unit = 'deg') => solved('trigonometry/functions', { angle, unit });
const labelsOf = ({ figures }) =>
  figures.map(({ labels }) => labels.map(({ content }) => english.text(content)).sort());

test('wherever the point rests, the circle shows what solving that angle gives', () => {
  fc.assert(
    fc.property(angles, units, fc.boolean(), (wanted, unit, snaps) => {
      const reading = readingAt(restingAngle(wanted, { unit, snaps }), unit);
      const { values, viz } = circleOf(angleInput(reading, english.format), unit);
      assertClose(solvedReading(viz).degrees, reading.degrees);
      assert.equal(viz.place.quadrant, reading.quadrant);
      for (const name of CIRCULAR_FUNCTIONS) {
        const value = reading.values[name];
        circleSummary(reading, name, ALL).filter(Boolean).forEach(english.spoken);
        if (values[name] === null) assert.equal(value, undefined);
        else assertClose(evaluateConstant(value.exact ?? value.decimal), values[name], 1e-9);
      }
    }),
    seeded(200),
  );
});

test('each function is as long as its segment', () => {
  for (const degrees of [20, 65, 130, 225, 300, -50]) {
    const reading = readingAt(degrees, 'deg');
    for (const name of CIRCULAR_FUNCTIONS)
      assertClose(distance(...circleDrawing(reading, name, ALL).segment), Math.abs(reading.values[name].approx));
  }
});

test('a step always moves the point, and a step back returns it', () => {
  fc.assert(
    fc.property(fc.double({ min: -1000, max: 1000, noNaN: true }), units, fc.boolean(), (wanted, unit, snaps) => {
      const options = { unit, snaps };
      const from = restingAngle(wanted, options);
      const to = nextAngle(from, 1, options);
      assert.ok(to > from);
      assertClose(nextAngle(to, -1, options), from);
    }),
    seeded(500),
  );
});

test('dragging past the x-axis adds a turn, and the wave follows', () => {
  assertClose(angleTowards({ x: 1, y: 1 }, 350), 405);
  assertClose(angleTowards({ x: 1, y: -1 }, 10), -45);
  assert.deepEqual(
    [360, 405, -750].map((degrees) => waveCentre(degrees)),
    [0, 360, -720],
  );
});

test('an angle next to a pole is not drawn as the pole, and a huge one is reduced', () => {
  assert.ok(solvedReading(circleOf('90.00000000000000000001').viz).values.tan.approx < -1e20);
  const { degrees, isReduced } = solvedReading(circleOf('36030').viz);
  assert.deepEqual({ degrees, isReduced }, { degrees: 30, isReduced: true });
});

test('both triangles of the ambiguous case are drawn at one scale', () => {
  const { viz, values } = solved('trigonometry/triangle', { b: '7', c: '9', B: '40' });
  const scales = triangleModel(viz, true).figures.flatMap(({ faces: [corners] }, i) => {
    const { a, b, c } = values.triangles[i];
    const drawn = corners.map((corner, j) => distance(corner, corners[(j + 1) % 3]));
    return [drawn[0] / a, drawn[1] / b, drawn[2] / c];
  });
  assert.equal(scales.length, 6);
  scales.forEach((scale) => assertClose(scale, scales[0]));
  assert.deepEqual(labelsOf(triangleModel(viz, false)), [['A', 'B = 40°', 'C', 'a', 'b = 7', 'c = 9']]);
});

test('a shape is labelled with its dimensions, and says when it is not to scale', () => {
  const cone = solved('geometry/cone', { r: '3', h: '4' }).viz;
  assert.deepEqual(labelsOf(shapeModel(cone, false)), [['h = 4', 'l', 'r = 3']]);
  assert.deepEqual(labelsOf(shapeModel(cone, true)), [['h = 4', 'l = 5', 'r = 3']]);
  const strip = solved('geometry/rectangle', { w: '1000', h: '1' }).viz;
  assert.match(english.text(shapeModel(strip, true).summary), /not to scale/);
});

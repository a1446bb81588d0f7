import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { compile } from '../../src/utils/expr/compile.js';
import { curveModel } from '../../src/utils/plot/curveModel.js';
import { frameFunctions } from '../../src/utils/plot/framing.js';
import { gridModel } from '../../src/utils/plot/gridModel.js';
import { lineAcross, strokePath } from '../../src/utils/plot/paths.js';
import { curveNear } from '../../src/utils/plot/picking.js';
import { overlaps, placeLabels } from '../../src/utils/plot/placeLabels.js';
import { axisTicks, tickText } from '../../src/utils/plot/ticks.js';
import { createFrame, isInView, moveView, scaleView, stillServes } from '../../src/utils/plot/viewport.js';
import { assertClose, seeded, written } from './support.mjs';

const VIEW = { xMin: -5.1, xMax: 4.9, yMin: -5, yMax: 5 };
const FRAME = createFrame(VIEW, 300, 300);

function curve(text, { plain } = {}) {
  const tree = written(text);
  return curveModel({ f: compile(tree, 'x'), ...(!plain && { tree, variable: 'x' }) }, FRAME);
}

function assertApart(boxes, { width, height }) {
  boxes.forEach((box, i) => {
    assert.ok(box.left >= 0 && box.top >= 0 && box.left + box.width <= width && box.top + box.height <= height);
    assert.ok(!boxes.slice(0, i).some((other) => overlaps(box, other)));
  });
}

test('curves break at poles and jumps, and nowhere else, with or without their tree', () => {
  const pieces = {
    '500x': 1,
    'tanh(200x)': 1,
    '1/x': 2,
    '|x|/x': 2,
    'tan x': 5,
    'sqrt(x^2 - 1)': 2,
    'sqrt(-1 - x^2)': 0,
  };
  for (const [text, count] of Object.entries(pieces))
    for (const plain of [false, true]) assert.equal(curve(text, { plain }).lines.length, count, text);
});

test('curves reach the edges of their domain, and run off the view at a logarithm', () => {
  const [line] = curve('sqrt(2 - x^2)').lines;
  [FRAME.toX(-Math.SQRT2), FRAME.toY(0)].forEach((pixel, i) => assert.ok(Math.abs(line[i] - pixel) < 0.5));
  assert.ok(curve('ln(x)/9').lines[0][1] > FRAME.height);
});

test('a sampled line stays within a pixel of its curve', () => {
  for (const text of ['3sin(2x)', 'x^3/20', 'e^(-x^2)', '|x - 1|/2']) {
    const [line] = curve(text).lines;
    const f = compile(written(text), 'x');
    for (let i = 2; i < line.length; i += 2) {
      const y = FRAME.toY(f(FRAME.fromX((line[i] + line[i - 2]) / 2)));
      if (y > 0 && y < FRAME.height) assert.ok(Math.abs(y - (line[i + 1] + line[i - 1]) / 2) < 1, text);
    }
  }
});

test('holes and the open ends of a jump are marked, and poles and included ends are not', () => {
  const holes = (text) => curve(text).holes.map((point) => point.map(Math.round).join());
  assert.deepEqual(holes('(x^2 - 1)/(x - 1)'), ['1,2']);
  assert.deepEqual(holes('|x - 2|/(x - 2)'), ['2,-1', '2,1']);
  for (const text of ['1/x', 'sqrt(x)', '|x|', 'ln x', 'sin(1/x)']) assert.deepEqual(holes(text), [], text);
});

test('paths hold only plain numbers, however wild the function', () => {
  for (const text of ['e^(e^(e^x))', 'tan(1/x)', 'x^x', '1e99 x', 'sin(1e6 x)'])
    assert.match(strokePath(curve(text).lines, FRAME), /^[M\d. -]+$/, text);
  assert.deepEqual(lineAcross(VIEW, [0, 0], 500), [
    [-0.01, -5],
    [0.01, 5],
  ]);
});

test('ticks are round, in the locale, and may be multiples of π or degrees', () => {
  const texts = (...args) =>
    axisTicks(...args)
      .ticks.map(({ text }) => text)
      .join(' ');
  assert.equal(texts(-0.31, 0.31, 300, { locale: 'de' }), '−0,3 −0,2 −0,1 0 0,1 0,2 0,3');
  assert.equal(texts(0, 2 * Math.PI, 300, { unit: 'pi' }), '0 π/2 π 3π/2 2π');
  assert.equal(texts(0, 360, 300, { unit: 'degrees' }), '0° 90° 180° 270° 360°');
  assert.equal(texts(0, 2, 300, { unit: 'whole' }), '0 1 2');
  assert.deepEqual(
    [4e6, -1e-7, 250000].map((value) => tickText(value)),
    ['4×10⁶', '−10⁻⁷', '250000'],
  );
});

test('at every zoom and place, both axes have numbers that neither collide nor clip', () => {
  const share = fc.integer({ min: -3000, max: 3000 }).map((n) => n / 100);
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 45 }), share, share, (power, across, down) => {
      const view = moveView(moveView(VIEW, { zoom: 10 ** (power / 10) }), { to: [across, down] });
      const { numbers } = gridModel(createFrame(view, 300, 300), { x: 'number', y: 'number', fontScale: 1 });
      assertApart(
        numbers.map(({ box }) => box),
        FRAME,
      );
      for (const axis of 'xy') assert.ok(numbers.some((number) => number.axis === axis));
      assert.ok(numbers.every(({ text }) => text.length <= 10));
    }),
    seeded(300),
  );
});

test('a zoom keeps the point under the fingers, from 0.001 to a million units a view', () => {
  const zoomed = createFrame(moveView(VIEW, { from: [0.25, 0.75], zoom: 3 }), 300, 300);
  assertClose(zoomed.fromX(75), FRAME.fromX(75));
  assertClose(zoomed.fromY(225), FRAME.fromY(225));
  const width = ({ xMin, xMax }) => xMax - xMin;
  assertClose(width(moveView(VIEW, { zoom: 1e9 })), 1e-3, 1e-9);
  assertClose(width(moveView(VIEW, { zoom: 1e-9 })), 1e6);
});

test('labels neither collide nor clip', () => {
  const between = (min, max) => fc.integer({ min, max });
  const label = fc.record({ x: between(0, 300), y: between(0, 300), width: between(10, 140), height: between(14, 30) });
  fc.assert(
    fc.property(fc.array(label, { minLength: 1, maxLength: 8 }), (labels) => {
      assertApart(placeLabels(labels, FRAME).filter(Boolean), FRAME);
      assert.ok(placeLabels([labels[0]], FRAME)[0]);
    }),
    seeded(200),
  );
});

test('framing takes in roots and turning points, and is not flattened by a pole', () => {
  const view = frameFunctions([written('(x - 20)(x - 50)')], 'x');
  assert.ok(isInView(view, 20, 0) && isInView(view, 50, 0) && isInView(view, 35, -225));
  assert.ok(frameFunctions([written('tan x')], 'x', { xs: [Math.PI / 2] }).yMax < 20);
  assert.ok(Object.values(frameFunctions([written('sqrt(-1 - x^2)')], 'x')).every(Number.isFinite));
});

test('a tap finds a steep curve beside it, and nothing far away', () => {
  const steep = { f: (x) => 500 * x };
  assert.equal(curveNear([{ f: () => -4 }, steep], { x: 0.4, y: 3 }, FRAME).curve, steep);
  assert.equal(curveNear([steep], { x: 3, y: 3 }, FRAME), undefined);
});

test('curves are sampled again only once a pan or a zoom outruns them', () => {
  const view = { xMin: -10, xMax: 10, yMin: -5, yMax: 5 };
  assert.ok(stillServes(view, { ...view, xMin: -4, xMax: 16 }));
  assert.ok(!stillServes(view, { ...view, xMin: -2, xMax: 18 }));
  assert.ok(!stillServes(view, { ...view, yMin: -9, yMax: 1 }));
  assert.deepEqual(
    [0.5, 0.9, 1.5, 2].map((zoom) => stillServes(view, scaleView(view, zoom))),
    [false, true, true, false],
  );
});

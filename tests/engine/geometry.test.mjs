import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { evaluateConstant } from '../../src/utils/expr/compile.js';
import { assertClose, assertSound, english, refusal, seeded, solved, written } from './support.mjs';

const { PI, hypot } = Math;
const shape = (name, inputs) => solved(`geometry/${name}`, inputs);
const answers = (name, inputs) => shape(name, inputs).results.map((row) => english.text(row.math ?? row.text));

const EXPECTED = {
  circle: ['r', (r) => ({ area: PI * r * r, perimeter: 2 * PI * r })],
  rectangle: ['wh', (w, h) => ({ area: w * h, perimeter: 2 * w + 2 * h })],
  trapezoid: ['abh', (a, b, h) => ({ area: ((a + b) * h) / 2 })],
  sphere: ['r', (r) => ({ volume: (4 * PI * r ** 3) / 3, surfaceArea: 4 * PI * r * r })],
  cylinder: ['rh', (r, h) => ({ volume: PI * r * r * h, surfaceArea: 2 * PI * r * (r + h) })],
  cone: ['rh', (r, h) => ({ volume: (PI * r * r * h) / 3, surfaceArea: PI * r * (r + hypot(r, h)) })],
  cube: ['a', (a) => ({ volume: a ** 3, surfaceArea: 6 * a * a })],
};

const lengths = fc.oneof(
  fc.integer({ min: 1, max: 30 }).map(String),
  fc.integer({ min: 1, max: 9999 }).map((hundredths) => `${hundredths / 100}`),
  fc.constantFrom('√2', '2√3', '3/4', '2 1/2', '1+√5', 'pi', '5/pi', '2e-3', '1.5e20', 'ln 7', '0.1234567'),
);
const threeLengths = fc.tuple(lengths, lengths, lengths);
const valueOf = (text) => evaluateConstant(written(text));

for (const [name, [letters, formulas]] of Object.entries(EXPECTED)) {
  test(`a ${name} of any dimensions has the right measures and sound steps`, () => {
    fc.assert(
      fc.property(threeLengths, (texts) => {
        const solution = shape(name, Object.fromEntries([...letters].map((letter, i) => [letter, texts[i]])));
        assertSound(solution);
        for (const [measure, value] of Object.entries(formulas(...texts.map(valueOf))))
          assertClose(solution.values[measure], value);
      }),
      seeded(40),
    );
  });
}

test('Heron’s formula agrees with half base times height', () => {
  const whole = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(whole, whole, whole, (base, across, height) => {
      const side = (run) => `√${run ** 2 + height ** 2}`;
      const solution = shape('triangle', { a: `${base}`, b: side(across), c: side(base - across) });
      assertSound(solution);
      assertClose(solution.values.area, (base * height) / 2);
    }),
    seeded(40),
  );
  assertClose(shape('triangle', { a: '1', b: '1', c: '1.9999999999999999' }).values.area, 1e-8);
});

test('each measure goes from formula to substitution to the exact result and its decimal', () => {
  const lines = shape('circle', { r: '3' }).steps.map(({ after }) => english.text(after));
  assert.deepEqual(lines.slice(0, 3), ['A = π r^2', 'A = π · 3^2', 'A = 9π ≈ 28.2743']);
});

test('a problem in decimals is answered in decimals, and one in fractions in fractions', () => {
  assert.deepEqual(answers('circle', { r: '2.5' }), ['A = 6.25π ≈ 19.6350', 'C = 5π ≈ 15.7080']);
  assert.equal(answers('circle', { r: '5/2' })[0], 'A = 25π/4 ≈ 19.6350');
  assert.deepEqual(answers('rectangle', { w: '1.1', h: '2.2' }), ['A = 2.42', 'P = 6.6']);
});

test('sides that make no triangle are refused at the longest', () => {
  const { field, message } = refusal('geometry/triangle', { a: '1.1', b: '3.3', c: '2.2' });
  assert.equal(field, 'b');
  assert.match(message, /1\.1 \+ 2\.2 = 3\.3/);
});

test('a trapezoid has a perimeter only with legs that fit', () => {
  const bases = { a: '6', b: '20', h: '12' };
  const fault = (legs) => refusal('geometry/trapezoid', { ...bases, ...legs });
  assert.equal(shape('trapezoid', bases).values.perimeter, null);
  assert.equal(shape('trapezoid', { ...bases, c: '13', d: '15' }).values.perimeter, 54);
  assert.equal(fault({ c: '13' }).field, 'd');
  assert.equal(fault({ c: '11', d: '15' }).key, 'geometry.trapezoid.shortLeg');
  assert.match(fault({ c: '13', d: '13' }).message, /d ≈ 15/);
});

test('legs may be upright, lean the same way, or be rounded', () => {
  assert.equal(shape('trapezoid', { a: '7', b: '4', h: '4', c: '4', d: '5' }).viz.shift, 0);
  assert.equal(shape('trapezoid', { a: '3', b: '7', h: '12', c: '13', d: '15' }).viz.shift, -5);
  const rounded = { a: '4', b: '8', h: '4', c: '4.47', d: '4.47' };
  assert.equal(shape('trapezoid', rounded).warnings.length, 1);
  assert.deepEqual(shape('trapezoid', { ...rounded, c: '√20', d: '√20' }).warnings, []);
  assert.equal(refusal('geometry/trapezoid', { ...rounded, d: '4.52' }).key, 'geometry.trapezoid.misfit');
});

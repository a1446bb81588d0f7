import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { resultLine } from '../../src/utils/notation/solutionText.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { assertClose, assertSound, english, refusal, seeded, solved, written } from './support.mjs';

const KEY = 'trigonometry/functions';
const at = (angle, unit = 'deg') => solved(KEY, { angle: `${angle}`, unit });
const results = (solution) => solution.results.map((row) => resultLine(row, english.text));
const rules = (steps) => steps.map(({ rule }) => rule.replace('trigonometry.', ''));

test('cot(5π/3) goes by quadrant, reference angle and point, then divides and rationalises', () => {
  const { steps } = at('5pi/3', 'rad');
  assert.deepEqual(rules(steps).slice(0, 4), [
    'quadrant.fourth',
    'referenceAngle',
    'acute.halfEquilateral',
    'applySigns',
  ]);
  const cot = steps.at(-1);
  assert.ok(rules(cot.substeps).includes('divide.rationalise'));
  assert.match(english.text(cot.after), /= -√\(?3\)?\/3$/);
});

test('every multiple of 15° is exact and soundly explained, in both units and beyond one turn', () => {
  for (let twelfths = -26; twelfths <= 26; twelfths++) {
    for (const solution of [at(15 * twelfths), at(`${twelfths}pi/12`, 'rad')]) {
      assertSound(solution);
      assert.ok(Math.abs(solution.values.sin - Math.sin((twelfths * Math.PI) / 12)) < 1e-14);
      assert.ok(
        results(solution).every((line) => /\) = |undefined$/.test(line)),
        results(solution).join('\n'),
      );
    }
  }
  assert.match(results(at(15))[0], /= \(√\(?6\)? - √\(?2\)?\)\/4 ≈ 0.2588$/);
});

test('a pole is undefined, and only a pole', () => {
  assert.deepEqual(at(270).values, { sin: -1, cos: 0, tan: null, sec: null, csc: -1, cot: 0 });
  assert.deepEqual(at('4000pi', 'rad').values, { sin: 0, cos: 1, tan: 0, sec: 1, csc: null, cot: null });
  assert.equal(results(at(90))[2], 'tan(90°) — undefined');
  assertClose(at('1e-40', 'rad').values.csc, 1e40);
  assertClose(at('180.00000000000000000001').values.sin, -1.7453292519943296e-22);
});

test('radians keep their digits when huge or next to an axis', () => {
  // From mpmath at 200 digits.
  assertClose(at('1e22', 'rad').values.sin, -0.8522008497671888);
  assertClose(at('1e100', 'rad').values.sin, -0.3723761236612767);
  assertClose(at('3.14159265358979', 'rad').values.sin, 3.238462643383279e-15);
  assertClose(at('pi/2 + 1e-30', 'rad').values.cos, -1e-30);
  assert.equal(at('√2 * 10^40', 'rad').status, 'unsolved');
});

test('any angle has sound steps and values that satisfy the identities', () => {
  fc.assert(
    fc.property(fc.integer({ min: -99999, max: 99999 }), fc.constantFrom('deg', 'rad'), (hundredths, unit) => {
      const solution = at(hundredths / 100, unit);
      assertSound(solution);
      const { sin, cos, tan, sec } = solution.values;
      const radians = (hundredths / 100) * (unit === 'deg' ? Math.PI / 180 : 1);
      assert.ok(Math.hypot(sin - Math.sin(radians), cos - Math.cos(radians)) < 1e-12);
      if (tan !== null) assertClose(sec ** 2, 1 + tan ** 2);
    }),
    seeded(100),
  );
});

test('a line never repeats itself', () => {
  assert.equal(english.text(at(7, 'rad').steps[0].after), '7 - 2π ≈ 0.7168');
});

test('a wrong sign in a step fails the checker', () => {
  const step = allSteps(at(210).steps).find(({ rule }) => rule === 'trigonometry.applySigns');
  assert.equal(checkStep({ ...step, where: { ...step.where, θ: written('150°') } }), false);
});

test('a degree sign means degrees in radian mode too, and the first step says so', () => {
  const solution = at('30°', 'rad');
  assertSound(solution);
  assert.equal(solution.values.sin, 0.5);
  assert.equal(solution.steps[0].rule, 'trigonometry.toRadians');
});

test('an angle that could be in either unit is never guessed at', () => {
  const keyOf = (angle, unit) => refusal(KEY, { angle, unit }).key;
  for (const angle of ['π/6', '2pi', 'arcsin(0.3)'])
    assert.equal(keyOf(angle, 'deg'), 'trigonometry.input.looksLikeRadians');
  for (const angle of ['45/2°', '30° + 1', '30°*2°', '√2°'])
    assert.equal(keyOf(angle, 'rad'), 'trigonometry.input.degreeSign');
  assertClose(at('(π)°').values.sin, Math.sin(Math.PI ** 2 / 180));
  assert.deepEqual(at('45° - 15°').values, at(30).values);
});

test('30 in radian mode is solved as typed, with a warning and an offer of degrees', () => {
  const { values, warnings, offer } = at(30, 'rad');
  assertClose(values.sin, Math.sin(30));
  assert.equal(warnings.length, 1);
  assert.equal(solved(offer.calculator, offer.inputs).values.sin, 0.5);
  assert.deepEqual(at(2, 'rad').warnings, []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { assertClose, assertSound, english, refusal, seeded, solved } from './support.mjs';

const KEY = 'trigonometry/triangle';
const PAIRS = ['aA', 'bB', 'cC'];

/** From "a=3 b=4 C=90". */
const inputsOf = (text) => Object.fromEntries(text.split(' ').map((part) => part.split('=')));
const triangle = (text) => solved(KEY, inputsOf(text));
const answers = (text) => triangle(text).results.map((row) => english.text(row.math ?? row.text));
const lastRule = (text) => triangle(text).steps.at(-1).rule;

function assertBothLaws(parts, unit) {
  const radians = (name) => parts[name] * (unit === 'deg' ? Math.PI / 180 : 1);
  assertClose(radians('A') + radians('B') + radians('C'), Math.PI);
  PAIRS.forEach(([side, angle], i) => {
    const [p, q] = [1, 2].map((ahead) => parts[PAIRS[(i + ahead) % 3][0]]);
    assertClose(parts[side] / Math.sin(radians(angle)), parts.a / Math.sin(radians('A')), 1e-9);
    assertClose(p * p + q * q - 2 * p * q * Math.cos(radians(angle)), parts[side] ** 2, 1e-7);
  });
}

const lengths = fc.oneof(
  fc.integer({ min: 1, max: 12 }).map(String),
  fc.integer({ min: 10, max: 120 }).map((tenths) => `${tenths / 10}`),
  fc.constantFrom('√2', '2√3', '3√2', '7/2', '1+√3', 'pi'),
);
const ANGLES = {
  deg: fc.oneof(
    fc.integer({ min: 1, max: 11 }).map((n) => `${15 * n}`),
    fc.integer({ min: 10, max: 1500 }).map((n) => `${n / 10}`),
  ),
  rad: fc.oneof(
    fc.integer({ min: 1, max: 11 }).map((n) => `${n}pi/12`),
    fc.integer({ min: 1, max: 25 }).map((n) => `${n / 10}`),
  ),
};
const problems = fc
  .tuple(fc.subarray([...'abcABC'], { minLength: 3, maxLength: 3 }), fc.constantFrom('deg', 'rad'))
  .filter(([names]) => names.join('') !== 'ABC')
  .chain(([names, unit]) =>
    fc.record({
      unit: fc.constant(unit),
      ...Object.fromEntries(names.map((name) => [name, /[abc]/.test(name) ? lengths : ANGLES[unit]])),
    }),
  );

test('every solved triangle satisfies both laws, and every step passes the checker', () => {
  fc.assert(
    fc.property(problems, (inputs) => {
      const solution = solved(KEY, inputs);
      assert.equal(solution.status, 'ok');
      assertSound(solution);
      solution.values.triangles.forEach((parts) => assertBothLaws(parts, inputs.unit));
    }),
    seeded(400),
  );
});

test('any three parts of a triangle lead back to it', () => {
  const corners = fc.tuple(fc.integer({ min: 5, max: 85 }), fc.integer({ min: 5, max: 85 }));
  const chosen = fc.subarray([...'abcABC'], { minLength: 3, maxLength: 3 }).filter((names) => names[0] !== 'A');
  fc.assert(
    fc.property(corners, chosen, ([A, B], names) => {
      fc.pre(A + B !== 90);
      const [a, b, c] = [A, B, A + B].map((angle) => 7 * Math.sin((angle * Math.PI) / 180));
      const wanted = { a, b, c, A, B, C: 180 - A - B };
      const { values } = solved(KEY, Object.fromEntries(names.map((name) => [name, wanted[name].toFixed(10)])));
      const matches = (parts) => Object.keys(wanted).every((name) => Math.abs(parts[name] - wanted[name]) < 1e-5);
      assert.ok(values.triangles.some(matches));
    }),
    seeded(150),
  );
});

test('the first step names the case', () => {
  const cases = {
    sss: 'a=4 b=5 c=6',
    sas: 'a=4 c=5 B=50',
    asa: 'A=20 C=50 b=3',
    aas: 'A=20 C=50 c=3',
    ssa: 'b=4 c=5 C=50',
  };
  for (const [name, text] of Object.entries(cases))
    assert.equal(triangle(text).steps[0].rule, `trigonometry.case.${name}`);
});

test('results are exact where the angles are special', () => {
  assert.deepEqual(answers('a=1 b=√3 c=2'), ['A = 30°, B = 60°, C = 90°']);
  assert.deepEqual(answers('a=3 b=3 C=pi/3 unit=rad'), ['c = 3, A = π/3 ≈ 1.0472, B = π/3 ≈ 1.0472']);
  assert.match(answers('a=2 b=√6 C=75')[0], /^c = 1 \+ √\(?3\)? ≈ 2.7321, A = 45°, B = 60°$/);
  assert.deepEqual(answers('a=1 b=√3 A=30'), ['c = 2, B = 60°, C = 90°', 'c = 1, B = 120°, C = 30°']);
});

test('the borderline of the ambiguous case is decided exactly', () => {
  const count = (text) => triangle(text).values.triangles.length;
  assert.deepEqual(
    ['2.9999999999', '3', '3.0000000001'].map((a) => count(`a=${a} b=6 A=30`)),
    [0, 1, 2],
  );
  assert.equal(count('c=3√2 a=6 C=45'), 1);
  assert.equal(count('a=10sin(35°) b=10 A=35'), 1);
  assert.equal(triangle('a=5.73576436351046096 b=10 A=35').status, 'unsolved');
});

test('an impossible triangle ends on the reason', () => {
  assert.equal(lastRule('a=1.1 b=2.2 c=3.3'), 'trigonometry.sidesTooShort');
  assert.equal(lastRule('a=√2 b=√18 c=√8'), 'trigonometry.sidesTooShort');
  assert.equal(lastRule('A=100.1 B=79.9 c=2'), 'trigonometry.anglesTooLarge');
  assert.equal(lastRule('a=2 b=9 A=50'), 'trigonometry.ssa.tooShort');
  assert.equal(lastRule('a=4 b=4 A=90'), 'trigonometry.ssa.notLongest');
  assert.deepEqual(answers('a=1 b=1 c=5'), ['No triangle has these parts.']);
});

test('a thin triangle keeps its digits', () => {
  const [needle] = triangle('a=1 b=1 C=1e-12 unit=rad').values.triangles;
  assertClose(needle.c, 1e-12);
  assertClose(triangle('a=1e9 b=1e9 c=1 unit=rad').values.triangles[0].C, 1e-9);
  assertClose(triangle('a=1 b=3 C=179.9999999999').values.triangles[0].A, 2.5e-11, 1e-9);
});

test('bad parts are refused in the field at fault', () => {
  const fault = (text) => {
    const { field, key } = refusal(KEY, inputsOf(text));
    return `${field} ${key.split('.').pop()}`;
  };
  assert.equal(fault('a=1 b=2'), 'c threeParts');
  assert.equal(fault('a=3 b=4 c=5 C=90'), 'C tooManyParts');
  assert.equal(fault('A=60 B=60 C=60'), 'C needsSide');
  assert.equal(fault('a=1 b=2 B=180'), 'B belowHalfTurn');
  assert.equal(fault('a=1 b=2 B=40 unit=rad'), 'B belowPi');
  assert.equal(fault('a=1 b=2 A=0'), 'A positive');
  assert.equal(fault('a=30° b=2 c=2'), 'a notALength');
});

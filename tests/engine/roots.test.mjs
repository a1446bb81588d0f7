import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { withinBudget } from '../../src/utils/number/budget.js';
import { findRoots, searchRoots } from '../../src/utils/numeric/roots.js';
import { singularPoints } from '../../src/utils/numeric/singularPoints.js';
import { slopeNear } from '../../src/utils/numeric/slopeNear.js';
import { valueNear } from '../../src/utils/numeric/valueNear.js';
import { assertClose, seeded, written } from './support.mjs';

const { PI, SQRT2 } = Math;

function assertPoints(got, wanted, tolerance = 1e-9) {
  assert.equal(got.length, wanted.length, `got ${got}, wanted ${wanted}`);
  got.forEach((x, i) => assertClose(x, wanted[i], tolerance));
}

const ROOTS = {
  'crossing the axis': { 'x^3 - 4x': [-2, 0, 2], 'ln(x) - 1': [Math.E], 'log_2(x) - 3': [8], 'cbrt(x) + 2': [-8] },
  'touching the axis': { 'x^4 - 4x^2 + 4': [-SQRT2, SQRT2], 'ln(x) - x + 1': [1], 'sec(x/2) - 1': [0] },
  'of high order': { 'x^5 - 5x^4 + 10x^3 - 10x^2 + 5x - 1': [1], 'sin x - x + x^3/6': [0] },
  'close together': { 'x^3 - 3.03x^2 + 3.0602x - 1.0302': [1, 1.01, 1.02], '1/(x - 1.02) + 100': [1.01] },
  'at an edge or a corner': { 'sqrt(2 - x^2)': [-SQRT2, SQRT2], 'asin(x) - pi/2': [1], '|x - 3| + (x - 3)^2': [3] },
  'beside a term lost in rounding': { '(x^2 - 9) + e^(-20x^2)': [-3, 3] },
  'very near an edge': { 'ln(x) + 30': [Math.exp(-30)] },
  'but not at holes, poles or jumps': {
    '(x^2 - 2)^2/(x^2 - 2)': [],
    '(1 - cos x)/x^2 - 0.5': [],
    'x ln x': [1],
    'sqrt(x) ln(-x)': [],
    'atan(1/x)': [],
    'tan(x/4) cos(x/4)': [0],
  },
  'but not near misses or underflow': { 'cos x + 1.0000001': [], 'tanh(9x) - 1': [], 'e^(-9x^2) - e^(-18x^2)': [0] },
};

for (const [kind, cases] of Object.entries(ROOTS)) {
  test(`finds roots ${kind}`, () => {
    for (const [text, wanted] of Object.entries(cases)) assertPoints(findRoots(written(text), 'x', -10, 10), wanted);
  });
}

test('the roots do not depend on the width of the range', () => {
  for (const reach of [5, 37, 1e3, 5e5]) {
    assertPoints(findRoots(written('2^x - x^2'), 'x', -reach, reach), [-0.766664695962123, 2, 4]);
    assertPoints(findRoots(written('x^2 - 0.0001'), 'x', -reach, reach), [-0.01, 0.01]);
  }
});

test('counts roots on the ends of the range, and every root of a fast wave', () => {
  assertPoints(findRoots(written('sin x'), 'x', 0, PI), [0, PI]);
  assertPoints(findRoots(written('1 - cos x'), 'x', 0, 2 * PI), [0, 2 * PI]);
  assert.equal(findRoots(written('sin(x^2) - 0.5'), 'x', -10, 10).length, 64);
  assert.equal(findRoots(written('sin(40x) + cos(40x)'), 'x', 0, PI).length, 40);
});

test('finds the roots of any multiplied-out product of linear factors', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 6 }), (roots) => {
      const times = (p, root) => [...p, 0].map((c, i) => c - root * (p[i - 1] ?? 0));
      const polynomial = roots.reduce(times, [1]).reduce((text, c) => `(${text})x + (${c})`);
      const wanted = [...new Set(roots)].sort((a, b) => a - b);
      for (const text of [polynomial, `${polynomial} + 0 * e^x`])
        assertPoints(findRoots(written(text), 'x', -10, 10), wanted, text === polynomial ? 1e-9 : 1e-2);
    }),
    seeded(150),
  );
});

test('says so, within a bounded effort, when the roots cannot all be listed', () => {
  for (const text of [
    'sin(1/x)',
    'cos(ln x)',
    'tan(tan(tan x))',
    'sin(1e9 x)',
    '|x| - x',
    'sin(x)^2 + cos(x)^2 - 1',
    '0',
  ]) {
    assert.equal(withinBudget(400000, () => searchRoots(written(text), 'x', -10, 10))?.complete, false, text);
  }
});

test('finds poles, holes, corners and edges from the written tree', () => {
  const cases = {
    'x^2 + sin x': [],
    'x/x': [0],
    'tan(x) + |x - 1|': [-PI / 2, 1, PI / 2],
    '1/(x^2 - 2x + 1)': [1],
    'sqrt(2 - x^2)': [-SQRT2, SQRT2],
    '1/ln(x)': [0, 1],
    '1/(1 + 1/(1 + 1/x))': [-1, -0.5, 0],
    'acos(x/2) + x^(-2)': [-2, 0, 2],
    '1/(1 + sin x)': [-PI / 2],
  };
  for (const [text, wanted] of Object.entries(cases)) assertPoints(singularPoints(written(text), 'x', -3, 3), wanted);
  assertPoints(singularPoints(written('tan x'), 'x', 0, PI / 2), [PI / 2]);
  assertPoints(singularPoints(written('1/(x^2 - 1e6)'), 'x', -Infinity, Infinity), [-1000, 1000]);
});

test('a double stands for the point that it rounds', () => {
  assert.equal(valueNear(written('sqrt(2 - x^2)'), 'x', SQRT2), 0);
  assert.equal(valueNear(written('tan x'), 'x', PI / 2), NaN);
  assert.equal(valueNear(written('ln(sin x)'), 'x', PI), NaN);
  assert.equal(valueNear(written('1/x'), 'x', 1e-20), 1e20);
});

test('tells corners, upright tangents and edges from smooth points', () => {
  const at0 = (text) => slopeNear(written(text), 'x', 0);
  const faults = {
    '|x|': 'corner',
    'x + |x|/1000': 'corner',
    'cbrt(x)': 'vertical',
    'x^(2/3)': 'vertical',
    'sqrt(x)': 'edge',
  };
  for (const [text, fault] of Object.entries(faults)) assert.deepEqual(at0(text), { fault }, text);
  const slopes = { 'x|x|': 0, '|x|^3 + 2x': 2, 'cbrt(x)^3': 1, 'x^(4/3)': 0, 'sqrt(x^4) - x': -1, 'cos|x|': 0 };
  for (const [text, slope] of Object.entries(slopes)) assert.equal(at0(text).slope, slope, text);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as W from '../../src/utils/expr/written.js';
import { sameSolutions } from '../../src/utils/steps/claims/sameSolutions.js';
import { written } from './support.mjs';

const OPTIONS = { equation: true, plusMinus: true, imaginary: true };
const line = (text) => W.list(...text.split(' or ').map((part) => written(part, OPTIONS)));

function verdict(before, after, ...nonZero) {
  const stated = ['all', 'none'].includes(after) ? { outcome: after } : { after: line(after) };
  return sameSolutions({
    before: line(before),
    ...stated,
    nonZero: nonZero.map((text) => written(text)),
    variable: 'x',
  });
}

test('accepts lines with the same solutions', () => {
  for (const [before, after] of [
    ['2x + 3 = 9', 'x = 3'],
    ['x^2 - 6x = 13', 'x = 3 ± √22'],
    ['x^2 + 2x + 5 = 0', 'x = (-2 ± sqrt(-16))/2'],
    ['x^2 + 2x + 5 = 0', 'x = -1 - 2i or x = -1 + 2i'],
    ['(x - 2)^2 = 0', 'x = 2'],
    ['x^3 = x', 'x = 0 or x = ±1'],
    ['x^2 + 100000000x + 1 = 0', 'x = -50000000 ± sqrt(2499999999999999)'],
    ['3x/(x - 1) + 2 = 3/(x - 1)', 'none'],
    ['x^2/x = 0', 'none'],
    ['(x + 1)^2 = x^2 + 2x + 1', 'all'],
  ])
    assert.equal(verdict(before, after), true, `${before} and ${after}`);
});

test('rejects a lost, gained or altered solution', () => {
  for (const [before, after] of [
    ['x^2 = 9', 'x = 3'],
    ['x^2 = x', 'x = 1'],
    ['x = 3', 'x^2 = 9'],
    ['x^2 + 1 = 0', 'x = ±1'],
    ['x^2 + 1 = 0', 'x = i'],
    ['x^2 + 1 = 0', 'none'],
    ['3x = 1', 'x = 0.333333333'],
    ['x^2 = 10^-18', 'x = 0'],
    ['x = x', 'none'],
    ['x = x + 1', 'all'],
    ['x = 1', 'x = x'],
  ])
    assert.equal(verdict(before, after), false, `${before} and ${after}`);
});

test('passes over an excluded value only where it is declared', () => {
  const clearing = ['x^2/(x - 1) = 1/(x - 1)', 'x^2 = 1'];
  assert.equal(verdict(...clearing), false);
  assert.equal(verdict(...clearing, 'x - 1'), true);
  assert.equal(verdict(...clearing, 'x + 1'), false);
});

test('cannot tell beyond polynomials and their quotients', () => {
  assert.equal(verdict('sin(x) = 0', 'x = 0'), undefined);
  assert.equal(verdict('sqrt(x) = 2', 'x = 4'), undefined);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parse } from '../../src/utils/expr/parse.js';
import { toAscii, toPlain } from '../../src/utils/notation/plain.js';
import { sameValues } from '../../src/utils/steps/compare.js';
import { expressions } from './generators.mjs';
import { english, seeded, written } from './support.mjs';

const READINGS = [
  ['-x^2', '-x^2'],
  ['2^3^2', '2^(3^2)'],
  ['1/2x', '(1/2) x'],
  ['5x/2', '5x/2'],
  ['sin 2x', 'sin(2x)'],
  ['sin x cos x', 'sin(x) cos(x)'],
  ['sin x/2', 'sin(x)/2'],
  ['sin^2 3x', 'sin(3x)^2'],
  ['sin⁻¹x', 'asin(x)'],
  ['xsinx', 'x sin(x)'],
  ['x²+√x', 'x^2 + sqrt(x)'],
  ['x**3', 'x^3'],
  ['2|x−1|', '2 abs(x - 1)'],
  ['||x|-1|', 'abs(abs(x) - 1)'],
  ['3×x÷2', '3x/2'],
  ['[x+1]{x-1}', '(x + 1)(x - 1)'],
  ['f(t) = 3T', '3t'],
  ['SEN(x)+arctg x', 'sin(x) + atan(x)'],
  ['log_2 8', '(ln(8)/ln(2))'],
  ['log₂x', '(ln(x)/ln(2))'],
  ['2 1/2', '(2 + 1/2)'],
  ['2½', '(2 + 1/2)'],
  ['2e-3', '2 * 10^(-3)'],
  ['2e - 3', '2e - 3'],
  ['２ｘ＋١٫٥', '2x + 1.5'],
  ['\u200f1\u200e2x', '12x'],
  ['2,5', '2.5'],
  ['1,234,567.5', '1234567.5'],
  ['10 000', '10000'],
];

test('reads maths as students type it', () => {
  for (const [typed, meant] of READINGS) assert.equal(toAscii(written(typed)), meant, typed);
});

test('a number that reads both ways depends on the locale and the field', () => {
  assert.equal(toAscii(written('10,000', { locale: 'en', whole: true })), '10000');
  assert.equal(toAscii(written('10.000', { locale: 'de', whole: true })), '10000');
  assert.equal(toAscii(written('1,200', { locale: 'de' })), '1.200');
  assert.throws(
    () => parse('1.200', { locale: 'de' }),
    ({ reason }) => english.text(reason).includes('1200 or 1,2'),
  );
});

const FAULTS = [
  ['2x+*3', 'missingOperand', 3],
  ['(x+1))', 'unopenedBracket', 5],
  ['2(x+1', 'unclosedBracket', 1],
  ['(x]', 'mismatchedBracket', 2],
  ['x+', 'unfinished', 1],
  ['foo(x)', 'unknownWord', 0],
  ['x+y', 'secondUnknown', 2],
  ['1.2.3', 'badNumber', 0],
  ['x2', 'missingOperator', 1],
  ['\u200ex+$', 'unexpected', 3],
  ['sin', 'missingArgument', 0],
  ['x<3', 'inequality', 1],
  ['1e999', 'exponentRange', 0],
  ['x'.repeat(201), 'tooLong', 200],
];

test('bad input names the cause and the place', () => {
  for (const [typed, cause, position] of FAULTS) {
    assert.throws(
      () => parse(typed),
      (error) => error.reason.key === `input.${cause}` && error.position === position,
      typed,
    );
  }
});

test('plain text parses back to the same value', () => {
  let compared = 0;
  const parsesBack = (tree, locale) => {
    const verdicts = [toPlain(tree, { locale }), toAscii(tree)].map((text) =>
      sameValues(tree, written(text, { locale }), 'x'),
    );
    if (verdicts[0]) compared++;
    return !verdicts.includes(false);
  };
  fc.assert(fc.property(expressions, fc.constantFrom('en', 'de'), parsesBack), seeded(2000));
  assert.ok(compared > 1500);
});

test('maths is spoken in words, and typed text stays text', () => {
  assert.equal(english.spoken(written('3x^2-1/2')), '3 x squared minus 1 over 2');
  assert.equal(
    english.text({ key: 'input.unknownWord', params: { text: '{{x}} $t(input.empty)' } }),
    '“{{x}} $t(input.empty)” is not a known function or number.',
  );
});

// Values that doubles spoil. The wanted digits are from mpmath at 60 digits or more.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as C from '../../src/utils/algebra/canonical.js';
import { toCanonical } from '../../src/utils/algebra/toCanonical.js';
import { judgeAttempt, readAttempt } from '../../src/utils/calculators/answerChecks.js';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs } from '../../src/utils/calculators/run.js';
import { realPower } from '../../src/utils/expr/functions.js';
import * as W from '../../src/utils/expr/written.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { tryRequest } from './fuzzing.mjs';
import { assertClose, canonical, refusal, solved, written } from './support.mjs';

/** The values of a solution in which no step is false. */
function valuesOf(calculator, inputs) {
  assert.equal(tryRequest({ calculator, inputs, locale: 'en-US' }).status, 'ok', JSON.stringify(inputs));
  return solved(calculator, inputs).values;
}

const definite = (expression, lower, upper) => ['calculus/definite', { expression, lower, upper }];
const limit = (expression, point) => ['calculus/limit', { expression, point, side: 'both' }];
const derivative = (expression) => ['calculus/derivative', { expression, order: '1' }];
const integral = (expression) => ['calculus/integral', { expression }];
const equation = (text) => ['equations/typed', { equation: text }];

function verdictOf([key, inputs], text, locale = 'en-US') {
  const calculator = findCalculator(key);
  const { values } = readInputs(calculator, inputs, locale);
  const { attempt } = readAttempt(calculator, values, text, locale);
  return attempt ? judgeAttempt(calculator, values, attempt).verdict : 'unread';
}

test('a constant keeps its digits where doubles cancel or overflow', () => {
  for (const [text, wanted] of [
    ['10^8 - sqrt(10^16 - 1)', 5e-9],
    ['e^(1e-15) - 1', 1.0000000000000005e-15],
    ['1 - cos(1e-40)', 5e-81],
    ['ln(1.00000000000000000001)', 1e-20],
    ['pi - 3.141592653589793', 2.384626433832795e-16],
    ['sin(1e22)', -0.8522008497671888],
    ['pi/2 - atan(1e30)', 1e-30],
    ['acos(1 - 2e-30)', 2e-15],
    ['sinh(1e-9) - 1e-9', 1e-27 / 6],
    ['ln(4 + e^1000000000)', 1e9],
    ['(1 + pi/1e20)^1e20', Math.exp(Math.PI)],
  ])
    assertClose(C.toNumber(canonical(text)), wanted);
  assert.equal(C.toNumber(canonical('sqrt(5 + 2sqrt(6)) - sqrt(2) - sqrt(3)')), 0);
});

test('a definite integral over a tiny or a huge range has the right value', () => {
  assertClose(valuesOf(...definite('1 - cos x', '0', '1e-7')).value, 1e-21 / 6);
  assertClose(valuesOf(...definite('abs(x - 1)/x', '0.999999999999', '1')).value, 5e-25, 1e-11);
  assertClose(valuesOf(...definite('e^x/(8 + e^x)', '1e12', '0')).value, Math.log(9) - 1e12);
  assert.equal(valuesOf(...definite('4x^3', '1', '1e99')).value, Infinity);
  assert.ok(valuesOf(...definite('abs(tan(2x))', '1', '27')).diverges);
});

test('quadrature finds a narrow peak at the zero of any part', () => {
  assertClose(valuesOf(...definite('e^(-1e8(cos x - x)^2)', '0', '3')).value, 1.05905898e-4, 1e-6);
});

test('the roots beside a narrow peak are found', () => {
  const { roots } = solved('graph/features', {
    expression: 'e^(-1e6(x - 3.3)^2) - 0.5',
    xMin: '-10',
    xMax: '10',
  }).values;
  assert.equal(roots.length, 2);
  assertClose(roots[1], 3.3 + Math.sqrt(Math.LN2) / 1000);
});

test('an estimate that rounding has spoilt is withheld', () => {
  for (const problem of [
    definite('(1 - cos x)/x^2', '0', '1e-6'),
    definite('e^(x^2)', '1', '1.000000000001'),
    definite('sqrt((x + 2)(x - 1))', '0.999999999999', '3'),
    limit('(x - 1)/(x - 1.000000000000000001)', '1'),
    limit('sin(x)/(x - 3.141592653589793)', 'pi'),
    limit('ln x', '1.00000000000000000001'),
  ])
    assert.equal(solved(...problem).status, 'unsolved', JSON.stringify(problem));
});

test('a thin triangle has no false step', () => {
  const first = (inputs) => valuesOf('trigonometry/triangle', inputs).triangles[0];
  assertClose(first({ a: '2', b: '1e-9', C: '14', unit: 'deg' }).A, 165.99999999306945);
  assertClose(first({ a: '19', b: '14', A: '1e-9', unit: 'rad' }).c, 33);
  assertClose(first({ a: 'sin 1', b: '2.5', A: '1e-9', unit: 'deg' }).c, 2.5 + Math.sin(1));
  assertClose(first({ a: '1e99', b: '1e99', c: '180', unit: 'rad' }).C, 1.8e-97);
});

test('a matrix with irrational entries of very different sizes keeps its small results', () => {
  const { eigenvalues } = valuesOf('matrix/eigenvalues', { a: '-1 0 -2 2\n-2 1e12 3 -1\n0 0 0 -1\n0 e √2 2' });
  assertClose(eigenvalues[0][0], -1, 1e-9);
  const close = valuesOf('matrix/eigenvalues', { a: 'ln2 pi 1e12\npi 1e12 1e-9\n-1 1e-9 1e12' }).eigenvalues;
  assert.ok(close.every(([, imaginary]) => imaginary === 0));
  const { inverse } = valuesOf('matrix/inverse', { a: '1 -1 3 0\n2 ln2 -1 -2\n-1 3 1e12 0\n1 1 0 2' });
  assertClose(inverse[0][1], 1 / (4 + Math.LN2), 1e-10);
});

test('true steps at extreme sizes are not called false', () => {
  assertClose(valuesOf('trigonometry/functions', { angle: '1e99', unit: 'deg' }).cos, Math.sin(Math.PI / 18));
  assertClose(valuesOf(...limit('((x + 2)x)^2', '1e-99')).limit, 4e-198);
  assert.equal(valuesOf(...limit('cbrt((1^(1/2))^x)', '1e99')).limit, 1);
  assertClose(valuesOf(...limit('x^3', '1e99')).limit, 1e297);
  assertClose(valuesOf(...limit('(x - x)^(2/3) - 1/x', '1e12')).limit, -1e-12);
  assert.equal(valuesOf(...definite('sin(pi)', '1', '2')).value, 0);
  assertClose(valuesOf(...equation('2999999997/(x - 7) = 6/(x + 3)')).roots[0][0], -3.00000002);
});

test('an inequality that doubles cannot part is judged exactly', () => {
  const holds = (op) => checkStep({ claim: 'statement', after: W.relation(written('1e99 + 1'), op, written('1e99')) });
  assert.deepEqual(['>', '<'].map(holds), [true, false]);
});

test('an exponent that only looks variable takes no logarithm of a negative base', () => {
  valuesOf(...derivative('x^(0x)'));
  const { answer } = solved(...derivative('x^(x - x + 3)'));
  assert.equal(C.toNumber(C.sub(toCanonical(answer), canonical('3x^2'))), 0);
});

test('a tiny exponent is not taken for 0 on a negative base', () => {
  assert.ok(Number.isNaN(realPower(-2, 1e-13)));
  valuesOf(...derivative('(7x - 5)^3^(x + 5)'));
});

test('a recurring decimal is not read as a product', () => {
  assert.equal(refusal('equations/linear', { a: '1', b: '0.(3)' }).key, 'input.badNumber');
});

test('a wrong answer that is right in most places, or to many digits, is not called right', () => {
  for (const [problem, text, verdict] of [
    [integral('x^2'), 'x^3/C', 'incorrect'],
    [derivative('abs(x^2 - 0.01)'), '2x', 'incorrect'],
    [derivative('abs(ln x - 5)'), '-1/x', 'incorrect'],
    [definite('1', '0', '1000000000001'), '1000000000000', 'incorrect'],
    [definite('e^(-x^2)', '10', 'inf'), '0', 'incorrect'],
    [definite('x^3', '1', '1e99'), '1/2', 'incorrect'],
    [limit('1/x^2', '0'), '10^400', 'unknown'],
    [equation('x = 1000000000001'), '1000000000000', 'incorrect'],
    [equation('2x = 3'), '2x = 1.5', 'unread'],
    [equation('2x = 3'), 'x = 7 x = 1.5', 'incorrect'],
  ])
    assert.equal(verdictOf(problem, text), verdict, text);
});

test('solutions are read however commas and spaces part them', () => {
  assert.equal(verdictOf(equation('x^2 - 3x + 2 = 0'), 'x = 1 x = 2'), 'correct');
  assert.equal(verdictOf(equation('x^2 - 3x + 2 = 0'), '1,2', 'de-DE'), 'correct');
  assert.equal(verdictOf(equation('2x = 3'), '1,5'), 'correct');
  assert.equal(verdictOf(equation('x = 1200'), '1,200'), 'correct');
});

test('a bound just short of a pole gives the exact value or none, never a spoilt estimate', () => {
  assertClose(valuesOf(...definite('x/(x-1)', '0.999999999999', 'ln 2')).value, 26.14278123463349);
  assert.equal(solved(...definite('e^x/(x-1)', '0', '0.999999999999')).status, 'unsolved');
  assertClose(valuesOf(...definite('e^x/(x-1)', '0', '0.9999')).value, -22.8711904731, 1e-8);
});

test('a limit is never followed through points where a power of zero has no value', () => {
  assert.equal(valuesOf(...limit('cot(x)^x', '-inf')).limit, 'none');
  assert.notEqual(solved(...limit('0^x', '-inf')).values.limit, 'inf');
});

test('a far tail keeps its digits', () => {
  assertClose(valuesOf(...definite('1/(x^2+2x+8)', '1e12', 'inf')).value, 1 / (1e12 + 1), 1e-9);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs } from '../../src/utils/calculators/run.js';
import { assertClose, assertSound, english, refusal, solved } from './support.mjs';

const typed = (equation, method) => solved('equations/typed', { equation, method });
const quadratic = (a, b, c, method) => solved('equations/quadratic', { a, b, c, method });
const textOf = (content) =>
  english
    .text(content)
    .replace(/ /g, '')
    .replace(/√\(([\d.]+)\)/g, '√$1');
const rootsOf = ({ roots }) => roots.map(textOf);
const linesOf = ({ steps }) => steps.flatMap(({ after }) => (after ? [textOf(after)] : []));

function methodsFor(key, inputs) {
  const calculator = findCalculator(key);
  const { values } = readInputs(calculator, inputs, 'en-US');
  const field = calculator.fields.find(({ name }) => name === 'method');
  return field.optionsFor(values).map(({ value }) => value);
}

test('a linear equation has one solution, none or infinitely many', () => {
  const linear = (a, b) => solved('equations/linear', { a, b });
  assert.deepEqual(rootsOf(linear('6', '4')), ['-2/3']);
  assert.deepEqual(rootsOf(linear('√3', '2')), ['-2√3/3']);
  assert.deepEqual(linear('0', '7').values, { solutions: 'none' });
  assert.deepEqual(linear('0', '0').values, { solutions: 'all' });
  assert.equal(linear('1', '0').steps.length, 1);
});

test('the formula goes from the discriminant to the lowest terms', () => {
  assert.deepEqual(linesOf(typed('x^2 - 4x - 14 = 0')), [
    'a=1,b=-4,c=-14',
    'D=(-4)^2-4·1·(-14)=72',
    'x=(4±√72)/2',
    'x=(4±6√2)/2',
    'x=2±3√2',
  ]);
});

test('a quadratic reports its discriminant and vertex, and says when it is no quadratic', () => {
  const rows = quadratic('2', '-8', '6').results.map(({ math }) => textOf(math));
  assert.deepEqual(rows, ['x_1=3', 'x_2=1', 'D=16', '(2,-2)']);
  const flat = quadratic('0', '4', '-2');
  assert.deepEqual(flat.values.roots, [[0.5, 0]]);
  assert.match(english.text(flat.warnings[0]), /not a quadratic/);
});

test('roots are exact, in the style that was typed', () => {
  for (const [coefficients, roots] of [
    [['1', '-1.4', '0.49'], ['0.7']],
    [
      ['-4.9', '12', '2'],
      ['(12+√183.2)/9.8', '(12-√183.2)/9.8'],
    ],
    [
      ['1/2', '1/3', '-1/6'],
      ['1/3', '-1'],
    ],
    [
      ['1', '-(1+√3)', '√3'],
      ['√3', '1'],
    ],
    [
      ['pi', '0', '-4pi'],
      ['2', '-2'],
    ],
    [
      ['2', '2', '3'],
      ['(-1+i√5)/2', '(-1-i√5)/2'],
    ],
  ]) {
    const solution = quadratic(...coefficients);
    assert.deepEqual(rootsOf(solution), roots);
    assertSound(solution);
  }
});

test('the small root keeps its digits under every method', () => {
  for (const method of ['formula', 'completingSquare']) {
    const [[large], [small]] = quadratic('1', '-3e9', '2', method).values.roots;
    assertClose(large, 3e9);
    assertClose(small, 2 / 3e9);
  }
});

test('only the methods that apply are offered', () => {
  const offered = (equation) => methodsFor('equations/typed', { equation });
  assert.deepEqual(offered('x^2 + x = 12'), ['formula', 'factoring', 'completingSquare']);
  assert.deepEqual(offered('x^2 + x = 1'), ['formula', 'completingSquare']);
  assert.deepEqual(offered('x^2 = 7'), ['formula', 'squareRoots']);
  assert.deepEqual(offered('2(x - 1)^2 = 6'), ['formula', 'completingSquare', 'squareRoots']);
  for (const equation of ['2x = 1', 'x^3 = 2', 'x^2 +', '1/(x - x) = x^2']) assert.deepEqual(offered(equation), []);
  assert.deepEqual(methodsFor('equations/quadratic', { a: '0', b: '1', c: '1' }), []);
});

test('each method writes its own working', () => {
  assert.deepEqual(linesOf(typed('6x^2 + x - 2 = 0', 'factoring')).slice(1), [
    '6x^2+4x-3x-2=0',
    '2x(3x+2)-(3x+2)=0',
    '(3x+2)(2x-1)=0',
    '3x+2=0,2x-1=0',
    'x=-2/3,x=1/2',
  ]);
  assert.deepEqual(linesOf(typed('x^2 + 8x = 3', 'completingSquare')), [
    'x^2+8x+16=3+16',
    '(x+4)^2=3+16',
    '(x+4)^2=19',
    'x+4=±√19',
    'x=-4±√19',
  ]);
  assert.deepEqual(linesOf(typed('2(t - 1)^2 = 6', 'squareRoots')), ['(t-1)^2=3', 't-1=±√3', 't=1±√3']);
  assert.deepEqual(linesOf(typed('(x - 4)(x + 1) = 0', 'factoring')), ['x-4=0,x+1=0', 'x=4,x=-1']);
});

test('excluded values are stated first and checked last', () => {
  const solution = typed('x^2/(x - 3) = 9/(x - 3)');
  assert.equal(linesOf(solution)[0], 'x≠3');
  assert.deepEqual(rootsOf(solution), ['-3']);
  assert.deepEqual(typed('(x^2 - 9)/(x - 3) = 6').values, { solutions: 'none' });
  assert.deepEqual(typed('x^2/(x^2 + 4) = -4/(x^2 + 4)').values, { solutions: 'none' });
  assert.deepEqual(rootsOf(typed('(x^2 - 2)/(x - sqrt(2)) = 3')), ['3-√2']);
  assert.match(english.text(typed('2x/x = 2').results[0].text), /any number with x ≠ 0/);
});

test('whatever reduces to degree two is solved', () => {
  for (const [equation, roots] of [
    ['(x + 1)^3 = x^3 + 7', ['1', '-2']],
    ['6x^-2 + x^-1 = 1', ['3', '-2']],
    ['1/(1 + 1/x) = 3', ['-3/2']],
    ['x^3/(x - 2) = 8/(x - 2)', ['-1+i√3', '-1-i√3']],
    ['x/(-1) = 3', ['-3']],
    ['2a^2 + a = 1', ['1/2', '-1']],
  ]) {
    const solution = typed(equation);
    assert.deepEqual(rootsOf(solution), roots, equation);
    assertSound(solution);
  }
});

test('other equations get no answer, but an offer to plot both sides', () => {
  for (const equation of [
    'x^3 = x + 1',
    'sin x = x/2',
    '2^x = 8',
    '|x| = 2',
    '(x + 1)^999 = 1',
    '(ln 6 - ln 2 - ln 3)x = 1',
  ]) {
    const { status, values, offer } = typed(equation);
    assert.deepEqual([status, values, offer.plot], ['unsolved', {}, equation.split(' = ')]);
  }
  assert.equal(typed('1/(x - x) = 2').status, 'unsolved');
  assert.equal(refusal('equations/typed', { equation: '2x + y = 1' }).key, 'input.secondUnknown');
});

test('every example is solved soundly', () => {
  for (const key of ['equations/typed', 'equations/linear', 'equations/quadratic']) {
    for (const inputs of findCalculator(key).examples) {
      const solution = solved(key, inputs);
      assert.ok(solution.roots.length > 0);
      assertSound(solution);
    }
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { judgeAttempt, readAttempt } from '../../src/utils/calculators/answerChecks.js';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs } from '../../src/utils/calculators/run.js';
import { toPlain } from '../../src/utils/notation/plain.js';
import { english, seeded, solved } from './support.mjs';

function judged(key, inputs, text, locale = 'en-US') {
  const calculator = findCalculator(key);
  const { values } = readInputs(calculator, inputs, locale);
  const { attempt, error } = readAttempt(calculator, values, text, locale);
  if (error) return { verdict: 'unreadable', position: error.position };
  const { verdict, reason } = judgeAttempt(calculator, values, attempt);
  return { verdict, reason: reason && english.text(reason) };
}

const equation = (text) => ['equations/typed', { equation: text }];
const derivative = (expression) => ['calculus/derivative', { expression }];
const integral = (expression) => ['calculus/integral', { expression }];
const definite = (expression, lower, upper) => ['calculus/definite', { expression, lower, upper }];
const limit = (expression, point) => ['calculus/limit', { expression, point }];

const VERDICTS = [
  [
    equation('x^2+x=6'),
    {
      correct: ['2,-3', '-3, 2', 'x₁ = 2 or x₂ = −3', 'S = {2; -3}', '(-1±5)/2', 'x1,2 = (-1+-5)/2'],
      incorrect: ['2', '2, 3', '2, -3, 0', 'none', 'ℝ'],
    },
  ],
  [
    equation('t^2+2t+3=0'),
    {
      correct: ['-1 ± i√2', 't = -1 ± 1.414i', '(-2±√(-8))/2'],
      incorrect: ['-1+i√2', '1±i√2', '-1±1.4i'],
      unknown: ['∅'],
    },
  ],
  [equation('x/(x-2)=2/(x-2)'), { correct: ['no solution', '{}'], incorrect: ['2'] }],
  [equation('x^3=8'), { incorrect: ['3'], unknown: ['2'] }],
  [
    derivative('tan x'),
    { correct: ["f'(x) = 1+tan^2 x", 'dy/dx = 1/cos²x'], incorrect: ['sec x'], unreadable: ['sec^2 t'] },
  ],
  [derivative('ln(x-500)'), { correct: ['1/(x-500)'], incorrect: ['1/(500-x)'] }],
  [
    integral('x^2'),
    { correct: ['x^3/3', 'x³/3 + c', '0.333x^3 + C', '(x^3+7)/3'], incorrect: ['0.3x^3', 'x^3/3 + Cx'] },
  ],
  [integral('1/(x+1)'), { correct: ['ln|2x+2|'], incorrect: ['ln(x+1)'] }],
  [integral('e^(x^2)'), { incorrect: ['e^(x^2)/(2x)'] }],
  [
    definite('1/x', '1', '2'),
    { correct: ['ln 2', '0.693', '≈ 0.69315'], incorrect: ['0.69', '0.694', '-ln 2', 'diverges'] },
  ],
  [definite('1/x', '1', 'inf'), { correct: ['diverges', '∞'], incorrect: ['0', '-inf'] }],
  [limit('abs(x)/x', '0'), { correct: ['DNE'], incorrect: ['1', '∞'] }],
  [limit('(1+1/x)^x', 'inf'), { correct: ['e', '2.718'], incorrect: ['1', 'does not exist'] }],
];

test('answers are judged in the forms that students write', () => {
  for (const [problem, byVerdict] of VERDICTS) {
    for (const [verdict, attempts] of Object.entries(byVerdict)) {
      for (const text of attempts)
        assert.equal(judged(...problem, text).verdict, verdict, `${text} for ${JSON.stringify(problem)}`);
    }
  }
});

test('a comma between digits is a decimal mark where the locale writes one', () => {
  assert.equal(judged(...equation('2x=3'), '1,5', 'de-DE').verdict, 'correct');
  assert.equal(judged(...equation('x^2-6x+5=0'), '1,5').verdict, 'correct');
});

test('a wrong answer gets a reason to verify, and an unreadable one its place', () => {
  assert.equal(judged(...equation('3x+1=7'), '3').reason, 'With x = 3 the left side is 10 and the right side is 7.');
  assert.match(judged(...integral('cos 2x'), 'sin 2x').reason, /differentiates to 2 cos\(2x\)/);
  assert.deepEqual(judged(...equation('x^2=4'), 'x = 2; x = -*2'), { verdict: 'unreadable', position: 12 });
});

test("each solver's own answer is correct, and a perturbed one is not", () => {
  const small = fc.integer({ min: 1, max: 9 });
  const ownAndPerturbed = (a, b, c) => {
    const f = `${a}x^${(b % 3) + 1} + sin(${c}x)`;
    const problems = [
      [equation(`${a}x^2+${b}x=${c}`), ({ roots }) => roots],
      [derivative(f), ({ answer }) => [answer]],
      [integral(f), ({ answer }) => [answer]],
      [definite(f, '0', `${b}`), ({ exact }) => [exact]],
      [limit(`sin(${a}x)/(${b}x)`, '0'), ({ exact }) => [exact]],
    ];
    for (const [problem, answersOf] of problems) {
      const answers = answersOf(solved(...problem)).map((tree) => toPlain(tree));
      assert.equal(judged(...problem, answers.join('; ')).verdict, 'correct', answers.join());
      assert.equal(
        judged(...problem, answers.map((text) => `(${text})*1001/1000`).join('; ')).verdict,
        'incorrect',
        answers.join(),
      );
    }
  };
  fc.assert(fc.property(small, small, small, ownAndPerturbed), seeded(40));
});

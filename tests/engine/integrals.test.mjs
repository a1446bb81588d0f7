import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as C from '../../src/utils/algebra/canonical.js';
import { differentiate } from '../../src/utils/algebra/differentiate.js';
import { toCanonical } from '../../src/utils/algebra/toCanonical.js';
import { toWritten } from '../../src/utils/algebra/toWritten.js';
import { compile } from '../../src/utils/expr/compile.js';
import { msg } from '../../src/utils/expr/message.js';
import { toAscii } from '../../src/utils/notation/plain.js';
import { ifDefined } from '../../src/utils/number/budget.js';
import { findAntiderivative } from '../../src/utils/solvers/integrals/index.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { expressions } from './generators.mjs';
import { assertClose, assertSound, english, seeded, solved, written } from './support.mjs';

const integrate = (expression) => solved('calculus/integral', { expression });
const answerTo = (expression) => toAscii(integrate(expression).answer);
const workingOf = (expression) =>
  allSteps(integrate(expression).steps)
    .flatMap(({ rule, params, after }) => [msg(rule, params), after].filter(Boolean).map(english.text))
    .join('\n');

const BY_METHOD = {
  table: ['7', 'x^5', '1/x', 'sec(x)', '3^x', '1/(x^2+16)', '1/sqrt(25-x^2)'],
  terms: ['4x^3-3/x+2sqrt(x)-e^x', '2cos(x)+5'],
  rewrite: ['(x^3+2)/sqrt(x)', '(x+2)(x-7)', '(2^x+3^x)/6^x'],
  substitution: [
    'cos(7x)',
    'x^2/(x^3+4)',
    'x(x+3)^9',
    'x^3sqrt(7-x^2)',
    'e^x/(e^(2x)+9)',
    'x/(x^4+9)',
    'cot(x)ln(sin(x))',
  ],
  parts: ['x e^(5x)', 'x^2ln(x)', 'acos(x)', 'x^4sin(2x)', 'x csc(x)^2', 'e^x(ln(x)+1/x)'],
  cyclic: ['e^(3x)cos(2x)', 'sec(x)^5', 'cosh(x)sin(x)'],
  division: ['(x^3+2)/(x^3+x)', 'x^4/(x-2)'],
  partialFractions: ['(3x+5)/(x^2+x-2)', 'x^2/((x-1)^2(x+4))', '1/(x^3+27)', 'x^2/(x^4+16)', '1/(x^4-3)', 'x/(x^5-1)'],
  completeSquare: ['(x+4)/(x^2+2x+5)', '1/sqrt(7-6x-x^2)', 'x^2sqrt(x^2+2x+2)'],
  trigOdd: ['sin(2x)^5cos(2x)^2', 'tan(x)^5sec(x)', 'sinh(x)^3', '1/(4+5sin(x)^2)'],
  trigEven: ['cos(3x)^4', 'sin(x)^2cos(x)^6'],
  trigIdentity: [
    'cot(x)^4',
    'e^x(1+sin(x))/(1+cos(x))',
    '1/(1+sin(x))',
    'cos(2x)/cos(x)',
    '1/(sqrt(3)sin(x)+cos(x))',
    'cos(x)/sqrt(sin(2x))',
  ],
  productToSum: ['sin(7x)cos(2x)', 'sin(x)sin(2x)sin(4x)'],
  trigSubstitution: ['x^2/sqrt(16-x^2)', 'sqrt(x^2-25)/x', '1/(x^2+9)^2', 'sqrt(4x^2+1)', 'e^asin(x)'],
  halfAngleTangent: ['1/(5+3cos(x))', '1/(2sin(x)+5cos(x))'],
  rationalizing: [
    '1/(sqrt(x)+x^(1/4))',
    'sqrt((2-x)/x)',
    '1/(1+x^3)^(1/3)',
    '1/((x+2)sqrt(x^2+1))',
    'sqrt(x+sqrt(x^2+1))',
  ],
  undetermined: ['x e^x/(x+1)^2', '1/(x^4+1)^2', '1/(x^2sqrt(x^2+x+1))'],
  sign: ['x abs(x-2)', 'sqrt(x^4+x^2)'],
};

for (const [method, problems] of Object.entries(BY_METHOD)) {
  test(`the method "${method}" is chosen where it suits, and every step holds`, () => {
    for (const problem of problems) {
      const solution = integrate(problem);
      assert.equal(solution.method?.text.key, `integral.method.${method}`, problem);
      assertSound(solution);
      assert.deepEqual(solution.steps[solution.steps.length - 1].after, solution.answer);
    }
  });
}

test('answers have the shape that a textbook prints', () => {
  const answers = {
    0: 'C',
    '1/x': 'ln(abs(x)) + C',
    'x e^(2x)': 'x e^(2x)/2 - e^(2x)/4 + C',
    'x(x^2+3)^7': '(x^2 + 3)^8/16 + C',
    '1/(x^2+x+1)': '2 atan((2x + 1)/sqrt(3))/sqrt(3) + C',
    '1/sqrt(x^2+4)': 'ln(x + sqrt(x^2 + 4)) + C',
    '1/(1+e^x)': 'x - ln(e^x + 1) + C',
    'abs(x-1)': '(x - 1) abs(x - 1)/2 + C',
    'u cos(u)': 'u sin(u) + cos(u) + C',
  };
  for (const [problem, answer] of Object.entries(answers)) assert.equal(answerTo(problem), answer);
});

test('the steps show the working, not only its result', () => {
  const shown = {
    'x/(x^2+1)': ['u = x^2 + 1, du = 2x dx', 'never negative'],
    'x e^(2x)': ['u = x, dv = e^(2x) dx', 'du = dx, v = e^(2x)/2', 'w = 2x'],
    '(3x+5)/(x^2+x-2)': ['3x + 5 = A(x + 2) + B(x - 1)', '8 = 3A, A = 8/3'],
    '(x+4)/(x^2+2x+5)': ['x^2 + 2x + 5 = (x + 1)^2 + 4', 'u = x + 1'],
    'x^2/sqrt(9-x^2)': ['x = 3 sin(θ)', '(3 sin(θ))^2/(3 cos(θ))', 'sin(2θ) = 2 sin(θ) cos(θ)'],
  };
  for (const [problem, lines] of Object.entries(shown)) {
    const working = workingOf(problem);
    for (const line of lines) assert.ok(working.includes(line), `No "${line}" in\n${working}`);
  }
});

test('an answer holds for negative x too', () => {
  for (const problem of ['sqrt(x^2-4)/x', '1/sqrt(x^2-1)', '1/(x^3sqrt(x^2-9))', 'sqrt(x^2)', 'ln(x^2)', 'x asec(x)']) {
    const F = compile(findAntiderivative(written(problem), 'x').antiderivative, 'x');
    assertClose((F(-4.99999) - F(-5.00001)) / 0.00002, compile(written(problem), 'x')(-5), 1e-6);
  }
});

test('an answer by tan(x/2) has no jumps where the integrand is continuous', () => {
  const { viz, warnings } = integrate('1/(5+3cos(x))');
  const F = compile(viz.tree, 'x');
  assertClose(F(2 * Math.PI) - F(0), Math.PI / 2);
  assert.deepEqual(warnings, []);
});

test('a formula with gaps or jumps says so', () => {
  const warningsOf = (problem) => integrate(problem).warnings.map(({ key }) => key);
  assert.deepEqual(warningsOf('abs(sin(x))'), ['integral.jumps']);
  assert.deepEqual(warningsOf('1/(1-sin(x))'), ['integral.gap']);
  assert.deepEqual(warningsOf('sec(x)^4'), []);
});

test('without an antiderivative, a definite integral is offered within the domain', () => {
  for (const problem of ['e^(x^2)', 'sin(x)/x', '1/ln(x)', 'x/sin(x)', 'sqrt(1+x^3)', '(x^2+x+1)^900', 'ln(x)^90']) {
    const { status, answer, offer } = integrate(problem);
    assert.equal(status, 'unsolved', problem);
    assert.equal(answer, undefined);
    assert.equal(offer.calculator, 'calculus/definite');
  }
  assert.deepEqual(integrate('1/ln(x)').offer.inputs, { expression: '1/ln(x)', lower: '2', upper: '3' });
});

test('nearly every derivative of a random expression is integrated back, by sound steps', () => {
  const hasValues = (a) => [-2.2, -0.6, 0.3, 1.7].some((x) => Number.isFinite(C.toNumber(a, { x })));
  const slopes = fc
    .sample(expressions, seeded(300))
    .map((tree) => ifDefined(() => differentiate(toCanonical(tree), C.sym('x'))))
    .filter((slope) => slope && !C.isConstant(slope) && hasValues(slope));
  const found = slopes.map((slope) => integrate(toAscii(toWritten(slope)))).filter(({ status }) => status === 'ok');
  found.forEach(assertSound);
  assert.ok(found.length >= 0.97 * slopes.length && found.length > 100, `${found.length} of ${slopes.length}`);
});

test('any fraction with linear and quadratic factors is integrated', () => {
  const small = fc.integer({ min: -6, max: 6 });
  const power = fc.integer({ min: 1, max: 2 });
  fc.assert(
    fc.property(small, small, small, small, small, power, power, (a, b, c, d, e, m, n) => {
      const solution = integrate(`(x^3+(${a})x+(${b}))/((2x+(${c}))^${m}(x^2+(${d})x+(${e}))^${n})`);
      assert.equal(solution.status, 'ok');
      assertSound(solution);
    }),
    seeded(40),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as W from '../../src/utils/expr/written.js';
import { toAscii } from '../../src/utils/notation/plain.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { allSteps } from '../../src/utils/steps/derivation.js';
import { assertClose, assertSound, english, refusal, solved, written } from './support.mjs';

const integrate = (expression, lower, upper) => solved('calculus/definite', { expression, lower, upper });
const rulesOf = ({ steps }) => allSteps(steps).map(({ rule }) => rule);

for (const [expression, lower, upper, exact, rule] of [
  ['x^2', '1', '3', '26/3', 'definite.theorem'],
  ['t sin t', '0', 'pi', 'pi', 'definite.substitute'],
  ['1/x', '2', '8', '2 ln(2)', 'definite.combine'],
  ['x^2', '3', '1', '-26/3', 'definite.swap'],
  ['x^2', '2', '2', '0', 'definite.noWidth'],
  ['sqrt(2 - x^2)', '-sqrt(2)', 'sqrt(2)', 'pi', 'definite.theorem'],
  ['|x - 5|', '0', '2', '8', 'definite.openBars'],
  ['|x^2 - x - 1|', '0', '2', '(5sqrt(5) - 1)/6', 'definite.split.corner'],
  ['t e^(-t)', '0', 'inf', '1', 'definite.improper.infinite'],
  ['1/(x^2 + 9)', '-inf', 'inf', 'pi/3', 'definite.split.bothEnds'],
  ['1/cbrt(x - 1)', '0', '9', '9/2', 'definite.split.singular'],
  ['1/(5 + 3cos x)', '0', '4pi', 'pi', 'definite.theorem'],
  ['sqrt(1 - cos 2x)', '0', '2pi', '4sqrt(2)', 'definite.split.jump'],
  ['x^3 cos(x)/(1 + x^4)', '-2', '2', '0', 'definite.odd'],
]) {
  test(`${expression} from ${lower} to ${upper} is exactly ${exact}`, () => {
    const solution = integrate(expression, lower, upper);
    assert.equal(toAscii(solution.exact), toAscii(written(exact)));
    assert.equal(solution.estimate, false);
    assert.ok(rulesOf(solution).includes(rule), rulesOf(solution).join());
    assertSound(solution);
  });
}

for (const [expression, lower, upper, rule] of [
  ['1/x', '-2', '2', 'definite.partDiverges'],
  ['tan x', '0', 'pi', 'definite.split.singular'],
  ['cos x', '0', 'inf', 'definite.noLimit'],
  ['1/(x ln x)', '2', 'inf', 'definite.noLimit'],
  ['1/ln x', '2', 'inf', 'definite.comparison.diverges'],
  ['e^x/x', '0', '1', 'definite.comparison.diverges'],
]) {
  test(`${expression} from ${lower} to ${upper} is shown to diverge`, () => {
    const solution = integrate(expression, lower, upper);
    assert.deepEqual([solution.values, solution.estimate], [{ diverges: true }, false]);
    assert.ok(rulesOf(solution).includes(rule), rulesOf(solution).join());
    assertSound(solution);
  });
}

test('without an antiderivative the value is a labelled estimate', () => {
  for (const [bounds, value, rule] of [
    [['e^(-x^2)', '0', '1'], 0.746824132812427, 'definite.simpson.parabola'],
    [['e^(-x)/sqrt(x)', '0', 'inf'], Math.sqrt(Math.PI), 'definite.comparison.converges'],
  ]) {
    const solution = integrate(...bounds);
    assertClose(solution.values.value, value, 1e-9);
    assert.deepEqual([solution.estimate, solution.exact], [true, undefined]);
    assert.ok(rulesOf(solution).includes(rule));
    assertSound(solution);
  }
});

test('divergence seen only in numbers is not stated as fact', () => {
  const { estimate, results } = integrate('(2 + sin x)/x', '1', 'inf');
  assert.equal(estimate, true);
  assert.match(english.text(results[0].text), /appears/);
});

test('an exact value whose terms cancel in doubles still gets its true decimal', () => {
  assertClose(integrate('x^16 e^x', '0', '1').values.value, 0.15146088553850115, 1e-7);
});

test('a range outside the domain is named, and equal infinities are refused', () => {
  const { status, results } = integrate('ln x', '-1', '1');
  assert.equal(status, 'unsolved');
  assert.match(english.text(results[0].text), /between -1 and 0/);
  assert.equal(refusal('calculus/definite', { expression: 'x', lower: 'inf', upper: '∞' }).field, 'upper');
});

test('the checker fails a wrong antiderivative, a wrong bound and a principal value', () => {
  const check = (before, after) => checkStep({ claim: 'sameIntegral', before, after, variable: 'x' });
  const integral = (text, from, to) => W.integral(written(text), 'x', W.num(from), W.num(to));
  const bracket = (text, from, to) => W.evaluated(written(text), 'x', W.num(from), W.num(to));
  assert.equal(check(integral('x^2', 0, 2), bracket('x^3/3', 0, 2)), true);
  assert.equal(check(integral('x^2', 0, 2), bracket('x^3/2', 0, 2)), false);
  assert.equal(check(integral('x^2', 0, 2), W.add(integral('x^2', 0, 1), integral('x^2', 1, 3))), false);
  assert.equal(check(integral('1/x', -1, 2), bracket('ln|x|', -1, 2)), false);
});

test('an exact value too large for a double is given without a decimal', () => {
  assert.match(english.text(integrate('e^x', '0', '1000').results[0].math), /= e\^1000 - 1$/);
});

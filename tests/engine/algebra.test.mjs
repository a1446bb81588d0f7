import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as C from '../../src/utils/algebra/canonical.js';
import { differentiate } from '../../src/utils/algebra/differentiate.js';
import { expand } from '../../src/utils/algebra/expand.js';
import { factor, together } from '../../src/utils/algebra/fractions.js';
import { toCanonical } from '../../src/utils/algebra/toCanonical.js';
import { toWritten } from '../../src/utils/algebra/toWritten.js';
import * as W from '../../src/utils/expr/written.js';
import { toAscii } from '../../src/utils/notation/plain.js';
import { ifDefined } from '../../src/utils/number/budget.js';
import { sameValues } from '../../src/utils/steps/compare.js';
import { expressions } from './generators.mjs';
import { canonical, seeded } from './support.mjs';

const x = C.sym('x');
const shown = (a) => toAscii(toWritten(a));

test('normal forms read as a textbook prints them', () => {
  const forms = {
    'sqrt(88)': '2 sqrt(22)',
    '1/sqrt(3)': 'sqrt(3)/3',
    'sqrt(x^2)': 'abs(x)',
    '(-8)^(1/3)': '-2',
    '1+x+x^2+x': 'x^2 + 2x + 1',
    '-x^2+1': '1 - x^2',
    'cot(5pi/3)': '-sqrt(3)/3',
    'acos(-1/2)': '2pi/3',
    'sin(x)e^(2x)x/2': 'x e^(2x) sin(x)/2',
    'log_2(8)': '3',
    'cos(270°)': '0',
  };
  for (const [typed, form] of Object.entries(forms)) assert.equal(shown(canonical(typed)), form);
});

test('what has no real value is undefined', () => {
  for (const typed of ['1/0', 'ln(0)', 'sqrt(1-pi)', 'tan(pi/2)', 'asin(2)', '0^0'])
    assert.equal(
      ifDefined(() => canonical(typed)),
      undefined,
      typed,
    );
});

test('factoring finds linear and quadratic factors', () => {
  assert.equal(shown(factor(canonical('x^4+4'), x)), '(x^2 - 2x + 2)(x^2 + 2x + 2)');
  assert.ok(C.equals(factor(expand(canonical('3(2x-1)^2 (x+5)(x^2+1)x')), x), canonical('3(2x-1)^2 (x+5)(x^2+1)x')));
  assert.equal(shown(factor(together(canonical('1/(x-1)-2/(x^2-1)')), x)), '1/(x + 1)');
});

for (const [name, transform] of Object.entries({
  normalizing: (a) => a,
  expand,
  together,
  factor: (a) => factor(a, x),
})) {
  test(`${name} keeps the value`, () => {
    const keeps = (tree) => ifDefined(() => sameValues(tree, toWritten(transform(toCanonical(tree))), 'x')) !== false;
    fc.assert(fc.property(expressions, keeps), seeded(1500));
  });
}

test('the bare derivative agrees with the mechanical one', () => {
  const agrees = (tree) =>
    ifDefined(() => sameValues(W.derivative(tree, 'x'), toWritten(differentiate(toCanonical(tree), x)), 'x')) !== false;
  fc.assert(fc.property(expressions, agrees), seeded(1500));
});

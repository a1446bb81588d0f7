import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as W from '../../src/utils/expr/written.js';
import { changedPaths } from '../../src/utils/steps/changed.js';
import { checkStep } from '../../src/utils/steps/check.js';
import { derive } from '../../src/utils/steps/derivation.js';
import { written } from './support.mjs';

const verdict = (before, after, options) => checkStep(derive(before, options).step('rule', {}, after).steps[0]);

test('a step that leaves the line as it was is dropped', () => {
  assert.equal(derive(written('x+1')).step('rule', {}, written('(x)+1')).steps.length, 0);
});

test('equal lines are told from unequal ones at any scale and on any domain', () => {
  assert.equal(verdict(written('sin(x)^2+cos(x)^2-1'), written('0')), true);
  assert.equal(verdict(written('1e-20 x'), written('2e-20 x')), false);
  assert.equal(verdict(written('sqrt(x^2)'), written('x')), false);
  assert.equal(verdict(written('abs(x-100)'), written('100-x')), false);
  assert.equal(verdict(written('sqrt(4x-400)'), written('2sqrt(x-100)')), true);
  assert.equal(verdict(written('sqrt(-1-x^2)'), written('1')), undefined);
  assert.equal(verdict(written('e^(x/2)/1369*1369'), written('e^(x/2)')), true);
});

test('an antiderivative must hold on the whole domain, and may go through a substitution', () => {
  const claim = 'antiderivative';
  assert.equal(verdict(W.integral(written('1/x'), 'x'), written('ln|x|'), { claim }), true);
  assert.equal(verdict(W.integral(written('1/x'), 'x'), written('ln x'), { claim }), false);
  const where = { u: written('x^2') };
  assert.equal(
    verdict(W.integral(written('2x cos(x^2)'), 'x'), W.integral(written('cos u'), 'u'), { claim, where }),
    true,
  );
  assert.equal(
    verdict(W.integral(written('x cos(x^2)'), 'x'), W.integral(written('cos u'), 'u'), { claim, where }),
    false,
  );
});

test('a side calculation is checked link by link', () => {
  const noted = (value) =>
    checkStep(
      derive().note('rule', {}, W.relation(W.sym('D'), '=', written('9-4*2'), '=', W.num(value), '>', W.num(0)))
        .steps[0],
    );
  assert.equal(noted(1), true);
  assert.equal(noted(2), false);
});

test('the changed part is found', () => {
  const equation = (text) => written(text, { equation: true });
  assert.deepEqual(changedPaths({ before: equation('3x+2x-2=3'), after: equation('5x-2=3') }), ['/0/0']);
});

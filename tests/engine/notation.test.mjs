import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as W from '../../src/utils/expr/written.js';
import { toPlain } from '../../src/utils/notation/plain.js';
import { typeset } from '../../src/utils/notation/typeset/index.js';
import { expressions } from './generators.mjs';
import { seeded, written } from './support.mjs';

test('plain text brackets a numerator that ends in a fraction', () => {
  assert.equal(toPlain(W.div(W.mul(W.num(10), written('1/2')), W.num(7))), '(10 · 1/2)/7');
});

test('a percent sign may come first', () => {
  assert.equal(toPlain(written('%30', { percent: true })), '30%');
});

test('every expression is drawn, with finite coordinates', () => {
  const isDrawn = (tree) => /^M[-\d Mmlqhvz.]+$/.test(typeset(tree, { maxWidth: 6000 }).path);
  fc.assert(fc.property(expressions, isDrawn), seeded(500));
});

test('long sums, products and numerators break to fit', () => {
  for (const text of ['x^5+2x^4+3x^3+4x^2+5x+6', '(x+1)(x+2)(x+3)(x+4)(x+5)', '(x^5+2x^4+3x^3+4x^2+5x+6)/7']) {
    const [whole, broken] = [Infinity, 7000].map((maxWidth) => typeset(written(text), { maxWidth }));
    assert.ok(
      whole.width > 9000 && broken.width < 8000 && broken.height + broken.depth > whole.height + whole.depth,
      text,
    );
  }
});

test('brackets and roots grow with what they hold', () => {
  const tall = written('(1/x)/(2/x)');
  const extent = (tree) => typeset(tree).height + typeset(tree).depth;
  assert.ok(extent(W.sqrt(tall)) > extent(tall));
  assert.ok(
    typeset(W.group(tall)).width - typeset(tall).width > typeset(W.group(W.num(1))).width - typeset(W.num(1)).width,
  );
});

test('only the changed part is in the marked path', () => {
  const tree = written('x+2');
  assert.equal(typeset(tree).markedPath, '');
  const { path, markedPath } = typeset(tree, { marks: ['/1'] });
  assert.deepEqual(
    [path, markedPath].map((outline) => outline.match(/M/g).length),
    [2, 1],
  );
});

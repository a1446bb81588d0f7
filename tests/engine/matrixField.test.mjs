import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellsInView, changed, gridFromText, withCellText } from '../../src/utils/calculators/matrixGrid.js';
import { writeGrid } from '../../src/utils/calculators/matrixText.js';
import { refusal, solved } from './support.mjs';

const read = (a, locale) => solved('matrix/transpose', { a }, locale).values.matrix;
const fault = (a, locale) => refusal('matrix/rank', { a }, locale);

test('a pasted matrix reads the same in every layout', () => {
  const layouts = ['1\t2\r\n3\t4\r\n', '[[1,2],[3,4]]', '[1 2; 3 4]', '1, 2\n\n3, 4', 'A = {{1,2},{3,4}}', '١ ٢\n٣ ٤'];
  for (const text of layouts) assert.deepEqual(read(text), read('1 2\n3 4'), text);
  assert.deepEqual(read('1,5 2,5', 'de-DE'), [[1.5], [2.5]]);
});

test('a cell of the grid is one value, whatever it holds', () => {
  for (const locale of ['en-US', 'de-DE'])
    assert.deepEqual(read(writeGrid([['2 1/2', '1,5', ' 1 - 4 ']]), locale), [[2.5], [1.5], [-3]]);
  assert.match(fault(writeGrid([['1', '2 3']])).message, /^Row 1, column 2: Something is missing/);
  assert.match(fault(writeGrid([['1" "2']])).message, /^Row 1, column 1/);
  assert.match(fault(writeGrid([['1'], ['1,200']])).message, /^Row 2, column 1: .* 1200 or 1.2/);
});

test('an empty cell is never a zero, and never closes up', () => {
  assert.match(fault(writeGrid([['1', '']])).message, /^Row 1, column 2 is empty/);
  for (const text of ['1\t\t3\n4\t\t6', '1,,3\n4,,6']) assert.match(fault(text).message, /^Row 1, column 2 is empty/);
});

test('bad input names the cause and the place', () => {
  assert.equal(fault('1 2\n3 abc').position, 6);
  assert.match(fault('1 2\n3 1/0').message, /^Row 2, column 2: This has no real value/);
  assert.match(fault('1 2\n3 4 5').message, /row 1 has length 2 and row 2 has length 3/);
  assert.match(fault('1 1e50').message, /^Row 1, column 2: This number is too large/);
  for (const text of ['1 2 3 4 5 6 7', '1\n'.repeat(7), '1 '.repeat(100000)])
    assert.equal(fault(text).key, 'matrix.input.tooBig');
  assert.match(fault(`1 0.${'3'.repeat(31)}`).message, /^Row 1, column 2: .* 32 characters/);
  assert.equal(fault('[]').key, 'input.empty');
});

test('sizes that do not suit the operation are refused', () => {
  assert.match(refusal('matrix/inverse', { a: '1 2 3\n4 5 6' }).message, /square matrix, but A is 2×3/);
  assert.match(refusal('matrix/add', { a: '1 2', b: '1\n2' }).message, /A is 1×2 and B is 2×1/);
  assert.equal(refusal('matrix/multiply', { a: '1 2', b: '1 2' }).field, 'b');
});

const gridOf = (text) => gridFromText(text, 'en');
const typedInto = (text, place, typed) => cellsInView(withCellText(gridOf(text), place, typed, 'en'));

test('the grid keeps cells that are out of view, and leaves them out of the problem', () => {
  const shrunk = changed(gridOf('1 2\n3 4'), { width: 1 });
  assert.deepEqual(read(shrunk.text), [[1, 3]]);
  assert.deepEqual(read(changed(shrunk, { width: 2 }).text), read('1 2\n3 4'));
  assert.equal(changed(gridOf(''), { height: 5 }).text, '');
});

test('what is pasted into a cell is one value where it can be, and otherwise a block', () => {
  for (const text of ['2 1/2', '1,500', '1 - 4', 'abc 12', '12,75'])
    assert.deepEqual(typedInto('0', [0, 0], text), [[text]]);
  assert.deepEqual(typedInto('0', [0, 0], '12\n'), [['12']]);
  assert.deepEqual(typedInto('0', [0, 0], '1, 2, 3'), [['1', '2', '3']]);
  assert.deepEqual(typedInto('0 0 0', [0, 0], '[[1],[2]]'), [['1'], ['2']]);
  assert.deepEqual(typedInto('1 2\n3 4', [1, 1], '5\t6').flat(), ['1', '2', '', '3', '5', '6']);
  assert.deepEqual(withCellText(gridOf(''), [0, 0], 'left\tright\n1\t2', 'en').passedOver, ['left right']);
  assert.equal(withCellText(gridOf(''), [0, 0], '1 2\n3', 'en'), undefined);
});

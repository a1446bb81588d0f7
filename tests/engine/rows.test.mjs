import assert from 'node:assert/strict';
import test from 'node:test';
import * as fc from 'fast-check';
import { listField, pairsField } from '../../src/utils/calculators/listFields.js';
import { readRows } from '../../src/utils/calculators/rows.js';
import { InputError } from '../../src/utils/expr/message.js';
import { toDoubles } from '../../src/utils/numeric/column.js';
import { refusal, seeded } from './support.mjs';

const list = (text, locale = 'en-US') => toDoubles(listField('data').read(text, { locale }).columns[0]);
const pairs = (text, locale = 'en-US') => pairsField('data').read(text, { locale }).columns.map(toDoubles);
const grid = (text, locale = 'en-US') => readRows(text, { locale }).rows.map((row) => row.map((cell) => cell.text));

test('a list reads the same however it is separated', () => {
  for (const text of [
    '1,2,30',
    '1, 2, 30,',
    '1 2 30',
    '1;2;30',
    '1\t2\t\t30',
    '1\r\n2\r\n\r\n30\r\n',
    '[1, 2, 30]',
    '{1,2,30}',
    '（1，2，30）',
    '1、2、30',
    '١،٢،٣٠',
    '१, २, ३०',
    '\u200f1, \u200e2, 3\u200b0',
    '"1","2","30"',
    '\ufeffClass 10 marks\nHeight (cm)\n\n1\n2\n30',
    'n = 3\n1 2 30',
    'Year: 2024\n1\n2\n30',
    'E\n1\n2\n30',
    'data = [1, 2, 30]',
    'Marks: 1, 2, 30',
    '+1 2.0 3e1',
    '100% 4/2 sqrt(900)',
  ]) {
    for (const locale of ['en-US', 'de-DE']) assert.deepEqual(list(text, locale), [1, 2, 30], `${text} in ${locale}`);
  }
});

test('commas and points are read as the locale and the rest of the list show', () => {
  for (const [text, locale, wanted] of [
    ['1,5 2,5', 'fr-FR', [1.5, 2.5]],
    ['1,5, 2, −3,25', 'de-DE', [1.5, 2, -3.25]],
    ['1,200\n3,450', 'de-DE', [1.2, 3.45]],
    ['1.200,5\n3,5', 'de-DE', [1200.5, 3.5]],
    ['1.250 0.5', 'de-DE', [1.25, 0.5]],
    ['1,5E-03\n2', 'de-DE', [0.0015, 2]],
    ['1,-2,3', 'de-DE', [1, -2, 3]],
    ['1.5,2.5', 'de-DE', [1.5, 2.5]],
    ['1,5; 2,5', 'en-US', [1.5, 2.5]],
    ['3,8', 'en-US', [3, 8]],
    ['1,2, 3, 4, 5', 'en-US', [1, 2, 3, 4, 5]],
    ['100,200,300', 'en-US', [100, 200, 300]],
    ['100、200', 'ja-JP', [100, 200]],
    ['1,000.5\n2,300.25', 'en-US', [1000.5, 2300.25]],
    ['1 1/2', 'en-US', [1, 0.5]],
    ['1/2,3/4', 'de-DE', [0.5, 0.75]],
    ['١٫٥ ٢', 'ar-EG', [1.5, 2]],
    ['.5 -.25 ½', 'en-US', [0.5, -0.25, 0.5]],
  ]) {
    assert.deepEqual(list(text, locale), wanted, `${text} in ${locale}`);
  }
});

test('a bad or ambiguous list is refused with its cause and place', () => {
  for (const [data, key, position, locale] of [
    ['1, 2, abc, 4', 'notANumber', 6],
    ['abc, 1, 2\n3, 4', 'notANumber', 0],
    ['1\nn/a\n3', 'notANumber', 2],
    ['Mass\nNaN\n3', 'notANumber', 5],
    ['Mass\nabout 5\n3', 'notANumber', 5],
    ['1\n(2.5)', 'bracketed', 2],
    ['5 cm\n6\n7', 'notANumber', 2],
    ['\u200f1, \u200fabc', 'notANumber', 5],
    ['Anna 5\nBen 7', 'notANumber', 7],
    ['1 2024-01-05', 'notANumber', 2],
    ['10-20, 20-30', 'notANumber', 0],
    ['9 10:30', 'notANumber', 2],
    ['1 - 2', 'notANumber', 2],
    ['1 1/0', 'undefinedValue', 2],
    ['1 1e200', 'numberSize', 2],
    ['1,200\n3,450', 'ambiguousComma', 0],
    ['1,5 2,5', 'ambiguousComma', 0],
    ['7 1,5 2,5,3', 'ambiguousComma', 2, 'de-DE'],
    ['5\n1.200', 'ambiguousNumber', 2, 'de-DE'],
    ['5\n1\u202f200,5', 'spacedThousands', 2, 'fr-FR'],
    ['5; 12 000', 'spacedThousands', 3],
    ['1. 12\n2. 15', 'numbered', 0],
    ['1) 12', 'unopenedBracket', 1],
    ['[ ]', 'empty', 0],
    ['1 '.repeat(10001), 'tooMany', 20000],
    ['1'.repeat(500001), 'tooLong', 500000],
  ]) {
    const error = refusal('statistics/descriptive', { data }, locale);
    assert.deepEqual([error.key.split('.').pop(), error.position], [key, position], data.slice(0, 30));
  }
});

test('headings and labels are reported', () => {
  assert.deepEqual(readRows('Größe\tGewicht\r\nA = 1 2').passedOver, ['Größe Gewicht', 'A =']);
});

test('pairs read the same in every layout', () => {
  for (const text of [
    '1,2\n3,40',
    '1, 2\n3, 40',
    '(1,2),(3,40)',
    '(1; 2) (3; 40)',
    '[[1,2],[3,40]]',
    '1,2 3,40',
    '1,2; 3,40',
    '1 2; 3 40',
    'y,x\n2,1\n40,3',
    'x;y\n1,0;2\n3;40,0',
    'x: 1, 3\ny: 2, 40',
    'y = [2, 40]\nx = [1, 3]',
    'x\t1\t3\ny\t2\t40',
  ]) {
    for (const locale of ['en-US', 'de-DE'])
      assert.deepEqual(pairs(text, locale).flat(), [1, 3, 2, 40], `${text} in ${locale}`);
  }
  assert.deepEqual(pairs('150,200\n160,210').flat(), [150, 160, 200, 210]);
});

test('a pair with a value too many or too few is refused at its place', () => {
  for (const [data, key, position] of [
    ['1 2\n3 4 5', 'notAPair', 8],
    ['1 2\n3\n4 5', 'notAPair', 4],
    ['1\t2\n3\t\n4\t5', 'notAPair', 4],
    ['1 2\n3 4 kg', 'notANumber', 8],
    ['x: 1 2 3\ny: 4 5', 'unequalRows', 7],
    ['1 2\n1.0 3', 'sameX', undefined],
  ]) {
    const error = refusal('statistics/regression', { data });
    assert.deepEqual([error.key.split('.').pop(), error.position], [key, position], data);
  }
});

test('a grid is a row a line, in brackets or between semicolons', () => {
  for (const text of ['1,2\n3,4', '[[1,2],[3,4]]', 'A = [1 2; 3 4]', '1,2;3,4', 'a\tb\n1\t2\n3\t4'])
    assert.equal(grid(text).join('|'), '1,2|3,4', text);
  assert.deepEqual(grid('sqrt(2) -pi\n(1+2)/3 e').flat(), ['sqrt(2)', '-pi', '(1+2)/3', 'e']);
});

test('any text is read or refused, and the place lies within it', () => {
  const pieces = fc.constantFrom(
    ...'1 20 300 000 , . ; - / e % ( ) [ ] x: é ، \u200f √'.split(' '),
    ' ',
    '\n',
    '\t',
    '"',
  );
  fc.assert(
    fc.property(
      fc.array(pieces, { maxLength: 14 }),
      fc.constantFrom(list, pairs),
      fc.constantFrom('en', 'de'),
      (parts, read, locale) => {
        const text = parts.join('');
        try {
          return read(text, locale).flat().every(Number.isFinite);
        } catch (error) {
          return error instanceof InputError && error.position >= 0 && error.position <= text.length;
        }
      },
    ),
    seeded(4000),
  );
});

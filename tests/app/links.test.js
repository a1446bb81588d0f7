import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { linking } from '../../src/navigation/linking.js';
import { openApp } from './support.js';

const open = (path) => getStateFromPath(path, linking.config);

test('no link throws', () => {
  const piece = fc.constantFrom(
    '/',
    '?',
    '&',
    '=',
    '%',
    '%2',
    '%E0%A4',
    '%2B',
    '+',
    'a',
    'a=1',
    'equations',
    'typed',
    '__proto__',
    '[]',
    '#',
    '{{x}}',
  );
  const opens = (pieces) => expect(() => open(`solve/${pieces.join('')}`)).not.toThrow();
  fc.assert(fc.property(fc.array(piece, { maxLength: 14, size: 'max' }), opens), { seed: 1, numRuns: 5000 });
});

test('a link fills the fields, but not one that it gives twice', async () => {
  await openApp('solve/equations/quadratic?a=1%2F2&b=-3&c=1&c=2&method&other=9');
  expect(screen.getByTestId('field-a')).toHaveDisplayValue('1/2');
  expect(screen.getByTestId('field-b')).toHaveDisplayValue('-3');
  expect(screen.getByTestId('field-c')).toHaveDisplayValue('');
});

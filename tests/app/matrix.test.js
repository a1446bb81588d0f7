import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, press, solveAndShowAll, spokenIn, type } from './support.js';

test('the inverse of [[1, 2], [2, 4]] reads singular, with det = 0', async () => {
  await openApp('solve/matrix/inverse');
  expect(screen.queryByTestId('error')).toBeNull();
  Object.entries({ '1-1': '1', '1-2': '2', '2-1': '2', '2-2': '4' }).forEach(([cell, text]) => type(`a-${cell}`, text));
  await solveAndShowAll();
  expect(spokenIn(screen.getByTestId('result'))).toMatch(/det of A equals 0 .*singular/);
});

test('a screen reader can step the heatmap back and ask where an entry came from', async () => {
  await openApp('solve/matrix/rank');
  type('a-1-1', '1\t2\n3\t4');
  await solveAndShowAll();
  await press(screen.getByTestId('heatmap-2-2'));
  expect(spokenIn(screen.getByTestId('viz-summary'))).toContain('4 minus 3 times 2 equals negative 2');
  for (let i = 0; i < 2; i++)
    fireEvent(screen.getByTestId('heatmap-steps'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(spokenIn(screen.getByTestId('heatmap-2-2'))).toBe('Row 2, column 2: 4');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, solveAndShowAll, spokenIn, type } from './support.js';

test('acceptance 4: the binomial limit', async () => {
  await openApp('solve/statistics/binomial?n=10001&k=5000&p=0.5');
  expect(screen.getByTestId('solve')).toBeDisabled();
  expect(spokenIn(screen.getByTestId('guide-n'))).toContain('0–10,000');
  type('n', '10000');
  await solveAndShowAll();
  expect(spokenIn(screen.getByTestId('result'))).toMatch(/approximately[a-z ]* 0\.0079786/);
});

test('acceptance 12: regression', async () => {
  await openApp('solve/statistics/regression');
  type('data', '(1,2), (2,4), (3,6)');
  expect(screen.getByText('Pairs read: 3')).toBeTruthy();
  await solveAndShowAll();
  expect(spokenIn(screen.getByTestId('result'))).toMatch(/y equals 2 (times )?x plus 0.*r squared equals 1/);
});

test('a screen reader steps through the histogram’s bars', async () => {
  await openApp('solve/statistics/descriptive');
  type('data', '52 61 64 70 70 75 79 83 90');
  await solveAndShowAll();
  fireEvent(screen.getByLabelText('Selected bar'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByTestId('viz-summary')).toHaveTextContent(/from 80 to just below 90, holds 1 of 9/);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, settle, solveAndShowAll, spokenIn } from './support.js';

test('a screen reader moves a bound of the area and hears the new value', async () => {
  await openApp('solve/calculus/definite?expression=2x&lower=0&upper=3');
  await solveAndShowAll();
  expect(spokenIn(screen.getByTestId('viz-summary'))).toMatch(/integral is about 9/);

  fireEvent(screen.getByTestId('area-upper'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await settle();
  expect(spokenIn(screen.getByTestId('viz-summary'))).toMatch(/integral is about 9\.3025/);
  expect(screen.getByTestId('field-upper').props.value).toBe('3');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, press, solveAndShowAll, spokenIn, type } from './support.js';

const said = (testID) => screen.getAllByTestId(testID).map(spokenIn).join(' ');

test('a quadratic shows its method first, then D = 1 and the roots 2 and 1', async () => {
  await openApp('solve/equations/quadratic');
  Object.entries({ a: '1', b: '−3', c: '2' }).forEach(([field, text]) => type(field, text));
  await press(screen.getByTestId('solve'));
  expect(said('method')).toMatch(/formula/);
  expect(screen.queryByTestId('result')).toBeNull();
  expect(said('viz-summary')).not.toMatch(/x equals/);

  await press(screen.getByTestId('show-all'));
  expect(said('step')).toMatch(/D equals .* equals 1\b/);
  expect(said('result')).toMatch(/x sub 1 equals 2 x sub 2 equals 1/);
});

test('x² + 1 has the roots ±i, and its graph has no x-intercepts', async () => {
  await openApp('solve/equations/quadratic?a=1&b=0&c=1');
  await solveAndShowAll();
  expect(said('result')).toMatch(/x equals plus or minus i/);
  expect(said('viz-summary')).toMatch(/no x-intercepts/);
});

test('a screen reader can move a coefficient and solve the new equation', async () => {
  await openApp('solve/equations/linear?a=2&b=-7');
  await solveAndShowAll();
  fireEvent(screen.getByTestId('slider-b'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(said('viz-summary')).toMatch(/x equals 3\.4\b/);
  expect(said('result')).toMatch(/3\.5/);

  await press(screen.getByTestId('solve-this'));
  expect(screen.getByTestId('field-b').props.value).toBe('-6.8');
});

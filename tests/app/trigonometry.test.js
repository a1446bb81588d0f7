import { fireEvent, screen, within } from '@testing-library/react-native';
import { openApp, press, solveAndShowAll, spokenIn, type } from './support.js';

const summary = () => spokenIn(screen.getByTestId('viz-summary'));
const swipe = (actionName) =>
  fireEvent(screen.getByLabelText('Angle on the unit circle'), 'accessibilityAction', { nativeEvent: { actionName } });

test('a screen reader hears the field, the unit toggle and the unit circle’s summary', async () => {
  await openApp('solve/trigonometry/functions');
  expect(screen.getByLabelText('Angle')).toBe(screen.getByTestId('field-angle'));
  const toggle = within(screen.getByLabelText('Angle unit'));
  expect(toggle.getByRole('radio', { name: 'Degrees' })).toBeChecked();
  await press(toggle.getByRole('radio', { name: 'Radians' }));
  type('angle', '7π/6');
  await solveAndShowAll();
  expect(summary()).toMatch(/7 pi over 6 ends in quadrant III.*sine of θ equals negative 1 over 2/);

  swipe('increment');
  expect(summary()).toMatch(/5 pi over 4 ends in quadrant III/);
});

test('each part of a triangle has its own name', async () => {
  await openApp('solve/trigonometry/triangle');
  for (const name of 'abc') expect(screen.getByLabelText(`Side ${name}`)).toBe(screen.getByTestId(`field-${name}`));
  for (const name of 'ABC') expect(screen.getByLabelText(`Angle ${name}`)).toBe(screen.getByTestId(`field-${name}`));
});

test('the unit circle keeps the values at the solved angle until the result', async () => {
  await openApp('solve/trigonometry/functions?angle=150');
  await press(screen.getByTestId('solve'));
  expect(spokenIn(screen.getByTestId('viz-unitCircle'))).not.toMatch(/1 over 2|square root|quadrant/);
  swipe('decrement');
  expect(summary()).toMatch(/135 degrees ends in quadrant II.*square root of 2/);
});

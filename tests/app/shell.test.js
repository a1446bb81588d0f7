import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PICTURES } from '../../src/components/viz/index.js';
import { copyText, shareText } from '../../src/utils/platform/sharing.js';
import { openApp, press, solveAndShowAll, spokenIn, type } from './support.js';

const pressNamed = (role, name) => press(screen.getByRole(role, { name }));

test('acceptance 1: a first run shows eight modules and empty hints', async () => {
  await openApp();
  expect(screen.getAllByTestId('module')).toHaveLength(8);
  expect(screen.getByText('Problems you solve will wait for you here.')).toBeOnTheScreen();
  expect(screen.getByText('Tap a star to keep a calculator here.')).toBeOnTheScreen();
});

test('steps appear one at a time, by button or swipe, and each is announced', async () => {
  await openApp('solve/equations/typed?equation=3(x-1)%3Dx%2B5');
  await press(screen.getByTestId('solve'));
  expect(screen.getByTestId('method')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('step')).toHaveLength(0);
  await press(screen.getByTestId('next-step'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 1\..*3 x minus 3 equals x plus 5$/),
  );
  act(() => fireGestureHandler(getByGestureTestId('reveal'), [{ translationX: -90 }]));
  expect(screen.getAllByTestId('step')).toHaveLength(2);
  expect(screen.queryByTestId('result')).toBeNull();
});

test('bad input disables Solve, marks the character and stays as typed', async () => {
  await openApp('solve/equations/typed');
  expect(screen.queryByTestId('error')).toBeNull();
  type('equation', '2x+*3=1');
  expect(screen.getByTestId('solve')).toBeDisabled();
  expect(screen.getByTestId('error-mark')).toHaveTextContent('*');
  expect(screen.getByTestId('field-equation')).toHaveDisplayValue('2x+*3=1');
});

test('Copy and Share give the problem, the steps and the result', async () => {
  await openApp('solve/equations/linear?a=2&b=-6');
  await solveAndShowAll();
  await press(screen.getByTestId('copy'));
  await press(screen.getByTestId('share'));
  const text = expect.stringMatching(/^Problem\n2x - 6 = 0\n\nSteps\n1\. [^]*\n\nResult\nx = 3/);
  expect(copyText).toHaveBeenLastCalledWith(text);
  expect(shareText).toHaveBeenLastCalledWith(text);
});

test('a picture that fails leaves the solution readable', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const picture = jest.spyOn(PICTURES, 'quadratic').mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await openApp('solve/equations/quadratic?a=1&b=0&c=-4');
  await solveAndShowAll();
  expect(screen.getByText('The picture could not be drawn.')).toBeOnTheScreen();
  expect(spokenIn(screen.getByTestId('result'))).toContain('equals 2');
  picture.mockRestore();
  logged.mockRestore();
});

test('acceptance 7: a formula is found, bookmarked and copied', async () => {
  await openApp('formulas');
  fireEvent.changeText(screen.getByTestId('search'), 'PYTHÁG');
  await waitFor(() => expect(screen.getAllByTestId('formula')).toHaveLength(2));
  await pressNamed('checkbox', 'Bookmark: Pythagorean theorem');
  await pressNamed('checkbox', 'Bookmarked');
  expect(screen.getAllByTestId('formula')).toHaveLength(1);
  await pressNamed('button', 'Copy: Pythagorean theorem');
  expect(copyText).toHaveBeenLastCalledWith('a^2 + b^2 = c^2');
});

test('acceptance 8: a favorite and a session survive a restart', async () => {
  await openApp();
  await pressNamed('checkbox', 'Favorite: Geometry');
  await press(screen.getAllByTestId('module')[1]);
  type('r', '2');
  await press(screen.getByTestId('solve'));
  screen.unmount();

  await openApp();
  expect(spokenIn(screen.getByTestId('favorite'))).toBe('Geometry');
  await press(screen.getByTestId('session'));
  expect(screen.getByTestId('field-r')).toHaveDisplayValue('2');
  expect(spokenIn(screen.getByTestId('result'))).toContain('12.566');
});

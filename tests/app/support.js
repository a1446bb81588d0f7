import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/navigation/App.js';

configure({ asyncUtilTimeout: 20000 });
beforeEach(() => AsyncStorage.clear());

/** Lets storage and the navigator's short timers finish. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

/** Starts the whole app, at a link such as "solve/equations/linear?a=2" if one is given. */
export async function openApp(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `workings://${path}` : null);
  render(<App />);
  await screen.findAllByRole('heading');
  await settle();
}

export const type = (field, text) => fireEvent.changeText(screen.getByTestId(`field-${field}`), text);

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

/** Presses Solve and then Show all. */
export async function solveAndShowAll() {
  await press(screen.getByTestId('solve'));
  await press(screen.getByTestId('show-all'));
}

/** What a screen reader says for an element and all inside it. */
export function spokenIn(element) {
  if (typeof element === 'string') return element;
  const label = typeof element.type === 'string' && (element.props['aria-label'] ?? element.props.accessibilityLabel);
  return label || element.children.map(spokenIn).filter(Boolean).join(' ');
}

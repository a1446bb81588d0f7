import { fireEvent, screen } from '@testing-library/react-native';
import {
  addFunction,
  graphReducer,
  initialGraph,
  isGraphState,
  plotExpressions,
  removeFunction,
} from '../../src/redux/graph.js';
import { rootReducer } from '../../src/redux/state.js';
import { shareText } from '../../src/utils/platform/sharing.js';
import { openApp, press, spokenIn, type } from './support.js';

const drawn = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true });

describe('the Graph tab', () => {
  beforeEach(() => openApp('graph'));

  test('x² at 3 has value 9 and slope 6, and its tangent is drawn and shared', async () => {
    type('function-0', 'x^2');
    type('x', '3');
    expect(spokenIn(screen.getByTestId('result'))).toMatch(/equals 9.*equals 6.*y equals 6 x minus 9/);
    expect(drawn('tangent')).toHaveLength(1);
    await press(screen.getByTestId('share'));
    expect(shareText.mock.calls[0][0]).toMatch(/^Problem\nf\(x\) = x\^2\n\nSteps\n[^]*Result\n[^]*y = 6x - 9/);
  });

  test("a screen reader's swipe moves the point", () => {
    type('function-0', 'x^2');
    type('x', '3');
    fireEvent(screen.getByRole('adjustable', { name: 'Evaluate at x' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByTestId('field-x').props.value).toBe('2.5');
  });

  test('a typed point that is out of sight is brought into view', () => {
    type('function-0', 'x^2');
    type('x', '40');
    expect(screen.getByRole('adjustable', { name: /left or right/ })).toHaveAccessibilityValue({ text: '30 to 50' });
  });

  test('a bad or hidden function leaves the others drawn', async () => {
    type('function-0', 'x^2');
    await press(screen.getByRole('button', { name: 'Add a function' }));
    type('function-1', 'sin(');
    expect(screen.getByTestId('error')).toBeTruthy();
    expect(drawn('curve')).toHaveLength(1);
    type('function-1', 'sin(x)');
    expect(drawn('curve')).toHaveLength(2);
    await press(screen.getByRole('checkbox', { name: 'Show f' }));
    expect(drawn('curve')).toHaveLength(1);
  });
});

describe("the graph's state", () => {
  const full = graphReducer(initialGraph, plotExpressions(['1', '2', '3', '4', '5', '6']));

  test("holds six functions, and a solution's plots never push out the student's own", () => {
    expect(graphReducer(full, addFunction()).functions).toHaveLength(6);
    const state = rootReducer({ graph: full, sessions: [], notices: [] }, plotExpressions(['x', '4']));
    expect([state.graph.functions, state.notices]).toEqual([full.functions, ['graphFull']]);
  });

  test('a removed function frees its colour, and the others keep theirs', () => {
    const { functions } = [removeFunction(1), addFunction()].reduce(graphReducer, full);
    expect(functions.map(({ slot }) => slot)).toEqual([0, 2, 3, 4, 5, 1]);
  });

  test('damaged stored state is refused', () => {
    expect(isGraphState(JSON.parse(JSON.stringify(full)))).toBe(true);
    const [first] = full.functions;
    const faults = [{ xMax: -10 }, { yMin: null }, { evalX: 3 }, { functions: [null] }, { functions: [first, first] }];
    for (const fault of faults) expect(isGraphState({ ...full, ...fault })).toBe(false);
    expect(isGraphState(null)).toBe(false);
  });
});

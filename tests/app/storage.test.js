import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { plotExpressions } from '../../src/redux/graph.js';
import { bookmarks, favorites } from '../../src/redux/marks.js';
import { openStorage } from '../../src/redux/persistence.js';
import { clearHistory, saveSession } from '../../src/redux/sessions.js';
import { changeSetting } from '../../src/redux/settings.js';
import { RECORD_SLICES, rootReducer } from '../../src/redux/state.js';
import FIXTURE from './fixtures/storage-v1.json';
import { openApp, press, spokenIn } from './support.js';

const stored = (name) => FIXTURE[`workings/${name}`].data;
const WHOLE = {
  ...Object.fromEntries(Object.keys(RECORD_SLICES).map((name) => [name, stored(name)])),
  sessions: [stored('session/second'), stored('session/first')],
  notices: [],
};
const session = (data) =>
  saveSession({ calculatorKey: 'statistics/descriptive', inputs: { data }, locale: 'en', resultSummary: '' });
const reopened = async () => (await openStorage()).state;

/** Runs the reducer and storage together, as the store's provider does. */
async function start() {
  const storage = await openStorage();
  const app = {
    state: storage.state,
    async dispatch(action) {
      app.state = rootReducer(app.state, action);
      const later = [];
      if (!action.type.startsWith('notices/')) await storage.save(app.state, (next) => later.push(next));
      for (const next of later) await app.dispatch(next);
    },
  };
  return app;
}

/** Makes one of AsyncStorage's calls fail for a key, until the returned function is called. */
function breakCall(method, name) {
  const working = AsyncStorage[method].getMockImplementation();
  AsyncStorage[method].mockImplementation((key, ...rest) =>
    key === `workings/${name}` ? Promise.reject(new Error('I/O')) : working(key, ...rest),
  );
  return () => AsyncStorage[method].mockImplementation(working);
}

beforeEach(() => AsyncStorage.multiSet(Object.entries(FIXTURE).map(([key, record]) => [key, JSON.stringify(record)])));

test('format 1 opens whole, and a session is read in the notation it was typed in', async () => {
  expect(await reopened()).toEqual(WHOLE);
  await openApp();
  await press(screen.getAllByTestId('session')[1]);
  expect(spokenIn(screen.getByTestId('result'))).toContain('7.068583');
});

describe.each(['{"version":1,"da', '{"version":1,"data":7}', 'null'])('a record that reads %s', (damage) => {
  const resets = {
    ...Object.fromEntries(Object.entries(RECORD_SLICES).map(([name, { initial }]) => [name, { [name]: initial }])),
    sessions: {},
    'session/first': { sessions: [stored('session/second')] },
  };
  test.each(Object.keys(resets))('in %s resets alone, with one notice', async (name) => {
    await AsyncStorage.setItem(`workings/${name}`, damage);
    expect(await reopened()).toEqual({ ...WHOLE, ...resets[name], notices: ['reset'] });
    expect(await reopened()).toEqual({ ...WHOLE, ...resets[name] });
  });
});

test.each([
  ['favorites', favorites.toggle('matrix'), (data) => data.map((mark) => mark.calculatorKey), ['geometry', 'matrix']],
  ['bookmarks', bookmarks.toggle('heron'), (data) => data.map((mark) => mark.formulaId), ['pythagoras', 'heron']],
  ['settings', changeSetting('decimals', 3), ({ theme, decimals }) => [theme, decimals], ['dark', 3]],
  [
    'graph',
    plotExpressions(['ln x']),
    (data) => data.functions.map((f) => f.expression).sort(),
    ['ln x', 'sin x', 'x^2'],
  ],
])('a failed read of %s overwrites nothing, and is merged once it works', async (name, change, view, merged) => {
  const mend = breakCall('getItem', name);
  const app = await start();
  await app.dispatch(change);
  expect(app.state.notices).toEqual(['unread', 'unsaved']);
  mend();
  expect(await reopened()).toEqual(WHOLE);
  await app.dispatch(session('1 2'));
  expect(view((await reopened())[name])).toEqual(merged);
});

test.each(['sessions', 'session/first'])('a failed read of %s loses no session', async (name) => {
  const mend = breakCall('getItem', name);
  await (await start()).dispatch(session('1 2'));
  mend();
  expect((await reopened()).sessions.slice(1)).toEqual(WHOLE.sessions);
});

test('a record from a later release is left as it is', async () => {
  const later = JSON.stringify({ version: 2, data: 'anything' });
  await AsyncStorage.setItem('workings/settings', later);
  await (await start()).dispatch(changeSetting('decimals', 3));
  expect(await AsyncStorage.getItem('workings/settings')).toBe(later);
});

test('a failed write keeps the state, says so, and is tried again on the next change', async () => {
  const app = await start();
  const mend = breakCall('setItem', 'favorites');
  await app.dispatch(favorites.toggle('matrix'));
  expect([app.state.favorites.length, app.state.notices]).toEqual([2, ['unsaved']]);
  mend();
  await app.dispatch(changeSetting('theme', 'light'));
  expect((await reopened()).favorites).toEqual(app.state.favorites);
});

test("a stop between a session's write and its index's loses nothing", async () => {
  const mend = breakCall('setItem', 'sessions');
  const app = await start();
  await app.dispatch(session('1 2'));
  mend();
  expect(await reopened()).toEqual({ ...WHOLE, sessions: app.state.sessions });
});

test('the 20 latest sessions are kept, and solving one again moves it up', async () => {
  const app = await start();
  for (let i = 0; i < 22; i++) await app.dispatch(session(`${i}`));
  await app.dispatch(session('5'));
  expect(app.state.sessions.map(({ inputs }) => Number(inputs.data))).toEqual([
    5, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 4, 3, 2,
  ]);
  expect((await reopened()).sessions).toEqual(app.state.sessions);
  await app.dispatch(clearHistory());
  expect(await reopened()).toEqual({ ...WHOLE, sessions: [] });
});

test('large sessions stop short of the storage limit, and the student is told', async () => {
  const app = await start();
  for (let i = 0; i < 9; i++) await app.dispatch(session(`${i} `.repeat(249000)));
  expect(app.state.notices).toEqual(['sessionTooLarge']);
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(records.reduce((size, [, text]) => size + text.length, 0)).toBeLessThan(3100000);
  expect((await reopened()).sessions).toEqual(expect.arrayContaining(WHOLE.sessions));
});

// The whole state and its reducer.
import { graphReducer, initialGraph, isGraphState, leftOutAPlot, plotExpressions } from './graph.js';
import { bookmarks, favorites } from './marks.js';
import { sessionsReducer } from './sessions.js';
import { initialSettings, isSettings, mergeSettings, settingsReducer } from './settings.js';

const mergeGraphs = (stored, current) =>
  current === initialGraph
    ? stored
    : graphReducer(stored, plotExpressions(current.functions.map(({ expression }) => expression).filter(Boolean)));

/** The slices stored under one key each. `merge` joins a record that could be read only later with the changes since. */
export const RECORD_SLICES = {
  settings: { initial: initialSettings, reducer: settingsReducer, isValid: isSettings, merge: mergeSettings },
  favorites,
  bookmarks,
  graph: { initial: initialGraph, reducer: graphReducer, isValid: isGraphState, merge: mergeGraphs },
};

export const recover = (name, stored) => ({ type: 'storage/recover', name, stored });

/** `notice` is a key under ui.notice. */
export const showNotice = (notice) => ({ type: 'notices/show', notice });
export const dismissNotice = (notice) => ({ type: 'notices/dismiss', notice });

function noticesReducer(notices, { type, notice }) {
  if (type === 'notices/show') return notices.includes(notice) ? notices : [...notices, notice];
  return type === 'notices/dismiss' ? notices.filter((other) => other !== notice) : notices;
}

export function rootReducer(state, action) {
  if (action.type === 'storage/recover') {
    return { ...state, [action.name]: RECORD_SLICES[action.name].merge(action.stored, state[action.name]) };
  }
  const next = Object.fromEntries(
    Object.entries(RECORD_SLICES).map(([name, { reducer }]) => [name, reducer(state[name], action)]),
  );
  const noticeAction = leftOutAPlot(next.graph, action) ? showNotice('graphFull') : action;
  return {
    ...next,
    sessions: sessionsReducer(state.sessions, action),
    notices: noticesReducer(state.notices, noticeAction),
  };
}

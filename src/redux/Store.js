import { createContext, useContext, useEffect, useReducer } from 'react';
import { RECORD_SLICES, rootReducer } from './state.js';

// A context for each slice, so that panning the graph does not redraw a solution.
const CONTEXTS = Object.fromEntries(
  [...Object.keys(RECORD_SLICES), 'sessions', 'notices'].map((name) => [name, createContext()]),
);
const DispatchContext = createContext();

/** `storage` is what openStorage resolved to. */
export function StoreProvider({ storage, children }) {
  const [state, dispatch] = useReducer(rootReducer, storage.state);
  const { settings, favorites, bookmarks, graph, sessions } = state;
  useEffect(() => {
    storage.save({ settings, favorites, bookmarks, graph, sessions }, dispatch);
  }, [storage, settings, favorites, bookmarks, graph, sessions]);

  return Object.entries(CONTEXTS).reduce(
    (inner, [name, Context]) => <Context value={state[name]}>{inner}</Context>,
    <DispatchContext value={dispatch}>{children}</DispatchContext>,
  );
}

/** One of settings, favorites, bookmarks, graph, sessions and notices. */
export const useSlice = (name) => useContext(CONTEXTS[name]);
export const useDispatch = () => useContext(DispatchContext);

// Loads the state from storage, and keeps storage in step with it.
import { readRecord, removeRecord, writeRecord } from '../utils/platform/records.js';
import { openSessions } from './sessionStorage.js';
import { RECORD_SLICES, recover, showNotice } from './state.js';

const NOTICES = { corrupt: 'reset', unread: 'unread' };

async function openSlice(name, { initial, isValid }) {
  let { status, data: stored = initial } = await readRecord(name, isValid);
  // Removing it makes the notice appear only once.
  if (status === 'corrupt') await removeRecord(name);

  /** Resolves to an action to dispatch, if any. */
  async function save(value) {
    if (value === stored) return undefined;
    if (status === 'unread') {
      const record = await readRecord(name, isValid);
      status = record.status;
      if (status === 'unread') return showNotice('unsaved');
      if (status === 'ok') return recover(name, record.data);
    }
    if (!(await writeRecord(name, value))) return showNotice('unsaved');
    stored = value;
    return undefined;
  }
  return { name, value: stored, status, save };
}

/** Resolves to {state, save}. `save(state, dispatch)` writes what differs from storage, so a failed write is tried again. */
export async function openStorage() {
  const [history, ...slices] = await Promise.all([
    openSessions(),
    ...Object.entries(RECORD_SLICES).map(([name, slice]) => openSlice(name, slice)),
  ]);
  const statuses = [...history.statuses, ...slices.map(({ status }) => status)];
  const state = {
    ...Object.fromEntries(slices.map(({ name, value }) => [name, value])),
    sessions: history.sessions,
    notices: Object.keys(NOTICES)
      .filter((status) => statuses.includes(status))
      .map((status) => NOTICES[status]),
  };

  let queue = Promise.resolve();
  let latest = state;
  const awaitingMerge = new Map();

  async function writeLatest(dispatch) {
    for (const slice of slices) {
      const value = latest[slice.name];
      // Until the reducer has merged a recovered record, this value would overwrite it.
      if (awaitingMerge.get(slice.name) === value) continue;
      const action = await slice.save(value);
      if (action?.stored) awaitingMerge.set(slice.name, latest[slice.name]);
      if (action) dispatch(action);
    }
    for (const notice of await history.save(latest.sessions)) dispatch(showNotice(notice));
  }

  function save(next, dispatch) {
    latest = next;
    queue = queue.then(() => writeLatest(dispatch));
    return queue;
  }
  return { state, save };
}

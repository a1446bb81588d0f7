// Sessions are stored one to a key, with an index for their order, because Android cannot read a row past 2 MB.
import { readRecord, recordNames, removeRecord, writeRecord } from '../utils/platform/records.js';
import { MAX_SESSIONS, isSession } from './sessions.js';

const INDEX = 'sessions';
const PREFIX = 'session/';
// Half of Android's 6 MB, so that settings, favorites and bookmarks always have room.
const MAX_TOTAL_BYTES = 3000000;

const isIndex = (data) => Array.isArray(data) && data.every((id) => typeof id === 'string');

/** An upper bound on a session's size in UTF-8. */
function bytesOf(session) {
  const text = JSON.stringify(session);
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}

/** Resolves to {sessions, statuses, save}. `save(sessions)` resolves to the notices that the student should get. */
export async function openSessions() {
  const [index, names] = await Promise.all([readRecord(INDEX, isIndex), recordNames()]);
  const listed = index.data ?? [];
  // The app may have stopped between writing a session and writing the index.
  const unlisted = names
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => name.slice(PREFIX.length))
    .filter((id) => !listed.includes(id));
  const records = await Promise.all(
    [...unlisted, ...listed].map(async (id) => ({ id, ...(await readRecord(PREFIX + id, isSession)) })),
  );
  const having = (status) => records.filter((record) => record.status === status);

  await Promise.all(
    [...having('corrupt').map(({ id }) => PREFIX + id), ...(index.status === 'corrupt' ? [INDEX] : [])].map(
      removeRecord,
    ),
  );
  const stored = new Map(having('ok').map(({ id, data }) => [id, { session: data, bytes: bytesOf(data) }]));
  const sessions = having('ok')
    .map(({ data }) => data)
    .sort((a, b) => (a.updatedAt < b.updatedAt) - (a.updatedAt > b.updatedAt))
    .slice(0, MAX_SESSIONS);
  const unread = new Set(having('unread').map(({ id }) => id));
  const refused = new WeakSet();
  let storedIndex = listed.join();
  let previous = sessions;

  async function write(session) {
    const bytes = bytesOf(session);
    const used = [...stored].reduce((total, [id, entry]) => total + (id === session.id ? 0 : entry.bytes), 0);
    if (used + bytes > MAX_TOTAL_BYTES) {
      if (refused.has(session)) return undefined;
      refused.add(session);
      return 'sessionTooLarge';
    }
    if (!(await writeRecord(PREFIX + session.id, session))) return 'unsaved';
    stored.set(session.id, { session, bytes });
    return undefined;
  }

  async function save(current) {
    const notices = [];
    // Clearing the history also deletes sessions that could not be read.
    if (current.length === 0 && current !== previous) {
      for (const id of unread) stored.set(id, { bytes: 0 });
      unread.clear();
    }
    previous = current;
    for (const id of [...stored.keys()].filter((key) => !current.some((session) => session.id === key))) {
      if (await removeRecord(PREFIX + id)) stored.delete(id);
      else notices.push('unsaved');
    }
    for (const session of current) if (stored.get(session.id)?.session !== session) notices.push(await write(session));

    const ids = [...current.map(({ id }) => id).filter((id) => stored.has(id)), ...unread];
    if (index.status !== 'unread' && ids.join() !== storedIndex) {
      if (await writeRecord(INDEX, ids)) storedIndex = ids.join();
      else notices.push('unsaved');
    }
    return notices.filter(Boolean);
  }

  return { sessions, statuses: [index, ...records].map(({ status }) => status), save };
}

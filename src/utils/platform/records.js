// Versioned JSON records in AsyncStorage. docs/storage.md describes the format.
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'workings/';
const VERSION = 1;

function decode(text, isValid) {
  let record;
  try {
    record = JSON.parse(text);
  } catch {
    return { status: 'corrupt' };
  }
  // A later release wrote it, and will want it back.
  if (record?.version > VERSION) return { status: 'unread' };
  return record?.version === VERSION && isValid(record.data)
    ? { status: 'ok', data: record.data }
    : { status: 'corrupt' };
}

/** Resolves to {status, data}. The status is ok, missing, corrupt, or unread, which must not be overwritten. */
export const readRecord = (name, isValid) =>
  AsyncStorage.getItem(PREFIX + name).then(
    (text) => (text === null ? { status: 'missing' } : decode(text, isValid)),
    () => ({ status: 'unread' }),
  );

const succeeded = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/** These two resolve to whether they worked. */
export const writeRecord = (name, data) =>
  succeeded(AsyncStorage.setItem(PREFIX + name, JSON.stringify({ version: VERSION, data })));
export const removeRecord = (name) => succeeded(AsyncStorage.removeItem(PREFIX + name));

export const recordNames = () =>
  AsyncStorage.getAllKeys().then(
    (keys) => keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length)),
    () => [],
  );

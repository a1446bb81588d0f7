import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest `callback`, if there is one. */
export function useLatest(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current?.(...values), []);
}

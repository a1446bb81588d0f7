import { memo } from 'react';

function sameValue(a, b) {
  if (Object.is(a, b)) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => sameValue(a[key], b[key]));
}

/**
 * Like React's memo, but points, trees and messages count as unchanged when they are equal, so an edit redraws only
 * what it changes. For components whose props are plain data and functions, with no children.
 */
export const memoByValue = (Component) => memo(Component, sameValue);

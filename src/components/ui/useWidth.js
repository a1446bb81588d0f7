import { useState } from 'react';
import { useTheme } from './Appearance.js';

const NARROWEST_GUESS = 200;

/** Returns a view's width and the `onLayout` that measures it. Until then it is the window's, less `likelyMargins`. */
export function useWidth(likelyMargins) {
  const { windowWidth } = useTheme();
  const [measured, setMeasured] = useState();
  // A hidden view has no width, and keeps its last one.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width);
  return [measured ?? Math.max(NARROWEST_GUESS, windowWidth - likelyMargins), onLayout];
}

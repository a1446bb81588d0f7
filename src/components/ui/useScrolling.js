import { useCallback, useEffect, useRef } from 'react';
import { space } from './theme.js';
import { useReducedMotion } from './useReducedMotion.js';

/** Returns props for a Pane, and `keepInView(view, edge)`: 'start' puts the view at the top, 'end' only makes it visible. */
export function useScrolling() {
  const pane = useRef(undefined);
  const offset = useRef(0);
  const animated = useRef(true);
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    animated.current = !reducedMotion;
  }, [reducedMotion]);

  const keepInView = useCallback((view, edge) => {
    pane.current?.getNativeScrollRef()?.measureInWindow((_x, paneTop, _width, paneHeight) =>
      view?.measureInWindow((_viewX, top, _viewWidth, height) => {
        const distance =
          edge === 'start' ? top - paneTop - space.sm : Math.max(0, top + height + space.xl - paneTop - paneHeight);
        pane.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: animated.current });
      }),
    );
  }, []);

  const onScroll = ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y);
  return [{ ref: pane, onScroll, scrollEventThrottle: 16 }, keepInView];
}

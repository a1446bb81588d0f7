import { useRef, useState } from 'react';
import { moveView, stillServes } from '../../utils/plot/viewport.js';
import { useLatest } from '../ui/index.js';

/**
 * Holds the view while it is panned or pinched, so that only the plot is drawn again, and calls `onRest(view)` after.
 * `move` is for each event of a gesture and `end` for its last; `jump` is a whole move, as by a button or a key.
 */
export function useMovingView(view, onRest) {
  const [moved, setMoved] = useState();
  // Events can outrun rendering, so each builds on the last rather than on what is drawn.
  const latest = useRef(undefined);
  const resting = { shown: view, sampled: view };

  const move = useLatest((change) => {
    const before = latest.current ?? resting;
    const shown = moveView(before.shown, change);
    latest.current = { shown, sampled: stillServes(before.sampled, shown) ? before.sampled : shown };
    setMoved(latest.current);
  });
  const end = useLatest(() => {
    if (latest.current) onRest(latest.current.shown);
    latest.current = undefined;
    setMoved(undefined);
  });
  const jump = useLatest((change) => {
    move(change);
    end();
  });
  return { ...(moved ?? resting), move, end, jump };
}

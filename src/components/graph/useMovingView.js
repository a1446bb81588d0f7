import { useRef, useState } from 'react';
import { moveView } from '../../utils/plot/viewport.js';
import { useSettled } from '../plot/index.js';
import { useLatest } from '../ui/index.js';

const RESAMPLE_MS = 80;
const RESAMPLE_AT_LEAST_MS = 300;

/**
 * Holds the view while it is panned or pinched, so that only the plot is drawn again, and calls `onRest(view)` after.
 * `move` is for each event of a gesture and `end` for its last; `jump` is a whole move, as by a button or a key.
 */
export function useMovingView(view, onRest) {
  const [moved, setMoved] = useState();
  // Events can outrun rendering, so each builds on the last rather than on what is drawn.
  const latest = useRef(undefined);
  const shown = moved ?? view;
  const sampled = useSettled(shown, RESAMPLE_MS, RESAMPLE_AT_LEAST_MS, Boolean(moved));

  const move = useLatest((change) => {
    latest.current = moveView(latest.current ?? view, change);
    setMoved(latest.current);
  });
  const end = useLatest(() => {
    if (latest.current) onRest(latest.current);
    latest.current = undefined;
    setMoved(undefined);
  });
  const jump = useLatest((change) => {
    move(change);
    end();
  });
  return { shown, sampled, move, end, jump };
}

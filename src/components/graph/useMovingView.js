import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { moveView } from '../../utils/plot/viewport.js';
import { useLatest, useSettled } from '../plot/index.js';

const RESAMPLE_MS = 80;
const RESAMPLE_AT_LEAST_MS = 300;
const REST_MS = 200;

/**
 * Holds the view while it is panned or pinched, so that only the plot is drawn again, and calls `onRest(view)` after.
 * `move` is for each frame of a gesture, `jump` for a button or a key, and `stop` drops a move not yet reported.
 */
export function useMovingView(view, onRest) {
  const [moved, setMoved] = useState();
  const shown = moved ?? view;
  const sampled = useSettled(shown, RESAMPLE_MS, RESAMPLE_AT_LEAST_MS, Boolean(moved));
  const rest = useLatest((next = moved) => {
    setMoved(undefined);
    if (next) onRest(next);
  });
  const [restSoon] = useState(() => debounce(rest, REST_MS));
  useEffect(() => restSoon.cancel, [restSoon]);

  function move(change) {
    setMoved((before = view) => moveView(before, change));
    restSoon();
  }
  const jump = useLatest((change) => rest(moveView(shown, change)));
  const stop = useLatest(() => setMoved(undefined));
  return { shown, sampled, move, jump, stop };
}

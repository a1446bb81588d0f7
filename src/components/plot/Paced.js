// Text and maths are costly to set, so during a drag they are redrawn together on a beat, not in every frame.
import { createContext, useContext, useEffect, useState } from 'react';

// About as fast as a changing number can be read.
const BEAT_MS = 125;
const BeatContext = createContext(0);

/** Gives the beat to each Paced below it. The count is 0 when there is no drag. */
export function Pacer({ dragging, children }) {
  const [beats, setBeats] = useState(1);
  useEffect(() => {
    if (!dragging) return undefined;
    const timer = setInterval(() => setBeats((count) => count + 1), BEAT_MS);
    return () => clearInterval(timer);
  }, [dragging]);
  return <BeatContext value={dragging ? beats : 0}>{children}</BeatContext>;
}

/** `value`, which during a drag in the same VizFrame changes only on a beat, or on one in `every`. */
export function usePaced(value, every = 1) {
  const turn = Math.ceil(useContext(BeatContext) / every);
  const [held, setHeld] = useState({ turn, value });
  if (turn !== held.turn) setHeld({ turn, value });
  return turn > 0 && turn === held.turn ? held.value : value;
}

export function Paced({ every, children }) {
  return usePaced(children, every);
}

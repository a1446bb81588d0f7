import { useEffect, useMemo, useRef, useState } from 'react';
import { numberMarks } from '../../utils/number/locale.js';
import { moveToShow } from '../../utils/plot/viewport.js';
import { traceAt } from '../../utils/solvers/graph/trace.js';
import { useLatest, useWording } from '../ui/index.js';

/**
 * The point that is being evaluated. `drag(x)` moves it in doubles only, and the exact solve waits for
 * `evaluate(x, curve)`. A new point that is out of sight is brought into the view.
 */
export function useTrace({ curve, x }, { view, onJump, onEvaluate }) {
  const { locale } = useWording().format;
  const [dragged, setDragged] = useState();
  const shownX = dragged ?? x;
  const trace = useMemo(() => (curve && shownX !== undefined ? traceAt(curve, shownX) : undefined), [curve, shownX]);

  const show = useLatest(() => {
    const move = trace && moveToShow(view, trace.x, trace.y);
    if (move) onJump(move);
  });
  const lastX = useRef(x);
  useEffect(() => {
    if (x !== lastX.current) show();
    lastX.current = x;
  }, [x, show]);

  function evaluate(at, { slot } = curve) {
    setDragged(undefined);
    onEvaluate(slot, String(at).replace('.', numberMarks(locale).decimal));
  }
  return { trace, evaluate, drag: setDragged };
}

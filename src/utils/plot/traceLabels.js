import { createFrame } from './viewport.js';

// The tangent's equation sits this far along the line, clear of the point's own label.
const EQUATION_PIXELS = 70;
const CLEAR_OF_HANDLE = 8;

/** The labels of a traced point and of its tangent. The equation goes on the half of the line that leads into the view. */
export function traceLabels(trace, view, { width, height }) {
  if (!trace?.pair) return [];
  const { x, y, pair, slope, tangent } = trace;
  const point = { x, y, content: pair, gap: CLEAR_OF_HANDLE, side: slope > 0 ? 'aboveLeft' : 'aboveRight' };
  if (!tangent) return [point];
  const { xScale, yScale, toX, toY } = createFrame(view, width, height);
  const inwards = Math.sign((width / 2 - toX(x)) * xScale + (toY(y) - height / 2) * slope * yScale) || 1;
  const run = (inwards * EQUATION_PIXELS) / Math.hypot(xScale, slope * yScale);
  return [point, { x: x + run, y: y + slope * run, content: tangent, side: slope > 0 ? 'belowRight' : 'aboveRight' }];
}

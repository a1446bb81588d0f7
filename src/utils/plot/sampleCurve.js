// Turns a function into lines of pixels: dense where it bends, broken where it jumps, and out to its domain's edges.

const CELL_PIXELS = 6;
const MAX_DEPTH = 3;
const FLAT_PIXELS = 0.25;
const JUMP_PIXELS = 3;
const JUMP_HALVINGS = 8;
// Off centre, so that a wave in step with the cells cannot pass for a straight line.
const SPLIT = 0.47;
/** Lines are cut off this far outside the frame. */
export const OVERSHOOT = 8;

/**
 * Samples f from `from` to `to` on a frame, never joining across `breaks`, its ascending singular points.
 * Where those are not known, each steep step is tested for a jump.
 * Returns {lines, ends}. A line is a flat list of pixels x0, y0, x1, y1…, held within OVERSHOOT of the frame.
 * `ends` are the points [x, y] that the curve settles on beside a break.
 */
export function sampleCurve(f, frame, { from = frame.view.xMin, to = frame.view.xMax, breaks: known } = {}) {
  const breaks = known ?? [];
  const { xScale, yScale } = frame;
  const [xOrigin, yOrigin] = [frame.toX(0), frame.toY(0)];
  const top = frame.box.top - OVERSHOOT;
  const bottom = frame.box.bottom + OVERSHOOT;
  const lines = [];
  const ends = [];
  let line = null;

  function height(x) {
    const y = yOrigin - f(x) * yScale;
    return y > 1e15 ? 1e15 : y < -1e15 ? -1e15 : y;
  }

  function join(x0, y0, x1, y1) {
    const left = xOrigin + x0 * xScale;
    const right = xOrigin + x1 * xScale;
    const start = y0 < top ? top : y0 > bottom ? bottom : y0;
    const end = y1 < top ? top : y1 > bottom ? bottom : y1;
    if (!line) lines.push((line = [left, start]));
    if (start !== end) {
      if (start !== y0) line.push(left + ((right - left) * (start - y0)) / (y1 - y0), start);
      if (end !== y1) line.push(left + ((right - left) * (end - y0)) / (y1 - y0), end);
    }
    line.push(right, end);
  }

  /** Follows the larger half of a step. In a steep curve it shrinks; at a jump or a pole it does not. */
  function joinUnlessJump(x0, y0, x1, y1) {
    const enough = 0.4 * Math.abs(y1 - y0);
    let a = x0;
    let ya = y0;
    let b = x1;
    let yb = y1;
    for (let i = 0; i < JUMP_HALVINGS; i++) {
      if (Math.abs(yb - ya) < enough) return join(x0, y0, x1, y1);
      const x = (a + b) / 2;
      const y = height(x);
      if (Number.isNaN(y)) break;
      if (Math.abs(y - ya) > Math.abs(yb - y)) {
        b = x;
        yb = y;
      } else {
        a = x;
        ya = y;
      }
    }
    join(x0, y0, a, ya);
    line = null;
    return join(b, yb, x1, y1);
  }

  function trace(x0, y0, x1, y1, depth) {
    const gaps = Number.isNaN(y0) + Number.isNaN(y1);
    if (gaps === 2 || (gaps === 1 && depth > 20)) line = null;
    else if (gaps === 0 && depth >= MAX_DEPTH) {
      const isSmall = Math.abs(y1 - y0) < JUMP_PIXELS || (y0 < top && y1 < top) || (y0 > bottom && y1 > bottom);
      (known || isSmall ? join : joinUnlessJump)(x0, y0, x1, y1);
    } else {
      const x = x0 + SPLIT * (x1 - x0);
      const y = height(x);
      const isOutside = (y0 < top && y < top && y1 < top) || (y0 > bottom && y > bottom && y1 > bottom);
      const miss = Math.abs(y - y0 - SPLIT * (y1 - y0));
      // What shows is the distance from the chord, which on a steep stretch is far less than the miss in height.
      const steepness = Math.min(20, Math.abs(y1 - y0) / ((x1 - x0) * xScale));
      if (isOutside || miss < FLAT_PIXELS * Math.max(1, steepness / 2)) join(x0, y0, x1, y1);
      else {
        trace(x0, y0, x, y, depth + 1);
        trace(x, y, x1, y1, depth + 1);
      }
    }
  }

  /** The height beside a break. Too close, cancellation ruins it, so only a curve still on the move is followed in. */
  function beside(x, direction) {
    const nudge = (direction * 1e-3) / xScale;
    const y = height(x + nudge);
    if (y < top || y > bottom) return y;
    if (Math.abs(y - height(x + 10 * nudge)) < 0.5) {
      ends.push([x, (yOrigin - y) / yScale]);
      return y;
    }
    const closest = height(x + direction * Math.max(4e-15 * Math.abs(x), 1e-150));
    return Number.isNaN(closest) ? y : closest;
  }

  // Cells are fixed to the plane, not to the view, so that a curve does not shimmer as it is panned.
  const cell = CELL_PIXELS / xScale;
  const stops = [from, ...breaks.filter((x) => x > from && x < to), to];
  for (let i = 1; i < stops.length; i++) {
    const start = stops[i - 1];
    const end = stops[i];
    let x0 = start;
    let y0 = i > 1 || breaks.includes(start) ? beside(start, 1) : height(start);
    line = null;
    const first = Math.ceil(start / cell + 0.01);
    for (let n = 0, count = Math.min(frame.width, end / cell - 0.01 - first); n < count; n++) {
      const x1 = (first + n) * cell;
      const y1 = height(x1);
      trace(x0, y0, x1, y1, 0);
      x0 = x1;
      y0 = y1;
    }
    trace(x0, y0, end, i < stops.length - 1 || breaks.includes(end) ? beside(end, -1) : height(end), 0);
  }
  return { lines: lines.filter((points) => points[points.length - 2] - points[0] > 1e-3), ends };
}

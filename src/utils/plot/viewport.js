// A view is {xMin, xMax, yMin, yMax}, in the units of the maths. A frame lays a view on a box of pixels.

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

const around = (x, y, width, height) => ({
  xMin: x - width / 2,
  xMax: x + width / 2,
  yMin: y - height / 2,
  yMax: y + height / 2,
});

/** The view about the same centre, with its width and height multiplied. */
export const scaleView = ({ xMin, xMax, yMin, yMax }, xFactor, yFactor = xFactor) =>
  around((xMin + xMax) / 2, (yMin + yMax) / 2, (xMax - xMin) * xFactor, (yMax - yMin) * yFactor);

/** Widens the view one way until a unit is as long across as it is up. */
export function withEqualUnits(view, width, height) {
  const stretch = ((view.yMax - view.yMin) * width) / ((view.xMax - view.xMin) * height);
  return scaleView(view, Math.max(1, stretch), Math.max(1, 1 / stretch));
}

/** The same, but by the height alone, so that the range of x stays as it was. */
export const withEqualHeight = (view, width, height) =>
  scaleView(view, 1, ((view.xMax - view.xMin) * height) / ((view.yMax - view.yMin) * width));

/** `inset` keeps pixels at the sides free of the view, as for numbers outside the axes. */
export function createFrame(view, width, height, { left = 0, right = 0, top = 0, bottom = 0 } = {}) {
  const xScale = (width - left - right) / (view.xMax - view.xMin);
  const yScale = (height - top - bottom) / (view.yMax - view.yMin);
  return {
    view,
    width,
    height,
    box: { left, top, right: width - right, bottom: height - bottom },
    xScale,
    yScale,
    toX: (x) => left + (x - view.xMin) * xScale,
    toY: (y) => top + (view.yMax - y) * yScale,
    fromX: (px) => view.xMin + (px - left) / xScale,
    fromY: (py) => view.yMax - (py - top) / yScale,
  };
}

export const isInView = ({ xMin, xMax, yMin, yMax }, x, y) => x >= xMin && x <= xMax && y >= yMin && y <= yMax;

const NARROWEST_VIEW = 1e-3;
const WIDEST_VIEW = 1e6;
// Further out, a double could no longer tell the pixels of the narrowest view apart.
const FURTHEST_CENTRE = 1e7;

/**
 * Pans and zooms as two fingers do: what was at `from` ends up at `to`, `zoom` times as large.
 * Both are [across, down] as shares of the view's size.
 */
export function moveView(view, { from = [0.5, 0.5], to = from, zoom = 1 }) {
  const oldWidth = view.xMax - view.xMin;
  const oldHeight = view.yMax - view.yMin;
  const width = clamp(oldWidth / zoom, NARROWEST_VIEW, WIDEST_VIEW);
  const height = (oldHeight * width) / oldWidth;
  const x = view.xMin + from[0] * oldWidth + (0.5 - to[0]) * width;
  const y = view.yMax - from[1] * oldHeight - (0.5 - to[1]) * height;
  const limited = (centre) => clamp(centre, -FURTHEST_CENTRE, FURTHEST_CENTRE);
  return around(limited(x), limited(y), width, height);
}

const CLEAR_OF_EDGE = 0.08;

/** The move for moveView that brings a point at or past an edge to the middle, or undefined if it is in clear sight. */
export function moveToShow({ xMin, xMax, yMin, yMax }, x, y = (yMin + yMax) / 2) {
  const from = [(x - xMin) / (xMax - xMin), (yMax - y) / (yMax - yMin)];
  const to = from.map((share) => (Math.abs(share - 0.5) > 0.5 - CLEAR_OF_EDGE ? 0.5 : share));
  const isReachable = Math.max(Math.abs(x), Math.abs(y)) <= FURTHEST_CENTRE;
  return isReachable && to.some((share, i) => share !== from[i]) ? { from, to } : undefined;
}

function paddedRange(values, padding) {
  const finite = values.filter(Number.isFinite);
  const low = finite.reduce((a, b) => Math.min(a, b), finite[0] ?? 0);
  const high = finite.reduce((a, b) => Math.max(a, b), low);
  const size = Math.max(Math.abs(low), Math.abs(high));
  const room = high - low > 1e-9 * size ? (high - low) * padding : Math.max(1, size / 4);
  return [low - room, high + room];
}

/** The view that holds all these x and y values, with `padding` of their spread to spare on each side. */
export function viewAround(xs, ys, padding = 0.15) {
  const [xMin, xMax] = paddedRange(xs, padding);
  const [yMin, yMax] = paddedRange(ys, padding);
  return { xMin, xMax, yMin, yMax };
}

/** How much more than a pannable view is sampled, so that a pan uncovers finished curves. */
export const OVERSCAN = 1.7;
const COARSEST_SAMPLING = 1.3;

/** Whether curves sampled for the view `sampled` still fill `view`, and finely enough. */
export function stillServes(sampled, view) {
  const { xMin, xMax, yMin, yMax } = scaleView(sampled, OVERSCAN);
  const fills = xMin <= view.xMin && view.xMax <= xMax && yMin <= view.yMin && view.yMax <= yMax;
  return fills && sampled.xMax - sampled.xMin <= COARSEST_SAMPLING * (view.xMax - view.xMin);
}

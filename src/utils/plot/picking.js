// What a tap on a graph means.

const REACH = 22;

function nearest(items, distanceOf) {
  const near = items.map((item) => ({ item, distance: distanceOf(item) })).filter(({ distance }) => distance <= REACH);
  return near.sort((a, b) => a.distance - b.distance)[0];
}

/** The nearest of `points` [{x, y}] within a finger's reach of the tap. */
export const pointNear = (points, tap, { xScale, yScale }) =>
  nearest(points, ({ x, y }) => Math.hypot((x - tap.x) * xScale, (y - tap.y) * yScale))?.item;

/** The nearest of `curves` [{f}] within a finger's reach, as {curve, x}. A steep one is found by looking sideways. */
export function curveNear(curves, tap, { xScale, yScale }) {
  const offsets = Array.from({ length: 2 * REACH + 1 }, (_, i) => i - REACH);
  const places = curves.flatMap((curve) => offsets.map((offset) => ({ curve, offset, x: tap.x + offset / xScale })));
  return nearest(places, ({ curve, offset, x }) => {
    const [left, right] = [-0.5, 0.5].map((half) => (curve.f(x + half / xScale) - tap.y) * yScale);
    return Math.hypot(offset, left * right < 0 ? 0 : Math.min(Math.abs(left), Math.abs(right)));
  })?.item;
}

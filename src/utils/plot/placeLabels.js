// Finds each label a place beside its point, inside the frame and clear of the others.
import { clamp } from './viewport.js';

const SIDES = {
  above: [0, -1],
  aboveRight: [1, -1],
  aboveLeft: [-1, -1],
  below: [0, 1],
  belowRight: [1, 1],
  belowLeft: [-1, 1],
  right: [1, 0],
  left: [-1, 0],
};
const DIRECTIONS = Object.values(SIDES);
const GAPS = [9, 18, 32];
const POINT_RADIUS = 6;
const EDGE = 2;

export const overlaps = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

const boxAround = (x, y, radius) => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

/** Whether a curve, given as its pixel height at each pixel across, runs through a box. */
function crosses(heightAt, { left, top, width, height }) {
  let before = NaN;
  for (let i = 0; i <= 4; i++) {
    const y = heightAt(left + (width * i) / 4);
    if (Math.min(y, before) <= top + height && Math.max(y, before) >= top) return true;
    before = y;
  }
  return false;
}

function boxBeside({ x, y, width, height }, [across, down], gap, bounds) {
  const reach = across && down ? 0.7 * gap : gap;
  return {
    left: clamp(x + across * (reach + width / 2) - width / 2, EDGE, bounds.width - width - EDGE),
    top: clamp(y + down * (reach + height / 2) - height / 2, EDGE, bounds.height - height - EDGE),
    width,
    height,
  };
}

/**
 * A label is {x, y, width, height, side?, gap?} in pixels; `side` names one of SIDES, or is 'centre' or a direction
 * [across, down]. Earlier labels choose first. Returns a box for each, or undefined where none is free.
 * `curves` are kept clear of where that is possible.
 */
export function placeLabels(labels, bounds, curves = []) {
  const taken = labels.filter(({ side }) => side !== 'centre').map(({ x, y }) => boxAround(x, y, POINT_RADIUS));
  return labels.map((label) => {
    if (label.width > bounds.width - 2 * EDGE || label.height > bounds.height - 2 * EDGE) return undefined;
    const { side = 'above', gap: extra = 0 } = label;
    const wanted = side === 'centre' ? [0, 0] : (SIDES[side] ?? side);
    const likeness = ([across, down]) => (across * wanted[0] + down * wanted[1]) / Math.hypot(across, down);
    const directions = [wanted, ...DIRECTIONS.filter((d) => d !== wanted).sort((a, b) => likeness(b) - likeness(a))];
    let best;
    search: for (const gap of GAPS) {
      for (const direction of directions) {
        const box = boxBeside(label, direction, gap + extra, bounds);
        if (taken.some((other) => overlaps(box, other))) continue;
        best ??= box;
        if (curves.some((curve) => crosses(curve, box))) continue;
        best = box;
        break search;
      }
    }
    if (best) taken.push(best);
    return best;
  });
}

// The lines and numbers of a grid, in pixels.
import { overlaps } from './placeLabels.js';
import { TICK_CHARACTER_WIDTH, axisTicks } from './ticks.js';
import { clamp } from './viewport.js';

export const TICK_SIZE = 12;
const GAP = 4;
const UNITS = new Set(['pi', 'degrees', 'whole']);
const NO_TICKS = { ticks: [], minor: [] };

// On the middle of a pixel, a hairline stays sharp.
const crisp = (pixel) => Math.floor(pixel) + 0.5;

/** `x` and `y` are as Grid takes them. Returns the paths {minor, major, axes}, and `numbers`: [{axis, x, y, text, box}]. */
export function gridModel(frame, { x, y, locale, fontScale }) {
  const { view, box, toX, toY } = frame;
  const height = TICK_SIZE * fontScale;
  const ticksFor = (kind, min, max, pixels, options) =>
    kind === 'none' || kind === 'bare'
      ? NO_TICKS
      : axisTicks(min, max, pixels / fontScale, { locale, ...options, unit: UNITS.has(kind) ? kind : undefined });
  const across = ticksFor(x, view.xMin, view.xMax, box.right - box.left);
  // Where units are equal both ways, the cells are squares.
  const leastStep = x === y && Math.abs(frame.xScale / frame.yScale - 1) < 0.01 ? across.step : 0;
  const up = ticksFor(y, view.yMin, view.yMax, box.bottom - box.top, { upright: true, leastStep });

  const vertical = (value) => `M${crisp(toX(value))} ${box.top}V${box.bottom}`;
  const horizontal = (value) => `M${box.left} ${crisp(toY(value))}H${box.right}`;
  const linesAt = (xs, ys) => xs.map(vertical).join('') + ys.map(horizontal).join('');
  const values = ({ ticks }) => ticks.map(({ value }) => value);
  const hasXAxis = x !== 'none' && view.yMin <= 0 && view.yMax >= 0;
  const hasYAxis = y !== 'none' && view.xMin <= 0 && view.xMax >= 0;
  const [numbersBelow, numbersLeft] = [box.bottom < frame.height, box.left > 0];

  const numbers = [];
  function addNumber(axis, text, leftFor, top) {
    const width = text.length * TICK_CHARACTER_WIDTH * fontScale;
    const place = { left: leftFor(width), top, width, height };
    const fits = place.left >= 0 && place.left + width <= frame.width && top >= 0 && top + height <= frame.height;
    if (fits && !numbers.some((other) => overlaps(place, other.box)))
      numbers.push({ axis, text, x: place.left + width / 2, y: place.top + 0.85 * height, box: place });
  }

  const row = numbersBelow ? box.bottom + GAP : clamp(toY(0) + GAP, GAP, frame.height - height - GAP);
  across.ticks.forEach(({ value, text }) => {
    const besideAxis = value === 0 && hasYAxis && !numbersBelow;
    addNumber('x', text, (width) => toX(value) - (besideAxis ? width + GAP : width / 2), row);
  });
  const column = (width) =>
    numbersLeft ? box.left - GAP - width : clamp(toX(0) - GAP - width, GAP, frame.width - width - GAP);
  up.ticks.forEach(({ value, text }) => {
    if (value !== 0 || numbersLeft) addNumber('y', text, column, toY(value) - height / 2);
  });

  return {
    minor: linesAt(across.minor, up.minor),
    major: linesAt(values(across), values(up)),
    axes: linesAt(hasYAxis ? [0] : [], hasXAxis ? [0] : []),
    numbers,
  };
}

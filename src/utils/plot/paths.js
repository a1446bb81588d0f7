// SVG path data from pixels.
import { OVERSHOOT } from './sampleCurve.js';
import { clamp } from './viewport.js';

const FAR = 1e5;

/** A pixel to a tenth, and near enough for a renderer to cope with. */
export const pixel = (value) => Math.round(clamp(value, -FAR, FAR) * 10) / 10;

/** Through points [x, y] in the units of the maths. */
export const outlinePath = (points, { toX, toY }, closed) =>
  points.map(([x, y], i) => `${i ? 'L' : 'M'}${pixel(toX(x))} ${pixel(toY(y))}`).join('') + (closed ? 'Z' : '');

/** Along sampled lines, with the pen lifted where they run outside the frame. */
export function strokePath(lines, { box }) {
  const top = box.top - OVERSHOOT;
  const bottom = box.bottom + OVERSHOOT;
  const parts = [];
  for (const line of lines) {
    let penDown = false;
    for (let i = 2; i < line.length; i += 2) {
      const y = line[i + 1];
      const shows = y !== line[i - 1] || (y !== top && y !== bottom);
      if (shows && !penDown) parts.push(`M${pixel(line[i - 2])}`, pixel(line[i - 1]));
      if (shows) parts.push(Math.round(line[i] * 10) / 10, Math.round(y * 10) / 10);
      penDown = shows;
    }
  }
  return parts.join(' ');
}

/** Between sampled lines and the x-axis. `side` keeps only the part 'above' or 'below' it. */
export function areaPath(lines, { box, toY }, side) {
  const axis = clamp(toY(0), box.top - OVERSHOOT, box.bottom + OVERSHOOT);
  const kept = (y) => (side === 'above' ? Math.min(y, axis) : side === 'below' ? Math.max(y, axis) : y);
  const parts = [];
  const visit = (x, y) => parts.push(pixel(x), pixel(y));
  for (const line of lines) {
    parts.push('M');
    visit(line[0], axis);
    for (let i = 0; i < line.length; i += 2) {
      const before = line[i - 1] - axis;
      const after = line[i + 1] - axis;
      if (before * after < 0) visit(line[i - 2] + ((line[i] - line[i - 2]) * before) / (before - after), axis);
      visit(line[i], kept(line[i + 1]));
    }
    visit(line[line.length - 2], axis);
    parts.push('Z');
  }
  return parts.join(' ');
}

/** Points along a circle's arc between two angles in radians, for an Outline or a Region. */
export function arcPoints([x, y], radius, from, to) {
  const count = clamp(Math.ceil(Math.abs(to - from) * 16), 2, 200);
  return Array.from({ length: count + 1 }, (_, i) => {
    const angle = from + ((to - from) * i) / count;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** The two points where a line through [x, y] leaves the view, or none if it misses the view. */
export function lineAcross({ xMin, xMax, yMin, yMax }, [x, y], slope) {
  if (Math.abs(slope) === Infinity) return [yMin, yMax].map((end) => [x, end]);
  const reach = slope === 0 ? [xMin, xMax] : [yMin, yMax].map((end) => x + (end - y) / slope);
  const ends = [Math.max(xMin, Math.min(...reach)), Math.min(xMax, Math.max(...reach))];
  return ends[0] <= ends[1] ? ends.map((end) => [end, y + slope * (end - x)]) : [];
}

export function dotsPath(points, { toX, toY }, radius) {
  const circle = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const grain = points.length > 200 ? Math.round : pixel;
  const starts = new Set(points.map(([x, y]) => `M${grain(toX(x) - radius)} ${grain(toY(y))}`));
  return [...starts].map((start) => start + circle).join('');
}

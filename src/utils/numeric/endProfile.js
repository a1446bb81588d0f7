// How an integrand behaves towards an open end: ±∞, or a point where it has no value.
// An end is {point, side, origin, reach}: `side` is +1 for an upper end, and distances are measured from `origin`.
import { measure } from '../expr/measure.js';

const SAMPLES = 28;
const WAVE_OFFSETS = [1, 1.113, 1.271, 1.419, 1.607, 1.831];
const NEGLIGIBLE = 1e-11;
const KINK = 0.15;

/** The point `depth` doublings nearer to the end; depth 0 is where its stretch begins. */
export function pointAt({ point, side, origin, reach }, depth) {
  return Number.isFinite(point) ? point - side * reach * 2 ** -depth : origin + side * reach * 2 ** depth;
}

export const oscillatesAt = (end, phases) =>
  phases.some((phase) => !(Math.abs(phase(pointAt(end, 30)) - phase(pointAt(end, 15))) < 100));

/** Distance times height, which is about the area added by one doubling, for as long as doubles can tell it. */
function massesTowards(tree, variable, end, oscillates) {
  const masses = [];
  for (let i = 0; i < SAMPLES; i++) {
    const depth = 2 * i + Math.max(0, i - 16) ** 2 * 2;
    const samples = (oscillates ? WAVE_OFFSETS : [1]).map((offset) => {
      const x = pointAt(end, depth + Math.log2(offset));
      const distance = Math.abs(x - end.origin);
      const { value, error, doubtful } = measure(tree, variable, x);
      const isLost = distance < 1e-11 * Math.abs(x) || !Number.isFinite(value) || !(error <= 1e-3 * Math.abs(value));
      return isLost || (doubtful && value !== 0)
        ? undefined
        : {
            depth,
            mass: value * distance,
            doubt: (error / Math.abs(value) || 0) + (Number.EPSILON * Math.abs(x)) / distance,
          };
    });
    if (samples.includes(undefined)) break;
    masses.push(samples.reduce((a, b) => (Math.abs(b.mass) > Math.abs(a.mass) ? b : a)));
  }
  return masses;
}

/**
 * Returns {power, settled, persists}. Towards the end each doubling adds 2^power times the area of the last, a pattern
 * that holds from depth `settled` on. `persists` says that these areas do not shrink, as far as doubles reach.
 */
export function profileOf(tree, variable, end, oscillates) {
  const masses = massesTowards(tree, variable, end, oscillates);
  const powers = masses
    .slice(1)
    .map(({ mass, depth }, i) => Math.log2(Math.abs(mass / masses[i].mass)) / (depth - masses[i].depth));
  const largest = Math.max(...masses.map(({ mass }) => Math.abs(mass)));
  const last = masses.slice(-3);
  const power = powers[powers.length - 1];
  if (oscillates) {
    const middle = masses[masses.length >> 1];
    const persists = masses.length > 8 && last.some(({ mass }) => Math.abs(mass) > Math.abs(middle.mass) / 2);
    return { power, settled: 0, persists };
  }
  const isUnsettled = (slope, i) =>
    Math.abs(masses[i].mass) > NEGLIGIBLE * largest && (slope > 0 || Math.abs(slope - powers[i - 1]) > KINK);
  const holdsUp = ({ mass, doubt }, i) => mass / last[i].mass >= 1 - 1e-7 - 8 * doubt;
  return {
    power,
    settled: powers.reduce((depth, slope, i) => (isUnsettled(slope, i) ? masses[i + 1].depth : depth), 0),
    persists: last.length === 3 && last.slice(1).every(holdsUp),
  };
}

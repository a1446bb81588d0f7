// A slider for each coefficient of a line or parabola. A setting is {position, value}, which differ only at a detent.
import { roundStep, snapTo } from './ticks.js';

const NOTCHES_EACH_WAY = 50;
const ROOM = 1.25;

/** The c at which the two roots merge. */
const mergingConstant = ([a, b]) => (b * b) / (4 * a);

/** Each range takes in 0, both signs, and the values at which the roots merge and leave the axis. */
export function sliderRanges(coefficients) {
  const [a, , c] = coefficients;
  const isParabola = coefficients.length === 3 && a !== 0;
  const merging = isParabola ? [0, 2 * Math.sqrt(Math.max(0, a * c)), mergingConstant(coefficients)] : [];
  return coefficients.map((value, i) => {
    const reach = roundStep(ROOM * (Math.max(Math.abs(value), Math.abs(merging[i] ?? 0)) || 2 * Math.abs(a) || 2));
    return { min: -reach, max: reach, step: roundStep(reach / NOTCHES_EACH_WAY) };
  });
}

export const settingsOf = (coefficients) => coefficients.map((value) => ({ position: value, value }));

/** Moves one slider. The notch of c nearest to D = 0 gives exactly that, where it is a short decimal. */
export function slide(settings, index, position, step) {
  const merging = index === 2 ? mergingConstant(settings.map(({ value }) => value)) : NaN;
  const short = Number(merging.toPrecision(5));
  const isDetent = position !== 0 && Math.abs(short / merging - 1) < 1e-13 && snapTo(short, step) === position;
  return settings.map((setting, i) => (i === index ? { position, value: isDetent ? short : position } : setting));
}

// Round numbers along an axis, and their text.
import { numberMarks } from '../number/locale.js';

const SUPERSCRIPTS = { '-': '⁻', ...'⁰¹²³⁴⁵⁶⁷⁸⁹'.split('') };
const PI_FRACTIONS = [12, 6, 4, 2];
export const TICK_CHARACTER_WIDTH = 7;

const exponentOf = (value) => Number(value.toExponential().split('e')[1]);

/** The smallest of 1, 2 or 5 times a power of ten that is at least `size`. */
export function roundStep(size) {
  const exponent = exponentOf(size);
  return [1, 2, 5, 10].map((lead) => Number(`${lead}e${exponent}`)).find((step) => step >= size * (1 - 1e-9));
}

/** The nearest multiple of a round step, without a double's noise: 0.3, not 0.30000000000000004. */
export const snapTo = (value, step) => Number((Math.round(value / step) * step).toPrecision(14)) + 0;

/** A short number as an axis shows it, in the locale: −2.5, 0,25 or 4×10⁶. */
export function tickText(value, locale) {
  const size = Math.abs(value);
  const [mantissa, exponent] = size.toExponential().split('e');
  const power = exponent.replace('+', '').replace(/./g, (character) => SUPERSCRIPTS[character]);
  const isLong = size !== 0 && (size < 1e-5 || size >= 1e15 || (size >= 1e6 && mantissa.length <= 3));
  const text = isLong ? `${mantissa === '1' ? '' : `${mantissa}×`}10${power}` : String(size);
  return (value < 0 ? '−' : '') + text.replace('.', numberMarks(locale).decimal);
}

function piText(count, parts) {
  if (count === 0) return '0';
  const shared = [12, 6, 4, 3, 2, 1].find((divisor) => count % divisor === 0 && parts % divisor === 0);
  const [top, bottom] = [Math.abs(count) / shared, parts / shared];
  return `${count < 0 ? '−' : ''}${top === 1 ? '' : top}π${bottom === 1 ? '' : `/${bottom}`}`;
}

function multiples(min, max, step) {
  const first = Math.ceil(min / step - 1e-9);
  return Array.from({ length: Math.max(0, Math.floor(max / step + 1e-9) - first + 1) }, (_, i) => first + i);
}

function spacedBy(size, min, max, { locale, unit }) {
  if (unit === 'pi' && size > Math.PI / 24) {
    const parts = PI_FRACTIONS.find((count) => Math.PI / count >= size) ?? 1;
    const whole = parts === 1 ? roundStep(Math.max(1, size / Math.PI)) : 1;
    const step = (whole * Math.PI) / parts;
    return { step, ticks: multiples(min, max, step).map((n) => ({ value: n * step, text: piText(n * whole, parts) })) };
  }
  const degreeStep =
    unit === 'degrees' && size > 10 && ([15, 30, 45, 90].find((s) => s >= size) ?? 180 * roundStep(size / 180));
  const step = degreeStep || roundStep(unit === 'whole' ? Math.max(1, size) : size);
  const ticks = multiples(min, max, step).map((n) => {
    const value = snapTo(n * step, step);
    return { value, text: tickText(value, locale) + (unit === 'degrees' ? '°' : '') };
  });
  return { step, ticks };
}

/**
 * Ticks for an axis `pixels` long, as {step, ticks: [{value, text}], minor: [value]}. `unit` may be 'pi', 'degrees'
 * or 'whole'. Unless the axis is `upright`, the ticks spread out until their texts fit side by side.
 * The step is never below `leastStep`.
 */
export function axisTicks(min, max, pixels, { upright, leastStep = 0, ...format } = {}) {
  const perPixel = (max - min) / pixels;
  let axis = spacedBy(Math.max(leastStep, 40 * perPixel), min, max, format);
  const widest = Math.max(0, ...axis.ticks.map(({ text }) => text.length)) * TICK_CHARACTER_WIDTH + 14;
  if (!upright && axis.step < widest * perPixel) axis = spacedBy(widest * perPixel, min, max, format);
  const parts = format.unit || axis.step.toExponential()[0] !== '5' ? 2 : 5;
  const minor = multiples(min, max, axis.step / parts).filter((n) => n % parts !== 0);
  return { ...axis, minor: format.unit === 'whole' ? [] : minor.map((n) => (n * axis.step) / parts) };
}

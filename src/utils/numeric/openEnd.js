// The integral up to an open end, as the limit of integrals that stop twice as near to it each time.
import { spend } from '../number/budget.js';
import { oscillatesAt, pointAt, profileOf } from './endProfile.js';
import { adaptiveSimpson } from './simpson.js';
import { startingEdges } from './startingPanels.js';

const DEPTH_TO_SHOW = 12;
const DEPTH_PAST_SETTLED = 44;
const EXTRAPOLATED_SUMS = 11;
// An end that has not settled this far has no trustworthy value.
const WORST_ERROR = 2e-8;
const WAVE_TOLERANCE = 1e-9;
const ENOUGH_WAVES = 800;
// Terms that keep more than this share of their size count as not shrinking.
const STEADY = 0.9995;
const STEADY_WITH_WAVES = 0.997;

/** Wynn's epsilon algorithm: the limit of sums whose terms are a mixture of geometric sequences. */
function extrapolate(sums) {
  spend(sums.length * 2);
  let [earlier, column] = [sums.map(() => 0), sums];
  let best = { limit: sums[sums.length - 1], change: Infinity };
  for (let order = 0; column.length > 1 && column.every(Number.isFinite); order++) {
    const [previous, limit] = column.slice(-2);
    if (order % 2 === 0 && Math.abs(limit - previous) < best.change)
      best = { limit, change: Math.abs(limit - previous) };
    const [before, current] = [earlier, column];
    [earlier, column] = [current, current.slice(1).map((entry, i) => before[i + 1] + 1 / (entry - current[i]))];
  }
  return best.limit;
}

/** Fades f out smoothly from `start` to `stop`, which averages its waves away. */
const fading = (f, start, stop) => (x) => {
  const share = (x - start) / (stop - start);
  return share <= 0 ? f(x) : share >= 1 ? 0 : f(x) / (1 + Math.exp(2 / (1 - share) - 2 / share));
};

/** Whether each of the last two sizes is at most `ratio` times the one before. */
function isShrinking(sizes, ratio) {
  const [a, b, c] = sizes.slice(-3).map(Math.abs);
  return b <= ratio * a && c <= ratio * b;
}

/**
 * The integral over one doubling, or undefined where doubles or the work give out. `faded` is its share of a sum that
 * stops here, and `swing` is about the area of one wave, or of the whole where there are none.
 */
function shellAt(integrand, end, depth, { oscillates, work, size }) {
  const [start, stop] = [pointAt(end, depth), pointAt(end, depth + 1)];
  if (Math.abs(stop - start) < 1e-11 * Math.abs(stop)) return undefined;
  const edges = startingEdges(Math.min(start, stop), Math.max(start, stop), integrand);
  const shell = edges && adaptiveSimpson(integrand.f, edges, work, size);
  const faded = shell && oscillates ? adaptiveSimpson(fading(integrand.f, start, stop), edges, work, size) : shell;
  const waves = Math.max(1, ...integrand.phases.map((phase) => Math.abs(phase(stop) - phase(start))));
  return faded && { ...shell, stop, waves, faded: faded.value, swing: shell.size / waves };
}

/**
 * `integrand` is {tree, variable, f, landmarks, phases}. Returns {value, size, error, strips, trail, power}, or
 * {diverges: true, trail}, or undefined if it cannot tell. `trail` holds {x, value} for integrals that stop short at x.
 */
export function integrateToEnd(integrand, end, work) {
  const oscillates = oscillatesAt(end, integrand.phases);
  const { power, settled, persists } = profileOf(integrand.tree, integrand.variable, end, oscillates);
  const isUnbounded = persists && !oscillates;
  if (oscillates) work.tolerance = Math.max(work.tolerance, WAVE_TOLERANCE);

  const total = { value: 0, size: 0, error: 0, strips: 0, trail: [] };
  const [sums, terms, limits, swings] = [[], [], [], []];
  let best;
  for (let depth = 0; depth < (isUnbounded ? DEPTH_TO_SHOW : settled + DEPTH_PAST_SETTLED); depth++) {
    const shell = shellAt(integrand, end, depth, { oscillates, work, size: total.size });
    if (!shell) break;
    sums.push(total.value + shell.faded);
    terms.push(sums[depth] - (sums[depth - 1] ?? 0));
    swings.push(shell.swing);
    for (const name of ['value', 'size', 'error', 'strips']) total[name] += shell[name];
    total.trail.push({ x: shell.stop, value: total.value });

    if (oscillates && persists && shell.waves > ENOUGH_WAVES) {
      const drifts = Math.abs(terms[depth]) > 1e-3 * shell.size && !isShrinking(terms, STEADY_WITH_WAVES);
      if (drifts || !isShrinking(swings, STEADY_WITH_WAVES)) return { diverges: true, trail: total.trail };
    }
    if (isUnbounded || depth + 1 < settled) continue;

    // Extrapolation also gives a value to sums that have none, so the terms must be dying away.
    limits.push(extrapolate(sums.slice(-EXTRAPOLATED_SUMS)));
    const isSpent = Math.abs(terms[depth]) <= WORST_ERROR * total.size;
    const diesAway = isShrinking(swings, oscillates ? 0.98 : STEADY) && (isSpent || isShrinking(terms, STEADY));
    if (limits.length < 3 || !diesAway) continue;
    const [oldest, older, value] = limits.slice(-3);
    const drift = Math.abs(value - older) + Math.abs(value - oldest);
    if (!best || drift < best.drift) best = { value, drift };
    if (drift <= work.tolerance * Math.min(total.size, 10 * Math.abs(value) + total.size / 1000)) break;
  }

  if (isUnbounded) return { diverges: true, trail: total.trail };
  const isSettled = best?.drift <= WORST_ERROR * total.size;
  return isSettled ? { ...total, power, value: best.value, error: total.error + best.drift } : undefined;
}

// Adaptive Simpson: a panel is halved until its two halves agree with it.
import { spend } from '../number/budget.js';

const MAX_DEPTH = 60;

const simpson = (width, left, middle, right) => (width * (left + 4 * middle + right)) / 6;

function refine(f, panels, allowed, work) {
  const total = { value: 0, size: 0, error: 0, strips: 0 };
  function visit(a, b, fa, fm, fb, depth) {
    const middle = (a + b) / 2;
    const fl = f((a + middle) / 2);
    const fr = f((middle + b) / 2);
    const fine = ((b - a) * (fa + 4 * (fl + fr) + 2 * fm + fb)) / 12;
    const change = (fine - ((b - a) * (fa + 4 * fm + fb)) / 6) / 15;
    const error = change < 0 ? -change : change;
    work.left -= 2;
    if (
      error > allowed + work.tolerance * (fine < 0 ? -fine : fine) &&
      depth < MAX_DEPTH &&
      work.left > 0 &&
      b - a > 1e-14 * Math.abs(a)
    ) {
      visit(a, middle, fa, fl, fm, depth + 1);
      visit(middle, b, fm, fr, fb, depth + 1);
      return;
    }
    total.value += fine + change;
    total.size += fine < 0 ? -fine : fine;
    total.error += error;
    total.strips += 4;
  }
  panels.forEach(({ a, b, fa, fm, fb }) => visit(a, b, fa, fm, fb, 0));
  return total;
}

/**
 * Integrates f over the panels between `edges`, and returns {value, size, error, strips} with `size` about ∫|f|, or
 * undefined where f has no value or the work runs out. `work` is {tolerance, left, cost}: the relative error wanted of
 * a panel, the values of f that may still be taken, and the budget's price for one. Errors that are small beside
 * `largerSize`, the size of a whole of which this is a part, are not chased.
 */
export function adaptiveSimpson(f, edges, work, largerSize = 0) {
  const before = work.left;
  const heights = edges.map((x) => f(x));
  const panels = edges
    .slice(1)
    .map((b, i) => ({ a: edges[i], b, fa: heights[i], fm: f((edges[i] + b) / 2), fb: heights[i + 1] }));
  work.left -= 2 * edges.length;
  const guess = panels.reduce(
    (size, { a, b, fa, fm, fb }) => size + simpson(b - a, Math.abs(fa), Math.abs(fm), Math.abs(fb)),
    0,
  );
  const run = (size) => refine(f, panels, (work.tolerance * Math.max(size, largerSize)) / 16, work);
  const first = run(guess);
  // A thin spike on a wide panel inflates the guess, and with it the error allowed.
  const total = first.size < guess / 16 && guess > largerSize ? run(first.size) : first;
  spend((before - work.left) * work.cost);
  return work.left > 0 && Number.isFinite(total.value) ? total : undefined;
}

/** The plain rule on an even number of equal strips. */
export function simpsonSum(f, from, to, strips) {
  const at = (i) => f(from + ((to - from) * i) / strips);
  let total = 0;
  for (let i = 0; i < strips; i += 2) total += simpson((2 * (to - from)) / strips, at(i), at(i + 1), at(i + 2));
  return total;
}

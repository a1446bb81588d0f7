// All roots of a square-free polynomial: QR on its companion matrix, then corrections from exact values of the
// polynomial, since rounding its coefficients to doubles would blur roots that are close together.
import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import * as P from '../algebra/polynomial.js';
import { MAX_ITERATIONS, qrEigenvalues } from './qr.js';

const SETTLED = 1e-14;
const NEGLIGIBLE = 1e-12;
const NUDGE = 1e-10;

function firstGuesses(p) {
  const count = P.degree(p);
  const lead = P.leading(p);
  const coefficients = p.slice(0, -1).map((c) => Q.toNumber(Q.div(c, lead)));
  const radius = Math.max(...coefficients.map((c, i) => Math.abs(c) ** (1 / (count - i))));
  const companion = coefficients.map((c, i) =>
    coefficients.map((_, j) => (j === count - 1 ? -c / radius ** (count - i) : Number(j === i - 1))),
  );
  // The nudge parts equal guesses, and lets a pair that should be complex leave the real axis.
  return qrEigenvalues(companion).values.map(([re, im], i) => {
    const nudge = NUDGE * (Math.hypot(re, im) + NUDGE);
    return [radius * (re + nudge * Math.cos(i + 1)), radius * (im + nudge * Math.sin(i + 1))];
  });
}

/** p(z) over p's leading coefficient, in whole numbers until the last division. */
function monicValueAt(wholes, [re, im]) {
  const shift = 56 - Math.ceil(Math.log2(Math.hypot(re, im) || 1));
  const bits = BigInt(Math.max(0, shift));
  const [x, y] = [re, im].map((part) => BigInt(Math.round(part * 2 ** shift)) << BigInt(Math.max(0, -shift)));
  const lead = wholes[wholes.length - 1];
  let valueRe = lead;
  let valueIm = 0n;
  let unit = 1n;
  for (let i = wholes.length - 2; i >= 0; i--) {
    unit <<= bits;
    const nextRe = valueRe * x - valueIm * y + wholes[i] * unit;
    valueIm = valueRe * y + valueIm * x;
    valueRe = nextRe;
  }
  return [valueRe, valueIm].map((n) => (n === 0n ? 0 : Q.toNumber({ n, d: lead * unit })));
}

function divide([a, b], c, d) {
  const size = Math.hypot(c, d);
  return size === 0 ? [0, 0] : [(a * (c / size) + b * (d / size)) / size, (b * (c / size) - a * (d / size)) / size];
}

/** {values: [[re, im]], converged} for a square-free `p` of degree 2 or more. */
export function companionRoots(p) {
  const wholes = P.primitive(p).map((c) => BigInt(c.n));
  const roots = firstGuesses(p);
  let converged = false;
  for (let sweep = 0; sweep < MAX_ITERATIONS && !converged; sweep++) {
    spend(8 * roots.length * roots.length);
    converged = true;
    for (const root of roots) {
      // Weierstrass's correction: p(z) over the product of the distances to the other roots.
      const [re, im] = roots.reduce(
        (value, other) => (other === root ? value : divide(value, root[0] - other[0], root[1] - other[1])),
        monicValueAt(wholes, root),
      );
      root[0] -= re;
      root[1] -= im;
      converged &&= Math.hypot(re, im) <= SETTLED * Math.hypot(...root);
    }
  }
  const tidy = (root) => root.map((part) => (Math.abs(part) <= NEGLIGIBLE * Math.hypot(...root) ? 0 : part));
  return { values: roots.map(tidy), converged };
}

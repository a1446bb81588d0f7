// Eigenvalues of a matrix that is known only to rounding. That rounding splits a repeated eigenvalue into a ring
// up to 0.002 wide, whose centre is still accurate. A second run, on a shaken matrix, shows how far each can move.
import { qrEigenvalues } from './qr.js';

const SHAKE = 1e-13;

const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** {values: [[re, im]], converged}. Values that rounding cannot tell apart are given as one repeated value. */
export function roundedEigenvalues(rows) {
  const noise = SHAKE * Math.max(...rows.flat().map(Math.abs));
  const { values, converged } = qrEigenvalues(rows);
  const shaken = qrEigenvalues(
    rows.map((row, i) => row.map((entry, j) => entry + noise * Math.sin((7 * i + j + 1) ** 2))),
  ).values;
  const reach = (value) => noise + Math.min(...shaken.map((other) => distance(value, other)));

  let rings = [];
  for (const value of values) {
    const touches = (ring) => ring.some((other) => distance(value, other) <= reach(value) + reach(other));
    rings = [...rings.filter((ring) => !touches(ring)), [value, ...rings.filter(touches).flat()]];
  }
  const centres = rings.flatMap((ring) => {
    const centre = [0, 1].map((part) => ring.reduce((total, value) => total + value[part], 0) / ring.length);
    return ring.map(() => centre.map((part) => (Math.abs(part) <= noise ? 0 : part)));
  });
  return { values: centres, converged };
}

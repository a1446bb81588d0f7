// Eigenvalues of a small real matrix by Francis's double-shift QR, built from plane rotations.
import { spend } from '../number/budget.js';

export const MAX_ITERATIONS = 500;
// A cyclic matrix is a fixed point of the usual shifts, so a block that stalls gets an unrelated pair.
const EXCEPTIONAL_EVERY = 10;

/** The similarity in rows and columns i and j that turns the vector (a, b) into (r, 0). */
function rotate(h, i, j, a, b) {
  if (b === 0) return;
  const r = Math.hypot(a, b);
  const cos = a / r;
  const sin = b / r;
  for (let k = 0; k < h.length; k++) {
    const upper = h[i][k];
    h[i][k] = cos * upper + sin * h[j][k];
    h[j][k] = cos * h[j][k] - sin * upper;
  }
  for (let k = 0; k < h.length; k++) {
    const left = h[k][i];
    h[k][i] = cos * left + sin * h[k][j];
    h[k][j] = cos * h[k][j] - sin * left;
  }
}

function toHessenberg(h) {
  for (let column = 0; column < h.length - 2; column++) {
    for (let row = column + 2; row < h.length; row++) {
      rotate(h, column + 1, row, h[column + 1][column], h[row][column]);
      h[row][column] = 0;
    }
  }
}

function doubleShift(h, exceptional) {
  const last = h.length - 1;
  const [a, b] = h[last - 1].slice(-2);
  const [c, d] = h[last].slice(-2);
  const jolt = Math.abs(c) + Math.abs(h[last - 1][last - 2]);
  const sum = exceptional ? 2 * d + 1.3 * jolt : a + d;
  const product = exceptional ? d * d + 1.3 * d * jolt + jolt * jolt : a * d - b * c;
  // The first column of H² − sum·H + product·I.
  const x = h[0][0] * (h[0][0] - sum) + h[0][1] * h[1][0] + product;
  const y = h[1][0] * (h[0][0] + h[1][1] - sum);
  const z = h[1][0] * h[2][1];
  rotate(h, 1, 2, y, z);
  rotate(h, 0, 1, x, z === 0 ? y : Math.hypot(y, z));
  toHessenberg(h);
}

function ofTwoByTwo([[a, b], [c, d]]) {
  const middle = (a + d) / 2;
  const square = ((a - d) / 2) ** 2 + b * c;
  const half = Math.sqrt(Math.abs(square));
  return [-half, half].map((offset) => (square < 0 ? [middle, offset] : [middle + offset, 0]));
}

const block = (h, from, to) => h.slice(from, to).map((row) => row.slice(from, to));

/** {values: [[re, im]], converged}. What has not settled after MAX_ITERATIONS is read off the diagonal. */
export function qrEigenvalues(rows) {
  const scale = Math.max(...rows.flat().map(Math.abs)) || 1;
  const start = rows.map((row) => row.map((entry) => entry / scale));
  toHessenberg(start);
  const pending = [start];
  const values = [];
  let iterations = 0;
  let stalled = 0;
  let converged = true;
  while (pending.length) {
    const h = pending.pop();
    const cut = h.findIndex((row, i) => i > 0 && Math.abs(row[i - 1]) <= 2 * Number.EPSILON);
    if (cut > 0) {
      pending.push(block(h, 0, cut), block(h, cut));
      stalled = 0;
    } else if (h.length === 2) values.push(...ofTwoByTwo(h));
    else if (h.length === 1 || iterations === MAX_ITERATIONS) {
      converged &&= h.length === 1;
      values.push(...h.map((row, i) => [row[i], 0]));
    } else {
      spend(h.length * h.length);
      iterations++;
      doubleShift(h, ++stalled % EXCEPTIONAL_EVERY === 0);
      pending.push(h);
    }
  }
  return { values: values.map(([re, im]) => [re * scale, im * scale]), converged };
}

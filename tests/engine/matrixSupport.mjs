import assert from 'node:assert/strict';
import * as fc from 'fast-check';

const whole = (limit) => fc.integer({ min: -limit, max: limit });

/** Kinds of entry, as typed. Small ones make zeros, repeated roots and singular matrices common. */
export const cells = {
  small: whole(2),
  whole: whole(12),
  decimal: whole(999).map((n) => n / 100),
  fraction: fc.tuple(whole(6), fc.integer({ min: 1, max: 6 })).map(([n, d]) => `${n}/${d}`),
  irrational: fc.constantFrom(0, 0, 1, -1, 2, '√2', '-√2', '√3/2', 'pi'),
};

export const textOf = (rows) => rows.map((row) => row.join(' ')).join('\n');

const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
export const matrices = (height, width, cell) => exactly(height, exactly(width, cell)).map(textOf);

export const squares = (largest) =>
  fc
    .tuple(fc.integer({ min: 1, max: largest }), fc.constantFrom(...Object.values(cells)))
    .chain(([size, cell]) => matrices(size, size, cell));

/** The terms add up to `wanted`, within what rounding can do to terms of their size. */
export function assertNear(terms, wanted) {
  const total = terms.reduce((sum, term) => sum + term, 0);
  const size = Math.max(1, ...terms.map(Math.abs));
  assert.ok(Math.abs(total - wanted) <= 1e-10 * size, `${terms.join(' + ')} is not ${wanted}`);
}

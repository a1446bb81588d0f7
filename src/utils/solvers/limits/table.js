// The table of values beside the point. A value that rounding may have spoilt is never shown.
import * as Q from '../../number/rational.js';

import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { inputBeside, trustedValue, writeTrusted } from '../../numeric/trustedValue.js';

// The reciprocals of the distances from the point. The gentler rows serve where doubles overflow or cancel.
const LADDERS = [
  [10, 100, 1000, 10000],
  [10, 20, 50, 100],
  [2, 5, 10, 20],
  [1, 2, 4, 5],
];

function rowsFor(tree, approach, directions, ladder) {
  const rows = [];
  for (const closeness of ladder) {
    const row = directions.map((direction) => {
      const input = inputBeside(approach.point, direction, approach.isInfinite ? Q.of(closeness) : Q.of(1, closeness));
      return { input, value: trustedValue(tree, approach.variable, input) };
    });
    if (row.every(({ value }) => value !== undefined)) rows.push(row);
  }
  return rows;
}

const cell = (value) => (Number.isNaN(value) ? msg('limit.table.undefined') : writeTrusted(value));

/** {table, nearest}, with the last row's value by direction; undefined if no value can be trusted. */
export function valueTable(tree, approach) {
  const directions = approach.isInfinite ? [approach.places[0].direction] : [-1, 1];
  let rows = [];
  for (const ladder of LADDERS) {
    const next = rowsFor(tree, approach, directions, ladder);
    if (next.length > rows.length) rows = next;
    if (rows.length === ladder.length) break;
  }
  if (rows.length === 0) return undefined;
  const x = W.sym(approach.variable);
  const heading = (direction) => (approach.isInfinite ? x : approach.sideTree(direction));
  return {
    table: {
      head: directions.flatMap((direction) => [heading(direction), W.apply(W.sym('f'), x)]),
      rows: rows.map((row) => row.flatMap(({ input, value }) => [input, cell(value)])),
    },
    nearest: Object.fromEntries(directions.map((direction, i) => [direction, rows[rows.length - 1][i].value])),
  };
}

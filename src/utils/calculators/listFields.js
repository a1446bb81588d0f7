// Fields for a list of values and for (x, y) pairs. Each reads {columns, count, passedOver}.
import { InputError, msg } from '../expr/message.js';
import { readColumns } from './listValues.js';
import { MAX_VALUES, tooMany } from './rowSplitting.js';
import { readRows } from './rows.js';

const at = (reason, cell) => new InputError(reason, cell.position, cell.length);

function flatten(rows) {
  const cells = [];
  for (let i = 0; i < rows.length; i++) for (let j = 0; j < rows[i].length; j++) cells.push(rows[i][j]);
  return cells;
}

/** In "1. 12", "2. 15" and so on, the numbering would be counted as data. */
function listCells({ rows }) {
  const isNumbered = (row, i) => row.length === 2 && row[0].text === `${i + 1}.`;
  if (rows.length > 1 && rows.every(isNumbered)) throw at(msg('statistics.input.numbered'), rows[0][0]);
  return flatten(rows);
}

/** A pair a row, or a labelled row of x values above one of y values. */
function pairCells({ rows, labelled, passedOver }, locale) {
  if (labelled && rows.length === 2) {
    const [xs, ys] = /^y\b/i.test(passedOver[passedOver.length - 2]) ? [rows[1], rows[0]] : rows;
    if (xs.length === ys.length) return flatten(xs.map((x, i) => [x, ys[i]]));
    const spare = xs[ys.length] ?? ys[xs.length];
    throw at(msg('statistics.input.unequalRows', { x: xs.length, y: ys.length }), spare);
  }
  const index = rows.findIndex((row) => row.length !== 2);
  const isSwapped = passedOver.some((heading) => /^\W*y\W+x\W*$/i.test(heading));
  if (index < 0) return flatten(isSwapped ? rows.map(([y, x]) => [x, y]) : rows);
  // A word is the likelier mistake, so it is reported first.
  readColumns(flatten(rows.slice(0, index + 1)), 1, locale);
  const row = rows[index];
  throw at(msg('statistics.input.notAPair', { place: index + 1, found: row.length }), row[2] ?? row[0]);
}

function dataField(name, { shape, width, cellsOf, ...rest }) {
  function read(text, { locale }) {
    const table = readRows(text, { locale, shape });
    if (table.rows.length === 0) throw new InputError(msg('input.empty'), 0, text.length);
    const cells = cellsOf(table, table.locale);
    const count = cells.length / width;
    if (count > MAX_VALUES) throw tooMany(cells[MAX_VALUES * width]);
    return { columns: readColumns(cells, width, table.locale), count, passedOver: table.passedOver };
  }
  return { name, kind: 'list', read, ...rest };
}

export const listField = (name) =>
  dataField(name, {
    shape: 'list',
    width: 1,
    cellsOf: listCells,
    labelKey: 'statistics.input.values',
    guideKey: 'statistics.input.valuesGuide',
    countKey: 'statistics.input.valuesRead',
  });

export const pairsField = (name) =>
  dataField(name, {
    shape: 'pairs',
    width: 2,
    cellsOf: pairCells,
    labelKey: 'statistics.input.pairs',
    guideKey: 'statistics.input.pairsGuide',
    countKey: 'statistics.input.pairsRead',
  });

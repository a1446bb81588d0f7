// The text of a matrix field. The cell grid writes each cell in quotes, a row a line, so that "2 1/2", "1,5" and an
// empty cell keep their meaning. Any other text is read as pasted.
import { InputError, msg } from '../expr/message.js';
import { readRows } from './rows.js';

export const MAX_MATRIX_SIZE = 6;

const QUOTED_GRID = /^"[^"\n]*"(?:[ \n]"[^"\n]*")*$/;
// Far more than 36 entries and their headings can fill.
const LONGEST_TEXT = 20000;
// Two tabs, commas or semicolons in a row are how a spreadsheet writes an empty cell.
const HOLE = /\t *\t|[,;] *[,;]/;

/** A quote typed into a cell becomes a curly one, which the parser then refuses. */
export const writeGrid = (rows) =>
  rows.map((row) => row.map((text) => `"${text.replace(/"/g, '”').replace(/[\r\n]/g, ' ')}"`).join(' ')).join('\n');

function readQuoted(text) {
  const rows = [[]];
  const cell = /"([^"]*)"(\n?)/g;
  for (let match; (match = cell.exec(text));) {
    rows[rows.length - 1].push({ text: match[1], position: match.index + 1, length: match[1].length });
    if (match[2]) rows.push([]);
  }
  return rows;
}

const withHoles = (row, text) =>
  row.flatMap((cell, j) => {
    const end = j > 0 ? row[j - 1].position + row[j - 1].length : cell.position;
    return HOLE.test(text.slice(end, cell.position)) ? [{ text: '', position: end + 1, length: 1 }, cell] : [cell];
  });

/** {rows, passedOver, locale} as readRows gives them, but always a rectangle within the size limit, or an InputError. */
export function readGrid(text, locale) {
  const tooBig = msg('matrix.input.tooBig', { limit: MAX_MATRIX_SIZE });
  if (text.length > LONGEST_TEXT) throw new InputError(tooBig, LONGEST_TEXT);
  const isQuoted = QUOTED_GRID.test(text);
  const read = isQuoted ? { rows: readQuoted(text), passedOver: [], locale } : readRows(text, { locale });
  if (read.rows.length === 0) throw new InputError(msg('input.empty'), 0, text.length);
  const refuse = (reason, { position, length }) => {
    throw new InputError(reason, position, length);
  };

  if (read.rows.length > MAX_MATRIX_SIZE) refuse(tooBig, read.rows[MAX_MATRIX_SIZE][0]);
  const rows = read.rows.map((row) => (isQuoted ? row : withHoles(row.slice(0, MAX_MATRIX_SIZE + 1), text)));
  rows.forEach((row, i) => {
    if (row.length > MAX_MATRIX_SIZE) refuse(tooBig, row[MAX_MATRIX_SIZE]);
    const wanted = rows[0].length;
    if (row.length !== wanted)
      refuse(msg('matrix.input.ragged', { row: i + 1, got: row.length, wanted }), row[wanted] ?? row[row.length - 1]);
  });
  return { rows, passedOver: read.passedOver, locale: read.locale };
}

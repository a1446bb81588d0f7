import * as C from '../algebra/canonical.js';
import { InputError, msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { readConstant } from './fields.js';
import { readGrid } from './matrixText.js';
import { isBlank } from './run.js';

// A product of six such entries still fits a double.
const SIZE_EXPONENT = 40;
// Exact work on longer decimals would take seconds on a phone.
const MAX_ENTRY_LENGTH = 32;
// Most entries are these, and every keystroke reads all of them again.
const SHORT_WHOLE = /^-?\d{1,15}$/;

function readEntry(text, locale) {
  if (SHORT_WHOLE.test(text)) {
    const exact = C.num(Number(text));
    return { tree: W.num(exact.value), exact, approx: exact.value.n };
  }
  if (text.trim().length > MAX_ENTRY_LENGTH) throw new InputError(msg('input.tooLong', { limit: MAX_ENTRY_LENGTH }));
  const entry = readConstant(text, { locale });
  if (entry.approx === 0 || Math.abs(Math.log10(Math.abs(entry.approx))) <= SIZE_EXPONENT) return entry;
  const [min, max] = [-SIZE_EXPONENT, SIZE_EXPONENT].map((exponent) => W.pow(W.num(10), W.num(exponent)));
  throw new InputError(msg('input.numberSize', { min, max }), 0, text.length);
}

/** An error's reason names the cell in its `row` and `column` parameters, which the grid marks. */
function readCell({ text, position, length }, place, locale) {
  try {
    return readEntry(text, locale);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    throw new InputError(msg('matrix.input.cell', { ...place, reason: error.reason }), position, length);
  }
}

/** Reads {rows, tree}, with each entry as readConstant gives it. */
export function matrixField(name, options) {
  function read(text, { locale }) {
    const grid = readGrid(text, locale);
    const placeOf = (i, j) => ({ row: i + 1, column: j + 1 });
    // A mistake in a filled cell matters more than a cell not yet reached.
    const rows = grid.rows.map((row, i) =>
      row.map((cell, j) => (isBlank(cell.text) ? undefined : readCell(cell, placeOf(i, j), grid.locale))),
    );
    const i = rows.findIndex((row) => row.includes(undefined));
    if (i >= 0) {
      const j = rows[i].indexOf(undefined);
      throw new InputError(
        { ...msg('matrix.input.emptyCell', placeOf(i, j)), unfinished: true },
        grid.rows[i][j].position,
      );
    }
    return { rows, tree: W.matrix(rows.map((row) => row.map(({ tree }) => tree))) };
  }
  return { name, kind: 'matrix', guideKey: 'matrix.input.guide', read, ...options };
}

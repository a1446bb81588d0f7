// The cell grid behind a matrix field: {text, height, width, cells, passedOver}. `cells` is always the largest size,
// so that cells cut off by shrinking come back. `text` is the field's input for the part in view.
import { ifReadable } from '../expr/message.js';
import { readConstant } from './fields.js';
import { MAX_MATRIX_SIZE, readGrid, writeGrid } from './matrixText.js';
import { isBlank } from './run.js';

const FIRST_SIZE = 2;
// Only a paste brings these into a cell.
const BLOCK_MARKS = /[\t\r\n]|^\[\[.*\]\]$|^\[.*;.*\]$/;
// The most that one press of a key adds.
const LONGEST_KEY = 3;

const allCells = (textAt) =>
  Array.from({ length: MAX_MATRIX_SIZE }, (_, i) => Array.from({ length: MAX_MATRIX_SIZE }, (_, j) => textAt(i, j)));

export const cellsInView = ({ cells, height, width }) => cells.slice(0, height).map((row) => row.slice(0, width));

/** The grid after a change to its size or its cells. With every cell blank it is an untouched field. */
export function changed(grid, changes) {
  const next = { ...grid, passedOver: [], ...changes };
  const rows = cellsInView(next);
  return { ...next, text: rows.flat().every(isBlank) ? '' : writeGrid(rows) };
}

/** Undefined for text that is no rectangle of cells. */
export function gridFromText(text, locale) {
  const blank = { text, height: FIRST_SIZE, width: FIRST_SIZE, cells: allCells(() => ''), passedOver: [] };
  if (isBlank(text)) return blank;
  return ifReadable(() => {
    const { rows, passedOver } = readGrid(text, locale);
    return {
      text,
      passedOver,
      height: rows.length,
      width: rows[0].length,
      cells: allCells((i, j) => rows[i]?.[j]?.text ?? ''),
    };
  });
}

const withCells = (grid, change) => allCells((i, j) => change(i, j) ?? grid.cells[i][j]);

export const withZeros = (grid) =>
  changed(grid, {
    cells: withCells(grid, (i, j) =>
      i < grid.height && j < grid.width && isBlank(grid.cells[i][j]) ? '0' : undefined,
    ),
  });

/** A whole matrix pasted in the first cell replaces the grid, as does a block that would not fit. Any other is laid over it. */
function withBlock(grid, [row, column], block) {
  const height = Math.max(grid.height, row + block.height);
  const width = Math.max(grid.width, column + block.width);
  if ((row + column === 0 && block.height > 1) || Math.max(height, width) > MAX_MATRIX_SIZE)
    return changed(block, block);
  const pasted = cellsInView(block);
  const cells = withCells(grid, (i, j) => pasted[i - row]?.[j - column]);
  return changed(grid, { height, width, cells, passedOver: block.passedOver });
}

/** "1 2 3" is a row, but "2 1/2", "1,5" and "1 - 4" are each one value. */
function isRowOfValues(text, block, locale) {
  const isValue = (part) => ifReadable(() => readConstant(part, { locale }));
  return /[\s[]/.test(text.trim()) && !isValue(text) && cellsInView(block).flat().every(isValue);
}

/** The grid once a cell holds `text`, typed or pasted. Undefined for a pasted block that cannot be read as cells. */
export function withCellText(grid, [row, column], text, locale) {
  const isBlock = BLOCK_MARKS.test(text.trim());
  const cameAtOnce = text.length > grid.cells[row][column].length + LONGEST_KEY;
  const block = (isBlock || cameAtOnce) && gridFromText(text, locale);
  if (isBlock || (block && isRowOfValues(text, block, locale))) return block && withBlock(grid, [row, column], block);
  const cellText = text.replace(/[\t\r\n]/g, '');
  return changed(grid, { cells: withCells(grid, (i, j) => (i === row && j === column ? cellText : undefined)) });
}

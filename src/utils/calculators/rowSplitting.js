// Splits normalized text into rows of runs. A run is a cell, or cells joined by commas with no space after them.
import { InputError, msg } from '../expr/message.js';

const PLAIN = '[^\\s,;"()[\\]{}]';
// Round brackets with no separator inside belong to a value, as in sqrt(2) or (1+2)/3.
const bracketed = (depth) => `\\((?:${PLAIN}${depth > 1 ? `|${bracketed(depth - 1)}` : ''}){1,200}\\)`;
const PART = `(?:${PLAIN}+|${bracketed(3)})`;
const TOKEN = new RegExp(`${PART}(?:,?${PART})*|[\\r\\n\\u2028;()[\\]{}]`, 'g');

/** Calls `visit(text, position)` for each run, line break, semicolon and bracket. */
function scan(text, visit) {
  TOKEN.lastIndex = 0;
  for (let match; (match = TOKEN.exec(text));) visit(match[0], match.index);
}

/** A row ends at a line break or a bracket. `afterSemicolon` marks a run that follows one in its row. */
export function splitRuns(text) {
  const rows = [];
  let row;
  let depth = 0;
  let afterSemicolon = false;
  scan(text, (token, position) => {
    if (token.length > 1 || !'\r\n\u2028;()[]{}'.includes(token)) {
      if (!row) rows.push((row = []));
      row.push({ text: token, position, length: token.length, afterSemicolon: afterSemicolon && row.length > 0 });
    } else if (token !== ';') {
      row = undefined;
      if ('([{'.includes(token)) depth++;
      if (')]}'.includes(token) && depth-- === 0)
        throw new InputError(msg('input.unopenedBracket', { text: token }), position);
    }
    afterSemicolon = token === ';';
  });
  return rows;
}

export function splitAtCommas(row) {
  const cells = [];
  for (const run of row) {
    let { position, afterSemicolon } = run;
    for (const text of run.text.split(',')) {
      cells.push({ text, position, length: text.length, afterSemicolon });
      position += text.length + 1;
      afterSemicolon = false;
    }
  }
  return cells;
}

/** In 1,2 3,4 each run is a pair. */
export const splitIntoPairs = (row) => (row.every(({ text }) => text.includes(',')) ? row.map((run) => [run]) : [row]);

/** Semicolons part the cells in 1; 2; 3, but the rows in 1 2; 3 4. */
export function splitAtSemicolons(row) {
  if (row.every((cell, i) => i === 0 || cell.afterSemicolon)) return [row];
  const rows = [[]];
  for (const cell of row) {
    if (cell.afterSemicolon) rows.push([]);
    rows[rows.length - 1].push(cell);
  }
  return rows;
}

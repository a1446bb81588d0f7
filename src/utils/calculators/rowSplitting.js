// Splits normalized text into rows of runs. A run is a cell, or cells joined by commas with no space after them.
import { spend } from '../number/budget.js';
import { InputError, msg } from '../expr/message.js';

const [SPACE, COMMA, SEMICOLON, BREAK, OPEN, CLOSE] = [1, 2, 3, 4, 5, 6];
// By character code, with 0 for the characters of a value. On Hermes this is four times faster than a regex.
const KINDS = new Uint8Array(0x10000);
[' \t\v\f"`', ',', ';', '\r\n\u2028', '([{', ')]}'].forEach((characters, i) => {
  for (const character of characters) KINDS[character.charCodeAt(0)] = SPACE + i;
});
const LONGEST_BRACKET = 200;

export const MAX_VALUES = 10000;
export const tooMany = ({ position, length }) =>
  new InputError(msg('statistics.input.tooMany', { limit: MAX_VALUES }), position, length);

/** Round brackets with no separator inside belong to a value, as in sqrt(2). Returns where they end, or `start`. */
function afterBrackets(text, start) {
  let depth = 0;
  for (let i = start; i < text.length && i < start + LONGEST_BRACKET; i++) {
    if (text[i] === '(') depth++;
    else if (depth === 0 || (text[i] !== ')' && KINDS[text.charCodeAt(i)])) break;
    else if (text[i] === ')' && --depth === 0) return i > start + 1 ? i + 1 : start;
  }
  spend(depth);
  return start;
}

function endOfRun(text, start) {
  const { length } = text;
  let end = start;
  while (end < length) {
    const kind = KINDS[text.charCodeAt(end)];
    if (kind === 0) end++;
    else if (kind === COMMA && end > start && KINDS[text.charCodeAt(end + 1)] === 0) end += 2;
    else if (kind !== OPEN) break;
    else {
      const after = afterBrackets(text, end);
      if (after === end) break;
      end = after;
    }
  }
  return end;
}

/** A row ends at a line break or a bracket. `afterSemicolon` marks a run that follows one in its row. */
export function splitRuns(text) {
  const rows = [];
  let row;
  let count = 0;
  let depth = 0;
  let afterSemicolon = false;
  for (let position = 0; position < text.length;) {
    const kind = KINDS[text.charCodeAt(position)];
    const end = kind === 0 || kind === OPEN ? endOfRun(text, position) : position;
    if (end > position) {
      const run = { text: text.slice(position, end), position, length: end - position, afterSemicolon };
      // No field holds more, not even in pairs, so the rest need not be read.
      if (++count > 2 * MAX_VALUES) throw tooMany(run);
      if (row) row.push(run);
      else rows.push((row = [run]));
      afterSemicolon = false;
      position = end;
      continue;
    }
    if (kind === SEMICOLON) afterSemicolon = row !== undefined;
    if (kind >= BREAK) {
      row = undefined;
      afterSemicolon = false;
      if (kind === OPEN) depth++;
      if (kind === CLOSE && depth-- === 0)
        throw new InputError(msg('input.unopenedBracket', { text: text[position] }), position);
    }
    position++;
  }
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
    if (cell.afterSemicolon && cell !== row[0]) rows.push([]);
    rows[rows.length - 1].push(cell);
  }
  return rows;
}

// Finds the words around pasted data: heading lines above it, and labels such as "x:" or "A =" before it.
import { InputError } from '../expr/message.js';
import { parse } from '../expr/parse.js';

const MAX_HEADING_LINES = 20;
const LINE = /[^\r\n\u2028]+/g;
const NUMBER = /^[-+]?[\d.٫]+$/;
const LABEL = /^[ \t]*[A-Za-z\u00c0-\u1fff\u3040-\ud7ff][^\r\n:=,;]{0,40}[:=](?=[ \t]*(?:[([{]|\S+?[ \t,;]+\S))/gm;
const AXIS_LABEL = /^[ \t]*[xy](?=[ \t,;]+[-+]?[\d.])/gim;

// What spreadsheets put for a missing value. As the first value it must not pass for a heading.
const MISSING = /^\s*"?(?:nan|n\/?a|null|#[a-z/0]+[!?]?)"?\s*$/i;

const piecesOf = (line, separators) =>
  line
    .split(separators)
    .map((piece) => piece.trim())
    .filter(Boolean);

function isWord(piece, shape) {
  if (/^[-+]?[\d.٫]/.test(piece) || /^[-+]$/.test(piece)) return false;
  // Above a list, E is far more often a column's name than Euler's number.
  if (/^e$/i.test(piece)) return shape !== 'grid';
  try {
    parse(piece, { constant: true, infinity: true });
    return false;
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return !['input.missingArgument', 'input.unfinished'].includes(error.reason.key);
  }
}

/** "Class 10 marks" is a heading. "abc, 1, 2" and "x 1" are data with a mistake in it. */
function isHeading(line, shape) {
  const pieces = piecesOf(line.slice(0, 400), /[\s,;"()[\]{}]+/);
  if (pieces.length === 0 || !isWord(pieces[0], shape) || /^\s*[a-z]\s+[-+]?[\d.]+\s*$/i.test(line)) return false;
  const numbers = pieces.filter((piece) => NUMBER.test(piece)).length;
  const words = pieces.filter((piece) => isWord(piece, shape)).length;
  const numberCells = piecesOf(line, /[\t,;"()[\]{}]/).filter((cell) => NUMBER.test(cell)).length;
  return numbers <= words && (numberCells === 0 || (numberCells < words && !/[:=]/.test(line)));
}

function headingsOf(text, shape) {
  const headings = [];
  LINE.lastIndex = 0;
  for (let match; (match = LINE.exec(text)) && headings.length <= MAX_HEADING_LINES;) {
    const [line] = match;
    if (/^[\s,;"]*$/.test(line)) continue;
    const holdsData = /[:=]\s*[-+]?[\d.]+[\s,;]+[-+]?[\d.]+(?:[\s,;]|$)/.test(line);
    const isSpoiltValue =
      MISSING.test(line) || (headings.length > 0 && /^\s*\S+ [-+]?[\d.,]+\s*$/.test(line) && !/[:=]/.test(line));
    if (holdsData || isSpoiltValue || !isHeading(line, shape)) return headings;
    headings.push({ position: match.index, length: line.length });
  }
  // With no data below them these are not headings, and their first word is the mistake to report.
  return [];
}

/** Returns the text with those words blanked out, and their places as {position, length, isLabel}. */
export function withoutHeadings(text, shape) {
  const skipped = headingsOf(text, shape);
  const last = skipped[skipped.length - 1];
  const start = last ? last.position + last.length : 0;
  const blankLabel = (label, position) => {
    skipped.push({ position, length: label.length, isLabel: true });
    return ' '.repeat(label.length);
  };
  let data = text.slice(start).padStart(text.length);
  if (/[:=]/.test(data)) data = data.replace(LABEL, blankLabel);
  if (shape === 'pairs' && /[xy]/i.test(data)) data = data.replace(AXIS_LABEL, blankLabel);
  return { data, skipped };
}

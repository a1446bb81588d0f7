// Reads typed or pasted text as rows of cells, for lists, pairs and matrices.
import { numberMarks } from '../number/locale.js';
import { IGNORED, normalizeCharacters } from '../expr/characters.js';
import { InputError, msg } from '../expr/message.js';
import { visibleText } from '../expr/tokenize.js';
import { commaMeaning } from './rowCommas.js';
import { withoutHeadings } from './rowHeadings.js';
import { splitAtCommas, splitAtSemicolons, splitIntoPairs, splitRuns } from './rowSplitting.js';

const MAX_LIST_LENGTH = 500000;
// Unlike a Latin comma, these never stand inside a number.
const LIST_COMMAS = /[،、]/g;
// A space parts values, but a spreadsheet's no-break space, or one before 000, more likely groups thousands.
const SPACED_THOUSANDS = /(^|[^\d.,])([1-9]\d{0,2}(?:[\u00a0\u202f\u2009]\d| 0)\d\d)(?!\d)/;
const LEADING_COMMA = /(^|[\t;] ?)(,\d+)/m;
// A point that cannot be grouping thousands.
const DECIMAL_POINT = /(?:^|[^\d.])(?:0|\d{4,})?\.\d|\.(?:\d\d?|\d{4,})(?!\d)/;

function refuse(key, pattern, text, start) {
  const match = pattern.exec(text.slice(start));
  if (match) throw new InputError(msg(key, { text: match[2] }), start + match.index + match[1].length, match[2].length);
}

/** A locale in which the cells read as this text means them: 1.250 beside 0.5 is a decimal, even in German. */
function localeOfCells(commas, data, locale) {
  if (commas === 'decimal') return numberMarks(locale).decimal === ',' ? locale : 'de';
  return commas === 'thousands' || DECIMAL_POINT.test(data) ? 'en' : locale;
}

function readVisible(text, visible, { locale, shape }) {
  const { data, skipped } = withoutHeadings(text, shape);
  const start = Math.max(0, data.search(/\S/));
  refuse('statistics.input.spacedThousands', SPACED_THOUSANDS, visible, start);
  if (numberMarks(locale).decimal === ',') refuse('input.badNumber', LEADING_COMMA, data, start);

  let rows = splitRuns(data);
  const commas = commaMeaning(rows, data, { locale, shape });
  if (commas === 'separator') rows = (shape === 'pairs' ? rows.flatMap(splitIntoPairs) : rows).map(splitAtCommas);
  if (commas === 'thousands') for (const row of rows) for (const cell of row) cell.text = cell.text.replace(/,/g, '');
  if (data.includes(';')) rows = rows.flatMap(splitAtSemicolons);
  return {
    rows,
    passedOver: skipped.map(({ position, length }) => visible.substr(position, length).replace(/\s+/g, ' ').trim()),
    labelled: skipped.filter(({ isLabel }) => isLabel).length === rows.length,
    locale: localeOfCells(commas, data, locale),
  };
}

/**
 * Returns {rows, passedOver, labelled, locale}, or throws an InputError where the separators read two ways.
 * A cell is {text, position, length}: its text in plain characters, to be read in the returned `locale`, and its place
 * as typed. `passedOver` holds the headings and labels left out, and `labelled` says that every row had a label.
 * `shape` is what the field expects, 'grid', 'list' or 'pairs', which settles some commas.
 */
export function readRows(typed, { locale, shape = 'grid' } = {}) {
  if (typed.length > MAX_LIST_LENGTH) {
    const excess = typed.length - MAX_LIST_LENGTH;
    throw new InputError(msg('input.tooLong', { limit: MAX_LIST_LENGTH }), MAX_LIST_LENGTH, excess);
  }
  const parted = typed.replace(LIST_COMMAS, '\v');
  const normal = normalizeCharacters(parted);
  if (!normal.includes(IGNORED)) return readVisible(normal, typed, { locale, shape });

  const { text, origins } = visibleText(parted);
  try {
    const read = readVisible(text, origins.map((origin) => typed[origin]).join(''), { locale, shape });
    for (const row of read.rows) for (const cell of row) cell.position = origins[cell.position];
    return read;
  } catch (error) {
    if (error instanceof InputError) error.position = origins[error.position];
    throw error;
  }
}

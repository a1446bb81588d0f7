// Decides, once for a whole text, what a comma between two digits means.
import { numberMarks } from '../number/locale.js';
import { InputError, msg } from '../expr/message.js';

const AS_DECIMAL = /^[^\d,.]*(?:\d+|[1-9]\d{0,2}(?:[.']\d{3})+),\d+(?:[eE][-+]?\d+|[^,.\d][^,.]*)?$/;
const AS_THOUSANDS = /^[-+]?(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?%?$/;
// No one writes a value as 000 or 050, or with two points.
const NOT_SEPARATE = /,0\d\d|\.\d+\./;

function ambiguous({ text, position, length }) {
  return new InputError(msg('statistics.input.ambiguousComma', { text }), position, length);
}

/** Whether the layout leaves commas as the only thing that can part the values. */
function mustSeparate(rows, joined, text, shape) {
  const runs = rows.reduce((count, row) => count + row.length, 0);
  const isRunARow = runs === rows.length;
  if (shape === 'pairs') return joined.length === runs && (rows.length === 1 || rows.some((row) => row.length !== 2));
  return isRunARow && (/[([{][^\s;()[\]{}]*,/.test(text) || (runs === 1 && /,.*,/.test(joined[0].text)));
}

/** Where the locale writes a decimal point, whether a comma that could be a decimal mark is plainly a separator. */
function readsAsSeparator(rows, joined, text, shape) {
  if (/[\t"]/.test(text)) return false;
  if (shape === 'grid')
    return rows.length === 1
      ? rows[0].every((run, i) => i === 0 || run.afterSemicolon)
      : rows.every((row) => row.length === 1);
  const runs = rows.reduce((count, row) => count + row.length, 0);
  return runs === 1 || (/, /.test(text) && joined.length < runs / 2);
}

/** 'separator', 'decimal' or 'thousands', or undefined where there is no such comma. Throws if it reads two ways. */
export function commaMeaning(rows, text, { locale, shape }) {
  const joined = [];
  for (const row of rows) for (const run of row) if (run.text.includes(',')) joined.push(run);
  if (joined.length === 0) return undefined;

  const { decimal, group } = numberMarks(locale);
  const isDecimal = (run) => AS_DECIMAL.test(run.text);
  const isThousands = (run) => AS_THOUSANDS.test(run.text);
  const canBeDecimal = joined.every(isDecimal);
  const canBeThousands = joined.every(isThousands);
  const inseparable = NOT_SEPARATE.test(text) ? joined.find((run) => NOT_SEPARATE.test(run.text)) : undefined;
  const hasOtherSeparator = /[\t;"]/.test(text);

  if (!inseparable && mustSeparate(rows, joined, text, shape)) return 'separator';
  if (canBeDecimal && decimal === ',') return 'decimal';
  if (canBeDecimal && canBeThousands && group === ',') throw ambiguous(joined[0]);
  if (canBeDecimal) {
    if (!inseparable && readsAsSeparator(rows, joined, text, shape)) return 'separator';
    if (hasOtherSeparator || inseparable) return 'decimal';
    throw ambiguous(joined[0]);
  }
  if (canBeThousands) {
    if (inseparable || /[\t"]/.test(text)) return 'thousands';
    if (shape === 'grid') return 'separator';
    throw ambiguous(joined[0]);
  }
  const odd = inseparable ?? (decimal === ',' ? joined.find(isDecimal) : undefined);
  if (odd && (odd === inseparable || !joined.some((run) => run.text.includes('.')))) throw ambiguous(odd);
  return 'separator';
}

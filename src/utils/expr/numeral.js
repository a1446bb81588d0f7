// Reads one run of digits and marks, such as 12.5, 2,5 or 1,234,567.
import { numberMarks } from '../number/locale.js';
import { DECIMAL_SEPARATOR } from './characters.js';
import { InputError, msg } from './message.js';

// Groups of three, or Indian grouping as in 1,00,000.
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d\d)+_\d{3}$/;

function ungrouped(whole) {
  const marks = new Set(whole.replace(/\d/g, ''));
  if (marks.size === 0) return whole;
  return marks.size === 1 && GROUPED.test(whole.replace(/\D/g, '_')) ? whole.replace(/\D/g, '') : undefined;
}

/**
 * Returns plain digits with at most one point. A point or a comma is the decimal mark in every locale,
 * unless it can only be grouping. What reads both ways is thousands in a `whole` field, and elsewhere an error.
 */
export function readNumeral(text, position, { locale, whole = false } = {}) {
  if (/^\d+$/.test(text)) return text;
  const [, head, mark, tail] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  const asThousands = mark === DECIMAL_SEPARATOR ? undefined : ungrouped(text);
  const wholePart = mark === undefined || head.includes(mark) ? undefined : ungrouped(head);
  const asDecimal = wholePart === undefined ? undefined : `${wholePart || '0'}${tail && '.'}${tail}`;

  if (asThousands && asDecimal) {
    const { decimal, group } = numberMarks(locale);
    if (whole && mark !== decimal) return asThousands;
    if (mark !== group) return asDecimal;
    const reading = asDecimal.replace(/\.?0*$/, '').replace('.', decimal);
    throw new InputError(
      msg('input.ambiguousNumber', { text, thousands: asThousands, decimal: reading }),
      position,
      text.length,
    );
  }
  const digits = asThousands ?? asDecimal;
  if (digits === undefined) throw new InputError(msg('input.badNumber', { text }), position, text.length);
  return digits;
}

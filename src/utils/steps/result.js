import * as C from '../algebra/canonical.js';
import { toWritten } from '../algebra/toWritten.js';
import * as W from '../expr/written.js';

/** The decimal of a canonical constant, which shows after = where it is exact and after ≈ where it is not. */
export const decimalOf = (value) => W.rounded(C.isNum(value) ? value.value : C.toNumber(value));

/** `name = exact ≈ decimal` for a canonical constant, with no decimal for a whole number. `name` may be undefined. */
export function exactAndDecimal(name, value, exact = toWritten(value)) {
  const sides = [name, exact, C.isInteger(value) ? undefined : decimalOf(value)].filter(Boolean);
  return sides.length > 1 ? W.eq(...sides) : exact;
}

// Fields for lengths and angles, which must not be taken for each other, nor degrees for radians.
import * as C from '../algebra/canonical.js';
import { InputError, msg } from '../expr/message.js';
import { ungroup } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { DEGREE, withDegreeSign } from '../solvers/trigonometry/angle.js';
import { degreePower, suggestsRadians } from '../solvers/trigonometry/degreeSign.js';
import { compareWithQuarters } from '../solvers/trigonometry/locate.js';
import { numberField } from './fields.js';

/** A number field whose value then passes through `refine(value, values, fail)`. */
function refinedField(name, options, refine) {
  const field = numberField(name, options);
  function read(text, context) {
    return refine(field.read(text, context), context.values, (key, params) => {
      throw new InputError(msg(key, params), 0, text.length);
    });
  }
  return { ...field, read };
}

export const lengthField = (name, labelKey, options) =>
  refinedField(
    name,
    { labelKey, labelParams: { name }, symbol: W.sym(name), positive: true, ...options },
    (value, _, fail) => (degreePower(value.tree) === 0 ? value : fail('geometry.notALength')),
  );

/** A ° always means degrees. π without one means radians to most students, so among degrees it is not guessed at. */
function inRadians({ tree: typed, exact }, unit, fail) {
  const tree = ungroup(typed);
  const power = degreePower(tree);
  if (power === 1) return { tree, exact, typedUnit: 'deg' };
  if (power !== 0) fail('trigonometry.input.degreeSign');
  if (unit !== 'deg') return { tree, exact, typedUnit: 'rad' };
  if (suggestsRadians(tree)) fail('trigonometry.input.looksLikeRadians');
  return { tree: withDegreeSign(tree), exact: C.mul(exact, DEGREE), typedUnit: 'deg' };
}

/**
 * Reads {tree, exact, approx, typedUnit}, with `exact` and `approx` in radians. The `unit` field must come before it.
 * An `interior` angle is one of a triangle's.
 */
export const angleField = (name, { interior, ...options }) =>
  refinedField(name, { positive: interior, extraKeys: ['°'], ...options }, (value, { unit }, fail) => {
    const angle = inRadians(value, unit, fail);
    if (interior && compareWithQuarters(angle.exact, 2) >= 0)
      fail(angle.typedUnit === 'deg' ? 'trigonometry.input.belowHalfTurn' : 'trigonometry.input.belowPi');
    return { ...angle, approx: C.toNumber(angle.exact) };
  });

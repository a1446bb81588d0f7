// Kinds of input field. A field is {name, kind, labelKey, guideKey, read}; `read(text, context)` returns
// its value or throws an InputError. `context` is {locale, values}, with the values of the fields before it.
import { ifDefined, withinBudget } from '../number/budget.js';
import * as C from '../algebra/canonical.js';
import { toCanonical } from '../algebra/toCanonical.js';
import { InputError, msg } from '../expr/message.js';
import { parse } from '../expr/parse.js';
import { some, ungroup } from '../expr/traverse.js';
import * as W from '../expr/written.js';

const READING_BUDGET = 20000;
// Far enough inside a double's range that a cube or a product of three still fits.
const SIZE_EXPONENT = 100;
const TOO_BIG = Symbol('too big');

function infinite(tree) {
  const inner = ungroup(tree);
  if (inner.type === 'neg') return -infinite(inner.args[0]);
  return inner.name === 'inf' ? Infinity : NaN;
}

/**
 * Reads any constant expression as {tree, exact, approx}: written, canonical and a double.
 * With the `infinity` option ±∞ is allowed, and has no `exact`. Other options go to the parser.
 */
export function readConstant(text, options) {
  const { tree } = parse(text, Object.assign({ constant: true }, options));
  const fail = (key, params) => {
    throw new InputError(msg(key, params), 0, text.length);
  };
  if (some(tree, (node) => node.name === 'inf'))
    return infinite(tree) ? { tree, approx: infinite(tree) } : fail('input.infinity');

  const exact =
    ifDefined(() => withinBudget(READING_BUDGET, () => toCanonical(tree)) ?? TOO_BIG) ?? fail('input.undefinedValue');
  const approx = exact === TOO_BIG ? Infinity : C.toNumber(exact);
  if (Number.isNaN(approx)) fail('input.undefinedValue');
  if (exact === TOO_BIG || (!C.isZero(exact) && !(Math.abs(Math.log10(Math.abs(approx))) <= SIZE_EXPONENT))) {
    fail('input.numberSize', {
      min: W.pow(W.num(10), W.num(-SIZE_EXPONENT)),
      max: W.pow(W.num(10), W.num(SIZE_EXPONENT)),
    });
  }
  return { tree, exact, approx };
}

/** `min` and `max` are whole numbers. `symbol` is the written tree that the steps call it by. */
export function numberField(name, { min, max, positive, whole, infinity, percent, ...rest }) {
  function read(text, { locale }) {
    const value = readConstant(text, { locale, whole, infinity, percent });
    const against = (bound) =>
      value.exact ? C.constantSign(C.sub(value.exact, C.num(bound))) : Math.sign(value.approx);
    const fault =
      (whole && !C.isInteger(value.exact) && msg('input.wholeNumber')) ||
      (positive && !(against(0) > 0) && msg('input.positive')) ||
      (min !== undefined && against(min) < 0 && msg('input.atLeast', { min })) ||
      (max !== undefined && against(max) > 0 && msg('input.atMost', { max }));
    if (fault) throw new InputError(fault, 0, text.length);
    return value;
  }
  return {
    name,
    kind: 'number',
    guideKey: positive ? 'input.guide.positive' : 'input.guide.number',
    infinity,
    read,
    ...rest,
  };
}

/** Reads {tree, variable}, in x where there is no unknown. */
export function expressionField(name, options) {
  function read(text, { locale }) {
    const { tree, variable = 'x' } = parse(text, { locale });
    return { tree, variable };
  }
  return { name, kind: 'expression', guideKey: 'input.guide.expression', read, ...options };
}

/** Reads {tree, variable}, where the tree is a relation with two sides. */
export function equationField(name, options) {
  function read(text, { locale }) {
    const equation = parse(text, { locale, equation: true });
    if (!equation.variable) throw new InputError(msg('input.noUnknown'), 0, text.length);
    return equation;
  }
  return { name, kind: 'expression', guideKey: 'input.guide.equation', extraKeys: ['='], read, ...options };
}

/**
 * `options` is [{value, labelKey, applies?}], the first being the default. `applies(values)` hides an option that does
 * not suit the fields before it, and one that stops applying gives way to the default. `setting` names the
 * app setting that picks the option at first.
 */
export function choiceField(name, { options, ...rest }) {
  const optionsFor = (values) => options.filter(({ applies }) => !applies || applies(values));
  function read(text, { values }) {
    if (text && !options.some(({ value }) => value === text)) throw new InputError(msg('input.choice'));
    const offered = optionsFor(values);
    return (offered.find(({ value }) => value === text) ?? offered[0])?.value;
  }
  return { name, kind: 'choice', options, optionsFor, read, ...rest };
}

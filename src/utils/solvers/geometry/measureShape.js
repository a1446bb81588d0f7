// Formula, substitution, result: the same three steps for every measure of every shape.
import { msg } from '../../expr/message.js';
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { asTyped, equalTo, listed, usesDecimals } from './quantity.js';
import { SHAPES } from './shapes.js';
import { lettersIn, substitute } from './substitution.js';

// The order of the result, whatever the order of the working.
const RESULT_ORDER = ['area', 'perimeter', 'volume', 'surfaceArea', 'slantHeight'];

function workThrough(derivation, { letter, rule, formula, doneKey }, known, inDecimals) {
  const name = W.sym(letter);
  const { substituted, result, steps } = substitute(derivation, formula, known, { inDecimals });
  const line = W.eq(name, substituted);
  derivation
    .define(letter, result.tree)
    .note(rule, {}, W.eq(name, formula))
    .note('geometry.substitute', { values: listed(known, lettersIn(formula)) }, line, {
      before: W.eq(name, formula),
    });
  if (result.decimal || !sameTree(substituted, result.tree))
    derivation.note(doneKey, {}, equalTo([name], result), {
      substeps: steps.length > 1 ? steps : undefined,
      changed: [result.tree],
    });
  return result;
}

/** `dimensions` holds the fields' values by letter. `drawing` is whatever else the diagram needs. */
export function measureShape(shape, dimensions, drawing) {
  const given = Object.fromEntries(Object.entries(dimensions).map(([name, value]) => [name, asTyped(value)]));
  const inDecimals = usesDecimals(Object.values(given));
  const known = { ...given };
  const derivation = derive();
  Object.entries(given).forEach(([name, { tree }]) => derivation.define(name, tree));

  const worked = SHAPES[shape].filter(({ needs }) => !needs || given[needs]);
  for (const measure of worked) known[measure.letter] = workThrough(derivation, measure, known, inDecimals);

  const reported = RESULT_ORDER.flatMap((name) => SHAPES[shape].filter(({ value }) => value === name));
  return {
    method: {
      text: msg(`geometry.method.${shape}`),
      formula: W.lines(...worked.map(({ letter, formula }) => W.eq(W.sym(letter), formula))),
    },
    steps: derivation.steps,
    results: reported.map(({ letter, labelKey, otherwiseKey }) => ({
      label: msg(labelKey),
      ...(known[letter] ? { math: equalTo([W.sym(letter)], known[letter]) } : { text: msg(otherwiseKey) }),
    })),
    values: Object.fromEntries(reported.map(({ letter, value }) => [value, known[letter]?.approx ?? null])),
    viz: { kind: 'shape', shape, given: Object.keys(given), lengths: known, ...drawing },
  };
}

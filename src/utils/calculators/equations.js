import { normalizeCharacters } from '../expr/characters.js';
import * as W from '../expr/written.js';
import { equationOf, methodApplies, solveByCoefficients } from '../solvers/equations/byCoefficients.js';
import { METHODS } from '../solvers/equations/methods.js';
import { methodSuits, solveTyped } from '../solvers/equations/typed.js';
import { choiceField, equationField, numberField } from './fields.js';

const coefficientField = (name, term) =>
  numberField(name, { labelKey: 'equations.field.coefficient', labelParams: { term }, symbol: W.sym(name) });
const constantField = (name) => numberField(name, { labelKey: 'equations.field.constant', symbol: W.sym(name) });

const methodField = (applies) =>
  choiceField('method', {
    labelKey: 'equations.field.method',
    options: METHODS.map((method) => ({
      value: method.name,
      labelKey: `equations.option.${method.name}`,
      applies: (values) => applies(method, values),
    })),
  });

/** Keeps the two sides as typed, for plotting them. */
function typedField() {
  const field = equationField('equation', { labelKey: 'equations.field.equation' });
  const sidesOf = (text) =>
    normalizeCharacters(text)
      .split('=')
      .map((side) => side.trim());
  return { ...field, read: (text, context) => ({ ...field.read(text, context), sides: sidesOf(text) }) };
}

export const equationsCalculators = [
  {
    key: 'equations/typed',
    titleKey: 'equations.title.typed',
    fields: [typedField(), methodField((method, { equation }) => Boolean(equation) && methodSuits(method, equation))],
    problem: ({ equation }) => equation.tree,
    solve: ({ equation, method }) => solveTyped(equation, method),
    examples: [{ equation: '4(x - 2) = x + 7' }, { equation: 'x^2 - 4x = 7' }, { equation: '3/(x - 2) + 1 = 10/x' }],
  },
  {
    key: 'equations/linear',
    titleKey: 'equations.title.linear',
    fields: [coefficientField('a', 'x'), constantField('b')],
    problem: ({ a, b }) => equationOf([b, a]),
    solve: ({ a, b }) => solveByCoefficients([b, a]),
    examples: [
      { a: '2', b: '-7' },
      { a: '-3/4', b: '6' },
      { a: '0.4', b: '1.5' },
    ],
  },
  {
    key: 'equations/quadratic',
    titleKey: 'equations.title.quadratic',
    fields: [
      coefficientField('a', 'x²'),
      coefficientField('b', 'x'),
      constantField('c'),
      // Until all three are in, every method is on offer, so that the picker does not come and go.
      methodField((method, { a, b, c }) => !(a && b && c) || methodApplies(method, [c, b, a])),
    ],
    problem: ({ a, b, c }) => equationOf([c, b, a]),
    solve: ({ a, b, c, method }) => solveByCoefficients([c, b, a], method),
    examples: [
      { a: '1', b: '-5', c: '6' },
      { a: '2', b: '4', c: '-3' },
      { a: '1', b: '-4', c: '13' },
    ],
  },
];

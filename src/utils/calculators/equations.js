import * as W from '../expr/written.js';
import { equationOf, methodApplies, solveByCoefficients } from '../solvers/equations/byCoefficients.js';
import { METHODS } from '../solvers/equations/methods.js';
import { choiceField, numberField } from './fields.js';

const coefficientField = (name, labelKey) => numberField(name, { labelKey, symbol: W.sym(name) });

const methodField = (applies) =>
  choiceField('method', {
    labelKey: 'equations.field.method',
    options: METHODS.map((method) => ({
      value: method.name,
      labelKey: `equations.option.${method.name}`,
      applies: (values) => applies(method, values),
    })),
  });

export const equationsCalculators = [
  {
    key: 'equations/linear',
    titleKey: 'equations.title.linear',
    fields: [coefficientField('a', 'equations.field.linearTerm'), coefficientField('b', 'equations.field.constant')],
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
      coefficientField('a', 'equations.field.squareTerm'),
      coefficientField('b', 'equations.field.linearTerm'),
      coefficientField('c', 'equations.field.constant'),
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

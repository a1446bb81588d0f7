import * as W from '../expr/written.js';
import { solveDerivative } from '../solvers/derivatives/index.js';
import { choiceField, expressionField } from './fields.js';

export const derivativeCalculators = [
  {
    key: 'calculus/derivative',
    titleKey: 'derivative.title',
    fields: [
      expressionField('expression', { labelKey: 'derivative.expression' }),
      choiceField('order', {
        labelKey: 'derivative.order',
        options: [
          { value: '1', labelKey: 'derivative.first' },
          { value: '2', labelKey: 'derivative.second' },
        ],
      }),
    ],
    problem: ({ expression: { tree, variable }, order }) => W.derivative(tree, variable, Number(order)),
    solve: ({ expression: { tree, variable }, order }) => solveDerivative(tree, variable, Number(order)),
    examples: [
      { expression: 'x^2 sin(3x)', order: '1' },
      { expression: '(2x + 1)/(x^2 + 3)', order: '1' },
      { expression: 'x^x', order: '1' },
      { expression: 'x e^(-x)', order: '2' },
    ],
  },
];

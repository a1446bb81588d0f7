import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { solveDefinite } from '../solvers/definite/index.js';
import { expressionField, numberField } from './fields.js';

const boundField = (name, labelKey) => numberField(name, { labelKey, guideKey: 'definite.boundGuide', infinity: true });

export const definiteCalculators = [
  {
    key: 'calculus/definite',
    titleKey: 'definite.title',
    fields: [
      expressionField('expression', { labelKey: 'derivative.expression' }),
      boundField('lower', 'definite.lower'),
      boundField('upper', 'definite.upper'),
    ],
    validate: ({ lower, upper }) =>
      !lower.exact && lower.approx === upper.approx
        ? { field: 'upper', reason: msg('definite.sameInfinity') }
        : undefined,
    problem: ({ expression: { tree, variable }, lower, upper }) => W.integral(tree, variable, lower.tree, upper.tree),
    solve: ({ expression: { tree, variable }, lower, upper }) => solveDefinite({ tree, variable, lower, upper }),
    // Room for the search for an antiderivative and for quadrature, one after the other.
    budget: 600000,
    examples: [
      { expression: 'x^2 - 2x', lower: '0', upper: '3' },
      { expression: 'x cos x', lower: '0', upper: 'pi/2' },
      { expression: '1/x^2', lower: '1', upper: '∞' },
      { expression: 'e^(-x^2)', lower: '0', upper: '1' },
    ],
  },
];

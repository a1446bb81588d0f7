import * as W from '../expr/written.js';
import { solveIntegral } from '../solvers/integrals/solution.js';
import { expressionField } from './fields.js';

export const integralCalculators = [
  {
    key: 'calculus/integral',
    titleKey: 'integral.title',
    fields: [expressionField('expression', { labelKey: 'integral.expression' })],
    problem: ({ expression }) => W.integral(expression.tree, expression.variable),
    solve: ({ expression }) => solveIntegral(expression),
    examples: ['x e^(2x)', 'x/(x^2 + 1)', '(3x + 5)/(x^2 + x - 2)', 'sin^3 x cos^2 x', 'sqrt(9 - x^2)'].map(
      (expression) => ({ expression }),
    ),
  },
];

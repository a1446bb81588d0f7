import * as W from '../expr/written.js';
import { limitSolution } from '../solvers/limits/index.js';
import { choiceField, expressionField, numberField } from './fields.js';

const isFinitePoint = ({ point }) => !point || Number.isFinite(point.approx);

export const limitCalculators = [
  {
    key: 'calculus/limit',
    titleKey: 'limit.title',
    fields: [
      expressionField('expression', { labelKey: 'limit.field.expression' }),
      numberField('point', { labelKey: 'limit.field.point', guideKey: 'limit.field.pointGuide', infinity: true }),
      choiceField('side', {
        labelKey: 'limit.field.side',
        options: [
          { value: 'both', labelKey: 'limit.field.both' },
          { value: 'left', labelKey: 'limit.field.left', applies: isFinitePoint },
          { value: 'right', labelKey: 'limit.field.right', applies: isFinitePoint },
        ],
      }),
    ],
    problem: ({ expression, point, side }) => W.limit(expression.tree, expression.variable, point.tree, side),
    solve: ({ expression, point, side }) => limitSolution(expression.tree, expression.variable, point, side),
    examples: [
      { expression: '(x^2 - 4)/(x - 2)', point: '2' },
      { expression: '(x - 9)/(sqrt(x) - 3)', point: '9' },
      { expression: 'sin(5x)/(2x)', point: '0' },
      { expression: '(3x^2 + 1)/(x^2 - 5x)', point: '∞' },
      { expression: '|x|/x', point: '0' },
      { expression: 'x ln(x)', point: '0', side: 'right' },
    ],
  },
];

import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { evaluateAt } from '../solvers/graph/evaluate.js';
import { rootsBetween } from '../solvers/graph/features.js';
import { expressionField, numberField } from './fields.js';

const expressionInput = expressionField('expression', { labelKey: 'graph.function' });
const definition = ({ tree, variable }, name = W.sym('f')) => W.eq(W.apply(name, W.sym(variable)), tree);

export const graphCalculators = [
  {
    key: 'graph/evaluate',
    titleKey: 'graph.evaluate.title',
    fields: [expressionInput, numberField('x', { labelKey: 'graph.evaluate.title' })],
    problem: ({ expression, x, name }) =>
      W.list(definition(expression, name), W.eq(W.sym(expression.variable), x.tree)),
    solve: evaluateAt,
    examples: [{ expression: 'x^2', x: '3' }],
  },
  {
    key: 'graph/features',
    titleKey: 'graph.features.title',
    fields: [
      expressionInput,
      numberField('xMin', { labelKey: 'graph.features.from' }),
      numberField('xMax', { labelKey: 'graph.features.to' }),
    ],
    validate: ({ xMin, xMax }) =>
      xMin.approx < xMax.approx ? undefined : { field: 'xMax', reason: msg('graph.features.order') },
    problem: ({ expression: { tree, variable }, xMin, xMax }) =>
      W.list(W.eq(tree, W.num(0)), W.relation(xMin.tree, '≤', W.sym(variable), '≤', xMax.tree)),
    solve: rootsBetween,
    examples: [{ expression: 'x^3 - 2x', xMin: '-5', xMax: '5' }],
  },
];

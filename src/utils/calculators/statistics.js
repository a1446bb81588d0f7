import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { solveBinomial } from '../solvers/statistics/binomial.js';
import { describe, writtenList } from '../solvers/statistics/descriptive.js';
import { solveNormal } from '../solvers/statistics/normal.js';
import { regress, writtenPairs } from '../solvers/statistics/regression.js';
import { numberField } from './fields.js';
import { listField, pairsField } from './listFields.js';

const MAX_TRIALS = 10000;

const givens = (fields) => (values) => W.list(...fields.map(({ name, symbol }) => W.eq(symbol, values[name].tree)));

const countField = (name, labelKey, guideKey) =>
  numberField(name, { labelKey, guideKey, symbol: W.sym(name), whole: true, min: 0, max: MAX_TRIALS });

const BINOMIAL_FIELDS = [
  countField('n', 'statistics.input.trials', 'statistics.input.trialsGuide'),
  countField('k', 'statistics.input.successes', 'statistics.input.successesGuide'),
  numberField('p', {
    labelKey: 'statistics.input.chance',
    guideKey: 'statistics.input.chanceGuide',
    symbol: W.sym('p'),
    percent: true,
    min: 0,
    max: 1,
  }),
];

const NORMAL_FIELDS = [
  numberField('x', { labelKey: 'statistics.input.bound', symbol: W.sym('x') }),
  numberField('mean', { labelKey: 'statistics.label.mean', symbol: W.sym('μ') }),
  numberField('sd', { labelKey: 'statistics.input.sd', symbol: W.sym('σ'), positive: true }),
];

export const statisticsCalculators = [
  {
    key: 'statistics/descriptive',
    titleKey: 'statistics.descriptive.title',
    fields: [listField('data')],
    problem: ({ data }) => writtenList(data.columns[0]),
    solve: ({ data }) => describe(data.columns[0]),
    examples: [
      { data: '2; 4; 4; 4; 5; 5; 7; 9' },
      { data: '12; 15; 11; 18; 15; 14; 13; 16; 15; 17; 40' },
      { data: '1.5; 2.25; 3; 4.5; 2.75' },
    ],
  },
  {
    key: 'statistics/regression',
    titleKey: 'statistics.regression.title',
    fields: [pairsField('data')],
    validate({ data }) {
      const xs = data.columns[0].wholes;
      return xs.every((x) => x === xs[0]) ? { field: 'data', reason: msg('statistics.input.sameX') } : undefined;
    },
    problem: ({ data }) => writtenPairs(data.columns),
    solve: ({ data }) => regress(data.columns),
    examples: [{ data: '(1, 2), (2, 3), (3, 5), (4, 4), (5, 6)' }, { data: '(0, 10), (2, 7), (4, 5), (6, 2)' }],
  },
  {
    key: 'statistics/binomial',
    titleKey: 'statistics.binomial.title',
    fields: BINOMIAL_FIELDS,
    validate: ({ n, k }) =>
      k.approx > n.approx
        ? { field: 'k', reason: msg('statistics.input.tooManySuccesses', { n: n.approx }) }
        : undefined,
    problem: givens(BINOMIAL_FIELDS),
    solve: ({ n, k, p }) => solveBinomial(n.approx, k.approx, p),
    examples: [
      { n: '5', k: '2', p: '1/2' },
      { n: '10', k: '3', p: '1/6' },
      { n: '20', k: '18', p: '90%' },
    ],
  },
  {
    key: 'statistics/normal',
    titleKey: 'statistics.normal.title',
    fields: NORMAL_FIELDS,
    problem: givens(NORMAL_FIELDS),
    solve: solveNormal,
    examples: [
      { x: '130', mean: '100', sd: '15' },
      { x: '165', mean: '175', sd: '8' },
    ],
  },
];

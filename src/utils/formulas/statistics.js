import * as W from '../expr/written.js';
import { A, B, IDENTITY, P, X, call, category, indexed, m, opens } from './notation.js';

const [xi, yi] = [indexed('x', 'i'), indexed('y', 'i')];
const [xBar, yBar] = ['x', 'y'].map((letter) => W.overline(W.sym(letter)));
const squares = (value, mean) => W.sum(m`(${value} - ${mean})^2`);
const products = () => W.sum(m`(${xi} - ${xBar})(${yi} - ${yBar})`);
const choose = () => W.binomial(m`n`, m`k`);
const DESCRIPTIVE = opens('statistics/descriptive');
const REGRESSION = opens('statistics/regression');
const BINOMIAL = opens('statistics/binomial');
const DATA = 'xᵢ:values n:count';
const PAIRS = 'xᵢ,yᵢ:values x̄,ȳ:mean';

export const STATISTICS = category('statistics', {}, [
  ['mean', () => m`${xBar} = ${W.sum(xi)}/n`, DATA, DESCRIPTIVE],
  [
    'weightedMean',
    () => m`${xBar} = ${W.sum(m`${indexed('w', 'i')} ${xi}`)}/${W.sum(indexed('w', 'i'))}`,
    'xᵢ:values wᵢ:weights',
  ],
  ['sampleVariance', () => m`s^2 = ${squares(xi, xBar)}/(n - 1)`, `${DATA} x̄:mean`, DESCRIPTIVE],
  ['populationVariance', () => m`σ^2 = ${squares(xi, m`μ`)}/n`, `${DATA} μ:mean`, DESCRIPTIVE],
  ['standardDeviation', () => m`s = sqrt(${squares(xi, xBar)}/(n - 1))`, `${DATA} x̄:mean`, DESCRIPTIVE],
  [
    'interquartileRange',
    () => m`${W.sym('IQR')} = ${indexed('Q', 3)} - ${indexed('Q', 1)}`,
    'Q₁,Q₃:quartiles',
    DESCRIPTIVE,
  ],
  ['zScore', () => m`z = (x - μ)/σ`, 'μ:mean σ:deviation', opens('statistics/normal')],
  ['standardError', () => m`${W.sym('SE')} = σ/sqrt(n)`, 'σ:deviation n:count'],
  ['confidenceInterval', () => m`${xBar} ± z ${m`σ/sqrt(n)`}`, 'x̄:mean z:critical σ:deviation n:count'],
  [
    'leastSquares',
    () => W.lines(m`m = ${products()}/${squares(xi, xBar)}`, m`b = ${yBar} - m ${xBar}`),
    `m:slope b:intercept ${PAIRS}`,
    REGRESSION,
  ],
  ['correlation', () => m`r = ${products()}/sqrt(${squares(xi, xBar)} ${squares(yi, yBar)})`, PAIRS, REGRESSION],
  ['permutations', () => m`${call(P, m`n`, m`k`)} = ${W.factorial(m`n`)}/${W.factorial(m`n - k`)}`, 'n:items k:chosen'],
  [
    'combinations',
    () => m`${choose()} = ${W.factorial(m`n`)}/(${W.factorial(m`k`)} ${W.factorial(m`n - k`)})`,
    'n:items k:chosen',
    IDENTITY,
  ],
  ['complement', () => m`${call(P, W.overline(A))} = 1 - ${call(P, A)}`, 'A:event'],
  [
    'bayes',
    () => m`${call(W.subscript(P, B), A)} = (${call(W.subscript(P, A), B)} ${call(P, A)})/${call(P, B)}`,
    'A,B:event Pʙ(A):conditional',
  ],
  ['expectedValue', () => W.eq(call('E', X), W.sum(m`${xi} ${indexed('p', 'i')}`)), 'xᵢ:values pᵢ:probabilities'],
  [
    'binomialProbability',
    () => m`${call(P, m`${X} = k`)} = ${choose()} p^k (1 - p)^(n - k)`,
    'n:trials k:successes p:chance',
    BINOMIAL,
  ],
  ['binomialMean', () => W.list(m`μ = n p`, m`σ^2 = n p (1 - p)`), 'n:trials p:chance', BINOMIAL],
  ['poisson', () => m`${call(P, m`${X} = k`)} = (λ^k e^-λ)/${W.factorial(m`k`)}`, 'λ:mean k:successes'],
  [
    'normalDensity',
    () => m`${call('f', m`x`)} = 1/(σ sqrt(2 pi)) e^(-(x - μ)^2/(2σ^2))`,
    'μ:mean σ:deviation',
    opens('statistics/normal'),
  ],
]);

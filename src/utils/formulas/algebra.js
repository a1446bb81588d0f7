import * as W from '../expr/written.js';
import { A, D, IDENTITY, P, S, category, indexed, m, opens } from './notation.js';

const [x1, x2, y1, y2, a1] = [indexed('x', 1), indexed('x', 2), indexed('y', 1), indexed('y', 2), indexed('a', 1)];
const [an, Sn] = [indexed('a', 'n'), indexed('S', 'n')];
const QUADRATIC = opens('equations/quadratic');
const COEFFICIENTS = 'a,b,c:coefficients';
const NUMBERS = 'a,b:numbers';
const POWERS = 'a:positiveBase m,n:exponents';
const LOGS = 'b:logBase x,y:positive';

export const ALGEBRA = category('algebra', {}, [
  ['quadraticFormula', () => m`x = (-b ± sqrt(b^2 - 4 a c))/(2a)`, COEFFICIENTS, QUADRATIC],
  ['discriminant', () => m`${D} = b^2 - 4 a c`, COEFFICIENTS, QUADRATIC],
  ['vertex', () => W.list(m`h = -b/(2a)`, m`k = c - b^2/(4a)`), `h,k:vertex ${COEFFICIENTS}`, QUADRATIC],
  ['vieta', () => W.list(m`${x1} + ${x2} = -b/a`, m`${x1} ${x2} = c/a`), `x₁,x₂:roots ${COEFFICIENTS}`, QUADRATIC],
  ['completeSquare', () => m`x^2 + b x = (x + b/2)^2 - (b/2)^2`, 'b,x:numbers', { ...IDENTITY, ...QUADRATIC }],
  ['slope', () => m`m = (${y2} - ${y1})/(${x2} - ${x1})`, 'm:slope x,y:coordinates'],
  ['line', () => m`y = m x + b`, 'm:slope b:intercept', opens('equations/linear')],
  ['pointSlope', () => m`y - ${y1} = m(x - ${x1})`, 'm:slope x₁,y₁:coordinates'],
  ['squareOfSum', () => m`(a ± b)^2 = a^2 ± 2 a b + b^2`, NUMBERS, IDENTITY],
  ['differenceOfSquares', () => m`a^2 - b^2 = (a - b)(a + b)`, NUMBERS, IDENTITY],
  ['cubeOfSum', () => m`(a ± b)^3 = a^3 ± 3a^2 b + 3a b^2 ± b^3`, NUMBERS, IDENTITY],
  ['sumOfCubes', () => m`a^3 + b^3 = (a + b)(a^2 - a b + b^2)`, NUMBERS, IDENTITY],
  ['differenceOfCubes', () => m`a^3 - b^3 = (a - b)(a^2 + a b + b^2)`, NUMBERS, IDENTITY],
  [
    'binomialTheorem',
    () => m`(a + b)^n = ${W.sum(m`${W.binomial(m`n`, m`k`)} a^(n - k) b^k`, m`k = 0`, m`n`)}`,
    `${NUMBERS} n:whole`,
    IDENTITY,
  ],
  ['productOfPowers', () => m`a^m a^n = a^(m + n)`, POWERS, IDENTITY],
  ['quotientOfPowers', () => m`a^m/a^n = a^(m - n)`, POWERS, IDENTITY],
  ['powerOfPower', () => m`(a^m)^n = a^(m n)`, POWERS, IDENTITY],
  ['negativeExponent', () => m`a^-n = 1/a^n`, 'a:positiveBase n:number', IDENTITY],
  ['logOfProduct', () => m`log_b(x y) = log_b(x) + log_b(y)`, LOGS, IDENTITY],
  ['logOfQuotient', () => m`log_b(x/y) = log_b(x) - log_b(y)`, LOGS, IDENTITY],
  ['logOfPower', () => m`log_b(x^n) = n log_b(x)`, 'b:logBase x:positiveBase n:number', IDENTITY],
  ['changeOfBase', () => m`log_b(x) = ln(x)/ln(b)`, 'b:logBase x:positive', IDENTITY],
  ['arithmeticTerm', () => m`${an} = ${a1} + (n - 1) d`, 'a₁:firstTerm d:difference n:terms'],
  ['arithmeticSum', () => m`${Sn} = (n(${a1} + ${an}))/2`, 'a₁:firstTerm aₙ:lastTerm n:terms'],
  ['geometricTerm', () => m`${an} = ${a1} r^(n - 1)`, 'a₁:firstTerm r:ratio n:terms'],
  [
    'geometricSum',
    () => W.list(m`${Sn} = (${a1} (1 - r^n))/(1 - r)`, W.relation(m`r`, '≠', m`1`)),
    'a₁:firstTerm r:ratio n:terms',
  ],
  ['geometricSeries', () => W.list(m`${S} = ${a1}/(1 - r)`, W.relation(m`|r|`, '<', m`1`)), 'a₁:firstTerm r:ratio'],
  ['compoundInterest', () => m`${A} = ${P} (1 + r/n)^(n t)`, 'P:principal r:rate n:periods t:years'],
]);

import * as W from '../expr/written.js';
import { A, B, C, IDENTITY, S, category, m, opens } from './notation.js';

const TRIANGLE = { identity: false, ...opens('trigonometry/triangle') };
const PARTS = 'a,b,c:sides A,B,C:oppositeAngles';
const ANGLE = 'θ:angle';
const ANGLES = 'α,β:angles';

export const TRIGONOMETRY = category('trigonometry', { ...IDENTITY, ...opens('trigonometry/functions') }, [
  [
    'rightTriangleRatios',
    () => W.list(m`sin θ = a/c`, m`cos θ = b/c`, m`tan θ = a/b`),
    'a:opposite b:adjacent c:hypotenuse',
    TRIANGLE,
  ],
  ['degreesAndRadians', () => m`n° = (n pi)/180`, 'n:number'],
  ['pythagoreanIdentity', () => m`sin^2 θ + cos^2 θ = 1`, ANGLE],
  ['tangentAndSecant', () => m`1 + tan^2 θ = sec^2 θ`, ANGLE],
  ['cotangentAndCosecant', () => m`1 + cot^2 θ = csc^2 θ`, ANGLE],
  ['quotientIdentities', () => W.list(m`tan θ = (sin θ)/(cos θ)`, m`cot θ = (cos θ)/(sin θ)`), ANGLE],
  ['reciprocalIdentities', () => W.list(m`sec θ = 1/(cos θ)`, m`csc θ = 1/(sin θ)`), ANGLE],
  ['negativeAngles', () => W.lines(m`sin(-θ) = -sin θ`, m`cos(-θ) = cos θ`), ANGLE],
  ['cofunctions', () => W.lines(m`sin(pi/2 - θ) = cos θ`, m`cos(pi/2 - θ) = sin θ`), 'θ:radians'],
  ['sineOfSum', () => m`sin(α ± β) = sin α cos β ± cos α sin β`, ANGLES],
  ['cosineOfSum', () => m`cos(α + β) = cos α cos β - sin α sin β`, ANGLES],
  ['cosineOfDifference', () => m`cos(α - β) = cos α cos β + sin α sin β`, ANGLES],
  ['tangentOfSum', () => m`tan(α + β) = (tan α + tan β)/(1 - tan α tan β)`, ANGLES],
  ['sineOfDouble', () => m`sin 2θ = 2 sin θ cos θ`, ANGLE],
  ['cosineOfDouble', () => m`cos 2θ = cos^2 θ - sin^2 θ = 2 cos^2 θ - 1 = 1 - 2 sin^2 θ`, ANGLE],
  ['tangentOfDouble', () => m`tan 2θ = (2 tan θ)/(1 - tan^2 θ)`, ANGLE],
  ['powerReduction', () => W.lines(m`sin^2 θ = (1 - cos 2θ)/2`, m`cos^2 θ = (1 + cos 2θ)/2`), ANGLE],
  ['tangentOfHalf', () => m`tan(θ/2) = (sin θ)/(1 + cos θ)`, ANGLE],
  [
    'productToSum',
    () =>
      W.lines(
        m`sin α cos β = (sin(α + β) + sin(α - β))/2`,
        m`cos α cos β = (cos(α - β) + cos(α + β))/2`,
        m`sin α sin β = (cos(α - β) - cos(α + β))/2`,
      ),
    ANGLES,
  ],
  [
    'sumToProduct',
    () =>
      W.lines(m`sin α + sin β = 2 sin((α + β)/2) cos((α - β)/2)`, m`cos α + cos β = 2 cos((α + β)/2) cos((α - β)/2)`),
    ANGLES,
  ],
  ['lawOfSines', () => m`a/(sin ${A}) = b/(sin ${B}) = c/(sin ${C})`, PARTS, TRIANGLE],
  ['lawOfCosines', () => m`c^2 = a^2 + b^2 - 2 a b cos ${C}`, PARTS, TRIANGLE],
  ['areaBySine', () => m`${S} = 1/2 a b sin ${C}`, 'a,b:sides C:includedAngle', TRIANGLE],
]);

import * as W from '../expr/written.js';
import { C, F, IDENTITY, call, category, m, opens } from './notation.js';

const d = (f) => W.derivative(f, 'x');
const primed = (letter) => W.prime(typeof letter === 'string' ? W.sym(letter) : letter, 'x');
const integral = (f) => W.integral(f, 'x');
const atZero = (f) => W.limit(f, 'x', W.num(0));
const X = 'x:variable';
const UV = 'u,v:functions';
const WITH_C = 'x:variable C:constant';
const NOT_AN_IDENTITY = { identity: false };

const LIMITS = category('calculus', { ...IDENTITY, ...opens('calculus/limit') }, [
  ['sineLimit', () => m`${atZero(m`(sin x)/x`)} = 1`, 'x:radians'],
  ['limitForE', () => m`${W.limit(m`(1 + 1/x)^x`, 'x', W.INFINITY)} = e`, X],
  [
    'lHopital',
    () => W.eq(W.limit(m`u/v`, 'x', m`a`), W.limit(m`${primed('u')}/${primed('v')}`, 'x', m`a`)),
    'u,v:indeterminate',
    NOT_AN_IDENTITY,
  ],
]);

const DERIVATIVES = category('calculus', { ...IDENTITY, ...opens('calculus/derivative') }, [
  [
    'derivativeDefinition',
    () => W.eq(call(primed('f'), m`x`), W.limit(m`(${call('f', m`x + h`)} - ${call('f', m`x`)})/h`, 'h', W.num(0))),
    'f:function',
    NOT_AN_IDENTITY,
  ],
  [
    'tangentLine',
    () => m`y = ${call('f', m`a`)} + ${call(primed('f'), m`a`)} (x - a)`,
    'f:function a:number',
    { ...NOT_AN_IDENTITY, ...opens('graph/evaluate') },
  ],
  ['powerRule', () => m`${d(m`x^n`)} = n x^(n - 1)`, 'n:number'],
  ['productRule', () => m`${primed(m`u v`)} = ${primed('u')} v + u ${primed('v')}`, UV],
  ['quotientRule', () => m`${primed(m`u/v`)} = (${primed('u')} v - u ${primed('v')})/v^2`, UV],
  [
    'chainRule',
    () => W.eq(d(call('f', m`u`)), W.times(call(W.prime(m`f`, 'u'), m`u`), primed('u'))),
    'f:outer u:inner',
  ],
  ['derivativeOfExponential', () => W.lines(m`${d(m`e^x`)} = e^x`, m`${d(m`a^x`)} = a^x ln a`), 'a:positiveBase'],
  ['derivativeOfLog', () => W.lines(m`${d(m`ln x`)} = 1/x`, m`${d(m`log_b(x)`)} = 1/(x ln b)`), 'b:logBase x:positive'],
  ['derivativeOfSine', () => W.lines(m`${d(m`sin x`)} = cos x`, m`${d(m`cos x`)} = -sin x`), 'x:radians'],
  ['derivativeOfTangent', () => W.lines(m`${d(m`tan x`)} = sec^2 x`, m`${d(m`cot x`)} = -csc^2 x`), 'x:radians'],
  ['derivativeOfSecant', () => W.lines(m`${d(m`sec x`)} = sec x tan x`, m`${d(m`csc x`)} = -csc x cot x`), 'x:radians'],
  ['derivativeOfArcsine', () => m`${d(m`asin x`)} = 1/sqrt(1 - x^2)`, X],
  ['derivativeOfArctangent', () => m`${d(m`atan x`)} = 1/(1 + x^2)`, X],
]);

const INTEGRALS = category('calculus', { ...IDENTITY, ...opens('calculus/integral') }, [
  [
    'integralOfPower',
    () => W.list(m`${integral(m`x^n`)} = x^(n + 1)/(n + 1) + ${C}`, W.relation(m`n`, '≠', m`-1`)),
    WITH_C,
  ],
  ['integralOfReciprocal', () => m`${integral(m`1/x`)} = ln|x| + ${C}`, WITH_C],
  [
    'integralOfExponential',
    () => W.lines(m`${integral(m`e^x`)} = e^x + ${C}`, m`${integral(m`a^x`)} = a^x/(ln a) + ${C}`),
    'a:logBase C:constant',
  ],
  ['integralOfLog', () => m`${integral(m`ln x`)} = x ln x - x + ${C}`, WITH_C],
  [
    'integralOfSine',
    () => W.lines(m`${integral(m`sin x`)} = -cos x + ${C}`, m`${integral(m`cos x`)} = sin x + ${C}`),
    WITH_C,
  ],
  ['integralOfTangent', () => m`${integral(m`tan x`)} = -ln|cos x| + ${C}`, WITH_C],
  [
    'integralOfSecant',
    () => W.lines(m`${integral(m`sec x`)} = ln|sec x + tan x| + ${C}`, m`${integral(m`sec^2 x`)} = tan x + ${C}`),
    WITH_C,
  ],
  ['integralToArctangent', () => m`${integral(m`1/(x^2 + a^2)`)} = 1/a atan(x/a) + ${C}`, 'a:positive C:constant'],
  ['integralToArcsine', () => m`${integral(m`1/sqrt(a^2 - x^2)`)} = asin(x/a) + ${C}`, 'a:positive C:constant'],
  [
    'substitution',
    () => W.eq(integral(m`${call('f', m`u`)} ${primed('u')}`), W.integral(call('f', m`u`), 'u')),
    'f:outer u:inner',
  ],
  ['byParts', () => m`${W.integral(m`u`, 'v')} = u v - ${W.integral(m`v`, 'u')}`, UV],
  [
    'fundamentalTheorem',
    () => m`${W.integral(call('f', m`x`), 'x', m`a`, m`b`)} = ${call(F, m`b`)} - ${call(F, m`a`)}`,
    'f:continuous F:antiderivative',
    { ...NOT_AN_IDENTITY, ...opens('calculus/definite') },
  ],
]);

export const CALCULUS = [...LIMITS, ...DERIVATIVES, ...INTEGRALS];

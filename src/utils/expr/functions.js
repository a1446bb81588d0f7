// The one table of functions.
//   value       the real value, NaN outside the domain
//   derivative  f′(u), as a textbook writes it
//   critical    expressions in u whose zeros are the poles, corners and edges of the domain
//   parity      'odd' or 'even';  inverse: what f⁻¹ means;  spellings: other names for it
//   definition  for functions that the canonical tree writes in terms of others
import { E, PI, abs, add, div, fn, mul, neg, num, pow, sqrt, sub } from './written.js';

const one = num(1);
const squared = (u) => pow(u, num(2));
const over = (u) => div(one, u);
const atZero = (u) => [u];
const atOnes = (u) => [sub(u, one), add(u, one)];
const atZerosOf = (name) => (u) => [fn(name, u)];
const reciprocal = (f) => (u) => 1 / (f(u) || NaN);
const ofPositive = (f) => (u) => (u > 0 ? f(u) : NaN);
const arc = (...names) => names.flatMap((name) => [`a${name}`, `arc${name}`]);
const area = (...names) => names.flatMap((name) => [`ar${name}`, `arc${name}`, `arg${name}`]);
const arcsineSlope = (u) => over(sqrt(sub(one, squared(u))));
const arctangentSlope = (u) => over(add(one, squared(u)));
const arcsecantSlope = (u) => over(mul(abs(u), sqrt(sub(squared(u), one))));

export const FUNCTIONS = {
  sin: {
    value: Math.sin,
    derivative: (u) => fn('cos', u),
    parity: 'odd',
    inverse: 'asin',
    spellings: ['sen', 'seno', 'جا'],
  },
  cos: { value: Math.cos, derivative: (u) => neg(fn('sin', u)), parity: 'even', inverse: 'acos', spellings: ['جتا'] },
  tan: {
    value: Math.tan,
    derivative: (u) => squared(fn('sec', u)),
    critical: atZerosOf('cos'),
    parity: 'odd',
    inverse: 'atan',
    spellings: ['tg', 'tang', 'ظا'],
  },
  sec: {
    value: reciprocal(Math.cos),
    derivative: (u) => mul(fn('sec', u), fn('tan', u)),
    critical: atZerosOf('cos'),
    parity: 'even',
    inverse: 'asec',
    spellings: ['قا'],
  },
  csc: {
    value: reciprocal(Math.sin),
    derivative: (u) => neg(mul(fn('csc', u), fn('cot', u))),
    critical: atZerosOf('sin'),
    parity: 'odd',
    inverse: 'acsc',
    spellings: ['cosec', 'cossec', 'قتا'],
  },
  cot: {
    value: reciprocal(Math.tan),
    derivative: (u) => neg(squared(fn('csc', u))),
    critical: atZerosOf('sin'),
    parity: 'odd',
    inverse: 'acot',
    spellings: ['ctg', 'cotg', 'cotan', 'ctan', 'ظتا'],
  },
  asin: {
    value: Math.asin,
    derivative: arcsineSlope,
    critical: atOnes,
    parity: 'odd',
    shown: 'arcsin',
    spellings: arc('sin', 'sen'),
  },
  acos: {
    value: Math.acos,
    derivative: (u) => neg(arcsineSlope(u)),
    critical: atOnes,
    shown: 'arccos',
    spellings: arc('cos'),
  },
  atan: { value: Math.atan, derivative: arctangentSlope, parity: 'odd', shown: 'arctan', spellings: arc('tan', 'tg') },
  asec: {
    value: (u) => Math.acos(1 / u),
    derivative: arcsecantSlope,
    critical: atOnes,
    shown: 'arcsec',
    spellings: arc('sec'),
  },
  acsc: {
    value: (u) => Math.asin(1 / u),
    derivative: (u) => neg(arcsecantSlope(u)),
    critical: atOnes,
    definition: (u) => fn('asin', over(u)),
    shown: 'arccsc',
    spellings: arc('csc', 'cosec', 'cossec'),
  },
  acot: {
    value: (u) => Math.atan2(1, u),
    derivative: (u) => neg(arctangentSlope(u)),
    definition: (u) => sub(div(PI, num(2)), fn('atan', u)),
    shown: 'arccot',
    spellings: arc('cot', 'ctg', 'cotg', 'cotan'),
  },
  sinh: {
    value: Math.sinh,
    derivative: (u) => fn('cosh', u),
    parity: 'odd',
    inverse: 'asinh',
    spellings: ['sh', 'senh'],
  },
  cosh: { value: Math.cosh, derivative: (u) => fn('sinh', u), parity: 'even', inverse: 'acosh', spellings: ['ch'] },
  tanh: {
    value: Math.tanh,
    derivative: (u) => squared(fn('sech', u)),
    parity: 'odd',
    inverse: 'atanh',
    spellings: ['th', 'tgh'],
  },
  sech: { value: reciprocal(Math.cosh), derivative: (u) => neg(mul(fn('sech', u), fn('tanh', u))), parity: 'even' },
  csch: {
    value: reciprocal(Math.sinh),
    derivative: (u) => neg(mul(fn('csch', u), fn('coth', u))),
    critical: atZero,
    parity: 'odd',
    spellings: ['cosech'],
  },
  coth: {
    value: reciprocal(Math.tanh),
    derivative: (u) => neg(squared(fn('csch', u))),
    critical: atZero,
    parity: 'odd',
    spellings: ['cth', 'ctgh', 'cotgh'],
  },
  asinh: {
    value: Math.asinh,
    derivative: (u) => over(sqrt(add(squared(u), one))),
    parity: 'odd',
    shown: 'arsinh',
    spellings: area('sinh', 'senh', 'sh'),
  },
  acosh: {
    value: Math.acosh,
    derivative: (u) => over(sqrt(sub(squared(u), one))),
    critical: (u) => [sub(u, one)],
    shown: 'arcosh',
    spellings: area('cosh', 'ch'),
  },
  atanh: {
    value: (u) => (Math.abs(u) < 1 ? Math.atanh(u) : NaN),
    derivative: (u) => over(sub(one, squared(u))),
    critical: atOnes,
    parity: 'odd',
    shown: 'artanh',
    spellings: area('tanh', 'tgh', 'th'),
  },
  ln: { value: ofPositive(Math.log), derivative: over, critical: atZero },
  log: {
    value: ofPositive(Math.log10),
    derivative: (u) => over(mul(u, fn('ln', num(10)))),
    critical: atZero,
    spellings: ['lg', 'لو'],
  },
  exp: { value: Math.exp, derivative: (u) => pow(E, u), definition: (u) => pow(E, u) },
  sqrt: {
    value: Math.sqrt,
    derivative: (u) => over(mul(num(2), sqrt(u))),
    critical: atZero,
    definition: (u) => pow(u, over(num(2))),
    spellings: ['raiz', 'raíz', 'racine', 'wurzel', 'radice', 'akar', 'kök', 'корень', 'جذر'],
  },
  cbrt: {
    value: Math.cbrt,
    derivative: (u) => over(mul(num(3), squared(fn('cbrt', u)))),
    critical: atZero,
    definition: (u) => pow(u, over(num(3))),
  },
  abs: { value: Math.abs, derivative: (u) => div(u, abs(u)), critical: atZero, parity: 'even' },
};

export const CONSTANT_VALUES = { pi: Math.PI, e: Math.E, inf: Infinity };

/** School convention: a negative base has a real power when the exponent's denominator is odd. 0⁰ and 1/0 are NaN. */
export function realPower(base, exponent) {
  if (base > 0) return base ** exponent;
  if (base === 0) return exponent > 0 ? 0 : NaN;
  for (let denominator = 1; denominator < 100; denominator += 2) {
    const numerator = Math.round(exponent * denominator);
    if (Math.abs(exponent * denominator - numerator) <= 1e-12 * Math.min(1, Math.abs(numerator)))
      return (numerator % 2 ? -1 : 1) * (-base) ** exponent;
  }
  return NaN;
}

// Seeded problems for every calculator, for the benchmarks, the fuzzer and the comparison with Hermes.

/** A small seeded generator (mulberry32) with the draws that problems need. */
export function createRandom(seed) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let t = Math.imul(state ^ (state >>> 15), 1 | state);
    t = (t + Math.imul(t ^ (t >>> 7), 61 | t)) ^ t;
    return ((t ^ (t >>> 14)) >>> 0) / 2 ** 32;
  }
  const whole = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    whole,
    pick: (items) => items[whole(0, items.length - 1)],
    decimal: (size, places) => ((2 * next() - 1) * size).toFixed(places),
  };
}

// Textbook exercises. Each capital letter becomes a number from 2 to 9, and N one from 2 to 4.
const EQUATIONS = [
  'A*x+B=C',
  'A*(x-B)+C=D*x',
  'x/A+B=(x-C)/D',
  'x^2-A*x-B=0',
  'A*x^2+B*x=C',
  'x^2+A*x+B*C=0',
  '(x-A)^2=B',
  '(x+A)*(x-B)=C*x',
  'A/x+B=C/(D*x)',
  'A/(x-B)=C/(x+D)',
  'x/A+B=C/x',
];
const FUNCTIONS = [
  'A*x^N-B*x+C',
  'x^N*sin(A*x)',
  '(A*x+B)/(x^2+C)',
  'sqrt(A*x^2+B)',
  'e^(A*x)*cos(B*x)',
  'ln(x^2+A)',
  '(A*x-B)^N*(x+C)',
  'tan(A*x)^2',
  'atan(x/A)',
  'x^sin(x)',
  'sin(cos(A*x))',
  'x*ln(A*x)-x',
  'e^(x^2)/(x+A)',
];
const INTEGRANDS = [
  'A*x^N-B*x+C',
  'x*e^(A*x)',
  'x^2*sin(A*x)',
  'x^N*ln(x)',
  'x/(x^2+A)',
  '(A*x+B)/((x+1)*(x+C))',
  'sin(x)^N*cos(x)^3',
  'cos(A*x)^2',
  'e^(A*x)*sin(B*x)',
  'x*sqrt(x^2+A)',
  '1/(x^2+2*x+A)',
  'sqrt(A*9-x^2)',
  'x^3/(x+A)',
  'atan(A*x)',
  '1/(A+sqrt(x))',
  'e^x/(A+e^x)',
];
const LIMITS = [
  ['(x^2-A^2)/(x-A)', 'A'],
  ['sin(A*x)/(B*x)', '0'],
  ['(A*x^2+x)/(B*x^2-C)', 'inf'],
  ['(sqrt(x+A^2)-A)/x', '0'],
  ['(1-cos(A*x))/x^2', '0'],
  ['(e^(A*x)-1)/x', '0'],
  ['(1+A/x)^x', 'inf'],
  ['x^N/e^x', 'inf'],
  ['ln(x)/x^N', 'inf'],
  ['sqrt(x^2+A*x)-x', 'inf'],
  ['A*x^2-B*x', 'C'],
  ['A/(x-B)^2', 'B'],
];

function filled(random, inputs) {
  const numbers = { N: random.whole(2, 4) };
  const fill = (text) => text.replace(/[A-DN]/g, (letter) => (numbers[letter] ??= random.whole(2, 9)));
  return Object.fromEntries(Object.entries(inputs).map(([name, text]) => [name, fill(text)]));
}

const repeat = (count, make, separator) => Array.from({ length: count }, make).join(separator);
export const list = (random, count) => repeat(count, () => random.decimal(500, 2), ', ');
export const pairs = (random, count) => repeat(count, (_, i) => `${i}\t${random.decimal(500, 2)}`, '\n');
const matrix = (random, size, places) => repeat(size, () => repeat(size, () => random.decimal(9, places), ' '), '\n');
const long = (random, templates) => repeat(7, () => filled(random, { term: random.pick(templates) }).term, '+');

const lengths = (...names) => ({
  usual: (random) => filled(random, Object.fromEntries(names.map((name, i) => [name, `1${'ABC'[i]}`]))),
  largest: (random) =>
    Object.fromEntries(names.map((name) => [name, `9${random.whole(1e8, 1e9)}.${random.whole(1e5, 1e6)}`])),
});
const matrices = (...names) => {
  const ofSize = (size, places) => (random) =>
    Object.fromEntries(names.map((name) => [name, matrix(random, size, places)]));
  return { usual: ofSize(3, 0), largest: ofSize(6, 2) };
};
const ofFunction = (templates, usual, largest = usual) => ({
  usual: (random) => filled(random, { expression: random.pick(templates), ...usual }),
  largest: (random) => ({ ...filled(random, largest), expression: long(random, templates) }),
});
const coefficients = (...names) => ({
  usual: (random) => Object.fromEntries(names.map((name) => [name, random.decimal(12, 0)])),
  largest: (random) => Object.fromEntries(names.map((name) => [name, random.decimal(1e8, 6)])),
});

/** By calculator: `usual` makes homework-sized inputs, and `largest` inputs at or near the limits. */
export const PROBLEMS = {
  'equations/typed': {
    usual: (random) => filled(random, { equation: random.pick(EQUATIONS) }),
    largest: (random) => ({ equation: `${long(random, ['(A*x-B)*(x+C)/D'])}=${long(random, ['A*(x-B)/C'])}` }),
  },
  'equations/linear': coefficients('a', 'b'),
  'equations/quadratic': coefficients('a', 'b', 'c'),
  'calculus/derivative': ofFunction(FUNCTIONS, { order: '1' }, { order: '2' }),
  'calculus/integral': ofFunction(INTEGRANDS, {}),
  'calculus/definite': ofFunction(INTEGRANDS, { lower: '1', upper: 'N' }),
  'calculus/limit': {
    usual: (random) =>
      filled(random, Object.fromEntries(random.pick(LIMITS).map((text, i) => [i ? 'point' : 'expression', text]))),
    largest: (random) => ({
      expression: long(
        random,
        LIMITS.filter(([, point]) => point === '0').map(([text]) => text),
      ),
      point: '0',
    }),
  },
  'trigonometry/functions': {
    usual: (random) => ({ angle: `${15 * random.whole(-30, 50)}`, unit: 'deg' }),
    largest: (random) => ({ angle: random.decimal(1e6, 6), unit: 'rad' }),
  },
  'trigonometry/triangle': {
    usual: (random) => ({ ...filled(random, { a: '1A', b: '1B', [random.pick([...'cAC'])]: '1C' }), unit: 'deg' }),
    largest: (random) => ({ ...lengths('a', 'b').largest(random), A: '31.41592', unit: 'deg' }),
  },
  'statistics/descriptive': {
    usual: (random) => ({ data: list(random, 12) }),
    largest: (random) => ({ data: list(random, 10000) }),
  },
  'statistics/regression': {
    usual: (random) => ({ data: pairs(random, 8) }),
    largest: (random) => ({ data: pairs(random, 5000) }),
  },
  'statistics/binomial': {
    usual: (random) => filled(random, { n: '1A', k: 'B', p: '0.C' }),
    largest: (random) => ({ n: '10000', k: `${random.whole(4000, 6000)}`, p: `0.${random.whole(400, 600)}` }),
  },
  'statistics/normal': {
    usual: (random) => filled(random, { x: '1A', mean: '1B', sd: 'C' }),
    largest: lengths('x', 'mean', 'sd').largest,
  },
  ...Object.fromEntries(
    ['determinant', 'inverse', 'rank', 'eigenvalues', 'transpose'].map((name) => [`matrix/${name}`, matrices('a')]),
  ),
  ...Object.fromEntries(['add', 'subtract', 'multiply'].map((name) => [`matrix/${name}`, matrices('a', 'b')])),
  ...Object.fromEntries(
    Object.entries({
      circle: 'r',
      triangle: 'abc',
      rectangle: 'wh',
      trapezoid: 'abh',
      sphere: 'r',
      cylinder: 'rh',
      cone: 'rh',
      cube: 'a',
    }).map(([name, fields]) => [`geometry/${name}`, lengths(...fields)]),
  ),
  'graph/evaluate': ofFunction(FUNCTIONS, { x: 'A' }),
  'graph/features': ofFunction(FUNCTIONS, { xMin: '-10', xMax: '10' }),
};

/** `count` requests {calculator, inputs} of one size for one calculator. */
export function requests(calculator, size, count, seed) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => ({ calculator, inputs: PROBLEMS[calculator][size](random) }));
}

// Inputs that nobody planned for: random expressions, awkward numbers, and sound inputs with typing slips.
import { CALCULATORS } from '../../src/utils/calculators/registry.js';
import { PROBLEMS } from './problems.mjs';

const LOCALES = ['en-US', 'en-US', 'de-DE', 'fr-FR', 'ar-EG', 'hi-IN'];
const FUNCTIONS = [
  'sin',
  'cos',
  'tan',
  'sec',
  'cot',
  'asin',
  'acos',
  'atan',
  'sinh',
  'tanh',
  'ln',
  'log',
  'sqrt',
  'cbrt',
  'abs',
  'exp',
];
const NUMBERS = [
  '0',
  '1',
  '-1',
  '2',
  '3',
  '1/2',
  '-3/4',
  '0.1',
  '2.5',
  '90',
  '180',
  'pi',
  'pi/2',
  '-pi',
  'e',
  '√2',
  '1+√3',
  'ln 2',
  'sin 1',
  '1e-9',
  '1e12',
  '1e99',
  '1e-99',
  '10000',
  '0.999999999999',
  'inf',
  '-inf',
  '30°',
  '50%',
  '2 1/2',
];
const SLIPS = [
  ...'0123456789xxyte+-*/^()[]{}|=.,;: \t\n_!%°±√∛²⁻¹₂½π∞×÷−٫٣，（€"\'\\<\u200f\u00a0\ud83d\uE000',
  ...FUNCTIONS,
  'log_',
  '**',
  'e9',
  '999999999',
  '{{x}}',
  '$t(ui.back)',
  '<b>',
  '__proto__',
  'constructor',
  'NaN',
];

function expression(random, depth) {
  const inner = () => expression(random, depth - 1);
  if (depth <= 0 || random.next() < 0.15)
    return random.pick(['x', 'x', 'x', 'x', '1', '2', '3', '0.5', 'pi', 'e', '2x', '(x-1)', '(x+2)', '0']);
  return random.pick([
    () => `(${inner()}${random.pick([...'+-'])}${inner()})`,
    () => `${inner()}*${inner()}`,
    () => `${inner()}/(${inner()})`,
    () => `(${inner()})^${random.pick(['2', '2', '3', '-1', '(1/2)', '(2/3)', 'x', `(${inner()})`])}`,
    () => `${random.pick(FUNCTIONS)}(${inner()})`,
  ])();
}

const several = (count, make, separator) => Array.from({ length: count }, make).join(separator);

function fresh(random, { name, kind }) {
  const number = () => random.pick(NUMBERS);
  const cell = () => (random.next() < 0.8 ? `${random.whole(-2, 3)}` : number().replace(/ /g, ''));
  const side = () => expression(random, random.whole(1, 3));
  if (kind === 'number') return number();
  if (kind === 'expression') return name === 'equation' ? `${side()}=${side()}` : side();
  const size = random.whole(1, 4);
  if (kind === 'matrix') return several(size, () => several(size, cell, ' '), '\n');
  return several(
    2 * size,
    () => several(random.pick([2, 2, 2, 1]), cell, random.pick([', ', ' ', ';', '\t', ','])),
    '\n',
  );
}

function slipped(random, text) {
  const place = random.whole(0, text.length);
  const typed =
    text.slice(0, place) + (random.next() < 0.8 ? random.pick(SLIPS) : '') + text.slice(place + random.whole(0, 2));
  return random.next() < 0.5 ? slipped(random, typed) : typed;
}

/** A request {calculator, inputs, locale}. */
export function fuzzRequest(random) {
  const { key, fields, answerCheck } = random.pick([
    ...CALCULATORS,
    ...CALCULATORS.filter((calculator) => calculator.answerCheck),
  ]);
  const inputs = PROBLEMS[key].usual(random);
  const isSlip = random.next() < 0.7;
  for (const field of fields) {
    if (field.kind === 'choice') inputs[field.name] = random.pick(field.options).value;
    else if (field.name in inputs && random.next() < 0.7)
      inputs[field.name] = isSlip ? slipped(random, inputs[field.name]) : fresh(random, field);
  }
  if (answerCheck && random.next() < 0.3)
    inputs.attempt = random.pick([random.pick(NUMBERS), expression(random, 2), slipped(random, 'x = 1 ± 2i; 0.333')]);
  return { calculator: key, inputs, locale: random.pick(LOCALES) };
}

// Trigonometric identities, as moves on a fraction like those in fractionMoves.js.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { asFraction, explained, fractionOf, isSum, replaceSum, valueOf } from './fractionMoves.js';

// name² = constant + sign · partner²
const SQUARES = {
  sin: ['cos', 1, -1],
  cos: ['sin', 1, -1],
  tan: ['sec', -1, 1],
  sec: ['tan', 1, 1],
  cot: ['csc', -1, 1],
  csc: ['cot', 1, 1],
  sinh: ['cosh', -1, 1],
  cosh: ['sinh', 1, 1],
  tanh: ['sech', 1, -1],
  sech: ['tanh', 1, -1],
};
// The powers of sine and cosine in each function.
const RATIOS = { tan: [1, -1], cot: [-1, 1], sec: [0, -1], csc: [-1, 0] };
const WAVE = /(sin|cos)\(/;

const wholeExponent = (factor) => (C.isInteger(C.exponentOf(factor)) ? C.toNumber(C.exponentOf(factor)) : 0);
const callsIn = (term, name) => C.factorsOf(term).filter((factor) => C.isFn(C.baseOf(factor), name));
const powerOf = (term, call) =>
  wholeExponent(C.factorsOf(term).find((factor) => C.equals(C.baseOf(factor), call)) ?? C.sqrt(call));
const identity = (fraction, from, to) => explained(fraction, 'derivative.tidy.identity', { from, to });

const isTrigSquare = (a) =>
  a.kind === 'pow' &&
  a.args[0].kind === 'fn' &&
  SQUARES[a.args[0].name] &&
  wholeExponent(a) >= 2 &&
  wholeExponent(a) <= 8;
const isWaveBelow = (a) =>
  a.kind === 'pow' && wholeExponent(a) < 0 && (C.isFn(a.args[0], 'sin') || C.isFn(a.args[0], 'cos'));

function replaceSquares(sum, call, square) {
  return sum.args.map((term) => {
    const pairs = Math.floor(powerOf(term, call) / 2);
    return pairs > 0 ? C.mul(term, C.pow(call, C.num(-2 * pairs)), C.pow(square, C.num(pairs))) : term;
  });
}

/** sin² + cos² = 1 and its kin, in whichever direction leaves the shortest sum. */
export function pythagoras(fraction) {
  const sum = C.factorsOf(fraction.top).find(isSum);
  if (!sum?.args.some((term) => C.factorsOf(term).some(isTrigSquare))) return undefined;
  const squared = sum.args.flatMap(C.factorsOf).filter(isTrigSquare);
  let best;
  for (const call of new Map(squared.map(({ args: [base] }) => [base.key, base])).values()) {
    const [partner, constant, sign] = SQUARES[call.name];
    const square = C.add(C.num(constant), C.mul(C.num(sign), C.pow(C.fn(partner, call.args[0]), C.TWO)));
    const terms = replaceSquares(sum, call, square);
    const result = expand(C.add(...terms));
    if (C.size(result) < C.size(best?.result ?? sum)) best = { call, square, terms, result };
  }
  if (!best) return undefined;
  const { interim } = replaceSum(fraction, sum, best.terms);
  return identity(
    fractionOf(C.mul(interim.others, best.result), fraction.bottom, undefined, interim),
    C.pow(best.call, C.TWO),
    best.square,
  );
}

/** cos²a counts twice. */
function cosinesIn(term) {
  const cosines = [];
  callsIn(term, 'cos').forEach((factor) => {
    const count = wholeExponent(factor);
    if (count <= 2) for (let i = 0; i < count; i++) cosines.push(C.baseOf(factor));
  });
  return cosines;
}

/** k cos a cos b − k sin a sin b is k cos(a + b), which includes cos²a − sin²a. */
export function cosineOfSum(fraction) {
  const sum = C.factorsOf(fraction.top).find(isSum);
  if (sum?.args.length !== 2 || !sum.key.includes('cos(')) return undefined;
  for (const term of sum.args) {
    const cosines = cosinesIn(term);
    if (cosines.length !== 2) continue;
    const [a, b] = cosines.map((call) => call.args[0]);
    const scale = C.div(term, C.mul(...cosines));
    const sines = C.mul(C.fn('sin', a), C.fn('sin', b));
    const partner = C.neg(C.mul(scale, sines));
    if (!sum.args.some((other) => C.equals(other, partner))) continue;
    const [from, to] = [C.sub(C.mul(...cosines), sines), C.fn('cos', C.add(a, b))];

    return identity(fractionOf(replaceSum(fraction, sum, [C.mul(scale, to)]).top, fraction.bottom), from, to);
  }
  return undefined;
}

function inSinesAndCosines(a) {
  if (a.kind !== 'fn') return a.kind === 'pow' && !C.isInteger(a.args[1]) ? a : C.mapArgs(a, inSinesAndCosines);
  const powers = RATIOS[a.name];
  return powers ? C.mul(...['sin', 'cos'].map((name, i) => C.pow(C.fn(name, a.args[0]), C.num(powers[i])))) : a;
}

export function toSinesAndCosines(fraction) {
  const value = valueOf(fraction);
  const changed = inSinesAndCosines(value);
  return C.equals(changed, value) ? undefined : explained(asFraction(changed), 'derivative.tidy.sinesAndCosines');
}

function withoutTrigBelow(term) {
  if (!C.factorsOf(term).some(isWaveBelow)) return term;
  return [
    ['cos', 'sin', 'tan', 'sec'],
    ['sin', 'cos', 'cot', 'csc'],
  ].reduce((product, [below, above, ratio, reciprocal]) => {
    const divisor = callsIn(product, below).find((factor) => wholeExponent(factor) < 0);
    if (!divisor) return product;
    const call = (name, power) => C.pow(C.fn(name, C.baseOf(divisor).args[0]), C.num(power));
    const count = -wholeExponent(divisor);
    const paired = Math.max(0, Math.min(count, powerOf(product, call(above, 1))));
    return C.mul(
      product,
      call(below, count),
      call(above, -paired),
      call(ratio, paired),
      call(reciprocal, count - paired),
    );
  }, term);
}

/** sin x / cos x is tan x, and 1 / cos x is sec x. */
export function nameRatios(fraction) {
  if (!WAVE.test(fraction.top.key) && !WAVE.test(fraction.bottom.key)) return undefined;
  const value = valueOf(fraction);
  const named = isSum(value) ? C.mapArgs(value, withoutTrigBelow) : withoutTrigBelow(value);
  return C.equals(named, value) ? undefined : explained(asFraction(named), 'derivative.tidy.ratios');
}

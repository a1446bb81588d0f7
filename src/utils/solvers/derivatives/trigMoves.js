// Trigonometric identities, as moves on a fraction like those in fractionMoves.js.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { asFraction, isSum, replaceSum, valueOf } from './fractionMoves.js';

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

const wholeExponent = (factor) => (C.isInteger(C.exponentOf(factor)) ? C.toNumber(C.exponentOf(factor)) : 0);
const callsIn = (term, name) => C.factorsOf(term).filter((factor) => C.isFn(C.baseOf(factor), name));
const powerOf = (term, call) =>
  wholeExponent(C.factorsOf(term).find((factor) => C.equals(C.baseOf(factor), call)) ?? C.sqrt(call));
const identity = (fraction, from, to) => ({ ...fraction, key: 'derivative.tidy.identity', params: { from, to } });

function replaceSquares(sum, call, square) {
  return sum.args.map((term) => {
    const pairs = Math.floor(powerOf(term, call) / 2);
    return pairs > 0 ? C.mul(term, C.pow(call, C.num(-2 * pairs)), C.pow(square, C.num(pairs))) : term;
  });
}

/** sin² + cos² = 1 and its kin, in whichever direction leaves the shortest sum. */
export function pythagoras({ top, bottom }) {
  const sum = C.factorsOf(top).find(isSum);
  const squared = (sum?.args ?? [])
    .flatMap(C.factorsOf)
    .filter((factor) => SQUARES[C.baseOf(factor).name] && wholeExponent(factor) >= 2 && wholeExponent(factor) <= 8);
  let best;
  for (const call of new Map(squared.map(({ args: [base] }) => [base.key, base])).values()) {
    const [partner, constant, sign] = SQUARES[call.name];
    const square = C.add(C.num(constant), C.mul(C.num(sign), C.pow(C.fn(partner, call.args[0]), C.TWO)));
    const terms = replaceSquares(sum, call, square);
    const result = expand(C.add(...terms));
    if (C.size(result) < C.size(best?.result ?? sum)) best = { call, square, terms, result };
  }
  if (!best) return undefined;
  const { interim } = replaceSum(top, sum, best.terms);
  return identity({ top: C.mul(interim.others, best.result), bottom, interim }, C.pow(best.call, C.TWO), best.square);
}

/** k cos a cos b − k sin a sin b is k cos(a + b), which includes cos²a − sin²a. */
export function cosineOfSum({ top, bottom }) {
  const sum = C.factorsOf(top).find(isSum);
  for (const term of sum?.args.length === 2 ? sum.args : []) {
    const cosines = callsIn(term, 'cos').flatMap((factor) => {
      const count = wholeExponent(factor);
      return count === 1 || count === 2 ? new Array(count).fill(C.baseOf(factor)) : [];
    });
    if (cosines.length !== 2) continue;
    const [a, b] = cosines.map((call) => call.args[0]);
    const scale = C.div(term, C.mul(...cosines));
    const sines = C.mul(C.fn('sin', a), C.fn('sin', b));
    const partner = C.neg(C.mul(scale, sines));
    if (!sum.args.some((other) => C.equals(other, partner))) continue;
    const [from, to] = [C.sub(C.mul(...cosines), sines), C.fn('cos', C.add(a, b))];

    return identity({ top: replaceSum(top, sum, [C.mul(scale, to)]).top, bottom }, from, to);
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
  return C.equals(changed, value) ? undefined : { ...asFraction(changed), key: 'derivative.tidy.sinesAndCosines' };
}

function withoutTrigBelow(term) {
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
  if (!/(sin|cos)\(/.test(fraction.top.key + fraction.bottom.key)) return undefined;
  const value = valueOf(fraction);
  const named = isSum(value) ? C.mapArgs(value, withoutTrigBelow) : withoutTrigBelow(value);
  return C.equals(named, value) ? undefined : { ...asFraction(named), key: 'derivative.tidy.ratios' };
}

// The value of a canonical constant in long numbers, for where doubles cancel, as in 10⁸ − √(10¹⁶ − 1), or overflow.
import { spend } from '../number/budget.js';
import * as L from '../number/precise.js';
import * as Q from '../number/rational.js';
import { realPower } from '../expr/functions.js';

const PRECISIONS = [160, 800];
const ENOUGH_BITS = 72;
const NEGLIGIBLE_EXPONENT = -200;
const COST_OF_A_FUNCTION = 100;
const MAX_REMEMBERED = 64;

// A series asks about the same hidden zero again and again.
const remembered = new Map();

const costOf = ({ kind, args }) =>
  args.reduce((total, arg) => total + costOf(arg), kind === 'fn' || kind === 'pow' ? COST_OF_A_FUNCTION : 2);

function functionsTo(bits) {
  const whole = (n) => L.fromFraction(Q.of(n), bits);
  const [one, two] = [whole(1), whole(2)];
  const sub = (a, b) => L.add(a, L.neg(b));
  const leg = (u) => L.sqrt(sub(one, L.mul(u, u)));
  const ratio = (above, below) => (u) => L.div(above ? table[above](u) : one, table[below](u));
  const table = {
    abs: L.abs,
    ln: L.ln,
    log: (u) => L.div(L.ln(u), L.ln(whole(10))),
    cos: (u) => L.coordinate(u, 0, bits),
    sin: (u) => L.coordinate(u, 1, bits),
    tan: ratio('sin', 'cos'),
    cot: ratio('cos', 'sin'),
    sec: ratio(undefined, 'cos'),
    csc: ratio(undefined, 'sin'),
    asin: (u) => L.angle(leg(u), u, bits),
    acos: (u) => L.angle(u, leg(u), bits),
    atan: (u) => L.angle(one, u, bits),
    asec: (u) => table.acos(L.div(one, u)),
    sinh: (u) => L.div(sub(L.exp(u, bits), L.exp(L.neg(u), bits)), two),
    cosh: (u) => L.div(L.add(L.exp(u, bits), L.exp(L.neg(u), bits)), two),
    tanh: ratio('sinh', 'cosh'),
    coth: ratio('cosh', 'sinh'),
    sech: ratio(undefined, 'cosh'),
    csch: ratio(undefined, 'sinh'),
    asinh: (u) => L.ln(L.add(u, L.sqrt(L.add(L.mul(u, u), one)))),
    acosh: (u) => L.ln(L.add(u, L.sqrt(sub(L.mul(u, u), one)))),
    atanh: (u) => L.div(L.ln(L.div(L.add(one, u), sub(one, u))), two),
  };
  return table;
}

function power([base, exponent], bits) {
  const v = longValue(exponent, bits);
  if (base.name === 'e') return L.exp(v, bits);
  const u = longValue(base, bits);
  if (exponent.key === '1/2') return L.sqrt(u);
  const size = L.pow(L.abs(u), v, bits);
  const sign = u.m > 0n ? 1 : realPower(-1, L.toNumber(v));
  if (Number.isNaN(sign)) throw L.LOST;
  return sign < 0 ? L.neg(size) : size;
}

/** Starts from `bits` bits in each number. Throws LOST where they run out or there is no real value. */
export function longValue(a, bits) {
  if (a.kind === 'num') return L.fromFraction(a.value, bits);
  if (a.kind === 'pow') return power(a.args, bits);
  const parts = a.args.map((arg) => longValue(arg, bits));
  if (a.kind === 'fn') return functionsTo(bits)[a.name](parts[0]);
  if (parts.length > 0) return parts.reduce(a.kind === 'add' ? L.add : L.mul);
  if (a.name === 'pi') return L.pi(bits);
  if (a.name === 'e') return L.exp(L.fromFraction(Q.ONE, bits), bits);
  throw L.LOST;
}

function refined(a) {
  let value;
  for (const bits of PRECISIONS) {
    try {
      value = longValue(a, bits);
      if (L.bitsOf(value) >= ENOUGH_BITS) return L.toNumber(value);
    } catch (error) {
      if (error !== L.LOST) throw error;
      value = undefined;
    }
  }
  return value?.e < NEGLIGIBLE_EXPONENT ? 0 : undefined;
}

/** The double nearest to a constant, 0 where hundreds of digits cancel, or undefined where it cannot be found. */
export function preciseValue(a) {
  // Charged even when remembered, so that an answer never depends on what was solved before.
  spend(costOf(a));
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  if (!remembered.has(a.key)) remembered.set(a.key, refined(a));
  return remembered.get(a.key);
}

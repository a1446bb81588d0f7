// The circular and the hyperbolic functions, as two families in which cos² + sign·sin² = 1.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { hasPart, isX, partsWhere, replaceParts } from './shapes.js';

// Each function as its powers of the sine and the cosine.
const POWERS = { sin: [1, 0], cos: [0, 1], tan: [1, -1], cot: [-1, 1], sec: [0, -1], csc: [-1, 0] };
export const CIRCULAR = { suffix: '', sign: C.ONE };
export const HYPERBOLIC = { suffix: 'h', sign: C.MINUS_ONE };

/** 'sin' for sin and sinh, and so on. Undefined for any other node. */
export const roleOf = (a) => (a.kind === 'fn' && POWERS[a.name.slice(0, 3)] ? a.name.slice(0, 3) : undefined);
export const familyOf = (a) => (a.name.length === 3 ? CIRCULAR : HYPERBOLIC);
export const hasTrig = (a) => hasPart(a, roleOf);
export const trigCallsIn = (a) => partsWhere(a, roleOf);
export const isWave = (a) => roleOf(a) === 'sin' || roleOf(a) === 'cos';

/** The six functions of one angle, by role. */
export function functionsOf({ suffix }, angle) {
  const functions = {};
  for (const role in POWERS) functions[role] = C.fn(role + suffix, angle);
  return functions;
}

/** A trigonometric call, given the sine and the cosine of its angle. */
export function fromSineAndCosine(call, sine, cosine) {
  const [m, n] = POWERS[roleOf(call)];
  return C.mul(m ? C.pow(sine, C.num(m)) : C.ONE, n ? C.pow(cosine, C.num(n)) : C.ONE);
}

export const inSinesAndCosines = (a) =>
  replaceParts(a, (part) => {
    if (!roleOf(part)) return undefined;
    if (isWave(part)) return part;
    const { suffix } = familyOf(part);
    return fromSineAndCosine(part, C.fn(`sin${suffix}`, part.args[0]), C.fn(`cos${suffix}`, part.args[0]));
  });

/** A product of powers of one angle's functions as {family, angle, m, n}, meaning sinᵐ·cosⁿ. */
export function asMonomial(a) {
  const factors = C.factorsOf(a);
  const first = C.baseOf(factors[0]);
  let [m, n] = [Q.ZERO, Q.ZERO];
  for (const factor of factors) {
    const [call, exponent] = [C.baseOf(factor), C.exponentOf(factor)];
    if (!roleOf(call) || !C.isNum(exponent)) return undefined;
    if (familyOf(call) !== familyOf(first) || !C.equals(call.args[0], first.args[0])) return undefined;
    const [sines, cosines] = POWERS[roleOf(call)].map((power) => Q.mul(Q.of(power), exponent.value));
    [m, n] = [Q.add(m, sines), Q.add(n, cosines)];
  }
  return { family: familyOf(first), angle: first.args[0], m, n };
}

/** sinᵐ·cosⁿ for whole m and n, with tan and sec or cot and csc where those leave no denominator. */
export function compactMonomial({ sin, cos, tan, cot, sec, csc }, m, n) {
  const product = (p, i, q, j) => C.mul(C.pow(p, C.num(i)), C.pow(q, C.num(j)));
  if (m >= 0 && m + n <= 0) return product(tan, m, sec, -m - n);
  if (n >= 0 && m + n <= 0) return product(cot, n, csc, -m - n);
  return m < 0 && n < 0 ? product(csc, -m, sec, -n) : product(sin, m, cos, n);
}

/** Rewrites the whole powers of one angle's functions in a product in their compact form. */
export function compactTrig(a) {
  const isWholeTrigPower = (factor) => roleOf(C.baseOf(factor)) && C.isInteger(C.exponentOf(factor));
  const factors = C.factorsOf(a);
  const trig = factors.filter(isWholeTrigPower);
  const monomial = trig.length ? asMonomial(C.mul(...trig)) : undefined;
  if (!monomial) return a;
  const { family, angle, m, n } = monomial;
  const compact = compactMonomial(functionsOf(family, angle), Q.toNumber(m), Q.toNumber(n));
  return C.mul(compact, ...factors.filter((factor) => !isWholeTrigPower(factor)));
}

/** The family, where every trigonometric call belongs to it and is of plain x. */
export function soleFamily(f) {
  const calls = trigCallsIn(f);
  const family = calls.length ? familyOf(calls[0]) : undefined;
  return calls.every((call) => isX(call.args[0]) && familyOf(call) === family) ? family : undefined;
}

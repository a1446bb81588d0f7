// Takes x out of an expression, given that some function of x equals an expression in u.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { asRationalFunction } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { X, coefficients, hasX, isExponential, isRational, separate, splitConstant } from './shapes.js';

const whole = (rest) => ({ rest, degree: Q.ZERO });

/** Sees `a` as rest·base^degree, where `base` is any node or an exponential bˣ. */
function asPowerOf(a, base) {
  if (C.equals(C.baseOf(a), base) && C.isNum(C.exponentOf(a))) return { rest: C.ONE, degree: C.exponentOf(a).value };
  if (C.equals(a, base)) return { rest: C.ONE, degree: Q.ONE };
  if (!isExponential(base) || !isExponential(a) || !C.equals(a.args[0], base.args[0])) return undefined;
  const [shift, slope] = coefficients(a.args[1], 1) ?? [];
  return slope && C.isNum(slope) ? { rest: C.pow(a.args[0], shift), degree: slope.value } : undefined;
}

/** The largest k for which `a` is a function of base^k alone: 0 if it is constant, and undefined if there is none. */
export function strideOf(a, base) {
  let stride = Q.ZERO;
  let possible = true;
  const require = (degree) => {
    stride = Q.commonFactor(stride, degree);
    return Q.ZERO;
  };
  function degreeOf(part) {
    if (!hasX(part)) return Q.ZERO;
    const power = asPowerOf(part, base);
    if (power) return power.degree;
    possible &&= part.kind !== 'sym';
    const degrees = part.args.map(degreeOf);
    if (part.kind === 'mul') return degrees.reduce(Q.add);
    if (part.kind === 'add') {
      degrees.forEach((degree) => require(Q.sub(degree, degrees[0])));
      return degrees[0];
    }
    return keepsDegree(part, base) ? Q.mul(degrees[0], part.args[1].value) : (degrees.map(require)[0] ?? Q.ZERO);
  }
  require(degreeOf(a));
  return possible ? stride : undefined;
}

/** (ab)ⁿ = aⁿbⁿ, unless n is an even root and the signs are unknown. */
const keepsDegree = (a, base) =>
  a.kind === 'pow' && C.isNum(a.args[1]) && (!Q.hasEvenDenominator(a.args[1].value) || isExponential(base));

/** `a` with `value` for base^stride, or undefined if that leaves x behind. */
export function inPowersOf(a, base, stride, value) {
  const absorbed = ({ rest, degree }, kept = Q.ZERO) => {
    const count = Q.div(Q.sub(degree, kept), stride);
    return Q.isInteger(count) ? (Q.isZero(count) ? rest : C.mul(rest, C.pow(value, C.num(count)))) : undefined;
  };
  function split(part) {
    if (!hasX(part)) return whole(part);
    const power = asPowerOf(part, base);
    if (power || part.kind === 'sym') return power;
    const parts = [];
    for (const arg of part.args) {
      const inner = split(arg);
      if (!inner) return undefined;
      parts.push(inner);
    }
    if (part.kind === 'mul')
      return { rest: C.mul(...parts.map(({ rest }) => rest)), degree: parts.map(({ degree }) => degree).reduce(Q.add) };
    const kept = part.kind === 'add' ? Q.mod(parts[0].degree, stride) : Q.ZERO;
    const args = parts.map((inner) => absorbed(inner, kept));
    if (args.every(Boolean)) return { rest: C.rebuild(part, args), degree: kept };
    if (!keepsDegree(part, base)) return undefined;
    return { rest: C.pow(parts[0].rest, part.args[1]), degree: Q.mul(parts[0].degree, part.args[1].value) };
  }
  const result = split(a);
  return result && absorbed(result);
}

/** `g` as {shift, scale, core}, meaning shift + scale·core, if x occurs in one term only. */
export function coreOf(g) {
  const moving = C.termsOf(g).filter(hasX);
  if (moving.length !== 1) return undefined;
  const [scale, core] = splitConstant(moving[0]);
  return { shift: C.sub(g, moving[0]), scale, core };
}

/** `a` with `value` for `core`, which is a power or an exponential. Other powers of its base go too. */
export function withCore(a, core, value) {
  if (isExponential(core)) {
    const base = C.pow(core.args[0], X);
    const power = asPowerOf(core, base);
    if (power) return inPowersOf(a, base, power.degree, C.div(value, power.rest));
  }
  const exponent = C.exponentOf(core);
  return C.isNum(exponent) ? inPowersOf(a, C.baseOf(core), exponent.value, value) : inPowersOf(a, core, Q.ONE, value);
}

/** x, where the ratio `g` of two linear functions equals `value`. */
export function solveRatio(g, value) {
  const { numerator, denominator } = (isRational(g) && asRationalFunction(g, X)) || {};
  if (!numerator || P.degree(numerator) > 1 || P.degree(denominator) !== 1) return undefined;
  const [b, a = C.ZERO] = numerator.map(C.num);
  const [d, c] = denominator.map(C.num);
  if (C.equals(C.mul(a, d), C.mul(b, c))) return undefined;
  return C.div(C.sub(C.mul(d, value), b), C.sub(a, C.mul(c, value)));
}

/** The polynomial p as one in `value`, which stands for the polynomial g. */
function composed(p, g, value) {
  const digits = [];
  for (let rest = p; rest.length;) {
    const { quotient, remainder } = P.divide(rest, g);
    if (P.degree(remainder) > 0) return undefined;
    digits.push(remainder[0] ?? Q.ZERO);
    rest = quotient;
  }
  return P.toCanonical(digits, value);
}

/** For an `a` whose factors with x make up a rational function of the polynomial `g`. */
export function withPolynomial(a, g, value) {
  const [moving, rest] = separate(a, hasX);
  const inner = P.fromCanonical(g, X);
  const fraction = inner && P.degree(inner) > 0 && isRational(moving) && asRationalFunction(moving, X);
  if (!fraction) return undefined;
  const shared = P.gcd(fraction.numerator, fraction.denominator);
  const [top, bottom] = [fraction.numerator, fraction.denominator].map((p) =>
    composed(P.divide(p, shared).quotient, inner, value),
  );
  return top && bottom && C.mul(rest, C.div(top, bottom));
}

// Products of powers of one angle's trigonometric functions: sinᵐ·cosⁿ.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import * as W from '../../expr/written.js';
import { returning } from './cyclicParts.js';
import { rewritten, rewrittenBy } from './plans.js';
import { U, X, isCounting, isLinear, splitConstant, square } from './shapes.js';
import { substitute } from './substitution.js';
import { asMonomial, compactMonomial, compactTrig, functionsOf } from './trigForms.js';
import { identity } from './worksheet.js';

const MAX_POWER = 40;
const power = (a, n) => C.pow(a, C.num(n));
const isEvenCount = (n) => n >= 0 && n % 2 === 0;

/**
 * The ways to make one function u. Each keeps the factor `saved` for du, and leaves u^exponent and `count`
 * squares of `other`, each of which is `squared()` in terms of u.
 */
function waysToSubstitute({ sin, cos, tan, cot, sec, csc }, sign, m, n) {
  const u2 = square(U);
  const k = Q.neg(Q.add(m, n));
  const half = (p, less) => (Q.toNumber(p) - less) / 2;
  const way = (u, saved, exponent, other, count, squared) => ({ u, saved, exponent, other, count, squared });
  const ways = [
    way(sin, cos, m, cos, half(n, 1), () => C.sub(C.ONE, C.mul(sign, u2))),
    way(cos, sin, n, sin, half(m, 1), () => C.add(C.mul(sign, C.sub(C.ONE, u2)))),
    way(tan, square(sec), m, sec, half(k, 2), () => C.add(C.ONE, C.mul(sign, u2))),
    way(cot, square(csc), n, csc, half(k, 2), () => C.add(u2, sign)),
  ];
  if (!isCounting(Q.toNumber(k))) return ways;
  const lower = Q.sub(k, Q.ONE);
  return [
    ...ways,
    way(sec, C.mul(sec, tan), lower, tan, half(m, 1), () => C.add(C.mul(sign, C.sub(u2, C.ONE)))),
    way(csc, C.mul(csc, cot), lower, cot, half(n, 1), () => C.sub(u2, sign)),
  ];
}

function saveFactor(goal, functions, { family, m, n }) {
  const cost = ({ u, count, exponent }) => count + (Q.sign(exponent) < 0 ? 0.6 : 0) + (C.contains(goal.f, u) ? 0 : 0.3);
  const [way] = waysToSubstitute(functions, family.sign, m, n)
    .filter(({ count }) => Number.isInteger(count) && count >= 0)
    .sort((a, b) => cost(a) - cost(b));
  if (!way) return undefined;
  const { u, saved, exponent, other, count } = way;
  const squared = way.squared();
  const rest = C.mul(power(U, exponent), power(squared, count));
  const plan = substitute(goal, u, C.mul(rest, C.div(saved, differentiate(u, X))), {
    rule: 'integral.substitution.saved',
    method: 'trigOdd',
  });
  const inU = (a) => C.substitute(a, U, u);
  return (
    plan && {
      ...plan,
      write(sheet) {
        const beside = (a) => (C.isOne(a) ? sheet.show(saved) : W.times(sheet.show(a), sheet.show(saved)));
        const others = C.mul(power(u, exponent), power(other, 2 * count));
        sheet.rewrite('integral.trig.save', { saved, u }, beside(others));
        if (count > 0)
          sheet.rewrite(
            'integral.trig.convert',
            { u, identity: identity(sheet, square(other), inU(squared)) },
            beside(inU(rest)),
          );
        return plan.write(sheet);
      },
    }
  );
}

function halveAngles(goal, { sin, cos }, { family, angle }, m, n) {
  const double = functionsOf(family, C.mul(C.TWO, angle));
  const shared = Math.min(m, n);
  const identities = [
    [C.mul(sin, cos), C.div(double.sin, C.TWO), shared],
    [square(sin), C.div(C.add(C.mul(family.sign, C.sub(C.ONE, double.cos))), C.TWO), (m - shared) / 2],
    [square(cos), C.div(C.add(C.ONE, double.cos), C.TWO), (n - shared) / 2],
  ].filter(([, , count]) => count > 0);
  const lowered = C.mul(...identities.map(([, right, count]) => power(right, count)));
  const isOpen = lowered.kind === 'mul' && splitConstant(lowered)[1].kind === 'add';
  const terms = isOpen ? lowered : expand(lowered);
  return rewritten(goal, terms, 'trigEven', (sheet) => {
    const used = W.list(...identities.map(([left, right]) => identity(sheet, left, right)));
    sheet.rewrite('integral.trig.halfAngle', { identity: used }, lowered);
    sheet.rewrite('integral.step.expand', {}, terms);
  });
}

/** Puts `right` for `count` squares of `left`, beside the factor `rest`, and multiplies out. */
function swapSquares(goal, left, right, count, rest) {
  const swapped = C.mul(power(right, count), rest);
  const terms = C.add(...C.termsOf(expand(swapped)).map(compactTrig));
  return rewritten(goal, terms, 'trigIdentity', (sheet) => {
    sheet.rewrite('integral.trig.identity', { identity: identity(sheet, square(left), right) }, swapped);
    sheet.rewrite('integral.step.expand', {}, terms);
  });
}

/** secⁿ for odd n: parts with dv = sec², after which the integral comes back. Likewise cscⁿ. */
function oddSecant(goal, secant, tangent, tangentSquared, n) {
  const u = power(secant, n - 2);
  const v = C.mul(tangent, C.div(square(secant), differentiate(tangent, X)));
  const left = C.mul(v, differentiate(u, X));
  const [coefficient] = splitConstant(left);
  return returning(goal, {
    stages: [{ u, dv: square(secant), v }],
    remainder: expand(C.mul(coefficient, u, tangentSquared)),
    identity: (sheet) => identity(sheet, square(tangent), tangentSquared),
  });
}

function byIdentity(goal, functions, { sign }, m, n) {
  const { sin, cos, tan, cot, sec, csc } = functions;
  const tanSquared = C.add(C.mul(sign, C.sub(square(sec), C.ONE)));
  const cotSquared = C.sub(square(csc), sign);
  if (m + n === 0)
    return m > 0
      ? swapSquares(goal, tan, tanSquared, 1, power(tan, m - 2))
      : swapSquares(goal, cot, cotSquared, 1, power(cot, n - 2));
  if (m === 0) return oddSecant(goal, sec, tan, tanSquared, -n);
  if (n === 0) return oddSecant(goal, csc, cot, cotSquared, -m);
  if (m > 0 && m + n < 0) return swapSquares(goal, tan, tanSquared, m / 2, power(sec, -m - n));
  if (n > 0 && m + n < 0) return swapSquares(goal, cot, cotSquared, n / 2, power(csc, -m - n));
  if (m > 0) return swapSquares(goal, sin, C.add(C.mul(sign, C.sub(C.ONE, square(cos)))), m / 2, power(cos, n));
  if (n > 0) return swapSquares(goal, cos, C.sub(C.ONE, C.mul(sign, square(sin))), n / 2, power(sin, m));
  const one = C.add(square(cos), C.mul(sign, square(sin)));
  const split = C.add(compactMonomial(functions, m, n + 2), C.mul(sign, compactMonomial(functions, m + 2, n)));
  return rewritten(goal, split, 'trigIdentity', (sheet) => {
    const quotient = C.mul(one, power(sin, m), power(cos, n));
    sheet.rewrite('integral.trig.identity', { identity: identity(sheet, C.ONE, one) }, quotient);
    sheet.rewrite('integral.step.divideTerms', {}, split);
  });
}

export function trigPowers(goal) {
  const monomial = asMonomial(goal.f);
  if (!monomial || !isLinear(monomial.angle)) return undefined;
  const [m, n] = [monomial.m, monomial.n].map(Q.toNumber);
  if (Math.abs(m) + Math.abs(n) > MAX_POWER) return undefined;
  const functions = functionsOf(monomial.family, monomial.angle);
  if (!Number.isInteger(m) || !Number.isInteger(n)) return saveFactor(goal, functions, monomial);

  const compact = compactMonomial(functions, m, n);
  const isPlain = (m >= 0 && n >= 0) || m * n === 0 || m + n === 0;
  const isQuotient = m + n === 0 && Math.abs(m) === 1;
  const wanted = isQuotient ? C.mul(power(functions.sin, m), power(functions.cos, n)) : compact;
  if (isPlain && !C.equals(wanted, goal.f)) return rewrittenBy(goal, wanted, 'rewrite', 'integral.trig.definitions');
  if (Math.abs(m) + Math.abs(n) < 2) return undefined;
  if (isEvenCount(m) && isEvenCount(n)) return halveAngles(goal, functions, monomial, m, n);
  if (m + n === 0 && !isQuotient) return byIdentity(goal, functions, monomial.family, m, n);
  return saveFactor(goal, functions, monomial) ?? byIdentity(goal, functions, monomial.family, m, n);
}

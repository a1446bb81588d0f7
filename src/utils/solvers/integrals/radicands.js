// Rewrites roots: factors out of a radicand, and roots out of a denominator.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { asRationalFunction, splitCommonFactor } from '../../algebra/fractions.js';
import * as P from '../../algebra/polynomial.js';
import { lowestTerms, repeatedFactors } from './lowestTerms.js';
import { rewritten, rewrittenBy } from './plans.js';
import {
  X,
  firstFound,
  hasPart,
  isRational,
  isRoot,
  isSquareRoot,
  partsWhere,
  polynomialOf,
  powerOf,
  replaceParts,
  splitConstant,
} from './shapes.js';
import { signOf } from './signs.js';
import { compactTrig, isWave } from './trigForms.js';

/** A radicand as a constant and [{base, power}]. */
function factorsOfRadicand(radicand) {
  const fraction = isRational(radicand) && asRationalFunction(radicand, X);
  if (!fraction) {
    const [constant, rest] = splitConstant(radicand.kind === 'add' ? C.mul(...splitCommonFactor(radicand)) : radicand);
    const factors = C.factorsOf(rest).map((factor) =>
      C.isInteger(C.exponentOf(factor))
        ? { base: C.baseOf(factor), power: powerOf(factor) }
        : { base: factor, power: 1 },
    );
    return { constant, factors };
  }
  if (!fraction.numerator.length) return { constant: C.ZERO, factors: [] };
  const shared = P.gcd(fraction.numerator, fraction.denominator);
  const [top, bottom] = [fraction.numerator, fraction.denominator].map((p) =>
    repeatedFactors(P.divide(p, shared).quotient),
  );
  const listed = ({ parts }, sign) =>
    parts.map(({ factor, power }) => ({ base: polynomialOf(factor), power: sign * power }));
  return { constant: C.num(Q.div(top.content, bottom.content)), factors: [...listed(top, 1), ...listed(bottom, -1)] };
}

const raised = (base, power, exponent) => C.pow(base, C.mul(C.num(power), exponent));

/** An even root keeps the factors whose signs are unknown together under it. */
function evenRoot(goal, { constant, factors }, exponent) {
  const outside = [];
  const inside = [];
  let scale = constant;
  for (const { base, power } of factors) {
    const sign = power % 2 === 0 ? 0 : signOf(base, goal);
    if (
      sign === undefined ||
      (sign && power === 1 && factors.every((other) => other.power > 0 || other.power % 2 === 0))
    )
      inside.push({ base, power });
    else outside.push(raised(sign ? C.add(C.mul(C.num(sign), base)) : C.abs(base), power, exponent));
    if (sign < 0 && !inside.some((kept) => kept.base === base)) scale = C.neg(scale);
  }
  if (inside.length === 2 && (exponent.value.d > 2 || inside.every(({ base }) => isWave(base)))) {
    const [a, b] = isWave(inside[0].base) ? inside.reverse() : inside;
    const ratio = compactTrig(C.mul(C.num(C.constantSign(scale)), C.div(a.base, b.base)));
    const size = C.pow(C.abs(scale), exponent);
    return C.mul(
      ...outside,
      size,
      raised(ratio, a.power, exponent),
      raised(C.abs(b.base), a.power + b.power, exponent),
    );
  }
  const kept = inside.length === 1 && C.baseOf(inside[0].base).kind !== 'add' ? inside[0].power : 1;
  const pulled = inside.map(({ base, power }) => raised(C.abs(base), power - kept, exponent));
  const rest = expand(C.mul(scale, ...inside.map(({ base }) => C.pow(base, C.num(kept)))));
  return C.mul(...outside, ...pulled, C.pow(rest, exponent));
}

/** Takes repeated factors and denominators out of a root. */
export const simplifyRoot = (goal) =>
  firstFound(partsWhere(goal.f, isRoot), ({ args: [radicand, index] }) => {
    if (radicand.kind === 'sym' || radicand.kind === 'fn') return undefined;
    const factored = factorsOfRadicand(radicand);
    const { constant, factors } = factored;
    const comesApart = factors.length > 1 && !Q.hasEvenDenominator(index.value);
    if (factors.every(({ power }) => power === 1) && radicand.kind === 'add' && !comesApart) return undefined;
    const g = replaceParts(goal.f, (part) => {
      if (!isRoot(part) || !C.equals(part.args[0], radicand)) return undefined;
      const exponent = part.args[1];
      if (Q.hasEvenDenominator(exponent.value)) return evenRoot(goal, factored, exponent);
      return C.mul(C.pow(constant, exponent), ...factors.map(({ base, power }) => raised(base, power, exponent)));
    });
    return C.equals(g, goal.f) ? undefined : rewrittenBy(goal, g, 'rewrite', 'integral.root.simplify', { radicand });
  });

/** √a·√b is √(ab) wherever both are defined. */
export function mergeRoots(goal) {
  const roots = C.factorsOf(goal.f).filter((factor) => isSquareRoot(factor) && isRational(factor.args[0]));
  if (roots.length < 2) return undefined;
  const merged = C.pow(expand(C.mul(...roots.map(C.baseOf))), C.neg(C.HALF));
  const g = C.mul(goal.f, merged, ...roots.map((root) => C.sqrt(root.args[0])));
  return rewrittenBy(goal, g, 'rewrite', 'integral.step.laws');
}

/** Multiplies above and below by the conjugate of a denominator that holds a square root. */
export const rootConjugate = (goal) =>
  firstFound(C.factorsOf(goal.f), (factor) => {
    const sum = C.baseOf(factor);
    if (sum.kind !== 'add' || !C.isInteger(C.exponentOf(factor)) || powerOf(factor) > 0) return undefined;
    const root = sum.args.flatMap(C.factorsOf).find(isSquareRoot);
    if (!root) return undefined;
    const hasRoot = (term) =>
      C.factorsOf(term).some((part) => isSquareRoot(part) && C.equals(part.args[0], root.args[0]));
    const conjugate = C.add(...sum.args.map((term) => (hasRoot(term) ? C.neg(term) : term)));
    const upright = conjugate.args.every(C.looksNegative) ? C.neg(conjugate) : conjugate;
    const product = expand(C.mul(sum, upright));
    if (C.isZero(product) || hasPart(product, (part) => isRoot(part) && C.equals(part.args[0], root.args[0])))
      return undefined;
    const g = C.mul(C.div(goal.f, factor), C.pow(C.div(product, upright), factor.args[1]));
    return rewritten(goal, g, 'rewrite', (sheet) =>
      sheet.rewrite('integral.step.conjugate', { conjugate: upright }, g),
    );
  });

/** The same integrand as one fraction, where that is shorter. */
export function shorterFraction(goal) {
  const g = lowestTerms(goal.f);
  const isShorter = C.size(splitConstant(g)[1]) < C.size(goal.f) || goal.f.kind === 'add';
  return isShorter && g.kind !== 'add' ? rewrittenBy(goal, g, 'rewrite', 'integral.fraction.single') : undefined;
}

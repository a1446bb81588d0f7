// x = a sin θ, a tan θ or a sec θ, which turn a sum or a difference of squares into one square.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import * as W from '../../expr/written.js';
import { slot, substituted } from './changeOfVariable.js';
import { lowestTerms } from './lowestTerms.js';
import {
  X,
  coefficients,
  hasPart,
  isLogOrInverse,
  isPolynomial,
  isPowerOfX,
  isRoot,
  isSquareRoot,
  isX,
  partsWhere,
  powerOf,
  replaceParts,
  square,
} from './shapes.js';
import { ALL_REALS } from './signs.js';
import { CIRCULAR, compactTrig, fromSineAndCosine, functionsOf, roleOf, trigCallsIn } from './trigForms.js';
import { inAngle } from './trigIdentities.js';
import { identity, termsInOrder } from './worksheet.js';

const ANGLE = functionsOf(CIRCULAR, X);
const RIGHT_HALF = [-Math.PI / 2, Math.PI / 2];
const HIGHEST_DENOMINATOR_POWER = 3;

/**
 * For the quadratic c + bx², with a = √|c| and `leg` = √|b|·x: x is a multiple of `put`, and the root is a·`root`.
 * `sides` gives the right triangle's [opposite, adjacent, hypotenuse].
 */
const FORMS = {
  sin: { root: 'cos', undo: 'asin', range: RIGHT_HALF, sides: (leg, root, a) => [leg, root, a] },
  cos: { root: 'sin', undo: 'acos', range: [0, Math.PI], sides: (leg, root, a) => [root, leg, a] },
  tan: { root: 'sec', undo: 'atan', range: RIGHT_HALF, sides: (leg, root, a) => [leg, a, root] },
  sec: { root: 'tan', undo: 'asec', range: ALL_REALS, sides: (leg, root, a) => [root, a, leg] },
};

/** sin 2θ and tan(θ/2) in terms of θ itself. */
const inWholeAngle = (a) =>
  replaceParts(a, (part) => {
    const [shift, slope] = (roleOf(part) && coefficients(part.args[0], 1)) || [];
    if (!slope) return undefined;
    if (C.isInteger(slope)) return inAngle(part, C.ONE);
    const isHalfTangent = part.name === 'tan' && C.isZero(shift) && C.equals(slope, C.HALF);
    return isHalfTangent ? C.div(ANGLE.sin, C.add(C.ONE, ANGLE.cos)) : undefined;
  });

const hasBareAngle = (a) => isX(a) || (!roleOf(a) && a.args.some(hasBareAngle));

const singleAngles = (term) => (inWholeAngle(term) === term ? [term] : termsInOrder(expand(inWholeAngle(term))));

function substituteAngle(goal, quadratic, put) {
  const [c, , b] = coefficients(quadratic, 2);
  const { root, undo, range, sides } = FORMS[put];
  const a = C.sqrt(C.abs(c));
  const leg = C.mul(C.sqrt(C.abs(b)), X);
  const x = C.mul(C.div(a, C.sqrt(C.abs(b))), ANGLE[put]);
  const rootInAngle = C.mul(a, ANGLE[root]);
  const [opposite, adjacent, hypotenuse] = sides(leg, C.sqrt(quadratic), a);
  const ratio = (call) => fromSineAndCosine(call, C.div(opposite, hypotenuse), C.div(adjacent, hypotenuse));
  const angle = C.fn(undo, C.div(put === 'sec' ? C.abs(leg) : leg, a));
  // For negative x, θ lies in the third quadrant, where tan θ is positive too. The answer differs by a constant.
  const halfTurn = C.mul(C.HALF, C.PI, C.sub(C.ONE, C.div(X, C.abs(X))));

  const withValues = (forX, forRoot) =>
    replaceParts(goal.f, (part) => {
      if (put !== 'sec' && C.equals(part, angle)) return X;
      if (isX(part)) return forX;
      return C.equals(C.baseOf(part), quadratic) ? C.pow(forRoot, C.mul(C.TWO, C.exponentOf(part))) : undefined;
    });
  const inAngles = withValues(x, rootInAngle);
  if (hasPart(inAngles, (part) => isRoot(part) || isLogOrInverse(part))) return undefined;
  const slope = differentiate(x, X);
  const inX = (term) =>
    replaceParts(term, (part) => (isX(part) ? angle : roleOf(part) && isX(part.args[0]) ? ratio(part) : undefined));

  return substituted(goal, {
    inner: put === 'sec' ? C.add(angle, halfTurn) : angle,
    integrand: compactTrig(lowestTerms(C.mul(inAngles, slope))),
    range,
    method: 'trigSubstitution',
    letters: ['θ', 'φ', 'α'],
    raw: () => ({ template: withValues(slot(0), slot(1)), values: [x, rootInAngle], slope }),
    back: (term) => singleAngles(term).map(inX),
    introduce(outer, next) {
      const put = W.eq(outer.symbol, next.show(x));
      const facts = W.lines(put, W.eq(outer.differential(C.ONE), next.differential(slope)));
      const inAngleAlone = { variable: next.letter, where: { [outer.letter]: next.show(x) } };
      outer.note('integral.trigSubstitution.choose', { quadratic, put }, facts, inAngleAlone);
      const substitutedIn = next.show(expand(C.substitute(quadratic, X, x)));
      const squares = W.eq(outer.show(quadratic), substitutedIn, next.show(square(rootInAngle)));
      outer.note('integral.trigSubstitution.square', {}, squares, inAngleAlone);
      if (hasPart(goal.f, isRoot)) {
        const params = { theta: next.symbol, positive: next.show(ANGLE[root]) };
        outer.note(
          'integral.trigSubstitution.root',
          params,
          W.eq(outer.show(C.sqrt(quadratic)), next.show(rootInAngle)),
        );
      }
    },
    writeBack(outer, next, terms, restore) {
      const single = terms.flatMap(singleAngles);
      const others = trigCallsIn(C.add(...terms)).filter((call) => inWholeAngle(call) !== call);
      const identities = others.map((call) => identity(next, call, inWholeAngle(call)));
      if (others.length) next.finish('integral.trig.oneAngle', { identity: W.list(...identities) }, single);
      const calls = trigCallsIn(C.add(...single));
      if (calls.length) {
        const ratios = calls.map((call) => W.eq(next.show(call), outer.show(inX(call))));
        const params = { theta: next.symbol, opposite, adjacent, hypotenuse };

        outer.note('integral.trigSubstitution.triangle', params, W.lines(...ratios));
      }
      if (!single.some(hasBareAngle))
        return outer.finish('integral.substitution.rewrite', { u: outer.symbol }, restore(single));
      return outer.finish('integral.substitution.back', { u: next.symbol, inner: angle }, restore(single));
    },
  });
}

function byQuadratic(goal, quadratic) {
  const [c, middle, b] = coefficients(quadratic, 2) ?? [];
  if (!b || !C.isZero(middle)) return undefined;
  const [cSign, bSign] = [c, b].map(C.constantSign);
  if (cSign > 0 && bSign < 0)
    return substituteAngle(goal, quadratic, C.contains(goal.f, C.fn('acos', X)) ? 'cos' : 'sin');
  return cSign && bSign > 0 ? substituteAngle(goal, quadratic, cSign > 0 ? 'tan' : 'sec') : undefined;
}

/** A power of x, or a polynomial, times a power of √(c + bx²), or over a power of c + bx². */
export function trigSubstitution(goal) {
  const [factor, ...others] = C.factorsOf(goal.f).filter((part) => !isPowerOfX(part) && !isPolynomial(part));
  if (!factor || others.length) return undefined;
  const signs = coefficients(C.baseOf(factor), 2)?.map(C.constantSign) ?? [];
  const power = -powerOf(factor);
  const isRepeated = signs[0] > 0 && signs[2] > 0 && power >= 2 && power <= HIGHEST_DENOMINATOR_POWER;
  return isSquareRoot(factor) || (isRepeated && Number.isInteger(power))
    ? byQuadratic(goal, factor.args[0])
    : undefined;
}

/** Wherever else such a root, or an inverse function that the substitution undoes, occurs. */
export function anyTrigSubstitution(goal) {
  const [root] = partsWhere(goal.f, isSquareRoot);
  if (root) return byQuadratic(goal, root.args[0]);
  const [call] = partsWhere(goal.f, (part) => ['asin', 'acos', 'atan'].includes(part.name) && isX(part.args[0]));
  return call && byQuadratic(goal, (call.name === 'atan' ? C.add : C.sub)(C.ONE, square(X)));
}

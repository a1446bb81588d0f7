// Substitutions that remove roots.
import { ifDefined } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import * as W from '../../expr/written.js';
import { substituted } from './changeOfVariable.js';
import { coreOf, solveRatio, withCore, withPolynomial } from './inTermsOf.js';
import { lowestTerms } from './lowestTerms.js';
import {
  U,
  X,
  backToX,
  commonDenominator,
  firstFound,
  hasPart,
  hasX,
  isLinear,
  isRoot,
  isX,
  partsWhere,
  replaceParts,
} from './shapes.js';
import { signOf } from './signs.js';

const MAX_INDEX = 60;

/** Each expression under a root as {base, index}, with the index of a root of which all its others are powers. */
export function radicandsOf(f) {
  const roots = partsWhere(f, isRoot);
  const bases = [...new Map(roots.map(({ args }) => [args[0].key, args[0]])).values()];
  const indexOf = (base) =>
    commonDenominator(roots.filter(({ args }) => C.equals(args[0], base)).map(({ args }) => args[1].value));
  return bases.map((base) => ({ base, index: indexOf(base) })).filter(({ index }) => index <= MAX_INDEX);
}

/** `a` with `root` for the index-th root of `base`. */
export const withRoot = (a, { base, index }, root) =>
  replaceParts(a, (part) =>
    C.equals(C.baseOf(part), base) && C.isNum(C.exponentOf(part))
      ? C.pow(root, C.mul(C.exponentOf(part), C.num(index)))
      : undefined,
  );

/** u = inner, under which the function `core` of x equals `value`, and f/core′ is `quotient`. Both are in U. */
export function removeRoot(goal, { inner, core, value, quotient, rule = 'integral.root.letter' }) {
  const slope = lowestTerms(differentiate(backToX(value), X));
  return substituted(goal, {
    inner,
    integrand: lowestTerms(C.mul(backToX(quotient), slope)),
    raw: () => ({ template: backToX(quotient), slope }),
    method: 'rationalizing',
    introduce(outer, next) {
      const solved = [outer.show(core), next.show(backToX(value))];
      const differentials = [outer.differential(differentiate(core, X)), next.differential(slope)];
      const params = { u: next.symbol, inner };
      // Each equation starts with the side that has the smaller domain, unless it can be read with u as the variable.
      if (isX(core)) {
        const options = { variable: next.letter, where: { [outer.letter]: solved[1] } };
        outer.note(rule, params, W.lines(W.eq(...solved), W.eq(...differentials)), options);
      } else outer.note(rule, params, W.lines(W.eq(...solved.reverse()), W.eq(...differentials.reverse())));
    },
  });
}

/** u = ⁿ√base */
function rootAsLetter(f, radicand) {
  const { base, index } = radicand;
  const power = C.pow(U, C.num(index));
  const inner = C.pow(base, C.ratio(1, index));
  const rest = withRoot(f, radicand, U);
  const x = solveRatio(base, power);
  if (x) return { inner, core: X, value: x, quotient: C.substitute(rest, X, x) };
  const { shift, scale, core = base } = coreOf(base) ?? {};
  const value = shift ? C.div(C.sub(power, shift), scale) : power;
  const divided = C.div(rest, differentiate(core, X));
  const quotient = shift ? withCore(divided, core, value) : withPolynomial(divided, base, value);
  return quotient && { inner, core, value, quotient };
}

/** ⁿ√(a + b·h) beside a root of h itself, as in Chebyshev's binomials and √(x + 1)/√(x − 1): u = ⁿ√h/ⁿ√(a + bh). */
function rootRatio(goal, radicand, { core, root, shift, scale }) {
  const { base, index } = radicand;
  const power = C.pow(U, C.num(index));
  const value = C.div(C.mul(shift, power), C.sub(C.ONE, C.mul(scale, power)));
  const divided = C.div(withRoot(goal.f, radicand, C.div(root, U)), differentiate(core, X));
  const inner = C.div(root, C.pow(base, C.ratio(1, index)));
  if (core.kind !== 'add') {
    const quotient = withCore(divided, core, value);
    return quotient && { inner, core, value, quotient };
  }
  const line = coreOf(core);
  const x = C.div(C.sub(value, line.shift), line.scale);
  return {
    inner,
    core: X,
    value: backToU(lowestTerms(backToX(x))),
    quotient: C.substitute(C.mul(divided, line.scale), X, x),
  };
}

const backToU = (a) => C.substitute(a, X, U);

function ratiosFor(goal, radicand, radicands) {
  const { base, index } = radicand;
  const { shift, scale, core } = coreOf(base) ?? {};
  if (!core || C.isZero(shift)) return [];
  const other = isLinear(base) && radicands.find((next) => next !== radicand && isLinear(next.base));
  if (other) {
    const ratio = C.div(scale, coreOf(other.base).scale);
    const root = C.pow(other.base, C.ratio(1, index));
    return [{ core: other.base, root, scale: ratio, shift: C.sub(base, C.mul(ratio, other.base)) }];
  }
  if (!C.isNum(C.exponentOf(core)) || !isX(C.baseOf(core))) return [];
  const exponent = Q.div(C.exponentOf(core).value, Q.of(index));
  const isSafe = !Q.hasEvenDenominator(exponent) || signOf(X, goal) > 0;
  return isSafe && !isX(core) ? [{ core, root: C.pow(X, C.num(exponent)), shift, scale }] : [];
}

const isRootFree = ({ quotient }) => !hasX(quotient) && !hasPart(backToX(quotient), isRoot);

function removeAllRoots(goal, build) {
  const change = ifDefined(build);
  return change && isRootFree(change) ? removeRoot(goal, change) : undefined;
}

/** u is the root itself, after which no root is left. */
export const rationalize = (goal) =>
  firstFound(radicandsOf(goal.f), (radicand) => removeAllRoots(goal, () => rootAsLetter(goal.f, radicand)));

/** u is a ratio of roots. Square roots have shorter ways, so `lowestIndex` lets those be tried first. */
export const rationalizeByRatio = (lowestIndex) => (goal) => {
  const radicands = radicandsOf(goal.f);
  return firstFound(
    radicands.filter(({ index }) => index >= lowestIndex),
    (radicand) =>
      firstFound(ratiosFor(goal, radicand, radicands), (ratio) =>
        removeAllRoots(goal, () => rootRatio(goal, radicand, ratio)),
      ),
  );
};

/** A substitution that removes one root of several. */
export const removeOneRoot = (goal) =>
  firstFound(radicandsOf(goal.f), (radicand) => {
    const change = ifDefined(() => rootAsLetter(goal.f, radicand));
    const rootCount = (a) => radicandsOf(a).length;
    if (!change || hasX(change.quotient)) return undefined;
    const isProgress = rootCount(backToX(change.quotient)) < rootCount(goal.f);
    return isProgress ? removeRoot(goal, change) : undefined;
  });

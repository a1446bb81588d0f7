// The dominant term comes out of each sum, and leaves a bracket that tends to a plain number.
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { avoidsZero, isBounded } from './bounds.js';
import { isProductForm } from './form.js';
import { hasValue, isNonZero } from './outcome.js';
import { above, below, cancel, canonicalFactor, factorsOf, inverted, productOf, termsOf } from './product.js';

function outgrows(a, b, approach) {
  const ratio = C.div(a, b);
  if (C.isConstant(ratio)) return false;
  const power = C.equals(C.baseOf(ratio), approach.x) ? C.toNumber(C.exponentOf(ratio)) : NaN;
  return Number.isNaN(power)
    ? Math.abs(approach.peek(toWritten(ratio))) === Infinity
    : power > 0 === approach.isInfinite;
}

/** Splits expressions into {scale, rest}: a canonical size, and written factors that stay finite. */
function createSplitter(goal) {
  const { approach } = goal;
  const negativeRoots = [];

  function ofSum(sum) {
    const terms = termsOf(sum).map((term) => ofProduct(factorsOf(term)));
    const scale = terms
      .map((term) => term.scale)
      .reduce((best, next) => (outgrows(next, best, approach) ? next : best));
    if (C.isOne(scale)) return undefined;
    const bracket = W.add(...terms.map((term) => joined(C.div(C.mul(term.scale, term.number), scale), term.rest)));
    const goes = goal.tendencyOf(bracket);
    return isNonZero(goes) || (isBounded(goes) && avoidsZero(goes)) ? { scale, bracket } : undefined;
  }

  function ofRoot(root, exponent) {
    const { number, scale: innerScale, rest, taken } = ofProduct(factorsOf(root.args[0]));
    const inner = taken.length > 0 && { scale: innerScale, bracket: joined(number, rest) };
    if (!inner || (exponent.value.d % 2 === 0 && approach.signOf(toWritten(inner.scale)) !== 1)) return undefined;
    const size = C.pow(inner.scale, exponent);
    const sign = approach.signOf(W.sym(approach.variable));
    const scale = sign ? C.substitute(size, C.abs(approach.x), C.mul(C.num(sign), approach.x)) : size;
    const withBase = (base) => ({ ...root, args: [base, ...root.args.slice(1)] });
    if (sign < 0 && scale !== size)
      negativeRoots.push(W.eq(withBase(toWritten(inner.scale)), toWritten(size), toWritten(scale)));
    return { scale, bracket: withBase(inner.bracket) };
  }

  function ofBase(base) {
    if (base.type === 'add') return ofSum(base);
    const isRoot = base.name === 'sqrt' || base.name === 'cbrt' || base.type === 'pow';
    const exponent = isRoot && (base.args[1] ? toCanonical(base.args[1]) : C.ratio(1, base.name === 'sqrt' ? 2 : 3));
    return exponent && C.isNum(exponent) ? ofRoot(base, exponent) : undefined;
  }

  /** `taken` are the scales that came out of sums, and `loose` the factors that were left as they are. */
  function ofProduct(factors) {
    const [taken, loose, rest] = [[], [], []];
    for (const factor of factors) {
      const { base, power } = factor;
      const goes = mentions(base, approach.variable) && goal.tendencyOf(base);
      const stays = goes && (isNonZero(goes) || isBounded(goes));
      const split = goes && !stays && ofBase(base);
      if (split) taken.push({ scale: split.scale, power });
      (split || stays ? rest : loose).push(split ? { base: split.bracket, power } : factor);
    }
    const sizes = [...taken.map(({ scale, power }) => C.pow(scale, C.num(power))), ...loose.map(canonicalFactor)];
    const [number, scale] = C.splitConstant(C.mul(...sizes), approach.x);
    return { number, scale, rest, taken, loose };
  }
  return { ofProduct, negativeRoots };
}

const joined = (size, rest) => productOf([...factorsOf(toWritten(size)), ...rest]);

function takeOut(goal, mustDecide) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) && found.form !== '∞−∞' && found.kind !== 'unknown') return undefined;
  const { ofProduct, negativeRoots } = createSplitter(goal);
  const { number, scale, rest, taken, loose } = ofProduct(factorsOf(tree));
  const cancelsInside = ({ base }) => base.type === 'add' && mentions(base, approach.variable);
  if (taken.length === 0 || loose.some(cancelsInside)) return undefined;
  const isExponential = C.factorsOf(scale).every((part) => C.isConstant(C.baseOf(part)));
  if (mustDecide && !isExponential && !hasValue(goal.lawsFor(toWritten(scale)))) return undefined;

  const d = approach.derive(tree);
  if (negativeRoots.length)
    d.note('limit.negativeRoot', { variable: W.sym(approach.variable), identity: negativeRoots[0] });
  const terms = [...new Map(taken.map((each) => [each.scale.key, toWritten(each.scale)])).values()];
  const outside = [...loose, ...taken.flatMap((each) => factorsOf(toWritten(each.scale), each.power))];
  const [top, bottom] = [above(outside), below(outside)].map((row) => cancel(row).factors);
  d.step(
    'limit.dominant',
    { terms: W.list(...terms) },
    approach.limit(productOf([...top, ...inverted(bottom), ...rest])),
  );
  const size = C.mul(number, scale);
  const count = [...top, ...bottom].filter(({ base }) => mentions(base, approach.variable)).length;
  if (C.isOne(scale) || count > C.factorsOf(scale).length)
    d.step('limit.cancelDominant', { result: toWritten(size) }, approach.limit(joined(size, rest)));
  return goal.carryOn(d, 'dominant');
}

/** For a limit at infinity that the dominant terms decide by themselves. */
export const decisiveDominantTerm = (goal) => (goal.approach.isInfinite ? takeOut(goal, true) : undefined);
export const dominantTerm = (goal) => takeOut(goal, false);

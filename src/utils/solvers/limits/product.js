// A written product or quotient as a list of {base, power}, with a negative power below the bar.
// The bases stay as the student wrote them, which the canonical tree would not allow.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';

const MINUS = W.num(-1);

function wholeValue(tree) {
  if (tree.type === 'neg') return -wholeValue(tree.args[0]);
  return tree.type === 'num' && tree.value.d === 1 ? tree.value.n : NaN;
}

export function factorsOf(tree, power = 1) {
  const [a, b] = tree.args;
  if (tree.type === 'mul') return tree.args.flatMap((factor) => factorsOf(factor, power));
  if (tree.type === 'div') return [...factorsOf(a, power), ...factorsOf(b, -power)];
  if (tree.type === 'neg') return [{ base: MINUS, power }, ...factorsOf(a, power)];
  if (tree.type === 'pow' && wholeValue(b)) return factorsOf(a, power * wholeValue(b));
  return wholeValue(tree) === 1 ? [] : [{ base: tree, power }];
}

export const above = (factors) => factors.filter(({ power }) => power > 0);
export const inverted = (factors) => factors.map(({ base, power }) => ({ base, power: -power }));
/** The factors below the bar, with positive powers. */
export const below = (factors) => above(inverted(factors));

function row(factors) {
  const rank = ({ base }) => (base.type === 'num' ? 0 : base.type === 'const' ? 1 : base.type === 'sym' ? 2 : 3);
  const ordered = [0, 1, 2, 3].flatMap((place) => factors.filter((factor) => rank(factor) === place));
  const raised = ordered.map(({ base, power }) => (power === 1 ? base : W.pow(base, W.num(power))));
  return raised.length ? W.mul(...raised) : W.num(1);
}

export function productOf(factors) {
  const signs = factors.filter(({ base, power }) => base === MINUS && power % 2 !== 0).length;
  const rest = factors.filter(({ base }) => base !== MINUS);
  const bottom = below(rest);
  const size = bottom.length ? W.div(row(above(rest)), row(bottom)) : row(rest);
  return signs % 2 ? W.neg(size) : size;
}

/** Puts the factors of `change(factor)` in each factor's place, wherever that gives a tree. */
export const replaceFactors = (factors, change) =>
  factors.flatMap((factor) => {
    const tree = change(factor);
    return tree ? factorsOf(tree, factor.power) : [factor];
  });

export const canonicalFactor = ({ base, power }) => C.pow(toCanonical(base), C.num(power));

/** Merges the numbers and the powers of each base. `merged` lists the bases that stood more than once. */
export function cancel(factors) {
  let number = Q.ONE;
  const groups = new Map();
  for (const factor of factors) {
    const value = toCanonical(factor.base);
    if (C.isNum(value)) number = Q.mul(number, Q.pow(value.value, factor.power));
    else groups.set(C.baseOf(value).key, [...(groups.get(C.baseOf(value).key) ?? []), factor]);
  }
  const merged = [];
  const kept = [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    merged.push(C.baseOf(toCanonical(group[0].base)));
    return factorsOf(toWritten(C.mul(...group.map(canonicalFactor))));
  });
  return { factors: [...factorsOf(W.num(number)), ...kept], merged };
}

export const termsOf = (tree) => (tree.type === 'add' ? tree.args.flatMap(termsOf) : [tree]);
export const negated = (term) => (term.type === 'neg' ? term.args[0] : W.neg(term));

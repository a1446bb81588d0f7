// Fractions in a sum go over one denominator, so that what cancels can be seen.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { factor, splitFraction } from '../../algebra/fractions.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { countNodes, replace } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { isProductForm } from './form.js';
import { isNonZero } from './outcome.js';
import { factorsOf, productOf, termsOf } from './product.js';

function commonDenominator(denominators) {
  const highest = new Map();
  for (const part of denominators.flatMap(C.factorsOf).filter((each) => !C.isNum(each))) {
    const key = C.isNum(C.exponentOf(part)) ? C.baseOf(part).key : part.key;
    const power = (each) => C.toNumber(C.exponentOf(each));
    if (!highest.has(key) || power(part) > power(highest.get(key))) highest.set(key, part);
  }
  const multiple = denominators.map((each) => Q.inverse(C.coefficientOf(each))).reduce(Q.commonFactor);
  return C.mul(C.num(Q.inverse(multiple)), ...highest.values());
}

function overOneDenominator(sum, x) {
  const fractions = termsOf(sum).map((term) => splitFraction(toCanonical(term)));
  if (fractions.every(([, bottom]) => C.isConstant(bottom))) return undefined;
  const bottoms = fractions.map(([, bottom]) => factor(bottom, x));
  const denominator = commonDenominator(bottoms);
  const tops = fractions.map(([top], i) => C.mul(top, C.div(denominator, bottoms[i])));
  return { sum, tops, denominator: toWritten(denominator) };
}

export function combineFractions(goal) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) && found.form !== '∞−∞') return undefined;
  const sums = factorsOf(tree)
    .filter(({ base }) => base.type === 'add' && (base === tree || !isNonZero(goal.tendencyOf(base))))
    .map(({ base }) => overOneDenominator(base, approach.x))
    .filter(Boolean);
  if (sums.length === 0) return undefined;

  const d = approach.derive(tree);
  let line = tree;
  for (const { sum, tops, denominator } of sums) {
    const top = W.add(...tops.map(toWritten));
    const collected = toWritten(expand(C.add(...tops)));
    line = replace(line, sum, W.div(top, denominator));
    d.step('limit.combine', { denominator }, approach.limit(line));
    if (countNodes(collected) < countNodes(top)) line = replace(line, top, collected);
    d.step('limit.expand', {}, approach.limit(line));
  }
  if (tree.type !== 'add') d.step('limit.oneFraction', {}, approach.limit(productOf(factorsOf(line))));
  return goal.carryOn(d, 'combine');
}

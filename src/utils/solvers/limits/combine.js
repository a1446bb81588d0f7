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
  return { tops, denominator: toWritten(denominator) };
}

export function combineFractions(goal) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) && found.form !== '∞−∞') return undefined;
  for (const { base } of factorsOf(tree)) {
    const isOpen = base.type === 'add' && (base === tree || !isNonZero(goal.tendencyOf(base)));
    const joined = isOpen && overOneDenominator(base, approach.x);
    if (!joined) continue;
    const { tops, denominator } = joined;
    const lineWith = (top) => replace(tree, base, W.div(top, denominator));
    const d = approach.derive(tree);
    const top = W.add(...tops.map(toWritten));
    d.step('limit.combine', { denominator }, approach.limit(lineWith(top)));
    const collected = toWritten(expand(C.add(...tops)));
    if (countNodes(collected) < countNodes(top)) d.step('limit.expand', {}, approach.limit(lineWith(collected)));
    const flat = productOf(factorsOf(d.line.args[0]));
    if (base !== tree) d.step('limit.oneFraction', {}, approach.limit(flat));
    return goal.carryOn(d, 'combine');
  }
  return undefined;
}

// Brings each term to one fraction of polynomials, from negative powers and fractions within fractions.
import { mapArgs, mentions, replace, some, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { commonDenominator, overDenominator, writeFraction } from './denominators.js';
import { asWritten, factorProduct, writeFactors } from './factors.js';
import { coefficientsIn, dividesBy, exponentOf, flatten, innermost, mapTerms, partsOf, splitFactors } from './terms.js';
import { sumOf } from './writer.js';

const ONE = W.num(1);

function withPositivePowers(tree, x) {
  const node = mapArgs(tree, (arg) => withPositivePowers(arg, x));
  if (node.type !== 'pow' || !mentions(node, x.name)) return node;
  const exponent = exponentOf(node);
  if (exponent > 0) return node;
  const base = node.args[0];
  return exponent === 0 ? ONE : W.div(ONE, exponent === -1 ? ungroup(base) : W.pow(base, W.num(-exponent)));
}

function asOneFraction(write, { negative, above, below }) {
  const [[top, upper], [bottom, lower]] = [above, below].map((factors) => splitFactors(factors, write.unknown));
  return writeFraction(write, negative ? C.neg(top) : top, upper, bottom, lower);
}

function raised(write, power) {
  const { negative, above, below } = partsOf(power.args[0]);
  const raise = (factors) => factors.map((factor) => W.pow(factor, power.args[1]));
  const isOdd = exponentOf(power) % 2 === 1;
  return asOneFraction(write, { negative: negative && isOdd, above: raise(above), below: raise(below) });
}

function addFractions(work, write, sum) {
  const x = write.unknown;
  const fractions = sum.args.map(partsOf).map((parts) => ({
    ...parts,
    denominator: factorProduct(parts.below, x, asWritten(x)),
  }));
  const common = commonDenominator(fractions);
  const below = write.multiple(common.constant, ...writeFactors(common.factors));
  const top = sumOf(fractions.map((fraction) => overDenominator(write, fraction, common)));
  const before = work.line;
  const [spelledOut, added] = [top, write.polynomial(coefficientsIn(top, x))].map((above) => W.div(above, below));
  const after = replace(before, sum, added);
  const { steps } = work
    .aside()
    .replace('equations.spellOut', {}, sum, spelledOut)
    .step('equations.collect', {}, after);
  work.step('equations.fractions.add', { sum, denominator: below }, after, {
    changed: [added],
    substeps: steps.length > 1 ? steps : undefined,
  });
}

const hasFractionBelow = (term) => some(term, (node) => node.type === 'div' && partsOf(node.args[1]).below.length > 0);

function isOneFraction(term) {
  const node = term.type === 'neg' ? ungroup(term.args[0]) : term;
  return node.type === 'div' && node.args.every((part) => partsOf(part).below.length === 0);
}

export function toSingleFractions(work, write) {
  const x = write.unknown;
  const [u, n] = [W.sym('u'), W.sym('n')];
  const hasZeroPower = some(work.line, (node) => node.type === 'pow' && mentions(node, x.name) && !exponentOf(node));
  const laws = [W.eq(W.pow(u, W.neg(n)), W.div(ONE, W.pow(u, n))), W.eq(W.pow(u, W.num(0)), ONE)];
  const law = W.list(...laws.slice(0, hasZeroPower ? 2 : 1));
  work.step('equations.fractions.negativePower', { law }, flatten(withPositivePowers(work.line, x)));

  for (;;) {
    const sides = work.line.args.map(ungroup);
    const isInner = (node) =>
      (node.type === 'add' || node.type === 'pow') && !(node.type === 'add' && sides.includes(node));
    const target = innermost(work.line, (node) => isInner(node) && dividesBy(node, x));
    if (!target) break;
    if (target.type === 'add') addFractions(work, write, target);
    else work.replace('equations.fractions.power', { power: target }, target, raised(write, target));
  }

  const needsWork = (term) => hasFractionBelow(term) || (dividesBy(term, x) && !isOneFraction(term));
  const rule = hasFractionBelow(work.line) ? 'equations.fractions.reciprocal' : 'equations.brackets.products';
  work.step(
    rule,
    {},
    mapTerms(work.line, (term) => (needsWork(term) ? asOneFraction(write, partsOf(term)) : term)),
  );
}

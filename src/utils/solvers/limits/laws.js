// Steps for a limit that the limit laws decide: substitution, basic limits and sign analysis.
import * as Q from '../../number/rational.js';
import { factor } from '../../algebra/fractions.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { mapArgs, plugIn, rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS, HEADING } from './approach.js';
import { isBounded } from './bounds.js';
import { hasValue, isFiniteLimit, isInfinite, outcomeTree } from './outcome.js';
import { above, below, factorsOf, productOf } from './product.js';

const U = W.sym('u');
const EVIDENT_LAWS = new Set(['sum', 'product', 'power', 'leading']);

const isSpecial = (part) => Boolean(part.law || part.worked || isBounded(part));
const isContinuous = (part) => !isSpecial(part) && part.parts.every(isContinuous);
/** Needs no step of its own, as 3x² + 1 growing with x. */
const isEvident = (part) => (!isSpecial(part) || EVIDENT_LAWS.has(part.law)) && part.parts.every(isEvident);
const valueList = (parts) =>
  W.list(...parts.map((part) => (part.kind === 'huge' ? W.plusMinus(W.INFINITY) : outcomeTree(part))));

export function noteSign(d, tree, sign, approach) {
  const factored = toWritten(factor(toCanonical(tree), approach.x));
  const product = factorsOf(factored).filter(({ base }) => base.type !== 'neg' && base.type !== 'num');
  const isClearer = tree.type === 'add' && (product.length > 1 || product[0]?.power > 1);
  const sides = isClearer ? [tree, '=', factored] : [tree];
  const line = W.relation(...sides, sign > 0 ? '>' : '<', W.num(0));
  d.note(`limit.sign.${approach.side}`, { part: tree, point: approach.point.tree }, line, ABOUT_LIMITS);
}

export function noteBounds(d, { node, low, high }) {
  const outwards = (value, round) => W.exactDecimal(Q.of(round(value * 100), 100));
  const [from, to] = [outwards(low, Math.floor), outwards(high, Math.ceil)];
  d.note('limit.law.bounded', { part: node }, W.relation(from, '≤', node, '≤', to), ABOUT_LIMITS);
}

/** The sentence of a tendency's law, after any note that it rests on. */
function sentence(d, { node, law, parts }, goal) {
  const { approach } = goal;
  const [first, second] = parts;
  if (law === 'overZero' || law === 'overInfinite') {
    const factors = factorsOf(node);
    const [top, bottom] = [productOf(above(factors)), productOf(below(factors))];
    const sign = law === 'overZero' && approach.signOf(bottom);
    if (sign) noteSign(d, bottom, sign, approach);
    const topGoes = goal.tendencyOf(top);
    if (isBounded(topGoes)) return ['limit.law.parts', {}];
    return [`limit.law.${law}`, { top: valueList([topGoes]), bottom }];
  }
  if (law === 'graph')
    return first && first.node.type !== 'sym' && node.type === 'fn'
      ? ['limit.law.graphOfInner', { inner: W.eq(U, first.node), value: valueList([first]), outer: W.fn(node.name, U) }]
      : ['limit.law.graph', { outer: node }];
  if (law === 'power' || (law === 'product' && parts.length === 1))
    return ['limit.law.power', { base: first.node, value: valueList([first]) }];
  if (law === 'largeBase' || law === 'smallBase')
    return [`limit.law.${law}`, { base: valueList([first]), exponent: valueList([second]) }];
  if (law === 'sumWithBounded') return ['limit.law.sumWithBounded', { part: parts.find(isInfinite).node }];
  if (!law || parts.some(isBounded)) return ['limit.law.parts', {}];
  const pieces = law === 'sum' ? parts : factorsOf(node).map((part) => goal.tendencyOf(productOf([part])));
  return [`limit.law.${law}`, { values: valueList(pieces) }];
}

/** Shows where one part goes, after whatever that rests on. */
export function notePart(d, part, goal) {
  if (isEvident(part)) return;
  if (part.worked) {
    d.note('limit.law.partFirst', {}, goal.approach.limit(part.node), HEADING);
    d.steps.push(...part.worked.steps);
    return;
  }
  if (isBounded(part)) return noteBounds(d, part);
  for (const inner of part.parts) notePart(d, inner, goal);
  if (EVIDENT_LAWS.has(part.law) && part.parts.filter(({ isConstant }) => !isConstant).length === 1) return;
  d.note(...sentence(d, part, goal), goal.approach.equation(part.node, part), ABOUT_LIMITS);
}

function workOut(d, outcome) {
  const value = outcomeTree(outcome);
  const halfway = mapArgs(d.line, (part) => toWritten(toCanonical(part)));
  const isStage = d.line.type !== 'neg' && !sameTree(halfway, d.line) && !sameTree(halfway, value);
  const substeps = isStage ? d.aside().note('limit.workOut', {}, W.eq(d.line, halfway, value)).steps : [];
  d.step('limit.workOut', {}, value, { substeps });
}

const outermostSpecial = (part) => (isSpecial(part) ? [part] : part.parts.flatMap(outermostSpecial));
const isVanishingFraction = (part) => part.law === 'overInfinite' && part.parts.every(isEvident);

function replaceParts(d, found, goal) {
  const { approach } = goal;
  const pieces = outermostSpecial(found);
  const fractions = pieces.filter(isVanishingFraction);
  const equations = fractions.map((piece) => approach.equation(piece.node, piece));
  if (fractions.length) d.note('limit.law.vanishing', {}, W.list(...equations), ABOUT_LIMITS);
  for (const piece of pieces.filter((each) => !isVanishingFraction(each))) {
    if (isEvident(piece)) d.note(...sentence(d, piece, goal), approach.equation(piece.node, piece), ABOUT_LIMITS);
    else notePart(d, piece, goal);
  }
  const replaced = rewrite(found.node, (node) => {
    const piece = pieces.find((each) => each.node === node);
    return piece && outcomeTree(piece);
  });
  d.step('limit.law.replace', {}, plugIn(replaced, approach.variable, approach.point.tree));
}

const firstWorked = (part) => part.worked ?? part.parts.map(firstWorked).find(Boolean);

export function byLaws(goal) {
  const { tree, approach, found } = goal;
  if (!hasValue(found)) return undefined;
  const d = approach.derive(tree);
  let method = firstWorked(found)?.method ?? (found.law === 'overZero' ? 'sign' : 'laws');
  if (found.isConstant) d.step('limit.constant', {}, outcomeTree(found));
  else if (isFiniteLimit(found) && !found.law) {
    if (isContinuous(found)) {
      method = 'substitute';
      const value = W.eq(W.sym(approach.variable), approach.point.tree);
      d.step('limit.substitute', { value }, plugIn(tree, approach.variable, approach.point.tree));
    } else replaceParts(d, found, goal);
    workOut(d, found);
  } else {
    for (const part of found.parts) notePart(d, part, goal);
    d.step(
      ...(tree.type === 'sym' ? ['limit.law.graph', { outer: tree }] : sentence(d, found, goal)),
      outcomeTree(found),
    );
  }
  return { outcome: { kind: found.kind, exact: found.exact, approx: found.approx }, steps: d.steps, method };
}

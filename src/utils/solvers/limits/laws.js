// Steps for a limit that the limit laws decide: substitution, basic limits and sign analysis.
import * as Q from '../../number/rational.js';
import { factor } from '../../algebra/fractions.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { mapArgs, mentions, plugIn, rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { ABOUT_LIMITS, HEADING } from './approach.js';
import { isBounded } from './bounds.js';
import { hasValue, isFiniteLimit, isInfinite, outcomeTree } from './outcome.js';
import { above, below, factorsOf, productOf } from './product.js';

const EVIDENT_LAWS = new Set(['sum', 'product', 'power', 'leading']);

const isSpecial = (part) => Boolean(part.law || part.worked || isBounded(part));
export const isContinuous = (part) => !isSpecial(part) && part.parts.every(isContinuous);
/** Needs no step of its own, as 3x² + 1 growing with x. */
const isEvident = (part) => (!isSpecial(part) || EVIDENT_LAWS.has(part.law)) && part.parts.every(isEvident);
const isVanishingFraction = (part) => part.law === 'overInfinite' && part.parts.every(isEvident);
const outermostSpecial = (part) => (isSpecial(part) ? [part] : part.parts.flatMap(outermostSpecial));
const moving = (parts) => parts.filter(({ isConstant }) => !isConstant);
const valueOf = (part) => (part.kind === 'huge' ? W.plusMinus(W.INFINITY) : outcomeTree(part));

export function noteSign(d, tree, sign, approach) {
  const factored = toWritten(factor(toCanonical(tree), approach.x));
  const product = factorsOf(factored).filter(({ base }) => mentions(base, approach.variable));
  const isClearer = tree.type === 'add' && (product.length > 1 || product[0]?.power > 1);
  const line = W.relation(...(isClearer ? [tree, '=', factored] : [tree]), sign > 0 ? '>' : '<', W.num(0));
  const params = { part: tree, point: approach.point.tree, side: approach.sideTree(approach.places[0].direction) };
  d.note(approach.side === 'both' ? 'limit.sign.both' : 'limit.sign.one', params, line, ABOUT_LIMITS);
}

export function noteBounds(d, { node, low, high }) {
  const outwards = (value, round) => W.exactDecimal(Q.of(round(value * 100), 100));
  const [from, to] = [outwards(low, Math.floor), outwards(high, Math.ceil)];
  d.note('limit.law.bounded', { part: node }, W.relation(from, '≤', node, '≤', to), ABOUT_LIMITS);
}

function graphSentence(node, [inner], approach) {
  if (!inner || inner.node.type === 'sym') return ['limit.law.graph', { outer: node }];
  const outer = rewrite(node, (part) => (part === inner.node ? approach.spareLetter : undefined));
  return ['limit.law.graphOfInner', { inner: W.eq(approach.spareLetter, inner.node), value: valueOf(inner), outer }];
}

function quotientSentence(d, found, goal) {
  const { approach } = goal;
  const factors = factorsOf(found.node);
  const [top, bottom] = [goal.tendencyOf(productOf(above(factors))), productOf(below(factors))];
  const sign = found.law === 'overZero' && approach.signOf(bottom);
  if (sign) noteSign(d, bottom, sign, approach);
  if (isBounded(top)) return ['limit.law.parts', {}];
  if (found.law === 'overInfinite' && top.isConstant) return ['limit.law.vanishing', {}];
  return [`limit.law.${found.law}`, { top: valueOf(top), bottom }];
}

/** The sentence of a tendency's law, after any note that it rests on. */
function sentence(d, found, goal) {
  const { node, law, parts } = found;
  if (law === 'overZero' || law === 'overInfinite') return quotientSentence(d, found, goal);
  if (node.type === 'sym' || law === 'graph' || (law && law !== 'sum' && moving(parts).length === 1))
    return graphSentence(node, moving(parts), goal.approach);
  if (law === 'exponential') return ['limit.law.exponential', { base: valueOf(parts[0]), exponent: valueOf(parts[1]) }];
  if (law === 'sum' && parts.some(isBounded))
    return ['limit.law.sumWithBounded', { part: parts.find(isInfinite).node }];
  if (!law || law === 'power' || parts.some(isBounded)) return ['limit.law.parts', {}];
  const pieces = law === 'sum' ? parts : factorsOf(node).map((part) => goal.tendencyOf(productOf([part])));
  return [`limit.law.${law}`, { values: W.list(...pieces.map(valueOf)) }];
}

function noteLaw(d, part, goal) {
  d.note(...sentence(d, part, goal), goal.approach.equation(part.node, part), ABOUT_LIMITS);
}

/** Shows where one part goes, after whatever that rests on. */
export function notePart(d, part, goal) {
  const { approach } = goal;
  if (isEvident(part)) return;
  if (part.worked) {
    d.note('limit.law.partFirst', {}, approach.limit(part.node), HEADING);
    d.steps.push(...part.worked.steps);
  } else if (isBounded(part)) noteBounds(d, part);
  else if (outermostSpecial(part).every(isVanishingFraction))
    d.note('limit.law.vanishing', {}, approach.equation(part.node, part), ABOUT_LIMITS);
  else {
    for (const inner of part.parts) notePart(d, inner, goal);
    const isPassedOn = (EVIDENT_LAWS.has(part.law) && moving(part.parts).length === 1) || part.node.type === 'neg';
    if (!isPassedOn) noteLaw(d, part, goal);
  }
}

function workOut(d, outcome) {
  const value = outcomeTree(outcome);
  const halfway = mapArgs(d.line, (part) => toWritten(toCanonical(part)));
  const isStage = d.line.type === 'add' && d.line.args.length > 2 && !sameTree(halfway, d.line);
  const isFraction = d.line.type === 'div' && !sameTree(productOf(factorsOf(halfway)), value);
  if (isStage || (isFraction && !sameTree(halfway, d.line))) d.step('limit.workOutParts', {}, halfway);
  d.step('limit.workOut', {}, value);
}

/** The variable's value in its place, with no sign left in front of a bare 0. */
function substituted(tree, { variable, point }) {
  const line = plugIn(tree, variable, point.tree);
  return line.type === 'neg' && sameTree(line.args[0], W.num(0)) ? line.args[0] : line;
}

function replaceParts(d, found, goal) {
  const { approach } = goal;
  const all = outermostSpecial(found);
  const pieces = all.filter((piece) => all.find(({ node }) => sameTree(node, piece.node)) === piece);
  const equations = pieces.filter(isVanishingFraction).map((piece) => approach.equation(piece.node, piece));
  if (equations.length) d.note('limit.law.vanishing', {}, W.lines(...equations), ABOUT_LIMITS);
  for (const piece of pieces.filter((each) => !isVanishingFraction(each)))
    (isEvident(piece) ? noteLaw : notePart)(d, piece, goal);
  const replaced = rewrite(found.node, (node) => all.filter((piece) => piece.node === node).map(outcomeTree)[0]);
  d.step('limit.law.parts', {}, substituted(replaced, approach));
}

const firstWorked = (part) => part.worked ?? part.parts.map(firstWorked).find(Boolean);

export function byLaws(goal) {
  const { tree, approach, found } = goal;
  if (!hasValue(found)) return undefined;
  const d = approach.derive(tree);
  let method = firstWorked(found)?.method ?? (found.law === 'overZero' ? 'sign' : 'laws');
  if (isFiniteLimit(found) && !found.law) {
    if (isContinuous(found)) method = 'substitute';
    if (found.isConstant) d.step('limit.constant', {}, tree);
    else if (isContinuous(found)) {
      const value = W.eq(W.sym(approach.variable), approach.point.tree);
      d.step('limit.substitute', { value }, substituted(tree, approach));
    } else replaceParts(d, found, goal);
    workOut(d, found);
  } else {
    for (const part of found.parts) notePart(d, part, goal);
    d.step(...sentence(d, found, goal), outcomeTree(found));
  }
  return { outcome: { kind: found.kind, exact: found.exact, approx: found.approx }, steps: d.steps, method };
}

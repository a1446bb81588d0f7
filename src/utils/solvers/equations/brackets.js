// Works out the plain arithmetic in a line, and multiplies out its brackets one at a time, innermost first.
import { spend } from '../../number/budget.js';
import { collect, mentions, replace, rewrite, sameTree, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { product } from './constants.js';
import { coefficientsIn, exponentOf, flatten, fold, mapTerms, partsOf, termsOf, valueOf } from './terms.js';
import { ZERO, sumOf } from './writer.js';

/** Replaces each part without the unknown by its value, such as (33 + 89) or √8. */
export function workOutNumbers(work, write) {
  const aside = work.aside();
  const constants = [];
  rewrite(work.line, (node) => (mentions(node, write.unknown.name) ? undefined : constants.push(node) && node));
  for (const constant of constants) {
    const inner = ungroup(constant);
    const number = write.number(valueOf([inner]));
    if (sameTree(inner, number)) continue;
    const value = inner !== constant && ['add', 'neg'].includes(number.type) ? W.group(number) : number;
    const after = flatten(replace(aside.line, constant, value));
    aside.step('equations.brackets.number', { sum: W.eq(inner, number) }, after, { changed: [value] });
  }
  fold(work, 'equations.workOut', aside);
}

/** A term without brackets as {value, degree}. */
function monomialOf(term, x) {
  const coefficients = coefficientsIn(term, x);
  return { value: coefficients[coefficients.length - 1] ?? C.ZERO, degree: Math.max(0, coefficients.length - 1) };
}

const multiplied = (first, second) =>
  first.flatMap((a) => second.map((b) => ({ value: product(a.value, b.value), degree: a.degree + b.degree })));

/** The next thing to do within `node`, as {rule, params, target, result}, or undefined if it has no brackets left. */
function nextMove(write, node, isSide) {
  const x = write.unknown;
  if (!mentions(node, x.name)) return undefined;
  const isBracket = (tree) => ungroup(tree).type === 'add' && mentions(tree, x.name);
  const monomials = (tree) => termsOf(tree).map((term) => monomialOf(term, x));
  const written = (list) =>
    sumOf(list.map(({ value, degree }) => (C.isZero(value) ? ZERO : write.term(value, degree))));
  const move = (rule, params, result) => ({ rule, params, target: node, result });
  const firstIn = (trees) => trees.reduce((found, tree) => found ?? nextMove(write, tree), undefined);

  if (node.type === 'group') return nextMove(write, node.args[0], isSide);
  if (node.type === 'add') {
    const inner = firstIn(node.args);
    if (inner) return inner;
    const bracket = node.args.find((term) => ungroup(term).type === 'add');
    if (bracket)
      return { rule: 'equations.brackets.drop', params: { bracket }, target: bracket, result: ungroup(bracket) };
    const collected = write.polynomial(coefficientsIn(node, x));
    const isShorter = termsOf(collected).length < node.args.length;
    return !isSide && isShorter ? move('equations.collect', {}, collected) : undefined;
  }
  if (node.type === 'pow') {
    const [base] = node.args;
    const inner = nextMove(write, base);
    if (inner || !isBracket(base)) return inner;
    const result = write.polynomial(coefficientsIn(node, x));
    if (exponentOf(node) !== 2 || termsOf(base).length !== 2)
      return move('equations.brackets.power', { power: node }, result);
    const [first, second] = termsOf(base);
    return move('equations.brackets.square', { power: node, first, second }, result);
  }

  const { negative, above, below } = partsOf(node);
  if (node.type === 'sym') return undefined;
  const inner = firstIn([...above, ...below]);
  const brackets = above.filter(isBracket);
  if (inner || brackets.length === 0) return inner;
  const rest = above.filter((factor) => !isBracket(factor));
  const productOf = (factors) => {
    const top = W.mul(...(factors.length ? factors : [W.num(1)]));
    const size = below.length ? W.div(top, W.mul(...below)) : top;
    return negative ? W.neg(size) : size;
  };
  if (brackets.length > 1) {
    const [first, second, ...others] = brackets;
    const both = written(multiplied(monomials(first), monomials(second)));
    return move('equations.brackets.pair', { first, second }, productOf([...rest, both, ...others]));
  }
  const factor = monomialOf(productOf(rest), x);
  const result = written(multiplied([factor], monomials(brackets[0])));
  if (negative && rest.length + below.length === 0)
    return move('equations.brackets.minus', { bracket: brackets[0] }, result);
  return move('equations.brackets.distribute', { factor: written([factor]), bracket: brackets[0] }, result);
}

/** Puts the result in. Terms that join a sum need no bracket of their own. */
function applyMove(line, { target, result }) {
  const holder = collect(line, (node) => node.type === 'group' && ungroup(node) === target)[0] ?? target;
  return flatten(replace(line, holder, result));
}

/** Leaves each side of the line as a sum of simple terms. It must have no unknown in a denominator. */
export function multiplyOut(work, write) {
  const aside = work.aside();
  for (;;) {
    spend(20);
    const move = aside.line.args.reduce((found, side) => found ?? nextMove(write, side, true), undefined);
    if (!move) break;
    aside.step(move.rule, move.params, applyMove(aside.line, move));
  }
  fold(work, 'equations.brackets.all', aside);
}

/** Writes a term such as 2x·3x or (2x)² as one number times one power. */
export function multiplyFactors(work, write) {
  const simplest = (term) => {
    const { value, degree } = monomialOf(term, write.unknown);
    return C.isZero(value) ? ZERO : write.term(value, degree);
  };
  work.step('equations.brackets.products', {}, mapTerms(work.line, simplest));
}

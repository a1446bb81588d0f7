// Brings a derivative to the form a textbook prints: tries a few fixed routes, and writes out only the best.
import { ifDefined, withinBudget } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { sharedNumber } from '../../algebra/fractions.js';
import * as W from '../../expr/written.js';
import * as F from './fractionMoves.js';
import { collectingKey, tidyProducts, wereCollected } from './tidy.js';
import * as T from './trigMoves.js';

const ROUTE_BUDGET = 20000;
// A rewrite has to earn its place, or 2x sin x + x² cos x would lose its familiar form to save one symbol.
const REQUIRED_GAIN = 0.87;
const STEP_COST = 0.3;
const NESTED_FRACTION_COST = 5;
const INNER_BRACKET_COST = 3;

const REDUCE = [F.commonFactor, F.cancel, F.revealSharedFactor, F.cancel, F.revealSharedFactor, F.cancel];
const AS_SUM = [F.multiplyOutAll, T.cosineOfSum, T.pythagoras, T.nameRatios];
const AS_FRACTION = [
  F.commonDenominator,
  F.commonBracket,
  F.cancel,
  F.multiplyOutSums,
  F.commonFactor,
  T.cosineOfSum,
  T.pythagoras,
  ...REDUCE,
  F.cancelAbsolute,
  T.nameRatios,
];
const BY_SINES = [T.toSinesAndCosines, ...AS_FRACTION];

const hidesNumber = (a) => F.isSum(a) && !Q.isOne(sharedNumber(a));

const ROOT_EXPONENTS = ['1/2', '-1/2', '1/3', '-1/3'];

function productClutter(a, inSum, inFraction) {
  const isFraction = a.args.some(F.isBelow);
  const { n, d } = C.coefficientOf(a);
  let count = (n === 1 || n === -1 ? 0 : 2) + (d === 1 ? 0 : inFraction ? 2 + NESTED_FRACTION_COST : 2) - 1;
  for (let i = C.isNum(a.args[0]) ? 1 : 0; i < a.args.length; i++) {
    const factor = a.args[i];
    count +=
      1 + clutter(factor, inSum, inFraction || (isFraction && !F.isBelow(factor))) + (hidesNumber(factor) ? 1 : 0);
  }
  return count;
}

/** About the number of symbols to read, with extra for what a teacher would call unfinished. */
function clutter(a, inSum = false, inFraction = false) {
  const { args } = a;
  switch (a.kind) {
    case 'num':
      return Q.isInteger(a.value) ? 1 : inFraction ? 3 + NESTED_FRACTION_COST : 3;
    case 'add': {
      let count = args.length - 1 + (inSum ? INNER_BRACKET_COST : 0);
      for (let i = 0; i < args.length; i++) count += clutter(args[i], true, inFraction);
      return count;
    }
    case 'mul':
      return productClutter(a, inSum, inFraction);
    case 'pow': {
      const exponent = args[1];
      const sign = exponent === C.MINUS_ONE ? 0 : ROOT_EXPONENTS.includes(exponent.key) ? 1 : 1 + clutter(exponent);
      return clutter(args[0], false, F.isBelow(a)) + sign + (F.isBelow(a) && inFraction ? NESTED_FRACTION_COST : 0);
    }
    default:
      return a.kind === 'fn' ? 1 + clutter(args[0]) : 1;
  }
}

const isPlainFactor = (factor) => C.isConstant(factor) || C.baseOf(factor).kind === 'sym';
const isMonomial = (term) => C.factorsOf(term).every(isPlainFactor);
const isPolynomial = (a) => C.termsOf(a).every(isMonomial);

function bestMoves(value) {
  let best = { moves: [], cost: clutter(value) * REQUIRED_GAIN };
  const start = F.asFraction(value);
  function follow(route, earlier) {
    let moves = earlier;
    let fraction = moves.length ? moves[moves.length - 1] : start;
    for (let i = 0; i < route.length; i++) {
      const next = F.outcomeOf(route[i], fraction);
      if (!next) continue;
      fraction = next;
      moves = [...moves, next];
      if (F.outcomeOf(F.cancel, next)) continue;
      const reached = F.valueOf(next);
      const isFinal = isPolynomial(reached) && next.key !== 'derivative.tidy.commonFactor';
      const cost = clutter(reached) * (isFinal ? REQUIRED_GAIN : 1) + STEP_COST * moves.length;
      if (cost < best.cost) best = { moves, cost };
      if (isFinal && C.isOne(next.bottom)) break;
    }
    return moves;
  }
  const attempt = (route, earlier) => ifDefined(() => withinBudget(ROUTE_BUDGET, () => follow(route, earlier)));

  const opening = attempt([F.workOutInsides], []) ?? [];
  attempt(AS_SUM, opening);
  attempt(AS_FRACTION, opening);
  if (/[^a](tan|cot|sec|csc)\(/.test(value.key)) attempt(BY_SINES, opening);
  return best.moves;
}

function writeFraction({ top, bottom }, write) {
  if (C.isOne(bottom)) return write(top);
  const quotient = (above) => W.div(write(above), write(bottom));
  return C.looksNegative(top) ? W.neg(quotient(C.neg(top))) : quotient(top);
}

function writeInterim({ interim: { others, terms }, bottom }, write) {
  const sum = W.add(...terms.map((term) => (F.isSum(term) ? W.group(write(term)) : write(term))));
  const size = C.looksNegative(others) ? C.neg(others) : others;
  const top = C.isOne(size) ? sum : W.mul(write(size), sum);
  const line = C.isOne(bottom) ? top : W.div(top, write(bottom));
  return size === others ? line : W.neg(line);
}

export function simplify(derivation, forms) {
  const { write } = forms;
  const { value, collect } = tidyProducts(derivation, forms);
  const moves = isPolynomial(value) ? [] : bestMoves(value);
  // Multiplying out collects like terms too, so it need not be said twice.
  const isExpanding = (move) => move?.key === 'derivative.tidy.expand';
  if (!isExpanding(moves[0])) collect();

  moves.forEach((move, i) => {
    const { factor, from, to, over } = move.params ?? {};
    const left = from && (over ? W.div(write(from), write(over)) : write(from));
    const params = { factor: factor && write(factor), identity: left && W.eq(left, write(to)) };
    const { terms, others } = move.interim ?? {};
    if (!terms || !wereCollected(terms, C.div(move.top, others))) {
      derivation.step(move.key, params, writeFraction(move, write));
      return;
    }
    derivation.step(move.key, params, writeInterim(move, write));
    if (!isExpanding(moves[i + 1])) derivation.step(collectingKey(terms), {}, writeFraction(move, write));
  });
}

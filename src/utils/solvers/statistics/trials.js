// The quantities of a binomial problem, each as {value, tree, forms}: exact where that is short, else from its logarithm.
import * as Q from '../../number/rational.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { some } from '../../expr/traverse.js';
import { logChoose, logOf, logProbability, logTails } from '../../numeric/binomial.js';
import { fromLogarithm, isRounded, writeNumber } from './writing.js';

const EXACT_BELOW = 1e15;
const SHORT_DENOMINATOR = 50000;
const SHORT_DECIMAL = 10;

function choose(n, k) {
  let count = Q.ONE;
  for (let i = 1; i <= Math.min(k, n - k); i++) count = Q.mul(count, Q.of(n - i + 1, i));
  return count;
}

function fromLog(log) {
  const tree = fromLogarithm(log);
  return { value: Math.exp(log), tree, forms: [tree] };
}

/** `chance` is the field's value for p, strictly between 0 and 1. */
export function trials(n, chance) {
  const isRational = C.isNum(chance.exact);
  const p = isRational ? chance.exact.value : Q.fromNumber(chance.approx);
  const q = Q.sub(Q.ONE, p);
  const notation = some(chance.tree, (node) => node.type === 'div') ? 'fraction' : 'decimal';
  const isShort = isRational && Q.isSmall(p) && p.d ** n <= EXACT_BELOW;

  function exactly(value) {
    const written = writeNumber(value, notation, SHORT_DENOMINATOR);
    const tree = written.text?.length > SHORT_DECIMAL ? W.rounded(value) : written;
    const isBrief = isRounded(tree) || (tree.type === 'num' && (tree.text ?? '').length <= 6);
    return { value: Q.toNumber(value), tree, forms: isBrief ? [tree] : [tree, W.rounded(value)] };
  }
  const writeChance = (value, exact) => {
    if (!isRational) return toWritten(exact);
    return notation === 'decimal' ? W.exactDecimal(value) : W.num(value);
  };
  const oneOrder = (k) => Q.mul(Q.pow(p, k), Q.pow(q, n - k));
  const term = (k) => Q.mul(choose(n, k), oneOrder(k));

  return {
    n,
    p: writeChance(p, chance.exact),
    q: writeChance(q, C.sub(C.ONE, chance.exact)),
    orders(k) {
      const log = logChoose(n, k);
      return log < Math.log(EXACT_BELOW) ? exactly(choose(n, k)) : fromLog(log);
    },
    oneOrder: (k) => (isShort ? exactly(oneOrder(k)) : fromLog(k * logOf(p) + (n - k) * logOf(q))),
    equal: (k) => (isShort ? exactly(term(k)) : fromLog(logProbability(n, k, p))),
    /** P(X ≤ k) and P(X > k), for k < n. */
    tails(k) {
      if (!isShort) {
        const { atMost, above } = logTails(n, k, p);
        return { atMost: fromLog(atMost), above: fromLog(above) };
      }
      const atMost = Array.from({ length: k + 1 }, (_, j) => term(j)).reduce(Q.add);
      return { atMost: exactly(atMost), above: exactly(Q.sub(Q.ONE, atMost)) };
    },
  };
}

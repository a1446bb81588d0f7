import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { derive } from '../../steps/derivation.js';
import { trials } from './trials.js';
import { abridged, chain } from './writing.js';

const MOST_FACTORS = 6;
const MOST_TERMS = 8;
// Outside these, a line's numbers are too large or too small for the checker's doubles.
const TESTABLE = { min: 1e-150, max: 1e150 };

const [X, N, K, P] = ['X', 'n', 'k', 'p'].map(W.sym);
const ONE = W.num(1);

export const probability = (op, bound, variable = X) => W.apply(W.sym('P'), W.relation(variable, op, bound));

const GENERAL_TERM = W.mul(W.binomial(N, K), W.pow(P, K), W.pow(W.sub(ONE, P), W.sub(N, K)));
const METHOD = { text: msg('statistics.binomial.method'), formula: W.eq(probability('=', K), GENERAL_TERM) };

const claimFor = (...quantities) =>
  quantities.every(({ value }) => value > TESTABLE.min && value < TESTABLE.max) ? 'statement' : 'definition';

function powers({ n, p, q }, k) {
  const power = (base, exponent) => (exponent === 0 ? [] : [exponent === 1 ? base : W.pow(base, W.num(exponent))]);
  return [...power(p, k), ...power(q, n - k)];
}

const termOf = (model, k) => W.times(W.binomial(W.num(model.n), W.num(k)), ...powers(model, k));

function noteOrders(work, { n }, k, orders) {
  const fewer = Math.min(k, n - k);
  const falling = (from) => W.times(...Array.from({ length: fewer }, (_, i) => W.num(from - i)));
  const factorials = W.div(W.factorial(W.num(n)), W.times(W.factorial(W.num(k)), W.factorial(W.num(n - k))));
  const cancelled = fewer > 1 && fewer <= MOST_FACTORS ? [W.div(falling(n), falling(fewer))] : [];
  const line = W.eq(W.binomial(W.num(n), W.num(k)), factorials, ...cancelled, orders.tree);
  work.note('statistics.binomial.orders', { n, k }, line, { claim: cancelled.length ? 'statement' : 'definition' });
}

function noteEqual(work, model, k) {
  const { n } = model;
  const name = probability('=', W.num(k));
  const equal = model.equal(k);
  const product = W.times(...powers(model, k));
  if (k === 0 || k === n) {
    const line = chain(name, termOf(model, k), product, ...equal.forms);
    const rule = k === 0 ? 'statistics.binomial.allFail' : 'statistics.binomial.allSucceed';
    work.note(rule, { n }, line, { claim: n > 1 ? claimFor(equal) : 'definition' });
    return equal;
  }
  const [oneOrder, orders] = [model.oneOrder(k), model.orders(k)];
  work.note('statistics.binomial.oneOrder', { k, failures: n - k }, W.eq(product, oneOrder.tree), {
    claim: claimFor(oneOrder),
  });
  noteOrders(work, model, k, orders);
  const line = W.eq(name, termOf(model, k), W.times(orders.tree, oneOrder.tree), ...equal.forms);
  work.note('statistics.binomial.multiply', {}, line, { claim: claimFor(oneOrder, orders) });
  return equal;
}

/** Notes the sum of P(X = j) for j from `first` to `last`, with a table of its terms. */
function noteTerms(work, rule, model, { name, first, last, total }) {
  const count = last - first + 1;
  const terms = abridged(count, MOST_TERMS, (i) => ({ j: first + i, ...model.equal(first + i) }), null);
  const rows = terms.map((term) =>
    term ? [W.num(term.j), termOf(model, term.j), term.tree] : [0, 1, 2].map(() => W.ELLIPSIS),
  );
  const sum = count > 1 ? W.add(...terms.map((term) => term?.tree ?? W.ELLIPSIS)) : termOf(model, first);
  const table = { head: [W.sym('j'), msg('statistics.label.formula'), probability('=', W.sym('j'))], rows };
  work.note(rule, { first, last, k: first - 1 }, W.eq(name, sum, ...total.forms), {
    table: count > 1 ? table : undefined,
    claim: count > 1 && count <= MOST_TERMS ? claimFor(total) : 'definition',
  });
}

const certain = (value) => ({ value, forms: [W.num(value)] });

function noteAtMost(work, model, k, equal) {
  const { n } = model;
  const name = probability('≤', W.num(k));
  if (k === 0 || k === n) {
    const atMost = k === n ? certain(1) : equal;
    const rule = k === n ? 'statistics.binomial.everyCount' : 'statistics.binomial.noFewer';
    work.note(rule, { n }, W.eq(name, ...atMost.forms), { claim: 'definition' });
    return atMost;
  }
  const { atMost, above } = model.tails(k);
  // Taking a sum close to 1 from 1 would hide the digits that matter.
  if (k + 1 <= Math.max(1.5 * (n - k), 3) || atMost.value < 0.01) {
    noteTerms(work, 'statistics.binomial.add', model, { name, first: 0, last: k, total: atMost });
    return atMost;
  }
  const other = probability('>', W.num(k));
  noteTerms(work, 'statistics.binomial.addAbove', model, { name: other, first: k + 1, last: n, total: above });
  work.note(
    'statistics.binomial.complement',
    { k },
    W.eq(name, W.sub(ONE, other), W.sub(ONE, above.tree), ...atMost.forms),
  );
  return atMost;
}

/** With no trials, or p = 0 or 1, the number of successes is known in advance. */
function noteCertain(work, n, k, chance) {
  const successes = C.isOne(chance.exact) ? n : 0;
  const [equal, atMost] = [certain(Number(k === successes)), certain(Number(k >= successes))];
  const sure = { claim: 'definition' };
  work.note(
    'statistics.binomial.certain',
    { n, p: chance.tree, successes },
    W.eq(probability('=', W.num(successes)), ONE),
    sure,
  );
  const lines = W.lines(
    W.eq(probability('=', W.num(k)), ...equal.forms),
    W.eq(probability('≤', W.num(k)), ...atMost.forms),
  );
  work.note('statistics.binomial.compare', { k, successes }, lines, sure);
  return { equal, atMost };
}

function noteUncertain(work, n, k, chance) {
  const model = trials(n, chance);
  work.note('statistics.binomial.failure', { p: model.p }, W.eq(W.sub(ONE, P), W.sub(ONE, model.p), model.q));
  const equal = noteEqual(work, model, k);
  return { equal, atMost: noteAtMost(work, model, k, equal) };
}

/** `n` and `k` are whole numbers, and `chance` is the field's value for p. */
export function solveBinomial(n, k, chance) {
  const work = derive();
  const isCertain = n === 0 || C.isZero(chance.exact) || C.isOne(chance.exact);
  const { equal, atMost } = (isCertain ? noteCertain : noteUncertain)(work, n, k, chance);
  return {
    method: METHOD,
    steps: work.steps,
    results: [
      { label: msg('statistics.label.exactly', { k }), math: W.eq(probability('=', W.num(k)), ...equal.forms) },
      { label: msg('statistics.label.atMost', { k }), math: W.eq(probability('≤', W.num(k)), ...atMost.forms) },
    ],
    values: { equal: equal.value, atMost: atMost.value },
  };
}

// Puts known quantities into a formula and works it out in the order of operations, a kind of operation a step.
import { spend } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { collect, mapArgs, rewrite, sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { approximate, exactly } from './quantity.js';
import { quotient, squareRoot } from './surds.js';

const EXPANSION_TOLERANCE = 1e-13;

// In the order in which they are done. `approx` is for parts with no exact value.
const OPERATIONS = [
  { type: 'pow', rule: 'geometry.work.powers', exact: C.pow, approx: (a, b) => a ** b },
  { type: 'mul', rule: 'geometry.work.multiply', exact: C.mul, approx: (...all) => all.reduce((a, b) => a * b) },
  { type: 'add', rule: 'geometry.work.add', exact: C.add, approx: (...all) => all.reduce((a, b) => a + b) },
  { type: 'div', rule: 'geometry.work.divide', exact: quotient, approx: (a, b) => a / b },
  { type: 'fn', rule: 'geometry.work.root', exact: squareRoot, approx: Math.sqrt },
];

const isFixedNumber = (node) =>
  node.type === 'num' || node.type === 'const' || (node.type === 'div' && node.args.every((arg) => arg.type === 'num'));

const haveSameTerms = (a, b) =>
  a.args.length === b.args.length && a.args.every((term) => b.args.some((other) => sameTree(term, other)));

/** Multiplied out, unless its terms would then cancel and cost digits. */
function multipliedOut(exact) {
  const expanded = expand(exact);
  const value = C.toNumber(exact);
  return Math.abs(C.toNumber(expanded) - value) <= EXPANSION_TOLERANCE * Math.abs(value) ? expanded : exact;
}

/**
 * Returns {substituted, result, steps}. `known` maps the formula's letters to quantities. The one function
 * that it works out is √; `lookUp(call)` gives the quantity of any other, such as cos C.
 * `approx` is the result as a double, for where the caller has it more accurately than rounded parts would give it.
 */
export function substitute(derivation, formula, known, { inDecimals, lookUp, approx }) {
  const values = new Map();
  const lookedUp = new Map();
  function placed(quantity) {
    values.set(quantity.tree, quantity);
    return quantity.tree;
  }

  function fill(node) {
    if (node.type === 'sym') return placed(known[node.name]);
    if (isFixedNumber(node)) {
      const exact = toCanonical(node);
      return placed({ exact, approx: C.toNumber(exact), tree: node });
    }
    const filled = mapArgs(node, fill);
    if (node.type === 'fn' && node.name !== 'sqrt') lookedUp.set(filled, lookUp(node));
    return node.type === 'mul' ? W.times(...filled.args) : filled;
  }

  function valueOf(node) {
    if (values.has(node) || node.type !== 'neg') return values.get(node);
    const size = values.get(node.args[0]);
    return size && { exact: size.exact && C.neg(size.exact), approx: -size.approx };
  }

  const substituted = fill(formula);
  const work = derivation.aside(substituted, { claim: 'equal' });

  function advance(rule, results) {
    const changes = [...results].filter(([node, { tree }]) => !sameTree(node, tree));
    const distinct = changes.filter(([node], i) => changes.findIndex(([other]) => sameTree(node, other)) === i);
    work.step(
      rule,
      { work: W.list(...distinct.map(([node, { tree }]) => W.eq(node, tree))) },
      rewrite(work.line, (node) => (results.has(node) ? placed(results.get(node)) : values.get(node)?.tree)),
      { changed: changes.map(([, { tree }]) => tree) },
    );
  }

  /** The rounded terms of a numerator may cancel, as in b² + c² − a², so it too comes from the caller's result. */
  function fromResult(node) {
    const { type, args } = work.line;
    if (node === work.line || approx === undefined) return approx;
    const below = type === 'div' && node === args[0] && valueOf(args[1]);
    return below ? approx * below.approx : undefined;
  }

  function evaluate(operation, node) {
    const parts = node.args.map(valueOf);
    if (!parts.every(({ exact }) => exact))
      return approximate(fromResult(node) ?? operation.approx(...parts.map((p) => p.approx)));
    const result = exactly(multipliedOut(operation.exact(...parts.map(({ exact }) => exact))), inDecimals);
    const isOnlyReordered = node.type === 'add' && result.tree.type === 'add' && haveSameTerms(node, result.tree);
    return isOnlyReordered ? { ...result, tree: node } : result;
  }

  const isReady = (node) => node.type !== 'neg' && !values.has(node) && node.args.every(valueOf);
  const readyIn = (node) => (values.has(node) ? [] : isReady(node) ? [node] : node.args.flatMap(readyIn));

  const isRounded = [...lookedUp.values()].some(({ exact }) => !exact);
  if (lookedUp.size > 0) advance(isRounded ? 'geometry.work.lookUpRounded' : 'geometry.work.lookUp', lookedUp);
  while (!values.has(work.line)) {
    spend();
    const ready = readyIn(work.line);
    const operation = OPERATIONS.find(({ type }) => ready.some((node) => node.type === type));
    const nodes = ready.filter((node) => node.type === operation.type);
    advance(operation.rule, new Map(nodes.map((node) => [node, evaluate(operation, node)])));
  }
  return { substituted, result: values.get(work.line), steps: work.steps };
}

export const lettersIn = (formula) => [
  ...new Set(collect(formula, (node) => node.type === 'sym').map((node) => node.name)),
];

// The first clean-up after the rules: each product by itself, then like terms.
import * as C from '../../algebra/canonical.js';
import { some, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

const hasNegativePower = (tree) =>
  some(tree, ({ type, args }) => type === 'pow' && args[1].type === 'neg' && args[0].name !== 'e');

function termsIn(line, terms = []) {
  const tree = ungroup(line);
  if (tree.type === 'add') tree.args.forEach((term) => termsIn(term, terms));
  else terms.push(tree);
  return terms;
}

export const collectingKey = (terms) =>
  terms.some((term) => C.factorsOf(term).some((factor) => factor.kind === 'add' && factor !== term))
    ? 'derivative.tidy.expand'
    : 'derivative.tidy.collect';

/** Whether adding these canonical terms gave anything but the same terms in another order. */
export const wereCollected = (terms, sum) =>
  terms.length > 1 && !terms.every((term) => C.termsOf(sum).some((kept) => C.equals(kept, term)));

/** Tidies each product, and returns the line's canonical `value` with a function that goes on to collect like terms. */
export function tidyProducts(derivation, { read, write }) {
  const line = ungroup(derivation.line);
  const isQuotient = line.type === 'div' && ungroup(line.args[0]).type === 'add';
  const bottom = isQuotient ? read(line.args[1]) : C.ONE;
  const over = (top) => (C.isOne(bottom) ? top : W.div(top, write(bottom)));
  const terms = termsIn(isQuotient ? line.args[0] : line)
    .map(read)
    .filter((term) => !C.isZero(term));
  const sum = terms.length === 1 ? terms[0] : C.add(...terms);
  const value = C.isOne(bottom) ? sum : C.div(sum, bottom);

  const key = hasNegativePower(line) ? 'derivative.tidy.negativePowers' : 'derivative.tidy.products';
  derivation.step(key, {}, terms.length ? over(W.add(...terms.map(write))) : write(value));
  function collect() {
    if (wereCollected(terms, sum)) derivation.step(collectingKey(terms), {}, over(write(sum)));
    if (isQuotient && sum.kind !== 'add') derivation.step('derivative.tidy.products', {}, write(value));
  }
  return { value, collect };
}

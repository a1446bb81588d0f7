// Crosses to the canonical tree and back while keeping the student's own notation: decimals, log₂ x, arccot x.
import * as Q from '../../number/rational.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, mapArgs, mentions, rewrite, sameTree, some } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

const STAND_IN = '§';

function splitNumber(tree) {
  const [first, ...rest] = tree.type === 'mul' ? tree.args : [tree];
  return first.type === 'num' ? [first.value, rest] : [Q.ONE, [first, ...rest]];
}

function inDecimals(tree) {
  const node = mapArgs(tree, inDecimals);
  if (node.type !== 'div') return node;
  const [[top, above], [bottom, below]] = node.args.map(splitNumber);
  const decimal = W.exactDecimal(Q.div(top, bottom));
  if (!decimal.text || Q.isOne(bottom)) return node;
  const product = W.mul(decimal, ...above);
  return below.length ? W.div(product, W.mul(...below)) : product;
}

const isCallSum = (tree) => tree.type === 'add' && some(tree, (node) => node.type === 'fn' && node.name !== 'sqrt');

/** eˣ(sin x + cos x), where the canonical order would put the bracket first. */
function withBracketLast(tree) {
  if (tree.type === 'neg' || tree.type === 'div') return mapArgs(tree, withBracketLast);
  if (tree.type !== 'mul' || !tree.args.some(isCallSum)) return tree;
  return W.mul(...tree.args.filter((factor) => !isCallSum(factor)), ...tree.args.filter(isCallSum));
}

/** Returns {read, write} for the lines of a problem about `tree`. */
export function formsOf(tree, variable) {
  const decimals = some(tree, (node) => node.text);
  const isRewritten = ({ type, name }) => type === 'logBase' || name === 'acot' || name === 'acsc';
  const kept = collect(tree, (node) => isRewritten(node) && mentions(node, variable));
  const hide = (node) => {
    const index = kept.findIndex((part) => sameTree(part, node));
    return index < 0 ? undefined : W.sym(STAND_IN + index);
  };
  const restore = ({ type, name }) => (type === 'sym' && name[0] === STAND_IN ? kept[name.slice(1)] : undefined);
  return {
    read: (line) => toCanonical(kept.length ? rewrite(line, hide) : line),
    write(canonical) {
      const plain = withBracketLast(toWritten(canonical));
      const line = decimals ? inDecimals(plain) : plain;
      return kept.length ? rewrite(line, restore) : line;
    },
  };
}

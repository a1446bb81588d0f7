// Cuts an integral into the parts that a student would work out one by one.
// A part is {integrand, from, to}; each end is a point, with the layout's `x`, and `open` where the integral is improper.
import { compile } from '../../expr/compile.js';
import { mapArgs, mentions, sameTree, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { pointBetween } from '../../numeric/integralPieces.js';
import { easyPointBetween, namePoint } from './points.js';

export const integralOf = ({ integrand, from, to }, variable) => W.integral(integrand, variable, from.tree, to.tree);

/** Cuts a part at points inside it, ascending. */
export const cutAt = (part, points) =>
  [part.from, ...points].map((from, i) => ({ ...part, from, to: points[i] ?? part.to }));

/** |u| is u or −u throughout a piece, since the pieces end at the zeros of u. */
function withoutBars(tree, variable, x) {
  // ln|u| is a standard form as it stands.
  if (tree.name === 'ln' && tree.args[0].name === 'abs') return tree;
  const node = mapArgs(tree, (arg) => withoutBars(arg, variable, x));
  if (node.type !== 'fn' || node.name !== 'abs' || !mentions(node, variable)) return node;
  const inside = ungroup(node.args[0]);
  const opened = compile(inside, variable)(x) >= 0 ? inside : inside.type === 'neg' ? inside.args[0] : W.neg(inside);
  return opened.type === 'add' ? W.group(opened) : opened;
}

/** `layout` comes from integralPieces. No part is open at both ends. */
export function partsOf({ tree, variable, lower, upper }, { pieces, complete }) {
  const pointAt = (x) => [lower, upper].find(({ approx }) => approx === x) ?? namePoint(x, tree, variable);
  const name = ({ x, open }) => Object.assign({}, pointAt(x), { x, open });
  const joined = [];
  for (const { from, to } of pieces) {
    const integrand = ungroup(complete ? withoutBars(tree, variable, pointBetween(from.x, to.x)) : tree);
    const last = joined[joined.length - 1];
    if (last && !from.open && sameTree(last.integrand, integrand)) last.to = to;
    else joined.push({ integrand, from, to });
  }
  return joined.flatMap(({ integrand, from, to }) => {
    const part = { integrand, from: name(from), to: name(to) };
    return from.open && to.open ? cutAt(part, [easyPointBetween(part.from, part.to)]) : [part];
  });
}

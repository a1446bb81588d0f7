// Walking and rewriting written trees.
import * as Q from '../number/rational.js';

/** Returns the same node where no child changes, so untouched parts keep their identity. */
export function mapArgs(tree, change) {
  if (tree.args.length === 0) return tree;
  const args = tree.args.map(change);
  return args.every((arg, i) => arg === tree.args[i]) ? tree : { ...tree, args };
}

/** Top down: where `replacementOf` returns a tree, that takes the node's place. */
export const rewrite = (tree, replacementOf) =>
  replacementOf(tree) ?? mapArgs(tree, (arg) => rewrite(arg, replacementOf));

export const replace = (tree, target, replacement) =>
  rewrite(tree, (node) => (node === target ? replacement : undefined));

export const plugIn = (tree, variable, value) =>
  rewrite(tree, (node) => (node.type === 'sym' && node.name === variable ? value : undefined));

export const some = (tree, test) => test(tree) || tree.args.some((arg) => some(arg, test));

export function collect(tree, test, found = []) {
  if (test(tree)) found.push(tree);
  for (const arg of tree.args) collect(arg, test, found);
  return found;
}

export const mentions = (tree, variable) => some(tree, (node) => node.type === 'sym' && node.name === variable);

export const ungroup = (tree) => (tree.type === 'group' ? ungroup(tree.args[0]) : tree);

export const countNodes = (tree) => tree.args.reduce((count, arg) => count + countNodes(arg), 1);

export function rowsOf({ args, columns }) {
  return Array.from({ length: args.length / columns }, (_, row) => args.slice(row * columns, (row + 1) * columns));
}

const sameValue = (a, b) => a === b || (typeof a === 'object' && typeof b === 'object' && Q.equals(a, b));

/** Whether two nodes agree in everything but their children. */
export const sameHead = (a, b) =>
  a.type === b.type &&
  a.name === b.name &&
  a.variable === b.variable &&
  a.order === b.order &&
  a.side === b.side &&
  a.text === b.text &&
  a.ops?.join() === b.ops?.join() &&
  sameValue(a.value, b.value);

/** Equal in structure, whatever brackets were typed. */
export function sameTree(first, second) {
  const a = ungroup(first);
  const b = ungroup(second);
  return (
    a === b || (sameHead(a, b) && a.args.length === b.args.length && a.args.every((arg, i) => sameTree(arg, b.args[i])))
  );
}

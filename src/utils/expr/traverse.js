// Walking and rewriting written trees. Every solver leans on these, so they loop by index and build no closures.
import * as Q from '../number/rational.js';
import { withArgs } from './written.js';

/**
 * Calls `change(arg, context)` for each child. Returns the same node where no child changes,
 * so untouched parts keep their identity.
 */
export function mapArgs(tree, change, context) {
  const { args } = tree;
  let changed;
  for (let i = 0; i < args.length; i++) {
    const arg = change(args[i], context);
    if (arg !== args[i]) (changed ??= args.slice())[i] = arg;
  }
  return changed ? withArgs(tree, changed) : tree;
}

/** Top down: where `replacementOf` returns a tree, that takes the node's place. */
export const rewrite = (tree, replacementOf) => replacementOf(tree) ?? mapArgs(tree, rewrite, replacementOf);

export const replace = (tree, target, replacement) =>
  rewrite(tree, (node) => (node === target ? replacement : undefined));

export const plugIn = (tree, variable, value) =>
  rewrite(tree, (node) => (node.type === 'sym' && node.name === variable ? value : undefined));

export function some(tree, test) {
  if (test(tree)) return true;
  const { args } = tree;
  for (let i = 0; i < args.length; i++) if (some(args[i], test)) return true;
  return false;
}

export function collect(tree, test, found = []) {
  if (test(tree)) found.push(tree);
  const { args } = tree;
  for (let i = 0; i < args.length; i++) collect(args[i], test, found);
  return found;
}

export function mentions({ type, name, args }, variable) {
  for (let i = 0; i < args.length; i++) if (mentions(args[i], variable)) return true;
  return type === 'sym' && name === variable;
}

export const ungroup = (tree) => (tree.type === 'group' ? ungroup(tree.args[0]) : tree);

export function countNodes({ args }) {
  let count = 1;
  for (let i = 0; i < args.length; i++) count += countNodes(args[i]);
  return count;
}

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
  (a.ops === b.ops || a.ops?.join() === b.ops?.join()) &&
  sameValue(a.value, b.value);

/** Equal in structure, whatever brackets were typed. */
export function sameTree(first, second) {
  const a = ungroup(first);
  const b = ungroup(second);
  if (a === b) return true;
  if (a.type !== b.type || a.args.length !== b.args.length) return false;
  for (let i = 0; i < a.args.length; i++) if (!sameTree(a.args[i], b.args[i])) return false;
  return sameHead(a, b);
}

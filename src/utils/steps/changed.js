// Finds the part of a line that a step changed. It runs when a step is shown, not while solving.
import { sameHead, sameTree, ungroup } from '../expr/traverse.js';

const isSequence = (tree) => ['add', 'mul', 'list', 'lines'].includes(tree.type);

function differences(oldTree, tree, path) {
  if (sameTree(oldTree, tree)) return [];
  if (tree.type === 'group') return differences(oldTree, tree.args[0], `${path}/0`);
  const old = ungroup(oldTree);
  const comparable = sameHead(old, tree) && old.args.length === tree.args.length;
  const paired = () => tree.args.flatMap((arg, i) => differences(old.args[i], arg, `${path}/${i}`));
  if (!isSequence(tree)) return comparable ? paired() : [path];

  const oldItems = old.type === tree.type ? old.args : [old];
  const isKept = tree.args.map((arg) => oldItems.some((item) => sameTree(item, arg)));
  if (comparable && isKept.every((kept, i) => !kept || sameTree(old.args[i], tree.args[i]))) return paired();
  return isKept.flatMap((kept, i) => (kept ? [] : [`${path}/${i}`]));
}

const pathsOf = (nodes, tree, path) =>
  nodes.includes(tree) ? [path] : tree.args.flatMap((arg, i) => pathsOf(nodes, arg, `${path}/${i}`));

/** Paths such as "/1/0" into `after`. Marking a whole line would point at nothing, so that gives none. */
export function changedPaths({ before, after, changed }) {
  if (!after || !(changed || before)) return [];
  return (changed ? pathsOf(changed, after, '') : differences(before, after, '')).filter((path) => path !== '');
}

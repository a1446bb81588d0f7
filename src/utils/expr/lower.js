import { PI, div, fn, mul, num, sub } from './written.js';
import { plugIn } from './traverse.js';

/** Notation that is shorthand for plainer arithmetic, so each evaluator needs only the core node types. */
export function lower(tree) {
  const { args } = tree;
  switch (tree.type) {
    case 'group':
      return args[0];
    case 'degrees':
      return div(mul(args[0], PI), num(180));
    case 'percent':
      return div(args[0], num(100));
    case 'logBase':
      return div(fn('ln', args[0]), fn('ln', args[1]));
    case 'evaluated':
      return sub(plugIn(args[0], tree.variable, args[2]), plugIn(args[0], tree.variable, args[1]));
    default:
      return undefined;
  }
}

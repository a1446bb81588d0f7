import { PI, div, fn, mul, num, sub } from './written.js';
import { plugIn } from './traverse.js';

/** Notation that is shorthand for plainer arithmetic, so each evaluator needs only the core node types. */
export function lower(tree) {
  const [a, b, c] = tree.args;
  switch (tree.type) {
    case 'group':
      return a;
    case 'degrees':
      return div(mul(a, PI), num(180));
    case 'percent':
      return div(a, num(100));
    case 'logBase':
      return div(fn('ln', a), fn('ln', b));
    case 'evaluated':
      return sub(plugIn(a, tree.variable, c), plugIn(a, tree.variable, b));
    default:
      return undefined;
  }
}

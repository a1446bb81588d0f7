// Where a typed ° belongs. It is counted like a physical unit: 2·15° is in degrees, sin 30° is not, and 45/2° is neither.
import { some } from '../../expr/traverse.js';

const CIRCULAR = /^a?(sin|cos|tan|sec|csc|cot)$/;
const isCircular = (node) => node.type === 'fn' && CIRCULAR.test(node.name);

/** 1 for a value in degrees, 0 for a plain number, and anything else where the ° is misplaced. */
export function degreePower(tree) {
  if (isCircular(tree)) return 0;
  const powers = tree.args.map(degreePower);
  switch (tree.type) {
    case 'degrees':
      return powers[0] + 1;
    case 'mul':
      return powers.reduce((total, power) => total + power);
    case 'div':
      return powers[0] - powers[1];
    case 'add':
    case 'neg':
    case 'group':
      return powers.every((power) => power === powers[0]) ? powers[0] : NaN;
    default:
      return powers.every((power) => power === 0) ? 0 : NaN;
  }
}

export const suggestsRadians = (tree) => some(tree, (node) => node.name === 'pi' || isCircular(node));

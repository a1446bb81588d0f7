import * as Q from '../number/rational.js';
import { FUNCTIONS } from '../expr/functions.js';
import { lower } from '../expr/lower.js';
import * as C from './canonical.js';

/** log₂ 8 is 3, which ln 8 / ln 2 would hide. */
function wholeLogarithm(tree) {
  const [a, base] = tree.args.map(toCanonical);
  if (!C.isNum(a) || !C.isNum(base)) return undefined;
  const sixths = Math.round((6 * Math.log(C.toNumber(a))) / Math.log(C.toNumber(base)));
  return Math.abs(sixths) < 1200 && C.equals(C.pow(base, C.ratio(sixths, 6)), a) ? C.ratio(sixths, 6) : undefined;
}

/** From a written expression to the canonical tree. Throws UNDEFINED where it has no value, as for 1/0. */
export function toCanonical(tree) {
  const { args } = tree;
  switch (tree.type) {
    case 'num':
      return C.num(tree.value);
    case 'rounded':
      return C.num(
        Q.mul(typeof tree.value === 'number' ? Q.fromNumber(tree.value) : tree.value, Q.pow(Q.of(10), tree.scale)),
      );
    case 'sym':
      return C.sym(tree.name);
    case 'const':
      return C.constant(tree.name);
    case 'neg':
      return C.neg(toCanonical(args[0]));
    case 'add':
      return C.add(...args.map(toCanonical));
    case 'mul':
      return C.mul(...args.map(toCanonical));
    case 'div':
      return C.div(toCanonical(args[0]), toCanonical(args[1]));
    case 'pow':
      return C.pow(toCanonical(args[0]), toCanonical(args[1]));
    case 'fn': {
      const { definition } = FUNCTIONS[tree.name];
      return definition ? toCanonical(definition(args[0])) : C.fn(tree.name, toCanonical(args[0]));
    }
    case 'logBase':
      return wholeLogarithm(tree) ?? toCanonical(lower(tree));
    default: {
      const lowered = lower(tree);
      if (!lowered) throw new TypeError(`A ${tree.type} node has no canonical form`);
      return toCanonical(lowered);
    }
  }
}

// The bare derivative of a canonical tree, for searches and side calculations that show no steps.
import { FUNCTIONS } from '../expr/functions.js';
import * as W from '../expr/written.js';
import * as C from './canonical.js';
import { toCanonical } from './toCanonical.js';

const HOLE = C.sym('□');
const outerDerivatives = new Map();

function outerDerivative(name, inner) {
  if (!outerDerivatives.has(name))
    outerDerivatives.set(name, toCanonical(FUNCTIONS[name].derivative(W.sym(HOLE.name))));
  return C.substitute(outerDerivatives.get(name), HOLE, inner);
}

/** `x` is a canonical symbol. */
export function differentiate(a, x) {
  if (!C.contains(a, x)) return C.ZERO;
  const [u, v] = a.args;
  switch (a.kind) {
    case 'sym':
      return C.ONE;
    case 'add':
      return C.add(...a.args.map((term) => differentiate(term, x)));
    case 'mul':
      return C.add(...a.args.map((factor, i) => C.mul(differentiate(factor, x), ...a.args.filter((_, j) => j !== i))));
    case 'pow':
      if (!C.contains(v, x)) return C.mul(v, C.pow(u, C.sub(v, C.ONE)), differentiate(u, x));
      return C.mul(a, differentiate(C.mul(v, C.fn('ln', u)), x));
    default:
      if (a.name === 'ln' && C.isFn(u, 'abs')) return C.div(differentiate(u.args[0], x), u.args[0]);
      return C.mul(outerDerivative(a.name, u), differentiate(u, x));
  }
}

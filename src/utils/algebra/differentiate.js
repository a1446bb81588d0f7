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

const productRuleTerm = (factors, i, slope) =>
  C.isZero(slope) ? slope : C.mul(slope, ...factors.filter((_, j) => j !== i));

/** `x` is a canonical symbol. */
export function differentiate(a, x) {
  if (!C.contains(a, x)) return C.ZERO;
  if (a.kind === 'sym') return C.ONE;
  const u = a.args[0];
  switch (a.kind) {
    case 'add':
      return C.add(...a.args.map((term) => differentiate(term, x)));
    case 'mul':
      return C.add(...a.args.map((factor, i) => productRuleTerm(a.args, i, differentiate(factor, x))));
    case 'pow': {
      const v = a.args[1];
      if (!C.contains(v, x)) return C.mul(v, C.pow(u, C.add(v, C.MINUS_ONE)), differentiate(u, x));
      return C.mul(a, differentiate(C.mul(v, C.fn('ln', u)), x));
    }
    default:
      if (a.name === 'ln' && C.isFn(u, 'abs')) return C.div(differentiate(u.args[0], x), u.args[0]);
      return C.mul(outerDerivative(a.name, u), differentiate(u, x));
  }
}

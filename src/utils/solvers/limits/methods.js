import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';

const [x, a, b, u, v] = ['x', 'a', 'b', 'u', 'v'].map(W.sym);
const [f, g, h] = ['f', 'g', 'h'].map((name) => W.apply(W.sym(name), x));
const limit = (tree, side) => W.limit(tree, 'x', a, side);
const slope = (name) => W.apply(W.prime(W.sym(name)), x);
const squared = (tree) => W.pow(tree, W.num(2));
const shared = W.sub(x, a);

const FORMULAS = {
  substitute: W.eq(limit(f), W.apply(W.sym('f'), a)),
  factor: W.eq(limit(W.div(W.mul(shared, f), W.mul(shared, g))), limit(W.div(f, g))),
  combine: W.eq(W.sub(W.div(a, u), W.div(b, v)), W.div(W.sub(W.mul(a, v), W.mul(b, u)), W.mul(u, v))),
  conjugate: W.eq(W.mul(W.sub(a, b), W.add(a, b)), W.sub(squared(a), squared(b))),
  squeeze: W.relation(g, '≤', f, '≤', h),
  logarithm: W.eq(W.pow(u, v), W.pow(W.E, W.mul(v, W.fn('ln', u)))),
  lhopital: W.eq(limit(W.div(f, g)), limit(W.div(slope('f'), slope('g')))),
  sides: W.eq(limit(f, 'left'), limit(f, 'right')),
};

export const methodOf = (name) => ({ text: msg(`limit.method.${name}`), formula: FORMULAS[name] });

// The Method panel: a sentence for each technique, and its general formula where it has one.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';

const [x, u, v, n, a, b, f, g, t, theta] = [...'xuvnabfgtθ'].map(W.sym);
const [one, two] = [1, 2].map(W.num);
const squared = (tree) => W.pow(tree, two);
const of = (name, input = x) => W.apply(name, input);
const inX = (tree) => W.integral(tree, 'x');
const [sin, cos, tan, sec] = ['sin', 'cos', 'tan', 'sec'].map((name) => (angle) => W.fn(name, angle));

const chainRule = W.eq(inX(W.mul(of(f, of(g)), of(W.prime(g)))), W.integral(of(f, u), 'u'));
const byParts = W.eq(W.integral(u, 'v'), W.sub(W.mul(u, v), W.integral(v, 'u')));
const linearity = W.eq(inX(W.add(W.mul(a, of(f)), W.mul(b, of(g)))), W.add(W.mul(a, inX(of(f))), W.mul(b, inX(of(g)))));
const pythagoras = W.lines(
  W.eq(W.add(squared(sin(x)), squared(cos(x))), one),
  W.eq(W.add(one, squared(tan(x))), squared(sec(x))),
);
const halved = (tree) => W.div(tree, two);
const [A, B, F] = [...'ABF'].map(W.sym);

const FORMULAS = {
  table: W.eq(inX(of(W.prime(F))), W.add(of(F), W.sym('C'))),
  terms: linearity,
  rewrite: linearity,
  substitution: chainRule,
  parts: byParts,
  cyclic: byParts,
  partialFractions: W.eq(
    W.div(of(W.sym('P')), W.mul(W.sub(x, a), W.sub(x, b))),
    W.add(W.div(A, W.sub(x, a)), W.div(B, W.sub(x, b))),
  ),
  division: W.eq(W.div(of(W.sym('P')), of(W.sym('D'))), W.add(of(W.sym('Q')), W.div(of(W.sym('R')), of(W.sym('D'))))),
  completeSquare: W.eq(W.add(squared(x), W.mul(b, x)), W.sub(squared(W.add(x, halved(b))), squared(halved(b)))),
  trigOdd: pythagoras,
  trigIdentity: pythagoras,

  trigEven: W.lines(
    W.eq(squared(sin(x)), halved(W.sub(one, cos(W.mul(two, x))))),
    W.eq(squared(cos(x)), halved(W.add(one, cos(W.mul(two, x))))),
  ),
  productToSum: W.eq(W.mul(sin(A), cos(B)), halved(W.add(sin(W.sub(A, B)), sin(W.add(A, B))))),
  trigSubstitution: W.lines(
    W.list(W.sub(squared(a), squared(x)), W.eq(x, W.mul(a, sin(theta)))),
    W.list(W.add(squared(a), squared(x)), W.eq(x, W.mul(a, tan(theta)))),
    W.list(W.sub(squared(x), squared(a)), W.eq(x, W.mul(a, sec(theta)))),
  ),
  halfAngleTangent: W.eq(t, tan(halved(x))),
  rationalizing: W.list(W.eq(u, W.pow(of(g), W.div(one, n))), W.eq(of(g), W.pow(u, n))),
};

export const methodOf = (name) => ({ text: msg(`integral.method.${name}`), formula: FORMULAS[name] });

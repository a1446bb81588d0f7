// The general formulas, in letters that differ from the problem's own variable.
import * as W from '../../expr/written.js';

const cache = new Map();

function build(x) {
  const [u, v] = (['u', 'v'].includes(x) ? ['p', 'q'] : ['u', 'v']).map(W.sym);
  const [y, n] = [x === 'y' ? 'z' : 'y', x === 'n' ? 'm' : 'n'].map(W.sym);
  const name = W.sym(x === 'f' ? 'g' : 'f');
  const prime = (f) => W.prime(f, x);
  const [left, right] = [W.mul(prime(u), v), W.mul(u, prime(v))];
  return {
    u,
    v,
    y,
    name,
    sum: W.eq(prime(W.add(u, v)), W.add(prime(u), prime(v))),
    power: W.eq(prime(W.pow(W.sym(x), n)), W.mul(n, W.pow(W.sym(x), W.sub(n, W.num(1))))),
    product: W.eq(prime(W.mul(u, v)), W.add(left, right)),
    quotient: W.eq(prime(W.div(u, v)), W.div(W.sub(left, right), W.pow(v, W.num(2)))),
    chain: W.eq(prime(W.group(W.apply(name, u))), W.times(W.apply(prime(name), u), prime(u))),
    logarithmic: W.eq(prime(y), W.times(y, prime(W.fn('ln', y)))),
  };
}

export function formulasFor(x) {
  if (!cache.has(x)) cache.set(x, build(x));
  return cache.get(x);
}

// The Method panel for each way of finding a definite integral.
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { movingLetter } from './evaluateParts.js';

function formulaOf(name, variable) {
  const [a, b] = (['a', 'b'].includes(variable) ? ['p', 'q'] : ['a', 'b']).map(W.sym);
  const f = (input) => W.apply(W.sym(variable === 'f' ? 'g' : 'f'), input);
  const F = (input) => W.apply(W.sym(variable === 'f' ? 'G' : 'F'), input);
  const between = (lower, upper) => W.integral(f(W.sym(variable)), variable, lower, upper);
  const t = movingLetter(variable);
  switch (name) {
    case 'theorem':
      return W.eq(between(a, b), W.sub(F(b), F(a)));
    case 'symmetry':
      return undefined;
    case 'simpson': {
      const heights = W.add(f(a), W.mul(W.num(4), f(W.div(W.add(a, b), W.num(2)))), f(b));
      return W.relation(between(a, b), '≈', W.mul(W.div(W.sub(b, a), W.num(6)), heights));
    }
    default:
      return W.eq(between(a, b), W.limit(between(a, W.sym(t)), t, b));
  }
}

export const methodOf = (name, variable) => ({
  text: msg(`definite.method.${name}`),
  formula: formulaOf(name, variable),
});

import { spend } from '../number/budget.js';
import * as Q from '../number/rational.js';
import * as C from './canonical.js';

const isSumPower = (a) =>
  a.kind === 'pow' && a.args[0].kind === 'add' && C.isInteger(a.args[1]) && Q.sign(a.args[1].value) > 0;
const isBracket = (a) => a.kind === 'add' || isSumPower(a);
const hasBrackets = (a) => (a.kind === 'mul' ? a.args.some(isBracket) : isBracket(a));

export const needsExpanding = (a) => (a.kind === 'add' ? a.args.some(hasBrackets) : hasBrackets(a));

function multiplyOut(a, b) {
  const products = [];
  const left = C.termsOf(a);
  const right = C.termsOf(b);
  for (let i = 0; i < left.length; i++) {
    for (let j = 0; j < right.length; j++) {
      // √(x + 1)·√(x + 1) brings a sum back.
      const product = C.mul(left[i], right[j]);
      products.push(hasBrackets(product) ? expand(product) : product);
    }
  }
  return C.add(...products);
}

/** Multiplies out products and whole powers of sums. Denominators and the insides of functions and roots stay. */
export function expand(a) {
  if (a.kind === 'add') return C.mapArgs(a, expand);
  if (a.kind === 'mul') return hasBrackets(a) ? a.args.map(expand).reduce(multiplyOut) : a;
  if (!isSumPower(a)) return a;
  const base = expand(a.args[0]);
  const exponent = Q.toNumber(a.args[1].value);
  spend(exponent * exponent);
  let result = base;
  for (let i = 1; i < exponent; i++) result = multiplyOut(result, base);
  return result;
}

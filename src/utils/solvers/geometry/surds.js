// Exact arithmetic that leaves no root under a bar or inside another root, where that can be done.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';

const square = (a) => C.pow(a, C.TWO);
const isSurdPair = (a) => a.kind === 'add' && a.args.length === 2 && a.args.every((term) => C.isNum(square(term)));

/** For a sum or difference of two square roots, the positive one of the other kind. Otherwise undefined. */
export function conjugateOf(a) {
  if (!isSurdPair(a)) return undefined;
  const conjugate = C.sub(a.args[0], a.args[1]);
  return C.toNumber(conjugate) < 0 ? C.neg(conjugate) : conjugate;
}

export function quotient(top, bottom) {
  const conjugate = conjugateOf(bottom);
  return conjugate ? C.div(C.mul(top, conjugate), expand(C.mul(bottom, conjugate))) : C.div(top, bottom);
}

/** √(p ± √q) is √((p + d)/2) ± √((p − d)/2) where d = √(p² − q) is rational. */
export function squareRoot(a) {
  if (!isSurdPair(a) || !C.isNum(a.args[0])) return C.sqrt(a);
  const [whole, surd] = a.args;
  const gap = C.sub(square(whole), square(surd));
  const d = Q.sign(gap.value) > 0 && C.sqrt(gap);
  if (!d || !C.isNum(d)) return C.sqrt(a);
  const [larger, smaller] = [C.add(whole, d), C.sub(whole, d)].map((part) => C.sqrt(C.div(part, C.TWO)));
  return C.looksNegative(surd) ? C.sub(larger, smaller) : C.add(larger, smaller);
}

// Substitutions for a power of x, an exponential or a logarithm, where x need not occur in that form alone.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import { inPowersOf, strideOf } from './inTermsOf.js';
import { lowestTerms } from './lowestTerms.js';
import { U, X, backToX, isExponential, isLinear, partsWhere } from './shapes.js';
import { substitute } from './substitution.js';

function byStride(goal, base, isWanted) {
  const quotient = C.div(C.mul(goal.f, base), differentiate(base, X));
  const stride = strideOf(quotient, base);
  if (!stride || Q.isZero(stride) || !isWanted(stride)) return undefined;
  const inner = C.pow(base, C.num(stride));
  const inU = inPowersOf(quotient, base, stride, U);
  if (!inU) return undefined;
  const integrand = lowestTerms(backToX(C.div(inU, C.mul(C.num(stride), U))));
  return substitute(goal, inner, integrand, { rule: 'integral.substitution.power' });
}

/** u = xᵏ, where f·x is a function of xᵏ alone. */
export const powerOfX = (goal) => byStride(goal, X, (stride) => Q.toNumber(stride) > 1);

/** u = eᵏˣ, where x occurs only in powers of it. */
export function exponentialInner(goal) {
  const [first] = partsWhere(goal.f, (part) => isExponential(part) && isLinear(part.args[1]));
  return first && byStride(goal, C.pow(first.args[0], X), () => true);
}

/** u = ln x, so that x = eᵘ. */
export function logarithmInner(goal) {
  const inner = C.fn('ln', X);
  if (!C.contains(goal.f, inner)) return undefined;
  const integrand = expand(C.substitute(C.mul(C.substitute(goal.f, inner, U), X), X, C.exp(U)));
  return substitute(goal, inner, integrand, { rule: 'integral.substitution.solved', solved: [X, C.exp(U)] });
}

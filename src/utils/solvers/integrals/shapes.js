// Questions about an integrand's shape. The search calls every variable x; a worksheet puts the real letters back.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import * as P from '../../algebra/polynomial.js';

export const X = C.sym('x');
/** The new variable, while the old one is being taken out. */
export const U = C.sym('u');

const LOGS_AND_INVERSES = new Set(['ln', 'log', 'asin', 'acos', 'atan', 'asec', 'asinh', 'acosh', 'atanh']);

export const hasX = (a) => a.hasLetters && a.key.includes(X.key);
export const backToX = (a) => C.substitute(a, U, X);
export const isX = (a) => a.key === X.key;
export const inverse = (a) => C.pow(a, C.MINUS_ONE);
export const square = (a) => C.pow(a, C.TWO);
/** A factor's exponent as a double, or NaN where it is no fraction. */
export const powerOf = (a) => (C.isNum(C.exponentOf(a)) ? C.toNumber(C.exponentOf(a)) : NaN);
export const isCounting = (n) => Number.isInteger(n) && n > 0;
export const isRoot = (a) => a.kind === 'pow' && C.isNum(a.args[1]) && !C.isInteger(a.args[1]) && hasX(a);
export const isSquareRoot = (a) => isRoot(a) && a.args[1].value.d === 2;
export const isExponential = (a) => a.kind === 'pow' && !hasX(a.args[0]) && hasX(a.args[1]);
export const isLogOrInverse = (a) => a.kind === 'fn' && LOGS_AND_INVERSES.has(a.name) && hasX(a);
export const isPowerOfX = (a) => isX(C.baseOf(a)) && !hasX(C.exponentOf(a));
export const isSumPower = (a) => C.baseOf(a).kind === 'add' && isCounting(powerOf(a));

/** The distinct parts of `a` that hold x and pass `test`, outermost first. */
export function partsWhere(a, test, found = []) {
  if (!hasX(a)) return found;
  if (test(a) && !found.some((part) => part.key === a.key)) found.push(a);
  for (let i = 0; i < a.args.length; i++) partsWhere(a.args[i], test, found);
  return found;
}

export function hasPart(a, test) {
  if (!hasX(a)) return false;
  if (test(a)) return true;
  for (let i = 0; i < a.args.length; i++) if (hasPart(a.args[i], test)) return true;
  return false;
}

/** Top down: where `replacementOf` returns a node, that takes the part's place. */
export const replaceParts = (a, replacementOf) =>
  hasX(a) ? (replacementOf(a) ?? C.mapArgs(a, (arg) => replaceParts(arg, replacementOf))) : a;

/** The sum with a new term wherever `change` returns one. */
export function mapTerms(sum, change) {
  const changed = (term) => change(term) ?? term;
  return sum.kind === 'add' ? C.mapArgs(sum, changed) : C.add(changed(sum));
}

export const isAlgebraic = (a) =>
  !hasPart(a, (part) => part.kind === 'fn' || (part.kind === 'pow' && !C.isNum(part.args[1])));
export const isRational = (a) =>
  !hasPart(a, (part) => part.kind === 'fn' || (part.kind === 'pow' && !C.isInteger(part.args[1])));
export const isPolynomial = (a) =>
  !hasPart(a, (part) => part.kind === 'fn' || (part.kind === 'pow' && !isCounting(powerOf(part))));

/** A product as [the factors that pass `test`, the others]. */
export function separate(a, test) {
  if (a.kind !== 'mul') return test(a) ? [a, C.ONE] : [C.ONE, a];
  const factors = a.args;
  const passed = factors.filter(test);
  if (passed.length === factors.length || !passed.length) return passed.length ? [a, C.ONE] : [C.ONE, a];
  return [C.mul(...passed), C.mul(...factors.filter((factor) => !passed.includes(factor)))];
}

/** A product as [its constant factor, the rest]. */
export const splitConstant = (a) => separate(a, (factor) => !hasX(factor));

function degreeOf(a) {
  if (!hasX(a) || isX(a)) return isX(a) ? 1 : 0;
  if (a.kind === 'add') return Math.max(...a.args.map(degreeOf));
  if (a.kind === 'mul') return a.args.reduce((degree, factor) => degree + degreeOf(factor), 0);
  return a.kind === 'pow' && isCounting(powerOf(a)) ? degreeOf(a.args[0]) * powerOf(a) : Infinity;
}

/** The canonical coefficients, constant first, of a polynomial of just this degree. */
export function coefficients(a, degree) {
  if (degreeOf(a) !== degree) return undefined;
  const found = P.fromCanonical(a, X)?.map(C.num) ?? P.coefficientsOf(a, X);
  return found?.length === degree + 1 ? found : undefined;
}

export const isLinear = (a) => degreeOf(a) === 1 && (isX(a) || coefficients(a, 1) !== undefined);

export const polynomialOf = (p) => P.toCanonical(p, X);

/** The smallest whole number that clears the denominators of the fractions. */
export const commonDenominator = (fractions) => Q.toNumber(Q.inverse(fractions.reduce(Q.commonFactor, Q.ONE)));

export const smallest = (nodes) => nodes.reduce((best, node) => (C.size(node) < C.size(best) ? node : best));

/** The first answer that `attempt` gives for any item. */
export function firstFound(items, attempt) {
  for (let i = 0; i < items.length; i++) {
    const found = attempt(items[i]);
    if (found) return found;
  }
  return undefined;
}

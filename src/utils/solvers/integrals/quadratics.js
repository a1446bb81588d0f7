// A quadratic under a bar or a root: split the numerator, complete the square, and scale to a standard form.
import * as C from '../../algebra/canonical.js';
import { differentiate } from '../../algebra/differentiate.js';
import { expand } from '../../algebra/expand.js';
import * as W from '../../expr/written.js';
import { splitInto } from './linearity.js';
import { rewrittenBy } from './plans.js';
import { U, X, coefficients, isPolynomial, isPowerOfX, isRoot, powerOf, replaceParts, square } from './shapes.js';
import { substitute } from './substitution.js';
import { scaled } from './worksheet.js';

/** f as {top, quadratic, power, factor, a, b, c}, meaning the polynomial `top` times (ax² + bx + c)^power. */
function asQuadraticPower(f) {
  const [factor, ...others] = C.factorsOf(f).filter((part) => !isPolynomial(part));
  const power = factor && !others.length && !isPowerOfX(factor) ? powerOf(factor) : NaN;
  const [c, b, a] = (Number.isInteger(2 * power) && coefficients(factor.args[0], 2)) || [];
  return a && { top: C.div(f, factor), quadratic: factor.args[0], power, factor, a, b, c };
}

/** Partial fractions suit a denominator with rational roots better. */
function hasRationalRoots({ a, b, c }) {
  const discriminant = expand(C.sub(square(b), C.mul(C.num(4), a, c)));
  return C.isZero(discriminant) || (C.constantSign(discriminant) > 0 && [a, b, C.sqrt(discriminant)].every(C.isNum));
}

const formOf = (f) => {
  const form = asQuadraticPower(f);
  return form && (isRoot(form.factor) || !hasRationalRoots(form)) ? form : undefined;
};

/** (px + q)·Qⁿ is a multiple of Q′·Qⁿ plus a multiple of Qⁿ. */
export function splitNumerator(goal) {
  const { top, quadratic, factor, a, b } = formOf(goal.f) ?? {};
  const [q, p] = (top && coefficients(top, 1)) || [];
  if (!p) return undefined;
  if (C.isZero(b)) return C.isZero(q) ? undefined : splitInto(goal, [C.mul(p, X, factor), C.mul(q, factor)], 'rewrite');
  const slope = differentiate(quadratic, X);
  const along = expand(C.div(p, C.mul(C.TWO, a)));
  const rest = expand(C.sub(q, C.mul(along, b)));
  const terms = [C.mul(along, slope, factor), C.mul(rest, factor)].filter((term) => !C.isZero(term));
  return splitInto(goal, terms, 'completeSquare', (sheet) => {
    const multiple = scaled(along, C.isOne(along) ? W.group(sheet.show(slope)) : sheet.show(slope));
    const split = C.isZero(rest) ? multiple : W.add(multiple, sheet.show(rest));
    sheet.note('integral.quadratic.splitTop', { quadratic, slope }, W.eq(sheet.show(top), split));
  });
}

export function completeSquare(goal) {
  const { top, quadratic, power, a, b, c } = formOf(goal.f) ?? {};
  if (!top || C.isZero(b) || (Number.isInteger(power) && !C.isOne(top))) return undefined;
  const root = C.sqrt(C.abs(a));
  const scale = C.isNum(root) ? root : C.ONE;
  const shift = expand(C.div(b, C.mul(C.TWO, a)));
  const inner = C.add(C.mul(scale, C.add(X, shift)));
  const rest = expand(C.sub(c, C.mul(a, square(shift))));
  if (C.isZero(rest)) return undefined;
  const completed = C.add(C.mul(C.div(a, square(scale)), square(U)), rest);
  const x = C.sub(C.div(U, scale), shift);
  const integrand = C.div(C.substitute(C.substitute(goal.f, quadratic, completed), X, x), scale);
  const plan = substitute(goal, inner, integrand, {
    solved: C.isOne(top) ? undefined : [X, x],
    back: (term) =>
      replaceParts(term, (part) =>
        C.equals(part, C.substitute(completed, U, X)) ? quadratic : C.equals(part, X) ? inner : undefined,
      ),
  });
  return (
    plan && {
      ...plan,
      method: 'completeSquare',
      sentence: undefined,
      write(sheet) {
        const shown = C.substitute(completed, U, inner);
        const identity = W.eq(sheet.show(quadratic), sheet.show(shown));
        sheet.rewrite('integral.quadratic.complete', { identity }, C.substitute(goal.f, quadratic, shown));
        return plan.write(sheet);
      },
    }
  );
}

/** 1/(4x² + 9) and 1/√(5 − 3x²): the standard forms have 1 in front of x². */
export function unitLeadingCoefficient(goal) {
  const { top, quadratic, power, a, b, c } = formOf(goal.f) ?? {};
  if (!top || !C.isOne(top) || !C.isZero(b) || !C.constantSign(a)) return undefined;
  const isStandard = power === -1 || (power === -0.5 && C.constantSign(a) < 0);
  const size = power === -1 && C.constantSign(a) < 0 && C.constantSign(c) < 0 ? a : C.abs(a);
  if (!isStandard || C.isOne(size)) return undefined;
  const root = C.constantSign(size) > 0 && C.sqrt(size);
  const exponent = C.exponentOf(goal.f);
  if (root && C.isNum(root)) {
    const integrand = C.div(C.pow(C.add(C.mul(C.div(a, size), square(U)), c), exponent), root);
    return substitute(goal, C.mul(root, X), integrand);
  }
  const g = C.mul(C.pow(size, exponent), C.pow(expand(C.div(quadratic, size)), exponent));
  return rewrittenBy(goal, g, 'rewrite', 'integral.quadratic.takeOut', { size, quadratic });
}

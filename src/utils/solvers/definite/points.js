// Exact names for the points where a range is cut. A point is {tree, exact, approx}, like a bound as it is read.
import { ifDefined } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { coefficientsOf } from '../../algebra/polynomial.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { collect, mentions } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { floatCoefficients } from '../../numeric/polynomialTurns.js';

const LARGEST_DENOMINATOR = 360;
// [the number that would be a fraction, the point made from that fraction]
const SHAPES = [
  [(x) => x, (q) => q],
  [(x) => x / Math.PI, (q) => C.mul(q, C.PI)],
  [(x) => x * x, (q, x) => C.mul(C.num(Math.sign(x)), C.sqrt(q))],
  [(x) => x ** 3, (q) => C.pow(q, C.ratio(1, 3))],
  [Math.exp, (q) => C.fn('ln', q)],
  [Math.log, C.exp],
  [Math.tan, (q) => C.fn('atan', q)],
];

const pointOf = (exact) => ({ tree: toWritten(exact), exact, approx: C.toNumber(exact) });
const isClose = (a, b) => Math.abs(a - b) <= 1e-13 * Math.abs(b);

function asFraction(value) {
  if (!(Math.abs(value) < 1e6)) return undefined;
  for (let d = 1; d <= LARGEST_DENOMINATOR; d++) {
    if (isClose(Math.round(value * d) / d, value)) return C.ratio(Math.round(value * d), d);
  }
  return undefined;
}

/** The exact roots of the linear and quadratic sums in a tree. */
function simpleRoots(tree, variable) {
  const isSimple = (node) =>
    node.type === 'add' && mentions(node, variable) && floatCoefficients(node, variable)?.length <= 3;
  return collect(tree, isSimple).flatMap((sum) => {
    const [c, b, a] = coefficientsOf(toCanonical(sum), C.sym(variable)) ?? [];
    if (!a) return b ? [C.neg(C.div(c, b))] : [];
    const root = ifDefined(() => C.sqrt(C.sub(C.mul(b, b), C.mul(C.num(4), a, c))));
    return root ? [root, C.neg(root)].map((part) => C.add(C.div(C.sub(part, b), C.mul(C.TWO, a)))) : [];
  });
}

/** The point that the double x stands for, as a singular point of `tree`. It has no `exact` if no name fits. */
export function namePoint(x, tree, variable) {
  const fits = (exact) => exact && isClose(C.toNumber(exact), x);
  for (const [inverse, build] of SHAPES) {
    const fraction = asFraction(inverse(x));
    const exact = fraction && ifDefined(() => build(fraction, x));
    if (fits(exact)) return pointOf(exact);
  }
  const root = simpleRoots(tree, variable).find(fits);
  return root ? pointOf(root) : { tree: W.rounded(x), approx: x };
}

/** An easy point between two others. */
export function easyPointBetween(from, to) {
  const whole = [0, 1, -1, Math.floor(from.approx) + 1, Math.ceil(to.approx) - 1].find(
    (x) => Number.isSafeInteger(x) && x > from.approx && x < to.approx,
  );
  if (whole !== undefined) return pointOf(C.num(whole));
  if (from.exact && to.exact) return pointOf(C.add(C.div(C.add(from.exact, to.exact), C.TWO)));
  const approx = Number.isFinite(to.approx - from.approx)
    ? (from.approx + to.approx) / 2
    : 2 * [from, to].find((end) => Number.isFinite(end.approx)).approx;
  return { tree: W.rounded(approx), approx };
}

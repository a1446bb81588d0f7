// Two sides and an angle that is not between them (SSA), which make two triangles, one or none.
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { equalTo } from '../geometry/quantity.js';
import { compareExact, comparison } from '../geometry/triangleInequality.js';
import { approximateAngle, exactAngle, piTimes } from './angle.js';
import { compareWithQuarters, locate } from './locate.js';
import { opposite, others, workOnTriangle } from './triangleLaws.js';
import { fromOppositeAngle } from './triangleValues.js';

const ONE = W.num(1);
// In radians. A sum any closer to a half turn would look equal to it in decimals.
const VISIBLE_GAP = 1e-4;
const numbered = (name, number) => W.subscript(W.sym(name), W.num(number));

/** Returns the triangles, or undefined where their number cannot be told. */
export function solveAmbiguousCase(derivation, given, style, { sides, angles: [known] }) {
  const facing = opposite(known);
  const beside = sides.find((name) => name !== facing);
  const wanted = opposite(beside);
  const [last] = others(known, wanted);
  const angle = given[known];
  const work = workOnTriangle(derivation, given, style);

  function complete(triangle, { lastAngle, lastSide }) {
    triangle.angleBySum(last, lastAngle);
    triangle.sideBySines(opposite(last), facing, lastSide);
    return triangle.parts;
  }

  const sideOrder = compareExact(given[facing].exact, given[beside].exact);
  if (sideOrder === undefined) return undefined;
  if (compareWithQuarters(angle.exact, 1) >= 0 && sideOrder <= 0) {
    derivation.note(
      'trigonometry.ssa.notLongest',
      { angle: W.eq(W.sym(known), angle.tree), side: W.sym(facing) },
      comparison(W.sym(facing), sideOrder, W.sym(beside)),
    );
    return [];
  }

  // The facing side must reach down to the base from a height of beside·sin(angle).
  const clearance = C.sub(given[facing].exact, C.mul(given[beside].exact, C.fn('sin', angle.exact)));
  const reach = sideOrder >= 0 ? 1 : C.constantSign(clearance);
  if (reach === undefined) return undefined;
  const [acute, obtuse] = fromOppositeAngle(angle, given[facing], given[beside], C.toNumber(clearance));
  if (sideOrder === 0) {
    work.copy(wanted, known);
    return [complete(work, acute)];
  }

  const sine = work.sineBySines(
    wanted,
    facing,
    (given[beside].approx * locate(angle.exact).sin) / given[facing].approx,
  );
  if (reach < 0) {
    derivation.note('trigonometry.ssa.tooShort', { side: W.sym(facing) }, comparison(sine.tree, 1, ONE));
    return [];
  }
  if (reach === 0) {
    const right = work.found(wanted, exactAngle(piTimes(1, 2), style.unit));
    derivation.note('trigonometry.ssa.right', {}, W.eq(W.sym(wanted), right.tree));
    return [complete(work, acute)];
  }

  const first = work.angleOf('asin', sine, acute.angle);
  const second = first.exact
    ? exactAngle(C.sub(C.PI, first.exact), style.unit)
    : approximateAngle(obtuse.angle, style.unit);
  const sum = work.halfTurn.tree;
  const isHiddenByRounding = !second.exact && Math.abs(angle.approx - first.approx) < VISIBLE_GAP;
  const added = isHiddenByRounding ? [W.sym(known), numbered(wanted, 2)] : [angle.tree, second.tree];
  derivation
    .note(
      'trigonometry.ssa.twoAngles',
      { sum },
      W.lines(
        equalTo([numbered(wanted, 1), W.fn('asin', sine.tree)], first),
        equalTo([numbered(wanted, 2), W.sub(sum, first.tree)], second),
      ),
    )
    .note(
      sideOrder < 0 ? 'trigonometry.ssa.both' : 'trigonometry.ssa.onlyAcute',
      { obtuse: numbered(wanted, 2), known: W.sym(known), kept: W.eq(W.sym(wanted), numbered(wanted, 1)), sum },
      comparison(W.add(...added), sideOrder, sum),
    );
  if (sideOrder > 0) {
    work.found(wanted, first);
    return [complete(work, acute)];
  }
  return [
    [first, acute],
    [second, obtuse],
  ].map(([choice, values], i) => {
    const triangle = workOnTriangle(derivation, { ...given, [wanted]: choice }, style);
    derivation.note(
      'trigonometry.ssa.take',
      { number: i + 1, angle: numbered(wanted, i + 1) },
      W.eq(W.sym(wanted), choice.tree),
    );
    return complete(triangle, values);
  });
}

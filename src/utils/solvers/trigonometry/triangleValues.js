// The missing parts of a triangle as doubles. The steps quote the two laws, whose plain forms lose their digits
// in a thin triangle, so these are the same laws rearranged to subtract only exact values.
import * as C from '../../algebra/canonical.js';
import { locate } from './locate.js';

const gap = (larger, smaller) => C.toNumber(C.sub(larger.exact, smaller.exact));

/** The angle opposite `side`, by the half-angle formula. */
export function angleFromSides(side, p, q) {
  const excess = (x, y, z) => Math.sqrt(C.toNumber(C.sub(C.add(x.exact, y.exact), z.exact)));
  const perimeter = side.approx + p.approx + q.approx;
  return 2 * Math.atan2(excess(side, p, q) * excess(side, q, p), Math.sqrt(perimeter) * excess(p, q, side));
}

/** From two sides and the angle between them: the third side, and the angles opposite `p` and `q`. */
export function fromIncludedAngle(p, q, angle) {
  const { sin } = locate(angle.exact);
  const halfSine = Math.sin(angle.approx / 2);
  const opposite = (near, far) => Math.atan2(near.approx * sin, gap(far, near) + 2 * near.approx * halfSine ** 2);
  return {
    side: Math.hypot(gap(p, q), 2 * Math.sqrt(p.approx * q.approx) * halfSine),
    angles: [opposite(p, q), opposite(q, p)],
  };
}

/**
 * From an angle, the side `facing` it and the side `beside` it, which must make a triangle: the acute and the obtuse
 * solution, each as {angle opposite `beside`, last angle, last side}. `clearance` is `facing` less the height.
 */
export function fromOppositeAngle(angle, facing, beside, clearance) {
  const { sin, cos } = locate(angle.exact);
  const height = beside.approx * sin;
  const foot = beside.approx * cos;
  const excess = gap(facing, beside) * (facing.approx + beside.approx);
  const swing = Math.sqrt(excess >= 0 ? excess + foot ** 2 : clearance * (facing.approx + height));
  const far = foot >= 0 ? foot + swing : excess / (swing - foot);
  const solution = (side, way) => ({
    angle: Math.atan2(height, way * swing),
    lastAngle: Math.atan2(side * sin, height * sin - way * swing * cos),
    lastSide: side,
  });
  return [solution(far, 1), solution(-excess / far, -1)];
}

// From an angle to its point on the unit circle: coterminal angle, quadrant, reference angle, signs.
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import * as W from '../../expr/written.js';
import { approximate, equalTo } from '../geometry/quantity.js';
import { exactAngle, isPiMultiple, piTimes } from './angle.js';
import { circularValue, isSpecial } from './locate.js';

export const THETA = W.sym('θ');
const ALPHA = W.sym('α');
const COORDINATES = ['cos', 'sin'];

// `axis` is the nearest half of the x-axis, in half turns, and `way` the side of it that the quadrant lies on.
const QUADRANTS = [
  { rule: 'trigonometry.quadrant.first', axis: 0, way: 1 },
  { rule: 'trigonometry.quadrant.second', axis: 1, way: -1 },
  { rule: 'trigonometry.quadrant.third', axis: 1, way: 1 },
  { rule: 'trigonometry.quadrant.fourth', axis: 2, way: -1 },
];

/** A decimal helps to place 7 − 2π, but would only clutter π/3. */
const angleLine = (sides, angle) => (isPiMultiple(angle.exact) ? W.eq(...sides, angle.tree) : equalTo(sides, angle));

function removeTurns(derivation, angle, { turns, coterminal }, unit) {
  if (Q.isZero(turns)) return angle;
  const turn = exactAngle(piTimes(2), unit).tree;
  const count = Q.abs(turns);
  const whole = Q.isOne(count) ? turn : W.times(W.num(count), turn);
  const rest = exactAngle(C.sub(angle.exact, C.mul(C.num(turns), piTimes(2))), unit, coterminal);
  const [rule, join] = Q.sign(turns) > 0 ? ['trigonometry.subtractTurns', W.sub] : ['trigonometry.addTurns', W.add];
  derivation.note(rule, { turn, whole }, angleLine([join(angle.tree, whole)], rest));
  return rest;
}

function referenceAngle(derivation, angle, { quadrant, reference }, unit) {
  const { rule, axis, way } = QUADRANTS[quadrant];
  const [from, to] = [quadrant, quadrant + 1].map((quarters) => exactAngle(piTimes(quarters, 2), unit).tree);
  derivation.note(rule, { angle: angle.tree }, W.relation(from, '<', angle.tree, '<', to));
  if (axis === 0) return angle;

  const nearest = exactAngle(piTimes(axis), unit);
  const [larger, smaller] = way > 0 ? [angle, nearest] : [nearest, angle];
  const acute = exactAngle(C.sub(larger.exact, smaller.exact), unit, reference);
  const line = angleLine([ALPHA, W.sub(larger.tree, smaller.tree)], acute);
  derivation.note('trigonometry.referenceAngle', { axis: nearest.tree }, line);
  return acute;
}

/** cos and sin of 45° ± 30°, written out. */
function additionFormulas(derivation, acute, sizes, unit) {
  const [p, q] = [piTimes(1, 4), piTimes(1, 6)].map((exact) => exactAngle(exact, unit));
  const [same, opposite] = acute.approx > p.approx ? [W.add, W.sub] : [W.sub, W.add];
  const expansions = {
    cos: (term) => opposite(term('cos', 'cos'), term('sin', 'sin')),
    sin: (term) => same(term('sin', 'cos'), term('cos', 'sin')),
  };
  const inCalls = (f, g) => W.mul(W.fn(f, p.tree), W.fn(g, q.tree));
  const inValues = (f, g) => W.times(toWritten(C.fn(f, p.exact)), toWritten(C.fn(g, q.exact)));
  const work = derivation.aside();
  for (const name of COORDINATES) {
    const call = W.fn(name, acute.tree);
    work
      .note('trigonometry.additionFormula', { call }, W.eq(W.fn(name, same(p.tree, q.tree)), expansions[name](inCalls)))
      .note('trigonometry.knownValues', {}, W.eq(call, expansions[name](inValues), sizes[name].tree));
  }
  return {
    rule: 'trigonometry.acute.sum',
    params: { sum: W.eq(acute.tree, same(p.tree, q.tree)) },
    substeps: work.steps,
  };
}

function sourceOfValues(derivation, acute, sizes, unit) {
  const params = { angle: acute.tree };
  if (!isSpecial(acute.exact)) return { rule: 'trigonometry.acute.calculator', params };
  const { d: part } = C.coefficientOf(acute.exact);
  if (part === 12) return additionFormulas(derivation, acute, sizes, unit);
  if (part === 4) return { rule: 'trigonometry.acute.halfSquare', params: { ...params, side: sizes.sin.tree } };
  const [short, long] = part === 6 ? [sizes.sin, sizes.cos] : [sizes.cos, sizes.sin];
  return { rule: 'trigonometry.acute.halfEquilateral', params: { ...params, short: short.tree, long: long.tree } };
}

const byCoordinate = (valueOf) => ({ cos: valueOf('cos'), sin: valueOf('sin') });
const coordinateLines = (angle, point) =>
  W.lines(...COORDINATES.map((name) => W.eq(W.fn(name, angle), point[name].tree)));

/** `place` is what `locate` gives. Adds the steps, and returns quantities: {point: {cos, sin}, coterminal, acute?}. */
export function findPoint(derivation, angle, place, unit) {
  const valuesAt = (at, size) =>
    byCoordinate((name) => (isSpecial(at.exact) ? circularValue(name, at) : approximate(size(place[name]))));
  const point = valuesAt(angle, (value) => value);
  const coterminal = removeTurns(derivation, angle, place, unit);
  if (place.onAxis) {
    const params = { angle: coterminal.tree, point: W.tuple(point.cos.tree, point.sin.tree) };
    derivation.note('trigonometry.onAxis', params, coordinateLines(THETA, point));
    return { point, coterminal };
  }

  const acute = referenceAngle(derivation, coterminal, place, unit);
  const sizes = valuesAt(acute, Math.abs);
  const { rule, params, substeps } = sourceOfValues(derivation, acute, sizes, unit);
  const isOwnReference = place.quadrant === 0;
  derivation.define('α', acute.tree);
  derivation.note(rule, params, coordinateLines(isOwnReference ? THETA : ALPHA, sizes), { substeps });
  if (isOwnReference) return { point, coterminal, acute };

  const signed = (name) => (place[name] < 0 ? W.neg(W.fn(name, ALPHA)) : W.fn(name, ALPHA));
  derivation.note(
    'trigonometry.applySigns',
    {
      signs: W.list(...COORDINATES.map((name) => W.relation(W.fn(name, THETA), place[name] < 0 ? '<' : '>', W.num(0)))),
    },
    W.lines(...COORDINATES.map((name) => W.eq(W.fn(name, THETA), signed(name), point[name].tree))),
  );
  return { point, coterminal, acute };
}

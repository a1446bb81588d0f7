// The moves that solve a triangle. Each adds its steps and finds one part.
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { approximate, equalTo, exactly, listed } from '../geometry/quantity.js';
import { lettersIn, substitute } from '../geometry/substitution.js';
import { squareRoot } from '../geometry/surds.js';
import { approximateAngle, exactAngle, isPiMultiple } from './angle.js';
import { circularValue } from './locate.js';

export const SIDES = ['a', 'b', 'c'];
export const ANGLES = ['A', 'B', 'C'];

export const PARTS = [...SIDES, ...ANGLES];

export const isSide = (name) => SIDES.includes(name);
export const opposite = (name) => (isSide(name) ? name.toUpperCase() : name.toLowerCase());
export const others = (...names) => (isSide(names[0]) ? SIDES : ANGLES).filter((name) => !names.includes(name));

const { sym } = W;
const squared = (name) => W.pow(sym(name), W.num(2));
const sineOf = (name) => W.fn('sin', sym(name));
const cosineOf = (name) => W.fn('cos', sym(name));
const twiceProduct = (names) => [W.num(2), ...names.map(sym)];

const inUsualOrder = (p, q) => PARTS.indexOf(p) - PARTS.indexOf(q);

/** A root of a sum is a fair answer, but too unwieldy to carry into the next formula. */
const workable = (part) =>
  part.exact?.kind === 'pow' && part.exact.args[0].kind === 'add' ? approximate(part.approx) : part;

export const sideOverSine = (side) => W.div(sym(side), sineOf(opposite(side)));

/** The law of cosines as [side², what that equals]. */
export function lawOfCosines(side) {
  const rest = others(side);
  return [squared(side), W.add(...rest.map(squared), W.neg(W.mul(...twiceProduct(rest), cosineOf(opposite(side)))))];
}

/**
 * Starts from the `given` parts, which are quantities. Every move takes the double that its part must come to,
 * and adds the exact form where the working yields one.
 */
export function workOnTriangle(derivation, given, { unit, inDecimals }) {
  const parts = { ...given };
  const halfTurn = exactAngle(C.PI, unit);
  Object.entries(given).forEach(([name, { tree }]) => derivation.define(name, tree));

  function found(name, quantity) {
    parts[name] = quantity;
    derivation.define(name, quantity.tree);
    return quantity;
  }

  const valueOfCall = ({ name, args }) => circularValue(name, parts[args[0].name]);

  function evaluate(formula, approx, lookUp = valueOfCall) {
    const known = Object.fromEntries(
      lettersIn(formula)
        .sort(inUsualOrder)
        .map((name) => [name, workable(parts[name])]),
    );
    const { substituted, result, steps } = substitute(derivation, formula, known, { inDecimals, lookUp, approx });
    const values = listed(known);
    return { substituted, result, values, options: { substeps: steps, changed: [result.tree] } };
  }

  /** `inverse` is asin or acos, and `ratio` the sine or cosine. */
  function angleOf(inverse, ratio, approx) {
    const exact = ratio.exact && C.fn(inverse, ratio.exact);
    return exact && isPiMultiple(exact) ? exactAngle(exact, unit) : approximateAngle(approx, unit);
  }

  return {
    parts,
    halfTurn,
    found,
    angleOf,

    /** Equal sides face equal angles, and the other way round. */
    copy(name, twin) {
      const equal = W.eq(sym(opposite(name)), sym(opposite(twin)));
      derivation.note('trigonometry.isosceles', { equal }, W.eq(sym(name), sym(twin), found(name, parts[twin]).tree));
    },

    /** The two equal angles beside a known `apex`. */
    baseAngles(apex, approx) {
      const names = others(apex);
      const base = exactAngle(C.div(C.sub(C.PI, parts[apex].exact), C.TWO), unit, approx);
      names.forEach((name) => found(name, base));
      derivation.note(
        'trigonometry.baseAngles',
        { equal: W.eq(...names.map(opposite).map(sym)), sum: halfTurn.tree },
        W.eq(...names.map(sym), W.div(W.sub(halfTurn.tree, parts[apex].tree), W.num(2)), base.tree),
      );
    },

    angleBySum(name, approx) {
      const known = others(name).map((other) => parts[other]);
      const angle = known.every(({ exact }) => exact)
        ? exactAngle(C.sub(C.PI, C.add(...known.map(({ exact }) => exact))), unit, approx)
        : approximateAngle(approx, unit);
      const rest = W.add(halfTurn.tree, ...known.map(({ tree }) => W.neg(tree)));
      found(name, angle);
      derivation.note(
        'trigonometry.angleSum',
        { sum: halfTurn.tree, angle: sym(name) },
        equalTo([sym(name), rest], angle),
      );
    },

    sideByCosines(name, approx) {
      const [square, formula] = lawOfCosines(name);
      const { substituted, result, values, options } = evaluate(formula, approx ** 2);
      const side = found(name, result.exact ? exactly(squareRoot(result.exact), inDecimals) : approximate(approx));
      derivation
        .note('trigonometry.cosines.side', { side: sym(name), angle: sym(opposite(name)) }, W.eq(square, formula))
        .note('geometry.substitute', { values }, W.eq(square, substituted, result.tree), options)
        .note('trigonometry.squareRoot', {}, equalTo([sym(name), W.sqrt(result.tree)], side));
    },

    angleByCosines(name, approx) {
      const rest = others(opposite(name));
      const formula = W.div(W.add(...rest.map(squared), W.neg(squared(opposite(name)))), W.mul(...twiceProduct(rest)));
      const { substituted, result, values, options } = evaluate(formula, Math.cos(approx));
      const angle = found(name, angleOf('acos', result, approx));
      derivation
        .note('trigonometry.cosines.angle', { angle: sym(name) }, W.eq(cosineOf(name), formula))
        .note('geometry.substitute', { values }, W.eq(cosineOf(name), substituted, result.tree), options)
        .note('trigonometry.arccos', {}, equalTo([sym(name), W.fn('acos', result.tree)], angle));
    },

    /** `pair` is a side whose opposite angle is known too. */
    sideBySines(name, pair, approx) {
      const sine = sineOf(opposite(name));
      const formula = W.div(W.mul(sym(pair), sine), sineOf(opposite(pair)));
      // A rounded angle near a half turn has lost the digits of its sine, which the sides still hold.
      const fromSides = () => approximate((approx / parts[pair].approx) * valueOfCall(sineOf(opposite(pair))).approx);
      const lookUp = (call) => (call === sine && !parts[opposite(name)].exact ? fromSides() : valueOfCall(call));
      const { substituted, result, values, options } = evaluate(formula, approx, lookUp);
      found(name, result);
      derivation
        .note(
          'trigonometry.sines',
          { side: sym(pair), angle: sym(opposite(pair)), wanted: sym(name) },
          W.eq(sideOverSine(name), sideOverSine(pair)),
        )
        .note('trigonometry.isolate', { factor: sine, values }, equalTo([sym(name), substituted], result), options);
    },

    /** Returns the sine of the angle `name`, which may turn out not to exist. */
    sineBySines(name, pair, approx) {
      const side = sym(opposite(name));
      const formula = W.div(W.mul(side, sineOf(opposite(pair))), sym(pair));
      const { substituted, result, values, options } = evaluate(formula, approx);
      derivation
        .note(
          'trigonometry.sines',
          { side: sym(pair), angle: sym(opposite(pair)), wanted: sineOf(name) },
          W.eq(W.div(sineOf(name), side), W.div(sineOf(opposite(pair)), sym(pair))),
          { claim: 'definition' },
        )
        .note('trigonometry.isolate', { factor: side, values }, W.eq(sineOf(name), substituted, result.tree), options);
      return result;
    },
  };
}

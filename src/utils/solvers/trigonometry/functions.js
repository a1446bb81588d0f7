// All six functions of one angle.
import * as C from '../../algebra/canonical.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { equalTo } from '../geometry/quantity.js';
import { restate, withDegreeSign } from './angle.js';
import { isSpecial, locate } from './locate.js';
import { THETA, findPoint } from './point.js';
import { RATIOS, findRatio } from './ratios.js';

const NAMES = ['sin', 'cos', ...RATIOS.map(({ name }) => name)];

/** A whole number past one turn, such as 30, is far more often degrees with the switch left on radians. */
function degreesMeant({ exact, approx, tree }) {
  if (!C.isInteger(exact) || Math.abs(approx) < 2 * Math.PI || Math.abs(approx) > 1e6) return {};
  return {
    warnings: [msg('trigonometry.readAsRadians', { angle: tree })],
    offer: {
      label: msg('trigonometry.solveInDegrees', { angle: withDegreeSign(tree) }),
      calculator: 'trigonometry/functions',
      inputs: { angle: String(approx), unit: 'deg' },
    },
  };
}

export function solveFunctions({ angle: typed, unit }) {
  const derivation = derive().define('θ', typed.tree);
  const angle = restate(derivation, 'θ', typed, unit);
  const place = locate(angle.exact);
  const { point, coterminal, acute } = findPoint(derivation, angle, place, unit);
  const found = { ...point };
  for (const ratio of RATIOS) found[ratio.name] = findRatio(derivation, ratio, angle, point);
  const values = Object.fromEntries(NAMES.map((name) => [name, found[name]?.approx ?? null]));

  return {
    method: {
      text: msg(place.onAxis ? 'trigonometry.method.axis' : 'trigonometry.method.functions', { angle: typed.tree }),
      formula: W.eq(W.tuple(W.sym('x'), W.sym('y')), W.tuple(W.fn('cos', THETA), W.fn('sin', THETA))),
    },
    steps: derivation.steps,
    results: NAMES.map((name) => {
      const call = W.fn(name, angle.tree);
      return found[name] ? { math: equalTo([call], found[name]) } : { math: call, text: msg('trigonometry.undefined') };
    }),
    values,
    viz: {
      kind: 'unitCircle',
      unit,
      angle: angle.tree,
      coterminal: coterminal.tree,
      reference: acute?.tree,
      isSpecial: isSpecial(angle.exact),
      place,
      values,
    },
    ...(unit === 'rad' && degreesMeant(typed)),
  };
}

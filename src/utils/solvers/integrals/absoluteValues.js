// |g| is g times its sign, and the sign is constant between the zeros of g.
import { ifDefined } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { lowestTerms } from './lowestTerms.js';
import { rewrittenBy, solvePart, valueOf, workAside } from './plans.js';
import { X, coefficients, firstFound, hasPart, isPolynomial, partsWhere } from './shapes.js';
import { signOf } from './signs.js';

const barsIn = (f) => partsWhere(f, (part) => C.isFn(part, 'abs'));
const withSign = (f, bars, sign) => C.substitute(f, bars, C.mul(C.num(sign), bars.args[0]));

export const knownSign = (goal) =>
  firstFound(barsIn(goal.f), (bars) => {
    const [inside] = bars.args;
    const sign = signOf(inside, goal);
    const params = sign && { bars, value: C.add(C.mul(C.num(sign), inside)) };
    return sign && rewrittenBy(goal, C.substitute(goal.f, bars, params.value), 'rewrite', 'integral.abs.known', params);
  });

/** The value of the antiderivative at the zero of a linear g, which is what would make the answer jump there. */
function valueAtZero(antiderivative, g) {
  const [shift, slope] = coefficients(g, 1) ?? [];
  const value = slope && ifDefined(() => C.substitute(antiderivative, X, C.neg(C.div(shift, slope))));
  return value && Number.isFinite(C.toNumber(value)) ? value : C.ZERO;
}

function bySign(goal, bars) {
  const [g] = bars.args;
  const [above, below] = [1, -1].map((sign) => ifDefined(() => withSign(goal.f, bars, sign)));
  if (!above || !below || !C.isZero(C.add(above, below))) return undefined;
  const part = solvePart(goal, above);
  if (!part) return undefined;
  const offset = valueAtZero(valueOf(part), g);
  const joined = C.sub(valueOf(part), offset);
  const sign = C.div(bars, g);
  const value = isPolynomial(joined) ? lowestTerms(C.mul(sign, joined)) : C.mul(sign, joined);
  return {
    f: goal.f,
    value,
    method: 'sign',
    usesParts: part.plan.usesParts,
    write(sheet) {
      const times = (tree) => [W.mul(sheet.show(sign), tree)];
      const integral = sheet.integral(above);
      sheet.move('integral.abs.sign', { sign, inside: g }, times(integral));
      const { side, terms } = workAside(sheet, part);
      const found = W.add(...terms.map(sheet.show));
      sheet.move('integral.step.onItsOwn', { integral }, times(found), { substeps: side.derivation.steps });
      if (!C.isZero(offset))
        sheet.move('integral.abs.join', { inside: g }, times(W.add(found, sheet.show(C.neg(offset)))));
      return sheet.finish('integral.step.cancel', {}, [C.mul(sheet.factor, value)]);
    },
  };
}

export function unknownSign(goal) {
  const isInLogarithm = (bars) => hasPart(goal.f, (part) => C.isFn(part, 'ln') && C.equals(part.args[0], bars));
  return firstFound(
    barsIn(goal.f).filter((bars) => !isInLogarithm(bars)),
    (bars) => bySign(goal, bars),
  );
}

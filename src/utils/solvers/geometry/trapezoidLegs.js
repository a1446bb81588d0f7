// Whether a trapezoid's legs fit its bases and height. Each leg reaches sideways by √(leg² − h²),
// and the two reaches must add up to the difference of the bases or, if the legs lean the same way, differ by it.
import * as C from '../../algebra/canonical.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { compareExact } from './triangleInequality.js';

const NOISE = 1e-12;
const MAX_ROUNDING_SHARE = 0.01;

const reach = (leg, height) => Math.sqrt(Math.max(0, leg - height) * (leg + height));

/** Books print a leg of √20 as 4.47, so a decimal stands for anything that rounds to it. */
function roundingOf({ tree, approx }) {
  const places = tree.text?.split('.')[1]?.length;
  return places ? Math.min(0.5 * 10 ** -places, MAX_ROUNDING_SHARE * approx) : 0;
}

/** Which way each leg leans, as [±1, ±1] with 1 for inwards from base b, or undefined if no way fits. */
function leaning({ a, b, c, d, h }, rounding) {
  const slack = (length) => rounding(length) + NOISE * length.approx;
  const reaches = [c, d].map((leg) =>
    [-1, 1].map((way) => reach(leg.approx + way * slack(leg), h.approx - way * slack(h))),
  );
  const overhang = C.toNumber(C.sub(b.exact, a.exact));
  return [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ].find((ways) => {
    const [first, second] = reaches.map((range, i) => range.map((end) => end * ways[i]));
    return Math.min(...first) + Math.min(...second) <= overhang && overhang <= Math.max(...first) + Math.max(...second);
  });
}

/** The fault in the legs as {field, reason}, if there is one. */
export function legFault(dimensions) {
  const { a, b, c, d, h } = dimensions;
  if (!c && !d) return undefined;
  if (!c || !d) return { field: c ? 'd' : 'c', reason: msg('geometry.trapezoid.oneLeg') };
  const short = ['c', 'd'].find((name) => compareExact(dimensions[name].exact, h.exact) < 0);
  if (short) return { field: short, reason: msg('geometry.trapezoid.shortLeg', { height: h.tree }) };
  if (leaning(dimensions, roundingOf)) return undefined;
  const fitting = Math.hypot(h.approx, Math.abs(b.approx - a.approx) - reach(c.approx, h.approx));
  return {
    field: 'd',
    reason: msg('geometry.trapezoid.misfit', {
      given: W.eq(W.sym('c'), c.tree),
      fitting: W.eq(W.sym('d'), W.rounded(fitting)),
    }),
  };
}

/** For legs without a fault: how far base a starts to the right of base b, and whether they fit only when rounded. */
export function legLayout(dimensions) {
  const { a, b, c, h } = dimensions;
  if (!c) return { shift: (b.approx - a.approx) / 2, rounded: false };
  const exactFit = leaning(dimensions, () => 0);
  const [way] = exactFit ?? leaning(dimensions, roundingOf);
  return { shift: way * reach(c.approx, h.approx), rounded: !exactFit };
}

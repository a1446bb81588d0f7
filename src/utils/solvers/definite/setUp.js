// The steps that every method shares: cutting the range, and writing an improper part as a limit.
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { movingLetter } from './evaluateParts.js';
import { integralOf } from './parts.js';

const MAX_PARTS_SHOWN = 12;

export const deriveIntegral = (start, variable) => derive(start, { claim: 'sameIntegral', variable });
export const openEndOf = ({ from, to }) => [from, to].find(({ open }) => open);

function splitReason(cuts, variable) {
  const at = (ends) => ({ points: W.list(...ends.map(({ tree }) => W.eq(W.sym(variable), tree))) });
  const [holes, jumps] = [cuts.filter(({ open }) => open), cuts.filter(({ jump }) => jump)];
  if (holes.length) return ['definite.split.singular', at(holes)];
  return jumps.length ? ['definite.split.jump', at(jumps)] : [undefined, at(cuts)];
}

/** Moves the line to the sum of the parts, and returns the integral of each. */
export function split(derivation, parts, { tree, variable }) {
  const integrals = parts.map((part) => integralOf(part, variable));
  const opensBars = parts.some(({ integrand }) => !sameTree(integrand, tree));
  if (parts.length === 1) {
    derivation.step('definite.openBars', {}, integrals[0]);
    return integrals;
  }
  const [key, params] = splitReason(
    parts.slice(1).map(({ from }) => from),
    variable,
  );
  if (parts.length > MAX_PARTS_SHOWN) return integrals;
  derivation.step(
    key ?? (opensBars ? 'definite.split.corner' : 'definite.split.bothEnds'),
    params,
    W.add(...integrals),
  );
  return integrals;
}

/** `around(lower, upper)` inside the limit that moves a part's open end. */
export function asLimit(part, variable, around) {
  const end = openEndOf(part);
  const letter = W.sym(movingLetter(variable));
  const inner = end === part.from ? around(letter, part.to.tree) : around(part.from.tree, letter);
  const side = !Number.isFinite(end.approx) ? 'both' : end === part.from ? 'right' : 'left';
  return W.limit(inner, letter.name, end.tree, side);
}

/** The key, parameters and line of the step that writes an improper part as a limit. */
export function improperStep(part, variable) {
  const end = openEndOf(part);
  const line = asLimit(part, variable, (lower, upper) => W.integral(part.integrand, variable, lower, upper));
  const params = { t: W.sym(line.variable), end: end.tree, point: W.eq(W.sym(variable), end.tree) };
  return [Number.isFinite(end.approx) ? 'definite.improper.singular' : 'definite.improper.infinite', params, line];
}

// The search behind F(b) − F(a): an antiderivative for each part, and its value or limit at each end.
import { ifDefined } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { plugIn, sameTree, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { valueNear } from '../../numeric/valueNear.js';
import { zeroSearch } from '../../numeric/zeroSearch.js';
import { findAntiderivative } from '../integrals/index.js';
import { findLimit } from '../limits/index.js';
import { shortestForm } from './exactValue.js';
import { cutAt } from './parts.js';
import { namePoint } from './points.js';

const MAX_PARTS = 12;

/** The letter for a bound that moves. */
export const movingLetter = (variable) => (variable === 't' ? 's' : 't');

/** Cuts a part where its antiderivative has no value and may jump, as arctan(tan(x/2)) does at π. */
function cutAtJumps(part, variable) {
  const { antiderivative } = part.found;
  const { from, to } = part;
  const search = zeroSearch(variable, from.approx, to.approx);
  const jumps = search
    .singular(antiderivative)
    .filter((x) => x > from.approx && x < to.approx && !Number.isFinite(valueNear(antiderivative, variable, x)));
  if (!search.isComplete() || jumps.length > MAX_PARTS) return [undefined];
  if (jumps.length === 0) return [part];
  return cutAt(
    part,
    jumps.map((x) => ({ ...namePoint(x, antiderivative, variable), jump: true })),
  );
}

/** {written, value} at an end, with the `limit` where one is needed. It has no `value` if that limit is not finite. */
function atEnd(antiderivative, variable, end, side) {
  if (!end.exact && Number.isFinite(end.approx)) return undefined;
  if (!end.open && !Number.isNaN(valueNear(antiderivative, variable, end.approx))) {
    const written = plugIn(antiderivative, variable, ungroup(end.tree));
    const value = ifDefined(() => shortestForm(toCanonical(written)));
    return value && { written, value };
  }
  const letter = movingLetter(variable);
  const moving = plugIn(antiderivative, variable, W.sym(letter));
  const approach = end.exact ? side : 'both';
  const limit = findLimit(moving, letter, end, approach);
  if (!limit || (limit.kind === 'finite' ? !limit.exact : !end.open)) return undefined;
  return { written: W.limit(moving, letter, end.tree, approach), limit, value: limit.exact };
}

function evaluate(part, variable) {
  const lower = atEnd(part.found.antiderivative, variable, part.from, 'right');
  const upper = lower && atEnd(part.found.antiderivative, variable, part.to, 'left');
  if (!upper) return undefined;
  const value = lower.value && upper.value && shortestForm(C.sub(upper.value, lower.value));
  return Object.assign({ lower, upper, value }, part);
}

/**
 * Returns {parts, value}, or {parts, divergent} with the part that diverges, or undefined if neither can be shown.
 * Worked parts gain `found` (the antiderivative), `lower`, `upper` and `value`.
 */
export function evaluateParts(pieces, variable) {
  const searched = [];
  function withAntiderivative(piece) {
    const earlier = searched.find(({ integrand }) => sameTree(integrand, piece.integrand));
    const found = earlier ? earlier.found : findAntiderivative(piece.integrand, variable);
    const part = { integrand: piece.integrand, from: piece.from, to: piece.to, found };
    searched.push(part);
    return part.found ? cutAtJumps(part, variable) : [undefined];
  }
  const parts = [].concat(...pieces.map(withAntiderivative));
  if (parts.includes(undefined)) return undefined;

  const tooMany = parts.length > MAX_PARTS;
  for (let i = 0; i < Math.min(parts.length, MAX_PARTS); i++) {
    parts[i] = evaluate(parts[i], variable) ?? parts[i];
    if (parts[i].upper && !parts[i].value) return { parts, divergent: parts[i] };
  }
  if (tooMany || !parts.every(({ value }) => value)) return undefined;
  return {
    parts,
    value: parts.length === 1 ? parts[0].value : shortestForm(C.add(...parts.map(({ value }) => value))),
  };
}

// Brings an antiderivative into the shape that a textbook prints. Each stage may change it by a constant.
import * as C from '../../algebra/canonical.js';
import { collectTerms, factorGroups } from './likeTerms.js';
import { hasX } from './shapes.js';
import { mergeLogarithms, simplifyArguments, simplifyLogarithms } from './tidyCalls.js';
import { removeJumps, undoInverses, useIdentities } from './tidyTrig.js';

const dropConstants = (a) => (a.kind === 'add' && a.args.every(hasX) ? a : C.add(...C.termsOf(a).filter(hasX)));

const STAGES = [
  ['integral.tidy.identities', (value) => useIdentities(undoInverses(value))],
  ['integral.tidy.inside', simplifyArguments],
  ['integral.tidy.logs', simplifyLogarithms],
  ['integral.tidy.collect', collectTerms],
  ['integral.tidy.constant', dropConstants],
  ['integral.step.laws', mergeLogarithms],
  ['integral.tidy.factor', factorGroups],
  ['integral.tidy.jumps', removeJumps],
];
const WITHIN_SEARCH = STAGES.slice(0, 5);

/** The stages that change `value`, as [{rule, value}]. */
export function tidyStages(value, range, integrand, stages = STAGES) {
  const found = [];
  let current = value;
  const context = { range, integrand };
  for (const [rule, change] of stages) {
    const next = change(current, context);
    if (!C.equals(next, current)) found.push({ rule, value: next });
    current = next;
  }
  return found;
}

/** A plain sum to calculate further with. */
export const tidied = (value, { f, range }) => tidyStages(value, range, f, WITHIN_SEARCH).pop()?.value ?? value;

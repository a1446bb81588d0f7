// Writes out F(b) − F(a) for the parts that evaluateParts worked.

import * as W from '../../expr/written.js';
import { asLimit, deriveIntegral, improperStep, openEndOf, split } from './setUp.js';
import { writeValue } from './exactValue.js';

const bracketed = (tree) => (tree.type === 'add' || tree.type === 'neg' ? W.group(tree) : tree);
const difference = (upper, lower) => W.sub(upper.type === 'add' ? W.group(upper) : upper, bracketed(lower));

/** With `inFull` the antiderivative's own steps come first, unfolded, since they are most of the work. */
function showAntiderivative(derivation, { integrand, found }, variable, inFull) {
  const integral = W.integral(integrand, variable);
  if (inFull && found.steps.length > 1) {
    derivation.note('definite.antiderivative', {}, integral, { claim: 'definition' });
    derivation.steps.push(...found.steps);
  } else {
    derivation.note('definite.antiderivative', {}, W.eq(integral, found.antiderivative), { substeps: found.steps });
  }
}

function concludeDivergent(derivation, { written, limit }) {
  const options = { claim: 'sameLimit', variable: written.variable, substeps: limit.steps };
  if (limit.kind === 'none') derivation.note('definite.noLimit', {}, written, { ...options, claim: 'definition' });
  else
    derivation.note(
      'definite.noLimit',
      {},
      W.eq(written, limit.kind === 'inf' ? W.INFINITY : W.neg(W.INFINITY)),
      options,
    );
}

function workPart(derivation, part, variable, introduce) {
  const { from, to, lower, upper, found } = part;
  const bracket = (a, b) => W.evaluated(found.antiderivative, variable, a, b);
  const limits = [upper, lower].filter(({ limit }) => limit);
  const isImproper = limits.length === 1 && openEndOf(part);
  if (isImproper) derivation.step(...improperStep(part, variable));
  introduce?.(derivation);

  if (isImproper || limits.length === 0) {
    derivation.step(
      'definite.theorem',
      {},
      isImproper ? asLimit(part, variable, bracket) : bracket(from.tree, to.tree),
    );
  }
  const key =
    limits.length === 0 ? 'definite.substitute' : isImproper ? 'definite.substituteMoving' : 'definite.oneSided';
  derivation.step(key, { lower: from.tree, upper: to.tree }, difference(upper.written, lower.written));

  const endless = limits.find(({ value }) => !value);
  if (endless) return concludeDivergent(derivation, endless);
  for (const { written, limit, value } of limits) {
    const result = writeValue(value);
    const options = { substeps: limit.steps };
    derivation.replace('definite.finiteLimit', { value: result }, written, result, options);
  }
  const [top, bottom] = [upper, lower].map(({ value }) => writeValue(value));
  return derivation
    .step('definite.workOut', {}, difference(top, bottom))
    .step('definite.combine', {}, writeValue(part.value));
}

/** `derivation` starts at the whole integral. */
export function writeTheorem(derivation, problem, { parts, divergent, value }) {
  const { variable } = problem;
  const isShared = parts.every(({ found }) => found === parts[0].found);
  const introduce = (part, inFull) => (target) => showAntiderivative(target, part, variable, inFull);
  // A jump is only seen once the antiderivative is known.
  const comesFirst = isShared && parts.length > 1 && (!divergent || parts.some(({ from }) => from.jump));
  if (comesFirst) introduce(parts[0], true)(derivation);
  const integrals = split(derivation, parts, problem);
  if (parts.length === 1) {
    workPart(derivation, parts[0], variable, introduce(parts[0], true));
  } else if (divergent) {
    const integral = integrals[parts.indexOf(divergent)];
    const aside = deriveIntegral(integral, variable).note('definite.onePart', {}, integral, { claim: 'definition' });
    workPart(aside, divergent, variable, comesFirst ? undefined : introduce(divergent, true));
    derivation.steps.push(...aside.steps);
    derivation.note('definite.partDiverges');
  } else {
    parts.forEach((part, i) => {
      const aside = deriveIntegral(integrals[i], variable);
      workPart(aside, part, variable, comesFirst ? undefined : introduce(part, false));
      const bounds = { lower: part.from.tree, upper: part.to.tree };
      derivation.replace('definite.part', bounds, integrals[i], i > 0 ? bracketed(aside.line) : aside.line, {
        substeps: aside.steps,
      });
    });
    derivation.step('definite.addParts', {}, writeValue(value));
  }
}

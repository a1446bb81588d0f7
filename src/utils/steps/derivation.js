import { replace, sameTree } from '../expr/traverse.js';

/**
 * The step builder: the only way to move the current line, so the answer is always the last line.
 *
 * A step is {rule, params, before, after, claim, variable, where, substeps, changed, table, ...}. `rule` is the
 * catalog key of its sentence, and `claim` names the check in check.js that it must pass. The `options` of a
 * step are copied onto it, over the `defaults` of the derivation:
 *   substeps  routine work that folds under the step
 *   changed   the nodes of `after` to mark, where the difference from `before` is not what matters
 *   table     {head, rows} of written trees or messages
 *   where     letters that stand for trees in `variable`, such as {u: x² + 1}
 */
export function derive(start, { claim = 'equal', variable = 'x', where: letters = {}, ...others } = {}) {
  const steps = [];
  let where = letters;

  // One literal, since spreading objects took a tenth of a solve.
  const record = (rule, params, before, after, stepClaim, options) =>
    steps.push(Object.assign({ rule, params, before, after, claim: stepClaim, variable, where }, others, options));

  const derivation = {
    steps,
    // Only `step` moves it. A getter here would make every derivation slow to build.
    line: start,

    /** Moves the line. A step that would leave it as it was is dropped. */
    step(rule, params, after, options) {
      if (!sameTree(derivation.line, after)) record(rule, params, derivation.line, after, claim, options);
      derivation.line = after;
      return derivation;
    },

    /** Moves the line by swapping one of its nodes. */
    replace(rule, params, target, replacement, options) {
      return derivation.step(
        rule,
        params,
        replace(derivation.line, target, replacement),
        Object.assign({ changed: [replacement] }, options),
      );
    },

    /** A side calculation or a remark, which leaves the line alone. `math` is optional, and is checked as a statement. */
    note(rule, params, math, options) {
      record(rule, params, undefined, math, math ? 'statement' : 'definition', options);
      return derivation;
    },

    /** From here on the letter `name` stands for `tree` when steps are checked. */
    define(name, tree) {
      where = Object.assign({}, where);
      where[name] = tree;
      return derivation;
    },

    /** A derivation for sub-steps, with the same claim and letters. It starts from the current line by default. */
    aside: (from = derivation.line, options) =>
      derive(from, Object.assign({ claim, variable, where }, others, options)),
  };
  return derivation;
}

/** Every step and sub-step, in reading order. */
export function allSteps(steps, found = []) {
  steps.forEach((step) => {
    found.push(step);
    if (step.substeps) allSteps(step.substeps, found);
  });
  return found;
}

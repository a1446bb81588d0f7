// Works a derivative off the line, one rule a step, from the outside in.
import { spend } from '../../number/budget.js';
import { collect, countNodes, mapArgs, sameTree, ungroup } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { formulasFor } from './formulas.js';
import { isRoutine, ruleFor } from './rules.js';
import { tidyProducts } from './tidy.js';

// Past this many nodes a line no longer fits a phone, so each part is worked out under its own step.
const CROWDED = 36;
const ZERO = W.num(0);
const ONE = W.num(1);
const MINUS_ONE = W.num(-1);

const isPending = (node) => node.type === 'prime';

/** Swaps one node, and leaves it out where it would be a factor of ±1 or a term of 0. */
function put(line, target, replacement) {
  const neutralIn = sameTree(replacement, ZERO) ? 'add' : sameTree(replacement, ONE) ? 'mul' : undefined;
  const isTarget = (arg) => arg === target || (neutralIn === 'add' && arg.type === 'neg' && arg.args[0] === target);
  function swap(tree) {
    if (tree === target) return replacement;
    const { type, args } = tree;
    if (type === neutralIn && args.some(isTarget))
      return (type === 'add' ? W.add : W.mul)(...args.filter((arg) => !isTarget(arg)));
    if (type === 'mul' && args[0] === target && sameTree(replacement, MINUS_ONE)) return W.neg(W.mul(...args.slice(1)));
    return mapArgs(tree, swap);
  }
  return swap(line);
}

function logarithmSteps(derivation, { params: { f }, logarithm }, x) {
  const { y } = formulasFor(x);
  const slope = W.prime(W.group(logarithm), x);
  return derivation
    .aside()
    .define(y.name, f)
    .note('derivative.takeLogarithms', { y: W.eq(y, f) }, W.eq(W.fn('ln', y), logarithm))
    .note('derivative.bothSides', {}, W.eq(W.div(W.prime(y, x), y), slope)).steps;
}

/** The tidied derivative of one part, found away from the main line. */
function workAside(derivation, target, context) {
  const aside = derivation.aside(target);
  applyRules(aside, target, context);
  const only = aside.steps.length === 1 && aside.steps[0];
  tidyProducts(aside, context.forms).collect();
  if (!only) return { slope: aside.line, substeps: aside.steps };
  return {
    slope: aside.line,
    substeps: derivation.aside().note(only.rule, only.params, W.eq(target, aside.line)).steps,
  };
}

const move = (derivation, target, { key, params }, result, substeps) =>
  derivation.step(key, params, put(derivation.line, target, result), { changed: [result], substeps });

function resolve(derivation, target, context, isWhole) {
  const { variable: x } = context;
  const size = countNodes(derivation.line);
  spend(size);
  const f = ungroup(target.args[0]);
  const rule = ruleFor(f, x);
  const pending = collect(rule.result, isPending);
  if (rule.foldsInner && isRoutine(pending[0].args[0], x)) {
    const { slope, substeps } = workAside(derivation, pending[0], context);
    move(derivation, target, rule, put(rule.result, pending[0], slope), substeps);
  } else if (!isWhole && pending.length && ((f.type === 'add' && isRoutine(f, x)) || size > CROWDED)) {
    const { slope, substeps } = workAside(derivation, target, context);
    const key = f.type === 'add' ? 'derivative.termByTerm' : 'derivative.aside';
    move(derivation, target, { key, params: { f } }, slope, substeps);
  } else {
    move(derivation, target, rule, rule.result, rule.logarithm && logarithmSteps(derivation, rule, x));
    pending.forEach((part) => resolve(derivation, part, context, isWhole && pending.length === 1));
  }
}

/** `target` is the derivative on the line, and `context` is {variable, forms}. */
export const applyRules = (derivation, target, context) => resolve(derivation, target, context, true);

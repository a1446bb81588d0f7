// A difference with a root in it is multiplied by its conjugate, which takes the root away.
import * as C from '../../algebra/canonical.js';
import { expand } from '../../algebra/expand.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { sameTree } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { limitsAgree } from '../../numeric/seriesLimit.js';
import { ABOUT_LIMITS } from './approach.js';
import { isProductForm } from './form.js';
import { isZero } from './outcome.js';
import { factorsOf, negated, productOf, termsOf } from './product.js';

const [A, B] = [W.sym('a'), W.sym('b')];
const raised = (tree, power) => W.pow(tree, W.num(power));
const identityFor = (index, partner) => W.eq(W.mul(W.sub(A, B), partner), W.sub(raised(A, index), raised(B, index)));
const IDENTITIES = {
  2: identityFor(2, W.add(A, B)),
  3: identityFor(3, W.add(raised(A, 2), W.mul(A, B), raised(B, 2))),
};

/** 2 for a term with a square root of the variable, 3 for a cube root, and 1 for none. */
function rootIndex(term) {
  const roots = C.factorsOf(toCanonical(term)).filter((part) => !C.isConstant(part) && C.isNum(C.exponentOf(part)));
  return Math.max(1, ...roots.map((root) => Number(C.exponentOf(root).value.d)));
}

/** The sum as a − b. */
function difference(terms, place) {
  const cut = place === 0 ? 1 : terms.length - 1;
  const ordered = place === 0 ? terms : [...terms.filter((_, i) => i !== place), terms[place]];
  const [first, second] = [ordered.slice(0, cut), ordered.slice(cut)];
  return [W.add(...first), W.add(...second.map(negated))];
}

function rootConjugate(terms) {
  const indices = terms.map(rootIndex);
  const index = Math.max(...indices);
  const roots = indices.filter((each) => each > 1);
  if (index < 2 || index > 3 || roots.some((each) => each !== index)) return undefined;
  if (roots.length > 1 && terms.length > 2) return undefined;
  const [a, b] = difference(terms, indices.indexOf(index));
  const [first, second] = [a, b].map(toCanonical);
  const [firstPower, secondPower] = [first, second].map((part) => C.pow(part, C.num(index)));
  const cubic = () => [C.pow(first, C.TWO), C.mul(first, second), C.pow(second, C.TWO)].map(toWritten);
  const partner = index === 2 ? W.add(...termsOf(a), ...termsOf(b)) : W.add(...cubic().flatMap(termsOf));
  const stages = [
    W.sub(...[a, b].map((part) => raised(part, index))),
    toWritten(expand(C.sub(firstPower, secondPower))),
  ];
  return { a, b, partner, stages, identity: IDENTITIES[index] };
}

function cosineConjugate(terms) {
  const [one, cosine] = [terms[0], terms[1] && negated(terms[1])];
  if (terms.length !== 2 || cosine.name !== 'cos' || !C.isOne(toCanonical(one))) return undefined;
  const stages = [W.sub(one, raised(cosine, 2)), raised(W.fn('sin', cosine.args[0]), 2)];
  return { a: one, b: cosine, partner: W.add(one, cosine), stages, identity: IDENTITIES[2] };
}

export function conjugate(goal) {
  const { tree, approach, found } = goal;
  if (!isProductForm(found) && found.form !== '∞−∞') return undefined;
  const factors = factorsOf(tree);
  for (const factor of factors) {
    const { base, power } = factor;
    if (base.type !== 'add' || Math.abs(power) !== 1) continue;
    const terms = termsOf(base);
    const pair = rootConjugate(terms) ?? (goal.isFirst && factors.length === 2 && cosineConjugate(terms));
    if (!pair || isZero(goal.tendencyOf(pair.a)) || !limitsAgree(approach.peek(W.div(pair.a, pair.b)), 1)) continue;

    const { partner, stages, identity } = pair;
    const lineWith = (parts) =>
      approach.limit(
        productOf([...factors.flatMap((each) => (each === factor ? parts : [each])), { base: partner, power: -power }]),
      );
    const d = approach.derive(tree);
    d.step('limit.conjugate', { partner }, lineWith([factor, { base: partner, power }]));
    const working = W.eq(W.mul(base, partner), ...stages.filter((stage, i) => i === 1 || !sameTree(stage, stages[1])));
    const substeps = d.aside().note('limit.expand', {}, working, ABOUT_LIMITS).steps;
    d.step('limit.multiplyPair', { identity, result: stages[1] }, lineWith(factorsOf(stages[1], power)), { substeps });
    const solved = goal.carryOn(d, 'conjugate', 'algebra');
    if (solved) return solved;
  }
  return undefined;
}

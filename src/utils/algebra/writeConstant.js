// Exact constants as trigonometry and geometry books print them: (√6 − √2)/4 and 4π + 2π√29.
import * as Q from '../number/rational.js';
import { rewrite } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import * as C from './canonical.js';
import { toWritten } from './toWritten.js';

const isRoot = (tree) => tree.name === 'sqrt';
const hasRoot = (term) => C.factorsOf(term).some((factor) => factor.kind === 'pow' && !C.isInteger(factor.args[1]));

/** A root goes last, where its bar cannot seem to cover what follows. */
const writeTerm = (term) =>
  rewrite(toWritten(term), (node) =>
    node.type === 'mul' && node.args.some(isRoot)
      ? W.mul(...node.args.filter((factor) => !isRoot(factor)), ...node.args.filter(isRoot))
      : undefined,
  );

const inOrder = (a, b) =>
  C.looksNegative(a) - C.looksNegative(b) ||
  hasRoot(a) - hasRoot(b) ||
  Math.abs(C.toNumber(b)) - Math.abs(C.toNumber(a));

const writeSum = (sum) => W.add(...[...C.termsOf(sum)].sort(inOrder).map(writeTerm));

export function writeConstant(a) {
  if (a.kind !== 'add') return writeTerm(a);
  const [denominator, ...others] = a.args.map((term) => Q.denominator(C.coefficientOf(term)));
  if (Q.isOne(denominator) || !others.every((other) => Q.equals(other, denominator))) return writeSum(a);
  const overBar = (sum) => W.div(writeSum(C.add(C.mul(C.num(denominator), sum))), W.num(denominator));
  return C.toNumber(a) < 0 ? W.neg(overBar(C.neg(a))) : overBar(a);
}

// Eigenvalues as the roots of det(A − λI): exact from linear and quadratic factors, and by QR from the rest.
import { toFraction } from '../../../number/precise.js';
import * as Q from '../../../number/rational.js';
import { msg } from '../../../expr/message.js';
import { sameTree } from '../../../expr/traverse.js';
import * as W from '../../../expr/written.js';
import { companionRoots } from '../../../numeric/companionRoots.js';
import { MAX_ITERATIONS } from '../../../numeric/qr.js';
import { roundedEigenvalues } from '../../../numeric/roundedEigenvalues.js';
import { expandByCofactors } from '../cofactors.js';
import { frameOf, heatmapOf } from '../frames.js';
import { begin, numbersOf } from '../working.js';
import { A, IDENTITY, LAMBDA, det, matrixOf, sumOf } from '../writing.js';
import { factorCharacteristic } from './factoring.js';
import { polynomialsOver } from './polynomials.js';
import { quadraticRoots } from './quadratic.js';
import { decimalRoot, linearRoot } from './roots.js';

const WIDEST_SAFE_SPREAD = 100;
const SHIFTED = W.sub(A, W.mul(LAMBDA, IDENTITY));
export const CHARACTERISTIC_EQUATION = W.eq(det(SHIFTED), W.num(0));

const degreeOf = ({ cell }) => cell.value.length - 1;
const repeated = (roots, power) => roots.flatMap((root) => new Array(power).fill(root));
const withoutRepeats = (items) =>
  items.filter(({ tree }, i) => items.findIndex((other) => sameTree(other.tree, tree)) === i);
const listOf = (roots) => W.list(...roots.map(({ tree }) => W.eq(LAMBDA, tree)));
const nameOf = (index) => W.subscript(LAMBDA, W.num(index + 1));
// Rounding must not decide the order of a conjugate pair.
const inOrder = (a, b) => (Math.abs(a.re - b.re) > 1e-13 * Math.abs(a.re) ? a.re - b.re : a.im - b.im);

/** QR loses the small eigenvalues where entries differ hugely in size, and there the polynomial is the better guide. */
function irrationalRoots(arithmetic, ring, parts, a) {
  const rows = numbersOf(arithmetic, a);
  const sizes = rows.flat().filter(Boolean).map(Math.abs);
  if (Math.max(...sizes) <= WIDEST_SAFE_SPREAD * Math.min(...sizes)) return roundedEigenvalues(rows);

  const whole = parts.flatMap(({ cell, power }) => repeated([cell], power)).reduce(ring.mul);
  const coefficients = whole.value.map((value) => toFraction(arithmetic.plain.toLong(value)));
  const zeros = coefficients.findIndex((coefficient) => !Q.isZero(coefficient));
  const { values, converged } = companionRoots(coefficients.slice(zeros));
  return { values: [...values, ...repeated([[0, 0]], zeros)], converged };
}

/** Notes the roots of every factor, and returns {roots, estimate, converged}. */
function findRoots(arithmetic, ring, derivation, parts, a) {
  const outcome = { roots: [], estimate: false, converged: true };
  function numerically(polynomial, { values, converged }, power) {
    const roots = values.map(decimalRoot).sort(inOrder);
    derivation.note('matrix.eigenvalues.numerical', { polynomial }, listOf(roots), { claim: 'allRoots', polynomial });
    outcome.roots.push(...repeated(roots, power));
    outcome.estimate = true;
    outcome.converged &&= converged;
  }

  const needsMatrix = (part) => degreeOf(part) > (arithmetic.exact ? 2 : 1) && !ring.toFractions(part.cell);
  if (parts.some(needsMatrix)) {
    numerically(derivation.line, irrationalRoots(arithmetic, ring, parts, a), 1);
    return outcome;
  }

  const equations = withoutRepeats(parts.map(({ cell }) => cell)).map(({ tree }) => W.eq(tree, W.num(0)));
  if (parts.length > 1 || parts[0].power > 1)
    derivation.note('matrix.eigenvalues.zeroProduct', {}, W.list(...equations), { claim: 'definition' });
  const linears = parts
    .filter((part) => degreeOf(part) === 1)
    .map(({ cell, power }) => ({ ...linearRoot(arithmetic, cell), factor: cell.tree, power }));
  if (linears.length) {
    const shown = withoutRepeats(linears);
    const polynomial = W.mul(...shown.map(({ factor }) => factor));
    derivation.note('matrix.eigenvalues.linear', {}, listOf(shown), { claim: 'allRoots', polynomial });
    outcome.roots.push(...linears.flatMap((root) => repeated([root], root.power)));
  }
  for (const { cell, power } of parts.filter((part) => degreeOf(part) > 1)) {
    if (cell.value.length > 3) numerically(cell.tree, companionRoots(ring.toFractions(cell)), power);
    else outcome.roots.push(...repeated(quadraticRoots(arithmetic, derivation, cell), power));
  }
  return outcome;
}

/** A − λI at a real eigenvalue, where it is singular. */
function shiftedFrame(arithmetic, a, root, name) {
  const rows = a.map((row, i) =>
    row.map((cell, j) => {
      if (i !== j) return cell;
      const { tree } = root.cell
        ? arithmetic.sub(cell, root.cell)
        : decimalRoot([arithmetic.toNumber(cell) - root.re, 0]);
      return { tree, origin: W.eq(W.sub(cell.tree, root.tree), tree) };
    }),
  );
  const title = W.list(W.eq(name, root.tree), W.eq(det(W.sub(A, W.mul(name, IDENTITY))), W.num(0)));
  return frameOf(title, rows, { changed: a.map((_, i) => [i, i]) });
}

export function solveEigenvalues(arithmetic, a) {
  const ring = polynomialsOver(arithmetic);
  const minusOne = arithmetic.neg(arithmetic.one).value;
  const shifted = a.map((row, i) => row.map(({ value }, j) => ring.cell(i === j ? [value, minusOne] : [value])));
  const derivation = begin(arithmetic, [a], (matrix) => W.eq(A, matrix));
  derivation.step('matrix.eigenvalues.shift', {}, matrixOf(shifted, { bars: true }), {
    claim: 'definition',
    changed: shifted.map((row, i) => row[i].tree),
    frame: frameOf(A, a, { changed: a.map((_, i) => [i, i]) }),
  });
  const factors = expandByCofactors(ring, derivation, shifted, { keepFactors: true });
  const parts = factorCharacteristic(arithmetic, ring, derivation, factors);
  const { roots, estimate, converged } = findRoots(arithmetic, ring, derivation, parts, a);
  roots.sort(inOrder);

  const distinct = withoutRepeats(roots).map((root) => ({
    root,
    names: roots.flatMap(({ tree }, i) => (sameTree(tree, root.tree) ? [nameOf(i)] : [])),
  }));
  const diagonal = a.map((row, i) => row[i]);
  const trace = W.eq(
    W.add(...roots.map((_, i) => nameOf(i))),
    sumOf(diagonal.map(({ tree }) => tree)),
    diagonal.reduce(arithmetic.add).tree,
  );
  const check = derivation.aside();
  if (a.length > 1) check.note('matrix.eigenvalues.trace', {}, trace, { claim: 'sameMatrix' });
  derivation.note('matrix.eigenvalues.gather', {}, W.list(...roots.map(({ tree }, i) => W.eq(nameOf(i), tree))), {
    claim: 'allRoots',
    polynomial: derivation.line,
    substeps: check.steps,
    frame: distinct
      .filter(({ root }) => root.im === 0)
      .map(({ root, names }) => shiftedFrame(arithmetic, a, root, names[0])),
  });

  return {
    method: { text: msg('matrix.eigenvalues.method', { n: a.length }), formula: CHARACTERISTIC_EQUATION },
    steps: derivation.steps,
    results: distinct.map(({ root, names }) => ({
      math: W.eq(...names, ...[root.tree, root.decimal].filter(Boolean)),
    })),
    values: { eigenvalues: roots.map(({ re, im }) => [re, im]) },
    estimate,
    warnings: converged ? [] : [msg('matrix.eigenvalues.unsettled', { limit: MAX_ITERATIONS })],
    viz: heatmapOf(frameOf(A, a)),
  };
}

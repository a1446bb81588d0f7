// Finds unknown coefficients from an identity of polynomials: target = Σ unknown·column.
import { spend } from '../../number/budget.js';
import * as Q from '../../number/rational.js';
import * as C from '../../algebra/canonical.js';
import * as P from '../../algebra/polynomial.js';
import * as W from '../../expr/written.js';
import { X, polynomialOf } from './shapes.js';
import { scaled } from './worksheet.js';

const LETTERS = [...'ABCDEFGHJKLMNPQRSTVWYZ'];
export const MAX_UNKNOWNS = LETTERS.length - 1;

const at = (p, i) => p[i] ?? Q.ZERO;
const rowCount = (columns, target) => Math.max(target.length, ...columns.map((column) => column.length));

/** The unknowns as fractions, with 0 for any that is free, or undefined if the identity cannot hold. */
export function solveIdentity(columns, target) {
  const rows = Array.from({ length: rowCount(columns, target) }, (_, i) => [...columns, target].map((p) => at(p, i)));
  const pivots = columns.map((_, j) => {
    const index = rows.findIndex((row) => !Q.isZero(row[j]) && row.slice(0, j).every(Q.isZero));
    if (index < 0) return undefined;
    const pivot = rows[index];
    for (const row of rows) {
      if (row === pivot || Q.isZero(row[j])) continue;
      spend(row.length / 2);
      const ratio = Q.div(row[j], pivot[j]);
      for (let k = j; k < row.length; k++) if (!Q.isZero(pivot[k])) row[k] = Q.sub(row[k], Q.mul(ratio, pivot[k]));
    }
    return pivot;
  });
  if (rows.some((row) => !pivots.includes(row) && !Q.isZero(row[columns.length]))) return undefined;
  return pivots.map((row, j) => (row ? Q.div(row[columns.length], row[j]) : Q.ZERO));
}

/** Letters for canonical values: {letters, options}, where `options` lets the checker test a step that uses them. */
export function nameUnknowns(sheet, values) {
  const names = LETTERS.filter((name) => !sheet.taken.includes(name)).slice(0, values.length);
  const where = {};
  names.forEach((name, i) => (where[name] = sheet.show(values[i])));
  const letters = names.map(W.sym);
  return { letters, options: { variable: sheet.letter, where }, valueOf: (i) => W.eq(letters[i], where[names[i]]) };
}

export const asNodes = (p) => p.map(C.num);

/** Ax² + Bx + C */
export function generalPolynomial(sheet, letters) {
  const term = (letter, power) => (power ? W.mul(letter, sheet.show(C.pow(X, C.num(power)))) : letter);
  return W.add(...letters.map((letter, i) => term(letter, letters.length - 1 - i)));
}

/** The polynomial with these coefficients, highest first, times `factor`: one term, or none if it is zero. */
export function timesPolynomial(values, factor) {
  const p = P.add([...values].reverse(), []);
  return p.length ? [C.mul(C.num(P.content(p)), polynomialOf(P.primitive(p)), factor)] : [];
}

/** Compares canonical coefficients to find the unknowns that are not `known` (a list of places) yet. */
export function compareCoefficients(sheet, { letters, options, valueOf }, columns, target, known = []) {
  const places = columns.map((_, j) => j);
  const equations = Array.from({ length: rowCount(columns, target) }, (_, i) => i)
    .reverse()
    .map((power) => ({ power, used: places.filter((j) => !C.isZero(columns[j][power] ?? C.ZERO)) }))
    .filter(({ used }) => used.some((j) => !known.includes(j)))
    .map(({ power, used }) => {
      const terms = used.map((j) => scaled(columns[j][power], letters[j]));
      return { used, written: W.eq(W.add(...terms), sheet.show(target[power] ?? C.ZERO)) };
    });
  sheet.note('integral.unknowns.compare', {}, W.lines(...equations.map(({ written }) => written)), options);

  if (equations.every(({ written }) => letters.includes(written.args[0]))) return;

  const side = sheet.aside();
  const found = [...known];
  const open = (list) => list.filter((j) => !found.includes(j));
  for (let next; (next = equations.find(({ used }) => open(used).length === 1));) {
    const [j] = open(next.used);
    found.push(j);
    const earlier = next.used.filter((k) => k !== j).map(valueOf);
    if (earlier.length)
      side.note('integral.unknowns.next', { equation: next.written, known: W.list(...earlier) }, valueOf(j), options);
  }
  const values = W.list(...places.filter((j) => !known.includes(j)).map(valueOf));
  const substeps = open(places).length ? [] : side.derivation.steps;
  sheet.note('integral.unknowns.solve', {}, values, { ...options, substeps });
}

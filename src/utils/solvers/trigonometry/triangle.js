// Solves a triangle from any three parts that include a side.
import * as C from '../../algebra/canonical.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { derive } from '../../steps/derivation.js';
import { asTyped, equalTo, listed, usesDecimals } from '../geometry/quantity.js';
import { comparison, triangleInequality } from '../geometry/triangleInequality.js';
import { solveAmbiguousCase } from './ambiguousCase.js';
import { restate } from './angle.js';
import { circularValue, compareWithQuarters, locate } from './locate.js';
import { ANGLES, PARTS, SIDES, lawOfCosines, opposite, others, sideOverSine, workOnTriangle } from './triangleLaws.js';
import { angleFromSides, fromIncludedAngle } from './triangleValues.js';

const areEqual = (p, q) => C.equals(p.exact, q.exact);

// Each case returns its triangles, or undefined where it cannot tell whether there is one.

function solveThreeSides(derivation, given, style) {
  const { names, order, math } = triangleInequality(given);
  if (order === undefined) return undefined;
  derivation.note(order > 0 ? 'trigonometry.sidesMeet' : 'trigonometry.sidesTooShort', {}, math);
  if (order <= 0) return [];

  const work = workOnTriangle(derivation, given, style);
  const size = (side) => angleFromSides(given[side], ...others(side).map((name) => given[name]));
  const [longest, middle, shortest] = names;
  work.angleByCosines(opposite(longest), size(longest));
  if (areEqual(given[middle], given[longest])) work.copy(opposite(middle), opposite(longest));
  else work.angleByCosines(opposite(middle), size(middle));
  work.angleBySum(opposite(shortest), size(shortest));
  return [work.parts];
}

function solveIncludedAngle(derivation, given, style, { sides: [p, q], angles: [between] }) {
  const work = workOnTriangle(derivation, given, style);
  const { side, angles } = fromIncludedAngle(given[p], given[q], given[between]);
  work.sideByCosines(opposite(between), side);
  if (areEqual(given[p], given[q])) work.baseAngles(between, angles[0]);
  else {
    work.angleByCosines(opposite(p), angles[0]);
    work.angleBySum(opposite(q), angles[1]);
  }
  return [work.parts];
}

function solveTwoAngles(derivation, given, style, { sides: [known], angles }) {
  const work = workOnTriangle(derivation, given, style);
  const { parts, halfTurn } = work;
  const sum = C.add(...angles.map((name) => given[name].exact));
  const order = compareWithQuarters(sum, 2);
  if (order >= 0) {
    const math = comparison(W.add(...angles.map((name) => given[name].tree)), order, halfTurn.tree);
    derivation.note('trigonometry.anglesTooLarge', { sum: halfTurn.tree }, math);
    return [];
  }

  work.angleBySum(others(...angles)[0], locate(C.sub(C.PI, sum)).coterminal);
  const sineFacing = (side) => circularValue('sin', parts[opposite(side)]).approx;
  for (const side of others(known)) {
    const twin = others(side).find((name) => parts[name] && areEqual(parts[opposite(name)], parts[opposite(side)]));
    if (twin) work.copy(side, twin);
    else work.sideBySines(side, known, given[known].approx * (sineFacing(side) / sineFacing(known)));
  }
  return [parts];
}

const bySines = () => W.eq(...SIDES.map(sideOverSine));
const byCosines = ({ angles: [angle = 'C'] }) => W.eq(...lawOfCosines(opposite(angle)));

const CASES = {
  sss: { solve: solveThreeSides, law: byCosines, methodKey: 'trigonometry.method.cosines' },
  sas: { solve: solveIncludedAngle, law: byCosines, methodKey: 'trigonometry.method.cosines' },
  asa: { solve: solveTwoAngles, law: bySines, methodKey: 'trigonometry.method.twoAngles' },
  aas: { solve: solveTwoAngles, law: bySines, methodKey: 'trigonometry.method.twoAngles' },
  ssa: { solve: solveAmbiguousCase, law: bySines, methodKey: 'trigonometry.method.ambiguous' },
};

function caseOf({ sides, angles }) {
  const hasPair = sides.some((side) => angles.includes(opposite(side)));
  if (angles.length === 0) return 'sss';
  if (angles.length === 1) return hasPair ? 'ssa' : 'sas';
  return hasPair ? 'aas' : 'asa';
}

function resultRows(triangles, given) {
  if (triangles.length === 0) return [{ text: msg('trigonometry.noTriangle') }];
  const missing = PARTS.filter((name) => !given[name]);
  return triangles.map((parts, i) => ({
    label: triangles.length > 1 ? msg('trigonometry.triangleNumber', { number: i + 1 }) : undefined,
    math: W.lines(...missing.map((name) => equalTo([W.sym(name)], parts[name]))),
  }));
}

export function solveTriangle(values) {
  const { unit } = values;
  const names = { sides: SIDES.filter((name) => values[name]), angles: ANGLES.filter((name) => values[name]) };
  const derivation = derive();
  const given = Object.fromEntries([
    ...names.sides.map((name) => [name, asTyped(values[name])]),
    ...names.angles.map((name) => [name, restate(derivation, name, values[name], unit)]),
  ]);
  const kind = caseOf(names);
  const { solve, law, methodKey } = CASES[kind];
  derivation.note(`trigonometry.case.${kind}`, {}, listed(given), { claim: 'definition' });

  const inDecimals = usesDecimals(names.sides.map((name) => given[name]));
  const triangles = solve(derivation, given, { unit, inDecimals }, names);
  if (!triangles) return { status: 'unsolved', results: [{ text: msg('geometry.tooClose') }] };

  const inUnit = ({ approx }, name) => (unit === 'deg' && ANGLES.includes(name) ? (approx * 180) / Math.PI : approx);
  return {
    method: { text: msg(methodKey), formula: law(names) },
    steps: derivation.steps,
    results: resultRows(triangles, given),
    values: {
      triangles: triangles.map((parts) => Object.fromEntries(PARTS.map((name) => [name, inUnit(parts[name], name)]))),
    },
    viz: triangles.length > 0 ? { kind: 'triangle', given: Object.keys(given), triangles } : undefined,
  };
}

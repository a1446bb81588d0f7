// The ladder: techniques in the order in which a course would try them. The first that succeeds wins.
import { ifDefined, spend } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { knownSign, unknownSign } from './absoluteValues.js';
import { cyclicParts } from './cyclicParts.js';
import { constantFactor, expandBrackets, expandToPowers, sumRule } from './linearity.js';
import { commonBase, logOfPower, logOfProduct, splitExponent } from './logsAndPowers.js';
import { longDivision, partialFractions, singleFraction } from './partialFractions.js';
import { cancellingParts, denominatorParts, logOrInverseParts, polynomialParts } from './parts.js';
import { exponentialInner, logarithmInner, powerOfX } from './powerSubstitution.js';
import { eulerSubstitution, quotientByRoot, splitBesideRoot } from './quadraticRoots.js';
import { completeSquare, splitNumerator, unitLeadingCoefficient } from './quadratics.js';
import { mergeRoots, rootConjugate, shorterFraction, simplifyRoot } from './radicands.js';
import { rationalize, rationalizeByRatio, removeOneRoot } from './rationalizing.js';
import { firstFound, hasX, isRational } from './shapes.js';
import { ALL_REALS } from './signs.js';
import { anyInner, awkwardBracket, innerDerivative, linearInner, shiftedVariable } from './substitution.js';
import { surdFactors } from './surdFactors.js';
import { table } from './table.js';
import {
  commonAngle,
  halfAngleSquare,
  hyperbolicAsExponential,
  hyperbolicBesideExponential,
  productToSum,
  sinesAndCosines,
  trigConjugate,
} from './trigIdentities.js';
import { trigPowers } from './trigPowers.js';
import { bySymmetry, halfAngleTangent } from './trigRational.js';
import { anyTrigSubstitution, trigSubstitution } from './trigSubstitution.js';
import { exponentialTimesRational, repeatedDenominator, rootTimesRational } from './undetermined.js';
import { auxiliaryAngle, sumOfWaves, waveQuotient } from './waveSums.js';

const MAX_DEPTH = 30;
// Last resorts rarely lead anywhere, so one path may use only this many. That keeps a failure quick.
const MAX_LAST_RESORTS = 2;

const FIRST = [
  table,
  expandToPowers(1),
  logOfPower,
  knownSign,
  innerDerivative,
  awkwardBracket,
  expandToPowers(Infinity),
];
const QUADRATIC = [unitLeadingCoefficient, splitNumerator, completeSquare];

const SUM = { usual: [sumRule], last: [exponentialTimesRational, cancellingParts, shorterFraction, commonAngle] };

const RATIONAL = {
  usual: [
    ...FIRST,
    singleFraction,
    ...QUADRATIC,
    powerOfX,
    longDivision,
    trigSubstitution,
    repeatedDenominator,
    partialFractions,
    surdFactors,
    expandBrackets,
  ],
  last: [shiftedVariable],
};

const GENERAL = {
  usual: [
    ...FIRST,
    unknownSign,
    trigPowers,
    productToSum,
    cyclicParts,
    logOrInverseParts,
    linearInner,
    commonBase,
    splitExponent,
    hyperbolicBesideExponential,
    halfAngleSquare,
    commonAngle,
    trigConjugate,
    waveQuotient,
    auxiliaryAngle,
    sumOfWaves,
    ...QUADRATIC,
    trigSubstitution,
    rationalize,
    simplifyRoot,
    powerOfX,
    rationalizeByRatio(3),
    exponentialInner,
    bySymmetry,
    polynomialParts,
    quotientByRoot,
    rootTimesRational,
    splitBesideRoot,
    expandBrackets,
    halfAngleTangent,
    exponentialTimesRational,
  ],
  last: [
    anyInner,
    shorterFraction,
    eulerSubstitution,
    rootConjugate,
    removeOneRoot,
    mergeRoots,
    rationalizeByRatio(2),
    anyTrigSubstitution,
    logarithmInner,
    denominatorParts,
    hyperbolicAsExponential,
    sinesAndCosines,
    logOfProduct,
    shiftedVariable,
  ],
};

function ladderFor(f) {
  if (!hasX(f)) return { usual: [table], last: [] };
  if (f.kind === 'add') return SUM;
  if (!C.factorsOf(f).every(hasX)) return { usual: [constantFactor], last: [] };
  return isRational(f) ? RATIONAL : GENERAL;
}

/**
 * A plan for ∫f dx, or undefined. A technique gets a goal {f, range, solve}, where `range` bounds x and
 * `solve(g, range?)` searches further. Goals are remembered, and one that is in progress is refused.
 */
export function search(integrand) {
  const results = new Map();
  const inProgress = new Set();
  let lastResorts = 0;

  function solve(f, range) {
    const key = range[0] === -Infinity && range[1] === Infinity ? f.key : `${range[0]},${range[1]}:${f.key}`;
    if (results.has(key)) return results.get(key);
    if (inProgress.has(f.key) || inProgress.size >= MAX_DEPTH) return undefined;
    spend(C.size(f) * 2);
    inProgress.add(f.key);
    const goal = { f, range, solve: (g, within = range) => solve(g, within), trials: undefined };
    const attempt = (technique) => ifDefined(() => technique(goal));
    const { usual, last } = ladderFor(f);
    let plan = firstFound(usual, attempt);
    if (!plan && lastResorts < MAX_LAST_RESORTS) {
      lastResorts++;
      plan = firstFound(last, attempt);
      lastResorts--;
    }
    inProgress.delete(f.key);
    results.set(key, plan);
    return plan;
  }
  return solve(integrand, ALL_REALS);
}

// The step checker. A step's claim selects a check that shares no rules with the solver that made the step.
import { allRoots } from './claims/allRoots.js';
import { antiderivative } from './claims/antiderivative.js';
import { equal } from './claims/equal.js';
import { rowOperation } from './claims/rowOperation.js';
import { sameIntegral } from './claims/sameIntegral.js';
import { sameLimit } from './claims/sameLimit.js';
import { sameMatrix } from './claims/sameMatrix.js';
import { sameSolutions } from './claims/sameSolutions.js';
import { statement } from './claims/statement.js';

const CHECKS = {
  allRoots,
  antiderivative,
  // Names something or quotes a formula, so there is nothing to test.
  definition: () => true,
  equal,
  rowOperation,
  sameIntegral,
  sameLimit,
  sameMatrix,
  sameSolutions,
  statement,
};

/** True, false, or undefined where the check cannot tell. */
export const checkStep = (step) => CHECKS[step.claim](step);

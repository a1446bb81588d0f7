// The one list of calculators. Home, search, Continue, formula links, the calculator screen and scripts/solve.mjs all read it.
import { definiteCheck, derivativeCheck, integralCheck, limitCheck, rootsCheck } from './answerChecks.js';
import { definiteCalculators } from './definite.js';
import { derivativeCalculators } from './derivative.js';
import { equationsCalculators } from './equations.js';
import { geometryCalculators } from './geometry.js';
import { graphCalculators } from './graph.js';
import { integralCalculators } from './integral.js';
import { limitCalculators } from './limit.js';
import { matrixCalculators } from './matrix.js';
import { statisticsCalculators } from './statistics.js';
import { trigonometryCalculators } from './trigonometry.js';

const checkedBy = (answerCheck, calculators) => calculators.map((calculator) => ({ ...calculator, answerCheck }));

/** In the order of Home's grid. A module with a `tab` opens that tab, not the calculator screen. */
export const MODULES = [
  { key: 'equations', calculators: checkedBy(rootsCheck, equationsCalculators) },
  { key: 'geometry', calculators: geometryCalculators },
  { key: 'trigonometry', calculators: trigonometryCalculators },
  { key: 'statistics', calculators: statisticsCalculators },
  {
    key: 'calculus',
    calculators: [
      ...checkedBy(derivativeCheck, derivativeCalculators),
      ...checkedBy(integralCheck, integralCalculators),
      ...checkedBy(definiteCheck, definiteCalculators),
      ...checkedBy(limitCheck, limitCalculators),
    ],
  },
  { key: 'graph', calculators: graphCalculators, tab: 'Graph' },
  { key: 'matrix', calculators: matrixCalculators },
  { key: 'formulas', calculators: [], tab: 'Formulas' },
].map((module) => ({ ...module, titleKey: `ui.module.${module.key}` }));

export const CALCULATORS = MODULES.flatMap(({ calculators }) => calculators);

/** `key` is "module/subType". */
export const findCalculator = (key) => CALCULATORS.find((calculator) => calculator.key === key);

/** Takes a module's key or a calculator's. */
export const findModule = (key) => MODULES.find((module) => module.key === key.split('/')[0]);

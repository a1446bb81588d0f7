import { ALGEBRA } from './algebra.js';
import { CALCULUS } from './calculus.js';
import { GEOMETRY } from './geometry.js';
import { MATRIX } from './matrix.js';
import { STATISTICS } from './statistics.js';
import { TRIGONOMETRY } from './trigonometry.js';

/** Each is {id, category, nameKey, build, variables, calculatorKey?}. Bookmarks store the ids, so an id never changes. */
export const FORMULAS = [...ALGEBRA, ...GEOMETRY, ...TRIGONOMETRY, ...CALCULUS, ...STATISTICS, ...MATRIX];

export const CATEGORIES = [...new Set(FORMULAS.map(({ category }) => category))].map((key) => ({
  key,
  titleKey: key === 'algebra' ? 'formulas.algebra' : `ui.module.${key}`,
}));

export { findLimit } from './findLimit.js';
export { limitSolution } from './solution.js';

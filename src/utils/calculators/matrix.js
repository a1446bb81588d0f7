export const matrixCalculators = [];

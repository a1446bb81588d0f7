export const derivativeCalculators = [];

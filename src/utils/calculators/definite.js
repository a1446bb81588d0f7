export const definiteCalculators = [];

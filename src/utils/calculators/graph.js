export const graphCalculators = [];

export const equationsCalculators = [];

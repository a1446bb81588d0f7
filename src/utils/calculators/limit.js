export const limitCalculators = [];

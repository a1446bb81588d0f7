export const geometryCalculators = [];

export const trigonometryCalculators = [];

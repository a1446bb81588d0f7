export const integralCalculators = [];

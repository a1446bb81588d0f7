export const statisticsCalculators = [];

export const IntegralArea = () => null;

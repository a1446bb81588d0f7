export const LimitGraph = () => null;

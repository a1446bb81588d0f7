export const EquationGraph = () => null;

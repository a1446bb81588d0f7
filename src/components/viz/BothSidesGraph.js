export const BothSidesGraph = () => null;

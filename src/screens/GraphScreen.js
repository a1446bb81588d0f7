export const GraphScreen = () => null;

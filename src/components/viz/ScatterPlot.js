export const ScatterPlot = () => null;

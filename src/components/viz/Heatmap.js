export const Heatmap = () => null;

export const Histogram = () => null;

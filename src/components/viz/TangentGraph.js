export const TangentGraph = () => null;

export const ShapeDiagram = () => null;

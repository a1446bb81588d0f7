export const TriangleDiagram = () => null;

export const MatrixEditor = () => null;

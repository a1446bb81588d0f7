export const FormulasScreen = () => null;

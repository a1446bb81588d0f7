export const UnitCircle = () => null;

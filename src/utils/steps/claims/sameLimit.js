export const sameLimit = () => undefined;

export const sameIntegral = () => undefined;

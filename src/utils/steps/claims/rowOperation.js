export const rowOperation = () => undefined;

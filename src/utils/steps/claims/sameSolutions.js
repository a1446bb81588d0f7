export const sameSolutions = () => undefined;

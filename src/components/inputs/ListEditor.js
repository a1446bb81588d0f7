export const ListEditor = () => null;

export const createFakeMap = () => ({});

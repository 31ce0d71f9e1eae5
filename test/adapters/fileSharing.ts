export const createFakeFileSharing = () => ({});

export const createFakePhotoFiles = () => ({});

/** Relative to the API's address, which the server does not know. */
export const getImagePath = (imageId: string) => `/product-images/${imageId}`;

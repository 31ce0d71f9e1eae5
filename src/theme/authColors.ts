/** The cheeks of the face on Welcome. */
export const blushColor = '#FFB59E';

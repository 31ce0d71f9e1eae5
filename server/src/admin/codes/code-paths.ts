export const CODES_PATH = '/admin/codes';

export const NEW_CODE_PATH = `${CODES_PATH}/new`;

export const getCodePath = ({ id }: { id: string | null }) => `${CODES_PATH}/${id}`;

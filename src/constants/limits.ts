export const MAX_NAME_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
export const MAX_EDITABLE_TEXT_BYTES = 1024 * 1024;
export const MAX_PAGE_SIZE = 200;

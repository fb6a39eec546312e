export const MAX_DOCUMENT_PAGES = 30;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_RUN_CHARACTERS = 60_000;
export const MAX_REQUEST_BYTES = 256 * 1024;

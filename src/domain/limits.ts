export const MAX_DOCUMENT_PAGES = 30;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_RUN_CHARACTERS = 60_000;
export const MAX_REQUEST_BYTES = 256 * 1024;

// The server's limits for one run. The calculation on the phone covers every line and finding.
export const MAX_SENT_LINES = 200;
export const MAX_SENT_FINDINGS = 20;

export const MEBIBYTE = 1024 * 1024;

/** Applies to a picked file, a ZIP entry, an attachment and a mail message alike. */
export const MAX_FILE_SIZE = 50 * MEBIBYTE;
export const MAX_FILES_PER_BATCH = 500;
export const MAX_ZIP_DEPTH = 3;
export const MAX_CONTAINER_DEPTH = 8;
export const MAX_ENTRIES_PER_BATCH = 20_000;
export const MAX_EXPANDED_SIZE_PER_BATCH = 1024 * MEBIBYTE;

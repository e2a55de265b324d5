export const MAX_CONDITIONS = 20_000;
export const MAX_KEYWORD_LENGTH = 100;
export const MAX_EXCLUDE_WORDS = 50;
export const MAX_FAVOURITES = 100;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_PUSH_BYTES = 4096;

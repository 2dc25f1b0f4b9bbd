export const MAX_CENTS = 100_000_00;
export const MAX_MILES = 2000;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MEGABYTE = 1024 * 1024;
export const MAX_BACKUP_MB = 50;
export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_ROWS = 500;

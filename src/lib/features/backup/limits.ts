export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A file is parsed and previewed in memory. These limits bound its memory use. */
export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_ROW_COUNT = 50_000;
/** Far above the longest valid entry. Validating a row of megabytes would exhaust the memory. */
export const MAX_CSV_ROW_LENGTH = 100_000;

/** Holds the largest CSV import, plus its words and the whole dictionary as scheduled favorites. */
export const MAX_BACKUP_MEGABYTES = 80;

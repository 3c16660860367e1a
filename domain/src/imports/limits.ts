export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = 50;

/** Over all sheets, counting the empty cells between A1 and each sheet's last value. */
export const MAX_CELL_COUNT = 2_000_000;

/** Rows that hold a value, in a list or in one sheet of an XLSForm. */
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 1000;

/** A list's headings are looked for in this many of its first rows. */
export const MAX_HEADER_DEPTH = 30;

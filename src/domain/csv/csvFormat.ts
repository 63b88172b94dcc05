export const COLUMNS = ['parent', 'name', 'start', 'end', 'duration'] as const;
export type Column = (typeof COLUMNS)[number];

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
export const MAX_ROW_COUNT = 20_000;

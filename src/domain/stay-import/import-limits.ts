import { BYTES_PER_MEGABYTE, formatByteCount, formatNumber } from '../text/format-quantity';

export const MAX_IMPORT_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const TOO_LARGE_MESSAGE = `An import can be up to ${formatByteCount(MAX_IMPORT_BYTE_COUNT)}. Remove the columns you don’t need, or split it into smaller parts.`;
export const TOO_MANY_ROWS_MESSAGE = `An import can have up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller parts.`;

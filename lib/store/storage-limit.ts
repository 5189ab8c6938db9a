/**
 * Android cannot read a stored row of 2 MiB (2,097,152 bytes). The difference holds the record's
 * envelope, and the progress that reading the whole book adds after an import.
 */
export const MAX_STORED_MEGABYTES = 2;

export function fitsStorageLimit(value: unknown): boolean {
  return new TextEncoder().encode(JSON.stringify(value)).length <= MAX_STORED_MEGABYTES * 1e6;
}

const WHITESPACE_AND_DASHES = /[\s\u200b-\u200f\u2010-\u2015\u2212\u30fc-]/g;
const UUID_GROUPS =
  /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;

/** Returns the installId that a typed `code` spells, or null if it spells none. */
export function parseRestoreCode(code: string): string | null {
  const groups = code
    .normalize('NFKC')
    .toLowerCase()
    .replace(WHITESPACE_AND_DASHES, '')
    .match(UUID_GROUPS);
  return groups && groups.slice(1).join('-');
}

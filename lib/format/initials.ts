const MAX_NAME_LENGTH = 100;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;

/** Up to two capitals for a display name, or for an address's local part. Empty without letters. */
export function getInitials(nameOrAddress: string): string {
  const [name = ''] = nameOrAddress.slice(0, MAX_NAME_LENGTH).split('@');
  const words = name.match(WORD_PATTERN) ?? [];
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

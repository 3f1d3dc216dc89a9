/** Removes case, accents, spaces and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

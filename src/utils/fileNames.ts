// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTER_COUNT = 63;

/** Returns a name that is valid on every device and has no path. A long name keeps its extension. */
export function sanitizeFileName(name: string): string {
  return [...name.replace(/[\\/:*?"<>|#%]/g, '_')]
    .slice(-MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^\./, '_');
}

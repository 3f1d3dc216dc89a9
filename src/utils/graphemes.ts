import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters without surrounding whitespace, as the server does. */
export function measureTextLength(text: string): number {
  return countGraphemes(text.trim());
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name.trim());
  return firstGrapheme.toUpperCase();
}

// The same pattern as in server/bobbin/posts/hashtags.py, which explains it.
const URL_OR_HASHTAG_PATTERN =
  /(?:https?:\/\/|\bwww\.|\.[a-z]{2,24}\/)\S+|[#\uff03]([\p{L}\p{N}_][\p{L}\p{M}\p{N}_\u200c\u200d]*)/giu;
const LETTER_PATTERN = /\p{L}/u;
const MAX_HASHTAG_LENGTH = 100;

export interface TextSpan {
  text: string;
  isHashtag: boolean;
}

/** Splits `text` into spans that concatenate to `text`. */
export function splitByHashtags(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(URL_OR_HASHTAG_PATTERN)) {
    const [matchedText, tag = ''] = match;
    if (LETTER_PATTERN.test(tag) && [...tag].length <= MAX_HASHTAG_LENGTH) {
      spans.push({text: text.slice(startIndex, match.index), isHashtag: false});
      spans.push({text: matchedText, isHashtag: true});
      startIndex = match.index + matchedText.length;
    }
  }
  spans.push({text: text.slice(startIndex), isHashtag: false});
  return spans.filter(span => span.text !== '');
}

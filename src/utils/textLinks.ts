// The same pattern as in server/bobbin/core/text_links.py, which explains it.
const TEXT_LINK_PATTERN =
  /(?:https?:\/\/|\bwww\.|\.[a-z]{2,24}\/)\S+|[#\uff03]([\p{L}\p{N}_][\p{L}\p{M}\p{N}_\u200c\u200d]*)|\B@(\w{3,24})\b/giu;
const TRAILING_MENTION_PATTERN = /\B@(\w{1,24})$/;
// A web address without the punctuation that follows it. Paired parentheses belong to it.
const URL_PATTERN =
  /^(?:https?:\/\/|www\.)(?:[^\s()]|\([^\s()]*\))*(?:[^\s().,;:!?'"’”]|\([^\s()]*\))/i;
const LETTER_PATTERN = /\p{L}/u;
const MAX_HASHTAG_LENGTH = 100;

export interface TextSpan {
  type: 'text' | 'hashtag' | 'mention' | 'url';
  /** For a hashtag or mention, this includes the "#" or "@". */
  text: string;
}

function getLinkSpan([text, tag = '', handle]: RegExpMatchArray): TextSpan | null {
  if (handle) {
    return {type: 'mention', text};
  }
  if (LETTER_PATTERN.test(tag) && [...tag].length <= MAX_HASHTAG_LENGTH) {
    return {type: 'hashtag', text};
  }
  const url = URL_PATTERN.exec(text)?.[0];
  return url ? {type: 'url', text: url} : null;
}

/** Splits `text` into spans that concatenate to `text`. */
export function splitByLinks(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(TEXT_LINK_PATTERN)) {
    const link = getLinkSpan(match);
    if (link) {
      spans.push({type: 'text', text: text.slice(startIndex, match.index)}, link);
      startIndex = match.index + link.text.length;
    }
  }
  spans.push({type: 'text', text: text.slice(startIndex)});
  return spans.filter(span => span.text !== '');
}

/** Returns the handle that is being typed at the end of `text`, or an empty string. */
export function getTrailingMention(text: string): string {
  return TRAILING_MENTION_PATTERN.exec(text)?.[1] ?? '';
}

export function completeTrailingMention(text: string, handle: string): string {
  return text.replace(TRAILING_MENTION_PATTERN, `@${handle} `);
}

/** Removes the hashtags that follow the last sentence or line. A hashtag within a sentence stays. */
export function removeTrailingHashtags(text: string): string {
  let endIndex = text.length;
  for (const span of splitByLinks(text).reverse()) {
    if (span.type !== 'hashtag' && span.text.replaceAll(' ', '') !== '') {
      break;
    }
    endIndex -= span.text.length;
  }
  const body = text.slice(0, endIndex);
  return /[.!?…؟\n] *$/.test(body) ? body.trimEnd() : text;
}

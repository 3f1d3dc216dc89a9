import textCases from '../../../server/tests/fixtures/text_cases.json';
import {getInitial, measureTextLength} from '../graphemes';
import {splitByLinks} from '../textLinks';

describe.each(textCases.hashtags)('hashtags with $name', ({text, tags}) => {
  it('are the ones that the server finds', () => {
    const hashtagSpans = splitByLinks(text).filter(span => span.type === 'hashtag');

    expect(hashtagSpans.map(span => span.text)).toEqual(tags);
  });

  it('leave the text unchanged', () => {
    const spanTexts = splitByLinks(text).map(span => span.text);

    expect(spanTexts.join('')).toBe(text);
  });
});

it.each(textCases.graphemes)('measures $name as the server does', ({text, count}) => {
  expect(measureTextLength(text)).toBe(count);
});

it('takes a whole emoji as an initial', () => {
  expect(getInitial('👩🏽‍🎨 Hana')).toBe('👩🏽‍🎨');
});

it.each(textCases.mentions)(
  'finds the mentions that the server finds with $name',
  ({text, handles}) => {
    const mentionSpans = splitByLinks(text).filter(span => span.type === 'mention');

    expect(mentionSpans.map(span => span.text.slice(1).toLowerCase())).toEqual(handles);
  },
);

it.each([
  ['See https://example.com/socks.', ['https://example.com/socks']],
  ['(www.example.com)', ['www.example.com']],
  ['https://example.com/Raku_(pottery), then', ['https://example.com/Raku_(pottery)']],
  ['file:///etc/hosts or tel:123', []],
])('links the web addresses in %s', (text, expectedUrls) => {
  const urlSpans = splitByLinks(text).filter(span => span.type === 'url');

  expect(urlSpans.map(span => span.text)).toEqual(expectedUrls);
});

import textCases from '../../../server/tests/fixtures/text_cases.json';
import {getInitial, measureTextLength} from '../graphemes';
import {splitByHashtags} from '../hashtags';

describe.each(textCases.hashtags)('hashtags with $name', ({text, tags}) => {
  it('are the ones that the server finds', () => {
    const hashtagSpans = splitByHashtags(text).filter(span => span.isHashtag);

    expect(hashtagSpans.map(span => span.text)).toEqual(tags);
  });

  it('leave the text unchanged', () => {
    const spanTexts = splitByHashtags(text).map(span => span.text);

    expect(spanTexts.join('')).toBe(text);
  });
});

it.each(textCases.graphemes)('measures $name as the server does', ({text, count}) => {
  expect(measureTextLength(text)).toBe(count);
});

it('takes a whole emoji as an initial', () => {
  expect(getInitial('👩🏽‍🎨 Hana')).toBe('👩🏽‍🎨');
});

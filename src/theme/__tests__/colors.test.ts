import {hex as getContrastRatio} from 'wcag-contrast';

import {darkColors, lightColors} from '../colors';

const TEXT_AND_BACKGROUND_PAIRS = [
  ['text', 'fill'],
  ['muted', 'background'],
  ['muted', 'card'],
  ['muted', 'fill'],
  ['accent', 'background'],
  ['accent', 'accentTint'],
  ['onAccent', 'accent'],
  ['onOwnBubble', 'ownBubble'],
  ['mutedOnOwnBubble', 'ownBubble'],
  ['accentOnOwnBubble', 'ownBubble'],
  ['danger', 'background'],
  ['danger', 'dangerTint'],
  ['warning', 'warningTint'],
  ['success', 'successTint'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_AND_BACKGROUND_PAIRS)('has 4.5:1 contrast for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

import {Asset} from 'expo-asset';

import {FONT_SOURCES} from '../src/theme/typography';

const EMOJI_UNICODE_RANGE =
  'U+200D, U+20E3, U+2300-23FF, U+2600-27BF, U+2B00-2BFF, U+FE0F, U+1F000-1FAFF';

/** Adds emoji glyphs to the app's fonts, because a Linux desktop can lack an emoji font. */
export function registerEmojiFont(): void {
  const {uri} = Asset.fromModule(require('twemoji-colr-font/twemoji.woff2'));
  const styleElement = document.createElement('style');
  styleElement.textContent = Object.keys(FONT_SOURCES)
    .map(
      family =>
        `@font-face {font-family: ${family}; src: url("${uri}"); unicode-range: ${EMOJI_UNICODE_RANGE};}`,
    )
    .join('\n');
  // Later rules take precedence, and expo-font appends its own to the head.
  document.body.append(styleElement);
}

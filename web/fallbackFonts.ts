import {Asset} from 'expo-asset';

import type {FONT_SOURCES} from '../src/theme/typography';

const EMOJI_UNICODE_RANGE =
  'U+200D, U+20E3, U+2300-23FF, U+2600-27BF, U+2B00-2BFF, U+FE0F, U+1F000-1FAFF';
const ARABIC_UNICODE_RANGE = 'U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC';

const EMOJI_FONT = require('twemoji-colr-font/twemoji.woff2');
const ARABIC_REGULAR_FONT = require('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2');
const ARABIC_BOLD_FONT = require('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-600-normal.woff2');
const ARABIC_FONT_BY_FAMILY: Record<keyof typeof FONT_SOURCES, number> = {
  InterRegular: ARABIC_REGULAR_FONT,
  InterSemiBold: ARABIC_BOLD_FONT,
  InterBold: ARABIC_BOLD_FONT,
  SerifItalic: ARABIC_REGULAR_FONT,
  SerifSemiBold: ARABIC_BOLD_FONT,
};

function buildFontFaceRule(family: string, font: number, unicodeRange: string): string {
  const {uri} = Asset.fromModule(font);
  return `@font-face {font-family: ${family}; src: url("${uri}"); unicode-range: ${unicodeRange};}`;
}

/**
 * Adds emoji and Arabic glyphs to the app's fonts. A Linux desktop can lack both, and a browser's
 * own fallback is never bold, because each weight is a separate family.
 */
export function registerFallbackFonts(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = Object.entries(ARABIC_FONT_BY_FAMILY)
    .flatMap(([family, arabicFont]) => [
      buildFontFaceRule(family, EMOJI_FONT, EMOJI_UNICODE_RANGE),
      buildFontFaceRule(family, arabicFont, ARABIC_UNICODE_RANGE),
    ])
    .join('\n');
  // Later rules take precedence, and expo-font appends its own to the head.
  document.body.append(styleElement);
}

import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_700Bold} from '@expo-google-fonts/inter/700Bold';
import {SourceSerif4_400Regular_Italic} from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import {SourceSerif4_600SemiBold} from '@expo-google-fonts/source-serif-4/600SemiBold';

export const FONT_SOURCES = {
  InterRegular: Inter_400Regular,
  InterSemiBold: Inter_600SemiBold,
  InterBold: Inter_700Bold,
  SerifItalic: SourceSerif4_400Regular_Italic,
  SerifSemiBold: SourceSerif4_600SemiBold,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_SOURCES,
  fontSize: number,
  lineHeight: number,
) {
  return {fontFamily, fontSize, lineHeight};
}

export const TEXT_STYLES = {
  display: createTextStyle('SerifSemiBold', 34, 40),
  title: createTextStyle('SerifSemiBold', 26, 32),
  profileName: createTextStyle('SerifSemiBold', 22, 28),
  name: createTextStyle('SerifSemiBold', 17, 22),
  handle: createTextStyle('SerifItalic', 14, 18),
  balance: createTextStyle('InterBold', 36, 44),
  amount: createTextStyle('InterBold', 28, 34),
  heading: createTextStyle('InterBold', 18, 24),
  button: createTextStyle('InterSemiBold', 16, 22),
  input: createTextStyle('InterRegular', 16, 22),
  body: createTextStyle('InterRegular', 15, 20),
  bodyStrong: createTextStyle('InterSemiBold', 15, 20),
  price: createTextStyle('InterBold', 15, 20),
  secondary: createTextStyle('InterRegular', 13, 18),
  secondaryStrong: createTextStyle('InterSemiBold', 13, 18),
  caption: createTextStyle('InterRegular', 12, 16),
  label: createTextStyle('InterSemiBold', 11, 14),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Color alone does not distinguish a link for everyone. */
export const LINK_FONT = {fontFamily: 'InterSemiBold'};

import {create, plugin, type TailwindFn} from 'twrnc';

import {type Colors, darkColors, lightColors} from './colors';
import {MAX_COLUMN_WIDTH} from './dimensions';

export interface Theme {
  isDark: boolean;
  /** The app's language is written from right to left. */
  isRtl: boolean;
  colors: Colors;
  tw: TailwindFn;
}

const SPACING_UNIT = 4;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 11, 12];
const STYLE_PROPERTY_BY_PREFIX = {
  ms: 'marginStart',
  me: 'marginEnd',
  ps: 'paddingStart',
  pe: 'paddingEnd',
  start: 'start',
  end: 'end',
};

/** twrnc has no utilities that follow the writing direction. */
const directionalUtilities = Object.fromEntries(
  Object.entries(STYLE_PROPERTY_BY_PREFIX).flatMap(([prefix, property]) =>
    SPACING_STEPS.map(step => [`${prefix}-${step}`, {[property]: step * SPACING_UNIT}]),
  ),
);

const utilitiesPlugin = plugin(({addUtilities}) =>
  addUtilities({
    ...directionalUtilities,
    // For what reads from left to right in every language.
    'direction-ltr': {direction: 'ltr'},
    'content-column': `w-full max-w-[${MAX_COLUMN_WIDTH}px] self-center`,
  }),
);

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    isDark,
    isRtl: false,
    colors,
    tw: create({theme: {extend: {colors}}, plugins: [utilitiesPlugin]}),
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

const fixedColors = {
  scrim: '#000000B3',
  clearScrim: '#00000000',
  badge: '#D92D20',
  onScrim: '#FFFFFF',
  star: '#E8A317',
  ownBubble: '#DCF8C6',
  onOwnBubble: '#111B21',
  mutedOnOwnBubble: '#4B5F55',
  accentOnOwnBubble: '#0A6CB4',
};

export const lightColors = {
  ...fixedColors,
  background: '#E9EDF3',
  surface: '#F6F8FB',
  card: '#FFFFFF',
  fill: '#E4E9F0',
  border: '#D9E0EA',
  text: '#0F172A',
  muted: '#55657B',
  accent: '#0A6CB4',
  onAccent: '#FFFFFF',
  accentTint: '#E7F4FF',
  danger: '#C81A42',
  dangerTint: '#FDECEF',
  success: '#127A3A',
  successTint: '#E8FBF2',
  warning: '#9A5300',
  warningTint: '#FFF3E6',
  violetTint: '#F3EEFF',
  tealTint: '#E7F8F8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#000000',
  surface: '#16181C',
  card: '#16181C',
  fill: '#262A30',
  border: '#2F3336',
  text: '#FFFFFF',
  muted: '#8B98A5',
  accent: '#1DA1F2',
  onAccent: '#00131F',
  accentTint: '#10283A',
  danger: '#FF5C6C',
  dangerTint: '#2C141C',
  success: '#00BA7C',
  successTint: '#10281E',
  warning: '#F5B942',
  warningTint: '#2C1C10',
  violetTint: '#221838',
  tealTint: '#102628',
};

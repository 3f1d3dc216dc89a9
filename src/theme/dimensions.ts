export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 58;
export const MAX_COLUMN_WIDTH = 620;

/** Text inside a fixed-height bar or tile stops growing at this font scale. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const GUTTER = 16;
export const CARD_RADIUS = 16;
export const MIN_TARGET_SIZE = 44;
export const ROW_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 640;
export const SIDE_PANEL_WIDTH = 400;

/** Caps system font scaling inside controls of a fixed size. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;

export const GUTTER = 20;
export const TOUCH_TARGET = 48;

/** A column of text or fields grows no wider than this. */
export const READABLE_WIDTH = 640;

export const TAB_BAR_HEIGHT = 62;
export const TAB_BAR_MARGIN = 12;

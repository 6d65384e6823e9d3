export const PAGE_MARGIN = 16;
export const MIN_TOUCH_TARGET = 48;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
export const RADII = { badge: 5, card: 12, sheet: 16, pill: 999 };

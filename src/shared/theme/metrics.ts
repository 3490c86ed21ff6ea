/** Each name is both the PostScript name (iOS) and the file name (Android). */
export const FONT_FAMILIES = {
  regular: 'NotoSansJP-Regular',
  medium: 'NotoSansJP-Medium',
  bold: 'NotoSansJP-Bold',
};

/** maxScale keeps already large type on one line at 200% text size. */
export const TEXT_VARIANTS = {
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular', maxScale: 2.5 },
  label: { fontSize: 14, lineHeight: 21, weight: 'regular', maxScale: 2.5 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2.2 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'bold', maxScale: 2 },
  title: { fontSize: 24, lineHeight: 34, weight: 'bold', maxScale: 1.5 },
  display: { fontSize: 44, lineHeight: 56, weight: 'bold', maxScale: 1.1 },
} as const;

export const RADII = { card: 28, control: 24, tile: 20, badge: 14 };
export const CARD_PADDING = 20;
export const CARD_GAP = 12;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 180;

/** How far beyond the viewport a FlashList mounts rows. Its default differs by platform. */
export const LIST_DRAW_DISTANCE = 250;

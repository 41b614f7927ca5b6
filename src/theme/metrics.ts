export const SPACING = { screen: 16, card: 14, gap: 10 } as const;

export const RADII = { sheet: 24, card: 16, control: 14, tab: 12, tile: 10, badge: 7, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 720;

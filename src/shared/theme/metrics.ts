export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;
export const radius = { badge: 8, control: 12, card: 14, dialog: 16, sheet: 24, pill: 999 } as const;

export const PAGE_GUTTER = spacing.xl;
export const MIN_TARGET_SIZE = 44;
export const TRANSITION_DURATION_MS = 240;

export const radii = {
  badge: 8,
  control: 12,
  row: 16,
  dialog: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const spacing = { row: 8, inner: 12, gutter: 16, section: 24 } as const;

export const sizes = { target: 44, control: 52, rail: 232 } as const;

export const breakpoints = { tablet: 700, wide: 1024 } as const;

export const landscapePhone = { minWidth: 560, maxHeight: 500 } as const;

export const contentWidths = { column: 720, wide: 1100 } as const;

/** The page-turn zone's share of the screen's width and of its height. */
export const cornerZonePercent = 15;

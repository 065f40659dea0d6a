export const colors = {
  page: '#F5F0E8',
  card: '#FFFFFF',
  inset: '#FAF7F2',
  crimson: '#C41E3A',
  crimsonDeep: '#9E1830',
  crimsonOnBlack: '#D64458',
  crimsonPale: '#E8A0AA',
  onCrimson: '#FFFFFF',
  stage: '#0A0A0A',
  stageCard: '#0C0C0C',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

/** The roles that a shared part draws with, so that one part serves cream and black surfaces. */
export interface Palette {
  page: string;
  card: string;
  cardEdge: string;
  cardTopEdge: string;
  control: string;
  outline: string;
  rule: string;
  text: string;
  second: string;
  muted: string;
  accent: string;
  success: string;
  warning: string;
  error: string;
}

export const paperPalette: Palette = {
  page: colors.page,
  card: 'rgba(255, 255, 255, 0.6)',
  cardEdge: 'rgba(255, 255, 255, 0.6)',
  cardTopEdge: 'rgba(255, 255, 255, 0.95)',
  control: colors.card,
  outline: '#8A847C',
  rule: '#E8E2D9',
  text: '#2D2A26',
  second: '#6B6560',
  muted: '#716B64',
  accent: colors.crimson,
  success: '#256B29',
  warning: '#9A4500',
  error: '#B3261E',
};

export const stagePalette: Palette = {
  page: colors.stage,
  card: '#161616',
  cardEdge: '#1A1A1A',
  cardTopEdge: '#262626',
  control: '#1A1A1A',
  outline: '#6E675F',
  rule: '#2A2A2A',
  text: '#F5E6D3',
  second: '#B3A899',
  muted: '#9A9184',
  accent: colors.crimsonPale,
  success: '#22C55E',
  warning: '#FB923C',
  error: '#F2908A',
};

/** Who sings: each colour has one value for the white editor and one for the stage. */
export const lyricColors = {
  red: { editor: '#B3261E', stage: '#FF8A80' },
  gold: { editor: '#8A6100', stage: '#FFD60A' },
  green: { editor: '#256B29', stage: '#6EE7A0' },
  blue: { editor: '#1558B0', stage: '#7CC4FF' },
  purple: { editor: '#7B2FB5', stage: '#D8B4FE' },
} as const;

export const shadows = {
  frosted: '0 4px 10px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 10px rgba(0, 0, 0, 0.28)',
  crimson: '0 8px 16px rgba(196, 30, 58, 0.3)',
} as const;

/** A six-digit colour at the given opacity: `tint('#C41E3A', 0.1)` is `#C41E3A1a`. */
export function tint(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

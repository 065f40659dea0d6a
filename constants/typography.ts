import type { TextStyle } from 'react-native';

export const typography = {
  largeTitle: { fontSize: 30, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, fontWeight: '700', letterSpacing: -0.2 },
  barTitle: { fontSize: 18, fontWeight: '700' },
  row: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 23 },
  control: { fontSize: 14, fontWeight: '600' },
  note: { fontSize: 14, fontWeight: '500', lineHeight: 19 },
  detail: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
  groupLabel: { fontSize: 13, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: { fontSize: 12, fontWeight: '500' },
  badge: { fontSize: 13, fontWeight: '800', fontVariant: ['tabular-nums'] },
  clock: { fontSize: 54, fontWeight: '200', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

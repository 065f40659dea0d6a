import * as z from 'zod';

export const fontScaleRange = { min: 1, max: 3, step: 0.25 } as const;

export function stepFontScale(fontScale: number, direction: 1 | -1): number {
  const { min, max, step } = fontScaleRange;
  return Math.min(Math.max((Math.round(fontScale / step) + direction) * step, min), max);
}

/** How this device shows a band's songs. Never synced. */
export const prefsSchema = z.object({
  lastSetlistId: z.guid().optional().catch(undefined),
  fontScale: z.number().min(fontScaleRange.min).max(fontScaleRange.max).catch(1.5),
  autoTurnEnabled: z.boolean().catch(true),
  showPreview: z.boolean().catch(true),
  hideChords: z.boolean().catch(false),
  stageGuard: z.boolean().catch(false),
  muted: z.boolean().catch(false),
});

export type Prefs = z.infer<typeof prefsSchema>;

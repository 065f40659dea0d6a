import { setlistSchema, type Setlist } from '@shared/records';
import * as z from 'zod';

import type { Library } from '@/lib/library/library';
import { createNameValidator } from '@/lib/library/nameRule';

export interface SetlistFormValues {
  name: string;
  /** `YYYY-MM-DD`, or empty for no date. */
  gigDate: string;
}

export type SetlistDetails = Pick<Setlist, 'name' | 'gigDate'>;

export function createSetlistFormSchema(
  library: Library,
  setlistId: string,
): z.ZodType<SetlistDetails, SetlistFormValues> {
  const { refineName } = createNameValidator(library, 'setlist', (name: string) => ({
    id: setlistId,
    name,
  }));
  return z.object({
    name: z.string().superRefine(refineName),
    gigDate: z
      .string()
      // A browser's date input reads the year "27" as 0027.
      .refine((text) => !text.startsWith('0'), 'Enter the year in full, such as 2027.')
      .transform((text) => text || undefined)
      .pipe(setlistSchema.shape.gigDate),
  });
}

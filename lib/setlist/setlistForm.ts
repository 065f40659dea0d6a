import { setlistSchema, type Setlist } from '@shared/records';
import * as z from 'zod';

import type { Library } from '@/lib/library/library';
import { validateName } from '@/lib/library/nameRule';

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
  return z.object({
    name: z.string().superRefine((name, context) => {
      const error = validateName(library, 'setlist', { id: setlistId, name });
      if (error) context.addIssue(error.message);
    }),
    gigDate: z
      .string()
      // A browser's date input reads the year "27" as 0027.
      .refine((text) => !text.startsWith('0'), 'Enter the year in full, such as 2027.')
      .transform((text) => text || undefined)
      .pipe(setlistSchema.shape.gigDate),
  });
}

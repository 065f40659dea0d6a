import * as z from 'zod';

import { limits } from './limits.ts';

/** The request body of `build-package`. `{}` returns the zip of the first part. */
export const packageRequestSchema = z.object({
  output: z.enum(['zip', 'plan']).default('zip'),
  partIndex: z.int().nonnegative().default(0),
  /** A song is never split across parts, so a part with one song can exceed a small value. */
  maxPartBytes: z.int().positive().max(limits.packagePartBytes).default(limits.packagePartBytes),
  /** The plan's `version`. If the account has changed since, the response is HTTP 409. */
  version: z.string().optional(),
});

export const packagePlanSchema = z.object({
  version: z.string(),
  /** An upper bound on the size of each part, in bytes. */
  partSizes: z.array(z.number().positive()).min(1),
});

export type PackageRequest = z.input<typeof packageRequestSchema>;
export type PackagePlan = z.infer<typeof packagePlanSchema>;

import * as z from 'zod';

export const accountSchema = z.looseObject({
  id: z.string().min(1),
  bandName: z.string().min(1),
  createdAt: z.string(),
});

export type Account = z.infer<typeof accountSchema>;

/** What a device remembers about who is signed in on it. */
export const deviceAccountSchema = z.looseObject({
  account: accountSchema.nullable().catch(null),
});

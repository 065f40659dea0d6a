import * as z from 'zod';

export const webPageLimits = { sizeBytes: 5 * 1024 ** 2, timeoutMs: 10_000 } as const;

const MAX_ADDRESS_LENGTH = 2048;

export function hasScheme(address: string): boolean {
  return /^[a-z][a-z\d+.-]*:\/\//i.test(address);
}

const webUrlSchema = z.url({ protocol: /^https?$/, hostname: /^[^\s%]+\.[^\s%]+$/ });

function isWebAddress(address: string): boolean {
  return webUrlSchema.safeParse(hasScheme(address) ? address : `https://${address}`).success;
}

/** The request body of `fetch-lyrics`, and the schema of the app's form. */
export const webPageRequestSchema = z.object({
  /** The scheme is optional. */
  url: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH, 'That address is too long.')
    .refine(isWebAddress, 'Enter a web address, such as example.com/song.'),
});

export const webPageSchema = z.object({
  /** The requested URL, with the scheme that was used. */
  url: z.string(),
  /** Lines are separated by `\n`, and verses by an empty line. */
  text: z.string(),
  /** Ascending indexes into the lines of `text`. Empty if the page has no likely lyrics. */
  lyricLineIndexes: z.array(z.int().nonnegative()),
});

export const webPageErrorSchema = z.object({
  code: z.enum([
    'blockedAddress',
    'unreachable',
    'timeout',
    'tooManyRedirects',
    'siteRefused',
    'notFound',
    'unexpectedStatus',
    'notText',
    'tooLarge',
    'rateLimited',
  ]),
});

export type WebPageRequest = z.infer<typeof webPageRequestSchema>;
export type WebPage = z.infer<typeof webPageSchema>;
export type WebPageErrorCode = z.infer<typeof webPageErrorSchema>['code'];

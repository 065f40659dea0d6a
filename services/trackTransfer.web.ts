import { createBlobTransport } from '@/lib/sync/tracks/blobTransport';

import { hashBytes } from './hashBytes';

export const trackTransport = createBlobTransport(hashBytes);

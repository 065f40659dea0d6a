import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import type { Credentials } from '@/lib/account/credentials';

/** What has been typed so far, so that it follows from Sign-in to "Create band account" and back. */
export const [CredentialsDraftProvider, useCredentialsDraft] = createContextHook(() =>
  useState<Credentials>({ bandName: '', password: '' }),
);

import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';

import type { Credentials } from '@/lib/account/credentials';

type Draft = readonly [Credentials, (typed: Credentials) => void];

const DraftContext = createContext<Draft | null>(null);

/** Shares the typed credentials between the sign-in, sign-up and recovery forms. */
export function CredentialsDraftProvider({
  bandName = '',
  children,
}: PropsWithChildren<{ bandName?: string }>): ReactNode {
  return <DraftContext value={useState({ bandName, password: '' })}>{children}</DraftContext>;
}

export function useCredentialsDraft(): Draft {
  const draft = use(DraftContext);
  if (!draft) throw new Error('useCredentialsDraft was called outside its provider.');
  return draft;
}

import { AccountError } from '@/lib/account/accountError';
import type { AccountPlatform } from '@/lib/account/accountPlatform';
import { rejectOnAbort, responseTimeoutMs } from '@/lib/supabase/timeouts';

import { settings } from './settings';

export const loadServerApi: AccountPlatform['loadServerApi'] = async () => {
  if (!settings) throw new AccountError('misconfigured');
  // On the web the dynamic import is a network request, which can fail or hang.
  const loadError = new AccountError('unreachable');
  const loading = import('@/lib/supabase').catch(() => Promise.reject(loadError));
  const api = await rejectOnAbort(loading, AbortSignal.timeout(responseTimeoutMs), loadError);
  return { settings, api };
};

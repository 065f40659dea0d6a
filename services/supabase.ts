import type { AccountPlatform } from '@/lib/account/accountPlatform';
import { AccountError } from '@/lib/account/accountError';

import { settings } from './settings';

export const loadServerApi: AccountPlatform['loadServerApi'] = async () => {
  if (!settings) throw new AccountError('misconfigured');
  try {
    return { settings, api: await import('@/lib/supabase') };
  } catch {
    // On the web the dynamic import is a network request.
    throw new AccountError('unreachable');
  }
};

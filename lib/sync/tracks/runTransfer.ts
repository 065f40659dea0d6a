import { AccountError, getErrorCode } from '@/lib/account/accountError';
import type { ServerApi } from '@/lib/account/accountPlatform';
import type { AccountStore } from '@/lib/account/accountStore';
import type { BandConnection } from '@/lib/supabase/bandClient';

import { TrackError } from './trackErrors';

/** A dropped connection or a rejected request can affect one file or all of them. */
function isCauseUnknown(error: unknown): boolean {
  if (error instanceof TrackError) return false;
  const code = getErrorCode(error);
  return code === undefined || code === 'unreachable' || code === 'misconfigured';
}

/**
 * Runs the transfer of one file. Rejects with a `TrackError` if other files can still be
 * transferred, and with an `AccountError` if none can.
 */
export async function runTransfer<Result>(
  account: AccountStore,
  signal: AbortSignal,
  transfer: (band: BandConnection, api: ServerApi) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw new AccountError('cancelled');
  try {
    return await account.callServer(transfer, signal);
  } catch (cause) {
    if (!isCauseUnknown(cause)) throw cause;
    await account.callServer((band, api) => api.fetchTrackUsage(band), signal);
    throw new TrackError('The transfer was interrupted. Check the connection, then sync.', {
      cause,
    });
  }
}

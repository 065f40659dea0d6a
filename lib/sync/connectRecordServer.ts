import type { AccountStore } from '@/lib/account/accountStore';

import type { RecordServer } from './recordServer';

/** The `RecordServer` of the signed-in band. Aborting `signal` cancels its requests. */
export function connectRecordServer(account: AccountStore, signal?: AbortSignal): RecordServer {
  return {
    readChanges: (since, knownRevision) =>
      account.callServer((band, api) => api.readChanges(band, since, knownRevision), signal),
    readRecords: (revisions, includeHistory) =>
      account.callServer((band, api) => api.readRecords(band, revisions, includeHistory), signal),
    saveRecords: (uploads) =>
      account.callServer((band, api) => api.saveRecords(band, uploads), signal),
  };
}

import type { RecordKind } from '@shared/records';

import { getErrorCode } from '@/lib/account/accountError';
import { explain } from '@/lib/refusal';

import type { SyncProgress } from './runSync';
import type { SyncOutcome, SyncResult } from './syncResult';

const offlineMessage = 'Offline – changes saved locally';

const kindLabels: Record<RecordKind, string> = {
  song: 'Song',
  lyrics: 'Lyrics',
  setlist: 'Setlist',
  autoturn: 'Auto-turn',
  audio: 'Track',
};

const outcomeLabels: Record<SyncOutcome, string> = {
  downloaded: 'downloaded',
  uploaded: 'uploaded',
  deletedLocally: 'deleted on another device',
  deletedRemotely: 'deleted from the account',
  merged: 'changed on two devices. Both changes kept.',
  conflict: 'changed on two devices. Both versions kept.',
  rejected: 'not uploaded.',
  failed: 'not downloaded.',
};

export interface SyncNotice {
  status: 'info' | 'warning' | 'error';
  message: string;
  detail?: string;
}

export function describeResult({ kind, outcome, message }: SyncResult): string {
  const summary = `${kind ? kindLabels[kind] : 'Item'} ${outcomeLabels[outcome]}`;
  return message ? `${summary} ${message}` : summary;
}

export function describeProgress({ direction, name = 'changes' }: SyncProgress): string {
  return `${direction === 'upload' ? 'Uploading' : 'Downloading'} ${name}`;
}

/** Why a sync stopped or left changes behind; undefined if it did neither. */
export function describeSyncFailure(
  error: Error | null,
  results: readonly SyncResult[],
): SyncNotice | undefined {
  const errorCode = getErrorCode(error);
  if (errorCode === 'cancelled') {
    const detail = 'What had finished is kept. Sync again for the rest.';
    return { status: 'info', message: 'Sync cancelled', detail };
  }
  if (errorCode) return { status: 'warning', message: offlineMessage, detail: explain(error) };
  if (error) return { status: 'error', message: 'Sync stopped', detail: explain(error) };

  const rejected = results.find(({ outcome }) => outcome === 'rejected');
  return rejected && { status: 'warning', message: offlineMessage, detail: rejected.message };
}

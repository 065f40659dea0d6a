import type { AudioFile } from '@shared/records';

import type { Change } from '@/lib/library/change';

/** The change that makes a sync upload the file of an existing record, and other devices fetch it. */
export function createUploadRequest(audio: AudioFile): Change {
  return { kind: 'audio', record: { ...audio, uploadRequestedAt: new Date().toISOString() } };
}

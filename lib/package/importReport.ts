import type { RecordKind } from '@shared/records';

import { countOf } from '@/lib/format';
import { getRowKey } from '@/lib/library/entry';
import type { Library } from '@/lib/library/library';
import { nameOf } from '@/lib/library/names';

import type { ImportDecision, ImportOutcome } from './planImport';

export type ImportGroup = 'added' | 'updated' | 'skipped';

export interface ImportedItem {
  key: string;
  /** `file` is a file that the import did not use. */
  kind: RecordKind | 'file';
  name: string;
  group: ImportGroup;
  reason?: string;
  /** Set when the user may need to act, for example on a link to a missing record. */
  warning?: string;
}

interface ImportDetails {
  decisions: readonly ImportDecision[];
  addedHashes: ReadonlySet<string>;
  storedHashes: ReadonlySet<string>;
  unusedPaths: readonly string[];
}

type Description = Pick<ImportedItem, 'group' | 'reason' | 'warning'>;

const descriptions: Record<ImportOutcome, Description | undefined> = {
  added: { group: 'added' },
  updated: { group: 'updated' },
  deleted: { group: 'updated', reason: 'Moved to Recently deleted' },
  identical: { group: 'skipped', reason: 'Already on this device' },
  notNewer: { group: 'skipped', reason: 'Not newer than the one on this device' },
  deletedLocally: { group: 'skipped', warning: 'Deleted since. See Recently deleted' },
  editedLocally: { group: 'skipped', warning: 'Has changes on this device. Sync to combine them' },
  alreadyDeleted: undefined,
};
const restoredTrack: Description = { group: 'updated', reason: 'Missing file restored' };

function findMissingLink(library: Library, { kind, record }: ImportDecision): string | undefined {
  const isMissing = (linkKind: RecordKind, id: string | undefined): boolean =>
    id !== undefined && !library.get(linkKind, id);

  if (kind === 'song') {
    const song = library.get(kind, record.id);
    if (isMissing('lyrics', song?.lyricsId)) return 'Its lyrics are missing';
    if (isMissing('audio', song?.audioFileId)) return 'Its track is missing';
    if (isMissing('autoturn', song?.autoTurnId)) return 'Its auto-turn is missing';
  }
  if (kind === 'setlist') {
    const songIds = library.get(kind, record.id)?.songIds ?? [];
    const missingCount = songIds.filter((songId) => isMissing('song', songId)).length;
    if (missingCount > 0) return `${countOf(missingCount, 'song')} missing`;
  }
  return undefined;
}

function describeWarnings(library: Library, decision: ImportDecision): string | undefined {
  const { kind, conflictCopy } = decision;
  const conflict = conflictCopy && `Your version is kept as “${nameOf(kind, conflictCopy.record)}”`;
  const warnings = [
    descriptions[decision.outcome]?.warning,
    conflict,
    findMissingLink(library, decision),
  ];
  return warnings.filter(Boolean).join(' · ') || undefined;
}

/** Call after the import is written: links are checked against `library`. */
export function createImportReport(library: Library, details: ImportDetails): ImportedItem[] {
  const recordItems = details.decisions.flatMap((decision): ImportedItem[] => {
    const { kind, record, outcome } = decision;
    const description = descriptions[outcome];
    if (!description) return [];
    const item = { key: getRowKey(decision), kind, name: nameOf(kind, record), ...description };

    const audio = kind === 'audio' ? library.get(kind, record.id) : undefined;
    if (!audio) return [{ ...item, warning: describeWarnings(library, decision) }];
    if (!details.storedHashes.has(audio.hash)) return [{ ...item, warning: 'Its file is missing' }];
    const isRestored = item.group === 'skipped' && details.addedHashes.has(audio.hash);
    return [isRestored ? { ...item, ...restoredTrack } : item];
  });

  const fileItems = details.unusedPaths.map((path): ImportedItem => {
    const warning = 'Nothing in the package uses it';
    return { key: `file/${path}`, kind: 'file', name: path, group: 'skipped', warning };
  });
  return [...recordItems, ...fileItems];
}

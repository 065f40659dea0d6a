import { formatCueTime } from '@/lib/cues/cueTime';
import { countOf, formatGigDate } from '@/lib/format';
import { createChange, type Change, type Draft } from '@/lib/library/change';
import { getOriginalName } from '@/lib/library/conflictCopy';
import type { Library } from '@/lib/library/library';
import { isEqual } from '@/lib/library/merge';
import type { NamedKind } from '@/lib/library/nameRule';
import { nameOf, replaceName } from '@/lib/library/names';
import { lineText, pagesOf } from '@/lib/lyrics/pages';

export interface FieldDescription {
  label: string;
  lines: string[];
}

export interface VersionDescription {
  updatedAt: string;
  /** Only the fields in which the two versions differ. */
  fields: FieldDescription[];
}

export interface ConflictDescription {
  /** Undefined if the original is deleted. */
  original?: VersionDescription;
  copy: VersionDescription;
}

type LinesByLabel = Record<string, string[]>;

function describeFields(library: Library, { kind, record }: Change): LinesByLabel {
  switch (kind) {
    case 'song':
      return {
        Artist: [record.artist || 'None'],
        Note: [record.note || 'None'],
        Lyrics: [library.get('lyrics', record.lyricsId)?.title ?? 'None'],
        Track: [library.get('audio', record.audioFileId)?.fileName ?? 'None'],
        'Track level': [`${Math.round((record.trackLevel ?? 1) * 100)}%`],
        'Auto-turn': [library.get('autoturn', record.autoTurnId)?.name ?? 'None'],
        Cues: [formatCues(library.get('autoturn', record.autoTurnId)?.cuesMs)],
      };
    case 'lyrics': {
      const pages = pagesOf(record.body);
      const lines = pages.flat().map(lineText).filter(Boolean);
      return { Words: lines, Length: [countOf(pages.length, 'page')] };
    }
    case 'setlist':
      return {
        'Gig date': [record.gigDate ? formatGigDate(record.gigDate) : 'None'],
        Songs: record.songIds
          .flatMap((songId) => library.get('song', songId) ?? [])
          .map(({ title }, index) => `${index + 1}. ${title}`),
      };
    case 'autoturn':
      return { Cues: [formatCues(record.cuesMs)] };
    case 'audio':
      return {};
  }
}

function formatCues(cuesMs: readonly number[] = []): string {
  return cuesMs.map(formatCueTime).join(', ') || 'None';
}

/** For each field that differs, the lines that `otherFields` lacks, or all if only their order does. */
function listDifferences(fields: LinesByLabel, otherFields: LinesByLabel): FieldDescription[] {
  return Object.entries(fields).flatMap(([label, lines]) => {
    const otherLines = otherFields[label] ?? [];
    if (isEqual(lines, otherLines)) return [];
    const otherLineSet = new Set(otherLines);
    const uniqueLines = lines.filter((line) => !otherLineSet.has(line));
    const isReordered = uniqueLines.length === 0 && new Set(lines).size === otherLineSet.size;
    return { label, lines: isReordered ? lines : uniqueLines };
  });
}

/** How the conflict copy `copyId` differs from its original; undefined if the copy is deleted. */
export function describeDifferences(
  library: Library,
  kind: NamedKind,
  copyId: string,
): ConflictDescription | undefined {
  const copy = library.get(kind, copyId);
  if (!copy) return undefined;
  const original = library.get(kind, copy.conflictOf);
  const getFields = (record: Draft<NamedKind>): LinesByLabel => ({
    Name: [nameOf(kind, record)],
    ...describeFields(library, createChange(kind, record)),
  });
  const copyFields = getFields(replaceName(kind, copy, getOriginalName(kind, copy, original)));
  const originalFields = original ? getFields(original) : {};

  return {
    original: original && {
      updatedAt: original.updatedAt,
      fields: listDifferences(originalFields, copyFields),
    },
    copy: { updatedAt: copy.updatedAt, fields: listDifferences(copyFields, originalFields) },
  };
}

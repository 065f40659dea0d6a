import type { AuthenticatedBand } from '../_shared/authenticateBand.ts';
import { HttpError } from '../_shared/http.ts';
import { getRecordPath, getTrackPath } from '../_shared/packageLayout.ts';
import { audioFileSchema } from '../_shared/records.ts';
import { getStoredTrackName } from '../_shared/trackFile.ts';
import type { PackageItem } from './planParts.ts';

interface Inventory {
  /** Changes whenever a record or the set of stored tracks does. */
  version: string;
  items: PackageItem[];
}

type StoredRecord = Record<string, unknown>;
type TrackSizes = ReadonlyMap<string, number>;

const pageSize = 1000;
const tableNames = { song: 'songs', autoturn: 'autoturn', audio: 'audio', setlist: 'setlists' };
const songLinks = [
  ['lyrics', 'lyricsId'],
  ['autoturn', 'autoTurnId'],
  ['audio', 'audioFileId'],
] as const;

/** Stops only at an empty page, because a server can return fewer rows than requested. */
async function readAllPages<Row>(
  readPage: (previousRows: readonly Row[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await readPage(rows);
    if (page.length === 0) return rows;
    rows.push(...page);
  }
}

async function readRevision({ client }: AuthenticatedBand): Promise<number> {
  const { data } = await client
    .rpc('read_changes', { since: Number.MAX_SAFE_INTEGER })
    .throwOnError();
  return data.revision;
}

async function readTrackSizes({ client, bandId }: AuthenticatedBand): Promise<TrackSizes> {
  const entries = await readAllPages<[string, number]>(async ({ length: offset }) => {
    const { data, error } = await client.storage
      .from('audio')
      .list(bandId, { limit: pageSize, offset });
    if (error) throw error;
    // Depending on the Storage server, `name` is a full path or relative to the directory.
    return data.map(({ name, metadata }) => [name.replace(`${bandId}/`, ''), metadata?.size ?? 0]);
  });
  return new Map(entries);
}

function getLinkedPaths(song: StoredRecord): string[] {
  return songLinks.flatMap(([kind, field]) => {
    const id = song[field];
    return typeof id === 'string' ? getRecordPath(kind, id) : [];
  });
}

function findStoredTrack(record: StoredRecord, trackSizes: TrackSizes): PackageItem['track'] {
  const audio = audioFileSchema.safeParse(record).data;
  if (!audio || audio.deleted) return undefined;
  const objectName = getStoredTrackName(audio);
  const sizeBytes = trackSizes.get(objectName);
  return sizeBytes ? { path: getTrackPath(audio), objectName, sizeBytes } : undefined;
}

async function readRecordItems(
  { client }: AuthenticatedBand,
  kind: keyof typeof tableNames,
  trackSizes: TrackSizes,
): Promise<PackageItem[]> {
  return readAllPages<PackageItem>(async (previousItems) => {
    const { data } = await client
      .from(tableNames[kind])
      .select('id, hash, revision, record')
      .gt('revision', previousItems.at(-1)?.revision ?? 0)
      .order('revision')
      .limit(pageSize)
      .throwOnError();
    return data.map(({ id, hash, revision, record }) => {
      const json = JSON.stringify(record);
      return {
        kind,
        id,
        hash,
        revision,
        json,
        path: getRecordPath(kind, id),
        isDeleted: record.deleted,
        jsonBytes: new TextEncoder().encode(json).length,
        linkedPaths: kind === 'song' ? getLinkedPaths(record) : [],
        track: kind === 'audio' ? findStoredTrack(record, trackSizes) : undefined,
      };
    });
  });
}

/** Reads only the manifest: a band's lyrics can total 100 MB. */
async function readLyricsItems({ client }: AuthenticatedBand): Promise<PackageItem[]> {
  return readAllPages<PackageItem>(async (previousItems) => {
    const { data } = await client
      .from('manifest')
      .select('id, hash, revision, deleted, charged_bytes')
      .eq('kind', 'lyrics')
      .gt('revision', previousItems.at(-1)?.revision ?? 0)
      .order('revision')
      .limit(pageSize)
      .throwOnError();
    return data.map(({ id, hash, revision, deleted, charged_bytes }) => ({
      kind: 'lyrics',
      id,
      hash,
      revision,
      path: getRecordPath('lyrics', id),
      isDeleted: deleted,
      jsonBytes: charged_bytes,
      linkedPaths: [],
    }));
  });
}

/** Lists the band's records in a stable order. Throws HTTP 409 if one is saved during the read. */
export async function readInventory(band: AuthenticatedBand): Promise<Inventory> {
  const revision = await readRevision(band);
  const trackSizes = await readTrackSizes(band);
  const itemsByKind = await Promise.all([
    readRecordItems(band, 'song', trackSizes),
    readLyricsItems(band),
    readRecordItems(band, 'autoturn', trackSizes),
    readRecordItems(band, 'audio', trackSizes),
    readRecordItems(band, 'setlist', trackSizes),
  ]);
  if ((await readRevision(band)) !== revision) {
    throw new HttpError(409, 'versionMismatch', `Revision ${revision} changed during the read.`);
  }

  // Purging a tombstone or removing a track does not change the revision.
  const items = itemsByKind.flat();
  const trackBytes = items.reduce((total, item) => total + (item.track?.sizeBytes ?? 0), 0);
  return { version: [revision, items.length, trackBytes].join('-'), items };
}

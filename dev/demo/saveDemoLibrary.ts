import { createHash } from 'node:crypto';

import type { RecordKind } from '@shared/records';
import dayjs from 'dayjs';

import { DEMO_LOGIN } from '@/dev/logins';
import type { TrackStore } from '@/lib/audio/trackStore';
import type { Change, Draft } from '@/lib/library/change';
import type { Library } from '@/lib/library/library';
import { pagesOf } from '@/lib/lyrics/pages';

import { DEMO_SETLISTS, DEMO_SONGS, type DemoSong } from './demoBand';
import { readLyricsBody } from './readLyrics';
import { synthesizeTrack } from './synthesizeTrack';

interface DemoTarget {
  library: Library;
  trackStore: TrackStore;
  /** Returns m4a bytes. If undefined, the songs get no tracks or cues. */
  encodeTrack: ((samples: Float32Array) => Promise<Buffer>) | undefined;
}

/** A deterministic UUID, so that a second run updates the first run's records. */
function deriveId(kind: RecordKind, name: string): string {
  const hex = createHash('sha256').update(`${kind}:${name}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function saveSong(
  { library, trackStore, encodeTrack }: DemoTarget,
  { title, note, arrangement }: DemoSong,
): Promise<void> {
  const id = deriveId('song', title);
  const lyrics = { id: deriveId('lyrics', title), title, body: readLyricsBody(title) };
  const artist = DEMO_LOGIN.username;
  const song: Draft<'song'> = { ...library.get('song', id), id, title, artist, note };
  song.lyricsId = lyrics.id;
  const changes: Change[] = [{ kind: 'lyrics', record: lyrics }];

  if (arrangement && encodeTrack) {
    const pages = pagesOf(lyrics.body);
    const { samples, durationMs, cuesMs } = synthesizeTrack(pages, arrangement);
    const bytes = await encodeTrack(samples);
    const hash = createHash('sha256').update(bytes).digest('hex');
    await trackStore.keep(hash, 'm4a', `data:audio/mp4;base64,${bytes.toString('base64')}`);

    song.audioFileId = deriveId('audio', title);
    song.autoTurnId = deriveId('autoturn', title);
    const audio = { fileName: `${title}.m4a`, sizeBytes: bytes.length, durationMs, hash };
    const autoTurn = { name: title, songId: id, cuesMs, pageCount: pages.length };
    changes.push(
      { kind: 'audio', record: { id: song.audioFileId, ...audio } },
      { kind: 'autoturn', record: { id: song.autoTurnId, ...autoTurn } },
    );
  }
  await library.save([...changes, { kind: 'song', record: song }]);
}

/** Creates the demo's records, or resets those that exist. Other records are not changed. */
export async function saveDemoLibrary(target: DemoTarget): Promise<void> {
  for (const song of DEMO_SONGS) await saveSong(target, song);
  await target.library.save(
    DEMO_SETLISTS.map(({ name, weekday, titles }) => ({
      kind: 'setlist',
      record: {
        id: deriveId('setlist', name),
        name,
        gigDate: dayjs().add(1, 'week').day(weekday).format('YYYY-MM-DD'),
        songIds: titles.map((title) => deriveId('song', title)),
      },
    })),
  );
}

import type { RecordOf } from '@shared/records';

import { attachTrack } from '@/dev/testing/syncFixtures';
import type { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { adoptConflictCopy } from '@/lib/library/adoptConflictCopy';
import type { Draft } from '@/lib/library/change';
import { deleteRecord } from '@/lib/library/deletion';
import type { NamedKind } from '@/lib/library/nameRule';
import { nameOf } from '@/lib/library/names';
import { restoreRecord } from '@/lib/library/restore';
import { saveEdit } from '@/lib/library/saveEdit';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import type { Oracle } from './oracle';
import type { SeededRandom } from './seededRandom';

export interface ActionContext {
  device: SyncTestDevice;
  deviceIndex: number;
  random: SeededRandom;
  oracle: Oracle;
}

type UserAction = (context: ActionContext) => Promise<void>;

// A small library makes devices edit the same records.
const maxSongCount = 16;
const maxSetlistCount = 3;
const namedKinds = ['song', 'lyrics', 'setlist', 'autoturn'] as const;
/** Marks the songs that `Oracle` tracks by id, which the general actions must not change. */
const reservedPrefix = 'Reserved';

const toUuid = (value: number): string =>
  `00000000-0000-4000-8000-${String(value).padStart(12, '0')}`;

function pickRecord<Kind extends NamedKind>(
  { device, random }: ActionContext,
  kind: Kind,
  candidates: readonly RecordOf<Kind>[] = device.library.list(kind),
): RecordOf<Kind> | undefined {
  return random.pickItem(
    candidates.filter((record) => !nameOf(kind, record).startsWith(reservedPrefix)),
  );
}

function createEditAction<Kind extends NamedKind>(
  kind: Kind,
  getFields: (token: number, base: RecordOf<Kind>, context: ActionContext) => Partial<Draft<Kind>>,
): UserAction {
  return async (context) => {
    const base = pickRecord(context, kind);
    if (!base) return;
    const edited = { ...getFields(context.oracle.createToken(), base, context), id: base.id };
    await saveEdit(context.device.library, { kind, base, edited });
  };
}

const editTitle = createEditAction('song', (token) => ({ title: `Song ${token}` }));
const editNote = createEditAction('song', (token) => ({ note: `Note ${token}` }));
const editLyrics = createEditAction('lyrics', (token) => ({ body: bodyFromPlainText(`${token}`) }));
const editCues = createEditAction('autoturn', (token) => ({ cuesMs: [token] }));
const renameSetlist = createEditAction('setlist', (token) => ({ name: `Set ${token}` }));
// The token is the id of a song that does not exist, and a link to such a song is never removed.
const editRunningOrder = createEditAction('setlist', (token, { songIds }, { device, random }) => {
  const addedSong = random.pickItem(device.library.list('song'));
  return {
    songIds: [toUuid(token), ...(addedSong ? [addedSong.id] : []), ...songIds.slice(0, 10)],
  };
});

async function createSong({ device: { library }, random, oracle }: ActionContext): Promise<void> {
  if (library.list('song').length >= maxSongCount) return;
  const [id, lyricsId, autoTurnId] = [random.nextUuid(), random.nextUuid(), random.nextUuid()];
  const body = bodyFromPlainText(`${oracle.createToken()}`);
  const cuesMs = [oracle.createToken()];
  await library.save([
    { kind: 'song', record: { id, title: `Song ${oracle.createToken()}`, lyricsId, autoTurnId } },
    { kind: 'lyrics', record: { id: lyricsId, title: lyricsId, body } },
    { kind: 'autoturn', record: { id: autoTurnId, name: autoTurnId, songId: id, cuesMs } },
  ]);
}

async function createSetlist({
  device: { library },
  random,
  oracle,
}: ActionContext): Promise<void> {
  if (library.list('setlist').length >= maxSetlistCount) return;
  const songIds = library.list('song').map(({ id }) => id);
  const record = { id: random.nextUuid(), name: `Set ${oracle.createToken()}`, songIds };
  await library.save([{ kind: 'setlist', record }]);
}

async function attachNewTrack(context: ActionContext): Promise<void> {
  const song = pickRecord(context, 'song');
  if (song) await attachTrack(context.device, song.id, toUuid(context.oracle.createToken()));
}

async function deleteAnyRecord(context: ActionContext): Promise<void> {
  const kind = context.random.pickItem(namedKinds) ?? 'song';
  const record = pickRecord(context, kind);
  if (record) await deleteRecord(context.device.library, kind, record.id);
}

async function restoreAnyRecord(context: ActionContext): Promise<void> {
  const { library } = context.device;
  const kind = context.random.pickItem(namedKinds) ?? 'song';
  const tombstone = pickRecord(context, kind, library.listTombstones(kind));
  if (tombstone) await restoreRecord(library, kind, tombstone.id);
}

async function settleConflict(context: ActionContext): Promise<void> {
  const { device, random } = context;
  const kind = random.pickItem(namedKinds) ?? 'song';
  const copy = random.pickItem(device.library.list(kind).filter(({ conflictOf }) => conflictOf));
  const settle = random.nextBoolean(50) ? adoptConflictCopy : deleteRecord;
  if (copy) await settle(device.library, kind, copy.id);
}

/** Notes repeat, so an edit can return the song to its last-synced hash. */
async function editSingleWriterSong(context: ActionContext): Promise<void> {
  const id = toUuid(context.deviceIndex);
  const note = `Note ${context.random.nextInt(3)}`;
  await context.device.library.save([
    { kind: 'song', record: { id, title: reservedPrefix, note } },
  ]);
  context.oracle.lastNotesBySongId.set(id, note);
}

/** The song shares lyrics with another, so other devices change it through link updates. */
async function createOrDeleteUneditedSong(context: ActionContext): Promise<void> {
  const { library } = context.device;
  const title = `${reservedPrefix} by device ${context.deviceIndex}`;
  const [id] = library.findIdsByName('song', title);
  if (id) {
    await deleteRecord(library, 'song', id);
    context.oracle.deletedSongIds.add(id);
  } else {
    // Adopting a conflict copy edits the songs that link to it.
    const originals = library.list('lyrics').filter(({ conflictOf }) => !conflictOf);
    const lyricsId = pickRecord(context, 'lyrics', originals)?.id;
    await library.save([
      { kind: 'song', record: { id: context.random.nextUuid(), title, lyricsId } },
    ]);
  }
}

/** An action that is listed twice is twice as likely. */
export const userActions: readonly UserAction[] = [
  createSong,
  createSetlist,
  editTitle,
  editNote,
  editLyrics,
  editLyrics,
  editCues,
  renameSetlist,
  editRunningOrder,
  attachNewTrack,
  deleteAnyRecord,
  deleteAnyRecord,
  deleteAnyRecord,
  restoreAnyRecord,
  settleConflict,
  settleConflict,
  editSingleWriterSong,
  editSingleWriterSong,
  createOrDeleteUneditedSong,
];

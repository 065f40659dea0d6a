import { randomUUID } from 'node:crypto';

import { clearFaults, dropRequest, dropResponse, injectFault } from '@/dev/testing/networkFaults';
import {
  attachTrack,
  createSyncedBand,
  editRecord,
  getNames,
  syncInOrder,
} from '@/dev/testing/syncFixtures';
import { deleteRecord } from '@/lib/library/deletion';
import { restoreRecord } from '@/lib/library/restore';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

const createCounts = (downloadCount, uploadCount, conflictCount) => ({
  downloadCount,
  uploadCount,
  conflictCount,
});

let phone, tablet, ids;
const editWords = (device, text) =>
  editRecord(device, 'lyrics', ids.lyrics, { body: bodyFromPlainText(text) });
const getBodies = ({ library }) => library.list('lyrics').map(({ title, body }) => [title, body]);

beforeEach(async () => {
  ({ phone, tablet, ids } = await createSyncedBand());
});
afterEach(clearFaults);

describe('one-sided changes', () => {
  test('one lyric edit counts as one upload, then as one download', async () => {
    await editWords(phone, 'New words');
    expect(await phone.countChanges()).toEqual(createCounts(0, 1, 0));
    await phone.sync();

    expect(await tablet.countChanges()).toEqual(createCounts(1, 0, 0));
    expect(await tablet.sync()).toMatchObject([{ name: 'Low Tide', outcome: 'downloaded' }]);
    expect(getBodies(tablet)).toEqual([['Low Tide', bodyFromPlainText('New words')]]);
  });

  test.each([
    ['no change', () => undefined, ['readChanges']],
    ['a local edit', () => editWords(phone, 'Local'), ['readChanges', 'saveRecords']],
    [
      'a remote edit',
      () => editWords(tablet, 'Remote').then(() => tablet.sync()),
      ['readChanges', 'readRecords'],
    ],
  ])('makes the minimum of requests for %s', async (_name, arrange, expectedMethods) => {
    await arrange();
    const intercept = jest.fn((_method, send) => send());

    await phone.sync({ intercept });

    expect(intercept.mock.calls.map(([method]) => method)).toEqual(expectedMethods);
  });

  test('an edit from a device whose clock is a year behind is synced', async () => {
    phone.clockOffsetMs = -365 * 86_400_000;
    await editWords(phone, 'Late');
    await syncInOrder(phone, tablet);
    expect(getBodies(tablet)).toEqual([['Low Tide', bodyFromPlainText('Late')]]);
  });

  test('records that only share a name are both kept', async () => {
    for (const { library } of [phone, tablet]) {
      await library.save([{ kind: 'song', record: { id: randomUUID(), title: 'Encore' } }]);
    }
    await syncInOrder(phone, tablet, phone);
    expect(getNames(phone, 'song')).toEqual(['Encore', 'Encore', 'Low Tide', 'Red Kite']);
  });

  test('an edit made during an upload stays pending', async () => {
    await editWords(phone, 'First');
    await phone.sync({
      intercept: async (method, send) => {
        if (method === 'saveRecords') await editWords(phone, 'Second');
        return send();
      },
    });
    expect(await phone.countChanges()).toEqual(createCounts(0, 1, 0));
  });

  test('an unknown field survives an edit by a device that does not know it', async () => {
    await editRecord(phone, 'song', ids.song, { capo: { fret: 2 } });
    await syncInOrder(phone, tablet);
    await editRecord(tablet, 'song', ids.song, { note: 'Slow' });
    await syncInOrder(tablet, phone);
    expect(phone.library.get('song', ids.song)).toMatchObject({ note: 'Slow', capo: { fret: 2 } });
  });
});

describe('changes on both sides, where the tablet’s are newer', () => {
  const bothVersions = [
    ['Low Tide', bodyFromPlainText('Newer')],
    ['Low Tide (conflict)', bodyFromPlainText('Older')],
  ];

  beforeEach(() => {
    tablet.clockOffsetMs = 60_000;
  });

  test.each(['older', 'newer'])('keeps both versions when the %s syncs first', async (version) => {
    await editWords(phone, 'Older');
    await editWords(tablet, 'Newer');
    const [first, second] = version === 'older' ? [phone, tablet] : [tablet, phone];

    await first.sync();
    expect(await second.countChanges()).toEqual(createCounts(0, 0, 1));
    await syncInOrder(second, first);

    expect([getBodies(phone), getBodies(tablet)]).toEqual([bothVersions, bothVersions]);
  });

  test('makes one conflict copy however often the sync is retried', async () => {
    await editWords(phone, 'Older');
    await editWords(tablet, 'Newer');
    await phone.sync();
    for (const fault of [dropRequest, dropResponse]) {
      injectFault('save_records', fault);
      await expect(tablet.sync()).rejects.toMatchObject({ code: 'unreachable' });
    }
    clearFaults();

    await syncInOrder(tablet, phone);

    expect(getBodies(phone)).toEqual(bothVersions);
  });

  test('makes a new copy when the earlier copy of the same version was edited', async () => {
    await editWords(phone, 'Older');
    await editWords(tablet, 'Newer');
    await syncInOrder(tablet, phone);
    const [, copy] = phone.library.list('lyrics');
    await editRecord(phone, 'lyrics', copy.id, { title: 'Own', body: bodyFromPlainText('Own') });
    await editWords(phone, 'Older');
    await editWords(tablet, 'Newest');

    await syncInOrder(tablet, phone);

    expect(getBodies(phone)).toEqual([
      ['Low Tide', bodyFromPlainText('Newest')],
      ['Low Tide (conflict)', bodyFromPlainText('Older')],
      ['Own', bodyFromPlainText('Own')],
    ]);
  });

  test('the same edit is not a conflict', async () => {
    await editWords(phone, 'Same');
    await editWords(tablet, 'Same');
    await phone.sync();
    expect(await tablet.sync()).toEqual([]);
    expect(tablet.library.pending()).toEqual([]);
  });

  test('edits to different fields are merged', async () => {
    await editRecord(phone, 'song', ids.song, { artist: 'The Owls' });
    await editRecord(tablet, 'song', ids.song, { note: 'Capo 2' });
    await phone.sync();
    expect(await tablet.countChanges()).toEqual(createCounts(1, 1, 0));

    await syncInOrder(tablet, phone);

    expect(phone.library.list('song')).toMatchObject([{ artist: 'The Owls', note: 'Capo 2' }, {}]);
  });

  test('a newer delete stands, and the edit survives as a copy with its cues', async () => {
    await editRecord(phone, 'song', ids.song, { note: 'Capo 2' });
    await deleteRecord(tablet.library, 'song', ids.song);

    await syncInOrder(tablet, phone, tablet);

    const [copy] = tablet.library.list('song');
    expect(copy).toMatchObject({ title: 'Low Tide (conflict)', note: 'Capo 2' });
    expect(tablet.library.get('autoturn', copy.autoTurnId).songId).toBe(copy.id);
    expect(tablet.library.get('setlist', ids.setlist).songIds).toEqual([ids.otherSong]);
  });

  test('a newer edit undoes a delete, with the cues and the setlist position', async () => {
    await deleteRecord(phone.library, 'song', ids.song);
    await editRecord(tablet, 'song', ids.song, { note: 'Capo 2' });

    await syncInOrder(phone, tablet, phone);

    expect(getNames(phone, 'song')).toEqual(['Low Tide', 'Red Kite']);
    expect(getNames(phone, 'autoturn')).toEqual(['Low Tide']);
    expect(phone.library.get('setlist', ids.setlist).songIds).toEqual([ids.song, ids.otherSong]);
  });

  test('a song that both devices deleted is not counted or reported as a download', async () => {
    await editRecord(phone, 'song', ids.song, { note: 'Capo 2' });
    await deleteRecord(phone.library, 'song', ids.song);
    await deleteRecord(tablet.library, 'song', ids.song);
    await phone.sync();

    expect(await tablet.countChanges()).toEqual(createCounts(0, 1, 0));
    expect(await tablet.sync()).toMatchObject([{ name: 'Low Tide', outcome: 'deletedRemotely' }]);
  });

  test('deleting a song does not conflict with an edit to its setlist', async () => {
    const songIds = [ids.otherSong, ids.song, ids.otherSong];
    await editRecord(phone, 'setlist', ids.setlist, { songIds });
    await deleteRecord(tablet.library, 'song', ids.song);

    await syncInOrder(tablet, phone, tablet);

    expect(tablet.library.list('setlist')).toMatchObject([
      { songIds: [ids.otherSong, ids.otherSong] },
    ]);
  });
});

describe('an upload whose response is lost', () => {
  async function syncWithoutResponse(device) {
    injectFault('save_records', dropResponse);
    await expect(device.sync()).rejects.toMatchObject({ code: 'unreachable' });
    clearFaults();
    await device.restart();
  }

  test.each(['the same', 'another'])(
    'does not conflict with the next edit on %s device',
    async (editor) => {
      await editWords(phone, 'First');
      await syncWithoutResponse(phone);
      await tablet.sync();
      await editWords(editor === 'another' ? tablet : phone, 'Second');

      await syncInOrder(tablet, phone, tablet);

      expect(getBodies(tablet)).toEqual([['Low Tide', bodyFromPlainText('Second')]]);
    },
  );

  test('does not override a later undo', async () => {
    await deleteRecord(phone.library, 'song', ids.song);
    await syncWithoutResponse(phone);
    await restoreRecord(phone.library, 'song', ids.song);

    await syncInOrder(phone, tablet);

    expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });
});

describe('an interrupted sync', () => {
  test.each([1, 2, 3, 4, 5, 6])(
    'loses nothing when killed before write %i',
    async (writeNumber) => {
      await editWords(phone, 'Phone');
      await editWords(tablet, 'Tablet');
      await phone.sync();
      let writeCount = 0;
      tablet.beforeWrite = () => {
        writeCount += 1;
        if (writeCount === writeNumber) throw new Error('Killed');
      };
      await expect(tablet.sync()).rejects.toThrow();

      await tablet.restart();
      await syncInOrder(tablet, phone);

      const bodies = phone.library.list('lyrics').map(({ body }) => body);
      expect(bodies.sort()).toEqual(['Phone', 'Tablet'].map(bodyFromPlainText));
    },
  );

  test('keeps changes pending when cancelled', async () => {
    await editWords(phone, 'Unsent');
    const controller = new AbortController();

    const sync = phone.sync({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(sync).rejects.toMatchObject({ code: 'cancelled' });
    expect(await phone.countChanges()).toEqual(createCounts(0, 1, 0));
  });
});

describe('tracks', () => {
  test('a track attached on one device and words edited on another are both kept', async () => {
    const audio = await attachTrack(phone, ids.song, randomUUID());
    await editWords(tablet, 'New words');

    await syncInOrder(phone, tablet, phone);

    expect(getBodies(phone)).toEqual([['Low Tide', bodyFromPlainText('New words')]]);
    expect(tablet.library.get('song', ids.song).audioFileId).toBe(audio.id);
    expect(await tablet.trackStore.has(audio.hash)).toBe(true);
  });

  test('a song that is deleted before its first sync is restored with its track', async () => {
    const audio = await attachTrack(phone, ids.song, randomUUID());
    await deleteRecord(phone.library, 'song', ids.song);
    await syncInOrder(phone, tablet);
    await restoreRecord(tablet.library, 'song', ids.song);

    await syncInOrder(tablet, phone, tablet);

    expect(await tablet.trackStore.has(audio.hash)).toBe(true);
  });

  test('a track that fails to upload holds back only its own record', async () => {
    const audio = await attachTrack(phone, ids.song, randomUUID());
    await editWords(phone, 'New words');
    injectFault('/storage/v1/object', async () =>
      Response.json({ statusCode: '415', message: 'Unsupported' }, { status: 400 }),
    );

    await phone.sync();

    expect(phone.library.pending()).toEqual([{ entityType: 'audio', id: audio.id, op: 'upsert' }]);
  });
});

import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@/dev/testing/database';
import { clearFaults, dropRequest, dropResponse, injectFault } from '@/dev/testing/networkFaults';
import { backUpBand, purgeBandTombstones } from '@/dev/testing/syncDatabase';
import { createSyncedBand, editRecord, getNames, syncInOrder } from '@/dev/testing/syncFixtures';
import { deleteRecord } from '@/lib/library/deletion';
import { purgeExpiredTombstones } from '@/lib/library/purge';
import { serializeContent } from '@/lib/library/recordHash';
import { restoreRecord } from '@/lib/library/restore';
import { DAY_MS, getRemainingDays } from '@/lib/library/retention';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { connectRecordServer } from './connectRecordServer';

const sql = connectDatabase();
let phone, tablet, ids, bandId;

const addSong = ({ library }, title) =>
  library.save([{ kind: 'song', record: { id: randomUUID(), title } }]);

async function readServerTitles() {
  const rows = await sql`
    select record ->> 'title' as title from songs
    where band_id = ${bandId} and record ->> 'deleted' = 'false' order by title`;
  return rows.map(({ title }) => title);
}

const setRecordQuota = (bytes) =>
  sql`update private.bands set record_quota_bytes = ${bytes} where id = ${bandId}`;

beforeEach(async () => {
  ({ phone, tablet, ids } = await createSyncedBand());
  bandId = phone.account.requireAccount().id;
});
afterEach(clearFaults);
afterAll(() => sql.end());

describe('a tablet that was away for 45 days, while a song was deleted and purged', () => {
  beforeEach(async () => {
    await deleteRecord(phone.library, 'song', ids.song);
    await phone.sync();
    phone.clockOffsetMs = tablet.clockOffsetMs = 45 * DAY_MS;
    await purgeBandTombstones(sql, bandId);
    await purgeExpiredTombstones(phone.library, phone.trackStore, phone.now());
  });

  test('moves the song to Recently deleted for 30 days', async () => {
    await tablet.sync();
    const [tombstone] = tablet.library.listDeletedEntries('song');
    expect(tombstone.record.id).toBe(ids.song);
    expect(getRemainingDays(tombstone, tablet.now())).toBe(30);
  });

  test('uploads its own edits without resurrecting the song', async () => {
    await addSong(tablet, 'Encore');
    await editRecord(tablet, 'song', ids.otherSong, { title: 'Red Kites' });
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toEqual(['Encore', 'Red Kites']);
  });

  test('does not resurrect the song for a link update', async () => {
    await deleteRecord(tablet.library, 'lyrics', ids.lyrics);
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toEqual(['Red Kite']);
  });

  test('uploads the song, with its cues, if it edited the song', async () => {
    await editRecord(tablet, 'song', ids.song, { note: 'Capo 2' });
    await syncInOrder(tablet, phone);
    expect(phone.library.get('song', ids.song).note).toBe('Capo 2');
    expect(getNames(phone, 'autoturn')).toEqual(['Low Tide']);
  });

  test('can restore the song for the whole band', async () => {
    await tablet.sync();
    await restoreRecord(tablet.library, 'song', ids.song);
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });

  test('uploads a deletion that it made before it left', async () => {
    tablet.clockOffsetMs = 0;
    await deleteRecord(tablet.library, 'song', ids.otherSong);
    tablet.clockOffsetMs = 45 * DAY_MS;
    await purgeExpiredTombstones(tablet.library, tablet.trackStore, tablet.now());
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toEqual([]);
  });

  test.each([
    ['empty', () => []],
    ['partial', (entries) => entries.slice(1)],
  ])('deletes nothing if the complete manifest is %s', async (_name, selectEntries) => {
    const intercept = async (_method, send) => {
      const page = await send();
      return { ...page, entries: selectEntries(page.entries) };
    };

    await expect(tablet.sync({ intercept })).rejects.toMatchObject({ code: 'unreachable' });

    expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });

  test('deletes nothing if the complete manifest fails after its first page', async () => {
    const intercept = jest
      .fn()
      .mockImplementationOnce((_method, send) => send())
      .mockImplementationOnce(async (_method, send) => ({
        ...(await send()),
        entries: [],
        more: true,
      }))
      .mockRejectedValue(new Error('Dropped'));

    await expect(tablet.sync({ intercept })).rejects.toThrow('Dropped');

    expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });
});

// The purge removes the history that distinguishes the two faults, so both must keep the edit.
test.each([
  ['request', dropRequest],
  ['response', dropResponse],
])('an edit whose %s was lost is kept after its song is deleted and purged', async (_, fault) => {
  await editRecord(tablet, 'song', ids.song, { note: 'Capo 2' });
  injectFault('save_records', fault);
  await expect(tablet.sync()).rejects.toMatchObject({ code: 'unreachable' });
  clearFaults();
  await phone.sync();
  await deleteRecord(phone.library, 'song', ids.song);
  await phone.sync();
  await purgeBandTombstones(sql, bandId);

  await syncInOrder(tablet, phone);

  expect(phone.library.get('song', ids.song).note).toBe('Capo 2');
});

describe('a sync that is suspended before its upload while the song is deleted and purged', () => {
  async function runSuspendedSync() {
    const deleteAndPurgeOnce = jest.fn().mockImplementationOnce(async () => {
      await deleteRecord(phone.library, 'song', ids.song);
      await phone.sync();
      await purgeBandTombstones(sql, bandId);
    });
    await tablet.sync({
      async intercept(method, send) {
        if (method === 'saveRecords') await deleteAndPurgeOnce();
        return send();
      },
    });
  }

  test('does not resurrect the song for a link update', async () => {
    await deleteRecord(tablet.library, 'lyrics', ids.lyrics);
    await runSuspendedSync();
    expect(await readServerTitles()).toEqual(['Red Kite']);
  });

  test('uploads an edit to the song', async () => {
    await editRecord(tablet, 'song', ids.song, { title: 'Ebb' });
    await runSuspendedSync();
    expect(await readServerTitles()).toEqual(['Ebb', 'Red Kite']);
  });
});

describe('a record that is saved again after only this device purged its tombstone', () => {
  beforeEach(async () => {
    const record = phone.library.get('song', ids.otherSong);
    await deleteRecord(phone.library, 'song', ids.otherSong);
    await phone.sync();
    phone.clockOffsetMs = 31 * DAY_MS;
    await purgeExpiredTombstones(phone.library, phone.trackStore, phone.now());
    await phone.library.save([{ kind: 'song', record }]);
  });

  test('is no longer pending after one sync', async () => {
    await phone.sync();
    expect(phone.library.pending()).toEqual([]);
  });

  test('reaches the other devices', async () => {
    await syncInOrder(phone, tablet);
    expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });
});

describe('a server restored from a backup', () => {
  test.each([
    ['a new song', () => addSong(phone, 'Encore'), ['Encore', 'Low Tide', 'Red Kite']],
    ['an edit', () => editRecord(phone, 'song', ids.song, { title: 'Ebb' }), ['Ebb', 'Red Kite']],
    ['a deletion', () => deleteRecord(phone.library, 'song', ids.song), ['Red Kite']],
  ])('gets back %s from any device that has it', async (_name, makeChange, expectedTitles) => {
    const restoreBackup = await backUpBand(sql, bandId);
    await makeChange();
    await syncInOrder(phone, tablet);
    await restoreBackup();

    await tablet.sync();

    expect(await readServerTitles()).toEqual(expectedTitles);
    expect(await phone.sync()).toEqual([]);
  });

  test('gets back a lost edit if the restore happens during a sync', async () => {
    const restoreBackup = jest.fn().mockImplementationOnce(await backUpBand(sql, bandId));
    await editRecord(phone, 'song', ids.song, { title: 'Ebb' });
    await phone.sync();
    await addSong(phone, 'Encore');

    await phone.sync({
      async intercept(method, send) {
        if (method === 'saveRecords') await restoreBackup();
        return send();
      },
    });

    expect(await readServerTitles()).toEqual(['Ebb', 'Encore', 'Red Kite']);
  });

  test('keeps both a lost edit and an edit made after the restore', async () => {
    const restoreBackup = await backUpBand(sql, bandId);
    await editRecord(phone, 'song', ids.song, { title: 'Before' });
    await phone.sync();
    await restoreBackup();
    await editRecord(tablet, 'song', ids.song, { title: 'After' });

    await syncInOrder(tablet, phone);

    expect(await readServerTitles()).toEqual(['After', 'Before (conflict)', 'Red Kite']);
  });
});

describe('a record that this app version cannot read', () => {
  const newerBody = JSON.stringify({ type: 'doc', content: [{ type: 'chordGrid' }] });

  beforeEach(async () => {
    const { record, hash } = phone.library.getEntry('lyrics', ids.lyrics);
    const content = serializeContent({ ...record, body: newerBody });
    await connectRecordServer(phone.account).saveRecords([
      { kind: 'lyrics', id: record.id, updatedAt: record.updatedAt, content, baseHash: hash },
    ]);
  });

  test('is reported by name at every sync', async () => {
    await tablet.sync();
    expect(await tablet.sync()).toMatchObject([
      { name: 'Low Tide', outcome: 'failed', message: expect.stringContaining('Update the app') },
    ]);
  });

  test('is not overwritten by a local edit, which stays pending', async () => {
    await editRecord(tablet, 'lyrics', ids.lyrics, { body: bodyFromPlainText('Local') });
    await tablet.sync();
    const [{ record }] = await sql`select record from lyrics where band_id = ${bandId}`;
    expect(record.body).toBe(newerBody);
    expect(tablet.library.pending()).toHaveLength(1);
  });

  test('does not block other records', async () => {
    await addSong(tablet, 'Encore');
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toContain('Encore');
  });
});

test('a full account rejects a new record, which stays pending', async () => {
  await setRecordQuota(1);
  await addSong(phone, 'Encore');

  expect(await phone.sync()).toMatchObject([
    { name: 'Encore', outcome: 'rejected', message: expect.stringContaining('storage is full') },
  ]);
  expect(phone.library.pending()).toHaveLength(1);
});

describe('a conflict copy that a full account rejects', () => {
  let results;

  beforeEach(async () => {
    await editRecord(phone, 'song', ids.song, { title: 'Older' });
    await phone.sync();
    tablet.clockOffsetMs = 60_000;
    await editRecord(tablet, 'song', ids.song, { title: 'Newer' });
    await setRecordQuota(1);
    results = await tablet.sync();
  });

  test('is reported with its original and the reason', () => {
    const rejection = { outcome: 'rejected', message: expect.stringContaining('storage is full') };
    expect(results).toMatchObject([
      { name: 'Older (conflict)', ...rejection },
      { name: 'Newer', ...rejection },
    ]);
  });

  test('leaves the losing version on the server, also after a retry', async () => {
    await tablet.sync();
    expect(await readServerTitles()).toEqual(['Older', 'Red Kite']);
  });

  test('does not block an edit to another record', async () => {
    await editRecord(tablet, 'song', ids.otherSong, { title: 'Red Kites' });
    await tablet.sync();
    expect(await readServerTitles()).toContain('Red Kites');
  });

  test('is uploaded with its original once the quota is raised', async () => {
    await setRecordQuota(null);
    await syncInOrder(tablet, phone);
    expect(getNames(phone, 'song')).toEqual(['Newer', 'Older (conflict)', 'Red Kite']);
  });

  test('stops blocking its original once it is deleted', async () => {
    await deleteRecord(tablet.library, 'song', results[0].id);
    await tablet.sync();
    expect(await readServerTitles()).toEqual(['Newer', 'Red Kite']);
  });
});

test('a full account keeps the version that lost a conflict over a conflict copy', async () => {
  const copy = { id: randomUUID(), title: 'Copy', conflictOf: ids.song };
  await phone.library.save([{ kind: 'song', record: copy }]);
  await syncInOrder(phone, tablet);
  await editRecord(phone, 'song', copy.id, { title: 'Older' });
  await phone.sync();
  tablet.clockOffsetMs = 60_000;
  await editRecord(tablet, 'song', copy.id, { title: 'Newer' });
  await setRecordQuota(1);

  await tablet.sync();

  expect(await readServerTitles()).toEqual(['Low Tide', 'Older', 'Red Kite']);
});

test('uploads more conflict copies of one record than a request holds', async () => {
  const createCopy = () => ({ id: randomUUID(), title: 'Copy', conflictOf: ids.song });
  const copies = Array.from({ length: 201 }, createCopy);
  await phone.library.save(copies.map((record) => ({ kind: 'song', record })));
  await phone.sync();
  expect(phone.library.pending()).toEqual([]);
});

test('uploads two records that name each other in conflictOf', async () => {
  await editRecord(phone, 'song', ids.song, { conflictOf: ids.otherSong });
  await editRecord(phone, 'song', ids.otherSong, { conflictOf: ids.song });
  await phone.sync();
  expect(phone.library.pending()).toEqual([]);
});

test('an upload that stops between requests does not save a conflict copy alone', async () => {
  await editRecord(phone, 'setlist', ids.setlist, { name: 'Older' });
  await phone.sync();
  tablet.clockOffsetMs = 60_000;
  await editRecord(tablet, 'setlist', ids.setlist, { name: 'Newer' });
  // One short of a full request, so that the copy fits in it and the original does not.
  const songs = Array.from({ length: 199 }, () => ({ id: randomUUID(), title: 'Encore' }));
  await tablet.library.save(songs.map((record) => ({ kind: 'song', record })));
  injectFault('save_records', dropResponse);
  await expect(tablet.sync()).rejects.toMatchObject({ code: 'unreachable' });
  clearFaults();

  await phone.sync();

  expect(getNames(phone, 'setlist')).toEqual(['Older']);
});

test('an ended session fails the sync and deletes nothing', async () => {
  await sql`delete from auth.sessions where user_id = ${bandId}`;
  await expect(tablet.sync()).rejects.toMatchObject({ code: 'sessionEnded' });
  expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
});

test('a damaged local row is downloaded again', async () => {
  tablet.rows.set(`song/${ids.song}`, '{');
  await tablet.restart();
  await tablet.sync();
  expect(getNames(tablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
});

test('a local row in a newer format is not overwritten', async () => {
  tablet.rows.set(`song/${ids.song}`, '{"format":99}');
  await tablet.restart();
  expect(await tablet.sync()).toMatchObject([{ name: 'Low Tide', outcome: 'failed' }]);
  expect(tablet.rows.get(`song/${ids.song}`)).toBe('{"format":99}');
});

import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@/dev/testing/database';
import { backUpBand, purgeBandTombstones } from '@/dev/testing/syncDatabase';
import { getNames } from '@/dev/testing/syncFixtures';
import { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { deleteRecord } from '@/lib/library/deletion';

const sql = connectDatabase();
let phone, newTablet, bandId, songId;

async function uploadSong(title) {
  const id = randomUUID();
  await phone.library.save([{ kind: 'song', record: { id, title } }]);
  await phone.sync();
  return id;
}

/** Returns the number of entries in each manifest page that the sync received. */
async function getPageSizesOfSync(device) {
  const pageSizes = [];
  const intercept = async (method, send) => {
    const response = await send();
    if (method === 'readChanges') pageSizes.push(response.entries.length);
    return response;
  };
  await device.sync({ intercept });
  return pageSizes;
}

beforeEach(async () => {
  [phone, newTablet] = await SyncTestDevice.createBand(2);
  bandId = phone.account.requireAccount().id;
  songId = await uploadSong('Low Tide');
});
afterAll(() => sql.end());

describe('a first sync after the changes were counted', () => {
  test('downloads the records without reading the manifest again', async () => {
    await newTablet.countChanges();

    expect(await getPageSizesOfSync(newTablet)).toEqual([0]);
    expect(getNames(newTablet, 'song')).toEqual(['Low Tide']);
  });

  test('includes a song that was added since', async () => {
    await newTablet.countChanges();
    await uploadSong('Red Kite');

    await newTablet.sync();

    expect(getNames(newTablet, 'song')).toEqual(['Low Tide', 'Red Kite']);
  });

  test('reads the manifest again if a tombstone was purged since', async () => {
    await uploadSong('Red Kite');
    await deleteRecord(phone.library, 'song', songId);
    await phone.sync();
    await newTablet.countChanges();
    await purgeBandTombstones(sql, bandId);

    expect(await getPageSizesOfSync(newTablet)).toEqual([0, 1]);
  });

  test('reads the manifest again if the server was restored since', async () => {
    const restoreBand = await backUpBand(sql, bandId);
    await uploadSong('Red Kite');
    await newTablet.countChanges();
    await restoreBand();

    expect(await getPageSizesOfSync(newTablet)).toEqual([0, 1]);
  });
});

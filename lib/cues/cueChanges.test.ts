import { randomUUID } from 'node:crypto';

import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { openLibrary } from '@/lib/library/library';

import { cueChanges } from './cueChanges';

test('new cues are named after their song and linked to it; later saves keep id and name', async () => {
  const library = await openLibrary(memoryRecordStore());
  const songId = randomUUID();
  await library.save([{ kind: 'song', record: { id: songId, title: 'Towpath' } }]);

  await library.save(cueChanges(library.get('song', songId), undefined, [1_000], randomUUID));
  const song = library.get('song', songId);
  const saved = library.get('autoturn', song.autoTurnId);
  expect(saved).toMatchObject({ name: 'Towpath', songId, cuesMs: [1_000] });

  await library.save(cueChanges({ ...song, title: 'Weir' }, saved, [2_000], randomUUID));
  expect(library.list('autoturn')).toMatchObject([
    { id: saved.id, name: 'Towpath', cuesMs: [2_000] },
  ]);
});

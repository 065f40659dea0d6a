import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { openLibrary } from '@/lib/library/library';

import { createSetlistFormSchema } from './setlistForm';

test.each([
  ['', undefined],
  ['2028-02-29', undefined],
  ['2027-02-29', 'Enter a real date.'],
  ['0027-01-15', 'Enter the year in full, such as 2027.'],
])('validates the date %j', async (gigDate, expectedMessage) => {
  const schema = createSetlistFormSchema(await openLibrary(memoryRecordStore(new Map())), 'id');
  const { error } = schema.safeParse({ name: 'Friday', gigDate });
  expect(error?.issues[0].message).toBe(expectedMessage);
});

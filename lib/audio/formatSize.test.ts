import { limits } from '@shared/limits';

import { formatSize } from './formatSize';

test.each([
  [1, '1 KB'],
  [5_108, '5 KB'],
  [1_022_976, '999 KB'],
  [1_022_977, '1 MB'],
  [4_404_019, '4.2 MB'],
  [limits.trackBytes, '50 MB'],
  [1_320_702_444, '1.23 GB'],
  [2 ** 31, '2 GB'],
])('%d bytes are %s', (bytes, size) => {
  expect(formatSize(bytes)).toBe(size);
});

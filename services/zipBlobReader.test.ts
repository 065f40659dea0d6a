import { Blob } from 'node:buffer';
import { randomBytes } from 'node:crypto';

import * as fc from 'fast-check';

import { CachedBlobReader } from './zipBlobReader';

test('any read returns the same bytes as a slice of the source', async () => {
  const source = randomBytes(400_000);
  const reader = new CachedBlobReader(new Blob([source]));
  const property = fc.asyncProperty(
    fc.nat(source.length),
    fc.nat(200_000),
    async (offset, length) => {
      const bytes = Buffer.from(await reader.readUint8Array(offset, length));
      expect(bytes.equals(source.subarray(offset, offset + length))).toBe(true);
    },
  );
  await fc.assert(property, { seed: 6 });
});

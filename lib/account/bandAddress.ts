// FROZEN, like bandName.ts: the address is how the server knows a band.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { canonicalBandName } from './bandName';

const plainName = /^[a-z0-9_-]+(\.[a-z0-9_-]+)*$/;
const digestLength = 64;

/**
 * The made-up address that stands in for an e-mail: `Blink-182` is `blink-182@bands.invalid`.
 * A name that cannot stand in an address is replaced by its SHA-256. Plain names are always
 * shorter than a digest, so none can be mistaken for one.
 */
export function bandAddress(bandName: string): string {
  const name = canonicalBandName(bandName);
  const isPlain = name.length < digestLength && plainName.test(name);
  return `${isPlain ? name : bytesToHex(sha256(utf8ToBytes(name)))}@bands.invalid`;
}

export const trackMimeTypes = { mp3: 'audio/mpeg', m4a: 'audio/mp4' } as const;

export type TrackFormat = keyof typeof trackMimeTypes;
export const trackFormats = Object.keys(trackMimeTypes) as TrackFormat[];

function spells(bytes: Uint8Array, start: number, word: string): boolean {
  return String.fromCharCode(...bytes.subarray(start, start + word.length)) === word;
}

/** What a file really is. Browsers play a misnamed file, but a bandmate's iPhone would not. */
export function formatOfBytes(bytes: Uint8Array): TrackFormat | undefined {
  if (spells(bytes, 4, 'ftyp')) return 'm4a';

  // An mp3 opens with a tag or a frame, sometimes after padding left by a tag editor.
  const start = bytes.findIndex((byte) => byte !== 0);
  const [first = 0, second = 0] = bytes.subarray(start, start + 2);
  const isFrame = first === 0xff && (second & 0xe6) === 0xe2;
  return isFrame || spells(bytes, start, 'ID3') ? 'mp3' : undefined;
}

/** An m4a names its codec 16 bytes after the name of its `stsd` box. */
export function isAppleLossless(bytes: Uint8Array): boolean {
  const initial = 's'.charCodeAt(0);
  for (let at = bytes.indexOf(initial); at >= 0; at = bytes.indexOf(initial, at + 1)) {
    if (spells(bytes, at, 'stsd') && spells(bytes, at + 16, 'alac')) return true;
  }
  return false;
}

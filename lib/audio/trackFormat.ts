export const trackMimeTypes = { mp3: 'audio/mpeg', m4a: 'audio/mp4' } as const;

export type TrackFormat = keyof typeof trackMimeTypes;
export const trackFormats = Object.keys(trackMimeTypes) as TrackFormat[];

/** What a file really is. Browsers play a misnamed file, but a bandmate's iPhone would not. */
export function formatOfBytes(bytes: Uint8Array): TrackFormat | undefined {
  if (String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp') return 'm4a';

  // An mp3 opens with a tag or a frame, sometimes after padding left by a tag editor.
  const start = bytes.findIndex((byte) => byte !== 0);
  const [first = 0, second = 0, third = 0] = bytes.subarray(start, start + 3);
  const isFrame = first === 0xff && (second & 0xe6) === 0xe2;
  return isFrame || String.fromCharCode(first, second, third) === 'ID3' ? 'mp3' : undefined;
}

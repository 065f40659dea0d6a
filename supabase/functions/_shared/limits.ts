export const limits = {
  titleLength: 120,
  artistLength: 120,
  noteLength: 120,
  setlistNameLength: 80,
  fileNameLength: 255,
  trackBytes: 52_428_800,
  lyricsCharacters: 100_000,
  lyricsPages: 200,
  // The server's limit for the whole record is 4,194,304 bytes, which leaves room for other fields.
  lyricsBodyBytes: 4_000_000,
  setlistEntries: 500,
  librarySongs: 10_000,
  packageBytes: 2 * 1024 ** 3,
  packageEntries: 60_000,
  packagePartBytes: 100_000_000,
} as const;

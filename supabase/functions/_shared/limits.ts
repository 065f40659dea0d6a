export const limits = {
  titleLength: 120,
  artistLength: 120,
  noteLength: 120,
  setlistNameLength: 80,
  fileNameLength: 255,
  trackBytes: 52_428_800,
  lyricsCharacters: 100_000,
  lyricsPages: 200,
  setlistEntries: 500,
  librarySongs: 10_000,
} as const;

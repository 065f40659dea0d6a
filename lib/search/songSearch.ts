import type { Lyrics, Song } from '@shared/records';
import deburr from 'lodash.deburr';

import { lineText, pagesOf } from '@/lib/lyrics/pages';

/** Text without its case or accents: "Déjà" is "DEJA", and "Mø" is "MO". */
function fold(text: string): string {
  return deburr(text.normalize('NFKD').replace(/\p{Mn}/gu, '')).toUpperCase();
}

/** A line as words with one space between them: "Don’t stop – go!" is "DONT STOP GO". */
function wordsOf(line: string): string {
  return fold(line.replace(/[´ʼ]/g, ''))
    .replace(/[^\p{L}\p{M}\p{N}\p{Pd}\s]/gu, '')
    .replace(/[\p{Pd}\s]+/gu, ' ')
    .trim();
}

/** The lines as they are sung, without labels and chords such as `[Chorus]` and `[Am7]`. */
function sungLinesOf(lyrics: Lyrics): string[] {
  return pagesOf(lyrics.body)
    .flat()
    .map((line) => lineText(line).replace(/\[[^[\]]*\]/g, ''));
}

/** The library replaces a record when it changes, so a record's text is worked out only once. */
function oncePerRecord<Item extends object>(read: (item: Item) => string): (item: Item) => string {
  const texts = new WeakMap<Item, string>();
  return (item: Item): string => {
    let text = texts.get(item);
    if (text === undefined) texts.set(item, (text = read(item)));
    return text;
  };
}

// As typed and also closed up, so that "!!!", "acdc" and "obladi" all find their songs.
const namesOf = oncePerRecord(({ title, artist = '' }: Song) => {
  const names = `${title} ${artist}`;
  return `${fold(names)} ${wordsOf(names.replace(/\p{Pd}/gu, ''))}`;
});

/** The searchable form of some lyrics. Calling it early spares the first search the work. */
export const indexLyrics = oncePerRecord((lyrics: Lyrics) =>
  sungLinesOf(lyrics).map(wordsOf).join('\n'),
);

interface Search {
  phrase: string;
  isNamed(song: Song): boolean;
}

function searchFor(query: string): Search {
  const phrase = wordsOf(query);
  const words = (phrase || fold(query.trim())).split(' ');
  return { phrase, isNamed: (song) => words.every((word) => namesOf(song).includes(word)) };
}

/**
 * The songs with every word of the query in their title and artist, and then those with the whole
 * query in one line of their lyrics. Case, accents and punctuation do not count.
 */
export function searchSongs(
  songs: readonly Song[],
  query: string,
  lyricsOf: (song: Song) => Lyrics | undefined,
): readonly Song[] {
  if (query.trim() === '') return songs;
  const { phrase, isNamed } = searchFor(query);
  const byName: Song[] = [];
  const byLine: Song[] = [];
  for (const song of songs) {
    const lyrics = lyricsOf(song);
    if (isNamed(song)) byName.push(song);
    else if (phrase && lyrics && indexLyrics(lyrics).includes(phrase)) byLine.push(song);
  }
  return byName.concat(byLine);
}

/** The line that a song was found by; undefined when its title or artist is reason enough. */
export function foundLineOf(song: Song, lyrics: Lyrics, query: string): string | undefined {
  const { phrase, isNamed } = searchFor(query);
  if (!phrase || isNamed(song)) return undefined;
  const lineIndex = indexLyrics(lyrics)
    .split('\n')
    .findIndex((words) => words.includes(phrase));
  return sungLinesOf(lyrics)[lineIndex]?.trim();
}

import { parseDirective, tokenizeLine, type Directive } from './chordProDirective';
import { convertToLines } from './chordProLines';
import { collectFields, parseField } from './headerFields';
import type { ParsedSong, SongFields } from './parsedSong';

type Token = Directive | string;

const IDENTIFYING_DIRECTIVE =
  /^(?:title|subtitle|artist|key|capo|comment|chorus|define|new_song|new_page|start_of_\w+)$/;
const LATIN_LETTER = /[a-z]/i;

export function isChordPro(lines: readonly string[]): boolean {
  return lines.some((line) => IDENTIFYING_DIRECTIVE.test(parseDirective(line)?.name ?? ''));
}

/** A song ends at `{new_song}`, or at a second `{title}` that follows its text. */
function splitSongs(tokens: readonly Token[]): Token[][] {
  const songs: Token[][] = [[]];
  let hasTitle = false;
  let hasText = false;
  for (const token of tokens) {
    const name = typeof token === 'string' ? undefined : token.name;
    if (name === 'new_song' || (name === 'title' && hasTitle && hasText)) {
      songs.push([]);
      hasTitle = false;
      hasText = false;
    }
    hasTitle ||= name === 'title';
    hasText ||= name === undefined && token !== '';
    songs.at(-1)?.push(token);
  }
  return songs;
}

/** A subtitle names the artist by convention, unless it is a field or translates the title. */
function isArtistSubtitle(subtitle: string, title = ''): boolean {
  const isTranslation =
    /\p{L}/u.test(title) && !LATIN_LETTER.test(title) && LATIN_LETTER.test(subtitle);
  return /[\p{L}\p{N}]/u.test(subtitle) && !isTranslation && !parseField(subtitle);
}

function readFields(tokens: readonly Token[]): SongFields {
  const directives = tokens.filter((token) => typeof token !== 'string');
  const getValues = (name: string): string[] =>
    directives
      .filter((directive) => directive.name === name && directive.value)
      .map(({ value }) => value);

  const remarks = collectFields([...getValues('subtitle'), ...getValues('comment')]);
  const [title] = getValues('title');
  const subtitle = getValues('subtitle').find((value) => isArtistSubtitle(value, title));
  return {
    title,
    artist: getValues('artist')[0] ?? remarks.artist ?? subtitle?.replace(/^by /i, ''),
    key: getValues('key')[0] ?? remarks.key,
    capo: getValues('capo')[0] ?? remarks.capo,
  };
}

/**
 * Parses every song in a ChordPro file. `parseText` parses what is left once the directives are
 * resolved, which often has plain-text labels, fields and chord lines too.
 */
export function parseChordPro(
  lines: readonly string[],
  parseText: (lines: string[], title: string | undefined) => ParsedSong,
): ParsedSong[] {
  const tokens = lines.filter((line) => !line.trimStart().startsWith('#')).flatMap(tokenizeLine);
  return splitSongs(tokens).map((songTokens) => {
    const fields = readFields(songTokens);
    const song = parseText(convertToLines(songTokens), fields.title);
    return {
      title: fields.title ?? song.title,
      artist: fields.artist ?? song.artist,
      key: fields.key ?? song.key,
      capo: fields.capo ?? song.capo,
      lines: song.lines,
    };
  });
}

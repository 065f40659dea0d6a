import type { SongFields } from './parsedSong';

const MAX_FIELD_LENGTH = 300;

// A name that could also open a sung line, such as "Key" or "Time", requires a matching value.
const FIELD_PATTERNS: readonly [keyof SongFields, RegExp][] = [
  ['title', /^(?:title|song|song title|song name) ?: ?(.+)$/i],
  ['artist', /^(?:artist|band|authors?|author\(s\)|by) ?: ?(.+)$/i],
  ['key', /^key(?: ?[:=-]| of:?)? ?\[?([A-H][#b♯♭]? ?(?:m|min|minor|maj|major)?)\]?$/i],
  [
    'capo',
    /^[([]?capo ?[:=-]? ?(?:(?:on|at) )?(?:the )?(?:fret )?(\d{1,2}|[IVX]{1,4}(?! ?[a-z'’]))/i,
  ],
];
const IGNORED_FIELD =
  /^(?:(?:album|book|capo|ccli|ccli #|composer|copyright|flow|keywords|notes|original key|topics?|tuning|year) ?:|(?:tempo|time|bpm|duration|number) ?: ?\d|(?:tabbed|transcribed|chords) by\b|standard tuning$)/i;
const AMBIGUOUS_NAME = /^\s*(?:song|band|by|book|flow|notes|number|year|time(?! ?: ?\d+\/\d)) ?:/i;
const MUSICAL_NAME = String.raw`(?:key|capo|tempo|time|bpm|tuning)\b`;
const MUSICAL_FIELD = new RegExp(`^${MUSICAL_NAME}`, 'i');
/** Separates the fields of a line such as `Key: G, Capo 2`. */
const FIELD_SEPARATOR = new RegExp(`[ ,;|/(–—-]+(?=${MUSICAL_NAME})`, 'i');

/** True if `line` could also be sung, as "Band: Hey!" is. Such a field must precede the lyrics. */
export function hasAmbiguousName(line: string): boolean {
  return AMBIGUOUS_NAME.test(line);
}

function parseSingleField(text: string): SongFields | undefined {
  for (const [name, pattern] of FIELD_PATTERNS) {
    const value = pattern.exec(text)?.[1];
    if (value) return { [name]: value };
  }
  return IGNORED_FIELD.test(text) ? {} : undefined;
}

/** Parses a line such as `Key: G`. Empty for a field that songs lack; undefined for any other line. */
export function parseField(line: string): SongFields | undefined {
  if (line.length > MAX_FIELD_LENGTH) return undefined;
  const text = line.trim().replace(/\s+/g, ' ');
  const fields = (MUSICAL_FIELD.test(text) ? text.split(FIELD_SEPARATOR) : [text]).map(
    parseSingleField,
  );
  return fields.every(Boolean) ? Object.assign({}, ...fields) : parseSingleField(text);
}

/** The fields in `lines`. Of a repeated field, the first value applies. */
export function collectFields(lines: readonly string[]): SongFields {
  return lines.reduce<SongFields>((fields, line) => ({ ...parseField(line), ...fields }), {});
}

export interface Directive {
  /** The long form in lower case, such as `start_of_chorus` for `{SOC}`. */
  name: string;
  value: string;
}

const LONG_NAMES = new Map([
  ['t', 'title'],
  ['st', 'subtitle'],
  ['su', 'subtitle'],
  ['a', 'artist'],
  ['author', 'artist'],
  ['k', 'key'],
  ['c', 'comment'],
  ['ci', 'comment'],
  ['cb', 'comment'],
  ['comment_italic', 'comment'],
  ['comment_box', 'comment'],
  ['comment_bold', 'comment'],
  ['highlight', 'comment'],
  ['ns', 'new_song'],
  ['np', 'new_page'],
  ['npp', 'new_page'],
  ['new_physical_page', 'new_page'],
  ['colb', 'column_break'],
  ['soc', 'start_of_chorus'],
  ['eoc', 'end_of_chorus'],
  ['sov', 'start_of_verse'],
  ['eov', 'end_of_verse'],
  ['sob', 'start_of_bridge'],
  ['eob', 'end_of_bridge'],
  ['sop', 'start_of_part'],
  ['eop', 'end_of_part'],
  ['sot', 'start_of_tab'],
  ['eot', 'end_of_tab'],
  ['sog', 'start_of_grid'],
  ['eog', 'end_of_grid'],
]);

const KNOWN_NAMES = new Set(LONG_NAMES.values());

const BRACED_TEXT = /\{[^{}]*\}/g;
const DIRECTIVE = /^\{ ?(?:meta[: ] ?)?([a-z+][\w.-]{0,40})(?:[:\s]([^{}]*))?\}$/i;

export function parseDirective(text: string): Directive | undefined {
  const [, writtenName, value = ''] = DIRECTIVE.exec(text.trim()) ?? [];
  if (!writtenName) return undefined;
  const name = writtenName.toLowerCase();
  return { name: LONG_NAMES.get(name) ?? name, value: value.trim().replace(/^:/, '').trim() };
}

/** Braces within a sung line may hold words, as in "Row {softly} home". */
function isInlineDirective(braced: string, { name }: Directive): boolean {
  return /[:_]/.test(braced) || name === 'chorus' || KNOWN_NAMES.has(name);
}

/** Splits `line` into its directives, followed by its remaining text if there is any. */
export function tokenizeLine(line: string): (Directive | string)[] {
  const directives: Directive[] = [];
  const hasText = line.replace(BRACED_TEXT, '').trim() !== '';
  const text = line.replace(BRACED_TEXT, (braced) => {
    const directive = parseDirective(braced);
    if (!directive || (hasText && !isInlineDirective(braced, directive))) return braced;
    directives.push(directive);
    return '';
  });
  return directives.length > 0 && !text.trim() ? directives : [...directives, text];
}

/** The label in `{start_of_verse: Verse 1}` or `{start_of_verse label="Verse 1"}`, or ''. */
export function getDirectiveLabel({ value }: Directive): string {
  return value.includes('=') ? (/\blabel=(["'])(.{0,80}?)\1/.exec(value)?.[2] ?? '') : value;
}

import { newId } from './newId';

/** iOS keeps values up to this length in one manifest file, which it replaces atomically. */
const maxInlineLength = 1024;
/** At most 1.5 MB in UTF-8. Android cannot read back a value over 2 MB. */
const maxChunkLength = 500_000;

const referencePattern = /^chunks:([\w-]+):(\d+)$/;

type Chunk = [key: string, text: string];

interface EncodedText {
  /** The text itself, or a reference to `chunks`. Never longer than `maxInlineLength`. */
  value: string;
  chunks: Chunk[];
}

/** Keeps surrogate pairs together, because native code replaces a lone surrogate. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + maxChunkLength;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** The chunk keys are new on every call, so writing them never overwrites stored data. */
export function encodeRowText(text: string): EncodedText {
  if (text.length <= maxInlineLength) return { value: text, chunks: [] };
  const id = newId();
  const chunks = splitText(text).map((part, index): Chunk => [`${id}/${index}`, part]);
  return { value: `chunks:${id}:${chunks.length}`, chunks };
}

/** The keys of the chunks that `value` refers to, in order. Empty for an inline value. */
export function listChunkKeys(value: string): string[] {
  const match = referencePattern.exec(value);
  if (!match) return [];
  const [, id, chunkCount] = match;
  return Array.from({ length: Number(chunkCount) }, (_, index) => `${id}/${index}`);
}

/** The inverse of `encodeRowText`. Returns an empty string if a chunk is missing. */
export function decodeRowText(value: string, chunksByKey: ReadonlyMap<string, string>): string {
  const parts = listChunkKeys(value).map((key) => chunksByKey.get(key));
  if (parts.length === 0) return value;
  return parts.every(Boolean) ? parts.join('') : '';
}

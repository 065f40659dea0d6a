import { limits } from './limits.ts';
import { documentOf } from './lyricsDocument.ts';
import { blockText, pageRanges } from './pageRanges.ts';

function describeExceededLimit(count: number, limit: number, unit: string): string | undefined {
  if (count <= limit) return undefined;
  const [has, allowed] = [count, limit].map((figure) => figure.toLocaleString('en-GB'));
  return `These lyrics have ${has} ${unit}, and the limit is ${allowed}. Split them into two songs.`;
}

/** Measures `body` as the server does: UTF-8 bytes, escaped as a string in the record's JSON. */
function getSizeProblem(body: string): string | undefined {
  const byteCount = new TextEncoder().encode(JSON.stringify(body)).length;
  if (byteCount <= limits.lyricsBodyBytes) return undefined;
  return `With their formatting, these lyrics are over the ${limits.lyricsBodyBytes / 1e6} MB limit. Remove some bold, italic, underline or colour, or split them into two songs.`;
}

/** Why a body cannot be stored, in words fit to show; undefined when it can. */
export function lyricsBodyProblem(body: string): string | undefined {
  const blocks = documentOf(body)?.content;
  if (!blocks) {
    return 'These lyrics are damaged, or come from a newer Footlines. Update the app and try again.';
  }
  const characters = blocks.reduce((sum, block) => sum + [...blockText(block)].length, 0);
  // Line ends count too, so that empty lines cannot grow a body without bound.
  return (
    describeExceededLimit(characters + blocks.length - 1, limits.lyricsCharacters, 'characters') ??
    describeExceededLimit(pageRanges(blocks).length, limits.lyricsPages, 'pages') ??
    getSizeProblem(body)
  );
}

import { readFileSync } from 'node:fs';

import { lyricColorNames, type LyricsBlock } from '@shared/lyricsDocument';
import { blockText } from '@shared/pageRanges';

import { documentFromPlainText } from '@/lib/lyrics/plainText';

/** Converts a line's prefix, such as `{gold} `, to a colour mark. */
function applyColorPrefix(block: LyricsBlock): LyricsBlock {
  const line = blockText(block);
  const name = lyricColorNames.find((color) => line.startsWith(`{${color}} `));
  if (!name) return block;
  const text = line.replace(`{${name}} `, '');
  return {
    type: 'paragraph',
    content: [{ type: 'text', text, marks: [{ type: 'lyricColor', attrs: { name } }] }],
  };
}

export function readLyricsBody(title: string): string {
  const path = `dev/demo/lyrics/${title.toLowerCase().replaceAll(' ', '-')}.txt`;
  const document = documentFromPlainText(readFileSync(path, 'utf8').trim());
  return JSON.stringify({ ...document, content: document.content.map(applyColorPrefix) });
}

// No-break spaces would stop a line from wrapping between its words on stage.
const NO_BREAK_SPACE = /\u00A0/g;
// Soft hyphens, byte order marks and the placeholders that word processors leave for images.
const NON_TEXT_CHARACTER = /[\u00AD\uFEFF\uFFFC]/g;
const CONTROL_CHARACTER_EXCEPT_WHITESPACE = /(?![\s\u0085])\p{Cc}/gu;

/** Removes the layout characters that word processors and web pages leave in copied text. */
export function cleanPastedText(text: string): string {
  return text
    .replace(NO_BREAK_SPACE, ' ')
    .replace(NON_TEXT_CHARACTER, '')
    .replace(CONTROL_CHARACTER_EXCEPT_WHITESPACE, '');
}

import deburr from 'lodash.deburr';

const APOSTROPHES = /['‘’´]/g;
// Indic and Thai vowel signs are not diacritics, so they stay. The escapes are tatweel and hamza.
const IGNORED_MARKS = /[\p{Diacritic}\p{Default_Ignorable_Code_Point}]|\u0640|[\u0653-\u0655]/gu;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_OFFSET = 0x60;

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Removes case, accents and apostrophes: "Déjà" is "DEJA", and "Mø’s" is "MOS". */
export function foldText(text: string): string {
  const decomposed = text.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase();
  return deburr(decomposed.replace(IGNORED_MARKS, '')).replace(KATAKANA, toHiragana).toUpperCase();
}

/** Replaces each run of punctuation and symbols with `replacement`. Whitespace is kept. */
export function replacePunctuation(text: string, replacement: string): string {
  return text.replace(/[^\p{L}\p{M}\p{N}\s]+/gu, replacement);
}

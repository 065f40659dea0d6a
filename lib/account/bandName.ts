// FROZEN: every account's address is derived from `canonicalBandName`. A change to its result for
// any name locks that band out. The character sets are spelt out because `\s` and `\p{…}` follow
// the engine's Unicode version.

// Soft hyphen, fillers, zero-width and direction marks, emoji selectors and unpaired surrogates.
const invisibles =
  /[\ufe00-\ufe0f\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0\ud800-\udfff]/gu;
// NFKD turns every other space into U+0020, and the acute accent key (´) into U+0020 U+0301.
const spacesAndControls = /[\u0000-\u0020\u007f-\u009f\u1680\u2028\u2029]+/g;
const apostrophes = /[`\u02b9\u02bb\u02bc\u2018-\u201b\u2032]| \u0301/g;
const quotationMarks = /[\u00ab\u00bb\u201c-\u201f]/g;
const dashes = /[\u2010-\u2015\u2212]/g;

/**
 * Going through upper case joins ß with ss and ı with i. What that leaves is Turkish İ, and Greek,
 * which has a final ς and drops its accents in capitals.
 */
function withoutCase(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307+/g, 'i')
    .replace(/ς/g, 'σ')
    .replace(/([α-ω])[\u0301\u0308]+/g, '$1');
}

/** The one spelling shared by all ways of typing a name: ` GUNS N’  Roses` is `guns n' roses`. */
export function canonicalBandName(typed: string): string {
  return withoutCase(typed.replace(invisibles, '').normalize('NFKD'))
    .normalize('NFKD')
    .replace(apostrophes, "'")
    .replace(quotationMarks, '"')
    .replace(dashes, '-')
    .replace(spacesAndControls, ' ')
    .replace(/^ | $/g, '');
}

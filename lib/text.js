const DEVANAGARI_ZERO = 0x0966;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;
const INVISIBLE =
	/[\u0001-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// Joiners change how a conjunct is drawn, so they are stored, and ignored only in comparing.
const JOINERS = /[\u200c\u200d]/g;
const LOOSE_JOINERS = /(^|\s)[\u200c\u200d]+|[\u200c\u200d]+$/g;

/** Writes Devanagari digits as 0 to 9. */
export const toLatinDigits = (text) =>
	text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO);

/** A narrative as it is stored: trimmed, with its line breaks. */
export const tidyText = (text) => text.replace(UNSTORABLE, '').trim();

/** A name or other single line as it is stored: no invisible marks, single spaces. */
export const tidyLine = (text) =>
	tidyText(text).replace(INVISIBLE, '').replace(LOOSE_JOINERS, '$1').replace(/\s+/g, ' ').trim();

/** The form in which two spellings are compared. Vowel signs are kept. */
export const foldText = (text) =>
	toLatinDigits(tidyLine(text.replace(JOINERS, '')).normalize('NFKC').toLowerCase());

/** `foldText` without spaces, so that "Ram Lal" finds "Ramlal". */
export const searchKey = (text) => foldText(text).replace(/ /g, '');

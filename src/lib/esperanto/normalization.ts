const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Cc}]/gu;
const APOSTROPHES = /[’‘ʼ`´]/g;
const HYPHENS = /[‐‑]/g;
// A hyphen that touches a letter is kept, because it marks an affix: "-ej-".
const TEXT_INSIDE_PUNCTUATION = /-?[\p{L}\p{N}](?:.*[\p{L}\p{N}])?-?/u;
const WORD = /[\p{L}\p{M}]+/gu;

/** Returns `text` in NFC, with single spaces and no invisible characters. Keeps its case. */
export function cleanText(text: string): string {
  return text
    .replace(/[^\S\ufeff]/g, " ")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/ +/g, " ")
    .trim()
    .normalize("NFC");
}

/** Returns the lowercase spelling of `text`, with diacritics and without surrounding punctuation. */
export function normalizeSpelling(text: string): string {
  const lowercaseText = cleanText(text)
    .replace(APOSTROPHES, "'")
    // Expands full-width letters, and the ligatures in text copied from a PDF.
    .normalize("NFKC")
    .toLowerCase()
    .replace(HYPHENS, "-")
    // Some keyboards offer only u with a caron for u with a breve.
    .replace(/ǔ/g, "ŭ");
  return TEXT_INSIDE_PUNCTUATION.exec(lowercaseText)?.[0] ?? "";
}

/** Reduces a normalized `spelling` to letters without diacritics, digits and single spaces. */
export function foldSpelling(spelling: string): string {
  return spelling
    .normalize("NFD")
    .replace(/[\p{M}']/gu, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** Returns the form in which `text` is indexed and searched, such as `eoNorm` of a headword. */
export function toSearchKey(text: string): string {
  return foldSpelling(normalizeSpelling(text));
}

export function hasDiacritics(text: string): boolean {
  return /\p{M}/u.test(text.normalize("NFD"));
}

/** Replaces each run of letters in `text` with the result of `replaceWord`. */
export function replaceWords(text: string, replaceWord: (word: string) => string): string {
  return text.replace(WORD, (word) => replaceWord(word));
}

/** Returns each run of letters in `text`. */
export function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** True when white space separates at least two words of `text`. */
export function hasSeveralWords(text: string): boolean {
  return text.split(/\s+/).filter((token) => /\p{L}/u.test(token)).length > 1;
}

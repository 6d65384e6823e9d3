import { proposeLemmas } from "./inflection";
import { replaceWords } from "./normalization";

export const CONVERSION_SETTINGS = ["auto", "x", "h", "off"] as const;
export type ConversionSetting = (typeof CONVERSION_SETTINGS)[number];

export interface ConversionOptions {
  conversion: ConversionSetting;
  /** The search mode, or the headword field of the editor. */
  context: "merged" | "eo_en" | "en_eo" | "editor";
}

/** Synchronous and case-insensitive. An English word is a word of any gloss. */
export interface Lexicon {
  isHeadword(text: string): boolean;
  startsHeadword(text: string): boolean;
  isEnglishWord(text: string): boolean;
  startsEnglishWord(text: string): boolean;
}

export const ACCENTED_LETTERS: Readonly<Record<string, string>> = {
  c: "ĉ",
  g: "ĝ",
  h: "ĥ",
  j: "ĵ",
  s: "ŝ",
  u: "ŭ",
};

const X_PAIRS = /[cghjsu]x/gi;
const H_PAIRS = /[cghjsu]h/gi;

/** In the editor, this many letters after an H pair tell "flughav-" from a new word "fluĝo". */
const EDITOR_LOOKAHEAD_LENGTH = 3;

/** Returns the accented letter for `pair`, in the case of its first letter. */
function convertPair(pair: string): string {
  const letter = pair.charAt(0);
  const accentedLetter = ACCENTED_LETTERS[letter.toLowerCase()] ?? letter;
  return letter === letter.toLowerCase() ? accentedLetter : accentedLetter.toUpperCase();
}

export function convertXPairs(text: string): string {
  return text.replace(X_PAIRS, convertPair);
}

export function convertHPairs(text: string): string {
  return text.replace(H_PAIRS, convertPair);
}

/**
 * Lists the spellings that the lowercase `word` may stand for in the H-system, as typed first.
 * Each of its first `maxPairCount` pairs is converted or kept: "chashundeto" has four spellings.
 */
export function listHSpellings(word: string, maxPairCount: number): string[] {
  // The traditional H-system writes ŭ as a plain u: "antau".
  const match = /[cghjsu]h|[ae]u(?!h)/.exec(word);
  if (!match || maxPairCount === 0) return [word];
  const [pair] = match;
  const head = word.slice(0, match.index);
  const convertedPair = pair.endsWith("h") ? convertPair(pair) : pair.replace("u", "ŭ");
  const tails = listHSpellings(word.slice(match.index + pair.length), maxPairCount - 1);
  return [pair, convertedPair].flatMap((letters) => tails.map((tail) => head + letters + tail));
}

/**
 * Lists the readings of `prefix + remainder`, with each H pair of `remainder` converted or kept.
 * A reading is dropped as soon as its text up to a pair starts no headword.
 */
function listHReadings(prefix: string, remainder: string, lexicon: Lexicon): string[] {
  const pairIndex = remainder.search(H_PAIRS);
  if (pairIndex < 0) return [prefix + remainder];
  const beforePair = prefix + remainder.slice(0, pairIndex);
  if (prefix !== "" && !lexicon.startsHeadword(beforePair)) return [];
  const letter = remainder.charAt(pairIndex);
  return [
    ...listHReadings(beforePair + convertPair(letter), remainder.slice(pairIndex + 2), lexicon),
    // The kept h can start the next pair: "uhh" in "eunuhho".
    ...listHReadings(beforePair + letter, remainder.slice(pairIndex + 1), lexicon),
  ];
}

function isHeadwordOrForm(word: string, lexicon: Lexicon): boolean {
  return (
    lexicon.isHeadword(word) ||
    proposeLemmas(word.toLowerCase()).some(({ lemma }) => lexicon.isHeadword(lemma))
  );
}

function convertSearchWord(typedWord: string, lexicon: Lexicon, mayBeEnglish: boolean): string {
  const word = convertXPairs(typedWord);
  const hasHPair = word.search(H_PAIRS) >= 0;
  if (word === typedWord && !hasHPair) return typedWord;

  const startsEnglishWord = mayBeEnglish && lexicon.startsEnglishWord(typedWord);
  if (startsEnglishWord && lexicon.isEnglishWord(typedWord)) return typedWord;
  if (startsEnglishWord && word !== typedWord && !lexicon.startsHeadword(word)) return typedWord;
  if (!hasHPair) return word;

  const readings = listHReadings("", word, lexicon);
  const wholeWord = readings.find((reading) => isHeadwordOrForm(reading, lexicon));
  if (wholeWord) return wholeWord;
  if (startsEnglishWord || lexicon.startsHeadword(word)) return word;
  return readings.find((reading) => lexicon.startsHeadword(reading)) ?? word;
}

/** A new word starts no headword, so an H pair converts unless it starts one as typed. */
function convertEditorWord(typedWord: string, lexicon: Lexicon): string {
  let word = convertXPairs(typedWord);
  for (let index = 0; index < word.length; index++) {
    const pair = word.slice(index, index + 2);
    if (pair.search(H_PAIRS) < 0) continue;
    if (lexicon.startsHeadword(word.slice(0, index + 2 + EDITOR_LOOKAHEAD_LENGTH))) continue;
    word = word.slice(0, index) + convertPair(pair) + word.slice(index + 2);
  }
  return word;
}

/** Returns the text that a field shows for `typedText`, with X and H pairs as accented letters. */
export function convertInput(
  typedText: string,
  lexicon: Lexicon,
  { conversion, context }: ConversionOptions,
): string {
  if (conversion === "off" || context === "en_eo") return typedText;
  if (conversion === "x") return convertXPairs(typedText);
  if (conversion === "h") return convertHPairs(typedText);
  return replaceWords(typedText, (word) =>
    context === "editor"
      ? convertEditorWord(word, lexicon)
      : convertSearchWord(word, lexicon, context === "merged"),
  );
}

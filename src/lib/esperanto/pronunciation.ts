import { hasOnlyEsperantoLetters } from "./alphabet";
import { listWords } from "./normalization";
import { isAffixHeadword } from "./tokenizer";

interface Syllable {
  text: string;
  isStressed: boolean;
}

export interface Pronunciation {
  /** The syllables of each word. */
  words: Syllable[][];
  ipa: string;
}

/** Letters whose IPA symbol differs from the letter. */
const IPA_BY_LETTER: Record<string, string> = {
  c: "ts",
  ĉ: "tʃ",
  ĝ: "dʒ",
  ĥ: "x",
  ĵ: "ʒ",
  ŝ: "ʃ",
  ŭ: "w",
};

// A syllable after the first starts with one consonant or with a cluster that stays together
// (pa-tro, a-kvo). The letter ŭ closes the preceding syllable (an-taŭ-e).
const SYLLABLE_START = "(?:[bdfgkptv]r|[bfgkp]l|[gk]v|[^aeiouŭ])?[aeiou]";
const SYLLABLE = new RegExp(`[^aeiou]*[aeiou][^aeiou]*?(?=${SYLLABLE_START}|$)`, "g");

/** The stress is on the penultimate syllable. A word of one syllable has no stress mark. */
function splitSyllables(word: string): Syllable[] {
  const texts = word.toLowerCase().match(SYLLABLE) ?? [];
  return texts.map((text, index) => ({ text, isStressed: index === texts.length - 2 }));
}

function transcribeSyllable({ text, isStressed }: Syllable): string {
  return (isStressed ? "ˈ" : "") + text.replace(/./g, (letter) => IPA_BY_LETTER[letter] ?? letter);
}

function isPronounceable(word: string): boolean {
  return hasOnlyEsperantoLetters(word) && /[aeiou]/i.test(word) && !/\p{Lu}{2}/u.test(word);
}

/** Returns null where spelling does not give the sound: affixes, abbreviations, foreign letters. */
export function getPronunciation(headword: string): Pronunciation | null {
  const spelledWords = listWords(headword);
  if (spelledWords.length === 0 || isAffixHeadword(headword)) return null;
  if (!spelledWords.every(isPronounceable)) return null;
  const words = spelledWords.map(splitSyllables);
  const ipa = words.map((syllables) => syllables.map(transcribeSyllable).join("")).join(" ");
  return { words, ipa };
}

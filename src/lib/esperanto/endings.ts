import type { PartOfSpeech } from "./part-of-speech";

export interface Ending {
  text: string;
  pos: PartOfSpeech;
  meaning: string;
  /** The ending of the dictionary form. */
  lemmaEnding: string;
}

const ENDINGS: readonly Ending[] = [
  { text: "o", pos: "noun", meaning: "noun", lemmaEnding: "o" },
  { text: "oj", pos: "noun", meaning: "noun, plural", lemmaEnding: "o" },
  { text: "on", pos: "noun", meaning: "noun, direct object", lemmaEnding: "o" },
  { text: "ojn", pos: "noun", meaning: "noun, plural, direct object", lemmaEnding: "o" },
  { text: "a", pos: "adj", meaning: "adjective", lemmaEnding: "a" },
  { text: "aj", pos: "adj", meaning: "adjective, plural", lemmaEnding: "a" },
  { text: "an", pos: "adj", meaning: "adjective, direct object", lemmaEnding: "a" },
  { text: "ajn", pos: "adj", meaning: "adjective, plural, direct object", lemmaEnding: "a" },
  { text: "e", pos: "adv", meaning: "adverb", lemmaEnding: "e" },
  { text: "en", pos: "adv", meaning: "adverb, direction", lemmaEnding: "e" },
  { text: "i", pos: "verb", meaning: "verb, infinitive", lemmaEnding: "i" },
  { text: "as", pos: "verb", meaning: "verb, present tense", lemmaEnding: "i" },
  { text: "is", pos: "verb", meaning: "verb, past tense", lemmaEnding: "i" },
  { text: "os", pos: "verb", meaning: "verb, future tense", lemmaEnding: "i" },
  { text: "us", pos: "verb", meaning: "verb, conditional", lemmaEnding: "i" },
  { text: "u", pos: "verb", meaning: "verb, command or wish", lemmaEnding: "i" },
];

/** Returns the ending that `lowercaseWord` ends with. No ending is the end of another one. */
export function findEnding(lowercaseWord: string): Ending | undefined {
  return ENDINGS.find(({ text }) => lowercaseWord.endsWith(text));
}

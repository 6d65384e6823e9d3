export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adj",
  "adv",
  "prep",
  "conj",
  "pron",
  "num",
  "interj",
  "particle",
  "phrase",
  "other",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

interface PartOfSpeechLabel {
  name: string;
  abbreviation: string;
  plural: string;
}

export const PART_OF_SPEECH_LABELS: Record<PartOfSpeech, PartOfSpeechLabel> = {
  noun: { name: "noun", abbreviation: "noun", plural: "Nouns" },
  verb: { name: "verb", abbreviation: "verb", plural: "Verbs" },
  adj: { name: "adjective", abbreviation: "adj.", plural: "Adjectives" },
  adv: { name: "adverb", abbreviation: "adv.", plural: "Adverbs" },
  prep: { name: "preposition", abbreviation: "prep.", plural: "Prepositions" },
  conj: { name: "conjunction", abbreviation: "conj.", plural: "Conjunctions" },
  pron: { name: "pronoun", abbreviation: "pron.", plural: "Pronouns" },
  num: { name: "numeral", abbreviation: "num.", plural: "Numerals" },
  interj: { name: "interjection", abbreviation: "interj.", plural: "Interjections" },
  particle: { name: "particle", abbreviation: "particle", plural: "Particles" },
  phrase: { name: "phrase", abbreviation: "phrase", plural: "Phrases" },
  other: { name: "other", abbreviation: "other", plural: "Other" },
};

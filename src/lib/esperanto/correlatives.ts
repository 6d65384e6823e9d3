import type { PartOfSpeech } from "./part-of-speech";

interface CorrelativePart {
  text: string;
  meaning: string;
}

/** Each of the 45 correlatives is one beginning followed by one ending. */
export const CORRELATIVE_BEGINNINGS: readonly CorrelativePart[] = [
  { text: "ki", meaning: "which" },
  { text: "ti", meaning: "that" },
  { text: "i", meaning: "some" },
  { text: "ĉi", meaning: "every" },
  { text: "neni", meaning: "no" },
];

export const CORRELATIVE_ENDINGS: readonly (CorrelativePart & { pos: PartOfSpeech })[] = [
  { text: "o", meaning: "thing", pos: "pron" },
  { text: "u", meaning: "individual", pos: "pron" },
  { text: "a", meaning: "kind", pos: "adj" },
  { text: "es", meaning: "owner", pos: "pron" },
  { text: "e", meaning: "place", pos: "adv" },
  { text: "am", meaning: "time", pos: "adv" },
  { text: "al", meaning: "reason", pos: "adv" },
  { text: "el", meaning: "manner", pos: "adv" },
  { text: "om", meaning: "amount", pos: "adv" },
];

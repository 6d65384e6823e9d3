import { getStemParts, toMorphemes, type Morpheme, type MorphemePart } from "./morpheme";
import type { PartOfSpeech } from "./part-of-speech";

export const TRANSITIVITIES = ["transitive", "intransitive", "both"] as const;
export type Transitivity = (typeof TRANSITIVITIES)[number];

export const VERB_FORMS = [
  { ending: "i", name: "Infinitive" },
  { ending: "as", name: "Present" },
  { ending: "is", name: "Past" },
  { ending: "os", name: "Future" },
  { ending: "us", name: "Conditional" },
  { ending: "u", name: "Volitive" },
] as const;

export const PARTICIPLES = [
  { suffix: "ant", voice: "active", tense: "present" },
  { suffix: "int", voice: "active", tense: "past" },
  { suffix: "ont", voice: "active", tense: "future" },
  { suffix: "at", voice: "passive", tense: "present" },
  { suffix: "it", voice: "passive", tense: "past" },
  { suffix: "ot", voice: "passive", tense: "future" },
] as const;

export type Voice = (typeof PARTICIPLES)[number]["voice"];

export const PARTICIPLE_ENDINGS = [
  { ending: "a", name: "Adjective" },
  { ending: "o", name: "Noun" },
  { ending: "e", name: "Adverb" },
] as const;

/** True when the entry has a conjugation. "pluvas" is a verb entry that is already conjugated. */
export function isInfinitive(headword: string, pos: PartOfSpeech): boolean {
  return pos === "verb" && /^\S+i$/i.test(headword);
}

/** Replaces the final -i of `infinitive` with `ending`, after `participleSuffix` if given. */
export function conjugateVerb(
  infinitive: readonly MorphemePart[],
  ending: string,
  participleSuffix = "",
): Morpheme[] {
  const parts: MorphemePart[] = [
    ...infinitive.map((part, index) =>
      index === infinitive.length - 1 ? { ...part, text: part.text.slice(0, -1) } : part,
    ),
    { text: participleSuffix, kind: "suffix" },
    { text: ending, kind: "ending" },
  ];
  return toMorphemes(parts.filter(({ text }) => text !== ""));
}

/** Verbs in -ig- are transitive and verbs in -iĝ- intransitive. Returns null for other verbs. */
export function inferTransitivity(infinitive: readonly MorphemePart[]): Transitivity | null {
  const lastPart = getStemParts(infinitive).at(-1)?.text;
  if (lastPart === "ig") return "transitive";
  return lastPart === "iĝ" ? "intransitive" : null;
}

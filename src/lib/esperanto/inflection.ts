import { PARTICIPLES } from "./conjugation";
import {
  getStemParts,
  joinMorphemes,
  toMorphemes,
  type Morpheme,
  type MorphemePart,
} from "./morpheme";
import type { PartOfSpeech } from "./part-of-speech";

/** A word that ends with `formEnding` may be a form of the word with `lemmaEnding` instead. */
export interface InflectionRule {
  formEnding: string;
  lemmaEnding: string;
  /** Completes the phrase "... of <lemma>". */
  description: string;
  /** The parts of speech that the lemma may have. */
  partsOfSpeech: readonly PartOfSpeech[];
}

export interface LemmaCandidate {
  lemma: string;
  rule: InflectionRule;
}

export type InflectionRow = readonly [formEnding: string, lemmaEnding: string, description: string];

export function toInflectionRules(
  partsOfSpeech: readonly PartOfSpeech[],
  rows: readonly InflectionRow[],
): InflectionRule[] {
  return rows.map(([formEnding, lemmaEnding, description]) => ({
    formEnding,
    lemmaEnding,
    description,
    partsOfSpeech,
  }));
}

function listDeclensionRows(vowel: string): InflectionRow[] {
  return [
    [`${vowel}j`, vowel, "plural"],
    [`${vowel}n`, vowel, "direct object form"],
    [`${vowel}jn`, vowel, "plural direct object form"],
    // Some headwords are plural: "gepatroj".
    [`${vowel}jn`, `${vowel}j`, "direct object form"],
  ];
}

const PARTICIPLE_ROWS = PARTICIPLES.flatMap(({ suffix, tense, voice }) =>
  ["a", "aj", "an", "ajn", "o", "oj", "on", "ojn", "e"].map((ending): InflectionRow => [
    suffix + ending,
    "i",
    `${tense} ${voice} participle`,
  ]),
);

const INFLECTION_RULES: readonly InflectionRule[] = [
  ...toInflectionRules(["noun", "pron"], listDeclensionRows("o")),
  ...toInflectionRules(["adj"], listDeclensionRows("a")),
  ...toInflectionRules(["pron", "num"], listDeclensionRows("u")),
  // "ĉi tiun" is a form of the phrase "ĉi tiu".
  ...toInflectionRules(["phrase"], [" tia", " tio", " tiu"].flatMap(listDeclensionRows)),
  ...toInflectionRules(["pron"], [["in", "i", "direct object form"]]),
  ...toInflectionRules(["adv"], [["en", "e", "direction form"]]),
  ...toInflectionRules(
    ["verb"],
    [
      ["as", "i", "present tense"],
      ["is", "i", "past tense"],
      ["os", "i", "future tense"],
      ["us", "i", "conditional"],
      ["u", "i", "command form"],
      ...PARTICIPLE_ROWS,
    ],
  ),
  ...toInflectionRules(["noun"], [["'", "o", "shortened form"]]),
];

const ELIDED_FUNCTION_WORD_RULES = toInflectionRules(
  ["particle", "num"],
  [
    ["l'", "la", "shortened form"],
    ["un'", "unu", "shortened form"],
  ],
);

/** Returns a candidate for each of `rules` that fits `word` with a stem of `minStemLength`. */
export function applyInflectionRules(
  word: string,
  rules: readonly InflectionRule[],
  minStemLength: number,
): LemmaCandidate[] {
  return rules
    .filter(
      ({ formEnding }) =>
        word.endsWith(formEnding) && word.length - formEnding.length >= minStemLength,
    )
    .map((rule) => ({ lemma: word.slice(0, -rule.formEnding.length) + rule.lemmaEnding, rule }));
}

/** Proposes the lemmas that `lowercaseWord` may be a form of. The caller verifies them. */
export function proposeLemmas(lowercaseWord: string): LemmaCandidate[] {
  const rule = ELIDED_FUNCTION_WORD_RULES.find(({ formEnding }) => formEnding === lowercaseWord);
  if (rule) return [{ lemma: rule.lemmaEnding, rule }];
  return applyInflectionRules(lowercaseWord, INFLECTION_RULES, 1);
}

/** Returns the morphemes of the form that the Esperanto `rule` derives from a lemma. */
export function inflectMorphemes(lemma: readonly MorphemePart[], rule: InflectionRule): Morpheme[] {
  const form = joinMorphemes(lemma).slice(0, -rule.lemmaEnding.length) + rule.formEnding;
  const stemParts = getStemParts(lemma);
  const stem = joinMorphemes(stemParts);
  // Elision removes a letter from a function word itself: "l'".
  if (!form.startsWith(stem)) return toMorphemes([{ text: form, kind: "other" }]);

  const inflection = form.slice(stem.length);
  const suffix = PARTICIPLES.find((participle) => inflection.startsWith(participle.suffix))?.suffix;
  const suffixParts: MorphemePart[] = suffix ? [{ text: suffix, kind: "suffix" }] : [];
  const ending = inflection.slice(suffix?.length);
  return toMorphemes([...stemParts, ...suffixParts, { text: ending, kind: "ending" }]);
}

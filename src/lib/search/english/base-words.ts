import type { Lexicon } from "@/src/lib/esperanto/conversion";
import {
  applyInflectionRules,
  toInflectionRules,
  type InflectionRow,
  type InflectionRule,
  type LemmaCandidate,
} from "@/src/lib/esperanto/inflection";
import { PARTS_OF_SPEECH } from "@/src/lib/esperanto/part-of-speech";
import { toAmericanSpelling } from "./british-spellings";
import { findIrregularRule } from "./irregular-forms";

/** Keeps "bed" and "bus" from being read as forms of "be" and "bu". */
const MIN_BASE_WORD_LENGTH = 3;

/** Common words that only look like a regular form of another word. */
const UNINFLECTED_WORDS = new Set(
  `bitter corner during earnest evening feed flower forest letter manner matter modest news number
   offer seed weed`.split(/\s+/),
);

/** Lists the spellings of `suffix`: walk-ed, lov-ed, tri-ed, stop-ped. */
function listSuffixRows(suffix: string, description: string): InflectionRow[] {
  return [
    [suffix, "", description],
    [suffix, "e", description],
    [`i${suffix}`, "y", description],
    ...[..."bdglmnprt"].map((consonant): InflectionRow => [
      consonant + consonant + suffix,
      consonant,
      description,
    ]),
  ];
}

/** Lists the spellings of the suffix -s: dog-s, cit-ies, box-es. */
function listSibilantRows(description: string): InflectionRow[] {
  return [
    ["s", "", description],
    ["ies", "y", description],
    ...["ch", "o", "s", "sh", "x", "z"].map((letters): InflectionRow => [
      `${letters}es`,
      letters,
      description,
    ]),
  ];
}

const REGULAR_RULES: readonly InflectionRule[] = [
  ...toInflectionRules(
    ["noun", "phrase"],
    [...listSibilantRows("plural"), ["men", "man", "plural"]],
  ),
  ...toInflectionRules(["verb"], listSibilantRows("present tense")),
  ...toInflectionRules(["verb"], listSuffixRows("ed", "past form")),
  ...toInflectionRules(["verb"], listSuffixRows("ing", "-ing form")),
  ...toInflectionRules(["adj"], listSuffixRows("er", "comparative")),
  ...toInflectionRules(["adj"], listSuffixRows("est", "superlative")),
];

const BRITISH_SPELLING_RULE: InflectionRule = {
  formEnding: "",
  lemmaEnding: "",
  description: "British spelling",
  partsOfSpeech: PARTS_OF_SPEECH,
};

/** A short word doubles its consonant before a vowel, so "hoping" is no form of "hop". */
function lacksDoubledConsonant({ lemma, rule }: LemmaCandidate): boolean {
  return /^[ei]/.test(rule.formEnding) && /^[^aeiou]*[aeiou][bdgmnprt]$/.test(lemma);
}

function proposeUninflectedWords(word: string): LemmaCandidate[] {
  const rule = findIrregularRule(word);
  const irregularCandidates = rule ? [{ lemma: rule.lemmaEnding, rule }] : [];
  if (UNINFLECTED_WORDS.has(word) || word.endsWith("ss")) return irregularCandidates;
  const regularCandidates = applyInflectionRules(word, REGULAR_RULES, 1).filter(
    (candidate) =>
      candidate.lemma.length >= MIN_BASE_WORD_LENGTH && !lacksDoubledConsonant(candidate),
  );
  return [...irregularCandidates, ...regularCandidates];
}

/** A phrasal verb inflects its first word: "gave up". */
function proposePhrasalVerbs(text: string): LemmaCandidate[] {
  const spaceIndex = text.indexOf(" ");
  if (spaceIndex < 0) return [];
  return proposeUninflectedWords(text.slice(0, spaceIndex))
    .filter(({ rule }) => rule.partsOfSpeech.includes("verb"))
    .map(({ lemma, rule }) => ({ lemma: lemma + text.slice(spaceIndex), rule }));
}

/** Proposes the American base words that `lowercaseText` may be a form of. The caller verifies them. */
export function proposeBaseWords(lowercaseText: string): LemmaCandidate[] {
  const americanText = toAmericanSpelling(lowercaseText);
  const candidates = [
    ...proposeUninflectedWords(lowercaseText),
    ...proposePhrasalVerbs(lowercaseText),
  ];
  if (americanText === lowercaseText) return candidates;
  return [
    { lemma: americanText, rule: BRITISH_SPELLING_RULE },
    ...proposeUninflectedWords(americanText),
    ...candidates,
  ];
}

/** True when `word` is an inflected form or a British spelling of a word of a gloss. */
export function isEnglishForm(word: string, lexicon: Pick<Lexicon, "isEnglishWord">): boolean {
  return (
    /^[a-z]+$/i.test(word) &&
    proposeBaseWords(word.toLowerCase()).some(({ lemma }) => lexicon.isEnglishWord(lemma))
  );
}

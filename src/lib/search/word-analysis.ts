import sortBy from "lodash/sortBy";
import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Entry } from "@/src/lib/database/entry";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import { listHSpellings, type Lexicon } from "@/src/lib/esperanto/conversion";
import { findEnding, type Ending } from "@/src/lib/esperanto/endings";
import {
  getStemParts,
  joinMorphemes,
  listRootTexts,
  type MorphemePart,
} from "@/src/lib/esperanto/morpheme";
import { isRareAffix, type RootTable } from "@/src/lib/esperanto/stem-splitter";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { findClosestEntries } from "./closest-entries";
import { isEnglishForm } from "./english/base-words";
import { explainMorphemes, type ExplainedMorpheme } from "./morpheme-meanings";
import type { SearchQuery } from "./search-query";

/** How a word that is no headword is built. */
export interface WordAnalysis {
  parts: ExplainedMorpheme[];
  ending: Ending;
  /** The dictionary form: "hundideto" for "hundidetojn". */
  lemma: string;
  closestEntries: Entry[];
}

/** Each ambiguous H pair doubles the number of spellings to split. */
const MAX_H_PAIR_COUNT = 3;

// With thousands of roots almost any string has a split. These limits reject the accidental ones.
const MAX_WORD_LENGTH = 40;
const MAX_ROOT_COUNT = 3;
const MAX_STEM_PART_COUNT = 7;
// A root's evidence is its weight plus its entry count. Short roots, by length, need a minimum.
const MIN_EVIDENCE_IN_DERIVATION: Record<number, number> = { 2: 4, 3: 4, 4: 4 };
const MIN_EVIDENCE_IN_COMPOUND: Record<number, number> = { 2: 25, 3: 16, 4: 6 };
/** Applies to every root of a split with a rare suffix or a linking ending other than o. */
const MIN_EVIDENCE_WITH_RARE_PART = 60;

function isRarePart({ kind, text }: MorphemePart): boolean {
  return kind === "ending" ? text !== "o" : kind === "suffix" && isRareAffix(text);
}

function hasPlausibleStructure(morphemes: readonly MorphemePart[]): boolean {
  const stemParts = getStemParts(morphemes);
  if (stemParts.length === morphemes.length || stemParts.length > MAX_STEM_PART_COUNT) return false;
  const rootCount = listRootTexts(stemParts).length;
  return rootCount > 0 && rootCount <= MAX_ROOT_COUNT;
}

function hasPlausibleRoots(parts: readonly ExplainedMorpheme[], rootTable: RootTable): boolean {
  const hasRarePart = getStemParts(parts).some(isRarePart);
  const minEvidenceByLength =
    listRootTexts(parts).length > 1 ? MIN_EVIDENCE_IN_COMPOUND : MIN_EVIDENCE_IN_DERIVATION;
  return parts.every(({ text, root }) => {
    if (root === null) return true;
    const evidence = (rootTable.weightByRoot.get(text) ?? 0) + root.entryCount;
    if (hasRarePart) return evidence >= MIN_EVIDENCE_WITH_RARE_PART;
    return evidence >= (minEvidenceByLength[text.length] ?? 0);
  });
}

/** Lists the words with a grammatical ending that `query` may stand for. */
function listCandidateWords({ readings, conversion, isElided }: SearchQuery): string[] {
  const words = readings
    .filter(({ language, spelling }) => language === "eo" && spelling.length <= MAX_WORD_LENGTH)
    .flatMap(({ spelling }) =>
      conversion === "auto" ? listHSpellings(spelling, MAX_H_PAIR_COUNT) : [spelling],
    )
    .flatMap((word) => (isElided ? [`${word}o`, word] : [word]));
  return [...new Set(words)].filter((word) => hasOnlyEsperantoLetters(word) && findEnding(word));
}

function isEnglishQuery({ readings }: SearchQuery, lexicon: Lexicon): boolean {
  return readings.some(
    ({ language, spelling }) =>
      language === "eo" && (lexicon.isEnglishWord(spelling) || isEnglishForm(spelling, lexicon)),
  );
}

/** Returns null unless an Esperanto reading of `query` is one word made of known morphemes. */
export async function analyzeWord(
  dictionaryRepo: DictionaryRepo,
  query: SearchQuery,
): Promise<WordAnalysis | null> {
  const { searchIndex } = dictionaryRepo;
  const words = listCandidateWords(query);
  if (words.length === 0 || isEnglishQuery(query, searchIndex.lexicon)) return null;

  const rootTable = await dictionaryRepo.loadRootTable(words);
  const splits = words.map((word) => tokenizeText(word, rootTable)).filter(hasPlausibleStructure);
  for (const morphemes of sortBy(splits, "length")) {
    const parts = await explainMorphemes(dictionaryRepo, morphemes);
    const ending = findEnding(joinMorphemes(morphemes));
    if (!ending || !hasPlausibleRoots(parts, rootTable)) continue;

    const stemParts = getStemParts(morphemes);
    return {
      parts,
      ending,
      lemma: joinMorphemes(stemParts) + ending.lemmaEnding,
      closestEntries: await findClosestEntries(searchIndex, stemParts, ending.lemmaEnding),
    };
  }
  return null;
}

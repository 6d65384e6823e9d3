import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Entry } from "@/src/lib/database/entry";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import type { Lexicon } from "@/src/lib/esperanto/conversion";
import { findEnding, type Ending } from "@/src/lib/esperanto/endings";
import {
  getStemParts,
  joinMorphemes,
  listRootTexts,
  type Morpheme,
} from "@/src/lib/esperanto/morpheme";
import type { RootTable } from "@/src/lib/esperanto/stem-splitter";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { findClosestEntries } from "./closest-entries";
import { proposeBaseWords } from "./english/base-words";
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

// With thousands of roots almost any string has a split. These limits reject the accidental ones.
const MAX_WORD_LENGTH = 40;
const MAX_ROOT_COUNT = 3;
const MAX_STEM_PART_COUNT = 7;
/** The shorter a root, the more words it must have to be believed in a compound. */
const MIN_WEIGHT_BY_ROOT_LENGTH: Record<number, number> = { 2: 30, 3: 10, 4: 2 };

function isPlausibleSplit(morphemes: readonly Morpheme[], rootTable: RootTable): boolean {
  const stemParts = getStemParts(morphemes);
  const roots = listRootTexts(stemParts);
  if (stemParts.length === morphemes.length || stemParts.length > MAX_STEM_PART_COUNT) return false;
  if (roots.length === 0 || roots.length > MAX_ROOT_COUNT) return false;
  if (roots.length === 1 && roots.every((root) => root.length > 2)) return true;
  return roots.every(
    (root) =>
      (rootTable.weightByRoot.get(root) ?? 0) >= (MIN_WEIGHT_BY_ROOT_LENGTH[root.length] ?? 1),
  );
}

/** True when `text` is a word of a gloss, or a form of one. */
function isEnglishWordOrForm(text: string, lexicon: Lexicon): boolean {
  const words = [text, ...proposeBaseWords(text).map(({ lemma }) => lemma)];
  return /^[a-z]+$/.test(text) && words.some((word) => lexicon.isEnglishWord(word));
}

/** Returns null unless an Esperanto reading of `query` is one word made of known morphemes. */
export async function analyzeWord(
  dictionaryRepo: DictionaryRepo,
  query: SearchQuery,
): Promise<WordAnalysis | null> {
  const { searchIndex } = dictionaryRepo;
  for (const { language, spelling: word } of query.readings) {
    const ending = findEnding(word);
    if (language !== "eo" || !ending) continue;
    if (word.length > MAX_WORD_LENGTH || !hasOnlyEsperantoLetters(word)) continue;
    if (isEnglishWordOrForm(word, searchIndex.lexicon)) return null;

    const rootTable = await dictionaryRepo.loadRootTable([word]);
    const morphemes = tokenizeText(word, rootTable);
    if (!isPlausibleSplit(morphemes, rootTable)) continue;

    const stemParts = getStemParts(morphemes);
    return {
      parts: await explainMorphemes(dictionaryRepo, morphemes),
      ending,
      lemma: joinMorphemes(stemParts) + ending.lemmaEnding,
      closestEntries: await findClosestEntries(searchIndex, stemParts, ending.lemmaEnding),
    };
  }
  return null;
}

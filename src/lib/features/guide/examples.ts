import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { DictEntry } from "@/src/lib/database/entry";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import { foldSpelling } from "@/src/lib/esperanto/normalization";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { explainMorphemes, summarizeMeanings } from "@/src/lib/search/morpheme-meanings";

export interface Example {
  word: string;
  morphemes: Morpheme[];
  /** Unset when the word is not a headword. */
  entry?: DictEntry;
  /** The first sense of `entry`, or else `meaningSummary`. */
  meaning: string;
  /** A sum such as "sell + place". */
  meaningSummary: string;
}

export type GetExample = (word: string) => Example;

/** Tokenizes and looks up `words`, and returns a getter for their examples. */
export async function loadExamples(
  dictionaryRepo: DictionaryRepo,
  words: readonly string[],
): Promise<GetExample> {
  const rootTable = await dictionaryRepo.loadRootTable(words);
  const hits = await dictionaryRepo.searchIndex.findExactHits({ eo: words.map(foldSpelling) });
  const entries = await dictionaryRepo.getEntries(hits.map(({ entryId }) => entryId));
  const examples = await Promise.all(
    words.map(async (word): Promise<Example> => {
      const morphemes = tokenizeText(word, rootTable);
      const entry = entries.find(({ eo }) => eo === word);
      const meaningSummary = summarizeMeanings(await explainMorphemes(dictionaryRepo, morphemes));
      return { word, morphemes, entry, meaning: entry?.en[0] ?? meaningSummary, meaningSummary };
    }),
  );

  return (word) => {
    const example = examples.find((candidate) => candidate.word === word);
    if (!example) throw new Error(`"${word}" is not among the loaded example words`);
    return example;
  };
}

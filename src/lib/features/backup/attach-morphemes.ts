import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";

/** Adds to each item the morphemes of its headword, by the roots of the current dictionary. */
export async function attachMorphemes<Item extends { eo: string }>(
  dictionaryRepo: DictionaryRepo,
  items: readonly Item[],
): Promise<(Item & { morphemes: Morpheme[] })[]> {
  const rootTable = await dictionaryRepo.loadRootTable(items.map(({ eo }) => eo));
  return items.map((item) => ({ ...item, morphemes: tokenizeText(item.eo, rootTable) }));
}

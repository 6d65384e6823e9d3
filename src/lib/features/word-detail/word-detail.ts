import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import { toDictEntryRef, type Entry, type EntryRef, type Root } from "@/src/lib/database/entry";
import { getEntry, type Repositories } from "@/src/lib/database/repositories";
import { findFunctionWord } from "@/src/lib/esperanto/function-words";
import { foldSpelling } from "@/src/lib/esperanto/normalization";
import { listFamilyRoots } from "@/src/lib/esperanto/root-families";
import { listLinkedCustomEntries } from "@/src/lib/features/root-family/root-family";
import { explainMorphemes, type ExplainedMorpheme } from "@/src/lib/search/morpheme-meanings";

export interface LinkedPart extends ExplainedMorpheme {
  /** The dictionary's entry for this affix or ending, if it has one. */
  affixEntryRef: EntryRef | null;
}

export interface WordDetail {
  entry: Entry;
  parts: LinkedPart[];
  /** `entryCount` includes linked custom entries. */
  familyRoots: Root[];
}

/** Lists how the headword of a part may be spelled, best first. A preposition has no hyphen. */
function listAffixSpellings({ text, kind }: ExplainedMorpheme): string[] {
  const affix = text.toLowerCase();
  if (kind === "prefix") {
    return findFunctionWord(affix)?.role === "prefix" ? [affix] : [`${affix}-`];
  }
  if (kind === "suffix") return [`-${affix}-`, `-${affix}a`];
  return kind === "ending" ? [`-${affix}`] : [];
}

async function linkParts(dictionaryRepo: DictionaryRepo, entry: Entry): Promise<LinkedPart[]> {
  const parts = await explainMorphemes(dictionaryRepo, entry.morphemes);
  const hits = await dictionaryRepo.searchIndex.findExactHits({
    eo: parts.flatMap(listAffixSpellings).map(foldSpelling),
  });
  return parts.map((part) => {
    const [entryRef] = listAffixSpellings(part)
      .flatMap((spelling) => hits.filter((hit) => hit.spelling === spelling))
      .map(({ entryId }) => toDictEntryRef(entryId));
    return { ...part, affixEntryRef: entryRef && entryRef !== entry.entryRef ? entryRef : null };
  });
}

/** A custom entry's link decides its family. A dictionary compound has one for each root. */
async function getEntryRoots(dictionaryRepo: DictionaryRepo, entry: Entry): Promise<Root[]> {
  if (entry.isCustom) return dictionaryRepo.getRoots([entry.rootId]);
  const rootTexts = listFamilyRoots(entry.morphemes, entry.pos);
  return [...(await dictionaryRepo.getRootsByText(rootTexts)).values()];
}

async function loadFamilyRoots(repositories: Repositories, entry: Entry): Promise<Root[]> {
  const roots = await getEntryRoots(repositories.dictionaryRepo, entry);
  return Promise.all(
    roots.map(async (root) => {
      const customEntries = await listLinkedCustomEntries(repositories, root.id);
      return { ...root, entryCount: root.entryCount + customEntries.length };
    }),
  );
}

export async function loadWordDetail(
  repositories: Repositories,
  entryRef: EntryRef,
): Promise<WordDetail | null> {
  const entry = await getEntry(repositories, entryRef);
  if (!entry) return null;
  return {
    entry,
    parts: await linkParts(repositories.dictionaryRepo, entry),
    familyRoots: await loadFamilyRoots(repositories, entry),
  };
}

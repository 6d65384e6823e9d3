import { toDictEntryRef, type DictEntry, type Root } from "@/src/lib/database/entry";
import { decodeMorphemes } from "@/src/lib/database/morpheme-codec";
import { createSearchIndex, type SearchIndex } from "@/src/lib/database/search-index/search-index";
import type { SqlReader } from "@/src/lib/database/sql-connection";
import { selectTuples } from "@/src/lib/database/sql-statements";
import type { Transitivity } from "@/src/lib/esperanto/conjugation";
import type { PartOfSpeech } from "@/src/lib/esperanto/part-of-speech";
import type { RootTable } from "@/src/lib/esperanto/stem-splitter";
import type { SqlValue } from "@/src/lib/platform/adapters";
import { GLOSS_SEPARATOR } from "./dictionary-schema";
import {
  findRoots,
  listRetiredRootIds,
  listRootTextsByPrefix,
  loadRootTable,
} from "./root-queries";

export interface DictionaryRepo {
  searchIndex: SearchIndex;
  /** Skips ids that do not exist. */
  getEntries(ids: readonly number[]): Promise<DictEntry[]>;
  /** Lists the entries that contain the root, most common first. */
  listRootFamily(rootId: number): Promise<DictEntry[]>;
  /** `dayNumber` counts days from any fixed date. */
  getWordOfTheDay(dayNumber: number): Promise<DictEntry | null>;
  /** Keeps the order of `ids` and skips unknown ones. A retired root gives its replacement. */
  getRoots(ids: readonly (number | null)[]): Promise<Root[]>;
  /** Maps each text that exists to its root. A retired root maps to its replacement. */
  getRootsByText(texts: readonly string[]): Promise<Map<string, Root>>;
  /** Lists `prefix` itself if it is a root, then the roots with the largest families. */
  listRootTextsByPrefix(prefix: string, limit: number): Promise<string[]>;
  /** Lists the ids of the roots that were merged into `rootId`. */
  listRetiredRootIds(rootId: number): Promise<number[]>;
  /** Loads the part of the root table that `tokenizeText` needs for `texts`. */
  loadRootTable(texts: readonly string[]): Promise<RootTable>;
}

const ENTRY_COLUMNS =
  "entry.id, eo, eoNorm, en, pos, rootId, morphemes, isVerb, isCommon, transitivity";

type EntryTuple = [
  id: number,
  eo: string,
  eoNorm: string,
  en: string,
  pos: PartOfSpeech,
  rootId: number | null,
  morphemes: string,
  isVerb: number,
  isCommon: number,
  transitivity: Transitivity | null,
];

function toDictEntry(tuple: EntryTuple): DictEntry {
  const [id, eo, eoNorm, en, pos, rootId, morphemes, isVerb, isCommon, transitivity] = tuple;
  return {
    isCustom: false,
    id,
    entryRef: toDictEntryRef(id),
    eo,
    eoNorm,
    en: en.split(GLOSS_SEPARATOR),
    pos,
    rootId,
    morphemes: decodeMorphemes(eo, morphemes),
    isVerb: isVerb === 1,
    isCommon: isCommon === 1,
    transitivity,
  };
}

const ENTRIES_BY_ID = "json_each(?) AS ids CROSS JOIN entry ON entry.id = ids.value";
const ENTRIES_BY_ROOT = `(
  SELECT entry.* FROM family_member JOIN entry ON entry.id = entryId
  WHERE family_member.rootId = ? ORDER BY rank
) AS entry`;
const ENTRY_BY_DAY = `word_of_the_day JOIN entry ON entry.id = entryId
  WHERE dayIndex = ? % (SELECT count(*) FROM word_of_the_day)`;

export function createDictionaryRepo(reader: SqlReader): DictionaryRepo {
  async function selectEntries(source: string, parameter: SqlValue): Promise<DictEntry[]> {
    const tuples = await selectTuples<EntryTuple>(reader, ENTRY_COLUMNS, source, [parameter]);
    return tuples.map(toDictEntry);
  }

  function getEntries(ids: readonly number[]): Promise<DictEntry[]> {
    return selectEntries(ENTRIES_BY_ID, JSON.stringify(ids));
  }

  return {
    searchIndex: createSearchIndex(
      reader,
      async (ids) => new Map((await getEntries(ids)).map((entry) => [entry.id, entry])),
    ),
    getEntries,
    listRootFamily: (rootId) => selectEntries(ENTRIES_BY_ROOT, rootId),
    getWordOfTheDay: async (dayNumber) => (await selectEntries(ENTRY_BY_DAY, dayNumber))[0] ?? null,
    getRoots: async (ids) => [...(await findRoots(reader, "id", ids)).values()],
    getRootsByText: (texts) => findRoots(reader, "text", texts),
    listRootTextsByPrefix: (prefix, limit) => listRootTextsByPrefix(reader, prefix, limit),
    listRetiredRootIds: (rootId) => listRetiredRootIds(reader, rootId),
    loadRootTable: (texts) => loadRootTable(reader, texts),
  };
}

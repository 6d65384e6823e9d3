import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { typeText } from "@/scripts/type-text";
import { searchEntries } from "@/src/lib/search/search-entries";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { sqlite } from "./sqlite";

/** Opens repositories over a dictionary of `[headword, glosses]` rows. `fields` is `SourceData`. */
export async function createRepositoriesWith(rows, { weightByRoot = {}, ...fields } = {}) {
  const { bytes } = await createDictionaryFile(sqlite, {
    entries: rows.map(([headword, glosses], index) => ({
      id: index + 1,
      headword,
      glosses: glosses.split(" | "),
    })),
    roots: Object.entries(weightByRoot).map(([root, weight], index) => ({
      id: index + 1,
      root,
      weight,
      meaning: "",
      replacementRootId: null,
    })),
    exceptionByStem: new Map(),
    firstEntryIdByEnglish: new Map(),
    frequentForms: [],
    wordOfTheDayExclusions: new Set(),
    ...fields,
  });
  return openRepositories(sqlite, bytes);
}

/** Types `text` key by key. Returns the search response and the text that the field shows. */
export async function searchText(repositories, text, mode = "merged", conversion = "auto") {
  const input = typeText(text, createTextConverter(repositories, { conversion, context: mode }));
  return { ...input, ...(await searchEntries(repositories, { ...input, mode, conversion })) };
}

export async function searchHeadwords(repositories, text, mode, conversion) {
  const { results } = await searchText(repositories, text, mode, conversion);
  return results.map(({ entry }) => entry.eo);
}

export function formatSegments(morphemes) {
  return morphemes.map(({ text }) => text).join("-");
}

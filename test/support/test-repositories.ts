import once from "lodash/once";
import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { createRootTable } from "@/scripts/dictionary/source-roots";
import { openRepositories } from "@/scripts/sqlite/open-repositories";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { FIXTURE_SOURCE } from "@/test/fixtures/dictionary-source";
import { sqlite } from "./sqlite";

export const getFixtureDictionary = once(() => createDictionaryFile(sqlite, FIXTURE_SOURCE));

/** The real repositories over in-memory SQLite: the fixture dictionary and no user data. */
export async function createTestRepositories() {
  return openRepositories(sqlite, (await getFixtureDictionary()).bytes);
}

const FIXTURE_ROOT_TABLE = createRootTable(FIXTURE_SOURCE.roots, FIXTURE_SOURCE.exceptionByStem);
let recordCount = 0;

export function createCustomEntryRecord({ eo = "memeo", ...fields } = {}) {
  recordCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(recordCount).padStart(12, "0")}`,
    eo,
    en: ["meme"],
    pos: inferPartOfSpeech(eo),
    rootId: null,
    note: null,
    morphemes: tokenizeText(eo, FIXTURE_ROOT_TABLE),
    createdAt: "2026-01-01T12:00:00.000Z",
    updatedAt: "2026-01-01T12:00:00.000Z",
    ...fields,
  };
}

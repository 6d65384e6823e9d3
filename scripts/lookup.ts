// Types each line of standard input into the app's search and prints one JSON line for it.
import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import type { Repositories } from "@/src/lib/database/repositories";
import { searchEntries } from "@/src/lib/search/search-entries";
import { SEARCH_MODES, type SearchMode } from "@/src/lib/search/search-query";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { runCommand } from "./run-command";
import { openRepositories } from "./sqlite/open-repositories";
import { typeText } from "./type-text";

interface LookupOutput {
  fieldText: string;
  headwords: string[];
  segments: string[];
  suggestions: string[];
  elapsedMs: number;
}

async function runQuery(
  repositories: Repositories,
  mode: SearchMode,
  query: string,
): Promise<LookupOutput> {
  const conversion = "auto";
  const input = typeText(query, createTextConverter(repositories, { conversion, context: mode }));
  const startTime = performance.now();
  const response = await searchEntries(repositories, { ...input, mode, conversion });
  const elapsedMs = performance.now() - startTime;

  const { results, analysis, suggestions } = response;
  const entries = results.map(({ entry }) => entry);
  const listedEntries = entries.length > 0 ? entries : (analysis?.closestEntries ?? []);
  const morphemes = entries.find(({ eo }) => eo === input.fieldText)?.morphemes ?? analysis?.parts;
  return {
    fieldText: input.fieldText,
    headwords: listedEntries.map(({ eo }) => eo),
    segments: morphemes?.map(({ text }) => text) ?? [],
    suggestions,
    elapsedMs: Number(elapsedMs.toFixed(2)),
  };
}

runCommand(async () => {
  const { values } = parseArgs({ options: { mode: { type: "string", default: "merged" } } });
  const mode = SEARCH_MODES.find((searchMode) => searchMode === values.mode);
  if (!mode) throw new Error(`--mode is "${values.mode}", expected ${SEARCH_MODES.join(" or ")}`);

  const repositories = await openRepositories(await initializeSqlite());
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(await runQuery(repositories, mode, query)));
  }
});

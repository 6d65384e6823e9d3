// Builds the dictionary asset from data/ unless it is current. Writes only to standard error.
import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createDictionaryFile } from "./dictionary/create-dictionary-file";
import { FREQUENCY_LIST_PATH, readSourceData } from "./dictionary/source-data";
import {
  DATA_DIRECTORY,
  DICTIONARY_MANIFEST_PATH,
  DICTIONARY_PATH,
  GENERATED_DIRECTORY,
} from "./paths";
import { runCommand } from "./run-command";

/** A phone stores the file twice: in the app package and extracted. */
const MAX_BYTE_COUNT = 18_000_000;
const INPUT_DIRECTORIES = [
  DATA_DIRECTORY,
  "scripts/dictionary",
  "scripts/sqlite",
  "src/lib/database",
  "src/lib/esperanto",
];

function computeInputHash(): string {
  const hash = createHash("sha256").update(readFileSync(FREQUENCY_LIST_PATH));
  for (const directory of INPUT_DIRECTORIES) {
    const filePaths = readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((filePath) => /\.(ts|tsv)$/.test(filePath) && !filePath.includes(".test."))
      .sort();
    for (const filePath of filePaths) hash.update(readFileSync(join(directory, filePath)));
  }
  return hash.digest("hex");
}

function isDictionaryCurrent(inputHash: string): boolean {
  return (
    existsSync(DICTIONARY_PATH) &&
    existsSync(DICTIONARY_MANIFEST_PATH) &&
    readFileSync(DICTIONARY_MANIFEST_PATH, "utf8").includes(inputHash)
  );
}

function reportProgress(message: string): void {
  console.error(`[dictionary ${process.uptime().toFixed(1)} s] ${message}`);
}

runCommand(async () => {
  const inputHash = computeInputHash();
  if (isDictionaryCurrent(inputHash)) return;

  reportProgress(`Reading ${DATA_DIRECTORY}/`);
  const source = readSourceData(DATA_DIRECTORY);
  const sqlite = await initializeSqlite();
  const { bytes, dataVersion } = await createDictionaryFile(sqlite, source, reportProgress);
  if (bytes.length > MAX_BYTE_COUNT) {
    throw new Error(`The dictionary has ${bytes.length} bytes; the limit is ${MAX_BYTE_COUNT}`);
  }

  // The manifest is written last, so an interrupted build never counts as current.
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  rmSync(DICTIONARY_MANIFEST_PATH, { force: true });
  writeFileSync(DICTIONARY_PATH, bytes);
  const manifest = { dataVersion, entryCount: source.entries.length, inputHash };
  writeFileSync(DICTIONARY_MANIFEST_PATH, JSON.stringify(manifest));
  reportProgress(`Wrote ${DICTIONARY_PATH}: ${bytes.length} bytes, dataVersion ${dataVersion}`);
});

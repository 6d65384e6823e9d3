import { createHash } from "node:crypto";
import { readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { createDictionaryFile } from "@/scripts/dictionary/create-dictionary-file";
import { deserializeDatabase } from "@/scripts/sqlite/wasm-driver";
import { getDictionaryFileName } from "@/src/lib/database/dictionary/dictionary-file";
import { USER_DATABASE_FILE_NAME } from "@/src/lib/database/user-data/user-database";
import { FIXTURE_SOURCE } from "@/test/fixtures/dictionary-source";
import { sqlite } from "@/test/support/sqlite";
import { searchHeadwords } from "@/test/support/test-dictionary";
import { getFixtureDictionary } from "@/test/support/test-repositories";
import { installWithUserData, launchDatabases } from "./installation";
import { createNodeDatabaseFiles } from "./node-database-files";

const PAGE_SIZE = 4096;

let files;
let bundledBytes;
let copyFileName;
let copyPath;
let expectedDirectoryState;

async function readDirectoryState() {
  const fileNames = await files.listFileNames();
  return Object.fromEntries(
    fileNames.map((fileName) => [fileName, hashFile(files.getPath(fileName))]),
  );
}

function hashFile(filePath) {
  return createHash("sha256").update(readFileSync(filePath)).digest("hex");
}

/** Returns the bundled bytes with the first page of `tableName` overwritten. */
function corruptTable(tableName) {
  const database = deserializeDatabase(sqlite, bundledBytes);
  const pageNumber = database.selectValue(
    "SELECT rootpage FROM sqlite_schema WHERE name = ?",
    tableName,
  );
  database.close();
  return Buffer.from(bundledBytes).fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

beforeEach(async () => {
  files = createNodeDatabaseFiles(await getFixtureDictionary());
  bundledBytes = files.bundledDictionary.bytes;
  copyFileName = getDictionaryFileName(files.bundledDataVersion);
  copyPath = files.getPath(copyFileName);
  await installWithUserData(files);
  expectedDirectoryState = await readDirectoryState();
  jest.spyOn(files, "copyBundledDictionary");
});
afterEach(() => files.deleteDirectory());

test("a first launch leaves one dictionary copy and the user database", async () => {
  expect(await files.listFileNames()).toEqual([copyFileName, USER_DATABASE_FILE_NAME]);
});

test("an intact copy is not extracted again", async () => {
  await (await launchDatabases(files)).verifyDictionary();
  expect(files.copyBundledDictionary).not.toHaveBeenCalled();
});

test.each([
  ["missing", () => rmSync(copyPath)],
  ["empty", () => truncateSync(copyPath, 0)],
  ["truncated in its header", () => truncateSync(copyPath, 50)],
  ["truncated by one page", () => truncateSync(copyPath, bundledBytes.length - PAGE_SIZE)],
  ["no database", () => writeFileSync(copyPath, "text".repeat(PAGE_SIZE))],
  [
    "outdated",
    async () => {
      const source = { ...FIXTURE_SOURCE, entries: FIXTURE_SOURCE.entries.slice(0, 3) };
      writeFileSync(copyPath, (await createDictionaryFile(sqlite, source)).bytes);
    },
  ],
])("launch replaces a copy that is %s and keeps user data", async (_state, damageCopy) => {
  await damageCopy();
  expect(await searchHeadwords(await launchDatabases(files), "puppy")).toEqual(["hundido"]);
  expect(await readDirectoryState()).toEqual(expectedDirectoryState);
});

describe("a copy that is corrupt in the middle", () => {
  test("is replaced by the integrity check", async () => {
    writeFileSync(copyPath, corruptTable("family_member"));
    await (await launchDatabases(files)).verifyDictionary();
    expect(await readDirectoryState()).toEqual(expectedDirectoryState);
  });

  test.each(["term", "eo_term_by_key", "eo_words_data", "en_words_config", "en_trigrams_idx"])(
    "is replaced once when concurrent searches read the corrupt table %s",
    async (tableName) => {
      writeFileSync(copyPath, corruptTable(tableName));
      const databases = await launchDatabases(files);
      const searches = ["puppy", "ŝip"].map((text) => searchHeadwords(databases, text));
      expect(await Promise.all(searches)).toEqual([["hundido"], ["ŝipo"]]);
      expect(files.copyBundledDictionary).toHaveBeenCalledTimes(1);
      expect(await readDirectoryState()).toEqual(expectedDirectoryState);
    },
  );

  test("is reported as a dictionary failure when its replacement fails", async () => {
    writeFileSync(copyPath, corruptTable("term"));
    files.copyBundledDictionary.mockRejectedValue(new Error("ENOSPC"));
    const onDictionaryFailure = jest.fn();
    const databases = await launchDatabases(files, { onDictionaryFailure });
    await databases.verifyDictionary();
    expect(onDictionaryFailure.mock.calls).toMatchObject([[{ failure: "dictionary" }]]);
    await expect(searchHeadwords(databases, "puppy")).rejects.toThrow("ENOSPC");
    expect(files.copyBundledDictionary).toHaveBeenCalledTimes(1);
  });

  test("leaves no connection open when the databases close during its replacement", async () => {
    writeFileSync(copyPath, corruptTable("term"));
    const databases = await launchDatabases(files);
    let closePromise;
    files.copyBundledDictionary.mockImplementationOnce(async (fileName) => {
      closePromise = databases.close();
      writeFileSync(files.getPath(fileName), bundledBytes);
    });
    await databases.verifyDictionary();
    await closePromise;
    expect(files.openConnectionCount).toBe(0);
  });
});

function injectCopyFault(bytes, error) {
  files.copyBundledDictionary.mockImplementationOnce(async (fileName) => {
    writeFileSync(files.getPath(fileName), bytes);
    if (error) throw error;
  });
}

describe.each([
  [
    "runs out of space",
    () => injectCopyFault(bundledBytes.subarray(0, PAGE_SIZE), new Error("ENOSPC")),
  ],
  ["writes a truncated file", () => injectCopyFault(bundledBytes.subarray(0, -PAGE_SIZE))],
  ["writes a corrupt file", () => injectCopyFault(corruptTable("family_member"))],
  [
    "is interrupted before the move",
    () => jest.spyOn(files, "moveFile").mockRejectedValueOnce(new Error("Interrupted")),
  ],
])("an extraction that %s", (_fault, injectFault) => {
  let startupError;
  beforeEach(async () => {
    injectFault();
    startupError = await launchDatabases(files, { extractedDataVersion: 0 }).catch(
      (error) => error,
    );
  });

  test("fails startup with no open connection and no copy under the final name", async () => {
    expect(startupError.failure).toBe("dictionary");
    expect(files.openConnectionCount).toBe(0);
    expect(await files.listFileNames()).not.toContain(copyFileName);
  });

  test("succeeds on retry, with no temporary file left and user data kept", async () => {
    expect(await searchHeadwords(await launchDatabases(files), "puppy")).toEqual(["hundido"]);
    expect(await readDirectoryState()).toEqual(expectedDirectoryState);
  });
});

test("a query after close rejects and does not replace the copy", async () => {
  const databases = await launchDatabases(files);
  await databases.close();
  await expect(databases.dictionaryRepo.getEntries([1])).rejects.toThrow("closed");
  expect(files.copyBundledDictionary).not.toHaveBeenCalled();
});

import { appendFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readSourceData } from "./source-data";

const LINES_BY_FILE_NAME = {
  "espdic.tsv": [
    "id\theadword\tglosses",
    "1\thundo\tdog | hound",
    "2\tmanĝi\tto feed | eat",
    "3\tkatto\tcta",
  ],
  "additions.tsv": ["id\theadword\tglosses"],
  "corrections.tsv": ["id\theadword\tglosses\treason"],
  "core-vocabulary.tsv": ["id\theadword\tmainSenses\ttransitivity"],
  "first-translations.tsv": ["english\theadword"],
  "roots.tsv": [
    "id\troot\tweight\tmeaning\treplacementRootId",
    "1\thund\t5\t\t",
    "2\thundid\t1\t\t1",
  ],
  "segmentation-exceptions.tsv": ["stem\tsegmentation"],
  "word-of-the-day-exclusions.tsv": ["rootOrHeadword"],
};

let dataDirectory;
beforeEach(() => {
  dataDirectory = mkdtempSync(join(tmpdir(), "vortero-data-"));
  for (const [fileName, lines] of Object.entries(LINES_BY_FILE_NAME)) {
    writeFileSync(join(dataDirectory, fileName), `${lines.join("\n")}\n`);
  }
});
afterEach(() => rmSync(dataDirectory, { recursive: true }));

function readWithRow(fileName, row) {
  appendFileSync(join(dataDirectory, fileName), row);
  return readSourceData(dataDirectory);
}

test.each([
  ["espdic.tsv", "4\tmuso", "expected 3 columns, found 2"],
  ["espdic.tsv", "4\tmuso\tmouse\t", "expected 3 columns, found 4"],
  ["espdic.tsv", "four\tmuso\tmouse", "id: expected a positive integer"],
  ["espdic.tsv", "0\tmuso\tmouse", "id: expected a positive integer"],
  ["espdic.tsv", "4\t?\tmouse", "headword: expected at least one letter"],
  ["espdic.tsv", "4\tmuso\t", "glosses: a gloss is empty"],
  ["espdic.tsv", "4\tmuso\tmouse | ", "glosses: a gloss is empty"],
  ["additions.tsv", "1\tmuso\tmouse", 'id "1" repeats'],
  ["additions.tsv", "4\thundo\tdog", 'headword "hundo" repeats'],
  ["additions.tsv", "4\thundo \tdog", "headword: expected NFC"],
  ["additions.tsv", "4\tmang\u0302o\tmeal", "headword: expected NFC"],
  ["corrections.tsv", "9\tmuso\tmouse\ttypo", "no entry has id 9"],
  ["corrections.tsv", "3\tkato\t\ttypo", "headword and glosses must both be set"],
  ["corrections.tsv", "3\tkato\tcat\t", "reason:"],
  ["corrections.tsv", "3\thundo\tdog\ttypo", 'headword "hundo" repeats'],
  ["core-vocabulary.tsv", "1\tkato\tcat\t", 'no entry has id 1 and headword "kato"'],
  ["core-vocabulary.tsv", "2\tmanĝi\tto eat\tsometimes", "transitivity:"],
  ["first-translations.tsv", "cat\thundo", 'no entry has headword "hundo" and gloss "cat"'],
  ["roots.tsv", "1\tkat\t1\t\t", 'id "1" repeats'],
  ["roots.tsv", "3\thund\t1\t\t", 'root "hund" repeats'],
  ["roots.tsv", "3\tmangx\t1\t\t", "root: expected Esperanto letters"],
  ["roots.tsv", "3\tKat\t1\t\t", "root:"],
  ["roots.tsv", `3\t${"a".repeat(25)}\t1\t\t`, "root:"],
  ["roots.tsv", "3\tkat\t\t\t", "weight:"],
  ["roots.tsv", "3\tkat\t1\t\t9", "replacementRootId 9 names no active root"],
  ["roots.tsv", "3\tkat\t1\t\t2", "replacementRootId 2 names no active root"],
  ["segmentation-exceptions.tsv", "hundet\thund'eg", 'segmentation does not spell "hundet"'],
  ["segmentation-exceptions.tsv", "katid\tkat'id", "segmentation is no valid sequence"],
])("rejects in %s the row %j with its file and line", (fileName, row, message) => {
  const lineNumber = LINES_BY_FILE_NAME[fileName].length + 1;
  expect(() => readWithRow(fileName, row)).toThrow(`${fileName}:${lineNumber}: ${message}`);
});

test("rejects a row that is not UTF-8", () => {
  const row = Buffer.from("4\tkafejo\tcafé", "latin1");
  expect(() => readWithRow("additions.tsv", row)).toThrow("additions.tsv:2: invalid UTF-8");
});

test("rejects a header with other columns", () => {
  writeFileSync(join(dataDirectory, "additions.tsv"), "id\tglosses\theadword\n");
  expect(() => readSourceData(dataDirectory)).toThrow(
    "additions.tsv:1: expected the columns id, headword, glosses",
  );
});

test("reads a file with a byte order mark, CRLF and trailing empty lines", () => {
  const expected = readSourceData(dataDirectory).entries;
  const text = `\ufeff${LINES_BY_FILE_NAME["espdic.tsv"].join("\r\n")}\r\n\r\n`;
  writeFileSync(join(dataDirectory, "espdic.tsv"), text);
  expect(readSourceData(dataDirectory).entries).toEqual(expected);
});

test("an addition becomes an entry", () => {
  const { entries } = readWithRow("additions.tsv", "100\tblogo\tblog | weblog");
  expect(entries.at(-1)).toMatchObject({ id: 100, headword: "blogo", glosses: ["blog", "weblog"] });
});

test("a correction replaces an entry and keeps its id", () => {
  const { entries } = readWithRow("corrections.tsv", "3\tkato\tcat\ttypo");
  expect(entries.slice(2)).toMatchObject([{ id: 3, headword: "kato", glosses: ["cat"] }]);
});

test("an empty correction withdraws an entry", () => {
  const { entries } = readWithRow("corrections.tsv", "2\t\t\tduplicate");
  expect(entries.map(({ id }) => id)).toEqual([1, 3]);
});

test("the core vocabulary puts the main senses first", () => {
  const { entries } = readWithRow("core-vocabulary.tsv", "2\tmanĝi\tto eat\t");
  expect(entries[1]).toMatchObject({ glosses: ["to eat", "to feed"], mainSenseCount: 1 });
});

test("the core vocabulary sets transitivity", () => {
  const { entries } = readWithRow("core-vocabulary.tsv", "2\tmanĝi\tto eat\ttransitive");
  expect(entries[1].transitivity).toBe("transitive");
});

test("a first translation maps an English word to an entry id", () => {
  const { firstEntryIdByEnglish } = readWithRow("first-translations.tsv", "feed\tmanĝi");
  expect(firstEntryIdByEnglish).toEqual(new Map([["feed", 2]]));
});

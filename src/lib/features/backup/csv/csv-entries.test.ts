import { getRootId } from "@/test/fixtures/dictionary-source";
import { createTestRepositories } from "@/test/support/test-repositories";
import { readWordList } from "./csv-entries";
import { readCsvTable } from "./csv-table";

async function readText(text) {
  return readWordList((await createTestRepositories()).dictionaryRepo, text);
}

test.each([
  ["commas", "Esperanto,English\nĉefo,boss; chief\nluksa,deluxe"],
  ["semicolons", 'Esperanto;English\nĉefo;"boss; chief"\nluksa;deluxe'],
  ["tabs", "Esperanto\tEnglish\nĉefo\tboss; chief\nluksa\tdeluxe"],
  ["mixed line breaks", "eo,en\r\nĉefo,boss; chief\rluksa,deluxe\n"],
  ["no header", "ĉefo,boss; chief\nluksa,deluxe"],
  ["no header and semicolons", 'ĉefo;"boss; chief"\nluksa;deluxe'],
  ["no header and English first", "boss; chief,ĉefo\ndeluxe,luksa"],
  ["no header and the part of speech second", "ĉefo,n.,boss; chief\nluksa,Adjective,deluxe"],
  ["no header and numbered rows", "1,ĉefo,boss; chief\n2,luksa,deluxe"],
  [
    "a reordered uppercase header",
    "MEANINGS,PART_OF_SPEECH,WORD\nboss; chief,,ĉefo\ndeluxe,ADJ,luksa",
  ],
  ["a title", "My words; week 1; new\n\nEsperanto,English\nĉefo,boss; chief\nluksa,deluxe"],
  ["empty rows and cells", "\n,,\neo,en,\nĉefo,boss; chief,\n  \n,,\nluksa,deluxe,,\n"],
  ["a repeated header", "eo,en\nĉefo,boss; chief\neo,en\nluksa,deluxe"],
  ["a column per meaning", "Word,Meaning 1,Meaning 2\nĉefo,boss,chief\nluksa,deluxe"],
  ["a line per meaning", 'ĉefo,"boss\nchief"\nluksa,deluxe'],
  ["spaces around quoted cells", ' "ĉefo" , "boss; chief" \nluksa, "deluxe" '],
  ["X-system spelling", "cxefo,boss; chief\nluksa,deluxe"],
  ["combining accents", "c\u0302efo,boss; chief\nluksa,deluxe"],
])("reads a file with %s", async (_, text) => {
  expect(await readText(text)).toMatchObject({
    entries: [
      { eo: "ĉefo", en: ["boss", "chief"], pos: "noun", rootId: null, note: null },
      { eo: "luksa", en: ["deluxe"], pos: "adj", rootId: null, note: null },
    ],
    rejectedRows: [],
  });
});

test.each([
  ["kuko;cake, pie", { eo: "kuko", en: ["cake, pie"] }],
  ["kuko,cake; pie", { eo: "kuko", en: ["cake", "pie"] }],
  ["kuko\tcake, pie", { eo: "kuko", en: ["cake, pie"] }],
  ["vorto,word", { eo: "vorto", en: ["word"] }],
  ["substantivo,noun", { eo: "substantivo", en: ["noun"] }],
  ["kuko,cake,from Linux club", { en: ["cake"], note: "from Linux club" }],
  ["kuko,cake,cafe\u0301\u00a0talk", { note: "café talk" }],
  ["estro,boss,,ĉef,Formal", { rootId: getRootId("ĉef"), note: "Formal" }],
  ["eo,en,Type,Part of speech\nkuko,cake,food,other", { pos: "other" }],
  ["eo,en,root\nestro,boss,Cxef-", { rootId: getRootId("ĉef") }],
])("reads %j as %j", async (text, expectedEntry) => {
  expect((await readText(text)).entries).toMatchObject([expectedEntry]);
});

test.each([
  ["memeo,", "Add at least one meaning."],
  [",meme", "Enter the Esperanto word."],
  ["wifio,wifi", "Use only Esperanto letters"],
  [`${"a".repeat(61)},long`, "Use at most 60 characters."],
  ["memeo,meme,thing", "“thing” isn’t a part of speech."],
  ["memeo,meme,noun,zzz", "The dictionary has no root “zzz”."],
  ["memeo,meme,noun,,slang,online", "“online” is past the last column."],
])("rejects the row %j", async (row, expectedReason) => {
  expect(await readText(`eo,en,pos,root,note\n${row}\nkuko,cake`)).toMatchObject({
    entries: [{ eo: "kuko" }],
    rejectedRows: [{ row: { firstLine: 2 }, reason: expect.stringContaining(expectedReason) }],
  });
});

test("counts titles, empty rows and quoted line breaks as lines", async () => {
  const text = 'Title\r\n\r\neo,en,note\r\nkuko,cake,"one\r\ntwo\nthree"\r\n\r\nmemeo,';
  expect(await readText(text)).toMatchObject({
    entries: [{ row: { firstLine: 4, lastLine: 6 } }],
    rejectedRows: [{ row: { firstLine: 8 } }],
  });
});

test.each(['eo,en\nkuko,"cake\nmemeo,meme', 'eo,en\nkuko,"cake\nmemeo,"meme"\nteo,tea'])(
  "refuses the unclosed quote in %j",
  async (text) => {
    const title = "Check the quotation marks on line 2";
    await expect(readText(text)).rejects.toMatchObject({ title });
  },
);

test("names the columns that hold text and are not imported", () => {
  const table = readCsvTable("eo,en,Tags,Level,\nkuko,cake,food,,extra");
  expect(table.ignoredColumnNames).toEqual(["Tags", "column 5"]);
});

test.each(["", "\n,,\n", "Esperanto,English\n"])("refuses %j, which has no words", async (text) => {
  await expect(readText(text)).rejects.toMatchObject({ title: "This file has no words" });
});

test("accepts 50,000 rows below a title and a header", () => {
  expect(readCsvTable(`Title\neo,en\n${"teo,tea\n".repeat(50_000)}`).rows).toHaveLength(50_000);
});

test("refuses 50,001 rows", () => {
  expect(() => readCsvTable("teo,tea\n".repeat(50_001))).toThrow("up to 50,000 rows");
});

test("refuses a row of more than 100,000 characters", async () => {
  const text = `eo,en\nteo,${"tea;".repeat(25_000)}`;
  await expect(readText(text)).rejects.toMatchObject({ title: "Line 2 is too long" });
});

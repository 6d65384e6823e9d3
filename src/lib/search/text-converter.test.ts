import { typeText } from "@/scripts/type-text";
import { createRepositoriesWith } from "@/test/support/test-dictionary";
import { createCustomEntryRecord } from "@/test/support/test-repositories";
import { createTextConverter } from "./text-converter";

let repositories;
beforeEach(async () => {
  repositories = await createRepositoriesWith([
    ["ĉu", "whether"],
    ["ŝi", "she"],
    ["ŝipo", "ship"],
    ["ĉirkaŭ", "around"],
    ["ĉashundo", "hound"],
    ["ĉefstrato", "main street"],
    ["kuiristo", "chef"],
    ["kontanto", "cash"],
    ["preĝejo", "parish church"],
    ["smokingo", "tuxedo"],
    ["najbaro", "neighbor"],
  ]);
});

function getFieldText(keys) {
  const convertText = createTextConverter(repositories, { conversion: "auto", context: "merged" });
  return typeText(keys, convertText).fieldText;
}

test.each(["church", "Churches", "she", "ships", "chefs", "tuxedo", "tuxedos", "neighbours"])(
  "keeps the English word %s when it is typed key by key",
  (word) => {
    expect(getFieldText(word)).toBe(word);
  },
);

test.each([
  ["chu", "ĉu"],
  ["Shipojn", "Ŝipojn"],
  ["chefstrato", "ĉefstrato"],
  ["chirkauh", "ĉirkaŭ"],
  ["chirkau", "ĉirkau"],
  ["cxashundo", "ĉashundo"],
  ["chu shi havas shipon?", "ĉu ŝi havas ŝipon?"],
])("shows the keys %j as %j", (keys, expected) => {
  expect(getFieldText(keys)).toBe(expected);
});

test("converts an H pair once a custom headword has it", async () => {
  expect(getFieldText("emoghioj")).toBe("emoghioj");
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord({ eo: "emoĝio" })]);
  expect(getFieldText("emoghioj")).toBe("emoĝioj");
});

test("keeps every keystroke when the lexicon throws", () => {
  repositories.dictionaryRepo.searchIndex.lexicon.startsEnglishWord = () => {
    throw new Error("disk I/O error");
  };
  expect(getFieldText("cxu")).toBe("ĉu");
});

import { addCustomEntry, getEntryRow, openWord, tapButton } from "@/e2e/support/actions";

function createWordScene(name, headword, expectedText = "How it is built", buttonName) {
  return {
    name,
    expectedText,
    async interact(page) {
      await openWord(page, headword);
      if (buttonName) await tapButton(page, buttonName);
    },
  };
}

async function openCustomWord(page) {
  await addCustomEntry(page, {
    headword: "memeo",
    gloss: "meme",
    root: "mem",
    note: "Heard at the youth congress.",
  });
  await getEntryRow(page, "memeo").tap();
}

export const WORD_SCENES = [
  createWordScene("word-detail", "malsanulejo", "How it is built", "Add to favorites"),
  createWordScene("word-compound-verb", "partopreni"),
  createWordScene("word-affix", "-ej-"),
  createWordScene("word-longest", "otorinolaringologiisto"),
  createWordScene("word-longest-phrase", "Unua Epistolo de la Apostolo Paŭlo al la Tesalonikanoj"),
  createWordScene("word-most-senses", "ekkapti"),
  { name: "word-not-found", expectedText: "Word not found", url: "/entry/d:0" },
  { name: "word-custom", expectedText: "Your entry", interact: openCustomWord },
  {
    name: "word-delete-dialog",
    expectedText: "Delete “memeo”?",
    async interact(page) {
      await openCustomWord(page);
      await tapButton(page, "Delete");
    },
  },
  createWordScene("root-family", "sana", "Nouns", /^Root family/),
  createWordScene("root-family-largest", "reto", "Nouns", /^Root family/),
  createWordScene("conjugation", "manĝi", "Active participles", "Conjugation"),
  createWordScene("conjugation-intransitive", "iri", "Active participles", "Conjugation"),
  createWordScene("conjugation-longest", "malsuprenrigardi", "Active participles", "Conjugation"),
];

import { getTextField, searchRootPicker, tapButton } from "@/e2e/support/actions";
import { failStorageWrites } from "@/e2e/support/faults";

function createTapScene(name, url, buttonName, expectedText) {
  return { name, url, expectedText, interact: (page) => tapButton(page, buttonName) };
}

export const FORM_SCENES = [
  { name: "editor-new", expectedText: "New entry", url: "/editor" },
  createTapScene("editor-error", "/editor?headword=memeo", "Save", "Add at least one meaning."),
  createTapScene(
    "editor-warning",
    "/editor?headword=hundo&gloss=pooch",
    "Add another meaning",
    /already has this word/,
  ),
  createTapScene("editor-part-of-speech-sheet", "/editor", /^Part of speech/, "Adverb"),
  createTapScene("editor-root-sheet", "/editor?headword=korbateto", /^Root family/, "Suggested"),
  {
    name: "editor-root-search",
    expectedText: "memor-",
    url: "/editor",
    interact: (page) => searchRootPicker(page, "mem"),
  },
  {
    name: "editor-discard-dialog",
    expectedText: "Discard changes?",
    url: "/editor",
    async interact(page) {
      await getTextField(page, "Esperanto word").fill("Ĥaoso");
      await tapButton(page, "Cancel");
    },
  },
  {
    name: "editor-failed-save",
    expectedText: /Couldn’t save this entry/,
    url: "/editor?headword=memeo&gloss=meme",
    async interact(page) {
      await getTextField(page, "Note").fill("Heard at the youth congress.");
      await failStorageWrites(page);
      await tapButton(page, "Save");
    },
  },
  { name: "settings", expectedText: "Appearance", url: "/settings" },
  createTapScene("settings-sheet", "/settings", /^Input conversion/, "X only"),
];

import { addFavorites, getTextField, openTab, tapPracticeButton } from "@/e2e/support/actions";
import { failStorageWrites } from "@/e2e/support/faults";

const READER_TEXT =
  "Hieraŭ ni promenis tra la arbaro kaj ekvidis belan ĉielarkon. La hundidetoj de Kate kuris antaŭ ni ĝis la fermita pordo.";

function createReaderScene(name, expectedText, word) {
  return {
    name,
    expectedText,
    url: `/shared-text?text=${encodeURIComponent(READER_TEXT)}`,
    interact: word && ((page) => page.getByRole("link", { name: word }).tap()),
  };
}

function createPracticeScene(name, expectedText, buttonNames, finishScene) {
  return {
    name,
    expectedText,
    async interact(page) {
      await addFavorites(page, ["ekvidi", "vendejo"]);
      await openTab(page, "Favorites");
      for (const buttonName of ["Start", ...buttonNames]) await tapPracticeButton(page, buttonName);
      await finishScene?.(page);
    },
  };
}

const FIRST_CARD_STEPS = ["Start round", "Show answer", /^Again/];
const ROUND_STEPS = [...FIRST_CARD_STEPS, "Show answer", /^Easy/];

export const STUDY_SCENES = [
  { name: "reader-empty", expectedText: "Try a sample", url: "/reader" },
  {
    name: "reader-too-long",
    expectedText: /Remove .* to continue/,
    url: "/reader",
    interact: (page) => getTextField(page, "Esperanto text").fill(`${READER_TEXT} `.repeat(170)),
  },
  createReaderScene("reader-text", /Tap any word/),
  createReaderScene("reader-word-sheet", "Open entry", "ekvidis"),
  createReaderScene("reader-other-readings", "Other readings", "fermita"),
  createReaderScene("reader-built-from-parts", "Closest entries", "hundidetoj"),
  createReaderScene("reader-unknown-word", "Not in the dictionary", "Kate"),
  { name: "practice-empty", expectedText: "No words to practice", url: "/practice" },
  createPracticeScene("practice-setup", "Ready to practice", []),
  createPracticeScene("practice-front", "Show answer", ["Start round"]),
  createPracticeScene("practice-back", /^sell \+ place/, [...FIRST_CARD_STEPS, "Show answer"]),
  createPracticeScene(
    "practice-failed-write",
    /Couldn’t save this grade/,
    ["Start round", "Show answer"],
    async (page) => {
      await failStorageWrites(page);
      await tapPracticeButton(page, /^Good/);
    },
  ),
  createPracticeScene("practice-summary", "Round complete", ROUND_STEPS),
  createPracticeScene("practice-nothing-due", "Nothing is due", [...ROUND_STEPS, "Keep going"]),
];

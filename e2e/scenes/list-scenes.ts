import {
  addCustomEntry,
  addFavorites,
  getEntryRow,
  openTab,
  openWord,
  swipeLeft,
  tapButton,
} from "@/e2e/support/actions";

const DAY_MS = 24 * 60 * 60 * 1000;

async function openFavorites(page) {
  await addFavorites(page, ["vendejo", "ekvidi", "ŝati", "bedaŭrinde", "ĝardeno", "ĉielarko"]);
  await openTab(page, "Favorites");
}

async function viewWords(page, headwords) {
  for (const headword of headwords) {
    await openWord(page, headword);
    await tapButton(page, "Back");
  }
}

export const LIST_SCENES = [
  { name: "favorites-empty", expectedText: "No favorites yet", url: "/favorites" },
  { name: "favorites", expectedText: "6 words", interact: openFavorites },
  {
    name: "favorites-undo-snackbar",
    expectedText: "Undo",
    async interact(page) {
      await openFavorites(page);
      await swipeLeft(page, getEntryRow(page, "ĝardeno"));
    },
  },
  {
    name: "favorites-clear-dialog",
    expectedText: "Clear all favorites?",
    async interact(page) {
      await openFavorites(page);
      await tapButton(page, "Clear all");
    },
  },
  { name: "history-empty", expectedText: "No history yet", url: "/history" },
  {
    name: "history",
    expectedText: "Yesterday",
    prepare: (page) => page.clock.setSystemTime(Date.now() - DAY_MS),
    async interact(page) {
      await viewWords(page, ["arbaro", "ŝlosilo", "gepatroj"]);
      await page.clock.setSystemTime(Date.now());
      await viewWords(page, ["tranĉilo", "manĝi", "malsanulejo"]);
      await openTab(page, "History");
    },
  },
  {
    name: "history-off",
    expectedText: "Turn on",
    async interact(page) {
      await viewWords(page, ["arbaro"]);
      await tapButton(page, "Settings");
      await page.getByRole("switch", { name: "Keep history" }).tap();
      await page.getByRole("switch", { name: "Morpheme colors" }).tap();
      await tapButton(page, "Back");
      await openTab(page, "History");
    },
  },
  { name: "custom-entries-empty", expectedText: "Add your own words", url: "/custom" },
  {
    name: "custom-entries",
    expectedText: "2 words",
    async interact(page) {
      await addCustomEntry(page, { headword: "memeo", gloss: "meme" });
      await addCustomEntry(page, { headword: "korbateto", gloss: "love at first text" });
    },
  },
];

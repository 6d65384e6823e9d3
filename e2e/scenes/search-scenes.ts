import {
  addCustomEntry,
  getSearchField,
  launchApp,
  openTab,
  openWord,
  tapButton,
} from "@/e2e/support/actions";
import {
  corruptUserDatabase,
  failDictionaryCopy,
  failNextRender,
  stallDictionaryCopy,
} from "@/e2e/support/faults";

function createQueryScene(name, query, expectedText) {
  return { name, expectedText, url: `/search?q=${encodeURIComponent(query)}` };
}

export const SEARCH_SCENES = [
  {
    name: "startup-loading",
    expectedText: "Preparing the dictionary…",
    prepare: stallDictionaryCopy,
  },
  {
    name: "startup-dictionary-error",
    expectedText: "The dictionary didn’t open",
    prepare: failDictionaryCopy,
  },
  {
    name: "startup-user-data-error",
    expectedText: "Your saved words didn’t open",
    async prepare(page) {
      await launchApp(page);
      await corruptUserDatabase(page);
    },
  },
  { name: "page-not-found", expectedText: "Page not found", url: "/no-such-page" },
  {
    name: "render-error",
    expectedText: "Something went wrong",
    async interact(page) {
      await getSearchField(page).waitFor();
      await failNextRender(page);
      await tapButton(page, "Settings");
    },
  },
  {
    name: "read-error",
    expectedText: "This didn’t load",
    async interact(page) {
      await page.getByText("Try a search").waitFor();
      await corruptUserDatabase(page);
      await openTab(page, "Favorites");
    },
  },
  { name: "search-first-launch", expectedText: "Try a search" },
  {
    name: "search-recent",
    expectedText: "Recent",
    async interact(page) {
      for (const headword of ["ĉefo", "gepatroj", "tranĉilo", "manĝi", "malsanulejo"]) {
        await openWord(page, headword);
        await tapButton(page, "Back");
      }
      await getSearchField(page).clear();
      await getSearchField(page).blur();
    },
  },
  {
    name: "search-results",
    expectedText: /at first text/,
    async interact(page) {
      await addCustomEntry(page, { headword: "korbateto", gloss: "love at first text" });
      await launchApp(page);
      await getSearchField(page).fill("love");
    },
  },
  createQueryScene("search-inflected", "mangxis", "past tense of manĝi"),
  createQueryScene("search-built-from-parts", "hundidetojn", "Built from parts"),
  createQueryScene("search-suggestions", "freind", "Did you mean"),
  createQueryScene("search-sentence", "mi amas mian hundon", "Read word by word"),
];

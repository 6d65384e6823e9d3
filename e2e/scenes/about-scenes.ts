import { tapButton } from "@/e2e/support/actions";

const HEADLINE_BY_PAGE_ID = {
  "search-modes": "One field, two languages",
  typing: "Any keyboard will do",
  reader: "Tap as you read",
  "morpheme-colors": "Words come in parts",
  "root-families": "One root, many words",
  "custom-entries": "Add what’s missing",
  practice: "Make words stick",
  backups: "Keep a copy",
  affixes: "Parts to build with",
  correlatives: "45 words, one pattern",
};

export const ABOUT_SCENES = [
  { name: "guide", expectedText: "Finding words", url: "/guide" },
  ...Object.entries(HEADLINE_BY_PAGE_ID).map(([pageId, expectedText]) => ({
    name: `guide-${pageId}`,
    expectedText,
    url: `/guide/${pageId}`,
  })),
  {
    name: "guide-morpheme-colors-off",
    expectedText: "Morpheme colors are off",
    url: "/settings",
    async interact(page) {
      await page.getByRole("switch", { name: "Morpheme colors" }).tap();
      await tapButton(page, "Guide");
      await tapButton(page, /^Morpheme colors, /);
    },
  },
  { name: "guide-not-found", expectedText: "Page not found", url: "/guide/unknown" },
  { name: "attribution", expectedText: "Built on open work", url: "/attribution" },
  {
    name: "attribution-link-failure",
    expectedText: "Couldn’t open this link. Try again.",
    url: "/attribution",
    async interact(page) {
      await page.evaluate("window.open = undefined");
      await page.getByRole("link", { name: "CC BY 3.0 license" }).tap();
    },
  },
  { name: "licenses", expectedText: "@babel/runtime", url: "/attribution/licenses" },
  {
    name: "license",
    expectedText: "MIT AND OFL-1.1",
    url: "/attribution/license?packageName=@expo-google-fonts/literata",
  },
  {
    name: "license-not-found",
    expectedText: "Page not found",
    url: "/attribution/license?packageName=unknown",
  },
  { name: "privacy", expectedText: "Your words stay yours", url: "/privacy" },
];

import { screen, within } from "@testing-library/react-native";
import { AFFIXES } from "@/src/lib/esperanto/affixes";
import { LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import { FONTS } from "@/src/lib/theme/typography";
import {
  launchApp,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  SEARCH_FIELD_LABEL,
} from "@/test/support/render-app";

test.each([
  ["Search modes", "One field, two languages"],
  ["X and H typing", "Any keyboard will do"],
  ["Reader", "Tap as you read"],
  ["Morpheme colors", "Words come in parts"],
  ["Root families", "One root, many words"],
  ["Custom entries", "Add what’s missing"],
  ["Practice", "Make words stick"],
  ["Backups", "Keep a copy"],
  ["Affixes", "Parts to build with"],
  ["Correlatives", "45 words, one pattern"],
])("opens the page %s from the index", async (title, headline) => {
  await launchApp({ url: "/guide" });
  await pressControl(new RegExp(`^${title}, `));
  expect(screen.getByRole("heading", { name: headline })).toBeOnTheScreen();
});

test.each(["/", "/settings"])("opens the Guide from %s", async (url) => {
  await launchApp({ url });
  await pressControl("Guide");
  expect(screen.getByRole("heading", { name: "Finding words" })).toBeOnTheScreen();
});

test("shows the not-found state for an unknown page", async () => {
  await launchApp({ url: "/guide/unknown" });
  expect(screen.getByRole("heading", { name: "Page not found" })).toBeOnTheScreen();
});

test("loads a page on Retry after a failed read", async () => {
  const { faults } = await launchApp({ url: "/guide" });
  faults.read = true;
  await pressControl(/^Root families, /);
  faults.read = false;
  await pressControl("Retry");
  expect(listShownHeadwords()).toContain("malsana");
});

test("sets bold text in the bold font family", async () => {
  await launchApp({ url: "/guide/search-modes" });
  expect(screen.getByText("Default mode")).toHaveStyle({ fontFamily: FONTS.sansBold });
});

test("lists both spellings of each accented letter", async () => {
  await launchApp({ url: "/guide/typing" });
  expect(screen.getAllByLabelText(/^For ., type .x or .h$/)).toHaveLength(6);
  expect(screen.getByLabelText("For ŭ, type ux or uh")).toBeOnTheScreen();
});

test("colors each part of an example by its kind", async () => {
  await launchApp({ url: "/guide/morpheme-colors" });
  const word = within(screen.getByLabelText("malsanulejo"));
  expect(word.getByText("mal")).toHaveStyle({ color: LIGHT_PALETTE.prefix });
  expect(word.getByText("san")).toHaveStyle({ color: LIGHT_PALETTE.accent });
  expect(word.getByText("ej")).toHaveStyle({ color: LIGHT_PALETTE.suffix });
  expect(word.getByText("o")).toHaveStyle({ color: LIGHT_PALETTE.ending });
});

test("explains plain examples when morpheme colors are off", async () => {
  await launchApp({ url: "/settings" });
  await pressControl("Morpheme colors", "switch");
  await pressControl("Guide");
  await pressControl(/^Morpheme colors, /);
  expect(screen.getByText("Morpheme colors are off")).toBeOnTheScreen();
});

test("opens the entry of an example", async () => {
  await launchApp({ url: "/guide/root-families" });
  await pressEntryRow("malsana");
  expect(screen.getByRole("heading", { name: "malsana" })).toBeOnTheScreen();
});

test("finds an English example query while Search is in EO → EN mode", async () => {
  await launchApp();
  await pressControl("EO → EN", "radio");
  await pressControl("Guide");
  await pressControl(/^Search modes, /);
  await pressControl("mice");
  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue("mice");
  expect(listShownHeadwords()).toEqual(["muso"]);
});

test.each([
  ["reader", "Open the Reader", "Try a sample"],
  ["custom-entries", "Add a word", "New entry"],
  ["practice", "Open Practice", "No words to practice"],
  ["backups", "Back up or export", "Save a backup"],
  ["backups", "Restore or import", "Choose a file"],
])("follows the %s page’s link “%s”", async (pageId, linkLabel, expectedText) => {
  await launchApp({ url: `/guide/${pageId}` });
  await pressControl(linkLabel, "link");
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("lists every affix of the tokenizer with its meaning", async () => {
  await launchApp({ url: "/guide/affixes" });
  expect(screen.getAllByLabelText(/, (prefix|suffix), /)).toHaveLength(AFFIXES.length);
  expect(screen.getByLabelText("mal, prefix, opposite")).toBeOnTheScreen();
});

test.each([
  ["a listed example by its first sense", "lernejo, school"],
  ["an unlisted example by its parts", "katido, cat + offspring"],
])("explains %s", async (_description, expectedLabel) => {
  await launchApp({ url: "/guide/affixes" });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("lists the 45 correlatives with their meanings", async () => {
  await launchApp({ url: "/guide/correlatives" });
  expect(screen.getAllByLabelText(/^(k|t|ĉ|nen)?i[a-z]{1,2},/)).toHaveLength(45);
  expect(screen.getByLabelText("tiu, that one")).toBeOnTheScreen();
});

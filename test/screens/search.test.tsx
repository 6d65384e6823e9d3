import { fireEvent, screen, within } from "@testing-library/react-native";
import { LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import { FONTS } from "@/src/lib/theme/typography";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import {
  doubleTapControl,
  advanceTime,
  launchApp,
  listAlerts,
  listAnnouncements,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  replaceFieldText,
  SEARCH_FIELD_LABEL,
  typeIntoField,
} from "@/test/support/render-app";

function launchWithQuery(query, seed) {
  return launchApp({ url: `/search?q=${encodeURIComponent(query)}`, ...seed });
}

function getEntryRow(headword) {
  return screen.getByLabelText(new RegExp(`^${headword}, `));
}

describe("results", () => {
  test("lists both languages by tier, with badges, in the default Merged mode", async () => {
    await launchApp();
    await typeIntoField(SEARCH_FIELD_LABEL, "hundo");
    expect(screen.getByRole("radio", { name: "Merged" })).toBeChecked();
    expect(listShownHeadwords()).toEqual(["hundo", "boji", "ĉashundo"]);
    expect(within(getEntryRow("hundo")).getByText("EO")).toBeOnTheScreen();
    expect(within(getEntryRow("boji")).getByText("EN")).toBeOnTheScreen();
  });

  test.each([
    ["EO → EN", ["hundo", "ĉashundo"]],
    ["EN → EO", ["boji"]],
  ])("searches one language in %s mode", async (mode, expectedHeadwords) => {
    await launchWithQuery("hundo");
    await pressControl(mode, "radio");
    expect(listShownHeadwords()).toEqual(expectedHeadwords);
  });

  test("colors the morphemes of a row", async () => {
    await launchWithQuery("malsana");
    const row = within(getEntryRow("malsana"));
    expect(row.getByText("mal")).toHaveStyle({ color: LIGHT_PALETTE.prefix });
    expect(row.getByText("a")).toHaveStyle({ color: LIGHT_PALETTE.ending });
  });

  test("shows the matched sense first and in bold", async () => {
    await launchWithQuery("leader");
    const row = within(getEntryRow("ĉefo"));
    expect(row.getByText("leader, boss, chief")).toBeOnTheScreen();
    expect(row.getByText("leader")).toHaveStyle({ fontFamily: FONTS.sansBold });
  });

  test.each(["kat", "cat"])("ranks a custom entry first for %s, with a badge", async (query) => {
    await launchWithQuery(query, { customEntries: [{ eo: "katnjo", en: ["cat"] }] });
    expect(listShownHeadwords().slice(0, 2)).toEqual(["katnjo", "kato"]);
    expect(getEntryRow("katnjo")).toContainElement(screen.getByText("custom"));
  });

  test.each([
    ["mangxis", "manĝi", "past tense of manĝi"],
    ["mice", "muso", "plural of mouse"],
    ["memeojn", "memeo", "plural direct object form of memeo"],
  ])("says why %s matches %s", async (query, headword, expectedReason) => {
    await launchWithQuery(query, { customEntries: [{ eo: "memeo" }] });
    expect(within(getEntryRow(headword)).getByText(expectedReason)).toBeOnTheScreen();
  });

  test("ends a list of 100 results with a line that says so", async () => {
    const customEntries = [..."abcdefghijk"].flatMap((first) =>
      [..."abcdefghij"].map((second) => ({ eo: `zz${first}${second}` })),
    );
    await launchWithQuery("zza", { customEntries });
    expect(screen.queryByText(/^Showing the first/)).toBeNull();
    await replaceFieldText(SEARCH_FIELD_LABEL, "zz");
    expect(listAnnouncements().at(-1)).toBe("25 or more results");
    fireEvent.scroll(screen.getByLabelText(/^zzaa, /), {
      nativeEvent: { contentOffset: { y: 7000 } },
    });
    await advanceTime();
    expect(screen.getByText(/^Showing the first 100 matches\./)).toBeOnTheScreen();
  });

  test("announces the outcome of each search", async () => {
    await launchWithQuery("hundo");
    await replaceFieldText(SEARCH_FIELD_LABEL, "kato");
    await replaceFieldText(SEARCH_FIELD_LABEL, "qqq");
    expect(listAnnouncements()).toEqual(["3 results", "1 result", "No matches"]);
  });
});

describe("opening a result", () => {
  test("shows Word Detail and records the query in history", async () => {
    const { userDataRepo } = await launchWithQuery("cxef");
    await pressEntryRow("ĉefo");
    expect(screen.getByRole("heading", { name: "ĉefo" })).toBeOnTheScreen();
    expect(await userDataRepo.listHistory()).toMatchObject([
      { entryRef: getEntryRef("ĉefo"), query: "ĉef" },
    ]);
  });

  test("opens one screen for a double tap, and Back returns to the results", async () => {
    await launchWithQuery("kato");
    await doubleTapControl(/^kato, /);
    await pressControl("Back");
    expect(listShownHeadwords()).toEqual(["kato"]);
  });

  test("still shows the word when the history write fails", async () => {
    await launchWithQuery("kato", { faults: { write: true } });
    await pressEntryRow("kato");
    expect(screen.getByRole("heading", { name: "kato" })).toBeOnTheScreen();
    expect(listAlerts()).toEqual(["Couldn’t save this word to your history. Try again."]);
  });
});

describe("No matches", () => {
  test.each([
    { defaultMode: "merged", query: "memeo", headword: "memeo", gloss: "" },
    { defaultMode: "en_eo", query: "meme", headword: "", gloss: "meme" },
  ])("prefills the editor in $defaultMode mode", async ({ defaultMode, query, ...expected }) => {
    await launchWithQuery(query, { settings: { defaultMode } });
    await pressControl(`Add “${query}” as a custom entry`);
    expect(screen.getByLabelText("Esperanto word")).toHaveDisplayValue(expected.headword);
    expect(screen.getByLabelText("Meaning 1")).toHaveDisplayValue(expected.gloss);
  });

  test("explains an unlisted word by its parts and closest entries", async () => {
    await launchWithQuery("hundidetojn");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(screen.getByText("Built from parts")).toBeOnTheScreen();
    expect(screen.getByText("dog + offspring + small")).toBeOnTheScreen();
    expect(screen.getByText("noun, plural, direct object")).toBeOnTheScreen();
    expect(listShownHeadwords()).toEqual(["hundido", "hundeto", "hundo"]);
    expect(screen.getByLabelText("Add “hundideto” as a custom entry")).toBeOnTheScreen();
  });

  test("explains an unlisted word that occurs only inside a longer headword", async () => {
    await launchWithQuery("sanulo");
    expect(screen.getByText("healthy + person")).toBeOnTheScreen();
    expect(screen.getByText("Found inside")).toBeOnTheScreen();
    expect(listShownHeadwords()).toEqual(["malsanulo"]);
  });

  test("offers no analysis, suggestion or Reader for gibberish", async () => {
    await launchWithQuery("zrbtvo");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(screen.queryByText(/Built from parts|Did you mean|Read word by word/)).toBeNull();
  });

  test("recommends Merged in a split mode", async () => {
    await launchWithQuery("rainbow", { settings: { defaultMode: "eo_en" } });
    expect(screen.getByText(/switch to Merged/)).toBeOnTheScreen();
  });

  test.each([
    ["hospitl", "hospital", "malsanulejo"],
    ["lrenejo", "lernejo", "lernejo"],
  ])("corrects %s to %s through Did you mean", async (query, suggestion, expectedHeadword) => {
    await launchWithQuery(query);
    expect(screen.getByText("Did you mean")).toBeOnTheScreen();
    await pressControl(suggestion);
    expect(listShownHeadwords()).toEqual([expectedHeadword]);
  });

  test("opens a query of several words in the Reader", async () => {
    await launchWithQuery("mi vidis katojn");
    await pressControl("Read word by word");
    expect(screen.getByRole("link", { name: "katojn" })).toBeOnTheScreen();
  });

  test("does not offer the Reader for English words", async () => {
    await launchWithQuery("purple flying cats", { settings: { defaultMode: "en_eo" } });
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(screen.queryByText("Read word by word")).toBeNull();
  });
});

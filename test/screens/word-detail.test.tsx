import { screen, within } from "@testing-library/react-native";
import { LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import {
  doubleTapControl,
  launchApp,
  listAlerts,
  pressControl,
  pressEntryRow,
} from "@/test/support/render-app";
import { createCustomEntryRecord } from "@/test/support/test-repositories";

function launchWithWord(headword, seed) {
  return launchApp({ url: `/entry/${getEntryRef(headword)}`, ...seed });
}

describe("content", () => {
  test("colors the parts of malsanulejo and shows the legend", async () => {
    await launchWithWord("malsanulejo");
    const { prefix, accent, suffix, ending } = LIGHT_PALETTE;
    const colorByPart = { mal: prefix, san: accent, ul: suffix, ej: suffix, o: ending };
    const headword = within(screen.getByRole("heading", { name: "malsanulejo" }));
    for (const [part, color] of Object.entries(colorByPart)) {
      expect(headword.getByText(part)).toHaveStyle({ color });
    }
    expect(screen.getByLabelText(/^Legend/)).toHaveTextContent(/prefix.*root.*suffix.*ending/);
  });

  test("shows every sense", async () => {
    await launchWithWord("malsana");
    expect(screen.getByText("sick")).toBeOnTheScreen();
    expect(screen.getByText("ill")).toBeOnTheScreen();
  });

  test("shows the meaning of each part", async () => {
    await launchWithWord("malsana");
    expect(screen.getByLabelText("mal, prefix, opposite")).toBeOnTheScreen();
    expect(screen.getByLabelText("san, root, healthy")).toBeOnTheScreen();
    expect(screen.getByLabelText("a, ending, adjective")).toBeOnTheScreen();
  });

  test("shows the syllables, the stress and the IPA", async () => {
    await launchWithWord("ŝipo");
    expect(screen.getByLabelText("Syllables: stressed ŝi, po")).toHaveTextContent("ŝi·po");
    expect(screen.getByText("/ˈʃipo/", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ["hundo", 1],
    ["ĉashundo", 0],
  ])("%s has %i common mark", async (headword, expectedCount) => {
    await launchWithWord(headword);
    expect(screen.getByRole("heading", { name: headword })).toBeOnTheScreen();
    expect(screen.queryAllByText("common")).toHaveLength(expectedCount);
  });

  test("lists a stem without a known root as a part", async () => {
    const record = createCustomEntryRecord({ eo: "memeo" });
    await launchApp({ customEntries: [record], url: `/entry/c:${record.id}` });
    expect(screen.getByLabelText("meme, other, not in the dictionary")).toBeOnTheScreen();
  });

  test("shows a function word with its part of speech and no parts or links", async () => {
    await launchWithWord("kaj");
    expect(screen.getByText("conjunction")).toBeOnTheScreen();
    expect(screen.getByText("This word has no smaller parts.")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Root family|^Conjugation/)).toBeNull();
  });

  test.each([
    ["malsana", "san, root, healthy", "san-"],
    ["malsana", "mal, prefix, opposite", "mal-"],
    ["lernejo", "ej, suffix, place", "-ej-"],
    ["ĉielarko", "Root family (2 words), ĉiel-", "ĉiel-"],
  ])("on %s, the link “%s” opens %s", async (headword, linkLabel, expectedHeading) => {
    await launchWithWord(headword);
    await pressControl(linkLabel);
    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe("actions", () => {
  test("saves a favorite once, with haptic feedback, for a double tap on the star", async () => {
    const { adapters, userDataRepo } = await launchWithWord("kato");
    await doubleTapControl("Add to favorites");
    expect(screen.getByLabelText("Remove from favorites")).toBeOnTheScreen();
    expect(adapters.triggerHaptic).toHaveBeenCalledTimes(1);
    expect(await userDataRepo.listFavorites()).toMatchObject([{ entryRef: getEntryRef("kato") }]);
  });

  test.each([
    ["Add to favorites", []],
    ["Remove from favorites", ["kato"]],
  ])("keeps the star as stored when %s fails", async (label, favorites) => {
    await launchWithWord("kato", { favorites, faults: { write: true } });
    await pressControl(label);
    expect(listAlerts()).toEqual(["Couldn’t update your favorites. Try again."]);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test("shares the word and its senses once for a double tap", async () => {
    const { adapters } = await launchWithWord("hundo");
    await doubleTapControl("Share");
    expect(adapters.sharing.shareText.mock.calls).toEqual([["hundo: dog; hound"]]);
  });

  test("copies the word and its senses", async () => {
    const { adapters } = await launchWithWord("hundo");
    await pressControl("Copy");
    expect(adapters.sharing.writeClipboard).toHaveBeenCalledWith("hundo: dog; hound");
    expect(listAlerts()).toEqual(["Copied “hundo”"]);
  });

  test.each([
    ["Share", "shareText", "Couldn’t share this word. Try again."],
    ["Copy", "writeClipboard", "Couldn’t copy this word. Try again."],
  ])("reports a failure of %s", async (label, methodName, expectedAlert) => {
    const { adapters } = await launchWithWord("hundo");
    adapters.sharing[methodName].mockRejectedValue(new Error("Injected fault"));
    await pressControl(label);
    expect(listAlerts()).toEqual([expectedAlert]);
  });

  test("offers neither Edit nor Delete for a dictionary entry", async () => {
    await launchWithWord("hundo");
    expect(screen.getByLabelText("Copy")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Edit|Delete)$/)).toBeNull();
  });
});

describe("custom entry", () => {
  async function launchWithCustomEntry(faults) {
    const device = await launchApp({
      url: "/search?q=memeo",
      customEntries: [{ eo: "memeo", note: "Heard at a congress" }],
      faults,
    });
    await pressEntryRow("memeo");
    return device;
  }

  test("shows the custom badge and the note", async () => {
    await launchWithCustomEntry();
    expect(screen.getByText("custom")).toBeOnTheScreen();
    expect(screen.getByText("Heard at a congress")).toBeOnTheScreen();
  });

  test("is kept when the deletion is canceled", async () => {
    const { userDataRepo } = await launchWithCustomEntry();
    await pressControl("Delete");
    expect(screen.getByRole("heading", { name: "Delete “memeo”?" })).toBeOnTheScreen();
    await pressControl("Cancel");
    expect(await userDataRepo.listCustomEntries()).toHaveLength(1);
  });

  test("is deleted after the confirmation, which returns to the previous screen", async () => {
    const { userDataRepo } = await launchWithCustomEntry();
    await pressControl("Delete");
    await doubleTapControl("Delete");
    expect(await userDataRepo.listCustomEntries()).toEqual([]);
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(listAlerts()).toEqual(["Deleted “memeo”"]);
  });

  test("stays open when the deletion fails", async () => {
    await launchWithCustomEntry({ write: true });
    await pressControl("Delete");
    await pressControl("Delete");
    expect(listAlerts()).toEqual(["Couldn’t delete this entry. Try again."]);
    expect(screen.getByRole("heading", { name: "memeo" })).toBeOnTheScreen();
  });
});

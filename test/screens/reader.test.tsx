import { screen, within } from "@testing-library/react-native";
import { LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import {
  launchApp,
  listAlerts,
  listShownHeadwords,
  pressControl,
  replaceFieldText,
  typeIntoField,
  TAB_ROLE,
} from "@/test/support/render-app";

const TEXT_LABEL = "Esperanto text";

async function launchWithPastedText(text, seed) {
  const device = await launchApp({ url: "/reader", ...seed });
  device.adapters.sharing.readClipboard.mockResolvedValue(text);
  await pressControl("Paste");
  return device;
}

function listShownWords() {
  return screen.queryAllByRole("link").map(({ props }) => props.children);
}

function listUnknownWords() {
  return screen.queryAllByLabelText(/, unknown word$/).map(({ props }) => props.children);
}

describe("entering a text", () => {
  test("opens from Search without reading the clipboard", async () => {
    const { adapters } = await launchApp();
    await pressControl("Reader");
    expect(screen).toHavePathname("/reader");
    expect(adapters.sharing.readClipboard).not.toHaveBeenCalled();
  });

  test("shows the sample text", async () => {
    await launchApp({ url: "/reader" });
    await pressControl("Try a sample");
    expect(listShownWords()).toContain("ĉielarkon");
  });

  test("keeps the paragraphs and punctuation of a pasted text", async () => {
    await launchWithPastedText("“Kio?” — ŝi vidis.\n\nLa kato (1), la muso!");
    expect(screen.getByText("“Kio?” — ŝi vidis.")).toBeOnTheScreen();
    expect(screen.getByText("La kato (1), la muso!")).toBeOnTheScreen();
  });

  test("reads the X and H systems even when input conversion is off", async () => {
    await launchWithPastedText("Sxi manghas", { settings: { conversion: "off" } });
    expect(listShownWords()).toEqual(["Ŝi", "manĝas"]);
  });

  test("reads the changed text after Edit", async () => {
    await launchWithPastedText("La kato");
    await pressControl("Edit");
    await typeIntoField(TEXT_LABEL, "j");
    await pressControl("Read");
    expect(listShownWords()).toEqual(["La", "katoj"]);
  });

  test("restores a cleared text on Undo", async () => {
    await launchApp({ url: "/reader" });
    await replaceFieldText(TEXT_LABEL, "La kato");
    await pressControl("Clear");
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("");
    await pressControl("Undo");
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("La kato");
  });

  test("says when the clipboard has no text", async () => {
    await launchWithPastedText(" \n");
    expect(listAlerts()).toEqual(["There is no text to paste. Copy some first."]);
  });

  test("reports a failed clipboard read", async () => {
    const { adapters } = await launchApp({ url: "/reader" });
    adapters.sharing.readClipboard.mockRejectedValue(new Error("Injected fault"));
    await pressControl("Paste");
    expect(listAlerts()).toEqual(["Couldn’t read the clipboard. Try again."]);
  });

  test("reads a text of 20,000 characters", async () => {
    await launchWithPastedText("kato".padStart(20_000));
    expect(listShownWords()).toEqual(["kato"]);
  });

  test("keeps a text of 20,001 characters in the field and states the limit", async () => {
    const text = "a".repeat(20_001);
    await launchWithPastedText(text);
    expect(listAlerts()).toEqual([
      "The Reader takes up to 20,000 characters. Remove 1 character to continue.",
    ]);
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(text);
    expect(screen.getByRole("button", { name: "Read" })).toBeDisabled();
  });
});

describe("word sheet", () => {
  async function openWordSheet(word, seed) {
    const device = await launchWithPastedText(`La ${word}.`, seed);
    await pressControl(word, "link");
    return device;
  }

  test("shows the colored parts, the grammatical form and the senses", async () => {
    await openWordSheet("ekvidis");
    const word = within(screen.getByRole("heading", { name: "ekvidis" }));
    expect(word.getByText("ek")).toHaveStyle({ color: LIGHT_PALETTE.prefix });
    expect(word.getByText("is")).toHaveStyle({ color: LIGHT_PALETTE.ending });
    expect(screen.getByText("past tense of ekvidi")).toBeOnTheScreen();
    expect(screen.getByText("to catch sight of, to perceive")).toBeOnTheScreen();
  });

  test.each([
    ["Abelo iras.", "bee", "Abelo"],
    ["Kaj Abelo iras.", "Abel", "abelo"],
  ])("in “%s”, reads Abelo as %s and lists the other reading", async (text, sense, otherWord) => {
    await launchWithPastedText(text);
    await pressControl("Abelo", "link");
    expect(screen.getAllByText(sense)).not.toHaveLength(0);
    expect(screen.getByText("Other readings")).toBeOnTheScreen();
    expect(listShownHeadwords()).toEqual([otherWord]);
  });

  test("stars the dictionary form", async () => {
    const { userDataRepo } = await openWordSheet("katojn");
    await pressControl("Add to favorites");
    expect(await userDataRepo.listFavorites()).toMatchObject([{ entryRef: getEntryRef("kato") }]);
  });

  test("shows a failed write above the sheet", async () => {
    await openWordSheet("katojn", { faults: { write: true } });
    await pressControl("Add to favorites");
    expect(listAlerts()).toEqual(["Couldn’t update your favorites. Try again."]);
  });

  test("offers Retry after a failed lookup", async () => {
    const { faults } = await launchWithPastedText("katoj");
    faults.read = true;
    await pressControl("katoj", "link");
    faults.read = false;
    await pressControl("Retry");
    expect(screen.getByText("plural of kato")).toBeOnTheScreen();
  });

  test("keeps the text mounted, and so its scroll position, while an entry is open", async () => {
    await launchWithPastedText("La katoj");
    const wordElement = screen.getByText("katoj");
    await pressControl("katoj", "link");
    await pressControl("Open entry");
    expect(screen).toHavePathname(`/entry/${getEntryRef("kato")}`);
    await pressControl("Back");
    expect(wordElement).toBeVisible();
  });

  test("explains an unlisted word by its parts and closest entries", async () => {
    await openWordSheet("hundidetojn");
    expect(screen.getByText("dog + offspring + small")).toBeOnTheScreen();
    expect(listShownHeadwords()).toContain("hundido");
    expect(screen.getByLabelText("Add “hundideto” as a custom entry")).toBeOnTheScreen();
  });
});

describe("unknown words", () => {
  test("marks only the words that have neither an entry nor known parts", async () => {
    await launchWithPastedText("La hundidetoj kaj Kate vidis memeojn, l’ kor’, 'kato' kaj blorg.", {
      customEntries: [{ eo: "memeo" }],
    });
    expect(listUnknownWords()).toEqual(["Kate", "blorg"]);
  });

  test("stops marking a word after it is added as a custom entry", async () => {
    await launchWithPastedText("La blogo");
    await pressControl("blogo, unknown word", "link");
    await pressControl("Add “blogo” as a custom entry");
    await replaceFieldText("Meaning 1", "blog");
    await pressControl("Save");
    await pressControl("Search", TAB_ROLE);
    await pressControl("Reader");
    expect(listShownWords()).toEqual(["La", "blogo"]);
    expect(listUnknownWords()).toEqual([]);
  });
});

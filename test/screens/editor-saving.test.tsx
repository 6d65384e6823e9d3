import { screen } from "@testing-library/react-native";
import { getRootId } from "@/test/fixtures/dictionary-source";
import {
  doubleTapControl,
  launchApp,
  listAlerts,
  listAnnouncements,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  replaceFieldText,
  SEARCH_FIELD_LABEL,
  selectPickerValue,
  TAB_ROLE,
} from "@/test/support/render-app";

const HEADWORD_LABEL = "Esperanto word";
const VALID_ENTRY_URL = "/editor?headword=memeo&gloss=meme";

/** Returns the label of the text field that precedes the only alert. */
function getAlertFieldLabel() {
  const alert = screen.getByRole("alert");
  const elements = screen.root.findAll((node) => node === alert || node.type === "TextInput");
  return elements[elements.indexOf(alert) - 1].props["aria-label"];
}

describe("saving", () => {
  test("adds memeo with a root link to the empty list and to Search", async () => {
    const { userDataRepo } = await launchApp({ url: "/custom" });
    expect(screen.getByText("Add your own words")).toBeOnTheScreen();
    await pressControl("New entry");
    await replaceFieldText(HEADWORD_LABEL, "memeo");
    await replaceFieldText("Meaning 1", "meme");
    await pressControl("Root family, None");
    await replaceFieldText("Search roots", "kat");
    await pressControl("kat-, cat", "radio");
    await pressControl("Save");
    expect(screen).toHavePathname("/custom");
    expect(listShownHeadwords()).toEqual(["memeo"]);
    expect(await userDataRepo.listCustomEntries()).toMatchObject([{ rootId: getRootId("kat") }]);
    await pressControl("Search", TAB_ROLE);
    await replaceFieldText(SEARCH_FIELD_LABEL, "memeo");
    expect(screen.getByLabelText(/^memeo, noun, meme, custom/)).toBeOnTheScreen();
  });

  test("stores one tokenized entry for a double tap on Save", async () => {
    const { userDataRepo } = await launchApp({ url: "/editor?headword=katido&gloss=kitten" });
    await doubleTapControl("Save");
    expect(await userDataRepo.listCustomEntries()).toMatchObject([
      { morphemes: [{ text: "kat" }, { text: "id" }, { text: "o" }] },
    ]);
    expect(listAnnouncements()).toEqual(["Saved “katido”"]);
  });

  test("keeps the id and createdAt of an edited entry and returns to the list", async () => {
    const { userDataRepo } = await launchApp({ url: "/custom", customEntries: [{ eo: "memeo" }] });
    const [initialEntry] = await userDataRepo.listCustomEntries();
    await pressEntryRow("memeo");
    await pressControl("Edit");
    await replaceFieldText("Note", "Seen online");
    await pressControl("Save");
    expect(screen).toHavePathname("/custom");
    expect(await userDataRepo.listCustomEntries()).toEqual([
      { ...initialEntry, note: "Seen online", updatedAt: expect.stringMatching(/^2026-03-04/) },
    ]);
  });

  test("keeps the input when the disk is full, and saves it on the next attempt", async () => {
    const faults = { write: "database or disk is full" };
    const device = await launchApp({ url: "/editor?gloss=meme", faults });
    await replaceFieldText(HEADWORD_LABEL, "memeo");
    await pressControl("Save");
    expect(listAlerts()).toEqual(["Couldn’t save this entry. Free some space and try again."]);
    expect(screen.getByLabelText(HEADWORD_LABEL)).toHaveDisplayValue("memeo");
    expect(await device.userDataRepo.listCustomEntries()).toEqual([]);
    device.faults.write = false;
    await pressControl("Save");
    expect(listShownHeadwords()).toEqual(["memeo"]);
  });
});

describe("validation", () => {
  test.each([
    ["an empty headword", HEADWORD_LABEL, " ", "Enter the Esperanto word."],
    ["a headword of 61 characters", HEADWORD_LABEL, "a".repeat(61), "Use at most 60 characters."],
    ["a headword with a w", HEADWORD_LABEL, "wiki", "Use only Esperanto letters"],
    ["a missing gloss", "Meaning 1", " ", "Add at least one meaning."],
    ["a gloss of 201 characters", "Meaning 1", "a".repeat(201), "Use at most 200 characters."],
    ["a note of 1,001 characters", "Note", "a".repeat(1001), "Use at most 1,000 characters."],
  ])("rejects %s with an announced error at its field", async (_, label, text, expectedError) => {
    const { userDataRepo } = await launchApp({ url: VALID_ENTRY_URL });
    await replaceFieldText(label, text);
    await pressControl("Save");
    expect(listAlerts()).toEqual([expect.stringContaining(expectedError)]);
    expect(listAnnouncements()).toEqual(listAlerts());
    expect(getAlertFieldLabel()).toBe(label);
    expect(await userDataRepo.listCustomEntries()).toEqual([]);
  });

  test("removes each error as its field is corrected", async () => {
    await launchApp({ url: "/editor" });
    await pressControl("Save");
    await replaceFieldText(HEADWORD_LABEL, "memeo");
    expect(listAlerts()).toEqual(["Add at least one meaning."]);
    await replaceFieldText("Meaning 1", "meme");
    expect(listAlerts()).toEqual([]);
  });

  test("rejects a duplicate of a custom entry at the headword", async () => {
    const device = await launchApp({ url: VALID_ENTRY_URL, customEntries: [{ eo: "Memeo" }] });
    await pressControl("Save");
    expect(listAlerts()).toEqual(["You already have this word with this part of speech."]);
    expect(getAlertFieldLabel()).toBe(HEADWORD_LABEL);
    expect(await device.userDataRepo.listCustomEntries()).toHaveLength(1);
  });

  test("accepts a rejected duplicate with another part of speech", async () => {
    await launchApp({ url: VALID_ENTRY_URL, customEntries: [{ eo: "memeo" }] });
    await pressControl("Save");
    await selectPickerValue(/^Part of speech/, "Interjection");
    expect(listAlerts()).toEqual([]);
    await pressControl("Save");
    expect(screen.getAllByLabelText(/^memeo, /)).toHaveLength(2);
  });

  test("warns about a dictionary headword and still saves it", async () => {
    await launchApp({ url: VALID_ENTRY_URL });
    await replaceFieldText(HEADWORD_LABEL, "kato");
    expect(listAlerts()).toEqual([expect.stringContaining("The dictionary already has this word")]);
    await pressControl("Save");
    expect(listShownHeadwords()).toEqual(["kato"]);
  });

  test("does not warn about a headword that differs by a diacritic", async () => {
    await launchApp({ url: VALID_ENTRY_URL });
    await replaceFieldText(HEADWORD_LABEL, "sipo");
    expect(listAlerts()).toEqual([]);
  });
});

import { screen } from "@testing-library/react-native";
import { getRootId } from "@/test/fixtures/dictionary-source";
import {
  doubleTapControl,
  launchApp,
  navigateTo,
  pressControl,
  replaceFieldText,
  restartApp,
  selectPickerValue,
  typeIntoField,
} from "@/test/support/render-app";
import { triggerSystemBack } from "@/test/support/system-back";

const HEADWORD_LABEL = "Esperanto word";

function launchEditorForEntry(fields) {
  return launchApp({ url: "/editor?id=edited", customEntries: [{ id: "edited", ...fields }] });
}

describe("headword", () => {
  test.each([
    ["auto", "sxerchumo", "ŝerĉumo"],
    ["auto", "flughaveneto", "flughaveneto"],
    ["off", "sxerchumo", "sxerchumo"],
  ])("with conversion %s, shows %s as %s", async (conversion, typedText, expectedText) => {
    await launchApp({ url: "/editor", settings: { conversion } });
    await typeIntoField(HEADWORD_LABEL, typedText);
    expect(screen.getByLabelText(HEADWORD_LABEL)).toHaveDisplayValue(expectedText);
  });
});

describe("glosses", () => {
  test("saves the list after rows are added and removed, without its empty rows", async () => {
    const { userDataRepo } = await launchEditorForEntry({ en: ["meme", "joke"] });
    await pressControl("Add another meaning");
    await pressControl("Add another meaning");
    await replaceFieldText("Meaning 4", "fad");
    await pressControl("Remove meaning 1");
    await pressControl("Save");
    expect(await userDataRepo.listCustomEntries()).toMatchObject([{ en: ["joke", "fad"] }]);
  });

  test("keeps one row after a double tap on Remove", async () => {
    await launchEditorForEntry({ en: ["meme", "joke"] });
    await doubleTapControl("Remove meaning 1");
    expect(screen.getByLabelText("Meaning 1")).toHaveDisplayValue("joke");
    expect(screen.queryByLabelText(/^Remove meaning/)).toBeNull();
  });

  test("offers no row beyond the 20th", async () => {
    await launchEditorForEntry({ en: Array.from({ length: 19 }, (_, index) => `gloss ${index}`) });
    await pressControl("Add another meaning");
    expect(screen.getByLabelText("Meaning 20")).toBeOnTheScreen();
    expect(screen.queryByText("Add another meaning")).toBeNull();
    expect(screen.getByText("An entry can have up to 20 meanings.")).toBeOnTheScreen();
  });
});

describe("part of speech", () => {
  test("follows the ending of the headword", async () => {
    await launchApp({ url: "/editor?headword=gugli" });
    expect(screen.getByLabelText("Part of speech, Verb")).toBeOnTheScreen();
    await replaceFieldText(HEADWORD_LABEL, "gugla");
    expect(screen.getByLabelText("Part of speech, Adjective")).toBeOnTheScreen();
  });

  test("stays as the user picked it", async () => {
    await launchApp({ url: "/editor" });
    await selectPickerValue(/^Part of speech/, "Interjection");
    await replaceFieldText(HEADWORD_LABEL, "mojosa");
    expect(screen.getByLabelText("Part of speech, Interjection")).toBeOnTheScreen();
  });

  test("stays as stored when the headword of an existing entry changes", async () => {
    await launchEditorForEntry({ eo: "mojose", pos: "interj" });
    await replaceFieldText(HEADWORD_LABEL, "mojosa");
    expect(screen.getByLabelText("Part of speech, Interjection")).toBeOnTheScreen();
  });
});

describe("root picker", () => {
  function listRootChoices() {
    return screen.queryAllByRole("radio").map(({ props }) => props.accessibilityLabel);
  }

  test("offers recently opened roots, then the roots of the headword", async () => {
    const device = await launchApp({ url: `/root/${getRootId("san")}` });
    await restartApp(device, "/editor?headword=katido");
    await pressControl("Root family, None");
    expect(listRootChoices()).toEqual(["None", "san-, healthy", "kat-, cat"]);
  });

  test.each(["cxiel", "sky"])("finds the root ĉiel- for %s", async (query) => {
    await launchApp({ url: "/editor" });
    await pressControl("Root family, None");
    await typeIntoField("Search roots", query);
    await pressControl("ĉiel-, sky", "radio");
    expect(screen.getByLabelText("Root family, ĉiel- (sky)")).toBeOnTheScreen();
  });

  test("says when no root matches", async () => {
    await launchApp({ url: "/editor" });
    await pressControl("Root family, None");
    await replaceFieldText("Search roots", "zzz");
    expect(screen.getByText(/^No root matches/)).toBeOnTheScreen();
  });

  test("removes the link with None", async () => {
    const { userDataRepo } = await launchEditorForEntry({ rootId: getRootId("kat") });
    await selectPickerValue("Root family, kat- (cat)", "None");
    await pressControl("Save");
    expect(await userDataRepo.listCustomEntries()).toMatchObject([{ rootId: null }]);
  });
});

describe.each([
  ["Cancel", () => pressControl("Cancel")],
  ["system back", triggerSystemBack],
  ["a search link", () => navigateTo("/search?q=kato")],
])("leaving by %s", (_, leaveEditor) => {
  async function leaveChangedEditor() {
    const device = await launchApp({ url: "/editor?headword=memeo" });
    await replaceFieldText("Meaning 1", "meme");
    await leaveEditor();
    return device;
  }

  test("does not ask when only the prefilled text is there", async () => {
    await launchApp({ url: "/editor?headword=memeo" });
    await leaveEditor();
    expect(screen).toHavePathname("/");
  });

  test("keeps the input on Keep editing", async () => {
    await leaveChangedEditor();
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Meaning 1")).toHaveDisplayValue("meme");
  });

  test("closes the editor without saving on Discard", async () => {
    const { userDataRepo } = await leaveChangedEditor();
    await pressControl("Discard");
    expect(screen).toHavePathname("/");
    expect(await userDataRepo.listCustomEntries()).toEqual([]);
  });
});

import { fireEvent, screen } from "@testing-library/react-native";
import { DARK_PALETTE } from "@/src/lib/theme/palettes";
import { getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import {
  advanceTime,
  doubleTapControl,
  launchApp,
  listAlerts,
  listAnnouncements,
  listShownHeadwords,
  navigateTo,
  pressControl,
  pressEntryRow,
  replaceFieldText,
  restartApp,
  SEARCH_FIELD_LABEL,
  TAB_ROLE,
} from "@/test/support/render-app";
import { suspendReads } from "@/test/support/seeded-device";
import { triggerSystemBack } from "@/test/support/system-back";
import { createTestDevice } from "@/test/support/test-device";

describe("startup failures", () => {
  test.each([
    ["The dictionary didn’t open", "dictionaryOpen", true],
    ["Your saved words didn’t open", "userDatabaseOpen", true],
    ["Your device is out of space", "userDatabaseOpen", "database or disk is full"],
  ])("“%s” stays until Retry succeeds", async (title, faultName, fault) => {
    const { faults } = await launchApp({ history: ["kato"], faults: { [faultName]: fault } });
    await pressControl("Retry");
    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(listAnnouncements().at(-1)).toContain(title);
    faults[faultName] = false;
    await pressControl("Retry");
    expect(listShownHeadwords()).toEqual(["kato"]);
  });

  test("user data of a newer version asks for an update and stays unchanged", async () => {
    const device = await createTestDevice();
    device.userDatabase.exec("PRAGMA user_version = 999");
    await launchApp({ device });
    await pressControl("Retry");
    expect(screen.getByText("Update Vortero to continue")).toBeOnTheScreen();
    expect(device.userDatabase.selectValue("PRAGMA user_version")).toBe(999);
  });

  test("the error screen has the stored theme", async () => {
    await launchApp({ settings: { theme: "dark" }, faults: { dictionaryOpen: true } });
    expect(screen.getByRole("heading")).toHaveStyle({ color: DARK_PALETTE.text });
  });

  test("corruption that extraction does not repair leads to the error screen", async () => {
    const { faults } = await launchApp();
    faults.read = "database disk image is malformed";
    await replaceFieldText(SEARCH_FIELD_LABEL, "kato");
    expect(screen.getByText("The dictionary didn’t open")).toBeOnTheScreen();
    faults.read = false;
    await pressControl("Retry");
    expect(listShownHeadwords()).toEqual(["kato"]);
  });
});

describe("startup", () => {
  test("says that the dictionary is being prepared until it opens", async () => {
    const device = await createTestDevice();
    const resumeReads = suspendReads(device);
    await launchApp({ device });
    await advanceTime();
    expect(screen.getByText("Preparing the dictionary…")).toBeOnTheScreen();
    resumeReads();
    await advanceTime();
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toBeOnTheScreen();
  });

  test("a second launch extracts again only when the deferred integrity check fails", async () => {
    const device = await launchApp();
    const copyBundledDictionary = jest.spyOn(device.adapters.files, "copyBundledDictionary");
    await restartApp(device);
    expect(copyBundledDictionary).not.toHaveBeenCalled();
    // The next connection is the one that the integrity check opens.
    jest.spyOn(device.adapters.files, "openDatabase").mockRejectedValueOnce(new Error("corrupt"));
    await advanceTime(2000);
    expect(copyBundledDictionary).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Try a search")).toBeOnTheScreen();
  });
});

describe("reads", () => {
  const SEED = { favorites: ["kato"], history: ["kato"], customEntries: [{ eo: "memeo" }] };

  test.each([
    ["/search?q=muso", "mouse"],
    ["/favorites", "cat"],
    ["/history", "cat"],
    ["/custom", "1 word"],
    ["/practice", "Ready to practice"],
    [`/entry/${getEntryRef("hundo")}`, "hound"],
    [`/root/${getRootId("hund")}`, "puppy"],
    [`/conjugation/${getEntryRef("iri")}`, "to go"],
  ])("a failed read of %s offers Retry", async (url, expectedText) => {
    const { faults } = await launchApp(SEED);
    faults.read = true;
    await navigateTo(url);
    expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
    faults.read = false;
    await pressControl("Retry");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["/favorites", "No favorites yet"],
    ["/history", "No history yet"],
    ["/custom", "Add your own words"],
    ["/practice", "No words to practice"],
    ["/entry/d:999999", "Word not found"],
  ])("%s shows “%s” only after loading", async (url, expectedText) => {
    const resumeReads = suspendReads(await launchApp());
    await navigateTo(url);
    expect(screen.getByText("Loading…")).toBeOnTheScreen();
    expect(screen.queryByText(expectedText)).toBeNull();
    resumeReads();
    await advanceTime();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("not found and recovery", () => {
  test.each([
    ["/no/such/page", "Page not found"],
    ["/entry/invalid", "Word not found"],
    ["/editor?id=missing", "Word not found"],
    ["/root/invalid", "Root not found"],
    [`/conjugation/${getEntryRef("kato")}`, "Verb not found"],
  ])("%s shows “%s” and leads to Search", async (url, expectedTitle) => {
    await launchApp({ url });
    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    await pressControl("Go to Search");
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toBeOnTheScreen();
  });

  test("a render error shows the recovery screen, which leads to Search", async () => {
    // React logs the error that its boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    await launchApp({ history: [{ headword: "kato", viewedAt: "invalid time" }] });
    await pressControl("History", TAB_ROLE);
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    await pressControl("Start again");
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  test("each of the four tabs has the settings icon", async () => {
    await launchApp();
    const tabLabels = screen
      .getAllByRole(TAB_ROLE)
      .filter(({ props }) => props.accessibilityState.selected !== undefined)
      .map(({ props }) => props.accessibilityLabel);
    expect(tabLabels).toEqual(["Search", "Favorites", "History", "Custom"]);
    for (const name of tabLabels) {
      await pressControl(name, TAB_ROLE);
      expect(screen.getByRole(TAB_ROLE, { name })).toBeSelected();
      expect(screen.getByLabelText("Settings")).toBeOnTheScreen();
    }
  });

  test("a double tap on Back closes one screen", async () => {
    await launchApp({ url: `/root/${getRootId("kat")}` });
    await pressEntryRow("kato");
    await doubleTapControl("Back");
    expect(screen.getByRole("heading", { name: "Root family" })).toBeOnTheScreen();
  });

  test("system back closes a sheet first, then the screen", async () => {
    await launchApp({ url: "/settings" });
    await pressControl(/^Theme/);
    await triggerSystemBack();
    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen).toHavePathname("/settings");
    await triggerSystemBack();
    expect(screen).toHavePathname("/");
  });

  test("system back closes a dialog and stays on the screen", async () => {
    await launchApp({ url: "/favorites", favorites: ["kato"] });
    await pressControl("Clear all");
    await triggerSystemBack();
    expect(screen.queryByText("Clear all favorites?")).toBeNull();
    expect(listShownHeadwords()).toEqual(["kato"]);
  });
});

describe("snackbar", () => {
  test.each([
    ["Copy", 5000],
    ["Remove from favorites", 8000],
  ])("the message of %s hides after %i ms", async (label, durationMs) => {
    await launchApp({ url: `/entry/${getEntryRef("kato")}`, favorites: ["kato"] });
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(0);
    await advanceTime(durationMs - 1);
    expect(listAlerts()).toHaveLength(1);
    await advanceTime(1);
    expect(listAlerts()).toEqual([]);
  });
});

import { screen } from "@testing-library/react-native";
import { StatusBar, useColorScheme } from "react-native";
import { SETTINGS_STORAGE_KEY } from "@/src/lib/stores/settings-store";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/src/lib/theme/palettes";
import {
  advanceTime,
  launchApp,
  listAlerts,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  restartApp,
  SEARCH_FIELD_LABEL,
  selectPickerValue,
} from "@/test/support/render-app";
import { createSeededDevice } from "@/test/support/seeded-device";

function getStoredSettings({ storedItems }) {
  return JSON.parse(storedItems.get(SETTINGS_STORAGE_KEY));
}

afterEach(() => useColorScheme.mockReturnValue("light"));

describe("theme", () => {
  test("Dark applies at once to Settings and to the screen below it", async () => {
    await launchApp({ url: "/search?q=kato" });
    await pressControl("Settings");
    await selectPickerValue(/^Theme/, "Dark");
    expect(screen.getByText("Theme")).toHaveStyle({ color: DARK_PALETTE.text });
    await pressControl("Back");
    expect(screen.getByText("kat")).toHaveStyle({ color: DARK_PALETTE.accent });
  });

  test("the window, the status bar and the keyboard follow the theme", async () => {
    const { adapters } = await launchApp({ url: "/settings" });
    await selectPickerValue(/^Theme/, "Dark");
    await pressControl("Back");
    expect(adapters.applyNativeTheme).toHaveBeenLastCalledWith("dark", DARK_PALETTE.page);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveProp("keyboardAppearance", "dark");
  });

  test.each([
    ["system", "dark", DARK_PALETTE],
    ["light", "light", LIGHT_PALETTE],
  ])("the %s setting is %s on a phone in dark mode", async (theme, _, expectedPalette) => {
    useColorScheme.mockReturnValue("dark");
    await launchApp({ url: "/settings", settings: { theme } });
    expect(screen.getByText("Theme")).toHaveStyle({ color: expectedPalette.text });
  });

  test("nothing renders before the stored theme is read", async () => {
    const device = await createSeededDevice({ settings: { theme: "dark" } });
    let finishRead;
    jest
      .spyOn(device.adapters.storage, "getItem")
      .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    await launchApp({ device });
    expect(screen.queryByText(/./)).toBeNull();
    finishRead(device.storedItems.get(SETTINGS_STORAGE_KEY));
    await advanceTime();
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveStyle({ color: DARK_PALETTE.text });
    expect(device.adapters.applyNativeTheme.mock.calls).toEqual([["dark", DARK_PALETTE.page]]);
  });
});

describe("a setting applies at once", () => {
  test("the default mode replaces the mode that was picked on Search", async () => {
    await launchApp({ url: "/search?q=hundo" });
    await pressControl("EO → EN", "radio");
    await pressControl("Settings");
    await selectPickerValue(/^Default mode/, /^EN → EO/);
    await pressControl("Back");
    expect(screen.getByRole("radio", { name: "EN → EO" })).toBeChecked();
    expect(listShownHeadwords()).toEqual(["boji"]);
  });

  test("turning conversion off restores the keystrokes in the search field", async () => {
    await launchApp({ url: "/search?q=cxefo" });
    await pressControl("Settings");
    await selectPickerValue(/^Input conversion/, /^Off/);
    await pressControl("Back");
    expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue("cxefo");
  });

  test("without morpheme colors, a word is plain text and its parts are still listed", async () => {
    await launchApp({ url: "/search?q=malsana" });
    await pressControl("Settings");
    await pressControl("Morpheme colors", "switch");
    await pressControl("Back");
    expect(screen.getByText("malsana")).toHaveStyle({ color: LIGHT_PALETTE.text });
    await pressEntryRow("malsana");
    expect(screen.getByLabelText("mal, prefix, opposite")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Legend/)).toBeNull();
  });

  test("turning history off stops recording", async () => {
    const { userDataRepo } = await launchApp({ url: "/settings" });
    await pressControl("Keep history", "switch");
    await pressControl("Back");
    await pressControl(/^Word of the day: /);
    expect(await userDataRepo.listHistory()).toEqual([]);
  });
});

describe("storage", () => {
  test("all five settings survive a restart", async () => {
    const device = await launchApp({ url: "/settings" });
    await selectPickerValue(/^Theme/, "Dark");
    await selectPickerValue(/^Default mode/, /^EO → EN/);
    await selectPickerValue(/^Input conversion/, /^H only/);
    await pressControl("Morpheme colors", "switch");
    await pressControl("Keep history", "switch");
    await restartApp(device, "/settings");
    expect(screen.getByLabelText("Theme, Dark")).toBeOnTheScreen();
    expect(screen.getByLabelText("Default mode, EO → EN")).toBeOnTheScreen();
    expect(screen.getByLabelText("Input conversion, H only")).toBeOnTheScreen();
    expect(screen.getByLabelText("Morpheme colors")).not.toBeChecked();
    expect(screen.getByLabelText("Keep history")).not.toBeChecked();
  });

  test("an invalid stored field takes its default and the valid fields apply", async () => {
    await launchApp({ url: "/settings", settings: { theme: "sepia", conversion: "x" } });
    expect(screen.getByLabelText("Theme, System")).toBeOnTheScreen();
    expect(screen.getByLabelText("Input conversion, X only")).toBeOnTheScreen();
  });

  test("a change keeps the stored fields that this version does not know", async () => {
    const device = await launchApp({ url: "/settings", settings: { fontScale: 2 } });
    await pressControl("Keep history", "switch");
    expect(getStoredSettings(device)).toMatchObject({ fontScale: 2, historyEnabled: false });
  });

  test("a failed write is reported and the row keeps the stored value", async () => {
    const { faults } = await launchApp({ url: "/settings" });
    faults.storageWrite = true;
    await selectPickerValue(/^Theme/, "Dark");
    expect(listAlerts()).toEqual(["Couldn’t save your settings. Try again."]);
    expect(screen.getByLabelText("Theme, System")).toBeOnTheScreen();
  });

  test("a failed read at launch starts the app and leaves the stored settings unchanged", async () => {
    const device = await launchApp({ settings: { theme: "dark" }, faults: { storageRead: true } });
    expect(screen.getByText("Try a search")).toBeOnTheScreen();
    expect(getStoredSettings(device)).toEqual({ theme: "dark" });
  });

  test("a failed read at launch says that the defaults apply", async () => {
    await launchApp({ faults: { storageRead: true } });
    expect(listAlerts()).toEqual(["Couldn’t read your settings, so the defaults apply for now."]);
  });
});

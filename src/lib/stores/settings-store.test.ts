import { createTestDevice } from "@/test/support/test-device";
import { loadSettings, saveSettings, SETTINGS_STORAGE_KEY, useSettings } from "./settings-store";

const EXPECTED_DEFAULTS = {
  theme: "system",
  defaultMode: "merged",
  conversion: "auto",
  morphemeColors: true,
  historyEnabled: true,
  dataVersion: 0,
};

const STORED_SETTINGS = {
  theme: "dark",
  defaultMode: "en_eo",
  conversion: "off",
  morphemeColors: false,
  historyEnabled: false,
  dataVersion: 7,
};

async function loadStoredText(text) {
  const { adapters, faults, storedItems } = await createTestDevice();
  storedItems.set(SETTINGS_STORAGE_KEY, text);
  useSettings.setState({}, true);
  await loadSettings(adapters.storage);
  return { storage: adapters.storage, faults };
}

test.each(["", '{"theme":"da', "null", "[]", "42"])("loads the defaults from %j", async (text) => {
  await loadStoredText(text);
  expect(useSettings.getState()).toEqual(EXPECTED_DEFAULTS);
});

test.each(Object.keys(STORED_SETTINGS))("resets only %s when it is invalid", async (field) => {
  await loadStoredText(JSON.stringify({ ...STORED_SETTINGS, [field]: "invalid" }));
  expect(useSettings.getState()).toEqual({ ...STORED_SETTINGS, [field]: EXPECTED_DEFAULTS[field] });
});

test("keeps a newer version's values and fields when another field is saved", async () => {
  const newerFields = { formatVersion: 2, theme: "sepia", fontScale: 2 };
  const { storage } = await loadStoredText(JSON.stringify(newerFields));
  await saveSettings(storage, { conversion: "x" });
  const storedFields = JSON.parse(await storage.getItem(SETTINGS_STORAGE_KEY));
  expect(storedFields).toEqual({ ...newerFields, conversion: "x" });
});

test("stores both of two concurrent changes", async () => {
  const { storage } = await loadStoredText("{}");
  await Promise.all([
    saveSettings(storage, { theme: "dark" }),
    saveSettings(storage, { conversion: "x" }),
  ]);
  await loadSettings(storage);
  expect(useSettings.getState()).toMatchObject({ theme: "dark", conversion: "x" });
});

test("saves a change after a failed write, without the failed change", async () => {
  const { storage, faults } = await loadStoredText("{}");
  faults.storageWrite = true;
  await expect(saveSettings(storage, { theme: "dark" })).rejects.toThrow("Injected fault");
  faults.storageWrite = false;
  await saveSettings(storage, { conversion: "x" });
  expect(useSettings.getState()).toMatchObject({ theme: "system", conversion: "x" });
});

import { screen } from "@testing-library/react-native";
import { EXPECTED_PREFERENCES, EXPECTED_USER_DATA } from "@/test/fixtures/formats/expected-content";
import {
  createBackupSample,
  createCsvSample,
  EMPTY_USER_DATA,
} from "@/test/fixtures/formats/sample-files";
import { launchApp, pressControl } from "@/test/support/render-app";
import { createTestDevice } from "@/test/support/test-device";

const BACKUP = createBackupSample({ ...EXPECTED_USER_DATA, settings: EXPECTED_PREFERENCES });

async function createDeviceWithWords() {
  const device = await createTestDevice();
  await device.userDataRepo.mergeUserData(() => ({ changes: EXPECTED_USER_DATA }));
  return device;
}

async function chooseFile(file, existingDevice) {
  const device = await launchApp({ device: existingDevice, url: "/import" });
  device.adapters.sharing.pickFile.mockResolvedValue(file);
  await pressControl("Choose a file");
  return device;
}

describe("Back up or export", () => {
  test.each([
    ["Save a backup", "vortero-backup-2026-03-04.json", '"eo":"gugli"'],
    ["Favorites, 3 words", "vortero-favorites-2026-03-04.csv", "hundo,dog; hound"],
    ["Custom entries, 2 words", "vortero-custom-entries-2026-03-04.csv", "gugli,to google"],
  ])("“%s” shares %s", async (label, name, expectedText) => {
    const { adapters } = await launchApp({ device: await createDeviceWithWords(), url: "/export" });
    await pressControl(label);
    expect(adapters.sharing.shareFile.mock.calls).toMatchObject([
      [{ name, text: expect.stringContaining(expectedText) }],
    ]);
  });

  test("offers no CSV export of an empty list", async () => {
    await launchApp({ url: "/export" });
    expect(screen.getAllByText("None yet")).toHaveLength(2);
  });

  test("reports a file that cannot be shared", async () => {
    const { adapters } = await launchApp({ url: "/export" });
    adapters.sharing.shareFile.mockRejectedValue(new Error("Injected fault"));
    await pressControl("Save a backup");
    expect(screen.getByText("Couldn’t save this file. Try again.")).toBeOnTheScreen();
  });
});

describe("Restore or import", () => {
  test("stays at its start when the picker is canceled", async () => {
    await chooseFile(null);
    expect(screen.getByText("Files you can choose")).toBeOnTheScreen();
  });

  test("shows progress while it reads", async () => {
    await chooseFile({ ...BACKUP, readBytes: () => new Promise(() => {}) });
    expect(screen.getByRole("progressbar", { name: "Reading the file" })).toBeOnTheScreen();
  });

  test("reports a file that cannot be read", async () => {
    await chooseFile({ ...BACKUP, readBytes: () => Promise.reject(new Error("Injected fault")) });
    expect(screen.getByText("Couldn’t read this file. Try again.")).toBeOnTheScreen();
  });

  test("says why it refuses a file", async () => {
    await chooseFile(createBackupSample({ formatVersion: 999 }));
    expect(screen.getByText("This backup is from a newer version")).toBeOnTheScreen();
  });

  test("previews a backup without storing it", async () => {
    const { userDataRepo } = await chooseFile(BACKUP);
    expect(screen.getByText("to google")).toBeOnTheScreen();
    expect(await userDataRepo.readUserData()).toEqual(EMPTY_USER_DATA);
  });

  test("names the settings that change, without those chosen on this phone", async () => {
    const device = await createTestDevice();
    device.storedItems.set("settings", JSON.stringify({ theme: "light", conversion: "h" }));
    await chooseFile(BACKUP, device);
    expect(screen.getByText("Morpheme colors, Default mode, Keep history")).toBeOnTheScreen();
  });

  test("restores words and settings", async () => {
    const { userDataRepo, storedItems } = await chooseFile(BACKUP);
    await pressControl("Restore");
    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
    expect(await userDataRepo.readUserData()).toMatchObject(EXPECTED_USER_DATA);
    expect(JSON.parse(storedItems.get("settings"))).toMatchObject(EXPECTED_PREFERENCES);
  });

  test("says so when the words are restored and the settings are not", async () => {
    const { faults } = await chooseFile(BACKUP);
    faults.storageWrite = true;
    await pressControl("Restore");
    expect(screen.getByText(/your settings weren’t saved/)).toBeOnTheScreen();
  });

  test("offers no restore of a backup that adds nothing", async () => {
    await chooseFile(createBackupSample(EXPECTED_USER_DATA), await createDeviceWithWords());
    expect(screen.getByText(/nothing to add/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
  });

  test("warns about an entry that is too long to combine", async () => {
    const entry = { ...EXPECTED_USER_DATA.customEntries[0], id: "b", note: "n".repeat(1000) };
    await chooseFile(createBackupSample({ customEntries: [entry] }), await createDeviceWithWords());
    expect(screen.getByRole("alert", { name: /its own version of 1 word/ })).toBeOnTheScreen();
  });

  test("previews new rows, duplicates, rejected rows and ignored columns", async () => {
    const file = createCsvSample("eo,en,Tags\nmemeo,meme,web\ngugli,to search\nkuko,");
    await chooseFile(file, await createDeviceWithWords());
    for (const text of [
      "1 new word, 1 duplicate, 1 row with a problem.",
      "Already in your custom entries",
      "Line 4",
      "Add at least one meaning.",
      "Columns not imported: Tags.",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("keeps the preview when the disk is full, so the import can be repeated", async () => {
    const { faults, userDataRepo } = await chooseFile(createCsvSample("memeo,meme"));
    faults.write = "database or disk is full";
    await pressControl("Import 1 word");
    expect(screen.getByText(/nothing was changed. Free some space/)).toBeOnTheScreen();
    faults.write = false;
    await pressControl("Import 1 word");
    expect(screen.getByText("Imported 1 word")).toBeOnTheScreen();
    expect(await userDataRepo.listCustomEntries()).toMatchObject([{ eo: "memeo" }]);
  });
});

import { readFileSync } from "node:fs";
import { addFavorites, getHeading, tapButton } from "@/e2e/support/actions";
import { failStorageWrites } from "@/e2e/support/faults";

export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}

function createFile(name, text, encoding = "utf8") {
  return { name, mimeType: "text/plain", buffer: Buffer.from(text, encoding) };
}

/** The fixture, without the dark theme that would override the theme of a screenshot. */
const BACKUP = createFile(
  "backup.json",
  readFileSync("test/fixtures/formats/backup-1.json", "utf8").replace('"dark"', '"system"'),
);

const WORD_LIST = createFile(
  "club-words.csv",
  `Esperanto,English,Note,Lesson
retumilo,web browser,,1
sxercbildo,meme; funny picture,Heard at the youth congress,1
wifio,wifi,,2
retumilo,browser,,2
kunlaborejo,coworking space,,3`,
);

function createImportScene(name, file, expectedText, interactWithPreview) {
  return {
    name,
    url: "/import",
    expectedText,
    async interact(page) {
      await chooseFile(page, file);
      await interactWithPreview?.(page);
    },
  };
}

export const BACKUP_SCENES = [
  { name: "export-empty", url: "/export", expectedText: "None yet" },
  {
    name: "export",
    expectedText: "Export as CSV",
    async interact(page) {
      await addFavorites(page, ["hundo", "sana"]);
      await tapButton(page, "Settings");
      await tapButton(page, "Back up or export");
    },
  },
  { name: "import", url: "/import", expectedText: "Files you can choose" },
  {
    ...createImportScene("import-progress", WORD_LIST, "Reading the file"),
    prepare: (page) =>
      page.addInitScript("File.prototype.arrayBuffer = () => new Promise(() => {})"),
  },
  createImportScene("import-preview", WORD_LIST, "Can’t be imported"),
  createImportScene("import-done", WORD_LIST, "Imported 3 words", (page) =>
    tapButton(page, "Import 3 words"),
  ),
  createImportScene("import-failed-save", WORD_LIST, /nothing was changed/, async (page) => {
    await failStorageWrites(page);
    await tapButton(page, "Import 3 words");
  }),
  createImportScene(
    "import-wrong-encoding",
    createFile("words.csv", "ĉefo,boss", "utf16le"),
    "This file isn’t UTF-8 text",
  ),
  createImportScene("restore-preview", BACKUP, "Will be restored"),
  createImportScene("restore-done", BACKUP, "Backup restored", (page) =>
    tapButton(page, "Restore"),
  ),
  createImportScene("restore-no-changes", BACKUP, /nothing to add/, async (page) => {
    await tapButton(page, "Restore");
    await getHeading(page, "Backup restored").waitFor();
    await page.reload();
    await chooseFile(page, BACKUP);
  }),
  createImportScene(
    "restore-newer-version",
    createFile("backup.json", '{"format":"vortero-backup","formatVersion":999}'),
    "This backup is from a newer version",
  ),
];

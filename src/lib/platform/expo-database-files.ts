import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import dictionaryAsset from "@/assets/generated/dictionary.db";
import dictionaryManifest from "@/assets/generated/dictionary-manifest.json";
import type { DatabaseFiles } from "./adapters";
import { openExpoDatabase } from "./expo-sql-driver";

async function copyBundledDictionary(fileName: string): Promise<void> {
  // In a release build the asset is inside the app package, so this uses no network.
  const { localUri } = await Asset.fromModule(dictionaryAsset).downloadAsync();
  if (localUri === null) throw new Error("The dictionary asset has no localUri");
  await new File(localUri).copy(new File(Paths.document, fileName));
}

export const expoDatabaseFiles: DatabaseFiles = {
  bundledDataVersion: dictionaryManifest.dataVersion,
  openDatabase: (fileName) => openExpoDatabase(fileName, Paths.document.uri),
  listFileNames: async () => Paths.document.list().map(({ name }) => name),
  copyBundledDictionary,
  moveFile: (sourceFileName, targetFileName) =>
    new File(Paths.document, sourceFileName).move(new File(Paths.document, targetFileName)),
  deleteFile: async (fileName) => new File(Paths.document, fileName).delete(),
};

import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import dictionaryAsset from "@/assets/generated/dictionary.db";
import dictionaryManifest from "@/assets/generated/dictionary-manifest.json";
import type { DatabaseFiles } from "./adapters";
import { openExpoDatabase } from "./expo-sql-driver";

async function copyBundledDictionary(fileName: string): Promise<void> {
  // In Expo Go, fromModule returns a shared instance that keeps its localUri after the move below.
  const asset = new Asset(Asset.fromModule(dictionaryAsset));
  // In a release build the asset is inside the app package, so this uses no network.
  // A truncated cache file fails expo-asset's hash check and is written again.
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error("The dictionary asset has no localUri");

  const sourceFile = new File(localUri);
  const targetFile = new File(Paths.document, fileName);
  // An iOS release build reads the asset from its read-only bundle. Other builds get a cache file.
  const isCacheFile = sourceFile.uri.startsWith(Paths.cache.uri);
  await (isCacheFile ? sourceFile.move(targetFile) : sourceFile.copy(targetFile));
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

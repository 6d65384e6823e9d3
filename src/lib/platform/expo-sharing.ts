import { getStringAsync, setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { openURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads, shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { PickedFile, Sharing, TextFile } from "./adapters";

/** iOS identifies file types by Uniform Type Identifier. */
const UTI_BY_MIME_TYPE: Record<TextFile["mimeType"], string> = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
};

async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: name });
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's document providers disagree on the MIME types of CSV and JSON.
  // No cache copy: Android writes it on the UI thread, before a size limit can refuse the file.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

function takeIncomingText(): string {
  const texts = getSharedPayloads()
    // Android reports any text that resembles a host name ("bonan.tagon") as a URL.
    .filter(({ shareType }) => shareType === "text" || shareType === "url")
    .map(({ value }) => value);
  clearSharedPayloads();
  return texts.join("\n\n");
}

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile,
  pickFile,
  takeIncomingText,
  readClipboard: () => getStringAsync(),
  async writeClipboard(text) {
    await setStringAsync(text);
  },
  async openUrl(url) {
    await openURL(url);
  },
};

import type { PickedFile, Sharing, TextFile } from "@/src/lib/platform/adapters";

/** A download stands in for the share sheet. */
async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () =>
      resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null),
    );
    input.click();
  });
}

/** Opening `/shared-text?text=…` stands in for a share from another app. */
let incomingText = new URLSearchParams(location.search).get("text") ?? "";

export const previewSharing: Sharing = {
  shareText: async (text) => alert(`Share sheet:\n\n${text}`),
  shareFile,
  pickFile,
  takeIncomingText() {
    const text = incomingText;
    incomingText = "";
    return text;
  },
  readClipboard: () => navigator.clipboard.readText(),
  writeClipboard: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },
};

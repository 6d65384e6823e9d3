import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Adapters } from "@/src/lib/platform/adapters";
import { previewFiles } from "./preview-files";
import { previewSharing } from "./preview-sharing";

export const previewAdapters: Adapters = {
  files: previewFiles,
  storage: AsyncStorage,
  sharing: previewSharing,
  triggerHaptic: () => undefined,
  applyNativeTheme(theme, backgroundColor) {
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    document.body.style.backgroundColor = backgroundColor;
  },
};

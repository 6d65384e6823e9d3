import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";
import type { Adapters } from "./adapters";
import { expoDatabaseFiles } from "./expo-database-files";
import { expoSharing } from "./expo-sharing";

function triggerHaptic(): void {
  // On Android, impactAsync needs the VIBRATE permission.
  const feedback =
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A device without haptic hardware is no error for the user.
  feedback.catch(() => undefined);
}

export const expoAdapters: Adapters = {
  files: expoDatabaseFiles,
  storage: AsyncStorage,
  sharing: expoSharing,
  triggerHaptic,
  applyNativeTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
};

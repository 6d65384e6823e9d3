import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` whenever it or `repeatKey` changes. */
export function useAnnouncement(text: string | undefined, repeatKey?: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, repeatKey]);
}

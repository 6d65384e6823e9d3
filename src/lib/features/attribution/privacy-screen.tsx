import type { ReactNode } from "react";
import { MarkdownScreen } from "@/src/lib/components/markdown/markdown-screen";

const PRIVACY_MARKDOWN = `
# Your words stay yours

Everything you look up is answered on your device.

> **Vortero collects nothing**
> It has no account, no ads and no analytics. It never connects to the internet, and it asks for no permissions.

## Where your data is

- **On this device**
  Your custom entries, favorites, practice schedules, history and settings are stored here. Deleting the app deletes them.
- **In your device’s own backup**
  If your device backs up its apps, for example to iCloud or Google, that backup can include them.

## Only when you tap

- **Clipboard**
  Vortero reads it only when you tap Paste, and writes to it only when you tap Copy.
- **Files and sharing**
  Vortero opens only the files you choose. What you export or share goes where you send it. Exported files aren’t encrypted, and a backup includes your history.
- **Links**
  A license link opens in your browser.

## Your history

Turn off **Keep history** in Settings to stop recording the words you open. **Clear all** on the History tab erases what is there.
`;

export function PrivacyScreen(): ReactNode {
  return <MarkdownScreen title="Privacy" markdown={PRIVACY_MARKDOWN} />;
}

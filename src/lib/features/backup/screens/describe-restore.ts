import { format } from "date-fns/format";
import { formatCount } from "@/src/lib/components/format-count";
import type { CustomEntryRecord } from "@/src/lib/database/entry";
import { MAX_HISTORY_ITEM_COUNT } from "@/src/lib/database/user-data/history-queries";
import type { Preferences } from "@/src/lib/features/backup/backup-schema";
import type { RestorePlan } from "@/src/lib/features/backup/restore/plan-restore";
import { planSettings } from "@/src/lib/features/backup/restore/plan-settings";
import type { Backup } from "@/src/lib/features/backup/restore/read-backup";
import { SETTING_LABELS } from "@/src/lib/stores/settings";
import type { PreviewContent, PreviewRow } from "./preview-content";

function listCountRows(
  { changes, addedFavoriteCount }: RestorePlan,
  settingChanges: Partial<Preferences>,
): PreviewRow[] {
  const settingLabels = Object.entries(SETTING_LABELS)
    .filter(([name]) => name in settingChanges)
    .map(([, label]) => label);
  const scheduleCount = changes.favorites.filter(({ schedule }) => schedule).length;
  return [
    { label: "Custom entries", count: changes.customEntries.length },
    { label: "Favorites", count: addedFavoriteCount },
    { label: "Practice schedules", count: scheduleCount },
    { label: "History items", count: changes.history.length },
    { label: "Settings", count: settingLabels.length, description: settingLabels.join(", ") },
  ]
    .filter(({ count }) => count > 0)
    .map((row) => ({ ...row, kind: "count", key: row.label }));
}

function listEntryRows(entries: readonly CustomEntryRecord[], keyPrefix: string): PreviewRow[] {
  return entries.map((entry) => ({ kind: "entry", key: `${keyPrefix}:${entry.id}`, entry }));
}

function listNotices({ entries, omittedHistoryCount }: RestorePlan): string[] {
  const notices: string[] = [];
  if (entries.oversized.length > 0) {
    notices.push(
      `This device keeps its own version of ${formatCount(entries.oversized.length, "word")}, because both versions don’t fit in one entry. Shorten yours and restore again.`,
    );
  }
  if (omittedHistoryCount > 0) {
    notices.push(
      `History holds ${MAX_HISTORY_ITEM_COUNT} items, so there’s no room for ${formatCount(omittedHistoryCount, "item")} of this backup.`,
    );
  }
  return notices;
}

export function describeRestore(
  backup: Backup,
  plan: RestorePlan,
  settings: Preferences,
): PreviewContent {
  const { added, updated, combined, oversized } = plan.entries;
  const countRows = listCountRows(plan, planSettings(settings, backup.settings));
  const hasChanges = countRows.length > 0;
  const effect = hasChanges
    ? "Restoring deletes nothing and keeps your newer edits."
    : "It has nothing to add to this device.";
  return {
    summary: `Backup from ${format(backup.createdAt, "MMMM d, yyyy")}. ${effect}`,
    notices: listNotices(plan),
    sections: [
      { title: "Will be restored", items: countRows },
      { title: "Too long to combine", items: listEntryRows(oversized, "oversized") },
      { title: "Replaced by a newer edit", items: listEntryRows(updated, "updated") },
      { title: "Combined with your entry", items: listEntryRows(combined, "combined") },
      { title: "New custom entries", items: listEntryRows(added, "added") },
    ],
    confirmLabel: hasChanges ? "Restore" : null,
  };
}

import type { CustomEntryRecord } from "@/src/lib/database/entry";

export type PreviewEntry = Pick<CustomEntryRecord, "en" | "pos" | "note" | "morphemes">;

export type PreviewRow = { key: string } & (
  | { kind: "count"; label: string; count: number; description?: string }
  | { kind: "entry"; entry: PreviewEntry; lineLabel?: string; remark?: string }
  | { kind: "rejected"; text: string; lineLabel: string; reason: string }
);

/** What the import screen shows about a file before it stores anything. */
export interface PreviewContent {
  summary: string;
  notices: string[];
  sections: { title: string; items: PreviewRow[] }[];
  /** Null when the file would change nothing. */
  confirmLabel: string | null;
}

import { z } from "zod";
import { CONVERSION_SETTINGS } from "@/src/lib/esperanto/conversion";
import { SEARCH_MODES } from "@/src/lib/search/search-query";

export const THEME_SETTINGS = ["system", "light", "dark"] as const;

/** A missing or invalid field takes its default, and leaves the other fields alone. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS).catch("system"),
  defaultMode: z.enum(SEARCH_MODES).catch("merged"),
  conversion: z.enum(CONVERSION_SETTINGS).catch("auto"),
  morphemeColors: z.boolean().catch(true),
  historyEnabled: z.boolean().catch(true),
  /** The `dataVersion` of the extracted dictionary; 0 before the first extraction. */
  dataVersion: z.int().catch(0),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const SETTING_LABELS: Record<Exclude<keyof Settings, "dataVersion">, string> = {
  theme: "Theme",
  morphemeColors: "Morpheme colors",
  defaultMode: "Default mode",
  conversion: "Input conversion",
  historyEnabled: "Keep history",
};

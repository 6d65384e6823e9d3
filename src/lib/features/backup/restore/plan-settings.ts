import pick from "lodash/pick";
import { preferencesSchema, type Preferences } from "@/src/lib/features/backup/backup-schema";
import { DEFAULT_SETTINGS } from "@/src/lib/stores/settings";

/** Returns the values of `backup` that differ from `current`, where `current` has the default. */
export function planSettings(current: Preferences, backup: Preferences): Partial<Preferences> {
  const names = preferencesSchema.keyof().options;
  return pick(
    backup,
    names.filter(
      (name) => current[name] === DEFAULT_SETTINGS[name] && backup[name] !== current[name],
    ),
  );
}

import { S_MAX, S_MIN } from "ts-fsrs";
import { z } from "zod";
import { getDuplicateKey } from "@/src/lib/database/user-data/custom-entry-queries";
import { PARTS_OF_SPEECH } from "@/src/lib/esperanto/part-of-speech";
import {
  customEntrySchema,
  toFormValues,
} from "@/src/lib/features/custom-entries/custom-entry-schema";
import { settingsSchema } from "@/src/lib/stores/settings";

export const BACKUP_FORMAT = "vortero-backup";
export const BACKUP_FORMAT_VERSION = 1;

/** The range of difficulty in FSRS. ts-fsrs throws below it, as it does below `S_MIN`. */
const MIN_DIFFICULTY = 1;
const MAX_DIFFICULTY = 10;

/** Stored times are compared as text, so each becomes UTC with milliseconds and a 4-digit year. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

/** An id becomes a segment of a route. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const entryRefSchema = z.string().regex(/^(d:[1-9]\d{0,14}|c:[\w-]{1,64})$/);
const countSchema = z.int().nonnegative();

const entrySchema = z
  .object({
    id: idSchema,
    eo: z.string(),
    en: z.array(z.string()),
    pos: z.enum(PARTS_OF_SPEECH),
    rootId: z.int().nullable(),
    note: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .transform((entry, context) => {
    const result = customEntrySchema.safeParse(toFormValues(entry));
    if (result.success) return { ...entry, ...result.data };
    for (const { message } of result.error.issues) context.addIssue({ code: "custom", message });
    return z.NEVER;
  });

const scheduleSchema = z.object({
  dueAt: timestampSchema,
  reviewedAt: timestampSchema,
  state: z.enum(["learning", "review", "relearning"]),
  stability: z.number().min(S_MIN).max(S_MAX),
  difficulty: z.number().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY),
  scheduledDays: countSchema,
  learningStepIndex: countSchema,
  reviewCount: countSchema,
  lapseCount: countSchema,
});

const favoriteSchema = z.object({
  entryRef: entryRefSchema,
  addedAt: timestampSchema,
  schedule: scheduleSchema.nullable(),
});

const historyItemSchema = z.object({
  id: idSchema,
  entryRef: entryRefSchema,
  query: z.string(),
  viewedAt: timestampSchema,
});

/** Returns a check that reports the first item of a list whose key repeats an earlier one. */
function requireUnique<Item>(
  getKey: (item: Item) => string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const keys = new Set<string>();
    for (const [index, key] of items.map(getKey).entries()) {
      if (keys.has(key)) {
        context.addIssue({ code: "custom", path: [index], message: "It appears twice." });
        return;
      }
      keys.add(key);
    }
  };
}

/** `dataVersion` describes the dictionary copy on one phone, so no backup holds it. */
export const preferencesSchema = settingsSchema.omit({ dataVersion: true });
export type Preferences = z.output<typeof preferencesSchema>;

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: timestampSchema,
  settings: preferencesSchema,
  customEntries: z
    .array(entrySchema)
    .superRefine(requireUnique(({ id }) => id))
    .superRefine(requireUnique(getDuplicateKey)),
  favorites: z.array(favoriteSchema).superRefine(requireUnique(({ entryRef }) => entryRef)),
  history: z.array(historyItemSchema).superRefine(requireUnique(({ id }) => id)),
});

export type BackupJson = z.output<typeof backupSchema>;

import { z } from "zod";
import type { CustomEntryInput } from "@/src/lib/database/entry";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import { cleanText } from "@/src/lib/esperanto/normalization";
import { PARTS_OF_SPEECH } from "@/src/lib/esperanto/part-of-speech";

const MAX_HEADWORD_LENGTH = 60;
const MAX_GLOSS_LENGTH = 200;
export const MAX_GLOSS_COUNT = 20;
const MAX_NOTE_LENGTH = 1000;

function getLengthMessage(maxLength: number): string {
  return `Use at most ${maxLength.toLocaleString("en-US")} characters.`;
}

const headwordSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, "Enter the Esperanto word.")
  .max(MAX_HEADWORD_LENGTH, getLengthMessage(MAX_HEADWORD_LENGTH))
  .refine(
    (headword) => hasOnlyEsperantoLetters(headword.replace(/[ -]/g, "")),
    "Use only Esperanto letters, spaces and hyphens. Esperanto has no q, w, x or y.",
  );

const glossSchema = z.object({
  text: z.string().overwrite(cleanText).max(MAX_GLOSS_LENGTH, getLengthMessage(MAX_GLOSS_LENGTH)),
});

/** Returns `note` in NFC, with plain spaces, and no control character other than LF and tab. */
function cleanNote(note: string): string {
  return note
    .replace(/\r\n?/g, "\n")
    .replace(/(?![\n\t])[\p{Cc}\p{Zs}]/gu, " ")
    .trim()
    .normalize("NFC");
}

function listFilledGlosses(glosses: readonly { text: string }[]): string[] {
  return glosses.map(({ text }) => text).filter((text) => text !== "");
}

/** The rules of a custom entry, for the editor and for imports. Empty glosses are dropped. */
export const customEntrySchema = z
  .object({
    eo: headwordSchema,
    glosses: z
      .array(glossSchema)
      .refine((glosses) => listFilledGlosses(glosses).length > 0, "Add at least one meaning.")
      .refine(
        (glosses) => listFilledGlosses(glosses).length <= MAX_GLOSS_COUNT,
        `Use at most ${MAX_GLOSS_COUNT} meanings.`,
      ),
    pos: z.enum(PARTS_OF_SPEECH),
    rootId: z.int().nullable(),
    note: z.string().overwrite(cleanNote).max(MAX_NOTE_LENGTH, getLengthMessage(MAX_NOTE_LENGTH)),
  })
  .transform(({ eo, glosses, pos, rootId, note }): CustomEntryInput => ({
    eo,
    en: listFilledGlosses(glosses),
    pos,
    rootId,
    note: note === "" ? null : note,
  }));

export type CustomEntryFormValues = z.input<typeof customEntrySchema>;

export function toFormValues({
  eo,
  en,
  pos,
  rootId,
  note,
}: CustomEntryInput): CustomEntryFormValues {
  return { eo, glosses: en.map((text) => ({ text })), pos, rootId, note: note ?? "" };
}

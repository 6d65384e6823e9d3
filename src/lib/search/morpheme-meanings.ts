import type { DictionaryRepo } from "@/src/lib/database/dictionary/dictionary-repo";
import type { Root } from "@/src/lib/database/entry";
import { findAffix } from "@/src/lib/esperanto/affixes";
import { hasOnlyEsperantoLetters } from "@/src/lib/esperanto/alphabet";
import { findEnding } from "@/src/lib/esperanto/endings";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";

export interface ExplainedMorpheme extends Morpheme {
  meaning: string;
  /** Set when the kind is "root". */
  root: Root | null;
}

/** Endings that follow a word's own vowel ("tiu-jn") or replace it ("kor-'"). */
const INFLECTION_MEANINGS: Record<string, string> = {
  j: "plural",
  n: "direct object",
  jn: "plural, direct object",
  "'": "noun, shortened",
};

function getEndingMeaning(text: string, isInsideWord: boolean): string {
  if (isInsideWord && /^[aeio]$/.test(text)) return "joins the parts";
  return INFLECTION_MEANINGS[text] ?? findEnding(text)?.meaning ?? "";
}

/** Gives the meaning of each morpheme, and leaves out spaces, punctuation and words without parts. */
export async function explainMorphemes(
  dictionaryRepo: DictionaryRepo,
  morphemes: readonly Morpheme[],
): Promise<ExplainedMorpheme[]> {
  const texts = morphemes.map(({ text }) => text.toLowerCase());
  const rootByText = await dictionaryRepo.getRootsByText(texts);

  return morphemes.flatMap((morpheme, index): ExplainedMorpheme[] => {
    const text = morpheme.text.toLowerCase();
    const root = rootByText.get(text) ?? null;
    const isInsideWord = (morphemes[index + 1]?.kind ?? "other") !== "other";
    if (morpheme.kind === "other") {
      const isUnknownStem = isInsideWord && hasOnlyEsperantoLetters(text);
      return isUnknownStem ? [{ ...morpheme, meaning: "not in the dictionary", root: null }] : [];
    }
    if (morpheme.kind === "root") return [{ ...morpheme, meaning: root?.meaning ?? "", root }];
    // A preposition used as a prefix has its meaning in the root table.
    const meaning =
      morpheme.kind === "ending"
        ? getEndingMeaning(text, isInsideWord)
        : ((findAffix(text) ?? root)?.meaning ?? "");
    return [{ ...morpheme, meaning, root: null }];
  });
}

/** Returns a sum such as "dog + offspring + small". */
export function summarizeMeanings(parts: readonly ExplainedMorpheme[]): string {
  return parts
    .filter(({ kind }) => kind !== "ending")
    .map(({ meaning }) => meaning)
    .join(" + ");
}

import sumBy from "lodash/sumBy";
import { joinMorphemes, type MorphemePart } from "@/src/lib/esperanto/morpheme";

/** Keeps two adjacent morphemes of one kind apart. */
export const MORPHEME_GAP = 2;

/** An upper estimate of the width of a Literata SemiBold character, relative to the font size. */
function getCharacterWidth(character: string): number {
  if (/[mw\p{Lu}]/u.test(character)) return 0.95;
  if (/[fijĵlt -]/.test(character)) return 0.39;
  return /[hĥnuŭ]/.test(character) ? 0.68 : 0.6;
}

/** Estimates the width of a `MorphemeWord`, for layout that is decided before the first frame. */
export function estimateWordWidth(morphemes: readonly MorphemePart[], fontSize: number): number {
  return (
    sumBy([...joinMorphemes(morphemes)], getCharacterWidth) * fontSize +
    MORPHEME_GAP * morphemes.length
  );
}

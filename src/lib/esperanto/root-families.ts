import { findFunctionWord } from "./function-words";
import { listRootTexts, type MorphemePart } from "./morpheme";
import type { PartOfSpeech } from "./part-of-speech";

/** Lists the roots whose families a headword belongs to. A phrase's function words are left out. */
export function listFamilyRoots(morphemes: readonly MorphemePart[], pos: PartOfSpeech): string[] {
  return listRootTexts(morphemes).filter((root) => pos !== "phrase" || !findFunctionWord(root));
}
